import { shorten } from '@/lib/format/text';
import { encodePath } from '@/lib/geo/polyline';

import type { TrackStats } from './trackStats';
import { closeSpans, elapsedSeconds } from './spans';
import { NEW_TIMELINE, TITLE_LIMIT, type Hike, type HikePlan } from './types';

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
    utcOffsetMin: 0 - new Date(now).getTimezoneOffset(),
    questId: null,
    timeline: { ...NEW_TIMELINE, seenAt: now },
    seaLevel: null,
  };
}

/** A hike named after one of a Quest's stops. */
export const planHike = (questId: string, stopName: string): HikePlan => ({
  questId,
  title: shorten(stopName.trim() || 'Hike', TITLE_LIMIT),
});

export const pausedHike = (hike: Hike, at = hike.timeline.seenAt): Hike => ({
  ...hike,
  status: 'paused',
  spans: closeSpans(hike.spans, at),
});

export const resumedHike = (hike: Hike): Hike => ({
  ...hike,
  status: 'recording',
  spans: [...hike.spans, { from: hike.timeline.seenAt, to: null }],
});

export function finishedHike(hike: Hike, stats: TrackStats): Hike {
  const now = hike.timeline.seenAt;
  const spans = closeSpans(hike.spans, now);
  return {
    ...hike,
    ...stats.figures(),
    status: 'finished',
    spans,
    endedAt: spans.at(-1)?.to ?? now,
    elapsedS: elapsedSeconds(spans, now),
    outline: stats.lines(OUTLINE_POINTS).map(encodePath),
    timeline: NEW_TIMELINE,
    seaLevel: null,
  };
}
