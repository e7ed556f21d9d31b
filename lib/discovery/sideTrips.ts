import { METRES_PER_MILE } from '@/lib/geo/point';

import type { CandidateIndex } from './candidateIndex';
import { sortPlaces } from './filter';
import { isMatch, narrow } from './matching';
import { toRow } from './select';
import type { Discovery, Query } from './types';

/** How far beyond the range a side trip may lie. */
export const SIDE_TRIP_MILES = 20;
const MOST_SIDE_TRIPS = 5;

/** The nearest places worth a trip that the range leaves out. They follow the filter. */
export function findSideTrips(index: CandidateIndex, { scope, filter }: Query): Discovery[] {
  const rangeM = scope.rangeMiles * METRES_PER_MILE;
  const beyond = index
    .buckets()
    .filter(
      ({ rank, offRouteM, category }) =>
        rank === 'trip' && offRouteM > rangeM && scope.categories.includes(category),
    );
  const places = narrow(index, beyond, filter)
    .filter((bucket) => isMatch(bucket, filter))
    .flatMap(({ candidates }) => candidates.map((candidate) => toRow(candidate, filter)))
    .filter(({ offRouteM }) => offRouteM <= rangeM + SIDE_TRIP_MILES * METRES_PER_MILE);
  return sortPlaces(places, 'closest').slice(0, MOST_SIDE_TRIPS);
}
