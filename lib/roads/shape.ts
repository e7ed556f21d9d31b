import { bisectLeft, bisectRight } from 'd3-array';

import { METRES_PER_DEGREE, RADIANS, type LatLon, type Position } from '../geo/point';
import { SHAPE_UNITS, type Graph } from './graph';

/** The point of an edge that is nearest to some other point, `gapM` away. */
export interface Snap extends LatLon {
  edge: number;
  /** Of the edge's length. */
  fraction: number;
  gapM: number;
}

const { sqrt, cos } = Math;

export function edgeShape({ nodes, ends, firstShape, shapes }: Graph, edge: number): Position[] {
  const first = ends[edge * 2]! * 2;
  const last = ends[edge * 2 + 1]! * 2;
  let x = nodes[first]!;
  let y = nodes[first + 1]!;
  const shape: Position[] = [[x / SHAPE_UNITS, y / SHAPE_UNITS]];
  for (let at = firstShape[edge]!, end = firstShape[edge + 1]!; at < end; at += 2) {
    x += shapes[at]!;
    y += shapes[at + 1]!;
    shape.push([x / SHAPE_UNITS, y / SHAPE_UNITS]);
  }
  shape.push([nodes[last]! / SHAPE_UNITS, nodes[last + 1]! / SHAPE_UNITS]);
  return shape;
}

/** The part of an edge from one fraction of its length to another, in that direction. */
export function edgePart(graph: Graph, edge: number, from: number, to: number): Position[] {
  if (from > to) return edgePart(graph, edge, to, from).reverse();
  const shape = edgeShape(graph, edge);
  if (from === 0 && to === 1) return shape;
  const squeeze = cos(shape[0]![1] * RADIANS);
  const along = [0];
  for (let index = 1; index < shape.length; index++) {
    const dx = (shape[index]![0] - shape[index - 1]![0]) * squeeze;
    const dy = shape[index]![1] - shape[index - 1]![1];
    along.push(along[index - 1]! + sqrt(dx * dx + dy * dy));
  }
  const length = along[along.length - 1]!;
  return slicePath(shape, along, from * length, to * length);
}

/** The position at a distance along a path. `along` holds each vertex's distance. */
export function positionAlong(path: readonly Position[], along: number[], distance: number): Position {
  const after = bisectRight(along, distance, 1, path.length - 1);
  const t = Math.min(
    1,
    Math.max(0, (distance - along[after - 1]!) / (along[after]! - along[after - 1]!) || 0),
  );
  const from = path[after - 1]!;
  const to = path[after]!;
  return t === 1 ? to : [from[0] + t * (to[0] - from[0]), from[1] + t * (to[1] - from[1])];
}

/** The part of a path between two distances, in that direction. */
export function slicePath(path: readonly Position[], along: number[], from: number, to: number): Position[] {
  if (from > to) return slicePath(path, along, to, from).reverse();
  const inner = path.slice(bisectRight(along, from), bisectLeft(along, to));
  return [positionAlong(path, along, from)].concat(inner, [positionAlong(path, along, to)]);
}

/** Reads the packed shape in place, since this runs several times for each of thousands of places. */
export function snapToEdge({ nodes, ends, firstShape, shapes }: Graph, edge: number, point: LatLon): Snap {
  const first = ends[edge * 2]! * 2;
  const last = ends[edge * 2 + 1]! * 2;
  const squeeze = cos((nodes[first + 1]! / SHAPE_UNITS) * RADIANS);
  const originX = point.lon * SHAPE_UNITS;
  const originY = point.lat * SHAPE_UNITS;
  let x = (nodes[first]! - originX) * squeeze;
  let y = nodes[first + 1]! - originY;
  let length = 0;
  let best = Infinity;
  let bestX = 0;
  let bestY = 0;
  let bestAlong = 0;
  for (let at = firstShape[edge]!, end = firstShape[edge + 1]!; at <= end; at += 2) {
    const dx = at < end ? shapes[at]! * squeeze : (nodes[last]! - originX) * squeeze - x;
    const dy = at < end ? shapes[at + 1]! : nodes[last + 1]! - originY - y;
    const span = dx * dx + dy * dy;
    const ahead = -x * dx - y * dy;
    const t = ahead <= 0 ? 0 : ahead >= span ? 1 : ahead / span;
    const nearX = x + t * dx;
    const nearY = y + t * dy;
    const step = sqrt(span);
    if (nearX * nearX + nearY * nearY < best) {
      best = nearX * nearX + nearY * nearY;
      bestX = nearX;
      bestY = nearY;
      bestAlong = length + t * step;
    }
    length += step;
    x += dx;
    y += dy;
  }
  return {
    edge,
    fraction: length > 0 ? bestAlong / length : 0,
    gapM: (sqrt(best) / SHAPE_UNITS) * METRES_PER_DEGREE,
    lat: point.lat + bestY / SHAPE_UNITS,
    lon: point.lon + bestX / squeeze / SHAPE_UNITS,
  };
}
