import { searchPlaces, type SearchOptions } from '@/lib/discovery/search';
import { boundsAround } from '@/lib/geo/bounds';
import { METRES_PER_MILE, RADIANS, toPosition, type LatLon, type Position } from '@/lib/geo/point';
import { createRouteLine } from '@/lib/geo/routeLine';

const COMPASS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;

/** The search of a route that is one point long. Unlike a Quest, it lists every place. */
export const searchAround = (centre: LatLon, options: Omit<SearchOptions, 'line' | 'cap'>) =>
  searchPlaces({ ...options, line: createRouteLine([toPosition(centre)]), cap: Infinity });

export function compassDirection(from: LatLon, to: LatLon) {
  const [fromLat, toLat, east] = [from.lat * RADIANS, to.lat * RADIANS, (to.lon - from.lon) * RADIANS];
  const bearing = Math.atan2(
    Math.sin(east) * Math.cos(toLat),
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(east),
  );
  return COMPASS.at(Math.round(bearing / (Math.PI / 4)))!;
}

/** The south-west and north-east corners of the box that holds the range. */
export function cornersAround(centre: LatLon, rangeMiles: number): Position[] {
  const [west, south, east, north] = boundsAround(centre, rangeMiles * METRES_PER_MILE);
  return [
    [west, south],
    [east, north],
  ];
}
