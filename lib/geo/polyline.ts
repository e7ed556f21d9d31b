import { decode, encode } from '@googlemaps/polyline-codec';
import { range } from 'd3-array';

import { mapInSlices } from '@/lib/time/slices';

import type { Position } from './point';

const DECIMALS = 6;
const swap = (pair: [number, number]): [number, number] => [pair[1], pair[0]];

export const decodePath = (geometry: string): Position[] => decode(geometry, DECIMALS).map(swap);
export const encodePath = (path: readonly Position[]): string => encode(path.map(swap), DECIMALS);

/** Up to 500 points. Each value ends with a character from `?` to `^`. */
const RUN_OF_POINTS = /(?:[_-~]*[?-^]){2,1000}/g;

/** `decodePath` for a line so long that decoding it at once would hold up a tap. */
export async function decodePathInSlices(geometry: string, signal?: AbortSignal): Promise<Position[]> {
  const path: Position[] = [];
  const scale = 10 ** DECIMALS;
  let [lat, lon] = [0, 0];
  await mapInSlices(geometry.matchAll(RUN_OF_POINTS), signal, ([run]) => {
    // A run holds the steps from where the one before it ended.
    const [fromLat, fromLon] = [lat, lon];
    for (const step of decode(run, 0))
      path.push([(lon = fromLon + step[1]) / scale, (lat = fromLat + step[0]) / scale]);
  });
  return path;
}

const POINTS_PER_SLICE = 1500;

/** The same text as `encodePath`, without holding the thread for a route across the country. */
export async function encodePathInSlices(path: Position[], signal?: AbortSignal): Promise<string> {
  const parts = await mapInSlices(range(0, path.length, POINTS_PER_SLICE), signal, (start) => {
    // Each point is written as a step from the one before, which is encoded too and then cut off.
    const before = path.slice(Math.max(0, start - 1), start);
    return encodePath(before.concat(path.slice(start, start + POINTS_PER_SLICE))).slice(
      encodePath(before).length,
    );
  });
  return parts.join('');
}
