import { range } from 'd3-array';
import fc from 'fast-check';

import { distanceM } from '@/lib/geo/point';
import { shareOn } from '@/lib/roads/overlap';
import { DENVER, MOAB } from '@/testing/atlas';
import {
  ANDROID,
  BROWSER,
  drivesThrough,
  fastestThrough,
  followParts,
  partOf,
  pointsInLink,
  seededTrips,
} from '@/testing/handOff';

import { firstPart } from './course';
import { dayRun, DESTINATION, remainingRun } from './run';

const DURANGO = { label: 'Durango', lat: 37.275, lon: -107.88 };
const GLENWOOD = { label: 'Glenwood Springs', lat: 39.55, lon: -107.325 };
const STOPS = ['guide/co-loveland-pass', 'guide/co-hanging-lake', 'guide/ut-fisher-towers'];
const TO_THE_END = { run: [DESTINATION] };
const point = ({ lat, lon }) => ({ lat, lon });
const linked = async (...request) => pointsInLink(await partOf(...request));
const slowest = async (spots, stops) => (await drivesThrough(spots, stops)).at(-1);

jest.setTimeout(120_000);

describe('keeping the road', () => {
  test('the fastest way through the waypoints is the chosen line', async () => {
    const trips = [
      [DENVER, MOAB],
      // It starts along an edge that is sixty miles long.
      [
        { label: 'Trinidad Lake', lat: 37.1344, lon: -104.5825 },
        { label: 'Grand Mesa', lat: 39.0376, lon: -107.9987 },
      ],
      ...seededTrips(4, 1),
    ];
    const drives = [];
    for (const trip of trips) drives.push(...(await drivesThrough(trip)).slice(1));
    expect(drives.length).toBeGreaterThanOrEqual(8);
    for (const drive of drives) {
      const { points } = await followParts(drive, [DESTINATION], BROWSER);
      const driven = await fastestThrough([drive.quest.start, ...points]);
      expect(points.length).toBeGreaterThan(1);
      expect(shareOn(drive.line, driven)).toBeGreaterThanOrEqual(0.9);
    }
  });

  test('the fastest route needs no waypoint, and "Fastest way there" sends none', async () => {
    const drives = await drivesThrough([DENVER, MOAB]);
    expect(await linked(drives[0], TO_THE_END, ANDROID)).toEqual([point(MOAB)]);
    expect(await linked(drives[1], { ...TO_THE_END, isFastest: true }, ANDROID)).toEqual([point(MOAB)]);
  });

  test('from anywhere on the way, no waypoint is behind the phone and the rest of the road holds', async () => {
    const drive = await slowest([DENVER, MOAB]);
    const { line } = drive;
    for (const alongM of range(20_000, line.lengthM - 60_000, 61_000)) {
      const phone = line.pointAt(alongM);
      const points = await linked(drive, TO_THE_END, ANDROID, phone);
      expect(points.filter((each) => line.locate(each).alongM < alongM)).toEqual([]);
      const driven = await fastestThrough([phone, ...points]);
      expect(shareOn(driven, line)).toBeGreaterThanOrEqual(0.9);
    }
  });

  test('a stop is the destination, at its trailhead, and other stops are not waypoints', async () => {
    const [drive] = await drivesThrough([DENVER, MOAB], STOPS);
    const trailhead = { lat: 39.58934, lon: -107.19027 };
    expect(await linked(drive, { run: [STOPS[1]] }, ANDROID, DENVER)).toEqual([trailhead]);
    const all = await partOf(drive, { run: remainingRun(drive.quest) }, ANDROID);
    expect(all.points.flatMap(({ id }) => id ?? [])).toEqual([...STOPS, DESTINATION]);
    expect(pointsInLink(all)).toContainEqual(trailhead);
  });

  test('with no position, only the leg from the stop before is held', async () => {
    const drive = await slowest([DENVER, MOAB], [STOPS[2]]);
    const stopM = drive.quest.stops[0].place.alongRouteM;
    const { points } = await partOf(drive, TO_THE_END, ANDROID);
    expect(points.filter(({ alongM }) => alongM < stopM)).toEqual([]);
    expect((await partOf(drive, { run: [STOPS[2]] }, ANDROID)).points.length).toBeGreaterThan(1);
  });
});

test('a day’s link ends at its overnight, with no waypoint from the day before', async () => {
  const drive = await slowest([DENVER, MOAB]);
  const { line, quest } = drive;
  const nightAt = (share) => ({
    ...line.pointAt(share * line.lengthM),
    label: 'Town',
    alongRouteM: share * line.lengthM,
  });
  const overnights = [nightAt(0.4), nightAt(0.8)];
  const inDays = { ...quest, overnights };
  const points = await linked({ ...drive, quest: inDays }, { run: dayRun(inDays, [], 1) }, ANDROID);
  expect(distanceM(points.at(-1), overnights[1])).toBeLessThan(1);
  expect(points.filter((each) => line.locate(each).alongM < overnights[0].alongRouteM)).toEqual([]);
});

describe('vias', () => {
  test('a via is in the link until it is passed', async () => {
    const [drive] = await drivesThrough([DENVER, DURANGO, MOAB]);
    const cortez = { lat: 37.349, lon: -108.586 };
    expect(await linked(drive, TO_THE_END, BROWSER)).toEqual([point(DURANGO), point(MOAB)]);
    expect(await linked(drive, TO_THE_END, BROWSER, cortez)).toEqual([point(MOAB)]);
  });

  test('a round trip that has not begun never leads only to its own start', async () => {
    for (const drive of await drivesThrough([DENVER, GLENWOOD, DENVER], [STOPS[0]])) {
      const nearHome = drive.line.pointAt(drive.line.lengthM - 2000);
      for (const phone of [null, DENVER, nearHome])
        for (const isFastest of [false, true])
          expect(await linked(drive, { ...TO_THE_END, isFastest }, ANDROID, phone)).toContainEqual(
            point(GLENWOOD),
          );
    }
  });

  test('a round trip stored without its via goes by its far end', async () => {
    const [drive] = await drivesThrough([DENVER, GLENWOOD, DENVER]);
    const stored = { ...drive, quest: { ...drive.quest, vias: [] } };
    const [farEnd] = await linked(stored, { ...TO_THE_END, isFastest: true }, ANDROID);
    expect(distanceM(farEnd, GLENWOOD)).toBeLessThan(5000);
  });

  test('on a road driven twice, the heading or a visited stop tells the way back', async () => {
    const drives = await drivesThrough([DENVER, GLENWOOD, DENVER], [STOPS[1]]);
    const eagle = { lat: 39.661, lon: -106.83 };
    const drive = drives.find(({ line }) => distanceM(line.pointAt(line.lengthM * 0.6), eagle) < 20_000);
    const [stop] = drive.quest.stops;
    const back = { ...stop.place, alongRouteM: drive.line.lengthM - stop.place.alongRouteM };
    const visited = { ...drive.quest, stops: [{ ...stop, place: back, outcome: 'visited' }] };
    const home = [point(DENVER)];
    expect(await linked(drive, TO_THE_END, ANDROID, { ...eagle, heading: 260 })).toContainEqual(
      point(GLENWOOD),
    );
    expect(await linked(drive, TO_THE_END, ANDROID, { ...eagle, heading: 80 })).toEqual(home);
    expect(await linked({ ...drive, quest: visited }, TO_THE_END, ANDROID, eagle)).toEqual(home);
  });
});

test('parts keep to the limit, end at a stop, and between them pass every point once', () => {
  const kinds = fc.array(fc.boolean(), { maxLength: 40 });
  fc.assert(
    fc.property(kinds, fc.constantFrom(3, 9), (areStops, limit) => {
      const course = [...areStops, true].map((isStop, at) => ({
        lat: at,
        lon: 0,
        alongM: at + 1,
        id: isStop ? `stop ${at}` : undefined,
      }));
      const passed = [];
      let rest = { run: course.flatMap(({ id }) => id ?? []), from: { alongM: 0 } };
      while (rest) {
        const part = firstPart(course.slice(rest.from.alongM), rest.run, rest.from.alongM, limit);
        expect(part.points.length).toBeLessThanOrEqual(limit + 1);
        expect(rest.run).toContain(part.points.at(-1).id);
        ({ rest } = part);
        passed.push(...part.points.filter(({ alongM }) => !rest || alongM <= rest.from.alongM));
      }
      expect(passed).toEqual(course);
    }),
    { seed: 16 },
  );
});
