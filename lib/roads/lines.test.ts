import { range } from 'd3-array';
import fc from 'fast-check';

import { decodePath, decodePathInSlices, encodePath, encodePathInSlices } from '../geo/polyline';
import { createRouteLine } from '../geo/routeLine';
import { chunkPath } from './chunkedPath';
import { doublesBack, shareOn } from './overlap';

/** Due north, at about 111 m a step. */
const north = (from, to) => range(from, to, Math.sign(to - from)).map((step) => [-105, 39 + step / 1000]);

test('a polyline in slices is the whole polyline', () =>
  fc.assert(
    fc.asyncProperty(fc.constantFrom(1, 1499, 1500, 1501, 3001), fc.nat(99), async (count, phase) => {
      const path = range(count).map((step) => [-105 + Math.sin(step + phase), 39 + step / 777]);
      const text = await encodePathInSlices(path);
      expect(text).toBe(encodePath(path));
      expect(encodePath(await decodePathInSlices(text))).toBe(encodePath(decodePath(text)));
    }),
    { seed: 1, numRuns: 15 },
  ));

test('every pass by a point is found', async () => {
  const path = await chunkPath([...north(0, 100), ...north(100, -1)]);
  const passes = path.passesNear({ lat: 39.02, lon: -105.001 }, 200);
  expect(passes.map(({ alongM }) => Math.round(alongM / 111.2))).toEqual([20, 180]);
  expect(passes.map(({ offM }) => Math.round(offM))).toEqual([86, 86]);
  expect(path.passesNear({ lat: 39.02, lon: -105.003 }, 200)).toEqual([]);
});

test('the share of one line on another is of its own length', () => {
  const [long, short] = [north(0, 1001), north(0, 251)].map(createRouteLine);
  expect(shareOn(short, long)).toBe(1);
  expect(shareOn(long, short)).toBeCloseTo(0.25, 1);
});

test('a spur doubles back', () => {
  expect(doublesBack(createRouteLine([...north(0, 100), ...north(100, 60)]))).toBe(true);
  expect(doublesBack(createRouteLine(north(0, 100)))).toBe(false);
});
