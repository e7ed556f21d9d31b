import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useApp } from '@/components/AppContext';
import { Dialog } from '@/components/ui';
import { mayOpenLink } from '@/lib/device/mayOpenLink';
import type { Target } from '@/lib/places/target';

const OBSTACLES = {
  blocked: { title: 'Directions are ready', message: 'Your browser needs one more tap to open them.' },
  failed: {
    title: 'No maps app opened',
    message:
      "Install a maps app or a browser, then try again. You can also copy a place's coordinates from its details.",
  },
};

interface Prepared {
  points: readonly Target[];
}

/** Prepares a drive and opens the maps app for it. The screen renders `dialog`, which shows when nothing opened. */
export function useMapsApp<Request, Drive extends Prepared>(prepare: (request: Request) => Promise<Drive>) {
  const { directions } = useApp();
  const [last, setLast] = useState<{ drive: Drive; outcome: 'opened' | keyof typeof OBSTACLES } | null>(null);
  const { mutate, isPending, variables } = useMutation({ mutationFn: prepare, throwOnError: true });

  async function send(drive: Drive) {
    // Its stops were removed meanwhile.
    if (drive.points.length === 0) return setLast(null);
    if (!mayOpenLink()) return setLast({ drive, outcome: 'blocked' });
    setLast({ drive, outcome: (await directions.open(drive.points)) ? 'opened' : 'failed' });
  }

  const dismiss = () => setLast(null);
  return {
    // This callback runs only for the latest tap, and not once the screen is left.
    open: (request: Request) => mutate(request, { onSuccess: (drive) => void send(drive) }),
    pending: isPending ? variables : undefined,
    opened: last?.outcome === 'opened' ? last.drive : undefined,
    dismiss,
    dialog: last && last.outcome !== 'opened' && (
      <Dialog
        visible
        {...OBSTACLES[last.outcome]}
        action={{
          label: last.outcome === 'blocked' ? 'Open directions' : 'Try again',
          onPress: () => void send(last.drive),
        }}
        cancelLabel="Close"
        onClose={dismiss}
      />
    ),
  };
}
