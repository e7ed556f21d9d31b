import { range } from 'd3-array';

import { METRES_PER_DEGREE, RADIANS, type Bounds } from '@/lib/geo/point';

import type { Path } from './types';

/** Lines that cut the bounds into squares of this side, and stay put as the bounds move. */
export function gridLines([west, south, east, north]: Bounds, sideM: number): Path[] {
  const latStep = sideM / METRES_PER_DEGREE;
  const lonStep = latStep / Math.cos(Math.round((south + north) / 2) * RADIANS);
  const steps = (from: number, to: number, step: number) => range(Math.ceil(from / step) * step, to, step);
  return [
    ...steps(south, north, latStep).map((lat): Path => [
      [west, lat],
      [east, lat],
    ]),
    ...steps(west, east, lonStep).map((lon): Path => [
      [lon, south],
      [lon, north],
    ]),
  ];
}
