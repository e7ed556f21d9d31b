import type { Feature, Tier } from '@/lib/places/types';

import { PRIZED_WORTH, scoreOf, worthOf } from './score';
import type { MeasuredPlace } from './types';

/** Above any OpenStreetMap place, and so far apart that 25 miles do not cost a place its tier. */
const TIER_WORTH: Record<Tier, number> = { 1: 150, 2: 260, 3: 450 };

export const placeWorth = (place: Feature) => (place.guide ? TIER_WORTH[place.guide.tier] : worthOf(place));

/** The worth that a listed place was scored from. */
export const worthBehind = ({ score, offRouteM }: MeasuredPlace) => score / scoreOf(1, offRouteM);

/** When the list is full, each rank is chosen from before the next. */
export type Rank = 'trip' | 'guide' | 'prized' | 'ordinary';

export function rankOf(worth: number): Rank {
  // A worth that comes back from a score is off in its last digits.
  const rounded = Math.round(worth);
  if (rounded >= TIER_WORTH[1]) return rounded >= TIER_WORTH[3] ? 'trip' : 'guide';
  return rounded >= PRIZED_WORTH ? 'prized' : 'ordinary';
}
