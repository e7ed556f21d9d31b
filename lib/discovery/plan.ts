import { squaresNear } from '@/lib/geo/corridor';
import { cellOf, columnOf, rowOf } from '@/lib/geo/grid';
import { METRES_PER_MILE } from '@/lib/geo/point';
import type { RouteLine } from '@/lib/geo/routeLine';
import { forEachInSlices } from '@/lib/time/clock';

import { RANGES, type RangeMiles, type Stretch } from './types';

export const CHUNK_M = 50_000;
/** Highlights are few, so they are asked for in coarse squares, which keeps the query short. */
const HIGHLIGHT_SQUARE = 5;
const CELL_REACH_M = 4000;

export interface PlannedChunk {
  /** Along the route; around a single point, the ring's radii. */
  stretch: Stretch;
  cells: number[];
}

export async function highlightCells(line: RouteLine, rangeMiles: RangeMiles): Promise<number[]> {
  const cells: number[] = [];
  const squares = await squaresNear(line, rangeMiles * METRES_PER_MILE + CELL_REACH_M, HIGHLIGHT_SQUARE);
  await forEachInSlices(squares.keys(), (corner) => {
    for (let up = 0; up < HIGHLIGHT_SQUARE; up++) {
      for (let across = 0; across < HIGHLIGHT_SQUARE; across++) {
        cells.push(cellOf(rowOf(corner) + up, columnOf(corner) + across));
      }
    }
  });
  return cells;
}

/** Each cell belongs to the one chunk that passes nearest to it, so no two chunks share ground. */
export async function planChunks(line: RouteLine, rangeMiles: RangeMiles): Promise<PlannedChunk[]> {
  const isPoint = line.lengthM === 0;
  const ends = isPoint
    ? RANGES.filter((miles) => miles <= rangeMiles).map((miles) => miles * METRES_PER_MILE)
    : Array.from({ length: Math.ceil(line.lengthM / CHUNK_M) }, (_, index) =>
        Math.min(line.lengthM, (index + 1) * CHUNK_M),
      );
  const chunks = ends.map((toM, index): PlannedChunk => ({
    stretch: [ends[index - 1] ?? 0, toM],
    cells: [],
  }));
  await forEachInSlices(await squaresNear(line, rangeMiles * METRES_PER_MILE), ([cell, { offM, alongM }]) => {
    const index = isPoint
      ? ends.findIndex((toM) => offM <= toM + CELL_REACH_M)
      : Math.floor(alongM / CHUNK_M);
    chunks.at(Math.min(index, chunks.length - 1))?.cells.push(cell);
  });
  return chunks.filter(({ cells }) => cells.length > 0);
}

/** Two halves of the ground, cut across its longer side. */
export function halve(cells: readonly number[]): number[][] {
  const spread = (axis: (cell: number) => number) => new Set(cells.map(axis)).size;
  const axis = spread(rowOf) > spread(columnOf) ? rowOf : columnOf;
  const sorted = [...cells].sort((a, b) => axis(a) - axis(b) || a - b);
  const middle = Math.ceil(sorted.length / 2);
  return [sorted.slice(0, middle), sorted.slice(middle)].filter((half) => half.length > 0);
}

export function joinStretches(stretches: readonly Stretch[]): Stretch[] {
  const joined: Stretch[] = [];
  for (const [fromM, toM] of stretches) {
    const previous = joined.at(-1);
    if (previous && previous[1] >= fromM) previous[1] = toM;
    else joined.push([fromM, toM]);
  }
  return joined;
}
