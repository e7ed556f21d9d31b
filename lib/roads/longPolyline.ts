import { range } from 'd3-array';

import type { Position } from '../geo/point';
import { decodePath, encodePath } from '../geo/polyline';
import { mapInSlices } from './slices';

const POINTS_PER_SLICE = 1500;
/** A polyline is a run of numbers, two a point. Each ends at the first character below "_". */
const SLICE_OF_TEXT = new RegExp(`(?:[_-~]*[?-^]){1,${2 * POINTS_PER_SLICE}}`, 'g');

/** The same text as `encodePath`, without holding the thread for a route across the country. */
export async function encodeInSlices(path: Position[], signal?: AbortSignal): Promise<string> {
  const parts = await mapInSlices(range(0, path.length, POINTS_PER_SLICE), signal, (start) => {
    // Each point is written as a step from the one before, which is encoded too and then cut off.
    const before = path.slice(Math.max(0, start - 1), start);
    return encodePath(before.concat(path.slice(start, start + POINTS_PER_SLICE))).slice(
      encodePath(before).length,
    );
  });
  return parts.join('');
}

export async function decodeInSlices(geometry: string, signal?: AbortSignal): Promise<Position[]> {
  const path: Position[] = [];
  await mapInSlices(geometry.matchAll(SLICE_OF_TEXT), signal, ([part]) => {
    const [lon, lat] = path[path.length - 1] ?? [0, 0];
    for (const offset of decodePath(part)) path.push([lon + offset[0], lat + offset[1]]);
  });
  return path;
}
