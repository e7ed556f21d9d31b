// Where words go along a route.
import { greatest, min, range } from 'd3-array';

import { boundsOf } from '@/lib/geo/bounds';
import type { Position } from '@/lib/geo/point';
import { pointsBetween, project, unproject, type ScreenPoint } from '@/lib/tiles/mercator';

import type { Path } from './types';

/** Whether a path runs up the screen more than across it, so that a name beneath a pin would lie on it. */
export function runsUpright(path: Path): boolean {
  const [west, south, east, north] = boundsOf(sample(path, 20));
  const [from, to] = [project([west, north], 0), project([east, south], 0)];
  return to.y - from.y > 0.7 * (to.x - from.x);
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
