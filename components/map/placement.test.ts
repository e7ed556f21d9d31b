import fc from 'fast-check';

import type { Position } from '@/lib/geo/point';
import { pointsBetween, project, unproject } from '@/lib/tiles/mercator';

import { pinPoints } from './features';
import { routeLabelSpots, runsUpright } from './placement';
import { PIN_SIZES, spreadStops } from './spreadStops';

const START: Position = [-121, 44];
const END: Position = [-119, 44];

test('no stop covers another, or the start', () => {
  const near = (degrees: number) => fc.integer({ min: -20, max: 20 }).map((step) => degrees + step / 50);
  fc.assert(
    fc.property(
      fc.array(fc.tuple(near(-121), near(44)), { maxLength: 40, size: 'max' }),
      fc.integer({ min: 2, max: 12 }),
      (stops, zoom) => {
        const { spots, areSmall } = spreadStops(stops, [START], zoom);
        const sizes = [PIN_SIZES.fixed, ...spots.map(() => PIN_SIZES[areSmall ? 'smallStop' : 'stop'])];
        const points = [START, ...spots].map((spot) => project(spot, zoom));
        return points.every((a, i) =>
          points.slice(0, i).every((b, j) => pointsBetween(a, b) > (sizes[i]! + sizes[j]!) / 2 - 0.01),
        );
      },
    ),
    { seed: 1 },
  );
});

test('a stop with room stays put, and one without moves just clear', () => {
  const { spots } = spreadStops([START, START, END], [], 7);
  expect([spots[0], spots[2]]).toEqual([START, END]);
  expect(pointsBetween(project(spots[1]!, 7), project(START, 7))).toBeLessThan(PIN_SIZES.stop + 3);
});

test('thirty stops at one spot huddle small, within a thumb of it', () => {
  const { spots, areSmall } = spreadStops(Array(30).fill(START), [], 7);
  expect(areSmall).toBe(true);
  expect(Math.max(...spots.map((spot) => pointsBetween(project(spot, 7), project(START, 7))))).toBeLessThan(
    70,
  );
});

test('a drive down a coast runs upright, and one across the plains does not', () => {
  expect([
    runsUpright([
      [-122.4, 37.8],
      [-118.2, 34],
    ]),
    runsUpright([START, END]),
  ]).toEqual([true, false]);
});

test("a route's label lies where it runs alone", () => {
  const parting = (lat: number): Position[] => [START, [-119.8, 44], [-119.5, lat], [-119.2, 44], END];
  const [north, south] = routeLabelSpots([parting(44.3), parting(43.7)]);
  expect(north![1]).toBeGreaterThan(44.15);
  expect(south![1]).toBeLessThan(43.85);
});

test("a single route's label lies halfway", () => {
  expect(routeLabelSpots([[START, END]])[0]![0]).toBeCloseTo(-120);
});

test('stops just south of the start are not thrown north of it to spare its name', () => {
  const south = (points: number) => unproject({ ...project(START, 4), y: project(START, 4).y + points }, 4);
  const { spots } = spreadStops([south(26), south(28)], [START], 4);
  expect(project(spots[1]!, 4).y).toBeGreaterThan(project(START, 4).y + 20);
  expect(pointsBetween(project(spots[1]!, 4), project(south(28), 4))).toBeLessThan(PIN_SIZES.stop + 3);
});

test('a loop has one end, and a stop at a via keeps its position', () => {
  const [home, turn] = [START, END].map(([lon, lat]) => ({ lon, lat, label: 'Town' }));
  const stops = [{ ...turn!, id: 'falls', name: 'Falls' }];
  const trip = { start: home, destination: home, vias: [turn!], stops };
  const { features } = pinPoints({ ...trip, selectedPlace: undefined, centre: undefined }, 7);
  expect(features.map(({ properties, geometry }) => [properties!.mark, geometry])).toMatchObject([
    ['', { coordinates: END }],
    ['A', { coordinates: START }],
    ['1', { coordinates: END }],
  ]);
});
