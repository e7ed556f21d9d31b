import fc from 'fast-check';

import { distanceM } from '@/lib/geo/point';

import { metresPerPoint } from './camera';
import { LAST_MERGING_ZOOM, MARK_SPACING, mergePlaces, nearestWithin, type Mark } from './marks';
import type { MapPlace } from './types';

const placeAt = (lat: number, lon: number): MapPlace => ({ id: `${lat},${lon}`, lat, lon, category: 'park' });
const groupsOf = (marks: Mark[]) =>
  marks
    .map(({ places }) =>
      places
        .map(({ id }) => id)
        .sort()
        .join(' '),
    )
    .sort();

const thousandths = fc.integer({ min: -700, max: 700 }).map((count) => count / 1000);
const crowd = fc.array(
  fc.tuple(thousandths, thousandths).map(([north, east]) => placeAt(44 + north, -120 + east)),
  { maxLength: 150, size: 'max' },
);

test('each place is counted once, near its mark, and marks never crowd each other', () => {
  fc.assert(
    fc.property(crowd, fc.integer({ min: 3, max: LAST_MERGING_ZOOM }), (places, zoom) => {
      const marks = mergePlaces(places, zoom);
      const spacingM = MARK_SPACING * metresPerPoint(44, zoom);
      const gaps = marks.flatMap((mark, index) =>
        marks.slice(0, index).map((other) => distanceM(mark, other)),
      );
      const strays = marks.flatMap((mark) => mark.places.map((place) => distanceM(mark, place)));
      expect(marks.flatMap((mark) => mark.places.map(({ id }) => id)).sort()).toEqual(
        places.map(({ id }) => id).sort(),
      );
      expect(Math.min(...gaps)).toBeGreaterThan(0.98 * spacingM);
      expect(Math.max(...strays)).toBeLessThan(1.75 * spacingM);
      expect(groupsOf(mergePlaces([...places].reverse(), zoom))).toEqual(groupsOf(marks));
    }),
    { seed: 1, numRuns: 40 },
  );
});

test('neighbours part beyond the last merging zoom', () => {
  const pair = [placeAt(44, -120), placeAt(44.001, -120)];
  expect(mergePlaces(pair, LAST_MERGING_ZOOM)).toHaveLength(1);
  expect(mergePlaces(pair, LAST_MERGING_ZOOM + 0.5)).toHaveLength(2);
});

test('a disc steps out from under the start pin, and a single place stays where it is', () => {
  const start = { lat: 44, lon: -120 };
  const pair = [placeAt(44, -119.999), placeAt(44, -119.998)];
  const pointsAway = (mark: Mark) => distanceM(mark, start) / metresPerPoint(44, 6);
  expect(mergePlaces(pair, 6, [start]).map(pointsAway)).toEqual([expect.closeTo(27.4, 0)]);
  expect(mergePlaces(pair.slice(1), 6, [start])).toMatchObject([{ lat: 44, lon: -119.998 }]);
});

test('a disc between two pins hides under neither', () => {
  const pins = [-120, -119.7].map((lon) => ({ lat: 44, lon }));
  const [disc] = mergePlaces([placeAt(44, -119.99), placeAt(44, -119.98)], 6, pins);
  for (const pin of pins) expect(distanceM(disc, pin) / metresPerPoint(44, 6)).toBeGreaterThan(27);
});

test("a disc at a route's end steps toward the other places, not past the end", () => {
  const end = { lat: 44, lon: -116 };
  const places = [placeAt(44, -120), placeAt(44, -115.99), placeAt(44, -115.98)];
  const disc = mergePlaces(places, 6, [end]).find((mark) => mark.places.length === 2);
  expect(disc.lon).toBeLessThan(end.lon);
});

test('a finger takes the nearest point within its reach', () => {
  const [near, far] = [placeAt(44.001, -120), placeAt(44.002, -120)];
  expect(nearestWithin([far, near], placeAt(44, -120), 300)).toBe(near);
  expect(nearestWithin([far, near], placeAt(44, -120), 100)).toBeUndefined();
});
