import { least, pairs, sum } from 'd3-array';

import { distanceM, toPosition } from '@/lib/geo/point';
import { encodePath } from '@/lib/geo/polyline';
import { lineOf } from '@/lib/geo/routeLine';
import { plainRoute } from '@/lib/places/route';
import type { Route } from '@/lib/places/types';
import { MAX_ROUTE_M, ROUTE_TOO_LONG } from '@/lib/roads/types';

import { FileRefusal } from './fileRefusal';
import type { FilePoint, FileShape, GeoFile } from './geoFile';

const MAX_LINES = 500;
/** One day's track ends at the motel, and the next begins a few streets away. */
const TOUCHING_M = 2000;
/** 50 mph, for a file with no times of a drive. */
const USUAL_M_PER_S = 22.35;
const DRIVING_M_PER_S = { slowest: 8, fastest: 45 };
const MOVING_M_PER_S = 1;

type Line = readonly FilePoint[];

const gapM = (from: Line, to: Line) => distanceM(from.at(-1)!, to[0]!);

/** A file often has a route beside its track. The track is the road itself, so it wins. */
export function drivenLines({ lines }: GeoFile): FileShape[] {
  const tracks = lines.filter(({ isRoutePoints }) => !isRoutePoints);
  return tracks.length > 0 ? tracks : lines;
}

/** Lines that touch end to start make one, in the file's order wherever that fits. */
export function joinLines(shapes: readonly FileShape[]): FilePoint[] {
  const [first, ...others] = shapes.map(({ points }) => points);
  if (!first) throw new FileRefusal('The file holds no route or track.');
  if (shapes.length > MAX_LINES)
    throw new FileRefusal(`The file holds over ${MAX_LINES} lines. Export one route.`);
  const chain = [first];
  const left = new Set(others);
  while (left.size > 0) {
    const next = [...left].find((line) => gapM(chain.at(-1)!, line) <= TOUCHING_M);
    const previous = least(left, (line) => gapM(line, chain[0]!))!;
    if (next) chain.push(next);
    else if (gapM(previous, chain[0]!) <= TOUCHING_M) chain.unshift(previous);
    else throw new FileRefusal(`The file holds ${shapes.length} lines that do not join. Export one route.`);
    left.delete(next ?? previous);
  }
  return chain.flat();
}

/** The pace while moving, if the times are those of a drive. */
function speedOf(steps: readonly { metres: number; seconds: number }[]): number {
  const moving = steps.filter(({ metres, seconds }) => seconds > 0 && metres / seconds >= MOVING_M_PER_S);
  const speed = sum(moving, ({ metres }) => metres) / sum(moving, ({ seconds }) => seconds);
  return speed >= DRIVING_M_PER_S.slowest && speed <= DRIVING_M_PER_S.fastest ? speed : USUAL_M_PER_S;
}

export function routeThrough(points: Line): Route {
  const steps = pairs(points, (from, to) => ({
    metres: distanceM(from, to),
    seconds: (to.t - from.t) / 1000,
  }));
  if (sum(steps, ({ metres }) => metres) > MAX_ROUTE_M) throw new FileRefusal(ROUTE_TOO_LONG);
  const path = points.filter((_, index) => steps[index - 1]?.metres !== 0).map(toPosition);
  const route = plainRoute({
    source: 'file',
    geometry: encodePath(path),
    distanceM: 0,
    durationS: 0,
  });
  route.distanceM = lineOf(route).lengthM;
  route.durationS = route.distanceM / speedOf(steps);
  if (route.distanceM === 0) throw new FileRefusal('The line has no length.');
  return route;
}
