// What the renderer cannot place by itself: it hides a symbol that collides, but never moves one.
import { greatest, min, range } from 'd3-array';

import { boundsOf } from '@/lib/geo/bounds';
import type { Position } from '@/lib/geo/point';
import { pointsBetween, project, unproject, type ScreenPoint } from '@/lib/tiles/mercator';

import type { Path } from './types';

/** The discs, in points. */
export const PIN_SIZES = { fixed: 24, stop: 26, smallStop: 19 };
/** When more stops than this lack room, all are drawn small. */
const MOST_MOVED = 2;
const SPIRAL_STEP = 3;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

function spread(stops: ScreenPoint[], fixed: ScreenPoint[], size: number): ScreenPoint[] {
  const taken = fixed.map(({ x, y }) => ({ x, y, room: (size + PIN_SIZES.fixed) / 2 }));
  function claim({ x, y }: ScreenPoint): boolean {
    const isFree = taken.every((other) => (other.x - x) ** 2 + (other.y - y) ** 2 >= other.room ** 2);
    if (isFree) taken.push({ x, y, room: size });
    return isFree;
  }

  const stays = stops.map(claim);
  // The start and the destination have their names beneath them.
  for (const { x, y } of fixed)
    taken.push(...[-20, 0, 20].map((across) => ({ x: x + across, y: y + 24, room: size / 2 + 15 })));
  return stops.map((stop, index) => {
    if (stays[index]) return stop;
    for (let turn = 1; ; turn++) {
      const [away, angle] = [SPIRAL_STEP * Math.sqrt(turn) + (turn / 60) ** 2, turn * GOLDEN_ANGLE];
      const spot = { x: stop.x + away * Math.cos(angle), y: stop.y + away * Math.sin(angle) };
      if (claim(spot)) return spot;
    }
  });
}

/** Where to draw each stop so that none covers another or a fixed pin. One that has room keeps its own position. */
export function spreadStops(stops: Path, fixed: Path, zoom: number) {
  const onScreen = (path: Path) => path.map((position) => project(position, zoom));
  const [points, pins] = [onScreen(stops), onScreen(fixed)];
  const full = spread(points, pins, PIN_SIZES.stop);
  const areSmall = full.filter((spot, index) => spot !== points[index]).length > MOST_MOVED;
  const spots = areSmall ? spread(points, pins, PIN_SIZES.smallStop) : full;
  return {
    areSmall,
    spots: spots.map((spot, index) => (spot === points[index] ? stops[index]! : unproject(spot, zoom))),
  };
}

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
