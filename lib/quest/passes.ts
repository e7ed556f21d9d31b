import { least } from 'd3-array';

import { segmentAt } from '@/lib/discovery/filter';
import { measurePlace } from '@/lib/discovery/measurePlace';
import type { MeasuredPlace } from '@/lib/discovery/types';
import { lineOf, type RouteLine } from '@/lib/geo/routeLine';
import type { PlaceInState } from '@/lib/places/target';
import type { Route } from '@/lib/places/types';

import type { Quest, Stop } from './types';

const movedToPass = (place: MeasuredPlace, alongRouteM: number, routeDistanceM: number): MeasuredPlace => ({
  ...place,
  alongRouteM,
  segment: segmentAt(alongRouteM, routeDistanceM),
});

/** Measures the place against the route. Where that passes it more than once, the lowest `cost` decides. */
export function measureOnPass(
  place: PlaceInState,
  route: Route,
  cost: (alongM: number) => number,
): MeasuredPlace {
  const line = lineOf(route);
  const measured = measurePlace(place, line, route.distanceM);
  const alongM = least(line.passesAt(measured.alongRouteM), cost) ?? measured.alongRouteM;
  return movedToPass(measured, alongM, route.distanceM);
}

/** The pass that `quests.switchPass` would move the place to. Null where the road is driven once. */
export function otherPass(line: RouteLine, { alongRouteM }: MeasuredPlace) {
  const passes = line.passesAt(alongRouteM);
  const alongM = passes.find((pass) => pass > alongRouteM) ?? passes[0] ?? alongRouteM;
  return alongM === alongRouteM ? null : { alongM, way: alongM > alongRouteM ? 'back' : 'out' };
}

/** The pass of the place that adds least driving between two others, or an end of the route. */
export function passBetween(
  line: RouteLine,
  place: MeasuredPlace,
  before?: MeasuredPlace,
  after?: MeasuredPlace,
) {
  const [fromM, toM] = [before?.alongRouteM ?? 0, after?.alongRouteM ?? line.lengthM];
  const drivenM = (alongM: number) => Math.round(Math.abs(alongM - fromM) + Math.abs(toM - alongM));
  return least([place.alongRouteM, ...line.passesAt(place.alongRouteM)], drivenM)!;
}

export const onPass = (stop: Stop, alongM: number, quest: Quest, line: RouteLine): Stop => ({
  ...stop,
  place: movedToPass(stop.place, alongM, quest.routeDistanceM),
  chosenFraction: alongM / line.lengthM,
});
