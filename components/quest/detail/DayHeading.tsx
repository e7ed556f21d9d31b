import { View } from 'react-native';

import { Icon, Tappable, themedStyles, Type, useUnits } from '@/components/ui';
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
  const facts = joinFacts(
    day && formatLocalDay(day.start),
    day && formatDrive({ distanceM: day.distanceM, durationS: day.driveS }, units),
    stopCount > 0 && countOf(stopCount, 'stop'),
  );
  return (
    <Tappable
      aria-expanded={isOpen}
      aria-label={`Day ${index + 1}, ${from} to ${to}, ${facts}`}
      onPress={onToggle}
      style={[styles.card, isOpen && styles.open]}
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
    </Tappable>
  );
}

const useStyles = themedStyles(({ colors, space, radius, surface }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 6,
    paddingRight: space.md,
    borderRadius: radius.button,
    ...surface.card,
  },
  open: { borderColor: colors.clayWash, backgroundColor: colors.clayWash },
  number: { minWidth: 47, alignItems: 'center' },
  words: { flex: 1 },
}));
