import { useEffect, useRef } from 'react';

/** The value of the latest render, for a callback that must keep its identity. */
export function useLatestRef<T>(value: T) {
  const latest = useRef(value);
  useEffect(() => {
    latest.current = value;
  });
  return latest;
}
