import { sort } from 'd3-array';

import { findIndexInSlices, mapInSlices } from '@/lib/time/slices';

import { wayInTree } from './fastest';
import type { Graph } from './graph';
import { landmarkEstimate } from './landmarks';
import { search, seedsOf, totalsAlong, type Network, type Tree } from './search';
import type { Snap } from './shape';
import { edgesOf, meetsItself, reversed, stepsOn, sumOver, wayToNode, type Way } from './way';
import { isShutIn } from './weights';

/**
 * A stretch on which the tree from the start and the tree from the destination agree. The way through a long
 * plateau is one that people really drive, since no part of it has a quicker way round.
 */
interface Plateau {
  node: number;
  cost: number;
  plateauCost: number;
}

export interface Choices {
  best: Way;
  plateaus: Plateau[];
  wayThrough(node: number): Way;
  /** Adds up a figure that is given by edge, for the ways through all nodes at once. It leaves out their two end edges. */
  totalsThrough(byEdge: ArrayLike<number>): Promise<(node: number) => number>;
}

/** Two routes that share more of their length than this are the same route. */
const MOST_SHARED = 0.7;
/** An alternative may cost this share more than the best, within these bounds. */
const SLACK = { share: 0.55, leastS: 480, mostS: 10_800 };
/** Where an alternative differs, it costs at most this many times the part that it replaces. */
const LONGEST_WAY_ROUND = 1.8;
/** Of the part that differs. */
const LEAST_PLATEAU = 0.12;
const PLATEAUS_TRIED = 24;
const ALTERNATIVES_KEPT = 3;

/** Every plateau whose way costs at most `slack` more than the best. `scale` is as for `landmarkEstimate`. */
export async function findChoices(
  network: Network,
  from: Snap,
  to: Snap,
  slack: number,
  scale = 1,
): Promise<Choices | null> {
  const { graph, weights, signal } = network;
  // A search towards a point behind a closed road would try the whole country before paying for that road.
  const isFlipped = isShutIn(graph, weights, to.edge);
  const [first, last] = isFlipped ? [to, from] : [from, to];
  const inOrder = (way: Way) => (isFlipped ? reversed(way) : way);
  const forward = await search(network, {
    sources: seedsOf(network, first),
    goal: seedsOf(network, last),
    estimate: landmarkEstimate(graph, first, last, scale),
    slack,
  });
  const best = wayInTree(network, forward, first, last);
  if (!best) return null;
  const backward = await search(network, {
    sources: seedsOf(network, last),
    limit: sumOver(best, weights) + slack + 1,
    // The first search gives exact costs, so this one visits only nodes that lie on a good way.
    estimate: (node) => (forward.isSettled[node] ? forward.cost[node]! : Infinity),
  });
  return {
    best: inOrder(best),
    plateaus: plateausOf(graph, forward, backward),
    wayThrough: (node) =>
      inOrder(
        wayToNode(graph, forward, first, node).concat(reversed(wayToNode(graph, backward, last, node))),
      ),
    async totalsThrough(byEdge) {
      const [out, back] = await mapInSlices([forward, backward], signal, (tree) =>
        totalsAlong(graph, tree, byEdge),
      );
      return (node) => out![node]! + back![node]!;
    },
  };
}

function plateausOf({ ends }: Graph, forward: Tree, backward: Tree): Plateau[] {
  const plateaus: Plateau[] = [];
  const [arcIn, arcOut] = [forward.arcTo, backward.arcTo];
  for (let index = 0; index < backward.settled.length; index++) {
    const node = backward.settled[index]!;
    const entry = arcIn[node]!;
    if (entry >= 0 && arcOut[ends[entry]!] === (entry ^ 1)) continue;
    let last = node;
    for (let arc = arcOut[last]!; arc >= 0 && arcIn[ends[arc]!] === (arc ^ 1); arc = arcOut[last]!)
      last = ends[arc]!;
    if (last === node) continue;
    const cost = forward.cost[node]! + backward.cost[node]!;
    plateaus.push({ node, cost, plateauCost: forward.cost[last]! - forward.cost[node]! });
  }
  return plateaus;
}

/** By the longer of the two, so that a ferry which cuts off a long way round counts as a route of its own. */
export const isNearCopy = ({ metres }: Graph, way: Way, other: Way) =>
  sumOver(stepsOn(way, edgesOf(other)), metres) >=
  MOST_SHARED * Math.max(sumOver(way, metres), sumOver(other, metres));

/** The cheapest way, then some others that really differ from it and from each other. */
export async function alternativeWays(network: Network, from: Snap, to: Snap): Promise<Way[]> {
  const { graph, weights } = network;
  const estimate = landmarkEstimate(graph, from, to);
  const roughS = Math.max(...seedsOf(network, from).map(({ node }) => estimate(node)));
  const slack = Math.min(SLACK.mostS, Math.max(SLACK.leastS, roughS * SLACK.share));
  const choices = await findChoices(network, from, to, roughS > 0 ? slack : SLACK.mostS);
  if (!choices) return [];

  const bestCost = sumOver(choices.best, weights);
  const mostCost = bestCost + Math.max(SLACK.leastS, SLACK.share * sumOver(choices.best, graph.seconds));
  const metresThrough = await choices.totalsThrough(graph.metres);
  let plateaus = sort(
    choices.plateaus.filter(
      ({ cost, plateauCost }) => cost <= mostCost && plateauCost > (cost - bestCost) / 4,
    ),
    ({ cost, plateauCost }) => cost - plateauCost / 2,
  );
  const kept = [choices.best];
  const bestEdges = edgesOf(choices.best);

  function isAlternative({ node, cost, plateauCost }: Plateau): boolean {
    const way = choices!.wayThrough(node);
    const sharedCost = sumOver(stepsOn(way, bestEdges), weights);
    const ownCost = cost - sharedCost;
    if (ownCost > LONGEST_WAY_ROUND * (bestCost - sharedCost) || plateauCost < LEAST_PLATEAU * ownCost)
      return false;
    return !meetsItself(graph, way) && !kept.some((other) => isNearCopy(graph, way, other));
  }

  while (kept.length <= ALTERNATIVES_KEPT && plateaus.length > 0) {
    // A city has hundreds of small variants of each way. They are dropped without being traced.
    const latest = kept[kept.length - 1]!;
    const latestM = sumOver(latest, graph.metres);
    const byEdge = new Uint32Array(graph.edgeCount);
    for (const { edge } of latest) byEdge[edge] = graph.metres[edge]!;
    const sharedM = await choices.totalsThrough(byEdge);
    plateaus = plateaus.filter(
      ({ node }) => sharedM(node) < MOST_SHARED * Math.max(latestM, metresThrough(node)),
    );
    const index = await findIndexInSlices(plateaus.slice(0, PLATEAUS_TRIED), network.signal, isAlternative);
    if (index < 0) break;
    kept.push(choices.wayThrough(plateaus[index]!.node));
    plateaus = plateaus.slice(index + 1);
  }
  return sort(kept, (way) => sumOver(way, weights));
}
