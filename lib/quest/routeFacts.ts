import { toLatLon, toPosition } from '@/lib/geo/point';
import { decodePath, encodePath } from '@/lib/geo/polyline';
import { lineOf } from '@/lib/geo/routeLine';
import type { Route } from '@/lib/places/types';

import { measureOnPass } from './passes';
import { isInRouteOrder, sortByRoute } from './stops';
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

/** A stop on the way back stays on the way back, and stops in route order stay in route order. */
export function movedToRoute(quest: Quest, route: Route, routeIndex: number) {
  const stops = quest.stops.map(({ detour: _stale, ...stop }) => {
    const wantedM = (stop.chosenFraction ?? stop.place.alongRouteM / quest.routeDistanceM) * route.distanceM;
    return { ...stop, place: measureOnPass(stop.place, route, (alongM) => Math.abs(alongM - wantedM)) };
  });
  return {
    ...routeFacts(route, routeIndex),
    stops: isInRouteOrder(quest.stops) ? sortByRoute(stops) : stops,
  };
}

export function middleOfRoute({ outline }: Quest) {
  const middle = decodePath(outline)[OUTLINE_STEPS / 2];
  return middle && toLatLon(middle);
}
