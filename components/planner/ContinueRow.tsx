import { router } from 'expo-router';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';

import { useApp } from '@/components/AppContext';
import { Icon, themedStyles, Type, useUnits } from '@/components/ui';
import { countOf, joinFacts } from '@/lib/format/text';
import { formatDriveTime } from '@/lib/format/time';
import { formatWholeDistance } from '@/lib/format/units';
import { selectActive } from '@/lib/quest/quests';

export function ContinueRow() {
  const styles = useStyles();
  const units = useUnits();
  const quest = useStore(useApp().quests.store, selectActive);
  if (!quest) return null;

  const hasStops = quest.stops.length > 0;
  const facts = joinFacts(
    formatWholeDistance(quest.routeDistanceM, units),
    formatDriveTime(quest.routeDurationS),
    hasStops ? countOf(quest.stops.length, 'stop') : 'No stops yet',
  );
  return (
    <Pressable
      role="button"
      aria-label={`Continue ${quest.name}, ${facts}`}
      onPress={() => router.navigate(hasStops ? `/quest/${quest.id}` : `/quest/${quest.id}/discoveries`)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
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
    </Pressable>
  );
}

const useStyles = themedStyles(({ colors, space, radius }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.clayWash,
  },
  pressed: { backgroundColor: colors.cardPressed },
  words: { flex: 1 },
}));
