import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useApp } from '@/components/AppContext';
import { formatDay } from '@/lib/format/time';

function onTimePassing(check: () => void) {
  const ticker = setInterval(check, 60_000);
  const waking = AppState.addEventListener('change', check);
  return () => {
    clearInterval(ticker);
    waking.remove();
  };
}

/** `2027-01-31`, also after the app has stayed open or slept overnight. */
export function useToday(): string {
  const { clock } = useApp();
  return useSyncExternalStore(onTimePassing, () => formatDay(clock.now()));
}
