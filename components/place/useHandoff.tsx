import { useState } from 'react';
import { Dialog } from '@/components/ui';

/** Follows a handoff to the maps app. The screen renders `failureDialog`, which shows when nothing opened. */
export function useHandoff() {
  const [state, setState] = useState<'idle' | 'opening' | 'failed'>('idle');

  async function handOff(opening: Promise<boolean>) {
    setState('opening');
    setState((await opening) ? 'idle' : 'failed');
  }

  const failureDialog = (
    <Dialog
      visible={state === 'failed'}
      title="No maps app opened"
      message="Install a maps app or a browser, then try again. You can also copy a place's coordinates from its details."
      cancelLabel="Close"
      onClose={() => setState('idle')}
    />
  );
  return { handOff, isOpening: state === 'opening', failureDialog };
}
