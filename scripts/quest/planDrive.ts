import { toLatLon } from '@/lib/geo/point';
import { lineOf } from '@/lib/geo/routeLine';
import type { Route } from '@/lib/places/types';
import { describeRoute, findRoutes } from '@/lib/planner/findRoutes';
import { goesNowhere } from '@/lib/planner/plannerState';
import { isSamePlace, pointsOf, type Trip } from '@/lib/planner/trip';
import { MAX_VIAS } from '@/lib/roads/types';

import { describeFailure } from '../cli/failures';
import { readRouteFile } from '../cli/routeFile';
import type { Services } from '../cli/services';
import { note } from '../cli/tool';

export interface Drive extends Trip {
  /** Fastest first, and never empty. */
  routes: Route[];
}

export async function driveBetween(
  services: Services,
  names: { from: string; to: string; via: string[] },
  month: number,
): Promise<Drive> {
  if (names.via.length > MAX_VIAS) throw new Error(`--via can be given up to ${MAX_VIAS} times.`);
  const [start, destination, ...vias] = await Promise.all([
    services.findSpot(names.from),
    services.findSpot(names.to),
    ...names.via.map(services.findSpot),
  ]);
  const trip = { start, vias, destination };
  const points = pointsOf(trip);
  if (points.every((point) => isSamePlace(start, point)))
    throw new Error('The start and the destination are the same place. Add --via for a round trip.');

  const options = { month, sources: services.sources };
  const { routes, failure } = await findRoutes(services, points, options);
  if (routes.length === 0) throw new Error(describeFailure(failure ?? 'noRoute', 'route'));
  if (routes.every(goesNowhere))
    throw new Error('There is nothing to drive. Both places are nearest to the same point of a road.');
  note(points.map(({ label }) => label).join(' → '));
  if (failure) note(describeFailure(failure, 'route'));
  return { ...trip, routes };
}

export async function driveInFile(services: Services, file: string, month: number): Promise<Drive> {
  const route = readRouteFile(file);
  const { path } = lineOf(route);
  const { routes } = await describeRoute(services, route, { month });
  return {
    start: { ...toLatLon(path[0]!), label: 'Start' },
    vias: [],
    destination: { ...toLatLon(path.at(-1)!), label: 'Destination' },
    routes,
  };
}
