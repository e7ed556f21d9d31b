import { range } from 'd3-array';

import { forEachInSlices } from '@/lib/time/slices';

import { byTime, countUntil, isSampleDue, isUsable } from './fixes';
import { createTrackStats, type TrackStats } from './trackStats';
import { spanIndexAt } from './spans';
import type { Fix, Span, TrackPoint } from './types';

const POINTS_PER_SLICE = 200;

/** Measures points given in any order. */
export function measureTrack(points: readonly TrackPoint[]): TrackStats {
  const stats = createTrackStats();
  for (const point of [...points].sort(byTime)) stats.add(point);
  return stats;
}

/** The same for a stored track, which can be long, without holding up the screen. */
export async function measureInSlices(points: readonly TrackPoint[]): Promise<TrackStats> {
  const stats = createTrackStats();
  const sorted = [...points].sort(byTime);
  await forEachInSlices(range(0, sorted.length, POINTS_PER_SLICE), (start) => {
    sorted.slice(start, start + POINTS_PER_SLICE).forEach(stats.add);
    // Most of the work is done when the figures are asked for.
    stats.figures();
  });
  return stats;
}

/** Rounded as it is stored, so that a reopened hike measures exactly as it did live. */
function toTrackPoint({ lat, lon, altM, accuracyM, t }: Fix, segment: number): TrackPoint {
  return {
    lat: Number(lat.toFixed(7)),
    lon: Number(lon.toFixed(7)),
    altM: altM !== null && Number.isFinite(altM) ? Number(altM.toFixed(2)) : null,
    accuracyM: Math.ceil(accuracyM),
    t: Math.round(t),
    segment,
  };
}

/** A growing track: takes raw fixes in any order and keeps the usable samples. */
export function createTrack(stored: readonly TrackPoint[] = [], measured?: TrackStats) {
  const arrived = [...stored];
  const inTimeOrder = [...stored].sort(byTime);
  /** Made when first asked for, which the background task never does. */
  let stats = measured;

  return {
    /** In order of arrival, so that stored pages never change once they are full. */
    points: arrived as readonly TrackPoint[],
    stats: () => (stats ??= measureTrack(inTimeOrder)),
    lastTime: () => inTimeOrder.at(-1)?.t,

    add(fixes: readonly Fix[], spans: readonly Span[]): void {
      for (const fix of fixes.filter(isUsable).sort(byTime)) {
        const point = toTrackPoint(fix, spanIndexAt(spans, fix.t));
        if (point.segment < 0) continue;
        const before = countUntil(inTimeOrder, point.t) - 1;
        if (!isSampleDue(inTimeOrder[before], point)) continue;
        if (before < inTimeOrder.length - 1) stats = undefined;
        inTimeOrder.splice(before + 1, 0, point);
        arrived.push(point);
        stats?.add(point);
      }
    },
  };
}
