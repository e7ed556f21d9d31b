import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';

import { useApp } from '@/components/AppContext';
import { ActionButton, Dialog } from '@/components/ui';
import { pickFile } from '@/lib/device/pickFile';
import { FileRefusal } from '@/lib/sharing/fileRefusal';

async function pickPlan() {
  const bytes = await pickFile();
  // Required here, so that the XML reader does not slow every launch.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { importQuest } = require('@/lib/sharing/importQuest') as typeof import('@/lib/sharing/importQuest');
  return bytes && importQuest(bytes);
}

/** Takes a file's route and stops to Route Choice, so that Start Quest and its rules do the rest. */
export function ImportQuest() {
  const { planner } = useApp();
  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: pickPlan,
    onSuccess(plan) {
      if (!plan) return;
      planner.fill(plan);
      router.navigate('/routes');
    },
  });

  return (
    <>
      <ActionButton
        kind="plain"
        size="small"
        icon="download-outline"
        label="Import a route file"
        busy={isPending}
        onPress={() => mutate()}
      />
      {error && (
        <Dialog
          visible
          title="This file was not imported"
          message={error instanceof FileRefusal ? error.message : 'The file could not be read. Try again.'}
          cancelLabel="OK"
          onClose={reset}
        />
      )}
    </>
  );
}
