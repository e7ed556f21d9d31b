import { router } from 'expo-router';
import { useState } from 'react';

import { useApp } from '@/components/AppContext';
import { Dialog, Outcome } from '@/components/ui';
import { useIsUnlocked } from '@/components/unlock/useIsUnlocked';
import { haptics } from '@/lib/device/haptics';
import type { Quest } from '@/lib/quest/types';

export function CompleteDialog({ quest, onClose }: { quest: Quest; onClose: () => void }) {
  const isUnlocked = useIsUnlocked();
  const { quests, questTotals } = useApp();
  const [step, setStep] = useState<'asking' | 'storing' | 'failed'>('asking');

  async function complete() {
    setStep('storing');
    // History keeps the totals as they are now.
    await questTotals.settled();
    if (!(await quests.complete(quest.id))) return setStep('failed');
    onClose();
    haptics.success();
    router.dismissTo('/');
    if (isUnlocked) router.push('/history');
  }

  return (
    <Dialog
      visible
      title="Complete this Quest?"
      message={`It moves to Quest History${isUnlocked ? '' : ', which opens with the full version'}.`}
      action={{ label: 'Complete Quest', busy: step === 'storing', onPress: () => void complete() }}
      onClose={onClose}
    >
      {step === 'failed' && <Outcome isFailure message="Not completed. Free some space and try again." />}
    </Dialog>
  );
}
