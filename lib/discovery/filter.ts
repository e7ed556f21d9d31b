import { METRES_PER_MILE } from '@/lib/geo/point';
import { CATEGORIES, type Category } from '@/lib/places/types';

import {
  RANGES,
  SEGMENTS,
  type Discovery,
  type Filter,
  type RangeMiles,
  type Scope,
  type Segment,
  type Stretch,
} from './types';

export const UNKNOWN_STATE = 'Unknown';

export type Sort = 'closest' | 'route' | 'detour' | 'best';

export const NO_FILTER: Filter = {
  segment: null,
  stretch: null,
  state: null,
  categories: null,
  name: '',
  under: null,
};

export const isFiltering = ({ name, ...choices }: Filter) =>
  name.trim() !== '' || Object.values(choices).some((choice) => choice !== null);

/** While all show, one tap shows a category alone. Turning the last one off shows all again. */
export function toggleCategory(chosen: Filter['categories'], category: Category): Filter['categories'] {
  const next = chosen?.includes(category)
    ? chosen.filter((one) => one !== category)
    : [...(chosen ?? []), category];
  return next.length > 0 ? next : null;
}

export function segmentAt(alongM: number, routeDistanceM: number): Segment {
  if (alongM * 3 < routeDistanceM) return 'first';
  return alongM * 3 <= routeDistanceM * 2 ? 'middle' : 'last';
}

export function stretchOf(segment: Segment, routeDistanceM: number): Stretch {
  const third = SEGMENTS.indexOf(segment);
  return [(routeDistanceM * third) / 3, (routeDistanceM * (third + 1)) / 3];
}

/** The part of the route that the filter has chosen, if any. */
export const chosenStretch = ({ stretch, segment }: Filter, routeDistanceM: number) =>
  stretch ?? (segment && stretchOf(segment, routeDistanceM));

/** The narrowest range that reaches this far, if any does. */
export const rangeOf = (offM: number) => RANGES.find((miles) => offM <= miles * METRES_PER_MILE);

export const widerRange = (rangeMiles: RangeMiles) => RANGES.find((miles) => miles > rangeMiles);

export const isInScope = (
  place: Pick<Discovery, 'offRouteM' | 'category'>,
  { rangeMiles, categories }: Scope,
) => place.offRouteM <= rangeMiles * METRES_PER_MILE && categories.includes(place.category);

export const stateOf = ({ state }: Pick<Discovery, 'state'>) => state ?? UNKNOWN_STATE;

export const isWithin = (inner: Scope, outer: Scope) =>
  inner.rangeMiles <= outer.rangeMiles &&
  inner.categories.every((category) => outer.categories.includes(category));

/** Places with no known road come last. */
const detourS = ({ detour }: Discovery) => detour?.durationS ?? Number.MAX_SAFE_INTEGER;

const ORDERS: Record<Sort, (a: Discovery, b: Discovery) => number> = {
  closest: (a, b) => a.offRouteM - b.offRouteM,
  route: (a, b) => a.alongRouteM - b.alongRouteM || a.offRouteM - b.offRouteM,
  detour: (a, b) => detourS(a) - detourS(b) || a.offRouteM - b.offRouteM,
  best: (a, b) => b.score - a.score,
};

export const sortPlaces = (places: readonly Discovery[], sort: Sort) =>
  [...places].sort((a, b) => ORDERS[sort](a, b) || (a.id < b.id ? -1 : 1));

export function countByCategory(places: readonly { category: Category }[]): Record<Category, number> {
  const counts = Object.fromEntries(CATEGORIES.map((category) => [category, 0])) as Record<Category, number>;
  for (const { category } of places) counts[category]++;
  return counts;
}
