import { range, rollups, sort, sum } from 'd3-array';
import { z } from 'zod';

import { lonLatText } from '@/lib/geo/coordinatesText';
import { distanceM, toLatLon } from '@/lib/geo/point';
import { decodePath } from '@/lib/geo/polyline';
import { ServiceFailure } from '@/lib/places/failure';
import { plainRoute } from '@/lib/places/route';
import type { PlaceService, Route } from '@/lib/places/types';
import { MAX_ROUTE_M, MAX_ROUTES, ROUTE_TOO_LONG } from '@/lib/roads/types';
import { forEachInSlices } from '@/lib/time/slices';

import type { RateLimitedClient } from './rateLimitedClient';
import { busy, check, readJson, type Reply } from './replies';

const ROADS_NAMED = 2;
/** Reading the clock costs more than measuring one point. */
const POINTS_PER_STEP = 500;
const LENGTH_SLACK = { share: 0.05, metres: 100 };
/** The public server answers `InvalidOptions` to a point at 0,0. */
const NO_ROAD_CODES = ['NoRoute', 'NoSegment', 'InvalidOptions'];

/** Metres or seconds. No drive comes near the limit. */
const amount = z.number().min(0).max(1e8);
const stepSchema = z.object({
  name: z.string().optional(),
  ref: z.string().optional(),
  mode: z.string(),
  intersections: z.array(z.object({ classes: z.array(z.string()).optional() })).default([]),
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
  const lengths = rollups(
    steps,
    (part) => sum(part, ({ distance }) => distance),
    ({ ref, name }) => ref?.split(';')[0]?.trim() || name || '',
  ).filter(([road]) => road);
  const longest = sort(lengths, ([, metres]) => -metres).slice(0, ROADS_NAMED);
  return lengths.filter((entry) => longest.includes(entry)).map(([road]) => road);
}

/** A damaged polyline still decodes, to a line that leaves the globe or is not as long as the route. */
async function checkGeometry({ geometry, distance }: { geometry: string; distance: number }) {
  const path = decodePath(geometry);
  let previous = toLatLon(path[0]!);
  let lengthM = 0;
  function measureFrom(start: number) {
    for (const point of path.slice(start, start + POINTS_PER_STEP).map(toLatLon)) {
      if (Math.abs(point.lat) > 90 || Math.abs(point.lon) > 180) throw busy('The route leaves the globe');
      lengthM += distanceM(previous, point);
      previous = point;
    }
  }
  await forEachInSlices(range(0, path.length, POINTS_PER_STEP), measureFrom, 'rows');
  if (Math.abs(lengthM - distance) > distance * LENGTH_SLACK.share + LENGTH_SLACK.metres)
    throw busy('The route is not as long as its line');
}

async function readRoutes(reply: Reply): Promise<Route[]> {
  // OSRM explains a 400 in JSON, and can put an error in a 200.
  const isExplained = reply.status === 400 && reply.body.startsWith('{');
  const answer = readJson(isExplained ? { ...reply, status: 200 } : reply, verdictSchema);
  if (NO_ROAD_CODES.includes(answer.code)) throw new ServiceFailure('noRoute', 'No driving route');
  if (answer.code !== 'Ok')
    throw new ServiceFailure('refused', `The router refused the request (${answer.code})`);

  const { routes, waypoints } = check(answer, routesSchema);
  const drivable = routes.filter(({ distance }) => distance <= MAX_ROUTE_M).slice(0, MAX_ROUTES);
  if (drivable.length === 0) throw new ServiceFailure('routeTooLong', ROUTE_TOO_LONG);
  for (const route of drivable) await checkGeometry(route);

  return drivable.map(({ geometry, distance, duration, legs }, index) => {
    const steps = legs.flatMap((leg) => leg.steps);
    return plainRoute({
      source: 'osm',
      kind: index === 0 ? 'fastest' : 'other',
      geometry,
      distanceM: distance,
      durationS: duration,
      roads: mainRoads(steps),
      hasFerry: steps.some(({ mode }) => mode === 'ferry'),
      // OSRM's own car profile marks tolls. The public server's does not.
      hasToll: steps.some((step) => step.intersections.some(({ classes }) => classes?.includes('toll'))),
      startGapM: waypoints[0]?.distance ?? 0,
      destinationGapM: waypoints[waypoints.length - 1]?.distance ?? 0,
      viaGapsM: waypoints.slice(1, -1).map((via) => via.distance),
    });
  });
}

export function createOsrm(client: RateLimitedClient): Pick<PlaceService, 'routes'> {
  return {
    routes(points, signal) {
      const hasVias = points.length > 2;
      const path = `/route/v1/driving/${points.map(lonLatText).join(';')}`;
      const params = {
        alternatives: hasVias ? 'false' : MAX_ROUTES - 1,
        // A visitor parks and turns round, which the car profile does not allow for by default.
        continue_straight: hasVias ? 'false' : undefined,
        overview: 'full',
        geometries: 'polyline6',
        steps: 'true',
      };
      return client({ path, params, cacheKey: path, signal }, readRoutes);
    },
  };
}
