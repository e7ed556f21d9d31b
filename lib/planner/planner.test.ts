import { max } from 'd3-array';

import { toLatLon } from '@/lib/geo/point';
import { lineOf, type RouteLine } from '@/lib/geo/routeLine';
import type { Route, Spot } from '@/lib/places/types';
import { locateHere } from '@/lib/position/currentLocation';
import { systemClock } from '@/lib/time/clock';
import { bundledRoads, DENVER, MOAB, ON_THE_ATLAS } from '@/testing/atlas';
import { createFakePlaces, eastward, feature, routeAlong, WATERFALL } from '@/testing/fakePlaces';
import { createTestPhone } from '@/testing/testApp';

import { GREAT_DRIVES } from './greatDrives';
import type { PlanSource } from './plan';

const spot = (label: string, lon = -121): Spot => ({ label, lat: 44, lon });
const [HERE, LATER, EAST] = [spot('Current location'), spot('Current location', -120.5), spot('East', -120)];

function plannedFromHere() {
  const { places } = createFakePlaces([], [routeAlong(eastward())]);
  const { planner } = createTestPhone(places).boot();
  planner.startFromHere(HERE);
  planner.setDestination(EAST);
  return { planner, places };
}

test('the current location follows the phone, at either end', async () => {
  const { planner } = plannedFromHere();
  await planner.followPosition(async () => LATER);
  expect(planner.store.getState()).toMatchObject({ start: LATER, destination: EAST });
  planner.swap();
  await planner.followPosition(async () => HERE);
  expect(planner.store.getState()).toMatchObject({ start: EAST, destination: HERE });
});

test('an old position is an obstacle, not a start', async () => {
  const { planner } = plannedFromHere();
  const currentFix = async () => ({ kind: 'fix' as const, point: LATER, accuracyM: 5, ageMs: 3_600_000 });
  expect(await planner.followPosition(() => locateHere({ currentFix }))).toBe('timeout');
});

test('a typed start is never replaced by a position, even one already asked for', async () => {
  const { planner } = plannedFromHere();
  const typed = spot('Current location', -122);
  const following = planner.followPosition(async () => LATER);
  planner.setStart(typed);
  await following;
  expect(await planner.followPosition(() => Promise.reject(new Error('Not needed')))).toBeNull();
  expect(planner.store.getState().start).toBe(typed);
});

test('Find routes asks again, since the servers may have changed', async () => {
  const { planner, places } = plannedFromHere();
  await planner.findRoutes();
  const other = routeAlong(eastward(1, 44.05));
  places.routes = async () => [other];
  await planner.findRoutes();
  expect(planner.store.getState().routes).toEqual([{ ...other, kind: 'fastest' }]);
  planner.reset();
});

test('a slow earlier answer never replaces a newer trip', async () => {
  const { planner, places } = plannedFromHere();
  let answer = (_routes: Route[]) => {};
  places.routes = () => new Promise((resolve) => (answer = resolve));
  const slow = planner.findRoutes();
  planner.swap();
  answer([routeAlong(eastward())]);
  await slow;
  expect(planner.store.getState()).toMatchObject({ routes: [], isRouting: false, start: EAST });
});

test('a server’s routes are shown while the atlas adds to them, but cannot be started or outlast an edit', async () => {
  const route = routeAlong(eastward());
  let asked = () => {};
  const isAtlasAsked = new Promise<void>((resolve) => (asked = resolve));
  const roads = { ...bundledRoads, routes: () => (asked(), new Promise<never>(() => {})) };
  const { planner } = createTestPhone(createFakePlaces([], [route]).places, { roads }).boot();
  planner.fill({ start: HERE, destination: EAST });
  void planner.findRoutes();
  await isAtlasAsked;
  expect(planner.store.getState()).toMatchObject({ earlyRoutes: [{ geometry: route.geometry }], routes: [] });
  expect(planner.plan()).toBeNull();
  planner.swap();
  expect(planner.store.getState().earlyRoutes).toEqual([]);
});

describe('looking ahead', () => {
  function lookingAhead(ports = ON_THE_ATLAS) {
    const roads = { ...bundledRoads, routes: jest.fn(bundledRoads.routes) };
    const { places } = createFakePlaces([]);
    const askServer = jest.spyOn(places, 'routes');
    const { planner } = createTestPhone(places, { ...ports, roads }).boot();
    planner.store.subscribe(planner.lookAhead);
    planner.setStart(DENVER);
    const searches = () =>
      roads.routes.mock.calls.map(([[start], { signal }]) => [start.label, signal.aborted]);
    return { planner, roads, searches, askServer };
  }

  test('the routes that were begun are the answer, and are sought once', async () => {
    const { planner, searches } = lookingAhead();
    expect(searches()).toEqual([]);
    planner.setDestination(MOAB);
    expect(searches()).toEqual([['Denver', false]]);
    await planner.findRoutes();
    expect(searches()).toEqual([['Denver', false]]);
    expect(Math.round(planner.plan()!.routes[0].distanceM / 1609.344)).toBe(354);
  });

  test.each(['before', 'after'])('the fastest is shown alone when it is found %s the tap', async (when) => {
    const { planner, roads } = lookingAhead();
    let finish = () => {};
    const isFound = new Promise<void>((found) =>
      roads.routes.mockImplementationOnce(async (points, options) => {
        const routes = await bundledRoads.routes(points, options);
        found();
        return new Promise((resolve) => (finish = () => resolve(routes)));
      }),
    );
    planner.setDestination(MOAB);
    if (when === 'before') await isFound;
    const finding = planner.findRoutes();
    await isFound;
    const { earlyRoutes } = planner.store.getState();
    expect([earlyRoutes.length, planner.plan()]).toEqual([1, null]);
    finish();
    await finding;
    expect(planner.plan()!.routes[0]).toEqual({ ...earlyRoutes[0], isScenic: expect.any(Boolean) });
    expect(planner.store.getState()).toMatchObject({ earlyRoutes: [], routes: { length: 3 } });
  });

  test('a changed trip gets routes of its own', async () => {
    const { planner, searches } = lookingAhead();
    planner.setDestination(MOAB);
    planner.swap();
    await planner.findRoutes();
    expect(searches()).toEqual([
      ['Denver', true],
      ['Moab', false],
    ]);
    expect(lineOf(planner.plan()!.routes[0]).locate(MOAB).alongM).toBeLessThan(1000);
  });

  test('a failure is not kept for the tap', async () => {
    const { planner, roads } = lookingAhead();
    roads.routes.mockRejectedValueOnce(new Error('The file could not be read'));
    planner.setDestination(MOAB);
    await systemClock.sleep(0);
    await planner.findRoutes();
    expect(planner.store.getState()).toMatchObject({ failure: null, routes: { length: 3 } });
  });

  test('no server hears of the trip, and a reset ends the search', async () => {
    const { planner, searches, askServer } = lookingAhead({});
    planner.setDestination(MOAB);
    await systemClock.sleep(0);
    planner.reset();
    expect([askServer.mock.calls, searches()]).toEqual([[], [['Denver', true]]]);
  });
});

describe('on the atlas', () => {
  const DURANGO = { label: 'Durango', lat: 37.275, lon: -107.88 };
  const HONOLULU = { label: 'Honolulu', lat: 21.307, lon: -157.858 };

  async function planned(source: PlanSource = { start: DENVER, destination: MOAB }) {
    const time = { now: new Date(2027, 6, 31, 23).getTime() };
    const clock = { ...systemClock, now: () => time.now };
    const { planner } = createTestPhone(createFakePlaces([]).places, { ...ON_THE_ATLAS, clock }).boot();
    planner.fill(source);
    await planner.updateRoutes();
    return { planner, time };
  }

  test('there is no plan from the moment a via is added until its routes are in', async () => {
    const { planner } = await planned();
    planner.addVia(DURANGO);
    expect(planner.plan()).toBeNull();
    const routing = planner.updateRoutes();
    expect(planner.plan()).toBeNull();
    await routing;
    const { vias, routes } = planner.plan()!;
    expect(vias).toEqual([DURANGO]);
    for (const route of routes) expect(lineOf(route).locate(DURANGO).offM).toBeLessThan(1000);
  });

  test('a via with no route is taken back, and leaves the routes and the choice', async () => {
    const { planner } = await planned();
    planner.chooseRoute(1);
    const before = planner.plan();
    planner.addVia(HONOLULU);
    await planner.updateRoutes();
    expect(planner.plan()).toEqual({ ...before, chosenRoute: 1, vias: [] });
    expect(planner.store.getState().refused).toMatchObject({
      failure: 'noRoute',
      request: { vias: [HONOLULU] },
    });
  });

  test('vias outlast one new end, and go when both are new', async () => {
    const { planner } = await planned({ start: DENVER, vias: [DURANGO], destination: MOAB });
    planner.setStart(HERE);
    expect(planner.store.getState().vias).toEqual([DURANGO]);
    planner.setDestination(EAST);
    expect(planner.store.getState().vias).toEqual([]);
  });

  test('a route of no length cannot start', async () => {
    const { planner } = await planned({ start: HERE, destination: EAST, route: routeAlong(eastward(0)) });
    expect([planner.store.getState().routes.length, planner.plan()]).toEqual([1, null]);
  });

  test('the start date is today, also after midnight, when a new month needs new routes', async () => {
    const { planner, time } = await planned({ start: DENVER, destination: MOAB, startDate: '2026-02-01' });
    expect(planner.plan()?.startDate).toBe('2027-07-31');
    time.now += 2 * 3_600_000;
    expect(planner.plan()).toBeNull();
    await planner.updateRoutes();
    expect(planner.plan()?.startDate).toBe('2027-08-01');
    planner.setStartDate('2027-08-20');
    expect(planner.plan()?.startDate).toBe('2027-08-20');
  });

  test('a file keeps its own route until the trip changes, and its stops until an end does', async () => {
    const route: Route = { ...routeAlong(eastward()), source: 'file' };
    const stops = [{ place: feature('Lone Falls', WATERFALL, 44, -120.5) }];
    const { planner } = await planned({
      start: HERE,
      destination: EAST,
      route,
      stops,
      name: 'From a friend',
    });
    expect(planner.plan()).toMatchObject({ routes: [route], stops, name: 'From a friend' });
    planner.swap();
    await planner.updateRoutes();
    expect([planner.plan()?.routes[0]?.source, planner.plan()?.stops]).toEqual(['atlas', stops]);
    planner.setDestination(MOAB);
    expect(planner.store.getState()).toMatchObject({ stops: [], name: null });
  });

  test.each(GREAT_DRIVES)(
    '$title has the outline and length on its card, in winter and summer',
    async (drive) => {
      for (const startDate of ['2028-01-15', '2028-07-15']) {
        const { routes, chosenRoute } = (await planned({ ...drive, startDate })).planner.plan()!;
        const route = routes[chosenRoute]!;
        const [line, outline] = [lineOf(route), lineOf({ geometry: drive.outline })];
        const furthestM = (from: RouteLine, to: RouteLine) =>
          max(from.path, (at) => to.locate(toLatLon(at)).offM)!;
        expect(Math.max(furthestM(line, outline), furthestM(outline, line))).toBeLessThan(
          0.03 * line.lengthM,
        );
        expect(Math.abs(drive.distanceM / route.distanceM - 1)).toBeLessThan(0.02);
        expect([...route.closures, ...route.avoidedClosures]).toEqual([]);
        expect(Math.max(0, ...route.viaGapsM)).toBeLessThan(1000);
      }
    },
  );
});
