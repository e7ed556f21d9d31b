import { boundsAround } from '@/lib/geo/bounds';
import { distanceM, toPosition, type LatLon, type Position } from '@/lib/geo/point';

/** Namesakes in other states would shrink the best match to a speck. */
const SAME_REGION_M = 100_000;

/** What the map shows of a text search: the best match, and the others in its region. */
export const resultsView = (results: readonly LatLon[]): Position[] =>
  results.filter((result) => distanceM(result, results[0]!) <= SAME_REGION_M).map(toPosition);

/** What the map shows of a range that is empty: all of it, and the places that lie beyond it. */
export function beyondView(centre: LatLon, radiusM: number, beyond: readonly LatLon[]): Position[] {
  const [west, south, east, north] = boundsAround(centre, radiusM);
  return [[west, south], [east, north], ...beyond.map(toPosition)];
}
