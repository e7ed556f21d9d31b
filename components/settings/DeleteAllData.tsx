import { useState } from 'react';

import { useApp } from '@/components/AppContext';
import { Dialog, SettingLine, Type } from '@/components/ui';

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
      {step === 'deleted' && (
        <Type variant="asideBold" role="alert">
          Your data is deleted.
        </Type>
      )}
      {step === 'failed' && (
        <Type variant="asideBold" color="alarmInk" role="alert">
          Some data could not be deleted. Try again.
        </Type>
      )}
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
