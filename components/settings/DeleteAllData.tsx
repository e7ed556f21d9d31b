import { useState } from 'react';

import { useApp } from '@/components/AppContext';
import { Dialog, SettingLine } from '@/components/ui';
import { Outcome } from '@/components/unlock/Outcome';

type Step = 'idle' | 'asking' | 'deleting' | 'deleted' | 'failed';

export function DeleteAllData() {
  const app = useApp();
  const [step, setStep] = useState<Step>('idle');

  function deleteAll() {
    setStep('deleting');
    app.deleteAllData().then(
      () => setStep('deleted'),
      () => setStep('failed'),
    );
  }

  return (
    <>
      <SettingLine
        icon="trash-outline"
        tone="alarm"
        title="Delete all data"
        detail="Quests, hikes and Hike Cards"
        onPress={() => setStep('asking')}
      />
      {step === 'deleted' && <Outcome message="Your data is deleted." />}
      {step === 'failed' && <Outcome isFailure message="Some data could not be deleted. Try again." />}
      <Dialog
        visible={step === 'asking' || step === 'deleting'}
        title="Delete all data?"
        message="This erases every Quest, hike, Hike Card and recent search, and stops any recording. It cannot be undone. Your purchase and your free Quest count stay as they are."
        action={{
          label: 'Delete everything',
          destructive: true,
          busy: step === 'deleting',
          onPress: deleteAll,
        }}
        onClose={() => setStep('idle')}
      />
    </>
  );
}
