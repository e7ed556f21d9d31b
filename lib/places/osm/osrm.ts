import { z } from 'zod';

import { wrapLon, type LatLon } from '@/lib/geo/point';
import { ServiceFailure } from '@/lib/places/failure';
import type { PlaceService, Route } from '@/lib/places/types';

import { createAnswerCache } from './answerCache';
import { check, readJson, type Channel, type Reply } from './channel';

const MAX_ROUTES = 3;
const MAX_ROUTE_M = 10_000_000;
const ROADS_NAMED = 2;

const amount = z.number().nonnegative();
const stepSchema = z.object({
  name: z.string().optional(),
  ref: z.string().optional(),
  mode: z.string(),
  distance: amount,
});
const verdictSchema = z.looseObject({ code: z.string() });
const routesSchema = z.object({
  waypoints: z.array(z.object({ distance: amount })).min(2),
  routes: z
    .array(
      z.object({
        geometry: z.string().regex(/^[?-~]+$/),
        distance: amount,
        duration: amount,
        legs: z.array(z.object({ steps: z.array(stepSchema) })),
      }),
    )
    .min(1),
});

/** The roads that carry most of the drive, in driving order. */
function mainRoads(steps: z.infer<typeof stepSchema>[]): string[] {
  const lengths = new Map<string, number>();
  for (const { ref, name, distance } of steps) {
    const road = ref?.split(';')[0]?.trim() || name;
    if (road) lengths.set(road, (lengths.get(road) ?? 0) + distance);
  }
  const longest = new Map([...lengths].sort((a, b) => b[1] - a[1]).slice(0, ROADS_NAMED));
  return [...lengths.keys()].filter((road) => longest.has(road));
}

export function readRoutes(reply: Reply): Route[] {
  // OSRM explains a 400 in JSON, and can put an error in a 200.
  const answer = readJson(reply.status === 400 ? { ...reply, status: 200 } : reply, verdictSchema);
  if (answer.code === 'NoRoute' || answer.code === 'NoSegment')
    throw new ServiceFailure('noRoute', 'No driving route');
  if (answer.code !== 'Ok')
    throw new ServiceFailure('refused', `The router refused the request (${answer.code})`);

  const { routes, waypoints } = check(answer, routesSchema);
  const drivable = routes.filter(({ distance }) => distance <= MAX_ROUTE_M);
  if (drivable.length === 0) throw new ServiceFailure('routeTooLong', 'The route is longer than 10,000 km');

  return drivable.slice(0, MAX_ROUTES).map(({ geometry, distance, duration, legs }) => {
    const steps = legs.flatMap((leg) => leg.steps);
    return {
      geometry,
      distanceM: distance,
      durationS: duration,
      roads: mainRoads(steps),
      hasFerry: steps.some(({ mode }) => mode === 'ferry'),
      startGapM: waypoints[0]?.distance ?? 0,
      destinationGapM: waypoints[waypoints.length - 1]?.distance ?? 0,
    };
  });
}

const lonLat = ({ lat, lon }: LatLon) => `${wrapLon(lon).toFixed(6)},${lat.toFixed(6)}`;

export function createOsrm(channel: Channel): Pick<PlaceService, 'routes'> {
  const cached = createAnswerCache<Route[]>(6);

  return {
    routes(start, destination, via) {
      const path = `/route/v1/driving/${(via ? [start, via, destination] : [start, destination]).map(lonLat).join(';')}`;
      const params = {
        alternatives: via ? 'false' : MAX_ROUTES - 1,
        overview: 'full',
        geometries: 'polyline6',
        steps: 'true',
      };
      return cached(path, () => channel({ path, params }, readRoutes));
    },
  };
}
