import FlatQueue from 'flatqueue';

import { RADIANS, type Bounds, type LatLon } from '../geo/point';
import { CELL_M, Flag, gridX, gridY, type Graph } from './graph';
import { snapToEdge, type Snap } from './shape';

const FIRST_RADIUS_M = 4000;
/** Bounds the work for an island off a city, where every road is ruled out. */
const MOST_TRIED = 100;
const NO_STOPPING = Flag.ferry | Flag.ramp;

/**
 * Visits the nearest point of each road within `withinM`, the nearest first.
 * `visit` returns the distance beyond which it wants no more.
 */
export function visitRoadsNear(graph: Graph, point: LatLon, withinM: number, visit: (snap: Snap) => number) {
  const { flags, edgeIndex } = graph;
  const x = gridX(point.lon);
  const y = gridY(point.lat);
  const squeeze = Math.cos(point.lat * RADIANS);
  // An edge waits first by the distance to its box, then by its true distance.
  const queue = new FlatQueue<number | Snap>();
  let limitM = withinM;
  let searchedM = -1;
  let radiusM = 0;

  function enqueue(edge: number, west: number, south: number, east: number, north: number) {
    const dx = (x < west ? west - x : x > east ? x - east : 0) * squeeze;
    const dy = y < south ? south - y : y > north ? y - north : 0;
    const boxM = Math.sqrt(dx * dx + dy * dy) * CELL_M;
    if (boxM > searchedM && boxM <= radiusM && !(flags[edge]! & NO_STOPPING)) queue.push(edge, boxM);
    return false;
  }

  while (searchedM < limitM) {
    radiusM = Math.min(limitM, Math.max(FIRST_RADIUS_M, radiusM * 3));
    const cells = radiusM / CELL_M;
    edgeIndex.search(x - cells / squeeze, y - cells, x + cells / squeeze, y + cells, enqueue);
    searchedM = radiusM;
    while (queue.length > 0 && queue.peekValue()! <= Math.min(searchedM, limitM)) {
      const next = queue.pop()!;
      if (typeof next === 'number') {
        const snap = snapToEdge(graph, next, point);
        queue.push(snap, snap.gapM);
      } else limitM = Math.min(limitM, visit(next));
    }
  }
}

/** The road with the least gap, once `handicapM` is added to it. An infinite handicap rules a road out. */
export function nearestRoad(
  graph: Graph,
  point: LatLon,
  withinM: number,
  handicapM: (snap: Snap) => number = () => 0,
): Snap | null {
  let best: Snap | null = null;
  let bestM = Infinity;
  let tried = 0;
  visitRoadsNear(graph, point, withinM, (snap) => {
    const scoreM = snap.gapM + handicapM(snap);
    if (scoreM < bestM) [best, bestM] = [snap, scoreM];
    return ++tried < MOST_TRIED ? bestM : -1;
  });
  return best;
}

/** The edges whose boxes come within a few hundred metres of the bounds. */
export const edgesAround = ({ edgeIndex }: Graph, [west, south, east, north]: Bounds): number[] =>
  edgeIndex.search(gridX(west) - 2, gridY(south) - 1, gridX(east) + 2, gridY(north) + 1);
