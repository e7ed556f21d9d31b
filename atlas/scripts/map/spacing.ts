import Flatbush from 'flatbush';

import type { Position } from '@/lib/geo/point';
import { project } from '@/lib/tiles/mercator';

const LAST_ZOOM = 11;

/**
 * Raises each `minZoom` to the first zoom at which no label already shown lies within `spacing` points, and drops
 * labels that never find room. Earlier labels go first, so a village shows early where it has no rival.
 */
export function spaceOut<T extends { position: Position; minZoom: number }>(
  labels: T[],
  spacing: number,
): T[] {
  if (labels.length === 0) return [];
  const points = labels.map(({ position }) => project(position, 0));
  const index = new Flatbush(points.length);
  for (const { x, y } of points) index.add(x, y);
  index.finish();

  const shown = new Map<number, T>();
  for (let zoom = 0; zoom <= LAST_ZOOM; zoom++) {
    labels.forEach((label, at) => {
      if (shown.has(at) || label.minZoom > zoom) return;
      const { x, y } = points[at]!;
      const rivals = index.neighbors(x, y, 1, spacing / 2 ** zoom, (other) => shown.has(other));
      if (rivals.length === 0) shown.set(at, { ...label, minZoom: zoom });
    });
  }
  return [...shown.values()];
}
