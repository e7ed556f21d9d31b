import { boundsOf } from '@/lib/geo/bounds';
import { toPosition, type Position } from '@/lib/geo/point';
import { isInsideOutline } from '@/lib/geo/ray';
import type { Feature } from '@/lib/places/types';

import { isMarkedOpen } from './closures';

/** A test for what lies inside one closed area. */
export function closedArea(outline: Position[][]): (feature: Feature) => boolean {
  const [west, south, east, north] = boundsOf(outline.flat());

  const isInside = ([lon, lat]: Position) =>
    lon >= west && lon <= east && lat >= south && lat <= north && isInsideOutline({ lat, lon }, outline);

  // A forest or a lake that only borders the area stays.
  return (feature) =>
    isInside(toPosition(feature)) &&
    !isMarkedOpen(feature.tags) &&
    (feature.lines ?? []).every((line) => line.every(isInside));
}
