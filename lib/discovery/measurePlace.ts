import type { RouteLine } from '@/lib/geo/routeLine';
import type { PlaceInState } from '@/lib/places/target';

import { segmentAt } from './filter';
import type { MeasuredPlace } from './types';

/** For a place that no search of this route found, such as a typed one or a stop from another route. */
export function measurePlace(place: PlaceInState, line: RouteLine, routeDistanceM: number): MeasuredPlace {
  const { offM, alongM } = line.locate(place);
  return {
    score: 0,
    ...place,
    offRouteM: offM,
    alongRouteM: alongM,
    segment: segmentAt(alongM, routeDistanceM),
  };
}
