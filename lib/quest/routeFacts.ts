import { toLatLon, toPosition } from '@/lib/geo/point';
import { decodePath, encodePath } from '@/lib/geo/polyline';
import { lineOf } from '@/lib/geo/routeLine';
import type { Route } from '@/lib/places/types';

import { measureAgain } from './stops';
import type { Quest } from './types';

const OUTLINE_STEPS = 40;

/** What a Quest's own record keeps of its route. */
export function routeFacts(route: Route, routeIndex: number) {
  const line = lineOf(route);
  const outline = Array.from({ length: OUTLINE_STEPS + 1 }, (_, step) =>
    toPosition(line.pointAt((line.lengthM * step) / OUTLINE_STEPS)),
  );
  return {
    routeIndex,
    routeDistanceM: route.distanceM,
    routeDurationS: route.durationS,
    outline: encodePath(outline),
  };
}

export function movedToRoute({ stops }: Quest, route: Route, routeIndex: number) {
  return {
    ...routeFacts(route, routeIndex),
    stops: stops.map((stop) => measureAgain(stop, lineOf(route), route.distanceM)),
  };
}

export function middleOfRoute({ outline }: Quest) {
  const middle = decodePath(outline)[OUTLINE_STEPS / 2];
  return middle && toLatLon(middle);
}
