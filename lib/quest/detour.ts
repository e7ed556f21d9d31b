import type { MeasuredPlace } from '@/lib/discovery/types';
import type { LatLon } from '@/lib/geo/point';
import type { RouteLine } from '@/lib/geo/routeLine';
import type { PlaceService } from '@/lib/places/types';
import type { RoadDrive } from '@/lib/roads/types';

const MIN_WINDOW_M = 15_000;

export interface RoadTravel extends RoadDrive {
  source: 'atlas' | 'osm';
  hasFerry?: boolean;
}

/**
 * The extra driving to `target` by the route server, leaving the route well before the place and joining it
 * well after. Null when the server finds no road.
 */
export async function askDetour(
  places: Pick<PlaceService, 'routes'>,
  line: RouteLine,
  place: MeasuredPlace,
  target: LatLon,
  signal?: AbortSignal,
): Promise<RoadTravel | null> {
  const windowM = Math.max(MIN_WINDOW_M, 2 * place.offRouteM);
  const before = line.pointAt(place.alongRouteM - windowM);
  const after = line.pointAt(place.alongRouteM + windowM);
  const [through] = await places.routes([before, target, after], signal);
  const [direct] = await places.routes([before, after], signal);
  if (!through || !direct) return null;
  return {
    source: 'osm',
    distanceM: Math.max(0, through.distanceM - direct.distanceM),
    durationS: Math.max(0, through.durationS - direct.durationS),
    gapM: through.viaGapsM[0] ?? 0,
    hasFerry: through.hasFerry && !direct.hasFerry,
  };
}
