import { useEffect, useRef, useState } from 'react';

import { useApp } from '@/components/AppContext';
import { SearchRow } from '@/components/search/SearchRow';
import { Notice } from '@/components/ui';
import { CURRENT_LOCATION, locateHere, OBSTACLES } from '@/lib/position/currentLocation';
import type { Obstacle } from '@/lib/position/types';
import type { Spot } from '@/lib/places/types';

export function CurrentLocationRow({ onChoose }: { onChoose: (spot: Spot) => void }) {
  const { position } = useApp();
  const [status, setStatus] = useState<'idle' | 'locating' | Obstacle>('idle');
  const isShown = useRef(false);
  useEffect(() => {
    isShown.current = true;
    return () => {
      isShown.current = false;
    };
  }, []);

  async function locate() {
    setStatus('locating');
    const found = await locateHere(position);
    // The user typed or left while waiting, and a late fix must not replace that choice.
    if (!isShown.current) return;
    if (typeof found === 'string') setStatus(found);
    else onChoose(found);
  }

  const openSettings = { label: 'Open settings', onPress: () => void position.openSettings() };
  return (
    <>
      <SearchRow
        icon="navigate-outline"
        name={CURRENT_LOCATION}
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
