import { distanceM, type LatLon } from '@/lib/geo/point';

import { hasAltitude } from './fixes';
import type { Fix, SeaLevel } from './types';

/** Sea level changes by well under a metre over this distance. */
const SAME_SEA_LEVEL_M = 3000;

/** The height of the sea above the ellipsoid. The first call in each runtime is slow. */
export type Geoid = (point: LatLon) => number;

/**
 * Both phone systems give the background task heights above the ellipsoid; trail signs use sea level.
 * The geoid is asked only when the hike has left the place where it was last asked.
 */
export function toSeaLevel(fixes: readonly Fix[], known: SeaLevel | null, geoid: Geoid) {
  let seaLevel = known;
  const converted = fixes.map((fix) => {
    if (!hasAltitude(fix)) return fix;
    if (!seaLevel || distanceM(seaLevel, fix) > SAME_SEA_LEVEL_M) {
      seaLevel = { lat: fix.lat, lon: fix.lon, heightM: geoid(fix) };
    }
    return { ...fix, altM: fix.altM - seaLevel.heightM };
  });
  return { fixes: converted, seaLevel };
}
