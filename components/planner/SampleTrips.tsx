import { View } from 'react-native';

import { useApp } from '@/components/AppContext';
import { themedStyles, Pill, Type } from '@/components/ui';
import { SAMPLE_TRIPS } from '@/lib/places/sample/trips';
import type { Spot } from '@/lib/places/types';

const townOf = ({ label }: Spot) => label.split(',')[0];

export function SampleTrips() {
  const styles = useStyles();
  const { planner } = useApp();
  return (
    <View style={styles.section}>
      <Type variant="kicker" color="inkSoft">
        Sample data · Try a trip
      </Type>
      <View style={styles.trips}>
        {SAMPLE_TRIPS.map(({ start, destination }) => {
          const name = `${townOf(start)} → ${townOf(destination)}`;
          const fillIn = () => {
            planner.setStart(start);
            planner.setDestination(destination);
          };
          return <Pill key={name} kind="action" label={name} onPress={fillIn} />;
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  section: { gap: space.sm, marginTop: space.xs },
  trips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
}));
