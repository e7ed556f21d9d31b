import { useEffect, useState, type ReactNode } from 'react';

import { useLatestRef } from './useLatestRef';

/** Runs the work once the next frame is drawn, unless the returned function is called first. */
export function afterPaint(work: () => void) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const frame = requestAnimationFrame(() => (timer = setTimeout(work)));
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  };
}

/**
 * The value as it was before the latest frame, so that a tap is answered before its costly part is drawn.
 * Not `useDeferredValue`, because FlashList cannot be drawn in a transition.
 */
export function useAfterPaint<T>(value: T, first = value): T {
  const [shown, setShown] = useState(() => first);
  const valueRef = useLatestRef(value);
  const isBehind = shown !== value;
  useEffect(() => {
    if (isBehind) return afterPaint(() => setShown(() => valueRef.current));
  }, [isBehind, shown, valueRef]);
  return shown;
}

/** False for a component's first frame. */
export const useHasPainted = () => useAfterPaint(true, false);

/** Leaves its children out of a new screen's first frame, which then comes sooner. */
export function AfterFirstPaint({ children, meanwhile }: { children: ReactNode; meanwhile?: ReactNode }) {
  return useHasPainted() ? children : meanwhile;
}

/** Draws each change to its children a frame late. */
export function AfterPaint({ children }: { children: ReactNode }) {
  return useAfterPaint(children);
}
