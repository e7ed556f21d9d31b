import FlatQueue from 'flatqueue';

import { yieldIfDue } from '@/lib/time/slices';

import type { Graph } from './graph';
import type { Snap } from './shape';
import type { Weights } from './weights';

/** What every search of one call shares. */
export interface Network {
  graph: Graph;
  weights: Weights;
  signal?: AbortSignal;
}

export interface Seed {
  node: number;
  cost: number;
}

/** The cheapest ways from the sources to the nodes that were settled. */
export interface Tree {
  cost: Float64Array;
  /** By node: the arc that reaches it, or -1 at a source. */
  arcTo: Int32Array;
  isSettled: Uint8Array;
  /** Each node comes after the one that it is reached from. */
  settled: number[];
}

interface Query {
  sources: readonly Seed[];
  /** The two ends of an edge, each with the cost of going on to the goal. */
  goal?: readonly [Seed, Seed];
  /** The search goes on until ways cost this much more than the best to the goal. */
  slack?: number;
  limit?: number;
  /** A consistent lower bound of the cost from a node to the goal. It makes this A*. */
  estimate?: (node: number) => number;
  /** Asked before a node takes a cheaper way, which it does if this agrees. */
  admits?: (node: number, from: number, edge: number) => boolean;
}

/** About 5 ms with no JIT. */
const NODES_PER_BATCH = 1000;

/** Both ends of a point's edge, with the cost between each and the point. */
export function seedsOf({ graph, weights }: Network, { edge, fraction }: Snap): [Seed, Seed] {
  // Whoever is on a barred road may still drive off it.
  const weight = weights[edge] === Infinity ? graph.seconds[edge]! : weights[edge]!;
  return [
    { node: graph.ends[edge * 2]!, cost: weight * fraction },
    { node: graph.ends[edge * 2 + 1]!, cost: weight * (1 - fraction) },
  ];
}

export async function search({ graph, weights, signal }: Network, query: Query): Promise<Tree> {
  const tree: Tree = {
    cost: new Float64Array(graph.nodeCount).fill(Infinity),
    arcTo: new Int32Array(graph.nodeCount),
    isSettled: new Uint8Array(graph.nodeCount),
    settled: [],
  };
  const queue = new FlatQueue();
  for (const { node, cost } of query.sources) {
    if (cost >= tree.cost[node]!) continue;
    tree.cost[node] = cost;
    tree.arcTo[node] = -1;
    queue.push(node, cost + (query.estimate?.(node) ?? 0));
  }
  let limit = Math.min(query.limit ?? Infinity, Number.MAX_VALUE);
  while (queue.length > 0) {
    limit = settleBatch(graph, weights, query, tree, queue, limit);
    await yieldIfDue(signal);
  }
  return tree;
}

/** Returns the limit, which falls once the goal is reached. Empties the queue when the search is over. */
function settleBatch(
  { firstArc, arcs, ends }: Graph,
  weights: Weights,
  { goal, slack = 0, estimate, admits }: Query,
  { cost, arcTo, isSettled, settled }: Tree,
  queue: FlatQueue,
  limit: number,
): number {
  const firstGoal = goal ? goal[0].node : -1;
  const secondGoal = goal ? goal[1].node : -1;
  for (let count = 0; count < NODES_PER_BATCH && queue.length > 0; count++) {
    if (queue.values[0]! > limit) {
      queue.clear();
      break;
    }
    const node = queue.pop()!;
    if (isSettled[node] === 1) continue;
    isSettled[node] = 1;
    settled.push(node);
    const here = cost[node]!;
    if (node === firstGoal || node === secondGoal) {
      limit = Math.min(limit, here + goal![node === firstGoal ? 0 : 1].cost + slack);
    }
    for (let at = firstArc[node]!, end = firstArc[node + 1]!; at < end; at++) {
      const arc = arcs[at]!;
      const next = ends[arc ^ 1]!;
      if (isSettled[next] === 1) continue;
      const there = here + weights[arc >> 1]!;
      if (there >= cost[next]!) continue;
      const priority = estimate ? there + estimate(next) : there;
      if (priority > limit || (admits && !admits(next, node, arc >> 1))) continue;
      cost[next] = there;
      arcTo[next] = arc;
      queue.push(next, priority);
    }
  }
  return limit;
}

/** By node: the total, along the tree's way to it, of a figure that is given by edge. */
export function totalsAlong({ ends, nodeCount }: Graph, { settled, arcTo }: Tree, byEdge: ArrayLike<number>) {
  const totals = new Uint32Array(nodeCount);
  for (let index = 0; index < settled.length; index++) {
    const node = settled[index]!;
    const arc = arcTo[node]!;
    if (arc >= 0) totals[node] = totals[ends[arc]!]! + byEdge[arc >> 1]!;
  }
  return totals;
}

/** The end of a point's edge by which the tree reaches the point most cheaply, with the whole cost. */
export function cheapestEnd(tree: Tree, ends: readonly [Seed, Seed]): Seed | null {
  const costBy = ({ node, cost }: Seed) => (tree.isSettled[node] ? tree.cost[node]! + cost : Infinity);
  const end = costBy(ends[0]) <= costBy(ends[1]) ? ends[0] : ends[1];
  return costBy(end) < Infinity ? { node: end.node, cost: costBy(end) } : null;
}
