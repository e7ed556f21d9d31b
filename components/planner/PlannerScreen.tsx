import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useApp } from '@/components/AppContext';
import { ImportQuest } from '@/components/quest/share/ImportQuest';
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
      <TripFields isLead />
      <ContinueRow />
      <Section title="Great drives" beside={<FreeBadge />}>
        <GreatDrives />
      </Section>
      <Section title="What to look for">
        <CategoryPills value={categories} onChange={planner.setCategories} />
      </Section>
      <Section
        title="Distance from the route"
        beside={
          <RangePicker
            label="Distance from the route"
            value={rangeMiles}
            onChange={planner.setRange}
            style={styles.range}
          />
        }
      />
      <ImportQuest />
    </Screen>
  );
}

function Section({ title, beside, children }: { title: string; beside?: ReactNode; children?: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <Type variant="kicker" color="inkSoft" role="heading">
          {title}
        </Type>
        {beside}
      </View>
      {children}
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  section: { gap: space.sm },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  range: { flexGrow: 1, minWidth: 180, maxWidth: 400 },
}));
