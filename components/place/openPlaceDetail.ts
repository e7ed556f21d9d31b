import { router } from 'expo-router';
import { createStore } from 'zustand/vanilla';
import type { MeasuredPlace } from '@/lib/discovery/types';
import type { SearchResult } from '@/lib/places/types';

export interface ShownPlace {
  place: MeasuredPlace | SearchResult;
  /** Set when the place was measured against this Quest's route. */
  questId?: string;
  /** How far away a search result is, when that is known. */
  distanceM?: number;
  /** What the distance was measured from, unless it is the user. */
  measuredFrom?: string;
}

/** A place is too large for a link's parameters, and has no home in storage to be read from. */
export const shownPlace = createStore<ShownPlace | null>(() => null);

export function openPlaceDetail(shown: ShownPlace): void {
  shownPlace.setState(shown, true);
  router.navigate('/place');
}
