import { least, sum } from 'd3-array';

import { mapInSlices } from '@/lib/time/slices';

import type { LatLon } from '../geo/point';
import type { Graph } from './graph';
import { nearestRoad } from './nearby';
import type { Snap } from './shape';
import type { RoadOptions } from './types';
import { overlandM } from './water';
import { isClosed } from './weights';

const FARTHEST_ROAD_M = 60_000;
/** An island this near a road may have a bridge that the atlas lacks. */
const LONGEST_CAUSEWAY_M = 8000;
const CAUSEWAY_HANDICAP_M = 25_000;
/** A town at the foot of a closed pass is not on the pass. */
const CLOSED_HANDICAP_M = 1500;

const componentOf = (graph: Graph, { edge }: Snap) => graph.component[graph.ends[edge * 2]!]!;

/** Where a drive from or to a point meets the roads, if need be those of one component. */
export function snapPoint(graph: Graph, point: LatLon, month: number, component?: number): Snap | null {
  return nearestRoad(graph, point, FARTHEST_ROAD_M, (snap) => {
    if (component !== undefined && componentOf(graph, snap) !== component) return Infinity;
    const byLandM = overlandM(graph, snap, point);
    const roundM = byLandM > FARTHEST_ROAD_M ? Infinity : Math.max(0, byLandM - snap.gapM);
    const waterM = snap.gapM <= LONGEST_CAUSEWAY_M ? Math.min(roundM, CAUSEWAY_HANDICAP_M) : roundM;
    return waterM + (isClosed(graph, graph.season[snap.edge]!, month) ? CLOSED_HANDICAP_M : 0);
  });
}

/** Snaps all the points to roads that are joined, so that a stray piece of road captures none of them. */
export async function snapTogether(
  graph: Graph,
  points: readonly LatLon[],
  { month, signal }: RoadOptions,
): Promise<Snap[] | null> {
  const nearest = await mapInSlices(points, signal, (point) => snapPoint(graph, point, month));
  if (!nearest.every((snap) => snap !== null)) return null;
  const components = new Set(nearest.map((snap) => componentOf(graph, snap)));
  if (components.size === 1) return nearest;
  const choices: Snap[][] = [];
  for (const component of components) {
    const snaps = await mapInSlices(points, signal, (point) => snapPoint(graph, point, month, component));
    if (snaps.every((snap) => snap !== null)) choices.push(snaps);
  }
  return least(choices, (snaps) => sum(snaps, (snap) => snap.gapM)) ?? null;
}
