import { distanceM, type Bounds } from '@/lib/geo/point';
import type { Category, Feature, OutdoorPlace, Tags } from '@/lib/places/types';

import { taggedKind } from './kinds';
import { isFamous, isLongDistance } from './outings';

const UNNAMED_SHARE = 0.6;
/** A place this far across gains nothing by its size. */
const PLAIN_SIZE_M = 600;
const LEAST_SIZE_BONUS = -6;
/** Size makes a lake, but a vast forest or a long path is no better a stop than a good small one. */
const SIZE_BONUS: Partial<Record<Category, { perDoubling: number; most: number }>> = {
  lake: { perDoubling: 7, most: 28 },
  park: { perDoubling: 3, most: 12 },
  beach: { perDoubling: 2, most: 8 },
  trail: { perDoubling: 3, most: 6 },
};
const POCKET_SIZE_M = 120;
const SCENIC_NAME = /overlook|view|vista|falls|beach|point|wayside|spring|rock/i;

const acrossM = ([west, south, east, north]: Bounds) =>
  distanceM({ lat: south, lon: west }, { lat: north, lon: east });

function sizeBonus({ bounds, category }: OutdoorPlace): number {
  const rule = SIZE_BONUS[category];
  if (!bounds || !rule) return 0;
  const bonus = rule.perDoubling * Math.log2(acrossM(bounds) / PLAIN_SIZE_M);
  return Math.max(LEAST_SIZE_BONUS, Math.min(rule.most, bonus));
}

function fameBonus(tags: Tags): number {
  // Mass imports gave minor summits and ponds a Wikidata entry, so it says little.
  let bonus = tags.wikipedia ? 22 : tags.wikidata ? 2 : 0;
  if (tags.tourism === 'attraction') bonus += 15;
  if (tags.website) bonus += 4;
  if (isLongDistance(tags)) bonus += 6;
  return bonus;
}

/** 1 to 140: how much a mapped place is worth a stop, wherever it lies. */
export function worthOf(place: OutdoorPlace): number {
  const ofKind = (taggedKind(place.tags, place.name)?.worth ?? 0) * (place.name ? 1 : UNNAMED_SHARE);
  return Math.max(1, ofKind + fameBonus(place.tags) + sizeBonus(place));
}

/** A lawn between houses, or a duck pond. */
export const isPocketSized = ({ kind, bounds, tags, name, lines }: Feature) =>
  (kind === 'Park' || kind === 'Pond') &&
  // The bounds of a shape with lines are only those of its part in the ground asked for.
  !lines &&
  bounds !== undefined &&
  acrossM(bounds) < POCKET_SIZE_M &&
  !isFamous(tags) &&
  !SCENIC_NAME.test(name);
