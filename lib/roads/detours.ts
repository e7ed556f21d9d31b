import { mapInSlices } from '@/lib/time/slices';

import type { LatLon } from '../geo/point';
import { Flag, hasFlag } from './graph';
import type { SideRoads } from './sideRoads';
import { roundTravel } from './travel';
import type { RoadDetour } from './types';
import { addedBy, findVisit } from './visit';

export function findDetours(sideRoads: SideRoads, places: readonly LatLon[]): Promise<(RoadDetour | null)[]> {
  return mapInSlices(places, sideRoads.signal, (place) => {
    const visit = findVisit(sideRoads, place);
    if (!visit) return null;
    const added = addedBy(visit);
    const firstStep = visit.approaches[0]!.way.find(({ edge }) => !hasFlag(sideRoads.graph, edge, Flag.ramp));
    return {
      ...roundTravel(added),
      gapM: Math.round(visit.gapM),
      leavesAtM: Math.min(added.leave.alongM, sideRoads.line.lengthM),
      sideRoad: firstStep?.edge ?? null,
    };
  });
}
