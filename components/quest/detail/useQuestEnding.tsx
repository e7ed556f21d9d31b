import { router } from 'expo-router';
import { useState } from 'react';

import { useApp } from '@/components/AppContext';
import { Dialog } from '@/components/ui';
import { Outcome } from '@/components/unlock/Outcome';
import { useIsUnlocked } from '@/components/unlock/useIsUnlocked';
import { useUpgradeThen } from '@/components/unlock/useUpgradeThen';
import { haptics } from '@/lib/device/haptics';
import type { Quest } from '@/lib/quest/types';

import { SaveDialog } from './SaveDialog';

/** Save Quest and Complete, as the props of their buttons. The screen renders `dialogs`. */
export function useQuestEnding(quest: Quest) {
  const isUnlocked = useIsUnlocked();
  const { quests, questTotals } = useApp();
  const [step, setStep] = useState<'save' | 'complete' | 'completing' | 'notCompleted' | null>(null);
  const upgradeThenSave = useUpgradeThen(() => setStep('save'), 'saved');

  async function complete() {
    setStep('completing');
    await questTotals.settled();
    if (!(await quests.complete(quest.id))) return setStep('notCompleted');
    setStep(null);
    haptics.success();
    router.dismissTo('/');
    if (isUnlocked) router.push('/history');
  }

  return {
    save: {
      label: quest.status === 'active' ? 'Save Quest' : 'Rename',
      icon: isUnlocked ? undefined : ('lock-closed-outline' as const),
      onPress: () => (isUnlocked ? setStep('save') : upgradeThenSave()),
    },
    complete: { label: 'Complete', onPress: () => setStep('complete') },
    dialogs: (
      <>
        {step === 'save' && <SaveDialog quest={quest} onClose={() => setStep(null)} />}
        <Dialog
          visible={step !== null && step !== 'save'}
          title="Complete this Quest?"
          message={`It moves to Quest History${isUnlocked ? '' : ', which opens with the full version'}.`}
          action={{ label: 'Complete Quest', busy: step === 'completing', onPress: () => void complete() }}
          onClose={() => setStep(null)}
        >
          {step === 'notCompleted' && (
            <Outcome isFailure message="Not completed. Free some space and try again." />
          )}
        </Dialog>
      </>
    ),
  };
}
