import { least } from 'd3-array';

import { distanceM, type LatLon } from '@/lib/geo/point';
import { stemOf } from '@/lib/places/names';
import type { AccessPoint, Feature } from '@/lib/places/types';

import { isClosedToCars } from './closures';
import { middleOf, type Element } from './elements';

type Place = LatLon & Pick<Feature, 'name' | 'category'>;

/** A trailhead is worth this much more walking than a plain lot. */
const TRAILHEAD_BONUS_M = 400;
/** A place beside a road is better reached by that road than from a lot further off than this. */
const ROADSIDE_WALK_M = 400;
const RESERVED_LOT = /\b(trailers?|staff|employees?|bus|buses|residents?) (parking|lot|only)\b/i;

/** The road is the one element that is asked for without a position. */
const isRoad = (element: Element) => 'highway' in element.tags && !middleOf(element);

function toAccessPoint(element: Element): AccessPoint[] {
  const { tags } = element;
  const point = middleOf(element);
  if (!point || isClosedToCars(tags) || RESERVED_LOT.test(tags.name ?? '')) return [];
  const kind =
    tags.highway === 'trailhead' ? 'trailhead' : tags.amenity === 'parking' ? 'parking' : 'entrance';
  return [{ ...point, kind, name: tags.name ?? null }];
}

/** Prefers the place's namesake, then a lot inside it, a trail's trailhead, the nearest lot, and last an entrance. */
export function chooseAccess(elements: Element[], place: Place): AccessPoint | null {
  const divider = Math.max(
    0,
    elements.findIndex(({ type }) => type === 'count'),
  );
  const inside = elements.slice(0, divider).flatMap(toAccessPoint);
  const all = [...inside, ...elements.slice(divider).flatMap(toAccessPoint)];

  const forCars = all.filter(({ kind }) => kind !== 'entrance');
  const placeStem = stemOf(place.name);
  const namesakes = forCars.filter(({ name }) => name && placeStem && stemOf(name) === placeStem);
  const trailheads = all.filter(({ kind }) => place.category === 'trail' && kind === 'trailhead');
  const walkM = elements.some(isRoad) ? ROADSIDE_WALK_M : Infinity;
  const lots = forCars.filter((lot) => distanceM(lot, place) <= walkM);
  const entrances = all.filter(({ kind }) => kind === 'entrance');
  const best = [namesakes, inside, trailheads, lots].find((group) => group.length > 0) ?? entrances;

  const cost = (point: AccessPoint) =>
    distanceM(point, place) - (point.kind === 'trailhead' ? TRAILHEAD_BONUS_M : 0);
  return least(best, cost) ?? null;
}
