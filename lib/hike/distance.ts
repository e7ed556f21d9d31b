import { distanceM, type LatLon } from '@/lib/geo/point';

import { secondsBetween } from './fixes';
import { deriveSeries, windowAround } from './series';
import type { Fix } from './types';

/** Points on each side of the one that is judged: about a minute in all. */
const REACH = 6;
const SMALLEST_REST_M = 10;
const SLOWEST_PACE_M_PER_S = 0.4;
/** A wandering receiver makes about one step in ten look steady, and a walker on switchbacks six. */
const STEADY_STEPS = 4;

/** Distance is settled up to the anchor, which follows a walker and stays behind at a rest. */
interface Progress {
  anchor: Fix;
  toAnchorM: number;
}

function centreOf(points: readonly LatLon[]): LatLon {
  let [lat, lon] = [0, 0];
  for (const point of points) {
    lat += point.lat;
    lon += point.lon;
  }
  return { lat: lat / points.length, lon: lon / points.length };
}

/** Whether `c` is about where the pace and heading from `a` to `b` lead. */
function isSteady(a: Fix, b: Fix, c: Fix): boolean {
  const stepM = distanceM(b, c);
  if (stepM < SLOWEST_PACE_M_PER_S * secondsBetween(b, c)) return false;
  const ahead = secondsBetween(b, c) / secondsBetween(a, b);
  const expected = { lat: b.lat + (b.lat - a.lat) * ahead, lon: b.lon + (b.lon - a.lon) * ahead };
  return distanceM(expected, c) < stepM * 0.6;
}

/** A walker either gains ground or, on switchbacks that gain little, keeps a steady step. */
function isWalking(window: readonly Fix[], restM: number): boolean {
  const half = Math.floor(window.length / 2);
  if (distanceM(centreOf(window.slice(0, half)), centreOf(window.slice(-half))) >= restM) return true;
  const steady = window
    .slice(2)
    .filter((point, index) => isSteady(window[index]!, window[index + 1]!, point));
  return steady.length >= STEADY_STEPS;
}

export const walkedTo = (point: Fix, { anchor, toAnchorM }: Progress) => toAnchorM + distanceM(anchor, point);

/** The progress at each point of one line. Every leg of a walk counts; a rest counts as the straight line across it. */
export const deriveProgress = (points: readonly Fix[]) =>
  deriveSeries<Fix, Progress>(points, 2 * REACH, (index, before) => {
    const point = points[index]!;
    if (!before) return { anchor: point, toAnchorM: 0 };
    const window = windowAround(points, index, REACH);
    const restM = Math.max(SMALLEST_REST_M, point.accuracyM);
    // A scramble can be too slow to look like walking, but it leaves the place in the end.
    const hasMoved =
      isWalking(window, restM) ||
      Math.min(distanceM(before.anchor, point), distanceM(before.anchor, centreOf(window))) >= 2 * restM;
    return hasMoved ? { anchor: point, toAnchorM: walkedTo(point, before) } : before;
  });
