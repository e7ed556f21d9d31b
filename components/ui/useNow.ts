import { useEffect, useState } from 'react';
import { useApp } from '@/components/AppContext';

/** The time, renewed at an interval, or held while that is null. Reading the clock in a render would go stale. */
export function useNow(everyMs: number | null): number {
  const { clock } = useApp();
  const [now, setNow] = useState(() => clock.now());
  useEffect(() => {
    if (everyMs === null) return;
    const ticker = setInterval(() => setNow(clock.now()), everyMs);
    return () => clearInterval(ticker);
  }, [clock, everyMs]);
  return now;
}
