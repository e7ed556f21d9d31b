import { METRES_PER_DEGREE, RADIANS, wrapLon, type Bounds, type LatLon, type Position } from './point';

export function boundsOf(positions: readonly Position[]): Bounds {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  // No destructuring or calls in the loop: it runs over whole routes, with no JIT.
  for (let index = 0; index < positions.length; index++) {
    const lon = positions[index]![0];
    const lat = positions[index]![1];
    if (lon < west) west = lon;
    if (lon > east) east = lon;
    if (lat < south) south = lat;
    if (lat > north) north = lat;
  }
  return [west, south, east, north];
}

/** Longitudes can run past ±180. */
export function boundsAround({ lat, lon }: LatLon, radiusM: number): Bounds {
  const north = radiusM / METRES_PER_DEGREE;
  const east = Math.min(179, north / Math.cos(lat * RADIANS));
  return [wrapLon(lon) - east, Math.max(-90, lat - north), wrapLon(lon) + east, Math.min(90, lat + north)];
}

export const unionOf = (a: Bounds, b: Bounds): Bounds => [
  Math.min(a[0], b[0]),
  Math.min(a[1], b[1]),
  Math.max(a[2], b[2]),
  Math.max(a[3], b[3]),
];
