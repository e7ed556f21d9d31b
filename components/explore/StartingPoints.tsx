import { View } from 'react-native';

import { useApp } from '@/components/AppContext';
import { Pill, themedStyles, Type } from '@/components/ui';
import type { Spot } from '@/lib/places/types';

const TOWNS: Spot[] = [
  { label: 'Moab', lat: 38.573, lon: -109.55 },
  { label: 'Sedona', lat: 34.87, lon: -111.761 },
  { label: 'Gatlinburg', lat: 35.714, lon: -83.511 },
];

/** A way in with one tap, for someone who has given no position. */
export function StartingPoints() {
  const styles = useStyles();
  const { explore } = useApp();
  return (
    <View style={styles.block}>
      <Type variant="aside" color="inkSoft">
        Or look around
      </Type>
      <View style={styles.pills}>
        {TOWNS.map((town) => (
          <Pill
            key={town.label}
            kind="action"
            label={town.label}
            onPress={() => void explore.lookAround(town)}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  block: { alignItems: 'center', gap: space.sm, paddingBottom: space.lg },
  pills: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.sm },
}));
