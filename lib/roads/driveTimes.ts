import { least, max } from 'd3-array';

import { mapInSlices } from '@/lib/time/slices';

import { distanceM, type LatLon } from '../geo/point';
import { accessRoads, accessTravel, localTravel } from './access';
import { wayInTree } from './fastest';
import type { Graph } from './graph';
import { search, seedsOf } from './search';
import { snapPoint } from './snap';
import { gapTravel, roundTravel, totalTravel } from './travel';
import type { RoadDrive, RoadOptions } from './types';
import { travelOf } from './way';
import { sideTripWeights } from './weights';

/** The search allows this long for going round the Grand Canyon, on top of the straight line at a crawl. */
const WAY_ROUND_S = 5 * 3600;
const CRAWL_MPS = 45 / 3.6;

export async function findDriveTimes(
  graph: Graph,
  from: LatLon,
  places: readonly LatLon[],
  { month, signal }: RoadOptions,
): Promise<(RoadDrive | null)[]> {
  const start = snapPoint(graph, from, month);
  const farthestM = max(await mapInSlices(places, signal, (place) => distanceM(from, place)));
  if (!start || farthestM === undefined) return places.map(() => null);
  const network = { graph, weights: sideTripWeights(graph, month), signal };
  const tree = await search(network, {
    sources: seedsOf(network, start),
    limit: WAY_ROUND_S + farthestM / CRAWL_MPS,
  });

  return mapInSlices(places, signal, (place) => {
    const roads = accessRoads(graph, place);
    const drives = roads.flatMap((road) => {
      const way = wayInTree(network, tree, start, road);
      if (!way || (network.weights[road.edge] === Infinity && road.edge !== start.edge)) return [];
      const access = accessTravel(road.overlandM, graph.flags[road.edge]!);
      return { ...totalTravel(gapTravel(start.gapM), travelOf(graph, way), access), gapM: road.gapM };
    });
    const gapM = roads[0]?.gapM;
    const local = gapM !== undefined && localTravel(graph, from, place, start.gapM + gapM);
    const best = least(local ? [...drives, { ...local, gapM }] : drives, (drive) => drive.durationS);
    return best ? { ...roundTravel(best), gapM: Math.round(best.gapM) } : null;
  });
}
