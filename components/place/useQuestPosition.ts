import { skipToken, useQuery } from '@tanstack/react-query';

import { useApp } from '@/components/AppContext';
import type { PlaceInState } from '@/lib/places/target';
import { measurePlace } from '@/lib/discovery/measurePlace';
import { lineOf } from '@/lib/geo/routeLine';
import type { Quest } from '@/lib/quest/types';

/** Where a place from Explore lies against a Quest's route, which need not be open. */
export function useQuestPosition(place: PlaceInState, quest: Quest | undefined) {
  const { quests } = useApp();
  const { data } = useQuery({
    queryKey: ['questPosition', quest?.id, quest?.routeIndex, place.lat, place.lon],
    queryFn: quest
      ? async () => {
          const route = (await quests.routesOf(quest))[quest.routeIndex];
          return route ? measurePlace(place, lineOf(route), route.distanceM) : null;
        }
      : skipToken,
  });
  return data;
}
