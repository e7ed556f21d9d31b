import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useApp } from '@/components/AppContext';
import { NO_FILTER } from '@/lib/discovery/filter';
import { sameDetour } from '@/lib/discovery/sameDetour';
import type { Discovery } from '@/lib/discovery/types';
import type { Place } from '@/lib/places/types';
import type { Quest } from '@/lib/quest/types';

const NONE: Discovery[] = [];

/** The open Quest's other places up the same side road, and those listed under this one. */
export function useSameDetour(place: Place, quest: Quest | undefined, sideRoad: number | null) {
  const { questSearch } = useApp();
  const found = useStore(questSearch.store, ({ findings }) => findings.counts.inScope);
  const { data = NONE } = useQuery({
    queryKey: ['sameDetour', quest?.id, quest?.routeIndex, found, place.id, sideRoad],
    enabled: quest !== undefined && quest.status !== 'completed',
    queryFn: async () => {
      const folded = await questSearch.candidates({ ...NO_FILTER, under: place.id });
      return sameDetour(place, sideRoad, await questSearch.candidates(), folded);
    },
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return data;
}
