// The renderer hides a symbol that collides, but never moves one.
import { project, unproject, type ScreenPoint } from '@/lib/tiles/mercator';

import type { Path } from './types';

/** The discs, in points. */
export const PIN_SIZES = { fixed: 24, stop: 26, smallStop: 19 };
/** When more stops than this lack room, all are drawn small. */
const MOST_MOVED = 2;
/** A stop that steps aside goes to a point of a lattice, this many to a disc's width. */
const STEPS_PER_DISC = 3;

/** Around a pin, the circle that a stop's middle must keep out of. */
type Room = ScreenPoint & { radius: number };

const isFree = (rooms: Room[], { x, y }: ScreenPoint) =>
  rooms.every((room) => (room.x - x) ** 2 + (room.y - y) ** 2 >= room.radius ** 2);

/** The stops that can keep their positions, the earlier first. */
function settle(stops: ScreenPoint[], fixed: ScreenPoint[], size: number) {
  const rooms = fixed.map(({ x, y }): Room => ({ x, y, radius: (size + PIN_SIZES.fixed) / 2 }));
  const stays = stops.map(({ x, y }) => {
    const hasRoom = isFree(rooms, { x, y });
    if (hasRoom) rooms.push({ x, y, radius: size });
    return hasRoom;
  });
  return { size, rooms, stays };
}

/** For each taken column of a row, a column farther to one side that may be free. */
type Skips = Map<number, number>;

function firstFree(skips: Skips | undefined, column: number): number {
  const next = skips?.get(column);
  if (next === undefined) return column;
  const free = firstFree(skips, next);
  skips!.set(column, free);
  return free;
}

/** Gives each point in turn the nearest free point of the lattice. */
function createLattice(rooms: Room[], size: number) {
  const step = size / STEPS_PER_DISC;
  const rows = new Map<number, { left: Skips; right: Skips }>();
  function take({ x, y, radius }: Room) {
    for (let row = Math.ceil((y - radius) / step); row * step < y + radius; row++) {
      const reach = Math.sqrt(Math.max(0, radius ** 2 - (row * step - y) ** 2)) - 0.001;
      if (!rows.has(row)) rows.set(row, { left: new Map(), right: new Map() });
      const { left, right } = rows.get(row)!;
      for (let column = Math.ceil((x - reach) / step); column * step < x + reach; column++) {
        left.set(column, column - 1);
        right.set(column, column + 1);
      }
    }
  }
  rooms.forEach(take);

  return ({ x, y }: ScreenPoint): ScreenPoint => {
    const [column, ownRow] = [Math.round(x / step), Math.round(y / step)];
    let best = { x, y, away: Infinity };
    function tryRow(row: number, side: 'left' | 'right') {
      const spotX = firstFree(rows.get(row)?.[side], column) * step;
      const away = Math.hypot(spotX - x, row * step - y);
      if (away < best.away) best = { x: spotX, y: row * step, away };
    }
    for (let apart = 0; (apart - 0.5) * step < best.away; apart++) {
      tryRow(ownRow - apart, 'left');
      tryRow(ownRow - apart, 'right');
      tryRow(ownRow + apart, 'left');
      tryRow(ownRow + apart, 'right');
    }
    take({ ...best, radius: size });
    return best;
  };
}

/** A stop that steps aside keeps off the name beneath a pin, unless stops lie there anyway and the name moves. */
function roomForName({ x, y }: ScreenPoint, stops: ScreenPoint[], size: number): Room[] {
  const rooms = [-20, 0, 20].map((across) => ({ x: x + across, y: y + 24, radius: size / 2 + 15 }));
  return stops.some((stop) => stop.y > y + size / 4 && !isFree(rooms, stop)) ? [] : rooms;
}

/**
 * Where to draw each stop so that none covers another or an end. One that has room keeps its own position.
 * A via is only a dot on the route, which a stop may cover.
 */
export function spreadStops(stops: Path, ends: Path, zoom: number) {
  const onScreen = (path: Path) => path.map((position) => project(position, zoom));
  const [points, pins] = [onScreen(stops), onScreen(ends)];
  const full = settle(points, pins, PIN_SIZES.stop);
  const areSmall = full.stays.filter((stays) => !stays).length > MOST_MOVED;
  const { size, rooms, stays } = areSmall ? settle(points, pins, PIN_SIZES.smallStop) : full;
  const names = pins.flatMap((pin) => roomForName(pin, points, size));
  const nearestFree = createLattice([...rooms, ...names], size);
  return {
    areSmall,
    spots: stops.map((stop, index) => (stays[index] ? stop : unproject(nearestFree(points[index]!), zoom))),
  };
}
