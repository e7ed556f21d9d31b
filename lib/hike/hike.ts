import { encodePath } from '@/lib/geo/polyline';

import type { Meter } from './meter';
import { closeSpans, elapsedSeconds } from './spans';
import type { Hike } from './types';

const OUTLINE_POINTS = 80;

function defaultTitle(startedAt: number): string {
  const hour = new Date(startedAt).getHours();
  if (hour < 4 || hour >= 21) return 'Night hike';
  if (hour < 12) return 'Morning hike';
  return hour < 17 ? 'Afternoon hike' : 'Evening hike';
}

export function newHike(id: string, now: number): Hike {
  return {
    id,
    title: defaultTitle(now),
    notes: '',
    status: 'recording',
    startedAt: now,
    endedAt: null,
    spans: [{ from: now, to: null }],
    elapsedS: 0,
    distanceM: 0,
    gainM: 0,
    highM: null,
    lowM: null,
    outline: [],
    card: null,
  };
}

export const pausedHike = (hike: Hike, at: number): Hike => ({
  ...hike,
  status: 'paused',
  spans: closeSpans(hike.spans, at),
});

export const resumedHike = (hike: Hike, at: number): Hike => ({
  ...hike,
  status: 'recording',
  spans: [...closeSpans(hike.spans, at), { from: at, to: null }],
});

export function finishedHike(hike: Hike, meter: Meter, now: number): Hike {
  const spans = closeSpans(hike.spans, now);
  return {
    ...hike,
    ...meter.figures(),
    status: 'finished',
    spans,
    endedAt: spans.at(-1)?.to ?? now,
    elapsedS: elapsedSeconds(spans, now),
    outline: meter.lines(OUTLINE_POINTS).map(encodePath),
  };
}
