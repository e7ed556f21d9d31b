import { pairs } from 'd3-array';
import fc from 'fast-check';

import { readRoads } from '@/scripts/cli/roadsFile';
import { bundledRoads as roads, DENVER, MOAB } from '@/testing/atlas';
import { at, fastestRoute, JANUARY, JULY, milesOf, minutesOf, revisits, TOWNS } from '@/testing/roadTrips';

import { distanceM, toLatLon } from '../geo/point';
import { lineOf } from '../geo/routeLine';
import { shareOn } from './overlap';
import { createRoads } from './roads';
import { gapTravel } from './travel';
import { MAX_VIAS } from './types';

const { sanFrancisco, mammothLakes, seattle, durango } = TOWNS;
const TIOGA_ROAD = { name: 'Tioga Road', fromMonth: 11, toMonth: 5 };
const TUOLUMNE_MEADOWS = at(37.874, -119.36);
const scenicOf = async (points, options = JULY) =>
  (await roads.routes(points, options)).find(({ kind }) => kind === 'scenic');

describe('the fastest route', () => {
  test.each([
    ['Denver to Moab', DENVER, MOAB, 354, 325, ['I-70', 'US 191']],
    ['Anchorage to Homer', TOWNS.anchorage, TOWNS.homer, 222, 255, ['AK 1']],
    ['San Juan to Ponce', TOWNS.sanJuan, TOWNS.ponce, 73, 88, ['PR 52']],
    ['Miami to Key West', TOWNS.miami, TOWNS.keyWest, 165, 215, ['FL 821', 'US 1']],
    ['Boise to Arco', TOWNS.boise, at(43.637, -113.3), 188, 180, ['I-84', 'US 20']],
  ])('from %s has the usual length, time and roads', async (_, from, to, miles, minutes, names) => {
    const route = await fastestRoute([from, to]);
    expect(Math.abs(milesOf(route) / miles - 1)).toBeLessThan(0.03);
    expect(Math.abs(minutesOf(route) / minutes - 1)).toBeLessThan(0.07);
    expect(route.roads).toEqual(names);
  });

  test('ends at the nearest point of a road, and counts the rest of the way', async () => {
    const onRoad = await fastestRoute([DENVER, MOAB]);
    expect(distanceM(toLatLon(onRoad.line.path.at(-1)), MOAB)).toBeLessThan(100);
    const offRoad = await fastestRoute([DENVER, at(38.52, -109.35)]);
    const gapM = distanceM(toLatLon(offRoad.line.path.at(-1)), at(38.52, -109.35));
    expect(gapM).toBeGreaterThan(3000);
    expect(offRoad.destinationGapM / gapM).toBeCloseTo(1, 1);
    expect(offRoad.distanceM - offRoad.line.lengthM).toBeGreaterThan(gapM);
  });

  test('says what it uses', async () => {
    const usesOf = async (from, to) => {
      const route = await fastestRoute([from, to]);
      return ['hasFerry', 'hasToll', 'hasUnpaved', 'entersCanada'].filter((flag) => route[flag]);
    };
    expect(await usesOf(DENVER, MOAB)).toEqual([]);
    expect(await usesOf(seattle, at(47.625, -122.52))).toEqual(['hasFerry']);
    expect(await usesOf(at(39.953, -75.165), at(40.441, -79.996))).toEqual(['hasToll']);
    expect(await usesOf(TOWNS.anchorage, at(67.25, -150.18))).toEqual(['hasUnpaved']);
    expect(await usesOf(seattle, TOWNS.anchorage)).toEqual(['entersCanada']);
  });

  test('stays in the US and off gravel for a little more time', async () => {
    const { buffalo, detroit } = TOWNS;
    const [inTheUs, byOntario] = [
      await fastestRoute([buffalo, detroit]),
      await fastestRoute([buffalo, at(42.92, -81.25), detroit]),
    ];
    expect([inTheUs.entersCanada, byOntario.entersCanada]).toEqual([false, true]);
    expect(byOntario.durationS).toBeLessThan(inTheUs.durationS);

    const [cantwell, paxson] = [at(63.39, -148.9), at(63.03, -145.5)];
    const [paved, gravel] = [
      await fastestRoute([cantwell, paxson]),
      await fastestRoute([cantwell, at(63.11, -147.53), paxson]),
    ];
    expect([paved.hasUnpaved, gravel.hasUnpaved]).toEqual([false, true]);
    expect(gravel.durationS).toBeLessThan(paved.durationS);
  });

  test.each([
    ['two islands', TOWNS.honolulu, TOWNS.hilo],
    ['an island and the mainland', TOWNS.sanJuan, TOWNS.miami],
    ['an island with no cars', at(33.343, -118.328), TOWNS.losAngeles],
    ['another continent', DENVER, at(48.857, 2.352)],
  ])('is none between %s', async (_, from, to) => expect(await roads.routes([from, to], JULY)).toEqual([]));

  test('is not captured by a stray piece of road', async () => {
    expect(milesOf(await fastestRoute([TOWNS.boise, at(42.599, -114.76)]))).toBeLessThan(140);
  });
});

describe('the choice of routes', () => {
  const within = (min, max) => fc.noBias(fc.integer({ min: min * 100, max: max * 100 })).map((n) => n / 100);
  const nearby = fc
    .tuple(within(36, 44), within(-112, -84), within(-2, 2), within(1, 3))
    .map(([lat, lon, north, east]) => [at(lat, lon), at(lat + north, lon + east)])
    .filter((points) => points.every(({ lat, lon }) => lat < 41.5 || lon < -92));

  test('is at most three that differ, in order of time, with no spur and no closed road', () =>
    fc.assert(
      fc.asyncProperty(nearby, fc.constantFrom(JANUARY, JULY), async (points, options) => {
        const [fastest, ...others] = await roads.routes(points, options);
        const routes = [fastest, ...others];
        expect(fastest.kind).toBe('fastest');
        expect(others.length).toBeLessThanOrEqual(2);
        for (const [a, b] of pairs(routes)) expect(a.durationS).toBeLessThanOrEqual(b.durationS);
        for (const route of others) {
          expect(route.closures).toEqual(fastest.closures);
          expect(revisits(route)).toBe(false);
          if (route.kind === 'scenic') {
            expect(route.durationS).toBeLessThanOrEqual(1.5 * fastest.durationS + 3600);
            continue;
          }
          for (const other of routes.filter((each) => each !== route)) {
            const shares = [shareOn(lineOf(route), lineOf(other)), shareOn(lineOf(other), lineOf(route))];
            expect(Math.min(...shares)).toBeLessThan(0.75);
          }
        }
      }),
      { seed: 12, numRuns: 40 },
    ));

  test.each([JANUARY, JULY])(
    'from Denver to Moab holds the road by Gunnison in month $month',
    async (options) => {
      const routes = await roads.routes([DENVER, MOAB], options);
      expect(routes).toHaveLength(3);
      expect(routes.find(({ kind }) => kind === 'other').roads).toEqual(['US 285', 'US 50', 'I-70']);
    },
  );

  test('from Seattle to Forks holds a ferry and a way round', async () => {
    const routes = await roads.routes([seattle, TOWNS.forks], JULY);
    expect(routes.map(({ hasFerry }) => hasFerry).sort()).toEqual([false, false, true]);
  });
});

describe('the scenic route', () => {
  test.each([
    ['Big Sur Coast', sanFrancisco, TOWNS.losAngeles, 110],
    ['Blue Ridge Parkway', TOWNS.washington, TOWNS.asheville, 200],
    ['Top of the Rockies', DENVER, MOAB, 100],
  ])('finds %s', async (name, from, to, miles) => {
    const [fastest, ...others] = await roads.routes([from, to], JULY);
    const scenic = others.find(({ kind }) => kind === 'scenic');
    expect(scenic.scenicRoads[0]).toBe(name);
    expect(milesOf({ distanceM: scenic.scenicM })).toBeGreaterThan(miles);
    expect(scenic.durationS).toBeLessThanOrEqual(1.5 * fastest.durationS + 3600);
    expect([fastest.isScenic, scenic.isScenic, revisits(scenic)]).toEqual([false, true, false]);
  });

  test('is not offered where nothing is clearly better', async () => {
    const scenicKinds = async (from, to) =>
      (await roads.routes([from, to], JULY)).filter(({ isScenic }) => isScenic).map(({ kind }) => kind);
    expect(await scenicKinds(TOWNS.dallas, TOWNS.houston)).toEqual([]);
    expect(await scenicKinds(sanFrancisco, mammothLakes)).toEqual(['fastest']);
  });

  test('keeps to the time through vias too', async () => {
    const points = [DENVER, durango, MOAB];
    const scenic = await scenicOf(points);
    expect(scenic.scenicRoads).toContain('Million Dollar Highway');
    expect(scenic.durationS).toBeLessThanOrEqual(1.5 * (await fastestRoute(points)).durationS + 3600);
  });
});

describe('a road that is usually closed', () => {
  test.each([
    [10, false],
    [11, true],
    [1, true],
    [5, true],
    [6, false],
  ])('in month %i is avoided, and named: %s', async (month, isAvoided) => {
    const routes = await roads.routes([sanFrancisco, mammothLakes], { month });
    expect(routes.some(({ scenicRoads }) => scenicRoads.includes('Tioga Road'))).toBe(!isAvoided);
    expect(routes[0].avoidedClosures).toEqual(isAvoided ? [TIOGA_ROAD] : []);
    expect(routes.flatMap(({ closures }) => closures)).toEqual([]);
  });

  test('is no scenic route', async () => {
    const { closures, scenicRoads } = await scenicOf([DENVER, TOWNS.aspen], JANUARY);
    expect(closures).toEqual([]);
    expect(scenicRoads).toContain('Tennessee Pass');
  });

  test('is driven through, with a warning, when a via asks for it', async () => {
    const route = await fastestRoute([sanFrancisco, at(37.79, -119.72), mammothLakes], JANUARY);
    expect(route).toMatchObject({ closures: [TIOGA_ROAD], avoidedClosures: [] });
    expect(route.line.locate(TUOLUMNE_MEADOWS).offM).toBeLessThan(1000);
  });

  test('is driven as little as can be to a destination on it', async () => {
    const route = await fastestRoute([mammothLakes, at(37.79, -119.72)], JANUARY);
    expect(route.closures).toEqual([TIOGA_ROAD]);
    expect(route.line.locate(TUOLUMNE_MEADOWS).offM).toBeGreaterThan(20_000);
  });

  test('does not take in a destination beside its gate', async () => {
    const pastTheGate = at(37.948, -119.202);
    const gapIn = async (options) =>
      (await fastestRoute([mammothLakes, pastTheGate], options)).destinationGapM;
    expect(await gapIn(JANUARY)).toBeGreaterThan((await gapIn(JULY)) + 300);
  });

  test("is found on a server's line", async () => {
    const { geometry, scenicM } = await fastestRoute([sanFrancisco, mammothLakes]);
    const described = await roads.describe(geometry, JANUARY);
    expect(described.closures).toEqual([TIOGA_ROAD]);
    expect(described.scenicRoads[0]).toBe('Tioga Road');
    expect(described.scenicM / scenicM).toBeCloseTo(1, 1);
    expect((await roads.describe(geometry, JULY)).closures).toEqual([]);
  });
});

describe('vias', () => {
  test('are passed in order by every route', async () => {
    const routes = await roads.routes([DENVER, durango, TOWNS.aspen, MOAB], JULY);
    expect(routes.length).toBeGreaterThan(1);
    for (const route of routes) {
      const [first, second] = [durango, TOWNS.aspen].map(lineOf(route).locate);
      expect(route.viaGapsM.map((gapM) => gapM < 1000)).toEqual([true, true]);
      expect(Math.max(first.offM, second.offM)).toBeLessThan(1000);
      expect(first.alongM).toBeLessThan(second.alongM);
    }
  });

  test('that lie off the road add the way there and back', async () => {
    const route = await fastestRoute([DENVER, at(39.72, -106.405), MOAB]);
    expect(route.viaGapsM[0]).toBeGreaterThan(5000);
    const offRoadM = route.distanceM - route.line.lengthM;
    expect(offRoadM / gapTravel(route.viaGapsM[0]).distanceM).toBeCloseTo(2, 0);
  });

  test('on a round trip are left by another road, unless that is much slower', async () => {
    const sharedHome = (route, via) => {
      const line = lineOf(route);
      const turnM = line.locate(via).alongM;
      const isOnWayOut = (share) =>
        line.locate(line.pointAt(turnM + share * (line.lengthM - turnM))).alongM < turnM;
      return [0.1, 0.3, 0.5, 0.7, 0.9].filter(isOnWayOut).length / 5;
    };
    const { dallas, houston } = TOWNS;
    expect(sharedHome(await fastestRoute([dallas, houston, dallas]), houston)).toBeLessThanOrEqual(0.4);
    const [sameWay, loop] = await roads.routes([DENVER, MOAB, DENVER], JULY);
    expect(sharedHome(sameWay, MOAB)).toBe(1);
    expect(sharedHome(loop, MOAB)).toBeLessThanOrEqual(0.4);
  });

  test('are refused past the limit', async () => {
    const through = (count) => roads.routes([DENVER, ...Array(count).fill(TOWNS.aspen), MOAB], JULY);
    expect((await through(MAX_VIAS))[0].viaGapsM).toHaveLength(MAX_VIAS);
    await expect(through(MAX_VIAS + 1)).rejects.toThrow('at most 10 vias');
  });
});

describe('the roads file', () => {
  test('is read on first use, once, and again after a failure', async () => {
    const read = jest.fn(readRoads).mockResolvedValueOnce((await readRoads()).slice(0, 1e6));
    const fresh = createRoads(read);
    expect(read).not.toHaveBeenCalled();
    await expect(fresh.routes([DENVER, MOAB], JULY)).rejects.toThrow('The roads file is damaged');
    const [first, second] = await Promise.all([1, 2].map(() => fresh.routes([DENVER, MOAB], JULY)));
    expect(first).toEqual(second);
    expect(read).toHaveBeenCalledTimes(2);
  });

  test('is searched in slices, so that a search can be cancelled', async () => {
    const controller = new AbortController();
    await fastestRoute([DENVER, MOAB]);
    setTimeout(() => controller.abort());
    await expect(
      roads.routes([seattle, TOWNS.miami], { ...JULY, signal: controller.signal }),
    ).rejects.toMatchObject({
      name: 'AbortError',
    });
  });
});
