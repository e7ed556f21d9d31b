import { minIndex } from 'd3-array';

import type { LatLon } from '@/lib/geo/point';
import type { RouteLine } from '@/lib/geo/routeLine';

/** Lines this much nearer than the chosen one, as a share of the finger's reach, are drawn apart from it. */
const CLEARLY_NEARER = 0.1;

/** The route under a finger. The chosen one keeps a stretch that it shares. */
export function pressedRoute(
  lines: readonly RouteLine[],
  chosen: number,
  at: LatLon,
  reachM: number,
): number {
  const gaps = lines.map(
    (line, index) => line.locate(at).offM - (index === chosen ? CLEARLY_NEARER * reachM : 0),
  );
  const nearest = minIndex(gaps);
  return (gaps[nearest] ?? Infinity) < reachM ? nearest : chosen;
}
