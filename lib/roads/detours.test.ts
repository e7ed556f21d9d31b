import { readRoads } from '@/scripts/cli/roadsFile';
import { bundledRoads as roads, DENVER, MOAB } from '@/testing/atlas';
import { at, fastestRoute, JANUARY, JULY, milesOf, minutesOf, TOWNS } from '@/testing/roadTrips';

import { distanceM } from '../geo/point';
import { createRouteLine } from '../geo/routeLine';
import { openGraph } from './graph';
import { gapTravel } from './travel';
import { overlandM } from './water';

const MULTNOMAH_FALLS = at(45.576, -122.116);
const BEACON_ROCK = at(45.628, -122.021);
const BALANCED_ROCK = at(38.701, -109.566);
const DEVILS_GARDEN = at(38.783, -109.595);
const ISLAND_IN_THE_SKY = at(38.46, -109.821);
const GLACIER_POINT = at(37.727, -119.574);
const YOSEMITE_VALLEY = at(37.746, -119.593);

const detoursOf = async (points, places, options = JULY) =>
  roads.detours((await fastestRoute(points, options)).line, places, options);

test('a mile across the Columbia is no two-minute stop', async () => {
  const [sameBank, farBank] = await detoursOf(
    [TOWNS.portland, TOWNS.theDalles],
    [MULTNOMAH_FALLS, BEACON_ROCK],
  );
  expect(minutesOf(sameBank)).toBeLessThan(6);
  expect(minutesOf(farBank)).toBeGreaterThan(18);
  expect(minutesOf(farBank)).toBeLessThan(30);
  expect(milesOf(farBank)).toBeGreaterThan(12);
});

test('a great river adds the way round by a bridge, and dry land nothing', async () => {
  const graph = openGraph(await readRoads());
  const southBank = at(45.66, -120.77);
  const addedM = (place) => overlandM(graph, southBank, place) - distanceM(southBank, place);
  expect(addedM(at(45.74, -120.77))).toBeGreaterThan(8000);
  expect(addedM(at(45.6, -120.77))).toBe(0);
});

test('a place beside a freeway takes an exit, and a pull-off does not', async () => {
  const { line } = await fastestRoute([DENVER, MOAB]);
  const { lat, lon } = line.pointAt(line.locate(at(39.0, -109.3)).alongM);
  const places = [at(lat + 0.001, lon), at(lat + 0.005, lon)];
  const extrasS = (await roads.detours(line, places, JULY)).map(
    ({ durationS, gapM }) => Math.round((durationS - 2 * gapTravel(gapM).durationS) / 10) * 10,
  );
  expect(extrasS).toEqual([60, 150]);
});

test('a detour is no shortcut past the road that was chosen', async () => {
  const [waxahachie, onI45] = [at(32.39, -96.85), at(32.603, -96.685)];
  const [detour] = await detoursOf([TOWNS.dallas, waxahachie, TOWNS.houston], [onI45]);
  expect(minutesOf(detour)).toBeGreaterThan(8);
});

test('a spur is driven there and back, and its places share it', async () => {
  const { line } = await fastestRoute([DENVER, MOAB]);
  const places = [BALANCED_ROCK, DEVILS_GARDEN, ISLAND_IN_THE_SKY, line.pointAt(200_000)];
  const [rock, garden, island, onLine] = await roads.detours(line, places, JULY);
  expect([rock, garden, island].map((detour) => Math.round(minutesOf(detour) / 10) * 10)).toEqual([
    40, 70, 60,
  ]);
  expect(rock.sideRoad).toBe(garden.sideRoad);
  expect(island.sideRoad).not.toBe(rock.sideRoad);
  expect(milesOf({ distanceM: line.lengthM - garden.leavesAtM })).toBeCloseTo(4.5, 0);
  expect(onLine).toMatchObject({ durationS: 0, distanceM: 0, sideRoad: null });
});

test('a side road that rejoins the line is credited with the road that it replaces', async () => {
  const lovelandPass = at(39.664, -105.879);
  const keystone = at(39.606, -105.95);
  const [pass, resort] = await detoursOf([DENVER, MOAB], [lovelandPass, keystone]);
  const through = await fastestRoute([DENVER, lovelandPass, keystone, MOAB]);
  const addedS = through.durationS - (await fastestRoute([DENVER, MOAB])).durationS;
  for (const { durationS } of [pass, resort]) expect(durationS).toBeLessThan(addedS + 120);
  expect(pass.durationS).toBeGreaterThan(600);
});

test.each([
  ['an island', [TOWNS.losAngeles, at(32.716, -117.161)], at(33.343, -118.328)],
  ['an island with a ferry', [TOWNS.seattle, at(47.25, -122.44)], at(47.447, -122.46)],
  ['an island that the coast leaves out', [at(30.31, -89.33), at(30.4, -88.88)], at(30.213, -88.973)],
  ['the open sea', [TOWNS.sanFrancisco, at(36.97, -122.03)], at(37.6, -122.75)],
  ['a wilderness', [TOWNS.anchorage, TOWNS.homer], at(61.3, -153.5)],
])('%s has no detour', async (_, points, place) => expect(await detoursOf(points, [place])).toEqual([null]));

test('a headland that the coast leaves out has one', async () => {
  const [worldsEnd] = await detoursOf([at(42.36, -71.058), at(41.958, -70.667)], [at(42.259, -70.874)]);
  expect(minutesOf(worldsEnd)).toBeLessThan(45);
});

test('no detour or drive uses a closed road', async () => {
  const { line } = await fastestRoute([at(36.74, -119.79), YOSEMITE_VALLEY]);
  expect(minutesOf((await roads.detours(line, [GLACIER_POINT], JULY))[0])).toBeGreaterThan(45);
  expect(await roads.detours(line, [GLACIER_POINT], JANUARY)).toEqual([null]);
  expect(await roads.driveTimes(YOSEMITE_VALLEY, [GLACIER_POINT], JANUARY)).toEqual([null]);
});

test("a server's line, which lies beside the atlas's, gets the same detours", async () => {
  const { line } = await fastestRoute([DENVER, MOAB]);
  const beside = createRouteLine(
    line.path.map(([lon, lat], index) => [lon + 4e-4, lat + 4e-4 * Math.sin(index)]),
  );
  const places = [DEVILS_GARDEN, ISLAND_IN_THE_SKY, TOWNS.aspen, at(39.25, -106.29)];
  const own = await roads.detours(line, places, JULY);
  const theirs = await roads.detours(beside, places, JULY);
  own.forEach(({ durationS }, index) =>
    expect(Math.abs(theirs[index].durationS - durationS)).toBeLessThan(120),
  );
});

test('a drive from a point takes what the route there does, even round the Grand Canyon', async () => {
  const [southRim, northRim] = [at(36.054, -112.14), at(36.2, -112.053)];
  for (const [from, to] of [
    [MOAB, DEVILS_GARDEN],
    [southRim, northRim],
  ]) {
    const [drive] = await roads.driveTimes(from, [to], JULY);
    const route = await fastestRoute([from, to]);
    expect(Math.abs(drive.durationS - route.durationS)).toBeLessThan(90);
    expect(drive.distanceM / route.distanceM).toBeCloseTo(1, 2);
  }
  expect(await roads.driveTimes(TOWNS.honolulu, [TOWNS.hilo], JULY)).toEqual([null]);
});
