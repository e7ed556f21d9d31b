import type { MeasuredPlace } from '@/lib/discovery/types';
import type { LatLon } from '@/lib/geo/point';
import type { RouteLine } from '@/lib/geo/routeLine';
import type { PlaceService } from '@/lib/places/types';

import type { Detour } from './types';

const MIN_WINDOW_M = 15_000;

/** The extra driving to `target`, leaving the route well before the place and joining it well after. */
export async function askDetour(
  places: PlaceService,
  line: RouteLine,
  place: MeasuredPlace,
  target: LatLon,
): Promise<Detour | undefined> {
  const windowM = Math.max(MIN_WINDOW_M, 2 * place.offRouteM);
  const before = line.pointAt(place.alongRouteM - windowM);
  const after = line.pointAt(place.alongRouteM + windowM);
  const [through] = await places.routes([before, target, after]);
  const [direct] = await places.routes([before, after]);
  if (!through || !direct) return undefined;
  return {
    distanceM: Math.max(0, through.distanceM - direct.distanceM),
    durationS: Math.max(0, through.durationS - direct.durationS),
  };
}
