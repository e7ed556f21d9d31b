import { useState } from 'react';

/** The value, or while `isHeld` the last one before that. */
export function useHeld<T>(value: T, isHeld: boolean): T {
  const [last, setLast] = useState(() => value);
  if (!isHeld && last !== value) setLast(() => value);
  return isHeld ? last : value;
}
