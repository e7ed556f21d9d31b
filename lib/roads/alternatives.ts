import { sort } from 'd3-array';

import { wayInTree } from './fastest';
import type { Graph } from './graph';
import { landmarkEstimate } from './landmarks';
import { search, seedsOf, type Network, type Tree } from './search';
import type { Snap } from './shape';
import { mapInSlices } from './slices';
import { edgesOf, reversed, stepsOn, sumOver, wayToNode, type Way } from './way';

/**
 * A stretch on which the tree from the start and the tree from the destination agree. The way through a long
 * plateau is one that people really drive, since no part of it has a quicker way round.
 */
export interface Plateau {
  node: number;
  cost: number;
  plateauCost: number;
}

export interface Choices {
  best: Way;
  forward: Tree;
  backward: Tree;
  plateaus: Plateau[];
  wayThrough(node: number): Way;
}

/** Two routes that share more of their length than this are the same route. */
export const MOST_SHARED = 0.7;
/** An alternative may cost this share more than the best, within these bounds. */
const SLACK = { share: 0.45, leastS: 480, mostS: 9000 };
/** Where an alternative differs, it costs at most this many times the part that it replaces. */
const LONGEST_WAY_ROUND = 1.6;
/** Of the part that differs. */
const LEAST_PLATEAU = 0.12;
const PLATEAUS_TRIED = 24;
const ALTERNATIVES_KEPT = 4;

/** Every plateau whose way costs at most `slack` more than the best. `scale` is as for `landmarkEstimate`. */
export async function findChoices(
  network: Network,
  from: Snap,
  to: Snap,
  slack: number,
  scale = 1,
): Promise<Choices | null> {
  const { graph, weights } = network;
  const forward = await search(network, {
    sources: seedsOf(network, from),
    goal: seedsOf(network, to),
    estimate: landmarkEstimate(graph, from, to, scale),
    slack,
  });
  const best = wayInTree(network, forward, from, to);
  if (!best) return null;
  const backward = await search(network, {
    sources: seedsOf(network, to),
    limit: sumOver(best, weights) + slack + 1,
    // The first search gives exact costs, so this one visits only nodes that lie on a good way.
    estimate: (node) => (forward.isSettled[node] ? forward.cost[node]! : Infinity),
  });
  return {
    best,
    forward,
    backward,
    plateaus: plateausOf(graph, forward, backward),
    wayThrough: (node) =>
      wayToNode(graph, forward, from, node).concat(reversed(wayToNode(graph, backward, to, node))),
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

export const isNearCopy = (graph: Graph, way: Way, edges: ReadonlySet<number>) =>
  sumOver(stepsOn(way, edges), graph.metres) >= MOST_SHARED * sumOver(way, graph.metres);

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
  const kept = [{ way: choices.best, edges: edgesOf(choices.best) }];
  const promising = sort(
    choices.plateaus.filter(
      ({ cost, plateauCost }) => cost <= mostCost && plateauCost > (cost - bestCost) / 4,
    ),
    ({ cost, plateauCost }) => cost - plateauCost / 2,
  );
  await mapInSlices(promising.slice(0, PLATEAUS_TRIED), network.signal, ({ node, cost, plateauCost }) => {
    const way = choices.wayThrough(node);
    const sharedCost = sumOver(stepsOn(way, kept[0]!.edges), weights);
    const ownCost = cost - sharedCost;
    if (ownCost > LONGEST_WAY_ROUND * (bestCost - sharedCost) || plateauCost < LEAST_PLATEAU * ownCost)
      return;
    if (!kept.some(({ edges }) => isNearCopy(graph, way, edges))) kept.push({ way, edges: edgesOf(way) });
  });
  return kept.slice(0, ALTERNATIVES_KEPT + 1).map(({ way }) => way);
}
