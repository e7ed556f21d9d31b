import { View } from 'react-native';

import { useApp } from '@/components/AppContext';
import { ActionButton, themedStyles, Type, useAnnouncement, useIsCramped } from '@/components/ui';
import { haptics } from '@/lib/device/haptics';
import { isolate, joinFacts } from '@/lib/format/text';
import type { Stop } from '@/lib/quest/types';

/** Asks about the first stop that the phone has reached or passed. Only the answer changes it. */
export function PassedStop({
  questId,
  stop,
  othersCount,
}: {
  questId: string;
  stop: Stop;
  othersCount: number;
}) {
  const styles = useStyles();
  const isCramped = useIsCramped();
  const { quests } = useApp();
  const { name } = stop.place;
  useAnnouncement(`${name}: visited or skipped?`);

  const answer = (outcome: Stop['outcome'], label: string) => (
    <ActionButton
      kind="outlined"
      size="small"
      label={label}
      style={styles.answer}
      aria-label={`${label} ${name}`}
      onPress={() => {
        haptics.tick();
        void quests.changeStop(questId, stop.id, { outcome });
      }}
    />
  );
  return (
    <View style={styles.card}>
      <View aria-live="polite" style={[styles.words, isCramped && styles.wholeLine]}>
        <Type variant="asideBold">Visited or skipped?</Type>
        <Type variant="caption" color="inkSoft">
          {joinFacts(isolate(name), othersCount > 0 && `${othersCount} more`)}
        </Type>
      </View>
      <View style={[styles.answers, isCramped && styles.wholeLine]}>
        {answer('visited', 'Visited')}
        {answer('skipped', 'Skipped')}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors, space, radius }) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 6,
    padding: space.sm,
    paddingLeft: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.cautionRule,
    backgroundColor: colors.cautionWash,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 90 },
  wholeLine: { flexBasis: '100%' },
  answer: { flexGrow: 1 },
  answers: { flexDirection: 'row', gap: 6 },
}));
