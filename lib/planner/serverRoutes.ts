import { sort } from 'd3-array';

import type { LatLon } from '@/lib/geo/point';
import type { PlaceService, Route } from '@/lib/places/types';
import type { RoadOptions, Roads } from '@/lib/roads/types';

export interface RouteServices {
  roads: Pick<Roads, 'routes' | 'describe' | 'shapingPoints'>;
  places: Pick<PlaceService, 'routes'>;
}

export const MAX_ROUTES = 3;

/** A server ranks its routes by more than time. */
export const fastestFirst = (routes: readonly Route[]): Route[] =>
  sort(routes, ({ durationS }) => durationS).map((route, index) => ({
    ...route,
    kind: index === 0 ? 'fastest' : 'other',
  }));

export async function withScenery(
  { roads }: RouteServices,
  route: Route,
  options: RoadOptions,
): Promise<Route> {
  return { ...route, ...(await roads.describe(route.geometry, options)) };
}

export async function completeServerRoutes(
  services: RouteServices,
  _points: readonly LatLon[],
  served: readonly Route[],
  options: RoadOptions,
): Promise<Route[]> {
  return Promise.all(served.map((route) => withScenery(services, route, options)));
}
