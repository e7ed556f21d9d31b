import { useDeferredValue, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useApp } from '@/components/AppContext';

const LONGEST_WAIT_MS = 1000;

/** Starting a map costs more than the first rows do, so it waits for them, though not for a slow position. */
export function useIsMapDue(): boolean {
  const { explore } = useApp();
  const [hasWaited, setHasWaited] = useState(false);
  const isTrayReady = useStore(explore.store, ({ centre, listed, locationStatus }) =>
    centre ? listed !== null : locationStatus !== 'unchecked' && locationStatus !== 'locating',
  );
  useEffect(() => {
    const timer = setTimeout(() => setHasWaited(true), isTrayReady ? 0 : LONGEST_WAIT_MS);
    return () => clearTimeout(timer);
  }, [isTrayReady]);
  return useDeferredValue(hasWaited);
}
