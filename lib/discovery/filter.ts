import { METRES_PER_MILE } from '@/lib/geo/point';
import { CATEGORIES, type Category } from '@/lib/places/types';

import { SEGMENTS, type Discovery, type Scope, type Segment, type Stretch } from './types';

const UNKNOWN_STATE = 'Unknown';

export type Sort = 'closest' | 'route' | 'best';

export interface Filter {
  segment: Segment | null;
  /** A state's name or `UNKNOWN_STATE`. */
  state: string | null;
}

export const NO_FILTER: Filter = { segment: null, state: null };

export function segmentAt(alongM: number, routeDistanceM: number): Segment {
  if (alongM * 3 < routeDistanceM) return 'first';
  return alongM * 3 <= routeDistanceM * 2 ? 'middle' : 'last';
}

export function stretchOf(segment: Segment, routeDistanceM: number): Stretch {
  const third = SEGMENTS.indexOf(segment);
  return [(routeDistanceM * third) / 3, (routeDistanceM * (third + 1)) / 3];
}

export const isInScope = (
  place: Pick<Discovery, 'offRouteM' | 'category'>,
  { rangeMiles, categories }: Scope,
) => place.offRouteM <= rangeMiles * METRES_PER_MILE && categories.includes(place.category);

export const stateOf = ({ state }: Pick<Discovery, 'state'>) => state ?? UNKNOWN_STATE;

export const applyFilter = (places: readonly Discovery[], { segment, state }: Filter) =>
  places.filter((place) => (!segment || place.segment === segment) && (!state || stateOf(place) === state));

const ORDERS: Record<Sort, (a: Discovery, b: Discovery) => number> = {
  closest: (a, b) => a.offRouteM - b.offRouteM,
  route: (a, b) => a.alongRouteM - b.alongRouteM || a.offRouteM - b.offRouteM,
  best: (a, b) => b.score - a.score,
};

export const sortPlaces = (places: readonly Discovery[], sort: Sort) =>
  [...places].sort((a, b) => ORDERS[sort](a, b) || (a.id < b.id ? -1 : 1));

/** In driving order, "Unknown" last. */
export function countByState(places: readonly Discovery[]): { state: string; count: number }[] {
  const counts = new Map<string, number>();
  for (const place of sortPlaces(places, 'route'))
    counts.set(stateOf(place), (counts.get(stateOf(place)) ?? 0) + 1);
  return [...counts]
    .map(([state, count]) => ({ state, count }))
    .sort((a, b) => Number(a.state === UNKNOWN_STATE) - Number(b.state === UNKNOWN_STATE));
}

export function countByCategory(places: readonly { category: Category }[]): Record<Category, number> {
  const counts = Object.fromEntries(CATEGORIES.map((category) => [category, 0])) as Record<Category, number>;
  for (const { category } of places) counts[category]++;
  return counts;
}
