import { greatest, group, groups, pairs, sum } from 'd3-array';

import type { Position } from '@/lib/geo/point';

import { endsOf, keyOf, metresBetween } from './junctions';
import type { Road, RoadLine } from './source';
import { openRoadKph } from './speeds';

const SHORTEST_LOOP_M = 1000;

export const lengthOf = (path: Position[]) => sum(pairs(path, metresBetween));

/** The lines that end at each junction, by its key. */
export function linesByJunction<Line extends RoadLine>(lines: Line[]): Map<number, Line[]> {
  const ends = lines.flatMap((line) => endsOf(line).map((end) => ({ key: keyOf(end), line })));
  return new Map([...group(ends, (end) => end.key)].map(([key, met]) => [key, met.map((end) => end.line)]));
}

function withoutDuplicates(lines: RoadLine[]): RoadLine[] {
  return groups(lines, ({ path }) => path.map(keyOf).sort().join()).map(([, same]) =>
    greatest(same, ({ road }) => openRoadKph(road))!,
  );
}

const isSameRoad = (a: Road, b: Road) =>
  (['name', 'kind', 'isDivided', 'isToll', 'isInCanada', 'kph'] as const).every(
    (field) => a[field] === b[field],
  );

/** Joins lines of one road that meet where no other does. */
function mergeRuns(lines: RoadLine[]): RoadLine[] {
  const junctions = linesByJunction(lines);
  const used = new Set<RoadLine>();
  function extend(road: Road, path: Position[]): Position[] {
    const key = keyOf(path.at(-1)!);
    const met = junctions.get(key)!;
    const next = met.length === 2 && met.find((line) => !used.has(line) && isSameRoad(line.road, road));
    if (!next) return path;
    used.add(next);
    const onward = keyOf(next.path[0]!) === key ? next.path : [...next.path].reverse();
    return extend(road, [...path, ...onward.slice(1)]);
  }
  return lines.flatMap((line) => {
    if (used.has(line)) return [];
    used.add(line);
    return { road: line.road, path: extend(line.road, [...extend(line.road, line.path)].reverse()) };
  });
}

/** The router needs an edge's two ends to differ. */
function openLoop(line: RoadLine): RoadLine[] {
  const { road, path } = line;
  if (keyOf(path[0]!) !== keyOf(path.at(-1)!)) return [line];
  if (lengthOf(path) < SHORTEST_LOOP_M) return [];
  const middle = path.length >> 1;
  return [path.slice(0, middle + 1), path.slice(middle)].map((half) => ({ road, path: half }));
}

export const tidy = (lines: RoadLine[]) => mergeRuns(withoutDuplicates(lines)).flatMap(openLoop);
