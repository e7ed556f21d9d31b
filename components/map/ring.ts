import { EARTH_RADIUS_M, RADIANS, type Position } from '@/lib/geo/point';

import type { MapRing } from './types';

const SIDES = 96;

/** A closed line at the ring's distance from its centre, clockwise from the north. */
export function ringOutline({ centre, radiusM }: MapRing): Position[] {
  const lat = centre.lat * RADIANS;
  const arc = radiusM / EARTH_RADIUS_M;
  return Array.from({ length: SIDES + 1 }, (_, side) => {
    const bearing = (2 * Math.PI * (side % SIDES)) / SIDES;
    const sinLat = Math.sin(lat) * Math.cos(arc) + Math.cos(lat) * Math.sin(arc) * Math.cos(bearing);
    const east = Math.atan2(
      Math.sin(bearing) * Math.sin(arc) * Math.cos(lat),
      Math.cos(arc) - Math.sin(lat) * sinLat,
    );
    return [centre.lon + east / RADIANS, Math.asin(sinLat) / RADIANS];
  });
}
