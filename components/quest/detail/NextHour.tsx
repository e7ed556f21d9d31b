import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';

import { useApp } from '@/components/AppContext';
import { PickRail } from '@/components/placeList/PickRail';
import { themedStyles, useUnits } from '@/components/ui';
import { NO_FILTER } from '@/lib/discovery/filter';
import { formatAhead } from '@/lib/format/drive';
import { picksOfNextHour, type Progress } from '@/lib/itinerary/progress';
import type { Quest } from '@/lib/quest/types';

import { QuestPickCard } from '../QuestPickCard';

const RELISTED_EVERY_M = 40_000;
/** Covers the way to the next listing, and then an hour at any speed. */
const LISTED_M = 180_000;

/** The best places of the next hour's drive that are not stops yet. */
export function NextHour({ quest, progress }: { quest: Quest; progress: Progress }) {
  const styles = useStyles();
  const units = useUnits();
  const { questSearch } = useApp();
  // A place that is added from here stays, ticked, so that no card moves under the finger.
  const [stopIds] = useState(() => new Set(quest.stops.map(({ place }) => place.id)));
  const fromM = progress.alongRouteM - (progress.alongRouteM % RELISTED_EVERY_M);
  const { data: places = [] } = useQuery({
    queryKey: ['candidates', quest.id, quest.routeDistanceM, quest.rangeMiles, quest.categories, fromM],
    queryFn: () => questSearch.candidates({ ...NO_FILTER, stretch: [fromM, fromM + LISTED_M] }),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const picks = picksOfNextHour(
    places.filter(({ id }) => !stopIds.has(id)),
    progress,
  );
  if (picks.length === 0) return null;
  return (
    <View style={styles.rail}>
      <PickRail
        groups={[{ title: 'In the next hour', picks }]}
        renderCard={({ place, reason }) => (
          <QuestPickCard
            questId={quest.id}
            place={place}
            reason={reason}
            where={formatAhead(place.alongRouteM - progress.alongRouteM, units)}
          />
        )}
      />
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({ rail: { marginHorizontal: -space.tray } }));
