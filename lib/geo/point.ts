import { greatest } from 'd3-array';

export interface LatLon {
  lat: number;
  lon: number;
}

/** `[lon, lat]`, as GeoJSON and the map take it. */
export type Position = [number, number];

export type Bounds = [west: number, south: number, east: number, north: number];

export const EARTH_RADIUS_M = 6_371_008.8;
export const METRES_PER_MILE = 1609.34;
export const RADIANS = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS;

export function distanceM(a: LatLon, b: LatLon): number {
  const north = Math.sin(((b.lat - a.lat) * RADIANS) / 2);
  const east = Math.sin(((b.lon - a.lon) * RADIANS) / 2);
  const haversine = north * north + Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS) * east * east;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** The direction in which to set off, in degrees clockwise from north, from -180 to 180. */
export function bearingTo(from: LatLon, to: LatLon): number {
  const [fromLat, toLat, east] = [from.lat * RADIANS, to.lat * RADIANS, (to.lon - from.lon) * RADIANS];
  const north = Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(east);
  return Math.atan2(Math.sin(east) * Math.cos(toLat), north) / RADIANS;
}

export const farthestFrom = <T extends LatLon>(origin: LatLon, points: readonly T[]) =>
  greatest(points, (point) => distanceM(origin, point));

export function wrapLon(lon: number): number {
  return lon >= -180 && lon <= 180 ? lon : ((((lon + 180) % 360) + 360) % 360) - 180;
}

export const toPosition = ({ lat, lon }: LatLon): Position => [lon, lat];
export const toLatLon = (position: Position): LatLon => ({ lat: position[1], lon: position[0] });
