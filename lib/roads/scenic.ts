import { greatest, sort } from 'd3-array';

import { mapInSlices, yieldIfDue } from '@/lib/time/slices';

import { findChoices, type Choices } from './alternatives';
import { BEST_SCENERY, type Graph } from './graph';
import type { Network } from './search';
import type { Snap } from './shape';
import { meetsItself, stepM, sumOver, type Way } from './way';
import { scenicWeights } from './weights';

/** Tried in turn, until the cheapest way fits the time. */
const DISCOUNTS = [0.85, 0.6, 0.35];
/** Each added hour has to bring this much of the best scenery. */
const SCENERY_M_PER_HOUR = 11_000;
const MOST_SLACK_S = 3600;
const PLATEAUS_TRIED = 8;

/** The longest that a scenic route may take. */
export const scenicBudgetS = (fastestS: number) => 1.5 * fastestS + 3600;

/** The length of the best kind of scenic road that a way is worth. */
export function sceneryM(graph: Graph, way: Way): number {
  let total = 0;
  for (const step of way) {
    const scenery = graph.scenery[step.edge]!;
    if (scenery > 0) total += (stepM(graph, step) * scenery) / BEST_SCENERY;
  }
  return total;
}

const worth = (scenicM: number, seconds: number) => scenicM - (seconds / 3600) * SCENERY_M_PER_HOUR;

/** The nodes of the plateaus whose ways promise most within the time. */
async function promisingNodes(graph: Graph, choices: Choices, budgetS: number): Promise<number[]> {
  const byEdge = new Uint32Array(graph.edgeCount);
  for (const edge of graph.scenicEdges)
    byEdge[edge] = (graph.metres[edge]! * graph.scenery[edge]!) / BEST_SCENERY;
  const scenicM = await choices.totalsThrough(byEdge);
  const timeS = await choices.totalsThrough(graph.seconds);
  const nodes = choices.plateaus.map(({ node }) => node).filter((node) => timeS(node) <= budgetS);
  return sort(nodes, (node) => -worth(scenicM(node), timeS(node))).slice(0, PLATEAUS_TRIED);
}

/** The most scenic way found that takes at most `budgetS`. Scenery on `seen` edges does not count again. */
export async function scenicWay(
  network: Network,
  [from, to]: [Snap, Snap],
  plain: Way[],
  budgetS: number,
  seen: ReadonlySet<number>,
): Promise<Way> {
  const { signal } = network;
  const scenery = network.graph.scenery.slice();
  for (const edge of seen) scenery[edge] = 0;
  const graph = { ...network.graph, scenery };
  const fits = (way: Way) => sumOver(way, graph.seconds) <= budgetS;
  const ways = plain.filter(fits);
  for (const discount of DISCOUNTS) {
    const weights = scenicWeights(graph, network.weights, discount);
    await yieldIfDue(signal);
    const slack = Math.min(MOST_SLACK_S, budgetS / 4);
    const choices = await findChoices({ graph, weights, signal }, from, to, slack, 1 - discount);
    if (!choices) break;
    await mapInSlices(await promisingNodes(graph, choices, budgetS), signal, (node) => {
      const way = choices.wayThrough(node);
      if (fits(way) && !meetsItself(graph, way)) ways.push(way);
    });
    if (fits(choices.best)) {
      if (!meetsItself(graph, choices.best)) ways.push(choices.best);
      break;
    }
  }
  return greatest(ways, (way) => worth(sceneryM(graph, way), sumOver(way, graph.seconds))) ?? plain[0]!;
}
