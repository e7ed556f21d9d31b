import { useApp } from '@/components/AppContext';
import { targetOf, type PlaceInState } from '@/lib/places/target';
import { selectActive, selectQuest } from '@/lib/quest/quests';
import { findStopAt } from '@/lib/quest/stops';

import { useMapsApp } from './useMapsApp';

interface Request {
  place: PlaceInState;
  isToPlaceItself?: boolean;
}

/**
 * Directions from where the phone is to a place's parking. The screen renders `dialog`.
 * A stop of the Quest, by default the active one, is driven to by its stored target.
 */
export function usePlaceDirections(questId?: string) {
  const { parking, quests } = useApp();

  async function prepare({ place, isToPlaceItself }: Request) {
    if (isToPlaceItself) return { points: [targetOf({ place, access: null })] };
    const quest = (questId ? selectQuest(questId) : selectActive)(quests.store.getState());
    const stop = findStopAt(quest?.stops ?? [], place.id) ?? { place, access: undefined };
    const access = stop.access === undefined ? await parking.settle(stop.place) : stop.access;
    return { points: [targetOf({ place: stop.place, access })] };
  }

  const { open, pending, dialog } = useMapsApp(prepare);
  return {
    open: (place: PlaceInState) => open({ place }),
    openPlaceItself: (place: PlaceInState) => open({ place, isToPlaceItself: true }),
    /** The place whose parking is being found. */
    busyId: pending?.place.id,
    dialog,
  };
}
