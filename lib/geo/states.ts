import type { FeatureCollection, Geometry } from 'geojson';
import { feature } from 'topojson-client';

import { METRES_PER_DEGREE, RADIANS, type LatLon } from './point';
import {
  distanceToEdgeM,
  edgesOf,
  enclosingState,
  facesAbroad,
  followsRioGrande,
  type Edge,
  type StatesTopology,
} from './stateEdges';
import { spokenStateName } from './stateNames';

type StateOutlines = FeatureCollection<Geometry, { name: string }>;

export interface StateAtlas {
  /** The enclosing state, or the nearest one just off a coast. Null abroad, at sea and on the banks of the Rio Grande. */
  stateAt(point: LatLon): string | null;
  /** Infinity when no state or national border lies within 3 km. */
  borderDistanceM(point: LatLon): number;
  outlines(): StateOutlines;
}

const BORDER_REACH_M = 3000;
/** The outlines are simplified, so beaches, capes and islets often fall outside them. */
const COAST_REACH_M = 5000;
/** The outline cuts across the river's loops, and so takes in riverside parts of Mexico. */
const RIVER_DOUBT_M = 750;
const REACH_DEGREES = COAST_REACH_M / METRES_PER_DEGREE;
const TILES_PER_DEGREE = 4;

interface Tile {
  /** Every edge within reach of any point of the tile. */
  edges: Edge[];
  river: Edge[];
  /** The one answer for a tile that no edge comes near. */
  state: string | null;
}

/** A row of tiles. Rows and tiles are filled on first use, so there is no long indexing step. */
interface Band {
  edges: Edge[];
  tiles: Map<number, Tile>;
}

function edgesAcross(edges: readonly Edge[], axis: 0 | 1, tileIndex: number, margin: number): Edge[] {
  const low = tileIndex / TILES_PER_DEGREE - margin;
  const high = (tileIndex + 1) / TILES_PER_DEGREE + margin;
  return edges.filter(
    (edge) =>
      (edge.from[axis] >= low || edge.to[axis] >= low) && (edge.from[axis] <= high || edge.to[axis] <= high),
  );
}

function coastalState(point: LatLon, edges: readonly Edge[]): string | null {
  let state: string | null = null;
  let nearestM = COAST_REACH_M;
  for (const edge of edges) {
    const awayM = distanceToEdgeM(point, edge);
    if (awayM > COAST_REACH_M) continue;
    if (facesAbroad(edge)) return null;
    if (awayM > nearestM) continue;
    nearestM = awayM;
    state = edge.states[0] ?? null;
  }
  return state;
}

function createStateAtlas(topology: StatesTopology): StateAtlas {
  for (const state of topology.objects.states.geometries) {
    const properties = state.properties as { name: string };
    properties.name = spokenStateName(properties.name);
  }
  const allEdges = edgesOf(topology);
  const bands = new Map<number, Band>();
  let outlines: StateOutlines | undefined;

  function bandAt({ lat }: LatLon): Band {
    const row = Math.floor(lat * TILES_PER_DEGREE);
    let band = bands.get(row);
    if (!band) {
      band = { edges: edgesAcross(allEdges, 1, row, REACH_DEGREES), tiles: new Map() };
      bands.set(row, band);
    }
    return band;
  }

  function tileAt(point: LatLon): Tile {
    const band = bandAt(point);
    const column = Math.floor(point.lon * TILES_PER_DEGREE);
    let tile = band.tiles.get(column);
    if (!tile) {
      const polewardLat = Math.min(89, Math.abs(point.lat) + 1 / TILES_PER_DEGREE);
      const edges = edgesAcross(band.edges, 0, column, REACH_DEGREES / Math.cos(polewardLat * RADIANS));
      const state = edges.length === 0 ? enclosingState(point, band.edges) : null;
      tile = { edges, river: edges.filter(followsRioGrande), state };
      band.tiles.set(column, tile);
    }
    return tile;
  }

  return {
    stateAt(point) {
      const tile = tileAt(point);
      if (tile.edges.length === 0) return tile.state;
      if (tile.river.some((edge) => distanceToEdgeM(point, edge) < RIVER_DOUBT_M)) return null;
      return enclosingState(point, bandAt(point).edges) ?? coastalState(point, tile.edges);
    },

    borderDistanceM(point) {
      let nearestM = Infinity;
      for (const edge of tileAt(point).edges) {
        const awayM = distanceToEdgeM(point, edge);
        if (awayM > BORDER_REACH_M || awayM >= nearestM) continue;
        if (edge.states.length > 1 || facesAbroad(edge)) nearestM = awayM;
      }
      return nearestM;
    },

    outlines: () => (outlines ??= feature(topology, topology.objects.states)),
  };
}

let atlas: StateAtlas | undefined;

export async function loadStateAtlas(): Promise<StateAtlas> {
  // Required here to keep the outlines out of the app's launch.
  return (atlas ??= createStateAtlas(require('us-atlas/states-10m.json') as StatesTopology));
}
