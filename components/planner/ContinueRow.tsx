import { router } from 'expo-router';
import { useMemo } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useApp } from '@/components/AppContext';
import {
  HeldWhileCovered,
  Icon,
  RouteOutline,
  Tappable,
  themedStyles,
  Type,
  useUnits,
} from '@/components/ui';
import { formatDrive } from '@/lib/format/drive';
import { countOf, joinFacts } from '@/lib/format/text';
import { decodePath } from '@/lib/geo/polyline';
import { totalsOf } from '@/lib/quest/drivePlan';
import type { Quest } from '@/lib/quest/types';

/** The latest Quest that is still to be driven, saved or not. */
export function ContinueRow() {
  const quest = useStore(useApp().quests.store, ({ all }) =>
    all.find(({ status }) => status === 'active' || status === 'saved'),
  );
  return <HeldWhileCovered>{quest && <QuestRow quest={quest} />}</HeldWhileCovered>;
}

function QuestRow({ quest }: { quest: Quest }) {
  const styles = useStyles();
  const units = useUnits();
  const lines = useMemo(() => [decodePath(quest.outline)], [quest.outline]);
  const hasStops = quest.stops.length > 0;
  const facts = joinFacts(
    formatDrive(totalsOf(quest), units),
    hasStops ? countOf(quest.stops.length, 'stop') : 'No stops yet',
  );
  const press = () => router.navigate(hasStops ? `/quest/${quest.id}` : `/quest/${quest.id}/discoveries`);
  return (
    <Tappable aria-label={`Continue ${quest.name}, ${facts}`} onPress={press} style={styles.row}>
      <RouteOutline lines={lines} width={56} strokeWidth={2} hasEnds />
      <View style={styles.words}>
        <Type variant="kicker" color="clayInk">
          Continue
        </Type>
        <Type variant="trayHeadSmall" numberOfLines={2}>
          {quest.name}
        </Type>
        <Type variant="aside" color="inkSoft">
          {facts}
        </Type>
      </View>
      <Icon name="chevron-forward" color="clayInk" />
    </Tappable>
  );
}

const useStyles = themedStyles(({ colors, space, radius }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm,
    paddingRight: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.clayWash,
  },
  words: { flex: 1 },
}));
