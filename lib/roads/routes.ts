import { pairs } from 'd3-array';

import { encodePathInSlices } from '@/lib/geo/polyline';
import { yieldIfDue } from '@/lib/time/slices';

import { distanceM, toPosition, type LatLon } from '../geo/point';
import { fastestWay } from './fastest';
import type { Graph } from './graph';
import { chooseOthers, findFastest, type Choice } from './routeChoice';
import type { Snap } from './shape';
import { snapTogether } from './snap';
import { roadFactsOf, sceneryOf } from './summary';
import { gapTravel, roundTravel, totalTravel } from './travel';
import { MAX_VIAS, type RoadOptions, type AtlasRoute, type RouteOptions, type SeasonalRoad } from './types';
import { pathOf, travelOf, type Way } from './way';
import { allYearWeights, monthWeights } from './weights';

const SAME_PLACE_M = 1000;

/** The closed roads that the fastest way would take if all were open. */
async function closuresInTheWay(
  graph: Graph,
  snaps: Snap[],
  { month, signal }: RoadOptions,
): Promise<SeasonalRoad[]> {
  const network = { graph, weights: allYearWeights(graph), signal };
  let way: Way = [];
  for (const [from, to] of pairs(snaps)) way = way.concat((await fastestWay(network, from, to)) ?? []);
  return sceneryOf(graph, way, month).closures;
}

export async function findRoutes(
  graph: Graph,
  points: readonly LatLon[],
  options: RouteOptions,
): Promise<AtlasRoute[]> {
  if (points.length < 2) throw new RangeError('A route needs a start and a destination');
  if (points.length > MAX_VIAS + 2) throw new RangeError(`A route takes at most ${MAX_VIAS} vias`);
  const { month, signal } = options;
  const snaps = await snapTogether(graph, points, options);
  if (!snaps) return [];

  const vias = snaps.slice(1, -1);
  const weights = monthWeights(
    graph,
    month,
    vias.map(({ edge }) => graph.season[edge]!),
  );
  const isRoundTrip = distanceM(points[0]!, points[points.length - 1]!) < SAME_PLACE_M;
  const network = { graph, weights, signal };
  const trip = await findFastest(network, snaps, isRoundTrip);
  if (!trip) return [];
  const inTheWay = await closuresInTheWay(graph, snaps, options);
  // The gap to a via is driven there and back.
  const gaps = [...snaps, ...vias].map(({ gapM }) => gapTravel(gapM));

  const routeOf = async ({ way, kind, isScenic }: Choice): Promise<AtlasRoute> => {
    const path = pathOf(graph, way);
    await yieldIfDue(signal);
    const scenery = sceneryOf(graph, way, month);
    return {
      source: 'atlas',
      geometry: await encodePathInSlices(path.length > 1 ? path : snaps.map(toPosition), signal),
      ...roundTravel(totalTravel(travelOf(graph, way), ...gaps)),
      ...roadFactsOf(graph, way),
      ...scenery,
      startGapM: Math.round(snaps[0]!.gapM),
      destinationGapM: Math.round(snaps[snaps.length - 1]!.gapM),
      viaGapsM: vias.map(({ gapM }) => Math.round(gapM)),
      kind,
      isScenic,
      avoidedClosures: inTheWay.filter(({ name }) => !scenery.closures.some((used) => used.name === name)),
    };
  };

  const fastest = await routeOf({ way: trip.fastest, kind: 'fastest', isScenic: false });
  options.onFastest?.(fastest);
  const { others, isFastestScenic } = await chooseOthers(network, trip);
  const routes = [{ ...fastest, isScenic: isFastestScenic }];
  for (const choice of others) routes.push(await routeOf(choice));
  return routes;
}
