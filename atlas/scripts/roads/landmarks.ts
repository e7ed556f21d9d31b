import type { LatLon } from '@/lib/geo/point';
import { LANDMARK_UNIT_S, type Graph } from '@/lib/roads/graph';
import { nearestRoad } from '@/lib/roads/nearby';
import { search } from '@/lib/roads/search';
import { allYearWeights } from '@/lib/roads/weights';

import { UINT16_MAX } from './sections';

/** A landmark helps drives that head towards it or away from it, so they ring the lower 48. */
const LANDMARKS: LatLon[] = [
  { lat: 48.75, lon: -122.47 }, // Bellingham
  { lat: 32.72, lon: -117.16 }, // San Diego
  { lat: 25.93, lon: -97.49 }, // Brownsville
  { lat: 25.77, lon: -80.2 }, // Miami
  { lat: 35.91, lon: -75.6 }, // Nags Head
  { lat: 46.12, lon: -67.84 }, // Houlton
  { lat: 47.12, lon: -88.57 }, // Houghton
  { lat: 48.55, lon: -109.68 }, // Havre
];

/** Rounding each edge down, and not each sum, keeps the bounds consistent, so A* settles a node only once. */
export async function measureLandmarks(graph: Graph): Promise<Uint16Array> {
  const weights = allYearWeights(graph).map((weight) => Math.floor(weight / LANDMARK_UNIT_S));
  const table = new Uint16Array(LANDMARKS.length * graph.nodeCount);
  for (const [index, point] of LANDMARKS.entries()) {
    const node = graph.ends[nearestRoad(graph, point, 20_000)!.edge * 2]!;
    if (graph.component[node] !== 0) throw new Error(`Landmark ${index + 1} is cut off from the mainland`);
    const { cost } = await search({ graph, weights }, { sources: [{ node, cost: 0 }] });
    table.set(
      cost.map((units) => Math.min(units, UINT16_MAX)),
      index * graph.nodeCount,
    );
  }
  return table;
}
