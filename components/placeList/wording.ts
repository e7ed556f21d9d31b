import type { Discovery } from '@/lib/discovery/types';
import { isOnTheWay } from '@/lib/format/route';
import { formatDriveMinutes, formatMinutes } from '@/lib/format/time';
import type { UnitSystem } from '@/lib/format/units';
import { cautionOf, factsOf } from '@/lib/places/facts';
import type { Category, Effort, Tier } from '@/lib/places/types';

/** Along a route a place's time is what it adds; around a point it is the drive there. */
export type Travel = 'detour' | 'drive';

export const TIER_WORDS: Record<Tier, string> = {
  1: 'Worth a stop',
  2: 'Worth a detour',
  3: 'Worth a trip',
};

export const EFFORT_WORDS: Record<Effort, string> = {
  roadside: 'Drive-up',
  walk: 'Short walk',
  hike: 'Hike',
  'long-hike': 'Long hike',
  boat: 'By boat',
  permit: 'Permit',
};

const FIGURES: Partial<Record<Category, string>> = {
  waterfall: 'Height',
  trail: 'Length',
  landmark: 'Elevation',
  scenic: 'Elevation',
};

/** "+14 min" or "14 min drive". Nothing until the roads have been asked. */
export function describeTravel(
  { detour, isBehindClosure }: Pick<Discovery, 'detour' | 'isBehindClosure'>,
  travel: Travel,
): string | undefined {
  if (detour === undefined) return undefined;
  if (detour === null) return isBehindClosure ? 'Seasonal road closure' : 'No known road';
  if (travel === 'drive') return `${formatDriveMinutes(detour.durationS)} drive`;
  return isOnTheWay(detour) ? 'On the way' : `+${formatMinutes(detour.durationS)}`;
}

/** The one fact that decides: what stands in the way, else the place's figure, else the effort or the kind. */
export function decidingFact(place: Discovery, units: UnitSystem): string {
  const { guide, category, kind } = place;
  const isDemanding = guide?.effort === 'long-hike' || guide?.effort === 'boat';
  return (
    cautionOf(place) ??
    (isDemanding ? EFFORT_WORDS[guide.effort] : undefined) ??
    factsOf(place, units).find(({ label }) => label === FIGURES[category])?.value ??
    (guide ? EFFORT_WORDS[guide.effort] : kind)
  );
}
