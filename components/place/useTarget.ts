import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import { useApp } from '@/components/AppContext';
import { targetOf, type PlaceInState } from '@/lib/places/target';
import { accessIn, lookupOf, type ParkingLookup } from '@/lib/places/parking';
import type { Quest, Stop } from '@/lib/quest/types';

/** Where Directions lead, and how the search for parking stands. A stop's stored target comes first. */
export function useTarget(place: PlaceInState, quest: Quest | undefined, stop: Stop | undefined) {
  const { parking, quests } = useApp();
  const shown = stop?.place ?? place;
  const found = lookupOf(useStore(parking.store), shown);
  const stored = stop?.access;
  const lookup: ParkingLookup | undefined =
    stored === undefined ? found : { status: 'known', access: stored };

  function lookUp() {
    if (quest && stop && quest.status !== 'completed') void quests.lookUpStop(quest.id, stop.id);
    else if (stop?.access === undefined) void parking.find(shown);
  }
  const lookUpOnArrival = useEffectEvent(lookUp);
  useEffect(() => lookUpOnArrival(), [place.id]);

  return { lookup, target: targetOf({ place: shown, access: accessIn(lookup) }), lookUp };
}
