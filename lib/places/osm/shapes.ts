import simplify from 'simplify-js';

import type { LatLon, Position } from '@/lib/geo/point';
import { forEachInSlices } from '@/lib/time/slices';

import { idOf, middleOf, type Element, type Geometry } from './elements';
import { MEMBERS_TAG } from './queries';

/** About 30 m, well under the tenth of a mile that distances are shown in. */
const TOLERANCE_DEGREES = 0.0003;

const toMetre = (degrees: number) => Math.round(degrees * 1e5) / 1e5;

function unbrokenParts(geometry: Geometry): LatLon[][] {
  const parts: LatLon[][] = [[]];
  for (const point of geometry) {
    if (point) parts[parts.length - 1]?.push(point);
    else parts.push([]);
  }
  return parts.filter((part) => part.length > 1);
}

const linesOf = (geometry: Geometry): Position[][] =>
  unbrokenParts(geometry).map((part) => {
    const points = part.map(({ lat, lon }) => ({ x: lon, y: lat }));
    return simplify(points, TOLERANCE_DEGREES).map(({ x, y }): Position => [toMetre(x), toMetre(y)]);
  });

export interface Shape {
  lines: Position[][];
  /** Where to put the element when it has no lines. */
  middle: LatLon | null;
}

/** Each way is sent and simplified once, however many relations share it. */
export async function readShapes(elements: Element[]): Promise<(element: Element) => Shape> {
  const lines = new Map<string, Position[][]>();
  const nodes = new Map<string, LatLon | null>();
  await forEachInSlices(
    elements,
    (element) => {
      if (element.geometry) lines.set(idOf(element), linesOf(element.geometry));
      else if (element.type === 'node') nodes.set(idOf(element), middleOf(element));
    },
    'rows',
  );

  return (element) => {
    const members = element.tags[MEMBERS_TAG];
    if (members === undefined) return { lines: lines.get(idOf(element)) ?? [], middle: middleOf(element) };
    const parts = [...new Set(members.split(';'))];
    return {
      lines: parts.flatMap((id) => lines.get(id) ?? []),
      middle: middleOf(element) ?? parts.map((id) => nodes.get(id)).find(Boolean) ?? null,
    };
  };
}
