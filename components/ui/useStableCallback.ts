import { useCallback, useLayoutEffect, useRef } from 'react';

/** A function that never changes and calls the latest handler, for rows that are memoised. */
export function useStableCallback<Args extends unknown[]>(handler: (...args: Args) => void) {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((...args: Args) => latest.current(...args), []);
}
