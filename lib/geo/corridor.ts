import { forEachInSlices } from '@/lib/time/slices';

import { cellAt, cellOf, CELLS_PER_DEGREE, columnOf, rowOf, ROWS } from './grid';
import { METRES_PER_DEGREE, RADIANS, toLatLon } from './point';
import type { RouteLine, RoutePosition } from './routeLine';

/**
 * Every square of `size` × `size` cells that may hold a point within `rangeM` of the line, by its
 * south-west cell, with the position of its centre.
 */
export async function squaresNear(
  line: RouteLine,
  rangeM: number,
  size = 1,
): Promise<Map<number, RoutePosition>> {
  const near = new Map<number, RoutePosition>();
  const seed = cellAt(toLatLon(line.path[0]!));
  const snap = (index: number) => index - (index % size);
  const frontier = new Set([cellOf(snap(rowOf(seed)), snap(columnOf(seed)))]);
  const half = size / CELLS_PER_DEGREE / 2;

  await forEachInSlices(frontier, (corner) => {
    const row = rowOf(corner);
    const column = columnOf(corner);
    const lat = row / CELLS_PER_DEGREE - 90 + half;
    const position = line.locate({ lat, lon: column / CELLS_PER_DEGREE - 180 + half });
    const toCornerM = half * METRES_PER_DEGREE * Math.hypot(1, Math.cos((Math.abs(lat) - half) * RADIANS));
    if (position.offM > rangeM + toCornerM) return;
    near.set(corner, position);
    frontier.add(cellOf(row, column - size)).add(cellOf(row, column + size));
    if (row >= size) frontier.add(cellOf(row - size, column));
    if (row + size < ROWS) frontier.add(cellOf(row + size, column));
  });
  return near;
}
