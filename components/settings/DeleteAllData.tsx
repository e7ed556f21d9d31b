import { useState } from 'react';

import { useApp } from '@/components/AppContext';
import { Dialog, SettingLine } from '@/components/ui';

const QUESTION = {
  title: 'Delete all data?',
  message:
    'This erases every Quest, hike, Hike Card and recent search, and stops any recording. It cannot be undone. Your purchase and your free Quest count stay as they are.',
};

const WORDS = {
  asking: QUESTION,
  deleting: QUESTION,
  deleted: { title: 'Your data is deleted', cancelLabel: 'OK' },
  failed: {
    title: 'Some data could not be deleted',
    message: 'It is still on this device.',
    cancelLabel: 'Close',
  },
};

export function DeleteAllData() {
  const app = useApp();
  const [step, setStep] = useState<keyof typeof WORDS | 'idle'>('idle');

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
      {/* The outcome takes the question's place, so it is in view wherever the page is scrolled to. */}
      {step !== 'idle' && (
        <Dialog
          visible
          {...WORDS[step]}
          action={
            step === 'deleted'
              ? undefined
              : {
                  label: step === 'failed' ? 'Try again' : 'Delete everything',
                  destructive: true,
                  busy: step === 'deleting',
                  onPress: deleteAll,
                }
          }
          onClose={() => step !== 'deleting' && setStep('idle')}
        />
      )}
    </>
  );
}
