import { METRES_PER_MILE, type Bounds } from '@/lib/geo/point';
import { CATEGORIES, type Tags } from '@/lib/places/types';

import type { Part } from './merge';
import { RANGES } from './types';

/** The index of the narrowest range that reaches this far, or -1. */
export const bandOf = (offM: number) => RANGES.findIndex((miles) => offM <= miles * METRES_PER_MILE);

const byId = (a: Part, b: Part) => (a.feature.id < b.feature.id ? -1 : 1);
const categoryRank = ({ feature }: Part) => CATEGORIES.indexOf(feature.category);
const isTrailhead = ({ feature }: Part) => feature.tags.highway === 'trailhead';

const union = (a: Bounds, b: Bounds): Bounds => [
  Math.min(a[0], b[0]),
  Math.min(a[1], b[1]),
  Math.max(a[2], b[2]),
  Math.max(a[3], b[3]),
];

/** One place from its parts: named by the most notable, pinned at a trailhead or else the nearest. */
export function describeParts(parts: readonly Part[]): Part {
  if (parts.length === 1) return parts[0]!;
  const ranked = [...parts].sort(
    (a, b) =>
      categoryRank(a) - categoryRank(b) ||
      Number(isTrailhead(a)) - Number(isTrailhead(b)) ||
      b.worth - a.worth ||
      byId(a, b),
  );
  const lead = ranked[0]!.feature;
  const own = ranked.filter(({ feature }) => feature.category === lead.category);
  const nearest = [...own].sort((a, b) => a.pin.offM - b.pin.offM || byId(a, b));
  const band = bandOf(nearest[0]!.pin.offM);
  const { pin } = nearest.find((part) => isTrailhead(part) && bandOf(part.pin.offM) === band) ?? nearest[0]!;
  const tags: Tags = {};
  for (const { feature } of own.toReversed()) Object.assign(tags, feature.tags);
  const boxes = own.flatMap(({ feature }) => (feature.bounds ? [feature.bounds] : []));
  const bounds = boxes.length > 0 ? boxes.reduce(union) : undefined;
  return {
    feature: { ...lead, tags, bounds },
    pin,
    worth: own.reduce((most, { worth }) => Math.max(most, worth), 0),
  };
}

export function labelUnnamed(kind: string, neighbour: string | undefined): string {
  return neighbour ? `${kind} near ${neighbour}` : `Unnamed ${kind.toLowerCase()}`;
}
