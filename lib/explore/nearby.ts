import { searchPlaces, type SearchOptions } from '@/lib/discovery/search';
import type { Discovery } from '@/lib/discovery/types';
import {
  METRES_PER_DEGREE,
  METRES_PER_MILE,
  RADIANS,
  toPosition,
  type LatLon,
  type Position,
} from '@/lib/geo/point';
import { createRouteLine } from '@/lib/geo/routeLine';
import { CATEGORIES, type Category } from '@/lib/places/types';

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

export function countByCategory(places: readonly Discovery[]): Record<Category, number> {
  const counts = Object.fromEntries(CATEGORIES.map((category) => [category, 0])) as Record<Category, number>;
  for (const { category } of places) counts[category]++;
  return counts;
}

/** The south-west and north-east corners of the box that holds the range. */
export function cornersAround({ lat, lon }: LatLon, rangeMiles: number): Position[] {
  const north = (rangeMiles * METRES_PER_MILE) / METRES_PER_DEGREE;
  const east = Math.min(180, north / Math.cos(lat * RADIANS));
  return [
    [lon - east, lat - north],
    [lon + east, lat + north],
  ];
}
