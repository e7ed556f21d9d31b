import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useApp } from '@/components/AppContext';
import { useServers } from '@/components/ui';
import { measureDetours } from '@/lib/discovery/detours';
import { createRouteLine } from '@/lib/geo/routeLine';
import { targetOf } from '@/lib/places/target';
import { formatDay, monthOf } from '@/lib/format/time';
import { toPosition, type LatLon } from '@/lib/geo/point';
import { askDetour, type RoadTravel } from '@/lib/quest/detour';
import type { Quest } from '@/lib/quest/types';

import type { ShownPlace } from './openPlaceDetail';

/**
 * A place's detour from the open Quest, or else the drive to it: undefined until known, null with no known road.
 * The bundled roads answer first. A route server then gives the detour to `target`, once that is settled.
 */
export function useRoadTo({ place, from }: ShownPlace, quest: Quest | undefined, target: LatLon | undefined) {
  const { roads, places, quests, clock } = useApp();
  const hasRouteServer = Boolean(useServers()?.osrmUrl);
  const line = useStore(quests.store, ({ open }) => (quest && open?.id === quest.id ? open.line : undefined));
  const month = monthOf(quest?.startDate ?? formatDay(clock.now()));
  const route = quest && [quest.id, quest.routeIndex];
  // The point that the lists measure to, so that a row and its page agree.
  const point = targetOf({ place });
  const listed = 'detour' in place ? place.detour : undefined;

  const { data: worked } = useQuery({
    queryKey: ['roadTo', route ?? from, point, month],
    enabled: listed === undefined && Boolean(line ?? from),
    queryFn: async ({ signal }) => {
      const origin = line ?? createRouteLine([toPosition(from!)]);
      return (await measureDetours(roads, origin, [point], { month, signal }))[0] ?? null;
    },
  });
  const { data: served } = useQuery({
    queryKey: ['serverDetour', route, place.id, target],
    queryFn:
      hasRouteServer && line && target && 'alongRouteM' in place
        ? ({ signal }) => askDetour(places, line, place, target, signal)
        : skipToken,
    placeholderData: keepPreviousData,
  });

  const bundled = listed === undefined ? worked : listed;
  const travel: RoadTravel | null | undefined = served ?? (bundled && { ...bundled, source: 'atlas' });
  return { travel, sideRoad: bundled?.sideRoad ?? null, line };
}
