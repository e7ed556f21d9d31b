import { View } from 'react-native';

import { QuestHikes } from '@/components/hike/QuestHikes';
import { StatTiles, themedStyles, Type, useUnits } from '@/components/ui';
import { formatDriveTime } from '@/lib/format/time';
import { formatWholeDistance } from '@/lib/format/units';
import { isDriven } from '@/lib/itinerary/waypoints';
import { totalsOf } from '@/lib/quest/drivePlan';

import type { QuestProps } from '../QuestGate';
import { useStateRuns } from '../useStateRuns';

/** What a completed Quest came to: its miles, visits, states and hikes. */
export function Recap({ quest, open }: QuestProps) {
  const styles = useStyles();
  const units = useUnits();
  const { id, stops } = quest;
  const { distanceM, durationS } = totalsOf(quest);
  const runs = useStateRuns(open.line);
  const states = new Set(
    [...runs, ...stops.filter(isDriven).map(({ place }) => place)].flatMap(({ state }) => state ?? []),
  );
  const visited = stops.filter(({ outcome }) => outcome === 'visited').length;
  const isMarked = stops.some(({ outcome }) => outcome);
  return (
    <View style={styles.recap}>
      <Type variant="aside" color="inkSoft">
        {[...states].join(', ') || '\u00a0'}
      </Type>
      <StatTiles
        stats={[
          { label: 'Distance', value: formatWholeDistance(distanceM, units) },
          { label: 'Driving', value: formatDriveTime(durationS) },
          isMarked
            ? { label: 'Visited', value: `${visited} of ${stops.length}` }
            : { label: stops.length === 1 ? 'Stop' : 'Stops', value: String(stops.length) },
        ]}
      />
      <QuestHikes questId={id} />
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({ recap: { gap: space.sm } }));
