import type { Position } from '../geo/point';
import { Flag, hasFlag, type Graph } from './graph';
import type { Tree } from './search';
import { edgePart, type Snap } from './shape';
import type { Travel } from './travel';

/** A drive along an edge, from one fraction of its length to another. */
export interface Step {
  edge: number;
  from: number;
  to: number;
}

/** A drive on the graph. */
export type Way = Step[];

export const reversed = (way: Way): Way =>
  way.map(({ edge, from, to }) => ({ edge, from: to, to: from })).reverse();

/** Along one edge. It is empty where there is nothing to drive. */
export const alongEdge = (edge: number, from: number, to: number): Way =>
  from === to ? [] : [{ edge, from, to }];

/** From a point to one end of its edge. */
export const toEnd = (graph: Graph, { edge, fraction }: Snap, node: number): Way =>
  alongEdge(edge, fraction, graph.ends[edge * 2] === node ? 0 : 1);

/** The tree's way to a node, and the source that it begins at. */
export function branchTo({ ends }: Graph, { arcTo }: Tree, node: number): { source: number; way: Way } {
  const way: Way = [];
  let source = node;
  for (let arc = arcTo[source]!; arc >= 0; arc = arcTo[source]!) {
    way.push({ edge: arc >> 1, from: arc & 1, to: 1 - (arc & 1) });
    source = ends[arc]!;
  }
  return { source, way: way.reverse() };
}

/** The way to a node in a tree that was grown from `start`. */
export function wayToNode(graph: Graph, tree: Tree, start: Snap, node: number): Way {
  const { source, way } = branchTo(graph, tree, node);
  return toEnd(graph, start, source).concat(way);
}

/** Adds up a figure that is given by edge. */
export function sumOver(way: Way, byEdge: ArrayLike<number>): number {
  let total = 0;
  for (let index = 0; index < way.length; index++) {
    const { edge, from, to } = way[index]!;
    total += byEdge[edge]! * (to > from ? to - from : from - to);
  }
  return total;
}

export const travelOf = (graph: Graph, way: Way): Travel => ({
  distanceM: sumOver(way, graph.metres),
  durationS: sumOver(way, graph.seconds),
});

export const stepM = (graph: Graph, { edge, from, to }: Step) => graph.metres[edge]! * Math.abs(to - from);

export const edgesOf = (way: Way) => new Set(way.map((step) => step.edge));

export const stepsOn = (way: Way, edges: ReadonlySet<number>): Way =>
  way.filter((step) => edges.has(step.edge));

/** True for a way with a spur or a loop, even one that closes on a bridge. */
export function meetsItself(graph: Graph, way: Way): boolean {
  const junctions = way
    .filter(
      ({ edge, to }) => Number.isInteger(to) && !hasFlag(graph, edge, Flag.ramp) && graph.metres[edge]! > 30,
    )
    .map(({ edge, to }) => graph.ends[edge * 2 + to]! * 2)
    .map((at) => graph.nodes[at]! * 1e6 + graph.nodes[at + 1]!);
  return new Set(junctions).size < junctions.length || edgesOf(way).size < way.length;
}

/** Joins paths end to end, leaving out each position that repeats the one before. */
export function joinPaths(paths: readonly (readonly Position[])[]): Position[] {
  const joined: Position[] = [];
  let last: Position | undefined;
  for (const path of paths) {
    for (let index = 0; index < path.length; index++) {
      const position = path[index]!;
      if (!last || last[0] !== position[0] || last[1] !== position[1]) joined.push((last = position));
    }
  }
  return joined;
}

export const pathOf = (graph: Graph, way: Way): Position[] =>
  joinPaths(way.map(({ edge, from, to }) => edgePart(graph, edge, from, to)));
