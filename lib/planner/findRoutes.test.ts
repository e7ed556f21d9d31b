import { leastIndex, pairs, sum } from 'd3-array';

import type { LatLon } from '@/lib/geo/point';
import { encodePath } from '@/lib/geo/polyline';
import { createRouteLine, lineOf } from '@/lib/geo/routeLine';
import { ServiceFailure, type FailureKind } from '@/lib/places/failure';
import { plainRoute } from '@/lib/places/route';
import type { PlaceService, Route } from '@/lib/places/types';
import { shareOn } from '@/lib/roads/overlap';
import { createRoads } from '@/lib/roads/roads';
import { bundledRoads, DENVER, MOAB } from '@/testing/atlas';
import { FAKE_SERVERS } from '@/testing/fakePlaces';

import { findRoutes } from './findRoutes';

const [JANUARY, JULY] = [{ month: 1 }, { month: 7 }];
const COAST = [
  { lat: 37.775, lon: -122.419 },
  { lat: 35.283, lon: -120.66 },
];
const OVER_TIOGA = [
  { lat: 37.839, lon: -120.232 },
  { lat: 37.957, lon: -119.121 },
];
const BIG_SUR = { lat: 36.27, lon: -121.808 };
const DURANGO = { lat: 37.275, lon: -107.88 };
/** The server's clock differs from the atlas's, which shows whose time a card has. */
const PACE = 1.2;

/** Answers as OSRM does: the fastest road from each point to the next, in any season, and nothing on scenery. */
const router: PlaceService['routes'] = async (points) => {
  const legs = await Promise.all(
    pairs(points).map(async (ends) => (await bundledRoads.routes(ends, JULY))[0]!),
  );
  return [
    plainRoute({
      source: 'osm',
      geometry: encodePath(legs.flatMap((leg) => lineOf(leg).path)),
      distanceM: sum(legs, (leg) => leg.distanceM),
      durationS: PACE * sum(legs, (leg) => leg.durationS),
      viaGapsM: legs.slice(1).map((leg) => leg.startGapM),
    }),
  ];
};
const failing = (kind: FailureKind) => () => Promise.reject(new ServiceFailure(kind, kind));
const using = (routes: PlaceService['routes']) => ({
  roads: bundledRoads,
  places: { routes },
  servers: { current: () => FAKE_SERVERS },
});
const passes = (route: Route, point: LatLon) => lineOf(route).locate(point).offM < 1000;

test('with no server, or when told to, the atlas answers alone', async () => {
  const server = jest.fn(router);
  const unset = await findRoutes({ ...using(server), servers: { current: () => null } }, COAST, JULY);
  expect(await findRoutes(using(server), COAST, { ...JULY, sources: 'atlas' })).toEqual(unset);
  expect([unset.failure, unset.routes[0]?.source, server.mock.calls]).toEqual([null, 'atlas', []]);
});

test('a server that cannot be reached gives the routes of the atlas together with the failure', async () => {
  const { routes, failure } = await findRoutes(using(failing('offline')), [DENVER, MOAB], JULY);
  expect([failure, routes[0]?.source, routes[0]?.roads]).toEqual(['offline', 'atlas', ['I-70', 'US 191']]);
});

test('the atlas neither overrules a server that finds no road, nor helps one that is to be used alone', async () => {
  const alone = { ...JULY, sources: 'servers' as const };
  expect(await findRoutes(using(failing('noRoute')), COAST, JULY)).toEqual({
    routes: [],
    failure: 'noRoute',
  });
  expect(await findRoutes(using(failing('offline')), COAST, alone)).toEqual({
    routes: [],
    failure: 'offline',
  });
  expect((await findRoutes(using(router), COAST, alone)).routes).toHaveLength(1);
});

test('roads that cannot be read are a failure, beside whatever the server gave', async () => {
  const routers = { ...using(router), roads: createRoads(() => Promise.reject(new Error('No such file'))) };
  expect(await findRoutes(routers, COAST, JULY)).toMatchObject({
    routes: [{ source: 'osm' }],
    failure: 'noAtlas',
  });
});

test('the scenic route goes through the server, and has its time', async () => {
  const { routes } = await findRoutes(using(router), COAST, JULY);
  const scenic = routes.find(({ kind }) => kind === 'scenic')!;
  const model = (await bundledRoads.routes(COAST, JULY)).find(({ kind }) => kind === 'scenic')!;
  expect([passes(routes[0]!, BIG_SUR), passes(scenic, BIG_SUR)]).toEqual([false, true]);
  expect(scenic).toMatchObject({ source: 'osm', isScenic: true, viaGapsM: [] });
  expect(scenic.scenicRoads[0]).toMatch(/Big Sur/);
  expect(scenic.durationS / model.durationS).toBeCloseTo(PACE, 1);
});

test('a shaped route that doubles back is refused', async () => {
  const withSpur: PlaceService['routes'] = async (points) => {
    const [route] = await router(points);
    const { path } = lineOf(route!);
    const turn = path.length >> 1;
    const spurred = [
      ...path.slice(0, turn),
      ...path.slice(turn - 60, turn).reverse(),
      ...path.slice(turn - 60),
    ];
    return [points.length > 2 ? { ...route!, geometry: encodePath(spurred) } : route!];
  };
  expect((await findRoutes(using(withSpur), COAST, JULY)).routes.map(({ kind }) => kind)).toEqual([
    'fastest',
  ]);
});

test('a failed shaping leaves the routes of the server, without repeats and the fastest first', async () => {
  const [inland] = await router(COAST);
  const [coastal] = await router([COAST[0]!, BIG_SUR, COAST[1]!]);
  const server = jest
    .fn<Promise<Route[]>, []>(failing('busy'))
    .mockResolvedValueOnce([coastal!, inland!, { ...inland! }]);
  const { routes, failure } = await findRoutes(using(server), COAST, JULY);
  expect([failure, ...routes.map(({ durationS }) => durationS)]).toEqual([
    null,
    inland!.durationS,
    coastal!.durationS,
  ]);
});

test('a server route over a closed pass says so, and the way round is offered', async () => {
  const { routes } = await findRoutes(using(router), OVER_TIOGA, JANUARY);
  expect(routes[0]?.closures).toMatchObject([{ name: 'Tioga Road' }]);
  expect(routes[1]).toMatchObject({ source: 'osm', closures: [], avoidedClosures: [{ name: 'Tioga Road' }] });
});

test('through a via, the one route of the server gets different alternatives that all pass it', async () => {
  const { routes } = await findRoutes(using(router), [DENVER, DURANGO, MOAB], JULY);
  expect(routes.length).toBeGreaterThan(1);
  for (const route of routes) expect([passes(route, DURANGO), route.viaGapsM.length]).toEqual([true, 1]);
  for (const [one, next] of pairs(routes)) expect(shareOn(lineOf(next), lineOf(one))).toBeLessThan(0.95);
});

test('a round trip through the server comes home by another road', async () => {
  const [route] = (await findRoutes(using(router), [DENVER, DURANGO, DENVER], JULY)).routes;
  const { path } = lineOf(route!);
  const turn = leastIndex(path, ([lon, lat]) => Math.hypot(lon - DURANGO.lon, lat - DURANGO.lat));
  expect([route!.source, passes(route!, DURANGO)]).toEqual(['osm', true]);
  expect(shareOn(createRouteLine(path.slice(turn)), createRouteLine(path.slice(0, turn)))).toBeLessThan(0.6);
});
