import dayjs from 'dayjs';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { BarText, Choice, Dialog, IconButton, themedStyles, Type } from '@/components/ui';
import { daysOfMonth } from '@/lib/planner/calendar';

const WEEKDAYS = ['Su', 'Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa'];
/** Seven targets and the dialog's margins. */
const WEEK_WIDTH = 352;

interface DateDialogProps {
  value: string;
  today: string;
  onChange: (day: string) => void;
  onClose: () => void;
}

/** A month at a time. Where seven targets do not fit across, the days to come flow in rows and name their weekday. */
export function DateDialog({ value, today, onChange, onClose }: DateDialogProps) {
  const styles = useStyles();
  const hasWeeks = useWindowDimensions().width >= WEEK_WIDTH;
  const [monthsLater, setMonthsLater] = useState(0);
  const days = daysOfMonth(value, monthsLater);
  const first = dayjs(days[0]);

  function choose(day: string) {
    onChange(day);
    onClose();
  }

  const pastDay = (day: string) =>
    hasWeeks && (
      <View key={day} aria-hidden style={[styles.day, styles.inWeek]}>
        <Type variant="caption" color="inkSoft" style={styles.past}>
          {dayjs(day).date()}
        </Type>
      </View>
    );
  const comingDay = (day: string) => (
    <Choice
      key={day}
      label={dayjs(day).format('dddd, MMMM D')}
      isChosen={day === value}
      onPress={() => choose(day)}
      style={[styles.day, hasWeeks ? styles.inWeek : styles.inFlow]}
    >
      {!hasWeeks && (
        <Type variant="tag" color="inkSoft">
          {WEEKDAYS[dayjs(day).day()]}
        </Type>
      )}
      <Type variant="proseBold" color={day === value || day === today ? 'clayInk' : 'ink'}>
        {dayjs(day).date()}
      </Type>
    </Choice>
  );

  return (
    <Dialog
      visible
      title="Start date"
      secondaryAction={value === today ? undefined : { label: 'Start today', onPress: () => choose(today) }}
      onClose={onClose}
    >
      <Type variant="aside" color="inkSoft">
        Routes avoid roads that are usually closed that month.
      </Type>
      <View style={styles.month}>
        <Type variant="rowHead" aria-live="polite" style={styles.monthName}>
          {first.format('MMMM YYYY')}
        </Type>
        <IconButton
          repeats
          icon="chevron-back"
          label="Previous month"
          disabled={!first.isAfter(today)}
          onPress={() => setMonthsLater(monthsLater - 1)}
        />
        <IconButton
          repeats
          icon="chevron-forward"
          label="Next month"
          onPress={() => setMonthsLater(monthsLater + 1)}
        />
      </View>
      <View role="radiogroup" aria-label="Day" style={[styles.days, hasWeeks ? styles.weeks : styles.flow]}>
        <BarText>
          {hasWeeks &&
            WEEKDAYS.map((weekday) => (
              <Type
                key={weekday}
                variant="tag"
                color="inkSoft"
                aria-hidden
                style={[styles.inWeek, styles.weekday]}
              >
                {weekday}
              </Type>
            ))}
          {hasWeeks &&
            WEEKDAYS.slice(0, first.day()).map((weekday) => <View key={weekday} style={styles.inWeek} />)}
          {days.map((day) => (day < today ? pastDay(day) : comingDay(day)))}
        </BarText>
      </View>
    </Dialog>
  );
}

const useStyles = themedStyles(({ colors, space, radius, size }) => ({
  month: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  monthName: { flex: 1 },
  days: { flexDirection: 'row', flexWrap: 'wrap', alignContent: 'flex-start', marginHorizontal: -space.lg },
  // Every month is as tall as the longest, so that the arrows stay under the finger.
  weeks: { minHeight: 6 * size.target + space.xxl },
  flow: { minHeight: 6 * size.target },
  weekday: { textAlign: 'center', paddingVertical: space.sm },
  day: {
    minHeight: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
  },
  inWeek: { width: '14.28%', minWidth: 0 },
  inFlow: { width: '16.66%', minWidth: 0 },
  past: { textDecorationLine: 'line-through' },
}));
