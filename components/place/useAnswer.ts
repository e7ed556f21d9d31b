import { useEffect, useState } from 'react';
import { unlessUnavailable } from '@/lib/places/unavailable';

export type Answer<T> = { kind: 'waiting' } | { kind: 'unavailable' } | { kind: 'known'; value: T };

/** What `ask` gives, unless the answer is already stored. `ask` must keep its identity between renders. */
export function useAnswer<T>(ask: () => Promise<T | undefined>, stored: T | undefined): Answer<T> {
  const [answer, setAnswer] = useState<Answer<T>>({ kind: 'waiting' });
  const isStored = stored !== undefined;
  useEffect(() => {
    if (isStored) return;
    let isWanted = true;
    void unlessUnavailable(ask()).then((value) => {
      if (isWanted) setAnswer(value === undefined ? { kind: 'unavailable' } : { kind: 'known', value });
    });
    return () => {
      isWanted = false;
    };
  }, [ask, isStored]);
  return stored === undefined ? answer : { kind: 'known', value: stored };
}
