import { distanceM, type LatLon, type Position } from '@/lib/geo/point';
import { encodePath } from '@/lib/geo/polyline';
import { createRouteLine, lineOf } from '@/lib/geo/routeLine';

import { ServiceFailure } from '../failure';
import type { Route } from '../types';
import roads from './roads.json';
import { SAMPLE_TRIPS } from './trips';

/** Anywhere in the same town counts as being on a trip. */
const SAME_TOWN_M = 8000;

const BOTH_WAYS = SAMPLE_TRIPS.flatMap(({ start, destination, routes }) => [
  { from: start, to: destination, routes, isReturn: false },
  { from: destination, to: start, routes, isReturn: true },
]);

function routesBetween(start: LatLon, destination: LatLon): Route[] {
  return BOTH_WAYS.flatMap(({ from, to, routes, isReturn }) => {
    const startGapM = distanceM(start, from);
    const destinationGapM = distanceM(destination, to);
    if (Math.max(startGapM, destinationGapM) > SAME_TOWN_M) return [];

    const inDrivingOrder = <T>(items: T[]) => (isReturn ? [...items].reverse() : items);
    return routes.map((route) => {
      const joined = route.stretches.flatMap(
        (name, index) => roads[name].slice(index === 0 ? 0 : 1) as Position[],
      );
      const path = inDrivingOrder(joined);
      return {
        geometry: encodePath(path),
        distanceM: createRouteLine(path).lengthM,
        durationS: route.minutes * 60,
        roads: inDrivingOrder(route.roads),
        hasFerry: false,
        startGapM,
        destinationGapM,
      };
    });
  });
}

export function sampleRoutes(start: LatLon, destination: LatLon, via?: LatLon): Route[] {
  const all = routesBetween(start, destination);
  const routes = via ? all.filter((route) => lineOf(route).locate(via).offM <= SAME_TOWN_M).slice(0, 1) : all;
  if (routes.length === 0)
    throw new ServiceFailure('noRoute', 'The sample data has no route between these points');
  return routes;
}
