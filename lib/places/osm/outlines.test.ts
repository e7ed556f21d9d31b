import fc from 'fast-check';

import { cellBounds, cellOf } from '@/lib/geo/grid';
import { isInside } from '@/testing/overpassStandIn';

import { boundsOf } from '@/lib/geo/bounds';
import { outlinesOf } from './outlines';

const block = (rows: number, columns: number, firstColumn = 1200) =>
  Array.from({ length: rows * columns }, (_, index) =>
    cellOf(2680 + Math.floor(index / columns), firstColumn + (index % columns)),
  );

test('outlines cover each asked cell once and no other', () => {
  const ground = block(8, 8);
  fc.assert(
    fc.property(fc.subarray(ground), (cells) => {
      const outlines = outlinesOf(cells, 0.05);
      return ground.every((cell) => {
        const [west, south] = cellBounds(cell);
        const covers = outlines.filter((ring) => isInside({ lat: south + 0.025, lon: west + 0.025 }, ring));
        return covers.length === (cells.includes(cell) ? 1 : 0);
      });
    }),
    { seed: 7 },
  );
});

test('a block is four corners, or a few outlines under the size limit', () => {
  expect(outlinesOf(block(25, 30)).map((ring) => ring.length)).toEqual([4]);
  const sizes = outlinesOf(block(25, 30), 1)
    .map(boundsOf)
    .map(([west, south, east, north]) => (east - west) * (north - south));
  expect(sizes).toHaveLength(2);
  expect(Math.max(...sizes)).toBeLessThan(1);
});

test('ground across the antimeridian is cut there', () => {
  const widths = outlinesOf(block(2, 4, -2))
    .map(boundsOf)
    .map(([west, , east]) => (east - west).toFixed(2));
  expect(widths).toEqual(['0.10', '0.10']);
});
