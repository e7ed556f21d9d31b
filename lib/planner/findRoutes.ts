import type { LatLon } from '@/lib/geo/point';
import { ServiceFailure } from '@/lib/places/failure';
import type { ServerChoice } from '@/lib/places/serverChoice';
import type { PlaceService, Route } from '@/lib/places/types';
import type { RoadOptions, Roads } from '@/lib/roads/types';

export interface Routers {
  roads: Roads;
  places: Pick<PlaceService, 'routes'>;
  servers: Pick<ServerChoice, 'current'>;
}

/** The route server's routes when one is set, and else the atlas's. */
export async function findRoutes(
  { roads, places, servers }: Routers,
  points: readonly LatLon[],
  options: RoadOptions,
): Promise<Route[]> {
  if (servers.current()?.osrmUrl) return places.routes(points, options.signal);
  const routes = await roads.routes(points, options);
  if (routes.length === 0) throw new ServiceFailure('noRoute', 'No driving route');
  return routes.map((route) => ({ ...route, source: 'atlas' }));
}
