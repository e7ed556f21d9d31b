import { cumsum, pairs, range, sort } from 'd3-array';
import Flatbush from 'flatbush';

import { boundsOf } from '@/lib/geo/bounds';
import type { Position } from '@/lib/geo/point';
import { gridX, gridY, SHAPE_UNITS } from '@/lib/roads/graph';

import type { Edge } from './edges';

const LONGEST_STEP = 30_000;
export const UINT16_MAX = 65_535;

/** Where each list begins once they are laid end to end, and where the last one ends. */
export const offsetsOf = (lists: { length: number }[]) =>
  Uint32Array.from(cumsum([0, ...lists.map((list) => list.length)]));

/** A packed index of paths that are given in grid cells. */
export function boxesOf(paths: Position[][]): Uint8Array {
  const index = new Flatbush(paths.length, 10, Uint16Array);
  for (const [west, south, east, north] of paths.map(boundsOf)) {
    index.add(Math.floor(west), Math.floor(south), Math.ceil(east), Math.ceil(north));
  }
  index.finish();
  return new Uint8Array(index.data);
}

export const toGrid = ([lon, lat]: Position): Position => [gridX(lon), gridY(lat)];
const toUnits = ([lon, lat]: Position): Position => [
  Math.round(lon * SHAPE_UNITS),
  Math.round(lat * SHAPE_UNITS),
];

/** Z-order. Neighbours get near numbers, so the arrays compress well. */
function curveOrder(position: Position): number {
  const [x, y] = toGrid(position);
  return range(16).reduce((order, bit) => order + (((x >> bit) & 1) + 2 * ((y >> bit) & 1)) * 4 ** bit, 0);
}

/** The steps from an edge's first node to each inner vertex, each small enough for 16 bits. */
function stepsOf({ path }: Edge): number[] {
  const steps = pairs(path.map(toUnits)).flatMap(([a, b]) => {
    const whole = [b[0] - a[0], b[1] - a[1]];
    const parts = Math.ceil(Math.hypot(...whole) / LONGEST_STEP);
    return range(parts).map((part) =>
      whole.map((units) => Math.round((units * (part + 1)) / parts) - Math.round((units * part) / parts)),
    );
  });
  return steps.slice(0, -1).flat();
}

/** Numbers the connected pieces, the largest first. */
function componentsOf(arcsByNode: number[][], ends: Uint32Array): Uint16Array {
  const seen = new Set<number>();
  const pieces = range(arcsByNode.length).flatMap((start) => {
    if (seen.has(start)) return [];
    const piece = new Set([start]);
    for (const node of piece) {
      seen.add(node);
      for (const arc of arcsByNode[node]!) piece.add(ends[arc ^ 1]!);
    }
    return [piece];
  });
  const component = new Uint16Array(arcsByNode.length);
  sort(pieces, (piece) => -piece.size).forEach((piece, id) =>
    piece.forEach((node) => (component[node] = id)),
  );
  return component;
}

/** The arrays that hold the network itself, and each edge's name in their order. */
export function toNetworkSections(unordered: Edge[]) {
  const positions = new Map<number, Position>();
  for (const { ends, path } of unordered) positions.set(ends[0]!, path[0]!).set(ends[1]!, path.at(-1)!);
  const nodes = sort(positions, ([, position]) => curveOrder(position));
  const ids = new Map(nodes.map(([key], id) => [key, id]));
  const edges = sort(unordered, (edge) => ids.get(edge.ends[0]!));
  const ends = Uint32Array.from(edges.flatMap((edge) => edge.ends.map((key) => ids.get(key)!)));
  const arcsByNode = nodes.map((): number[] => []);
  ends.forEach((node, arc) => arcsByNode[node]!.push(arc));
  const shapes = edges.map(stepsOf);
  return {
    names: edges.map((edge) => edge.name),
    nodes: Int32Array.from(nodes.flatMap(([, position]) => toUnits(position))),
    firstArc: offsetsOf(arcsByNode),
    arcs: Uint32Array.from(arcsByNode.flat()),
    component: componentsOf(arcsByNode, ends),
    ends,
    metres: Uint32Array.from(edges, (edge) => Math.round(edge.metres)),
    seconds: Uint16Array.from(edges, (edge) => Math.min(UINT16_MAX, Math.max(1, Math.round(edge.seconds)))),
    flags: Uint16Array.from(edges, (edge) => edge.flags),
    firstShape: offsetsOf(shapes),
    shapes: Int16Array.from(shapes.flat()),
    edgeBoxes: boxesOf(edges.map((edge) => edge.path.map(toGrid))),
  };
}
