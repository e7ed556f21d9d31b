import { range, sort } from 'd3-array';

import { LANDMARK_UNIT_S, type Graph } from './graph';
import type { Snap } from './shape';

/**
 * A lower bound of the cost from any node to `to`: no way between two points is cheaper than the difference
 * of their costs from a landmark. It reads the four landmarks that say most about this drive.
 * `scale` is the least fraction of its all-year weight that any edge costs.
 */
export function landmarkEstimate(graph: Graph, from: Snap, to: Snap, scale = 1): (node: number) => number {
  const { landmarks, nodeCount, ends } = graph;
  const costAt = (costs: Uint16Array, { edge, fraction }: Snap) =>
    costs[ends[edge * 2]!]! * (1 - fraction) + costs[ends[edge * 2 + 1]!]! * fraction;
  const ranked = sort(
    range(0, landmarks.length, nodeCount).map((start) => landmarks.subarray(start, start + nodeCount)),
    (costs) => -Math.abs(costAt(costs, from) - costAt(costs, to)),
  );
  const [a, b, c, d] = [ranked[0]!, ranked[1]!, ranked[2]!, ranked[3]!];
  const goalOf = (costs: Uint16Array) => Math.round(costAt(costs, to));
  const [goalA, goalB, goalC, goalD] = [goalOf(a), goalOf(b), goalOf(c), goalOf(d)];
  const unit = LANDMARK_UNIT_S * scale;
  // Unrolled and in whole numbers, since with no JIT each call and each fraction costs.
  return (node) => {
    let most = a[node]! - goalA;
    if (most < 0) most = -most;
    let next = b[node]! - goalB;
    if (next < 0) next = -next;
    if (next > most) most = next;
    next = c[node]! - goalC;
    if (next < 0) next = -next;
    if (next > most) most = next;
    next = d[node]! - goalD;
    if (next < 0) next = -next;
    // One unit less makes up for rounding the goal.
    return ((next > most ? next : most) - 1) * unit;
  };
}
