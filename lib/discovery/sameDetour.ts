import { sort } from 'd3-array';

import { distanceM } from '@/lib/geo/point';
import type { Place } from '@/lib/places/types';

import { worthFromScore } from './score';
import type { Discovery } from './types';

/** A side road can run on for hours, and what lies further than this is a detour of its own. */
const REACH_M = 30_000;
/** This far from the place, another counts half. */
const HALVING_M = 5000;

/** What else a visit to the place brings within easy reach, the best and nearest first. */
export function sameDetour(
  place: Place,
  sideRoad: number | null,
  listed: readonly Discovery[],
  folded: readonly Discovery[],
): Discovery[] {
  const upTheRoad = listed.filter(
    (other) => sideRoad !== null && other.detour?.sideRoad === sideRoad && distanceM(place, other) <= REACH_M,
  );
  const others = new Map([...folded, ...upTheRoad].map((other) => [other.id, other]));
  others.delete(place.id);
  return sort(others.values(), (other) => -worthFromScore(other) / (HALVING_M + distanceM(place, other)));
}
