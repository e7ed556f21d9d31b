import { distanceM } from '@/lib/geo/point';

import { secondsBetween } from './fixes';
import { READINGS_TO_BELIEVE } from './leapFilter';
import type { Fix } from './types';

export const TOP_SPEED_M_PER_S = 15;
const JOGGING_M_PER_S = 3;
const SHORTEST_OUTLIER_M = 50;

export const canReach = (a: Fix, b: Fix) =>
  distanceM(a, b) <= a.accuracyM + b.accuracyM + TOP_SPEED_M_PER_S * secondsBetween(a, b);

/**
 * How many of the last points `next` shows to be false: they lead away and back faster than a hiker would go.
 * After a silence such a point passes `canReach`, and only the one that follows gives it away.
 */
export function countOutliers(points: readonly Fix[], next: Fix): number {
  for (let count = 1; count < Math.min(READINGS_TO_BELIEVE, points.length); count++) {
    const before = points.at(-count - 1)!;
    const outM = distanceM(before, points.at(-count)!);
    if (outM < SHORTEST_OUTLIER_M) continue;
    const extraM = outM + distanceM(points.at(-1)!, next) - distanceM(before, next);
    const allowedM = SHORTEST_OUTLIER_M + JOGGING_M_PER_S * secondsBetween(before, next);
    if (extraM > allowedM && canReach(before, next)) return count;
  }
  return 0;
}
