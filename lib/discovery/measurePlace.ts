import type { RouteLine } from '@/lib/geo/routeLine';
import type { Place } from '@/lib/places/types';

import { segmentAt } from './filter';
import type { MeasuredPlace } from './types';

/** For a place that no search of this route found, such as a typed one or a stop from another route. */
export function measurePlace(
  place: Place & { state: string | null },
  line: RouteLine,
  routeDistanceM: number,
): MeasuredPlace {
  const { offM, alongM } = line.locate(place);
  return {
    score: 0,
    ...place,
    offRouteM: offM,
    alongRouteM: alongM,
    segment: segmentAt(alongM, routeDistanceM),
  };
}
