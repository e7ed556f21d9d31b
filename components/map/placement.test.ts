import fc from 'fast-check';

import type { Position } from '@/lib/geo/point';
import { pointsBetween, project } from '@/lib/tiles/mercator';

import { routeLabelSpots, spreadStops, STOP_SIZE } from './placement';

const START: Position = [-121, 44];
const END: Position = [-119, 44];

test('no stop covers another, or the start', () => {
  const near = (degrees: number) => fc.integer({ min: -20, max: 20 }).map((step) => degrees + step / 50);
  fc.assert(
    fc.property(
      fc.array(fc.tuple(near(-121), near(44)), { maxLength: 40, size: 'max' }),
      fc.integer({ min: 2, max: 12 }),
      (stops, zoom) => {
        const points = [START, ...spreadStops(stops, [START], zoom)].map((spot) => project(spot, zoom));
        return points.every((a, index) =>
          points.slice(0, index).every((b) => pointsBetween(a, b) > STOP_SIZE - 0.01),
        );
      },
    ),
    { seed: 1 },
  );
});

test('a stop with room stays put, and one without moves just clear', () => {
  const spots = spreadStops([START, START, END], [], 7);
  expect([spots[0], spots[2]]).toEqual([START, END]);
  expect(pointsBetween(project(spots[1]!, 7), project(START, 7))).toBeLessThan(STOP_SIZE + 3);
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
