import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { pairs } from 'd3-array';
import { z } from 'zod';

import type { LatLon } from '@/lib/geo/point';
import { wayInTree } from '@/lib/roads/fastest';
import { textOf, type Graph } from '@/lib/roads/graph';
import { nearestRoad } from '@/lib/roads/nearby';
import { search, seedsOf } from '@/lib/roads/search';
import type { Snap } from '@/lib/roads/shape';
import type { Way } from '@/lib/roads/way';

export const LIST_SNAP_M = 10_000;
/** Between two points the join is the shortest way, but the roads that the points lie on count for less. */
const OTHER_ROAD_FACTOR = 2;

export interface ListedRoad {
  name: string;
  states: string;
  points: LatLon[];
}

const text = z.string().trim().min(1);
const wholeNumber = (most: number) => z.coerce.number().int().min(1).max(most);
const point = z
  .string()
  .regex(/^\d+(\.\d+)?,-\d+(\.\d+)?$/, 'A point is lat,lon')
  .transform((pair) => ({ lat: Number(pair.split(',')[0]), lon: Number(pair.split(',')[1]) }));
const pointList = text.transform((list) => list.split(/\s+/)).pipe(z.array(point).min(2));

const scenicRow = z
  .tuple([text, text, wholeNumber(3), pointList])
  .transform(([name, states, tier, points]) => ({ name, states, tier, points }));
const seasonalRow = z
  .tuple([text, text, wholeNumber(12), wholeNumber(12), pointList])
  .transform(([name, states, fromMonth, toMonth, points]) => ({ name, states, fromMonth, toMonth, points }));

const timedRow = z
  .tuple([text, text, wholeNumber(80), pointList])
  .transform(([name, states, mph, points]) => ({ name, states, mph, points }));
const addedRow = z
  .tuple([text, z.string(), z.enum(['road', 'ferry']), wholeNumber(600), pointList])
  .transform(([, name, kind, minutes, points]) => ({ name, isFerry: kind === 'ferry', minutes, points }));

function readList<Row>(path: string, schema: z.ZodType<Row>): Row[] {
  return readFileSync(path, 'utf8')
    .split('\n')
    .flatMap((line, index) => {
      if (!line.trim() || line.startsWith('#')) return [];
      const row = schema.safeParse(line.split('|'));
      if (!row.success) throw new Error(`${path}:${index + 1}: ${z.prettifyError(row.error)}`);
      return [row.data];
    });
}

export const readRoadLists = () => ({
  scenic: readList('atlas/scenic-roads.txt', scenicRow),
  seasonal: readList('atlas/seasonal-roads.txt', seasonalRow),
  timed: readList('atlas/timed-roads.txt', timedRow),
  added: readList('atlas/added-roads.txt', addedRow),
});

export type RoadLists = ReturnType<typeof readRoadLists>;

/** Stored in the graph, so that a test can tell when the lists have changed since it was built. */
export const digestOf = (lists: RoadLists) =>
  Uint8Array.from(createHash('sha256').update(JSON.stringify(lists)).digest());

export const numberOf = (graph: Graph, edge: number) => textOf(graph, graph.roadName[edge]!) || 'unnumbered';

/** Joins a listed road's points along the graph. */
export async function traceRoad(
  graph: Graph,
  { name, points }: ListedRoad,
): Promise<{ snaps: Snap[]; way: Way }> {
  const snaps = points.map((at) => {
    const snap = nearestRoad(graph, at, LIST_SNAP_M);
    if (!snap) throw new Error(`${name}: no road is near ${at.lat},${at.lon}`);
    return snap;
  });
  const way: Way = [];
  const { roadName, metres, edgeCount } = graph;
  const network = { graph, weights: new Float32Array(edgeCount) };
  for (const [from, to] of pairs(snaps)) {
    const [first, second] = [roadName[from.edge], roadName[to.edge]];
    for (let edge = 0; edge < edgeCount; edge++) {
      const isOwn = roadName[edge] === first || roadName[edge] === second;
      network.weights[edge] = metres[edge]! * (isOwn ? 1 : OTHER_ROAD_FACTOR);
    }
    const tree = await search(network, { sources: seedsOf(network, from), goal: seedsOf(network, to) });
    const part = wayInTree(network, tree, from, to);
    if (!part) throw new Error(`${name}: no road leads to point ${snaps.indexOf(to) + 1}`);
    way.push(...part);
  }
  return { snaps, way };
}
