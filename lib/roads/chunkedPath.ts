import Flatbush from 'flatbush';

import { mapInSlices } from '@/lib/time/slices';

import { boundsAround, boundsOf } from '../geo/bounds';
import { METRES_PER_DEGREE, RADIANS, toLatLon, type Bounds, type LatLon, type Position } from '../geo/point';
import type { RoutePosition } from '../geo/routeLine';
import { positionAlong, slicePath } from './shape';

/** A path in short chunks, which finds every pass by a point where `RouteLine` finds only the nearest. */
export interface ChunkedPath {
  lengthM: number;
  chunkBounds: Bounds[];
  /** The nearest point of each pass within `withinM`, in driving order. */
  passesNear(point: LatLon, withinM: number): RoutePosition[];
  slice(fromM: number, toM: number): Position[];
  pointAt(alongM: number): LatLon;
}

const CHUNK_M = 4000;
const CHUNK_SEGMENTS = 16;
/** Two approaches are one pass unless the path runs this far between them. */
const SEPARATE_PASS_M = 1000;

const { sqrt, cos } = Math;

/** Yields each chunk's first and last vertex, and fills `along` as it goes. */
function* chunksOf(path: readonly Position[], along: number[]): Generator<[number, number]> {
  let first = 0;
  for (let index = 1; index < path.length; index++) {
    const from = path[index - 1]!;
    const to = path[index]!;
    const dx = (to[0] - from[0]) * cos(((from[1] + to[1]) / 2) * RADIANS);
    const dy = to[1] - from[1];
    along.push(along[index - 1]! + sqrt(dx * dx + dy * dy) * METRES_PER_DEGREE);
    const isFull = along[index]! - along[first]! >= CHUNK_M || index - first >= CHUNK_SEGMENTS;
    if (!isFull && index < path.length - 1) continue;
    yield [first, index];
    first = index;
  }
}

export async function chunkPath(positions: readonly Position[], signal?: AbortSignal): Promise<ChunkedPath> {
  if (positions.length === 0) throw new RangeError('A route needs at least one point');
  const path = positions.length > 1 ? positions : [positions[0]!, positions[0]!];
  const along = [0];
  const chunks = await mapInSlices(chunksOf(path, along), signal, ([first, last]) => ({
    first,
    last,
    bounds: boundsOf(path.slice(first, last + 1)),
  }));
  const index = new Flatbush(chunks.length, 4);
  for (const { bounds } of chunks) index.add(bounds[0], bounds[1], bounds[2], bounds[3]);
  index.finish();

  function passesNear(point: LatLon, withinM: number): RoutePosition[] {
    const { lon, lat } = point;
    const squeeze = cos(lat * RADIANS);
    const reach = (withinM / METRES_PER_DEGREE) ** 2;
    const passes: RoutePosition[] = [];
    const box = boundsAround(point, withinM);
    for (const chunk of index.search(box[0], box[1], box[2], box[3]).sort((a, b) => a - b)) {
      for (let at = chunks[chunk]!.first, last = chunks[chunk]!.last; at < last; at++) {
        const from = path[at]!;
        const x = (from[0] - lon) * squeeze;
        const y = from[1] - lat;
        const dx = (path[at + 1]![0] - from[0]) * squeeze;
        const dy = path[at + 1]![1] - from[1];
        const ahead = -x * dx - y * dy;
        const span = dx * dx + dy * dy;
        const t = ahead <= 0 ? 0 : ahead >= span ? 1 : ahead / span;
        const squared = (x + t * dx) * (x + t * dx) + (y + t * dy) * (y + t * dy);
        if (squared > reach) continue;
        const pass = {
          offM: sqrt(squared) * METRES_PER_DEGREE,
          alongM: along[at]! + t * (along[at + 1]! - along[at]!),
        };
        const previous = passes[passes.length - 1];
        if (!previous || pass.alongM - previous.alongM > SEPARATE_PASS_M) passes.push(pass);
        else if (pass.offM < previous.offM) passes[passes.length - 1] = pass;
      }
    }
    return passes;
  }

  return {
    lengthM: along[along.length - 1]!,
    chunkBounds: chunks.map((chunk) => chunk.bounds),
    passesNear,
    slice: (fromM, toM) => slicePath(path, along, fromM, toM),
    pointAt: (alongM) => toLatLon(positionAlong(path, along, alongM)),
  };
}
