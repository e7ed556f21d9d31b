import { router } from 'expo-router';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useApp } from '@/components/AppContext';
import { CategoryPills, IconButton, themedStyles, RangePicker, Screen, Type } from '@/components/ui';
import { FreeBadge } from '@/components/unlock/FreeBadge';

import { ContinueRow } from './ContinueRow';
import { FindRoutes } from './FindRoutes';
import { GreatDrives } from './GreatDrives';
import { TripFields } from './TripFields';

export function PlannerScreen() {
  const styles = useStyles();
  const { planner } = useApp();
  const categories = useStore(planner.store, (plan) => plan.categories);
  const rangeMiles = useStore(planner.store, (plan) => plan.rangeMiles);

  return (
    <Screen
      title="Plan a Quest"
      actions={
        <>
          <IconButton
            icon="bookmark-outline"
            label="Saved Quests"
            onPress={() => router.navigate('/saved')}
          />
          <IconButton icon="time-outline" label="Quest History" onPress={() => router.navigate('/history')} />
        </>
      }
      footer={<FindRoutes />}
    >
      <FreeBadge />
      <TripFields isLead />
      <ContinueRow />
      <GreatDrives />
      <View style={styles.section}>
        <Type variant="kicker" color="inkSoft">
          What to look for
        </Type>
        <CategoryPills value={categories} onChange={planner.setCategories} />
      </View>
      <View style={styles.section}>
        <Type variant="kicker" color="inkSoft">
          Distance from the route
        </Type>
        <RangePicker label="Distance from the route" value={rangeMiles} onChange={planner.setRange} />
      </View>
    </Screen>
  );
}

const useStyles = themedStyles(({ space }) => ({
  section: { gap: space.sm, marginTop: space.xs },
}));
