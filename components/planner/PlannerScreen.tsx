import { router } from 'expo-router';
import type { ReactNode } from 'react';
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
      <Section title="Great drives">
        <GreatDrives />
      </Section>
      <Section title="What to look for">
        <CategoryPills value={categories} onChange={planner.setCategories} />
      </Section>
      <Section title="Distance from the route">
        <RangePicker label="Distance from the route" value={rangeMiles} onChange={planner.setRange} />
      </Section>
    </Screen>
  );
}

function Section({ title, children }: { title: string; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <Type variant="kicker" color="inkSoft" role="heading">
        {title}
      </Type>
      {children}
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  section: { gap: space.sm, marginTop: space.xs },
}));
