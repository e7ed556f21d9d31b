import { max, pairs, range, sum } from 'd3-array';
import fc from 'fast-check';

import { bundledRoads as roads, DENVER, MOAB } from '@/testing/atlas';
import { at, fastestRoute, JULY, TOWNS } from '@/testing/roadTrips';

import { distanceM, toLatLon } from '../geo/point';
import { createRouteLine, lineOf } from '../geo/routeLine';
import { shareOn } from './overlap';

/** All up the one road into Arches. */
const ARCHES = [at(38.665, -109.587), at(38.701, -109.566), at(38.783, -109.595)];

const stopOn = (line, point) => ({ ...point, alongM: line.locate(point).alongM });
const secondsOf = (legs) => sum(legs, (leg) => leg.durationS);
const legsOf = (route, points) =>
  roads.legs(
    lineOf(route),
    route.durationS,
    points.map((point) => ({ ...stopOn(lineOf(route), point), ...point })),
    JULY,
  );

let toMoab;
beforeAll(async () => {
  toMoab = await fastestRoute([DENVER, MOAB]);
});

test('with no stops the one leg is the route', async () => {
  const [leg, ...rest] = await legsOf(toMoab, []);
  expect(rest).toEqual([]);
  expect(leg.durationS).toBeCloseTo(toMoab.durationS, 3);
  expect(leg.distanceM / toMoab.line.lengthM).toBeCloseTo(1, 3);
});

test('three stops on one side road share the detour', async () => {
  const detours = await roads.detours(toMoab.line, ARCHES, JULY);
  const addedS = secondsOf(await legsOf(toMoab, ARCHES)) - toMoab.durationS;
  expect(Math.abs(addedS - detours[2].durationS)).toBeLessThan(240);
  expect(addedS).toBeLessThan(0.65 * secondsOf(detours));
});

test('stops that are near each other and far from any road share the way there', async () => {
  const lakes = [at(39.72, -106.405), at(39.722, -106.395)];
  const detours = await roads.detours(toMoab.line, lakes, JULY);
  expect(secondsOf(await legsOf(toMoab, lakes)) - toMoab.durationS).toBeLessThan(0.6 * secondsOf(detours));
});

test('stops out of order cost the road between them twice more', async () => {
  const [first, second] = [300_000, 345_000].map(toMoab.line.pointAt);
  const inOrder = await legsOf(toMoab, [first, second]);
  const swapped = await legsOf(toMoab, [second, first]);
  expect(secondsOf(swapped) - secondsOf(inOrder)).toBeCloseTo(2 * inOrder[1].durationS, 0);
  expect(swapped[1].distanceM).toBeCloseTo(45_000, -2);
});

test('the legs keep to the chosen road, where a quicker one joins two stops', async () => {
  const scenic = (await roads.routes([DENVER, MOAB], JULY)).find(({ kind }) => kind === 'scenic');
  const legs = await legsOf(scenic, [at(39.74, -105.51), ARCHES[0]]);
  expect(secondsOf(legs)).toBeGreaterThan(scenic.durationS);
  expect(shareOn(lineOf(scenic), createRouteLine(legs.flatMap(({ path }) => path)))).toBe(1);
});

test('a stop beside a scenic road cuts at most a few minutes from it', async () => {
  const routes = await roads.routes([TOWNS.washington, TOWNS.asheville], JULY);
  const parkway = routes.find(({ kind }) => kind === 'scenic');
  for (const town of [at(36.911, -80.32), at(36.47, -81.362), at(36.4, -81.459)]) {
    const driven = createRouteLine((await legsOf(parkway, [town])).flatMap(({ path }) => path));
    const line = lineOf(parkway);
    const missedKm = range(0, line.lengthM, 1000).filter((m) => driven.locate(line.pointAt(m)).offM > 100);
    expect(missedKm.length).toBeLessThanOrEqual(4);
  }
});

test('on a road driven twice, a stop is on the way out or the way back', async () => {
  const route = await fastestRoute([TOWNS.anchorage, TOWNS.homer, TOWNS.anchorage]);
  const hope = at(60.92, -149.64);
  const outM = route.line.locate(hope).alongM;
  const out = await legsOf(route, [{ ...hope, alongM: outM }]);
  const back = await legsOf(route, [{ ...hope, alongM: route.line.lengthM - outM }]);
  expect(out[0].durationS).toBeLessThan(route.durationS / 4);
  expect(Math.abs(back[1].durationS - out[0].durationS)).toBeLessThan(5);
  expect(Math.abs(secondsOf(back) - secondsOf(out))).toBeLessThan(5);
});

test('a stop on an island is reached by its ferry', async () => {
  const route = await fastestRoute([TOWNS.seattle, at(47.25, -122.44)]);
  const addedS = secondsOf(await legsOf(route, [at(47.447, -122.46)])) - route.durationS;
  expect(addedS).toBeGreaterThan(1.5 * 3600);
  expect(addedS).toBeLessThan(4 * 3600);
});

const offsets = fc.noBias(fc.integer({ min: -150, max: 150 })).map((n) => n / 1000);
const besideTheLine = fc.tuple(fc.noBias(fc.nat(560)), offsets, offsets).map(([km, north, east]) => {
  const { lat, lon } = toMoab.line.pointAt(km * 1000);
  return stopOn(toMoab.line, at(lat + north, lon + east));
});

test("a stop adds what its detour says, whatever a server's time for the route", () =>
  fc.assert(
    fc.asyncProperty(besideTheLine, fc.constantFrom(0.9, 1, 1.3), async (stop, pace) => {
      const [detour] = await roads.detours(toMoab.line, [stop], JULY);
      fc.pre(detour !== null);
      const legs = await roads.legs(toMoab.line, toMoab.durationS * pace, [stop], JULY);
      expect(detour.durationS).toBeGreaterThanOrEqual(0);
      expect(Math.abs(secondsOf(legs) - toMoab.durationS * pace - detour.durationS)).toBeLessThan(2);
    }),
    { seed: 15, numRuns: 150 },
  ));

test('legs join up through the stops, are never a shortcut, and are those of the table', () =>
  fc.assert(
    fc.asyncProperty(fc.array(besideTheLine, { minLength: 2, maxLength: 8 }), async (stops) => {
      const { line, durationS } = toMoab;
      const legs = await roads.legs(line, durationS, stops, JULY);
      const table = await roads.legTable(line, durationS, stops, JULY);
      const order = pairs([null, ...stops.keys(), null]);
      expect(order.map(([from, to]) => table.leg(from, to))).toEqual(legs);
      expect(order.map(([from, to]) => table.legSeconds(from, to))).toEqual(legs.map((leg) => leg.durationS));
      const gaps = stops.flatMap((stop, index) =>
        [legs[index].path.at(-1), legs[index + 1].path[0]].map((end) => distanceM(toLatLon(end), stop)),
      );
      expect(max(gaps)).toBeLessThan(1);
      expect(secondsOf(legs)).toBeGreaterThanOrEqual(durationS);
      for (const leg of legs)
        expect(leg.distanceM).toBeGreaterThan(0.98 * createRouteLine(leg.path).lengthM - 50);
    }),
    { seed: 17, numRuns: 25 },
  ));
