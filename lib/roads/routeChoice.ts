import { least, pairs, sort, sum } from 'd3-array';

import { yieldIfDue } from '@/lib/time/slices';

import { alternativeWays, isNearCopy } from './alternatives';
import type { Graph } from './graph';
import { sceneryM, scenicBudgetS, scenicWay } from './scenic';
import type { Network } from './search';
import type { Snap } from './shape';
import { MAX_ROUTES, type RoadRoute } from './types';
import { edgesOf, stepsOn, sumOver, type Way } from './way';

export interface Choice extends Pick<RoadRoute, 'kind' | 'isScenic'> {
  way: Way;
}

/** A scenic route is offered if it beats the fastest's scenery by this length and by this share. */
const CLEARLY_BETTER = { metres: 8000, share: 0.25 };
/** A fastest route with this much scenery for its length is itself scenic. */
const SCENIC_SHARE = 0.2;
/** What a road costs on top, as a share of its time, when a round trip has driven it already. */
const REPEAT_PENALTY = 0.6;
/** The same, when another card offers it. */
const OFFERED_PENALTY = 0.6;

/** Picks one way for each leg, paying extra for roads that this round trip or the `offered` routes already use. */
function joinLegs({ graph, weights }: Network, legs: Way[][], isRoundTrip: boolean, offered: Way = []): Way {
  const offeredEdges = edgesOf(offered);
  return legs.reduce<Way>((soFar, ways) => {
    const driven = edgesOf(isRoundTrip ? soFar : []);
    const price = (way: Way) =>
      sumOver(way, weights) +
      REPEAT_PENALTY * sumOver(stepsOn(way, driven), graph.seconds) +
      OFFERED_PENALTY * sumOver(stepsOn(way, offeredEdges), graph.seconds);
    return soFar.concat(least(ways, price)!);
  }, []);
}

/** A road that is driven twice is seen once. */
const distinctSceneryM = (graph: Graph, way: Way) =>
  sceneryM(graph, [...new Map(way.map((step) => [`${step.edge} ${step.from + step.to}`, step])).values()]);

async function scenicRoute(
  network: Network,
  snaps: Snap[],
  legs: Way[][],
  fastest: Way,
): Promise<Way | null> {
  const { graph } = network;
  const leastS = legs.map((ways) => sumOver(ways[0]!, graph.seconds));
  let leftS = scenicBudgetS(sumOver(fastest, graph.seconds));
  const chosen: Way[] = legs.map(() => []);
  // Short legs choose first, so that a long one does not go out of its way for the scenery beside them.
  const order = sort(legs.keys(), (leg) => leastS[leg]);
  for (const [turn, leg] of order.entries()) {
    // Each leg gets its share of the time that the others have left.
    const budgetS = (leftS * leastS[leg]!) / sum(order.slice(turn), (other) => leastS[other]) || 0;
    const ends: [Snap, Snap] = [snaps[leg]!, snaps[leg + 1]!];
    chosen[leg] = await scenicWay(network, ends, legs[leg]!, budgetS, edgesOf(chosen.flat()));
    leftS -= sumOver(chosen[leg], graph.seconds);
  }
  const way = chosen.flat();
  const plainM = distinctSceneryM(graph, fastest);
  const gainM = distinctSceneryM(graph, way) - plainM;
  return gainM >= Math.max(CLEARLY_BETTER.metres, CLEARLY_BETTER.share * plainM) ? way : null;
}

/** A trip, with the few ways that each of its legs could take. */
interface Trip {
  snaps: Snap[];
  isRoundTrip: boolean;
  legs: Way[][];
  fastest: Way;
}

/** Null when roads do not join the points. */
export async function findFastest(
  network: Network,
  snaps: Snap[],
  isRoundTrip: boolean,
): Promise<Trip | null> {
  const legs: Way[][] = [];
  for (const [from, to] of pairs(snaps)) legs.push(await alternativeWays(network, from, to));
  if (legs.some((ways) => ways.length === 0)) return null;
  return { snaps, isRoundTrip, legs, fastest: joinLegs(network, legs, isRoundTrip) };
}

/** Up to two ways beside the fastest, in order of time: a scenic one if any is better, and others. */
export async function chooseOthers(network: Network, { snaps, isRoundTrip, legs, fastest }: Trip) {
  const { graph } = network;
  const secondsOf = (way: Way) => sumOver(way, graph.seconds);
  // A way can be quicker than the fastest only by what that one avoids, such as gravel or Canada.
  const isSlower = (way: Way) => secondsOf(way) >= secondsOf(fastest);
  const others: Choice[] = [];
  const scenic = await scenicRoute(network, snaps, legs, fastest);
  if (scenic && isSlower(scenic)) others.push({ way: scenic, kind: 'scenic', isScenic: true });
  const isFastestScenic =
    others.length === 0 && sceneryM(graph, fastest) > SCENIC_SHARE * sumOver(fastest, graph.metres);

  while (others.length < MAX_ROUTES - 1) {
    await yieldIfDue(network.signal);
    const offered = [fastest, ...others.map(({ way }) => way)];
    const isNew = (way: Way) => isSlower(way) && !offered.some((other) => isNearCopy(graph, way, other));
    const way = (legs.length === 1 ? legs[0]! : [joinLegs(network, legs, isRoundTrip, offered.flat())]).find(
      isNew,
    );
    if (!way) break;
    others.push({ way, kind: 'other', isScenic: false });
  }
  return { others: sort(others, ({ way }) => secondsOf(way)), isFastestScenic };
}
