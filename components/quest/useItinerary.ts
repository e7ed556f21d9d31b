import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';

import { useApp } from '@/components/AppContext';
import { usePosition } from '@/components/position/usePosition';
import { daysOf } from '@/lib/itinerary/days';
import { planItinerary } from '@/lib/itinerary/itinerary';
import { progressOn } from '@/lib/itinerary/progress';
import { scheduleLegs } from '@/lib/itinerary/schedule';
import { createDriveTrack } from '@/lib/itinerary/track';
import type { DrivePlan } from '@/lib/itinerary/types';
import { drivePlanOf, itineraryKey } from '@/lib/quest/drivePlan';
import type { Stop } from '@/lib/quest/types';
import { yieldToScreen } from '@/lib/time/slices';

import type { QuestProps } from './QuestGate';

/** An answer holds the whole drawn line, and the legs are remembered apart from it. */
const KEPT_MS = 1000;

/** Works something out from the Quest's drive, and again when that or `key` changes. The last answer stays meanwhile. */
export function useDriveQuery<T>(
  { quest, open }: QuestProps,
  key: readonly unknown[],
  work: (plan: DrivePlan<Stop>) => Promise<T>,
  enabled = true,
) {
  const { roads } = useApp();
  return useQuery({
    queryKey: [...key, itineraryKey(quest)],
    async queryFn({ signal }) {
      // The tap that asked for it is answered first.
      await yieldToScreen();
      return work({ ...drivePlanOf(roads, quest, open.routes[quest.routeIndex]!), signal });
    },
    enabled,
    placeholderData: keepPreviousData,
    gcTime: KEPT_MS,
  });
}

/** The Quest's legs and totals, by day, with local times when it has a departure time. */
export function useItinerary(props: QuestProps, enabled = true) {
  const { startDate, departureMinute } = props.quest;
  return useDriveQuery(
    props,
    ['itinerary', startDate, departureMinute],
    async (plan) => {
      const itinerary = await planItinerary(plan);
      const legs =
        departureMinute === undefined
          ? itinerary.legs
          : await scheduleLegs(itinerary.legs, startDate, departureMinute);
      return { ...itinerary, days: daysOf(legs, startDate), key: itineraryKey(props.quest) };
    },
    enabled,
  );
}

/** Where the phone is on the drive. Null away from it, and unless location is already allowed. */
export function useProgress({ quest, open }: QuestProps) {
  const isToDrive = quest.status !== 'completed';
  const { fix } = usePosition({ enabled: isToDrive });
  const isWanted = isToDrive && fix !== null;
  const { data: itinerary } = useItinerary({ quest, open }, isWanted);
  const { data: track } = useQuery({
    queryKey: ['track', itinerary?.key],
    queryFn: isWanted && itinerary ? () => createDriveTrack(itinerary, open.line) : skipToken,
    placeholderData: keepPreviousData,
    gcTime: KEPT_MS,
  });
  return isWanted && track?.route === open.line ? progressOn(track, quest.stops, fix) : null;
}
