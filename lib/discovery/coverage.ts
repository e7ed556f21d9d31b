import { bisectLeft } from 'd3-array';
import { z } from 'zod';

import { columnOf, rowOf, runsOf } from '@/lib/geo/grid';
import type { Bounds } from '@/lib/geo/point';
import { boundsOf } from '@/lib/geo/bounds';
import { CATEGORIES, type Layer } from '@/lib/places/types';
import { forEachInSlices } from '@/lib/time/slices';

export const coverageSchema = z.object({
  server: z.string(),
  /** The first and last cell of each run of cells, in rising order. */
  runs: z.array(z.int()),
  /** A bit for each layer. */
  layers: z.int(),
  /** Set for the parks that enclose this point, which cover no cells. */
  around: z.string().optional(),
  fetchedAt: z.number(),
});

/** The ground and the kinds of place that one server has answered for. */
export type Coverage = z.infer<typeof coverageSchema>;

const LAYERS: readonly Layer[] = ['highlights', ...CATEGORIES.filter((name) => name !== 'waterfall')];

const bitsOf = (layers: readonly Layer[]) =>
  layers.reduce((bits, layer) => bits | (1 << LAYERS.indexOf(layer)), 0);

export const ALL_LAYERS = bitsOf(LAYERS);
export const layersOf = (bits: number) => LAYERS.filter((_, index) => bits & (1 << index));

function covers({ runs }: Coverage, cell: number): boolean {
  const index = bisectLeft(runs, cell);
  return index % 2 === 1 || runs[index] === cell;
}

const extents = new WeakMap<readonly number[], Bounds>();

/** In columns and rows. It rules out most of a long route's responses without a look at their cells. */
function extentOf(cells: readonly number[]): Bounds {
  if (!extents.has(cells)) extents.set(cells, boundsOf(cells.map((cell) => [columnOf(cell), rowOf(cell)])));
  return extents.get(cells)!;
}

const overlap = (a: Bounds, b: Bounds) => a[0] <= b[2] && a[2] >= b[0] && a[1] <= b[3] && a[3] >= b[1];

/** Both lists are in rising order, so one walk through them tells. */
function shareACell(a: readonly number[], b: readonly number[]): boolean {
  for (let [inA, inB] = [0, 0]; inA < a.length && inB < b.length;) {
    if (a[inA + 1]! < b[inB]!) inA += 2;
    else if (b[inB + 1]! < a[inA]!) inB += 2;
    else return true;
  }
  return false;
}

/** Those that hold one of the layers in one of the cells. */
export async function touching<T extends Coverage>(
  coverages: readonly T[],
  cells: readonly number[],
  layers: readonly Layer[],
): Promise<T[]> {
  const wanted = bitsOf(layers);
  const useful = coverages.filter((coverage) => coverage.layers & wanted);
  const runs = useful.length > 0 ? runsOf(cells).flat() : [];
  const found: T[] = [];
  await forEachInSlices(useful, (coverage) => {
    if (overlap(extentOf(coverage.runs), extentOf(runs)) && shareACell(coverage.runs, runs))
      found.push(coverage);
  });
  return found;
}

/** The cells that are left short of some layer, grouped by the bits of the layers that they lack. */
export async function missingCells(
  coverages: readonly Coverage[],
  cells: readonly number[],
  layers: readonly Layer[],
) {
  const wanted = bitsOf(layers);
  const useful = await touching(coverages, cells, layers);
  const groups = new Map<number, number[]>();
  await forEachInSlices(cells, (cell) => {
    let bits = wanted;
    for (const coverage of useful)
      if (bits & coverage.layers && covers(coverage, cell)) bits &= ~coverage.layers;
    if (bits && !groups.get(bits)?.push(cell)) groups.set(bits, [cell]);
  });
  return groups;
}
