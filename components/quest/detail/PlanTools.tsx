import { router } from 'expo-router';
import { ScrollView } from 'react-native';

import { ActionButton, Tappable, themedStyles, Type, useIsCramped } from '@/components/ui';
import { countOf } from '@/lib/format/text';
import { totalsOf } from '@/lib/quest/drivePlan';
import type { Quest } from '@/lib/quest/types';

import { describeSpare, isOver, SpareMeter } from './SpareMeter';

/** Nobody parts a shorter drive into days. */
const SHORTEST_SPLIT_S = 3 * 3600;

interface PlanToolsProps {
  quest: Quest;
  usedS: number | undefined;
  onSpare: () => void;
  onDays: () => void;
}

export function PlanTools({ quest, usedS, onSpare, onDays }: PlanToolsProps) {
  const styles = useStyles();
  const isCramped = useIsCramped();
  const { id, spareS, overnights = [] } = quest;
  const spare = spareS !== undefined && usedS !== undefined && { spareS, usedS };
  const small = { kind: 'outlined', size: 'small', style: styles.tool } as const;
  const days = countOf(overnights.length + 1, 'day');
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.rail}
      contentContainerStyle={styles.tools}
    >
      <ActionButton
        {...small}
        icon={isCramped ? undefined : 'add'}
        label="Add stops"
        onPress={() => router.push(`/quest/${id}/discoveries?adding=1`)}
      />
      {spare ? (
        <Tappable
          aria-label={`Spare time: ${describeSpare(spare)}`}
          onPress={onSpare}
          style={[styles.tool, styles.meter]}
        >
          <Type variant="asideBold" color={isOver(spare) ? 'cautionInk' : 'ink'}>
            {describeSpare(spare)}
          </Type>
          <SpareMeter {...spare} />
        </Tappable>
      ) : (
        <ActionButton {...small} label="Spare time" onPress={onSpare} />
      )}
      {overnights.length > 0 ? (
        <ActionButton
          {...small}
          icon={isCramped ? undefined : 'moon-outline'}
          label={days}
          aria-label={`Split into days: ${days}`}
          onPress={onDays}
        />
      ) : (
        totalsOf(quest).durationS >= SHORTEST_SPLIT_S && (
          <ActionButton
            {...small}
            label={isCramped ? 'Days' : 'Split into days'}
            aria-label="Split into days"
            onPress={onDays}
          />
        )
      )}
    </ScrollView>
  );
}

const useStyles = themedStyles(({ colors, space, radius, size }) => ({
  // With large text they scroll sideways, since a second row would push the stops out of view.
  rail: { flexGrow: 0, marginHorizontal: -space.lg },
  tools: { flexGrow: 1, gap: 6, paddingHorizontal: space.lg },
  tool: { flexGrow: 1, paddingHorizontal: space.sm },
  meter: {
    minHeight: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxs,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.ruleBold,
    backgroundColor: colors.card,
  },
}));
