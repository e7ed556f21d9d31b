import { METRES_PER_DEGREE, RADIANS, wrapLon, type Bounds, type LatLon, type Position } from './point';

export function boundsOf(positions: readonly Position[]): Bounds {
  const bounds: Bounds = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [lon, lat] of positions) {
    bounds[0] = Math.min(bounds[0], lon);
    bounds[1] = Math.min(bounds[1], lat);
    bounds[2] = Math.max(bounds[2], lon);
    bounds[3] = Math.max(bounds[3], lat);
  }
  return bounds;
}

/** Longitudes can run past ±180. */
export function boundsAround({ lat, lon }: LatLon, radiusM: number): Bounds {
  const north = radiusM / METRES_PER_DEGREE;
  const east = Math.min(179, north / Math.cos(lat * RADIANS));
  return [wrapLon(lon) - east, Math.max(-90, lat - north), wrapLon(lon) + east, Math.min(90, lat + north)];
}
