import { router } from 'expo-router';
import { useState } from 'react';

import { useApp } from '@/components/AppContext';
import { Dialog } from '@/components/ui';
import { haptics } from '@/lib/device/haptics';

export function FinishDialog({ wasRecording, onClose }: { wasRecording: boolean; onClose: () => void }) {
  const { recorder } = useApp().hikes;
  const [step, setStep] = useState<'asking' | 'saving' | 'discarding' | 'discardFailed'>('asking');

  async function save() {
    setStep('saving');
    const hike = await recorder.finish();
    onClose();
    if (!hike) return haptics.error();
    haptics.success();
    router.push(`/hikes/${hike.id}`);
  }

  function cancel() {
    if (wasRecording) void recorder.resume();
    onClose();
  }

  const discard = () => void recorder.discard().then(onClose, () => setStep('discardFailed'));

  if (step === 'discarding' || step === 'discardFailed') {
    return (
      <Dialog
        visible
        title="Discard this hike?"
        message={
          step === 'discarding'
            ? 'Its route and figures will be erased.'
            : 'It could not be erased. Try again.'
        }
        action={{ label: 'Discard hike', destructive: true, onPress: discard }}
        onClose={() => setStep('asking')}
      />
    );
  }
  return (
    <Dialog
      visible
      title="Save hike?"
      action={{ label: 'Save', busy: step === 'saving', onPress: () => void save() }}
      secondaryAction={{
        label: 'Discard',
        destructive: true,
        disabled: step === 'saving',
        onPress: () => setStep('discarding'),
      }}
      cancelLabel={wasRecording ? 'Keep recording' : 'Not yet'}
      onClose={cancel}
    />
  );
}
