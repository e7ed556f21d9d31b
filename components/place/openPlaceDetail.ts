import { router } from 'expo-router';
import QuickLRU from 'quick-lru';

import type { Discovery, MeasuredPlace } from '@/lib/discovery/types';
import type { LatLon } from '@/lib/geo/point';
import type { SearchResult } from '@/lib/places/types';

export interface ShownPlace {
  place: Discovery | MeasuredPlace | SearchResult;
  /** Set when the place was measured against this Quest's route. */
  questId?: string;
  /** How far away a search result is, when that is known. */
  distanceM?: number;
  /** What the distance was measured from, unless it is the user. */
  measuredFrom?: string;
  /** That point, for the time of the drive. */
  from?: LatLon;
}

/** A second tap can land before the screen has arrived. */
const SAME_TAP_MS = 600;

/** By the time of opening. A place is too large for a link's parameters, and has no home in storage. */
export const shownPlaces = new QuickLRU<number, ShownPlace>({ maxSize: 50 });
let latest = { id: '', at: 0 };

/** One place can open another, and Back returns to the first. */
export function openPlaceDetail(shown: ShownPlace): void {
  const at = Date.now();
  if (shown.place.id === latest.id && Math.abs(at - latest.at) < SAME_TAP_MS) return;
  latest = { id: shown.place.id, at };
  shownPlaces.set(at, shown);
  router.push({ pathname: '/place', params: { at } });
}
