import { least } from 'd3-array';

import { segmentAt } from '@/lib/discovery/filter';
import { measurePlace } from '@/lib/discovery/measurePlace';
import type { MeasuredPlace } from '@/lib/discovery/types';
import { distanceM } from '@/lib/geo/point';
import { lineOf, type RouteLine } from '@/lib/geo/routeLine';
import type { Place, Route } from '@/lib/places/types';

/** The two sides of a divided highway count as one road. */
const SAME_ROAD_M = 200;
const SHORTEST_STEP_M = 50;
/** A hairpin's legs are one pass. */
const SEPARATE_PASS_M = 3000;

/** Each distance along the route at which it passes the point at `alongM`, in order: two on an out-and-back. */
export function passesAt(line: RouteLine, alongM: number): number[] {
  const point = line.pointAt(alongM);
  const passes = [{ alongM, offM: 0 }];
  for (let atM = 0; atM < line.lengthM + SHORTEST_STEP_M;) {
    const here = { alongM: Math.min(atM, line.lengthM), offM: distanceM(point, line.pointAt(atM)) };
    if (here.offM <= SAME_ROAD_M) {
      const same = passes.find((pass) => Math.abs(pass.alongM - here.alongM) < SEPARATE_PASS_M);
      if (!same) passes.push(here);
      else if (here.offM < same.offM) Object.assign(same, here);
    }
    // The route cannot be back at the point sooner than a straight line would.
    atM += Math.max(SHORTEST_STEP_M, here.offM - SAME_ROAD_M);
  }
  return passes.map((pass) => pass.alongM).sort((a, b) => a - b);
}

export const movedToPass = (
  place: MeasuredPlace,
  alongRouteM: number,
  routeDistanceM: number,
): MeasuredPlace => ({
  ...place,
  alongRouteM,
  segment: segmentAt(alongRouteM, routeDistanceM),
});

/** Measures the place against the route. Where that passes it more than once, the lowest `cost` decides. */
export function measureOnPass(
  place: Place & { state: string | null },
  route: Route,
  cost: (alongM: number) => number,
): MeasuredPlace {
  const line = lineOf(route);
  const measured = measurePlace(place, line, route.distanceM);
  const alongM = least(passesAt(line, measured.alongRouteM), cost) ?? measured.alongRouteM;
  return movedToPass(measured, alongM, route.distanceM);
}

/** The pass that `quests.switchPass` would move the place to. Null where the road is driven once. */
export function otherPass(line: RouteLine, { alongRouteM }: MeasuredPlace) {
  const passes = passesAt(line, alongRouteM);
  const alongM = passes.find((pass) => pass > alongRouteM) ?? passes[0] ?? alongRouteM;
  return alongM === alongRouteM ? null : { alongM, way: alongM > alongRouteM ? 'back' : 'out' };
}
