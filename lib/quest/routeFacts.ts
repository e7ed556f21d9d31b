import { sort } from 'd3-array';

import { toLatLon, toPosition } from '@/lib/geo/point';
import { decodePath, encodePath } from '@/lib/geo/polyline';
import { lineOf, pointsAlong } from '@/lib/geo/routeLine';
import type { Route } from '@/lib/places/types';

import { measureOnPass } from './passes';
import { isInRouteOrder, sortByRoute } from './stops';
import type { Quest } from './types';

const OUTLINE_STEPS = 40;

/** What a Quest's own record keeps of its route. */
export function routeFacts(route: Route, routeIndex: number) {
  const outline = pointsAlong(lineOf(route), OUTLINE_STEPS).map(toPosition);
  return {
    routeIndex,
    routeDistanceM: route.distanceM,
    routeDurationS: route.durationS,
    outline: encodePath(outline),
  };
}

/**
 * A stop on the way back stays on the way back, and stops in route order stay in route order. A route that the
 * Quest has followed before gets back its order, its passes and its overnights.
 */
export function movedToRoute(quest: Quest, route: Route, routeIndex: number) {
  const { routeDistanceM, overnights, layouts = [] } = quest;
  const earlier = layouts.find((layout) => layout.routeDistanceM === route.distanceM);
  const known = new Map(earlier?.stops.map(({ id, alongRouteM }, rank) => [id, { alongRouteM, rank }]));
  const moved = quest.stops.map((stop) => {
    const { id, place, chosenFraction } = stop;
    const wantedM =
      (chosenFraction === undefined ? known.get(id)?.alongRouteM : undefined) ??
      (chosenFraction ?? place.alongRouteM / routeDistanceM) * route.distanceM;
    return { ...stop, place: measureOnPass(place, route, (alongM) => Math.abs(alongM - wantedM)) };
  });
  const isSameSet = known.size === moved.length && moved.every(({ id }) => known.has(id));
  const reordered = isSameSet ? sort(moved, ({ id }) => known.get(id)?.rank) : sortByRoute(moved);
  const left = {
    routeDistanceM,
    overnights,
    stops: quest.stops.map(({ id, place }) => ({ id, alongRouteM: place.alongRouteM })),
  };
  return {
    ...routeFacts(route, routeIndex),
    stops: isInRouteOrder(quest.stops) ? reordered : moved,
    overnights: earlier?.overnights,
    totals: undefined,
    layouts: [...layouts.filter((layout) => layout !== earlier), left],
  };
}

export function middleOfRoute({ outline }: Quest) {
  const middle = decodePath(outline)[OUTLINE_STEPS / 2];
  return middle && toLatLon(middle);
}
