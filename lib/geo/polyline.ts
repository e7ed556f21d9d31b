import { decode, encode } from '@googlemaps/polyline-codec';

import { forEachInSlices } from '@/lib/time/clock';

import type { Position } from './point';

const DECIMALS = 6;
const swap = (pair: [number, number]): [number, number] => [pair[1], pair[0]];

export const decodePath = (geometry: string): Position[] => decode(geometry, DECIMALS).map(swap);
export const encodePath = (path: readonly Position[]): string => encode(path.map(swap), DECIMALS);

/** Up to 500 points. Each value ends with a character from `?` to `^`. */
const RUN_OF_POINTS = /(?:[_-~]*[?-^]){2,1000}/g;

/** `decodePath` for a line so long that decoding it at once would hold up a tap. */
export async function decodePathInSlices(geometry: string): Promise<Position[]> {
  const path: Position[] = [];
  const scale = 10 ** DECIMALS;
  let [lat, lon] = [0, 0];
  await forEachInSlices(geometry.matchAll(RUN_OF_POINTS), ([run]) => {
    // A run holds the steps from where the one before it ended.
    const [fromLat, fromLon] = [lat, lon];
    for (const step of decode(run, 0))
      path.push([(lon = fromLon + step[1]) / scale, (lat = fromLat + step[0]) / scale]);
  });
  return path;
}
