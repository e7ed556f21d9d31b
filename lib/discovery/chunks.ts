import { range } from 'd3-array';

import { squaresNear } from '@/lib/geo/corridor';
import { cellOf, columnOf, rowOf } from '@/lib/geo/grid';
import { METRES_PER_MILE, toLatLon } from '@/lib/geo/point';
import type { RouteLine } from '@/lib/geo/routeLine';
import type { Layer } from '@/lib/places/types';
import { forEachInSlices } from '@/lib/time/slices';

import type { Area } from './placeRepository';
import { RANGES, type RangeMiles, type Scope, type Stretch } from './types';

export const CHUNK_M = 50_000;
/** Highlights are few, so they are asked for in coarse squares, which keeps the query short. */
const HIGHLIGHT_SQUARE = 5;
const CELL_REACH_M = 4000;

export interface PlannedChunk {
  /** Along the route; around a single point, the ring's radii. */
  stretch: Stretch;
  cells: number[];
  circle?: Area['circle'];
}

/** Waterfalls are all highlights, so they need no layer of their own. */
export const layersFor = ({ categories }: Scope): Layer[] => [
  'highlights',
  ...categories.filter((name) => name !== 'waterfall'),
];

async function findHighlightCells(line: RouteLine, rangeMiles: RangeMiles): Promise<number[]> {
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

/** Around a point, each range adds a ring. */
async function findRings(line: RouteLine, rangeMiles: RangeMiles): Promise<PlannedChunk[]> {
  const rings: PlannedChunk[] = [];
  for (const miles of RANGES.filter((other) => other <= rangeMiles)) {
    const radiusM = miles * METRES_PER_MILE;
    const inner = new Set(rings.flatMap(({ cells }) => cells));
    rings.push({
      stretch: [rings.at(-1)?.stretch[1] ?? 0, radiusM],
      cells: [...(await squaresNear(line, radiusM)).keys()].filter((cell) => !inner.has(cell)),
      circle: rings.length === 0 ? { ...toLatLon(line.path[0]!), radiusM } : undefined,
    });
  }
  return rings;
}

async function findChunks(line: RouteLine, rangeMiles: RangeMiles): Promise<PlannedChunk[]> {
  if (line.lengthM === 0) return findRings(line, rangeMiles);
  const chunks = range(0, line.lengthM, CHUNK_M).map((fromM): PlannedChunk => ({
    stretch: [fromM, Math.min(line.lengthM, fromM + CHUNK_M)],
    cells: [],
  }));
  await forEachInSlices(await squaresNear(line, rangeMiles * METRES_PER_MILE), ([cell, { alongM }]) =>
    chunks[Math.min(Math.floor(alongM / CHUNK_M), chunks.length - 1)]!.cells.push(cell),
  );
  return chunks.filter(({ cells }) => cells.length > 0);
}

/** Works a line's ground out once for each range, however many searches and retries ask. */
function oncePerRange<T>(find: (line: RouteLine, rangeMiles: RangeMiles) => Promise<T>) {
  const answers = new WeakMap<RouteLine, Partial<Record<RangeMiles, Promise<T>>>>();
  return (line: RouteLine, rangeMiles: RangeMiles) => {
    if (!answers.has(line)) answers.set(line, {});
    return (answers.get(line)![rangeMiles] ??= find(line, rangeMiles));
  };
}

export const highlightCells = oncePerRange(findHighlightCells);
/** Each cell belongs to the one chunk that passes nearest to it, so no two chunks share ground. */
export const planChunks = oncePerRange(findChunks);

export function joinStretches(stretches: readonly Stretch[]): Stretch[] {
  const joined: Stretch[] = [];
  for (const [fromM, toM] of [...stretches].sort((a, b) => a[0] - b[0] || a[1] - b[1])) {
    const previous = joined.at(-1);
    if (previous && previous[1] >= fromM) previous[1] = toM;
    else joined.push([fromM, toM]);
  }
  return joined;
}
