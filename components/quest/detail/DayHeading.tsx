import { Pressable, View } from 'react-native';

import { Icon, themedStyles, Type, useSingleTap, useUnits } from '@/components/ui';
import { formatDrive, formatLocalDay } from '@/lib/format/drive';
import { countOf, describeTrip, joinFacts } from '@/lib/format/text';
import type { Day } from '@/lib/itinerary/days';

interface DayHeadingProps {
  index: number;
  day: Day | undefined;
  from: string;
  to: string;
  stopCount: number;
  isOpen: boolean;
  onToggle: () => void;
}

export function DayHeading({ index, day, from, to, stopCount, isOpen, onToggle }: DayHeadingProps) {
  const styles = useStyles();
  const units = useUnits();
  const toggle = useSingleTap(onToggle);
  const facts = joinFacts(
    day && formatLocalDay(day.start),
    day && formatDrive({ distanceM: day.distanceM, durationS: day.driveS }, units),
    stopCount > 0 && countOf(stopCount, 'stop'),
  );
  return (
    <Pressable
      role="button"
      aria-expanded={isOpen}
      aria-label={`Day ${index + 1}, ${from} to ${to}, ${facts}`}
      onPress={toggle}
      style={({ pressed }) => [styles.card, isOpen && styles.open, pressed && styles.pressed]}
    >
      <View style={styles.number}>
        <Type variant="tag" color="clayInk" maxFontSizeMultiplier={1.3}>
          Day
        </Type>
        <Type variant="trayHead" color="clayInk">
          {index + 1}
        </Type>
      </View>
      <View style={styles.words}>
        <Type variant="trayHeadSmall">{describeTrip(from, to)}</Type>
        <Type variant="caption" color="inkSoft">
          {facts}
        </Type>
      </View>
      <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} />
    </Pressable>
  );
}

const useStyles = themedStyles(({ colors, space, radius }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 6,
    paddingRight: space.md,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.card,
  },
  open: { borderColor: colors.clayWash, backgroundColor: colors.clayWash },
  pressed: { backgroundColor: colors.cardPressed },
  number: { minWidth: 47, alignItems: 'center' },
  words: { flex: 1 },
}));
