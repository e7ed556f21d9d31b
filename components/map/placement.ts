// What the renderer cannot place by itself: it hides a symbol that collides, but never moves one.
import { greatest, min, range } from 'd3-array';

import type { Position } from '@/lib/geo/point';
import { pointsBetween, project, unproject, type ScreenPoint } from '@/lib/tiles/mercator';

import type { Path } from './types';

/** A stop's disc, in points. */
export const STOP_SIZE = 26;
const SPIRAL_STEP = 6;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

/** Where to draw each stop so that none covers another or a fixed pin. One that has room keeps its own position. */
export function spreadStops(stops: Path, fixed: Path, zoom: number): Position[] {
  const taken = fixed.map((position) => project(position, zoom));
  function claim(point: ScreenPoint): boolean {
    const isFree = taken.every(({ x, y }) => (x - point.x) ** 2 + (y - point.y) ** 2 >= STOP_SIZE ** 2);
    if (isFree) taken.push(point);
    return isFree;
  }

  const stays = stops.map((stop) => claim(project(stop, zoom)));
  return stops.map((stop, index) => {
    if (stays[index]) return stop;
    const { x, y } = project(stop, zoom);
    for (let turn = 1; ; turn++) {
      const [away, angle] = [SPIRAL_STEP * Math.sqrt(turn) + turn / 8, turn * GOLDEN_ANGLE];
      const spot = { x: x + away * Math.cos(angle), y: y + away * Math.sin(angle) };
      if (claim(spot)) return unproject(spot, zoom);
    }
  });
}

/** Positions at even steps through a path, with both its ends. */
export const sample = (path: Path, steps: number): Position[] =>
  path.length === 0
    ? []
    : range(steps + 1).map((step) => {
        const at = (step * (path.length - 1)) / steps;
        const [from, to] = [path[Math.floor(at)]!, path[Math.ceil(at)]!];
        return [from[0] + (to[0] - from[0]) * (at % 1), from[1] + (to[1] - from[1]) * (at % 1)];
      });

/** For each route, the spot on it that lies farthest from the other routes, from their labels and from the ends. */
export function routeLabelSpots(routes: readonly Path[]): (Position | undefined)[] {
  const flat = (path: Path, steps: number) => sample(path, steps).map((position) => project(position, 0));
  const lines = routes.map((path) => flat(path, 60));
  const pins = routes.flatMap((path) => flat(path, 1));
  const gap = (point: ScreenPoint, others: ScreenPoint[]) =>
    min(others, (other) => pointsBetween(point, other)) ?? Infinity;
  return routes.map((path, index) => {
    const rivals = lines.filter((_, other) => other !== index).flat();
    // A pin or a label needs more room than a line.
    const spot = greatest(
      flat(path, 30),
      (point) => Math.min(gap(point, rivals), gap(point, pins) / 2) + gap(point, pins) / 30,
    );
    if (spot) pins.push(spot);
    return spot && unproject(spot, 0);
  });
}
