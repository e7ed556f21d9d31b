import { router } from 'expo-router';
import { View } from 'react-native';

import { useApp } from '@/components/AppContext';
import { themedStyles, Pill, Type } from '@/components/ui';
import { GREAT_DRIVES } from '@/lib/planner/greatDrives';

export function GreatDrives() {
  const styles = useStyles();
  const { planner } = useApp();
  return (
    <View style={styles.section}>
      <Type variant="kicker" color="inkSoft">
        Great drives
      </Type>
      <View style={styles.trips}>
        {GREAT_DRIVES.map(({ name, ...trip }) => {
          const fillIn = () => {
            planner.fill(trip);
            router.navigate('/routes');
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
