import fc from 'fast-check';

import { distanceM } from '@/lib/geo/point';

import { nearestTown, townsNear } from './nearbyTowns';
import { nameKey } from './spelling';
import { readTown, townKeys, townLetters, townRows } from './townList';

const towns = townLetters().flatMap(townRows).map(readTown);

test('names the nearest town, and none at sea', () => {
  const moab = nearestTown({ lat: 38.6, lon: -109.6 });
  expect(moab).toMatchObject({ name: 'Moab', state: 'Utah', isGateway: true });
  expect(moab?.population).toBeGreaterThan(5000);
  expect(nearestTown({ lat: 30, lon: -140 })).toBeNull();
});

test('finds the same towns as a scan of all, nearest first', () => {
  const degrees = (min: number, max: number) =>
    fc.integer({ min: min * 10, max: max * 10 }).map((tenths) => tenths / 10);
  fc.assert(
    fc.property(fc.record({ lat: degrees(30, 48), lon: degrees(-122, -72) }), (point) => {
      const near = townsNear(point, 60_000);
      const scanned = towns.filter((town) => !town.country && distanceM(point, town) <= 60_000);
      expect(new Set(near.map(({ id }) => id))).toEqual(new Set(scanned.map(({ id }) => id)));
      const distances = near.map((town) => distanceM(point, town));
      expect(distances).toEqual([...distances].sort((a, b) => a - b));
    }),
    { seed: 6, numRuns: 20 },
  );
});

test("the list was built with today's spelling rules", () => {
  const keys = new Set(townLetters().flatMap(townKeys));
  expect(towns.filter(({ name }) => !keys.has(nameKey(name)))).toEqual([]);
});
