import { distanceM, type LatLon } from '@/lib/geo/point';
import { isClosed } from '@/lib/places/categories';
import { stemOf } from '@/lib/places/names';
import type { AccessPoint, Feature } from '@/lib/places/types';

import { middleOf, type Element } from './elements';

type Place = LatLon & Pick<Feature, 'name' | 'category'>;

/** A trailhead is worth this much more walking than a plain lot. */
const TRAILHEAD_BONUS_M = 400;

function toAccessPoint(element: Element): AccessPoint[] {
  const { tags } = element;
  const point = middleOf(element);
  if (!point || isClosed(tags)) return [];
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

  const placeStem = stemOf(place.name);
  const namesakes = all.filter(({ name }) => name && placeStem && stemOf(name) === placeStem);
  const trailheads = all.filter(({ kind }) => place.category === 'trail' && kind === 'trailhead');
  const forCars = all.filter(({ kind }) => kind !== 'entrance');
  const best = [namesakes, inside, trailheads, forCars].find((group) => group.length > 0) ?? all;

  const cost = (point: AccessPoint) =>
    distanceM(point, place) - (point.kind === 'trailhead' ? TRAILHEAD_BONUS_M : 0);
  return best.sort((a, b) => cost(a) - cost(b))[0] ?? null;
}
