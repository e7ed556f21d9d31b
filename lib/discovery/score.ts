import { METRES_PER_MILE } from '@/lib/geo/point';
import { worthOf } from '@/lib/places/osm/worth';
import type { Feature, Tier } from '@/lib/places/types';

import type { MeasuredPlace } from './types';

/** Above any OpenStreetMap place, and so far apart that 25 miles do not cost a place its tier. */
const TIER_WORTH: Record<Tier, number> = { 1: 150, 2: 260, 3: 450 };

export const placeWorth = (place: Feature) => (place.guide ? TIER_WORTH[place.guide.tier] : worthOf(place));

/** Places of at least this worth are chosen before all others. */
const PRIZED_WORTH = 65;

const LOSS_AT_25_MILES = 0.4;

export const scoreOf = (worth: number, offM: number) =>
  worth * (1 - (LOSS_AT_25_MILES * offM) / (25 * METRES_PER_MILE));

/** The worth that a listed place was scored from. */
export const worthFromScore = ({ score, offRouteM }: MeasuredPlace) => score / scoreOf(1, offRouteM);

/** When the list is full, each rank is chosen from before the next. */
export type Rank = 'trip' | 'guide' | 'prized' | 'ordinary';

export function rankOf(worth: number): Rank {
  // A worth that comes back from a score is off in its last digits.
  const rounded = Math.round(worth);
  if (rounded >= TIER_WORTH[1]) return rounded >= TIER_WORTH[3] ? 'trip' : 'guide';
  return rounded >= PRIZED_WORTH ? 'prized' : 'ordinary';
}
