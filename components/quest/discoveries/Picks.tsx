import { View } from 'react-native';

import { PickRail, PICKS_TITLE } from '@/components/placeList/PickRail';
import { themedStyles, useUnits } from '@/components/ui';
import type { Discovery, PickedPlace } from '@/lib/discovery/types';
import { formatAhead } from '@/lib/format/drive';
import { formatMarker } from '@/lib/format/route';
import { joinFacts } from '@/lib/format/text';
import { formatRange, formatWholeDistance } from '@/lib/format/units';
import type { Quest } from '@/lib/quest/types';

import { QuestPickCard } from '../QuestPickCard';

interface PicksProps {
  quest: Quest;
  picks: readonly PickedPlace[];
  isPending?: boolean;
  sideTrips: readonly Discovery[];
  /** On the road: where the phone is, and the picks of the next hour. */
  hereM?: number;
  nextHour?: readonly PickedPlace[];
}

/** "Worth the stop", and after it the side trips, which lie beyond the range and so are in no row. */
export function Picks({ quest, picks, isPending, sideTrips, hereM, nextHour = [] }: PicksProps) {
  const styles = useStyles();
  const units = useUnits();
  if (picks.length + sideTrips.length === 0 && !isPending) return null;
  const groups = [
    { title: 'In the next hour', picks: nextHour },
    {
      title: PICKS_TITLE,
      picks: picks.filter(({ place }) => nextHour.every((soon) => soon.place.id !== place.id)),
    },
    {
      title: `Side trips beyond ${formatRange(quest.rangeMiles, units)}`,
      picks: sideTrips.map((place) => ({ place, reason: place.guide?.line ?? place.kind })),
    },
  ];
  return (
    <View style={styles.rail}>
      <PickRail
        groups={groups}
        isPending={isPending}
        renderCard={({ place, reason }) => (
          <QuestPickCard
            questId={quest.id}
            place={place}
            reason={reason}
            where={joinFacts(
              hereM === undefined
                ? formatMarker(place.alongRouteM, quest.routeDistanceM, units)
                : formatAhead(place.alongRouteM - hereM, units),
              sideTrips.includes(place) && `${formatWholeDistance(place.offRouteM, units)} away`,
            )}
          />
        )}
      />
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({ rail: { paddingVertical: space.xs } }));
