import { sum } from 'd3-array';

import type { Span } from './types';

export function elapsedSeconds(spans: readonly Span[], now: number): number {
  return Math.floor(sum(spans, ({ from, to }) => Math.max(0, (to ?? now) - from)) / 1000);
}

export function closeSpans(spans: readonly Span[], at: number): Span[] {
  return spans.map(({ from, to }) => ({ from, to: to ?? Math.max(from, at) }));
}

/** The span that was being recorded at `t`, or -1 before the start and during a pause. */
export function spanIndexAt(spans: readonly Span[], t: number): number {
  return spans.findLastIndex(({ from, to }) => t >= from && t <= (to ?? Infinity));
}
