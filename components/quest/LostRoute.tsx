import { useState } from 'react';
import { useApp } from '@/components/AppContext';
import { FailureNotice, Notice, Placeholder } from '@/components/ui';
import { failureKindOf, type FailureKind } from '@/lib/places/failure';

/** Stands in for a Quest whose stored route is damaged, until it has a new one. */
export function LostRoute({ questId }: { questId: string }) {
  const { quests } = useApp();
  const [step, setStep] = useState<'offered' | 'finding' | FailureKind>('offered');

  function findRoute() {
    setStep('finding');
    void quests
      .replaceRoute(questId)
      .then(() => 'offered' as const, failureKindOf)
      .then(setStep);
  }

  if (step === 'finding') return <Placeholder label="Finding the route" />;
  if (step !== 'offered') return <FailureNotice kind={step} onRetry={findRoute} />;
  return (
    <Notice
      kind="error"
      title="The route could not be read"
      message="Your stops are kept. Find the route again to open them."
      action={{ label: 'Find the route again', onPress: findRoute }}
    />
  );
}
