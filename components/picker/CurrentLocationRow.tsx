import { useEffect, useRef, useState } from 'react';

import { useApp } from '@/components/AppContext';
import { Notice } from '@/components/ui';
import type { Spot } from '@/lib/places/types';

import { PickerRow } from './PickerRow';

const LABEL = 'Current location';
const MAX_FIX_AGE_MS = 2 * 60_000;

const OBSTACLES = {
  denied: 'Location is not allowed',
  off: 'Location is turned off',
  timeout: 'Your position could not be found',
};

export function CurrentLocationRow({ onChoose }: { onChoose: (spot: Spot) => void }) {
  const { location } = useApp();
  const [status, setStatus] = useState<'idle' | 'locating' | keyof typeof OBSTACLES>('idle');
  const isShown = useRef(false);
  useEffect(() => {
    isShown.current = true;
    return () => {
      isShown.current = false;
    };
  }, []);

  async function locate() {
    setStatus('locating');
    const fix = await location.currentFix().catch(() => ({ kind: 'timeout' as const }));
    // The user typed or left while waiting, and a late fix must not replace that choice.
    if (!isShown.current) return;
    if (fix.kind !== 'fix') setStatus(fix.kind);
    else if (fix.ageMs > MAX_FIX_AGE_MS) setStatus('timeout');
    else onChoose({ ...fix.point, label: LABEL });
  }

  const openSettings = { label: 'Open settings', onPress: () => void location.openSettings() };
  return (
    <>
      <PickerRow
        icon="navigate-outline"
        name={LABEL}
        detail="Plan the drive from where you are"
        isAccented
        busy={status === 'locating'}
        onPress={() => void locate()}
      />
      {status !== 'idle' && status !== 'locating' && (
        <Notice
          kind="permission"
          title={OBSTACLES[status]}
          message="You can still type a town, a place or coordinates."
          secondaryAction={status === 'timeout' ? undefined : openSettings}
        />
      )}
    </>
  );
}
