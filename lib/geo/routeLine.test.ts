import { nearestPointOnLine } from '@turf/nearest-point-on-line';
import fc from 'fast-check';

import { eastward } from '@/testing/fakePlaces';

import { squaresNear } from './corridor';
import { cellAt } from './grid';
import { distanceM, wrapLon } from './point';
import { createRouteLine } from './routeLine';

const thousandths = (min, max) =>
  fc.integer({ min: min * 1000, max: max * 1000 }).map((value) => value / 1000);
const step = fc.tuple(thousandths(0.001, 0.05), thousandths(-0.05, 0.05));
const scene = fc
  .tuple(
    fc.constantFrom(-121, 179.8, 10),
    thousandths(-75, 75),
    fc.array(step, { minLength: 1, maxLength: 40 }),
    thousandths(-0.5, 1),
    thousandths(-0.5, 0.5),
  )
  .map(([lon, lat, steps, east, north]) => {
    const point = { lat: lat + north, lon: wrapLon(lon + east) };
    const path = [[lon, lat], ...steps.map(([across, up]) => [wrapLon((lon += across)), (lat += up)])];
    return { path, point };
  });

test('agrees with turf anywhere on Earth, the antimeridian and high latitudes included', () => {
  fc.assert(
    fc.property(scene, ({ path, point }) => {
      const line = createRouteLine(path);
      const { offM, alongM } = line.locate(point);
      const { dist } = nearestPointOnLine({ type: 'LineString', coordinates: path }, [point.lon, point.lat], {
        units: 'meters',
      }).properties;
      expect(Math.abs(offM - dist)).toBeLessThan(0.5 + dist * 1e-4);
      expect(Math.abs(distanceM(line.pointAt(alongM), point) - offM)).toBeLessThan(61);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('the corridor holds the cell of every point in range', async () => {
  await fc.assert(
    fc.asyncProperty(scene, async ({ path, point }) => {
      const line = createRouteLine(path);
      expect((await squaresNear(line, line.locate(point).offM)).has(cellAt(point))).toBe(true);
    }),
    { seed: 2, numRuns: 60 },
  );
});

test('a place beside a divided road driven twice takes its first pass', () => {
  const line = createRouteLine([...eastward(), ...eastward(1, 44.0003).reverse()]);
  const { offM, alongM } = line.locate({ lat: 44.01, lon: -120.75 });
  expect(alongM).toBeCloseTo(line.lengthM / 8, -2);
  expect(offM).toBeCloseTo(1079, -1);
});

test('a single point measures straight-line distance', () => {
  expect(createRouteLine([[-120, 44]]).locate({ lat: 44.001, lon: -120 })).toEqual({
    offM: expect.closeTo(111.2, 1),
    alongM: 0,
  });
});
