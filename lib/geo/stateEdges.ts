import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

import { isOnFrontier } from './frontiers';
import { METRES_PER_DEGREE, RADIANS, type LatLon, type Position } from './point';
import { crossesEastOf } from './ray';

export type StatesTopology = Topology<{ states: GeometryCollection<{ name: string }> }>;

/** One straight piece of an outline. */
export interface Edge {
  from: Position;
  to: Position;
  /** Two on a border between states, else one. */
  states: string[];
}

export function edgesOf(topology: StatesTopology): Edge[] {
  const statesByArc = topology.arcs.map((): string[] => []);
  for (const state of topology.objects.states.geometries) {
    if (state.type !== 'Polygon' && state.type !== 'MultiPolygon') continue;
    const { name } = state.properties as { name: string };
    for (const arc of state.arcs.flat(2)) statesByArc[arc < 0 ? ~arc : arc]?.push(name);
  }

  const arcs = feature(topology, { type: 'MultiLineString', arcs: statesByArc.map((_, arc) => [arc]) });
  const lines = arcs.geometry.coordinates as Position[][];
  const edges: Edge[] = [];
  statesByArc.forEach((states, arc) => {
    let from: Position | undefined;
    for (const to of lines[arc] ?? []) {
      if (from) edges.push({ from, to, states });
      from = to;
    }
  });
  return edges;
}

export const facesAbroad = ({ from, to, states }: Edge): boolean =>
  states.length === 1 && isOnFrontier((from[0] + to[0]) / 2, (from[1] + to[1]) / 2);

export const followsRioGrande = (edge: Edge): boolean => edge.states[0] === 'Texas' && facesAbroad(edge);

/** Flat-earth distance, within 0.1% over the few kilometres that it is used for. */
export function distanceToEdgeM({ lat, lon }: LatLon, { from, to }: Edge): number {
  const shrink = Math.cos(lat * RADIANS);
  const x = (from[0] - lon) * shrink;
  const y = from[1] - lat;
  const dx = (to[0] - from[0]) * shrink;
  const dy = to[1] - from[1];
  const share = Math.max(0, Math.min(1, -(x * dx + y * dy) / (dx * dx + dy * dy || 1)));
  return Math.hypot(x + share * dx, y + share * dy) * METRES_PER_DEGREE;
}

/** The state whose outline a ray going east crosses an odd number of times. */
export function enclosingState(point: LatLon, edgesAtLatitude: readonly Edge[]): string | null {
  const inside = new Set<string>();
  for (const { from, to, states } of edgesAtLatitude) {
    if (!crossesEastOf(point, from, to)) continue;
    for (const state of states) if (!inside.delete(state)) inside.add(state);
  }
  return [...inside][0] ?? null;
}
