import { group, pairs } from 'd3-array';
import Flatbush from 'flatbush';
import simplify from 'simplify-js';

import { boundsAround, boundsOf } from '@/lib/geo/bounds';
import { distanceM, METRES_PER_DEGREE, RADIANS, toLatLon, type Position } from '@/lib/geo/point';

import type { Road, RoadLine } from './source';

const SIMPLIFY_M = 40;
const LOOSE_END_M = 500;
const WIDE_GAP_M = 2000;
/** A cut this near a vertex moves to it, which saves a tiny edge. */
const SAME_VERTEX_M = 25;

interface Segment {
  line: RoadLine;
  from: Position;
  to: Position;
  cuts: Position[];
}

/** Equal for positions within about a metre. */
export const keyOf = ([lon, lat]: Position) => Math.round((lon + 180) * 1e5) * 1e7 + Math.round(lat * 1e5);
export const endsOf = ({ path }: RoadLine): [Position, Position] => [path[0]!, path.at(-1)!];
export const metresBetween = (a: Position, b: Position) => distanceM(toLatLon(a), toLatLon(b));

function countKeys(paths: Position[][]): Map<number, number> {
  const counts = new Map<number, number>();
  for (const path of paths) for (const key of path.map(keyOf)) counts.set(key, (counts.get(key) ?? 0) + 1);
  return counts;
}

function splitAtSharedVertices(lines: RoadLine[], alsoAt: Position[] = []): RoadLine[] {
  const paths = lines.map(({ path }) =>
    path.filter((at, index) => !index || keyOf(at) !== keyOf(path[index - 1]!)),
  );
  const uses = countKeys([...paths, alsoAt]);
  return paths.flatMap((path, line) => {
    const breaks = [...path.keys()].filter(
      (index) => index === 0 || index === path.length - 1 || uses.get(keyOf(path[index]!))! > 1,
    );
    return pairs(breaks).map(([from, to]) => ({ road: lines[line]!.road, path: path.slice(from, to + 1) }));
  });
}

function simplified({ road, path }: RoadLine): RoadLine {
  const squeeze = Math.cos(path[0]![1] * RADIANS);
  const points = path.map((position) => ({ x: position[0] * squeeze, y: position[1], position }));
  const kept = simplify(points, SIMPLIFY_M / METRES_PER_DEGREE, true) as typeof points;
  return { road, path: kept.map((point) => point.position) };
}

function pointOn({ from, to }: Segment, t: number): Position {
  const point: Position = [from[0] + t * (to[0] - from[0]), from[1] + t * (to[1] - from[1])];
  return [from, to].find((vertex) => metresBetween(vertex, point) < SAME_VERTEX_M) ?? point;
}

/** The fraction of a segment at which it is nearest to a position. */
function project({ from, to }: Segment, [lon, lat]: Position): number {
  const squeeze = Math.cos(lat * RADIANS) ** 2;
  const [dx, dy] = [to[0] - from[0], to[1] - from[1]];
  const t = ((lon - from[0]) * dx * squeeze + (lat - from[1]) * dy) / (dx * dx * squeeze + dy * dy);
  return Math.min(1, Math.max(0, t || 0));
}

function crossingOf(a: Segment, b: Segment): Position | null {
  const side = ({ from, to }: Segment, [x, y]: Position) =>
    (to[0] - from[0]) * (y - from[1]) - (to[1] - from[1]) * (x - from[0]);
  const [before, after] = [side(b, a.from), side(b, a.to)];
  if (before * after >= 0 || side(a, b.from) * side(a, b.to) >= 0) return null;
  return pointOn(a, before / (before - after));
}

/** Collects cuts in the lines' segments, then splits the lines at them. */
function createCutter(lines: RoadLine[]) {
  const segments = lines.flatMap((line) =>
    pairs(line.path).map(([from, to]): Segment => ({ line, from, to, cuts: [] })),
  );
  const index = new Flatbush(segments.length);
  for (const { from, to } of segments) index.add(...boundsOf([from, to]));
  index.finish();
  return {
    segments,
    touching: ({ from, to }: Segment) => index.search(...boundsOf([from, to])).map((id) => segments[id]!),
    /** The nearest first. */
    near: (position: Position, withinM: number) =>
      index
        .search(...boundsAround(toLatLon(position), withinM))
        .map((id) => {
          const point = pointOn(segments[id]!, project(segments[id]!, position));
          return { segment: segments[id]!, point, gapM: metresBetween(position, point) };
        })
        .filter(({ gapM }) => gapM <= withinM)
        .sort((a, b) => a.gapM - b.gapM),
    split(links: RoadLine[] = []) {
      const cutLines = [...group(segments, (segment) => segment.line)].map(([{ road, path }, parts]) => ({
        road,
        path: [
          path[0]!,
          ...parts.flatMap((part) => [
            ...part.cuts.sort((a, b) => project(part, a) - project(part, b)),
            part.to,
          ]),
        ],
      }));
      return splitAtSharedVertices(
        [...cutLines, ...links],
        segments.flatMap((segment) => segment.cuts),
      );
    },
  };
}

/** Ferries stop short of their piers, each state was drawn apart, and some numbered roads lack a piece. */
function widestGapM(loose: Road, other: Road): number {
  const isSameRoad = loose.name !== '' && loose.name === other.name;
  const isDrawnLoosely = loose.kind === 'ferry' || loose.state === 'PR';
  return isSameRoad || isDrawnLoosely || loose.state !== other.state ? WIDE_GAP_M : LOOSE_END_M;
}

/** Lines that meet only at their ends: split where they touch or cross, with loose ends tied to a road nearby. */
export function joinAtJunctions(source: RoadLine[]): RoadLine[] {
  const lines = splitAtSharedVertices(source).map(simplified);
  const cutter = createCutter(lines);
  for (const a of cutter.segments) {
    if (a.line.road.kind === 'ferry') continue;
    for (const b of cutter.touching(a)) {
      if (keyOf(a.from) >= keyOf(b.from) || a.line === b.line || b.line.road.kind === 'ferry') continue;
      const crossing = crossingOf(a, b);
      if (crossing) for (const { cuts } of [a, b]) cuts.push(crossing);
    }
  }
  const degrees = countKeys(lines.map(endsOf));
  const links = lines.flatMap((line) =>
    endsOf(line).flatMap((end, side, ends) => {
      if (degrees.get(keyOf(end))! > 1) return [];
      const tie = cutter.near(end, WIDE_GAP_M).find(({ segment: { line: other }, point, gapM }) => {
        // A stub is not tied back to the road that it leaves.
        if (other === line || metresBetween(ends[1 - side]!, point) <= gapM) return false;
        return gapM <= widestGapM(line.road, other.road);
      });
      tie?.segment.cuts.push(tie.point);
      return tie ? [{ road: line.road, path: [end, tie.point] }] : [];
    }),
  );
  return cutter.split(links);
}

/** Splits the nearest line at each position, so that a listed road can end between two junctions. */
export function splitNear(lines: RoadLine[], positions: Position[], withinM: number): RoadLine[] {
  const cutter = createCutter(lines);
  for (const position of positions) {
    const nearest = cutter.near(position, withinM).find(({ segment }) => segment.line.road.kind !== 'ferry');
    nearest?.segment.cuts.push(nearest.point);
  }
  return cutter.split();
}
