import { useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';

/** The value, or while `isHeld` the last one before that. */
export function useHeld<T>(value: T, isHeld: boolean): T {
  const [last, setLast] = useState(() => value);
  if (!isHeld && last !== value) setLast(() => value);
  return isHeld ? last : value;
}

/** Screens lie over each other, and a change made on the top one need not draw those beneath. */
export function HeldWhileCovered({ children }: { children: ReactNode }) {
  return useHeld(children, !useIsFocused());
}
