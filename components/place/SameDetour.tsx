import { useState } from 'react';
import { View } from 'react-native';

import { OutingRow } from '@/components/placeList/OutingRow';
import { AddStopButton } from '@/components/quest/AddStopButton';
import { ActionButton, themedStyles, useUnits } from '@/components/ui';
import type { Discovery } from '@/lib/discovery/types';
import { formatDistance } from '@/lib/format/units';
import { distanceM, type LatLon } from '@/lib/geo/point';

import { openPlaceDetail } from './openPlaceDetail';
import { Section } from './Section';

const FIRST_ROWS = 3;
const MORE_ROWS = 10;

interface SameDetourProps {
  place: LatLon;
  others: readonly Discovery[];
  questId: string;
}

export function SameDetour({ place, others, questId }: SameDetourProps) {
  const styles = useStyles();
  const units = useUnits();
  const [count, setCount] = useState(FIRST_ROWS);
  if (others.length === 0) return null;
  const more = Math.min(MORE_ROWS, others.length - count);
  return (
    <Section title="On the same detour">
      <View style={styles.rows}>
        {others.slice(0, count).map((other) => (
          <OutingRow
            key={other.id}
            // Its own detour is mostly this one, and would read as extra.
            place={{ ...other, detour: undefined }}
            travel="detour"
            where={`${formatDistance(distanceM(place, other), units)} from here`}
            onPress={() => openPlaceDetail({ place: other, questId })}
            action={<AddStopButton compact questId={questId} place={other} />}
          />
        ))}
      </View>
      {more > 0 && (
        <ActionButton
          kind="plain"
          size="small"
          label={`Show ${more} more`}
          onPress={() => setCount(count + more)}
        />
      )}
    </Section>
  );
}

const useStyles = themedStyles(({ space }) => ({
  // The rows bring a tray's margins.
  rows: { marginLeft: -space.tray, marginRight: -space.md },
}));
