import { boundsOf } from '@/lib/geo/bounds';
import { toPosition, type Position } from '@/lib/geo/point';
import { crossesEastOf } from '@/lib/geo/ray';
import type { Feature } from '@/lib/places/types';

import { isMarkedOpen } from './closures';

/** A test for what lies inside one closed area. The pieces of its outline may come in any order. */
export function closedArea(outline: Position[][]): (feature: Feature) => boolean {
  const [west, south, east, north] = boundsOf(outline.flat());

  function isInside([lon, lat]: Position): boolean {
    if (lon < west || lon > east || lat < south || lat > north) return false;
    let crossings = 0;
    for (const line of outline) {
      for (let index = 1; index < line.length; index++) {
        if (crossesEastOf({ lat, lon }, line[index - 1]!, line[index]!)) crossings++;
      }
    }
    return crossings % 2 === 1;
  }

  // A forest or a lake that only borders the area stays.
  return (feature) =>
    isInside(toPosition(feature)) &&
    !isMarkedOpen(feature.tags) &&
    (feature.lines ?? []).every((line) => line.every(isInside));
}
