import { nearestPointOnLine } from '@turf/nearest-point-on-line';
import fc from 'fast-check';

import { eastward } from '@/testing/fakePlaces';

import { squaresNear } from './corridor';
import { cellAt } from './grid';
import { distanceM, wrapLon } from './point';
import { decodePath, encodePath } from './polyline';
import { createRouteLine, lineOf, prepareLine } from './routeLine';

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

test('a road driven three times has three passes, a loop two where it closes, and a hairpin one', () => {
  const [out, legM] = [eastward(), 79_987];
  const kmOf = (line, alongM) => line.passesAt(alongM).map((passM) => Math.round(passM / 1000));
  const thrice = createRouteLine([...out, ...eastward(1, 44.001).reverse(), ...out]);
  for (const alongM of [20_000, 2 * legM - 20_000, 2 * legM + 20_000])
    expect(kmOf(thrice, alongM)).toEqual([20, 140, 180]);

  const loop = createRouteLine([...out, ...eastward(1, 44.5).reverse(), out[0]]);
  expect([kmOf(loop, 0), kmOf(loop, 40_000)]).toEqual([[0, 270], [40]]);
  expect(loop.locate({ lat: 44.51, lon: -120.5 }).alongM).toBeCloseTo(175_240, -3);

  const hairpin = createRouteLine([...eastward(0.01), ...eastward(0.01, 44.0005).reverse(), [-121, 44.2]]);
  expect(hairpin.passesAt(400)).toEqual([400]);
});

test('on any out-and-back, a point has its mirror as a second pass', () => {
  const bends = fc.array(fc.tuple(thousandths(0.01, 0.05), thousandths(-0.02, 0.02)), {
    minLength: 15,
    maxLength: 40,
  });
  fc.assert(
    fc.property(bends, thousandths(0, 0.4), (steps, share) => {
      let [lon, lat] = [-121, 44];
      const out = steps.map(([across, up]) => [(lon += across), (lat += up)]);
      const line = createRouteLine([...out, ...[...out].reverse()]);
      const [outM, backM] = [share * line.lengthM, (1 - share) * line.lengthM];
      expect(line.passesAt(outM)).toEqual([outM, expect.closeTo(backM, 0)]);
      expect(line.locate(line.pointAt(backM)).alongM).toBeCloseTo(outM, 0);
    }),
    { seed: 3, numRuns: 100 },
  );
});

test('a line prepared in slices is the line that is made at once', async () => {
  const route = { geometry: encodePath(eastward(25).map(([lon, lat], n) => [lon, lat + Math.sin(n) / 50])) };
  await prepareLine(route);
  const [prepared, direct] = [lineOf(route), createRouteLine(decodePath(route.geometry))];
  expect(prepared.path).toEqual(direct.path);
  expect(prepared.locate({ lat: 44.2, lon: -100 })).toEqual(direct.locate({ lat: 44.2, lon: -100 }));
});
