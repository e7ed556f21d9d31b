import { HERE_M } from '@/lib/discovery/measure';
import type { Discovery, SearchProgress } from '@/lib/discovery/types';
import { withCommas } from '@/lib/format/text';
import { formatDistance, formatWholeDistance, type UnitSystem } from '@/lib/format/units';
import { bearingTo, METRES_PER_MILE, type LatLon } from '@/lib/geo/point';

const COMPASS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;

export const compassDirection = (from: LatLon, to: LatLon) =>
  COMPASS.at(Math.round(bearingTo(from, to) / 45))!;

export const isHere = ({ offRouteM }: Discovery) => offRouteM < HERE_M;

/** "6.8 mi NE" */
export const describeWhere = (place: Discovery, centre: LatLon, units: UnitSystem) =>
  isHere(place) ? 'Here' : `${formatDistance(place.offRouteM, units)} ${compassDirection(centre, place)}`;

/** "24 nearby", but never while a place server has yet to answer for part of the range. */
export function describeCount(count: number, { unsearched }: SearchProgress): string {
  if (count === 0) return 'Nearby';
  return `${withCommas(count)} ${unsearched.length > 0 ? 'so far' : 'nearby'}`;
}

/** How much of the range a failed search has covered. */
export function describeGap({ unsearched }: SearchProgress, units: UnitSystem): string {
  const searchedM = unsearched[0]?.[0] ?? 0;
  return searchedM < METRES_PER_MILE
    ? 'This list may be missing places.'
    : `This list is complete only to ${formatWholeDistance(searchedM, units)}.`;
}
