import { pairs, range, sum } from 'd3-array';

import { distanceM, toLatLon } from '@/lib/geo/point';
import { lineOf } from '@/lib/geo/routeLine';
import { bundledRoads, DENVER, MOAB } from '@/testing/atlas';
import { atlasDrive } from '@/testing/testDrives';

import { planItinerary } from './itinerary';
import { quickerOrder, placeByRoad } from './order';
import { usualStayS } from './stays';

const DURANGO = { label: 'Durango', lat: 37.275, lon: -107.88 };
const VAIL = { label: 'Vail', lat: 39.64, lon: -106.374 };
const GORGE_FALLS = ['Latourell Falls', 'Wahkeena Falls', 'Multnomah Falls'];

const toMoab = atlasDrive(DENVER, MOAB);
const toBend = atlasDrive(
  { label: 'Portland', lat: 45.52, lon: -122.68 },
  { label: 'Bend', lat: 44.06, lon: -121.31 },
);
const ids = (stops) => stops.map(({ id }) => id);
const extraDrivingS = async (plan) => (await planItinerary(plan)).driveS - plan.route.durationS;

test('with no stops the itinerary is the route', async () => {
  const { route, planWith } = await toMoab;
  const itinerary = await planItinerary(planWith());
  expect(itinerary.distanceM).toBeCloseTo(route.distanceM, -1);
  expect(itinerary.driveS).toBeCloseTo(route.durationS);
  expect([itinerary.legs.length, itinerary.stayS, Math.round(itinerary.extraS)]).toEqual([1, 0, 0]);
});

test('three waterfalls on one side road cost little more than the farthest alone', async () => {
  const { planWith } = await toBend;
  const alone = [];
  for (const name of GORGE_FALLS) alone.push(await extraDrivingS(planWith(name)));
  const together = await extraDrivingS(planWith(...GORGE_FALLS));
  expect(together).toBeGreaterThanOrEqual(Math.max(...alone) - 60);
  expect(together).toBeLessThan(0.55 * sum(alone));
});

test('the line runs unbroken through each stop, and the legs add up', async () => {
  const plan = (await toMoab).planWith('Hanging Lake', 'Rifle Falls State Park', 'Delicate Arch');
  plan.stops[0].stayS = 600;
  const { legs, path, driveS, stayS, extraS } = await planItinerary(plan);
  expect(legs.map(({ to }) => to.id)).toEqual([...ids(plan.stops), 'destination']);
  for (const [leg, next] of pairs(legs)) {
    expect(leg.path.at(-1)).toEqual(next.path[0]);
    expect(distanceM(toLatLon(next.path[0]), leg.to)).toBe(0);
  }
  expect(path).toEqual(legs.flatMap((leg) => leg.path));
  expect(stayS).toBe(600 + usualStayS(plan.stops[1].place) + 90 * 60);
  expect(extraS).toBeCloseTo(driveS - plan.route.durationS + stayS);
});

test('a skipped stop is not driven to', async () => {
  const { planWith } = await toMoab;
  const plan = planWith('Hanging Lake', 'Rifle Falls State Park');
  plan.stops[1].outcome = 'skipped';
  expect(await planItinerary(plan)).toEqual(await planItinerary(planWith('Hanging Lake')));
});

test('a stop out of order costs the road twice more, and is mended', async () => {
  const { planWith } = await toMoab;
  const inOrder = planWith('Loveland Pass', 'Vail Pass', 'Hanging Lake');
  const dragged = planWith('Loveland Pass', 'Hanging Lake', 'Vail Pass');
  const backM = dragged.stops[1].place.alongRouteM - dragged.stops[2].place.alongRouteM;
  const mend = await quickerOrder(dragged);
  expect(ids(mend.stops)).toEqual(ids(inOrder.stops));
  expect(mend.savedM / (2 * backM)).toBeCloseTo(1, 1);
  expect(mend.savedS).toBeCloseTo((await extraDrivingS(dragged)) - (await extraDrivingS(inOrder)));
  expect(await quickerOrder(inOrder)).toBeNull();
});

test('mending leaves what was visited where it is', async () => {
  const plan = (await toMoab).planWith('Hanging Lake', 'Vail Pass', 'Delicate Arch', 'Rifle Arch');
  plan.stops[0].outcome = plan.stops[1].outcome = 'visited';
  expect(ids((await quickerOrder(plan)).stops)).toEqual([
    'Hanging Lake',
    'Vail Pass',
    'Rifle Arch',
    'Delicate Arch',
  ]);
});

test('a stop goes where its road leaves the route, not where its mile is', async () => {
  // Dead Horse Point lies beside mile 348, and its road leaves at 343. The arches' road leaves at 350.
  const plan = (await toMoab).planWith('Landscape Arch', 'Dead Horse Point State Park', 'Delicate Arch');
  const placed = await placeByRoad(plan, 'Dead Horse Point State Park');
  expect(ids(placed)).toEqual(['Dead Horse Point State Park', 'Landscape Arch', 'Delicate Arch']);
  expect(await placeByRoad({ ...plan, stops: placed }, 'Dead Horse Point State Park')).toBeNull();
});

test('vias are passed in order, however the stops are dragged', async () => {
  const { route, places, planWith } = await atlasDrive(DENVER, VAIL, DURANGO, MOAB);
  const names = [0.9, 0.1, 0.5].map(
    (share) => places.find(({ alongRouteM }) => Math.abs(alongRouteM / route.distanceM - share) < 0.08).name,
  );
  const { legs } = await planItinerary(planWith(...names));
  const vias = legs.map(({ to }) => to).filter(({ kind }) => kind === 'via');
  expect(vias.map(({ name }) => name)).toEqual(['Vail', 'Durango']);
  expect(distanceM(vias[1], DURANGO)).toBeLessThan(2000);
  expect((await planItinerary(planWith())).driveS).toBeCloseTo(route.durationS, -1);
});

test('on a road driven twice a stop is reached on the pass that it is put on', async () => {
  const { route, planWith } = await atlasDrive(DENVER, VAIL, DENVER);
  const plan = planWith('Georgetown Lake');
  const [stop] = plan.stops;
  const passes = lineOf(route).passesAt(stop.place.alongRouteM);
  const [out, back] = await Promise.all(
    passes.map((alongRouteM) =>
      planItinerary({ ...plan, stops: [{ ...stop, place: { ...stop.place, alongRouteM } }] }),
    ),
  );
  expect([out, back].map(({ legs }) => legs.map(({ to }) => to.kind).join())).toEqual([
    'stop,via,destination',
    'via,stop,destination',
  ]);
  expect(back.driveS).toBeCloseTo(out.driveS, -2);
});

test('one more stop is routed with its neighbours alone', async () => {
  const { places, planWith } = await atlasDrive(DENVER, MOAB);
  const legTable = jest.fn(bundledRoads.legTable);
  const plan = { ...planWith(), roads: { ...bundledRoads, legTable } };
  const stops = places.map((place) => ({ id: place.id, place }));
  for (const count of range(1, 101)) await planItinerary({ ...plan, stops: stops.slice(0, count) });
  expect(sum(legTable.mock.calls, (call) => call[2].length)).toBeLessThanOrEqual(2 * 100);
});
