import type { Category, Effort, Place } from '@/lib/places/types';

import type { ItineraryStop } from './types';

const MINUTES_BY_EFFORT: Record<Effort, number> = {
  roadside: 15,
  walk: 30,
  hike: 90,
  'long-hike': 240,
  boat: 180,
  permit: 180,
};

/** For a place that the guide does not rate. */
const MINUTES_BY_CATEGORY: Record<Category, number> = {
  waterfall: 30,
  trail: 90,
  park: 45,
  scenic: 15,
  lake: 30,
  beach: 45,
  landmark: 20,
};

const TOWN_MINUTES = 30;
const NATIONAL_PARK_MINUTES = 120;

export function usualStayS({ guide, category, kind }: Place): number {
  if (!category) return TOWN_MINUTES * 60;
  const minutes = guide ? MINUTES_BY_EFFORT[guide.effort] : MINUTES_BY_CATEGORY[category];
  // A park that can be seen from the car still takes a while to see.
  const parkMinutes = kind === 'National park' ? NATIONAL_PARK_MINUTES : MINUTES_BY_CATEGORY.park;
  return Math.max(minutes, category === 'park' ? parkMinutes : 0) * 60;
}

export const stayOf = ({ stayS, place }: ItineraryStop) => stayS ?? usualStayS(place);
