import { useEffect, useRef } from 'react';

/**
 * The value of the latest render, for a callback that must keep its identity.
 * Give the result a name that ends in Ref, which is how the React Compiler knows a ref.
 */
export function useLatestRef<T>(value: T) {
  const latest = useRef(value);
  useEffect(() => {
    latest.current = value;
  });
  return latest;
}
