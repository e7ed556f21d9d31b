import { byTime, isSampleDue, isUsable } from './fixes';
import { createMeter, type Meter } from './meter';
import { segmentAt } from './spans';
import type { Fix, Span, TrackPoint } from './types';

/** The one measure of a track, behind the live screen, the summary and the command line. */
export function measureTrack(points: readonly TrackPoint[]): Meter {
  const meter = createMeter();
  for (const point of [...points].sort(byTime)) meter.add(point);
  return meter;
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
export function createTrack(stored: readonly TrackPoint[] = []) {
  const arrived = [...stored];
  const inTimeOrder = [...stored].sort(byTime);
  let meter = measureTrack(stored);

  return {
    /** In order of arrival, so that stored pages never change once they are full. */
    points: arrived as readonly TrackPoint[],
    meter: () => meter,
    lastTime: () => inTimeOrder.at(-1)?.t,

    add(fixes: readonly Fix[], spans: readonly Span[]): void {
      let hasLatePoints = false;
      for (const fix of fixes.filter(isUsable).sort(byTime)) {
        const point = toTrackPoint(fix, segmentAt(spans, fix.t));
        if (point.segment < 0) continue;
        const before = inTimeOrder.findLastIndex(({ t }) => t <= point.t);
        if (!isSampleDue(inTimeOrder[before], point)) continue;
        hasLatePoints ||= before < inTimeOrder.length - 1;
        inTimeOrder.splice(before + 1, 0, point);
        arrived.push(point);
        if (!hasLatePoints) meter.add(point);
      }
      if (hasLatePoints) meter = measureTrack(inTimeOrder);
    },
  };
}

export type Track = ReturnType<typeof createTrack>;
