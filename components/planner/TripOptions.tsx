import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useApp } from '@/components/AppContext';
import { Icon, Tappable, themedStyles, Type, type IconName } from '@/components/ui';
import { describeDay } from '@/lib/planner/calendar';
import { startDay } from '@/lib/planner/plannerState';
import { viasLeft } from '@/lib/planner/trip';

import { DateDialog } from './DateDialog';
import { pickPlace } from './pickPlace';
import { useToday } from './useToday';

export function TripOptions() {
  const styles = useStyles();
  const { planner } = useApp();
  const today = useToday();
  const day = useStore(planner.store, (state) => startDay(state, today));
  const isRoundTrip = useStore(planner.store, (state) => state.isRoundTrip);
  const hasRoom = useStore(planner.store, (state) => viasLeft(state) > 0);
  const [isChoosingDay, setIsChoosingDay] = useState(false);
  return (
    <View style={styles.strip}>
      <Option
        icon="calendar-outline"
        label={describeDay(day, today)}
        spokenLabel={`Start date: ${describeDay(day, today)}`}
        onPress={() => setIsChoosingDay(true)}
      />
      <Option
        icon={isRoundTrip ? 'checkbox' : 'square-outline'}
        label="Round trip"
        isOn={isRoundTrip}
        onPress={() => planner.setRoundTrip(!isRoundTrip)}
      />
      {hasRoom && <Option icon="add" label="Via" spokenLabel="Add a via" onPress={() => pickPlace('via')} />}
      {isChoosingDay && (
        <DateDialog
          value={day}
          today={today}
          onChange={planner.setStartDate}
          onClose={() => setIsChoosingDay(false)}
        />
      )}
    </View>
  );
}

interface OptionProps {
  icon: IconName;
  label: string;
  spokenLabel?: string;
  /** Makes it a checkbox. */
  isOn?: boolean;
  onPress: () => void;
}

function Option({ icon, label, spokenLabel = label, isOn, onPress }: OptionProps) {
  const styles = useStyles();
  const ink = isOn ? 'clayInk' : 'inkSoft';
  return (
    <Tappable
      role={isOn === undefined ? 'button' : 'checkbox'}
      aria-checked={isOn}
      aria-label={spokenLabel}
      onPress={onPress}
      style={styles.option}
    >
      <Icon name={icon} size={16} color={ink} />
      <Type variant="asideBold" color={ink}>
        {label}
      </Type>
    </Tappable>
  );
}

const useStyles = themedStyles(({ colors, space, size }) => ({
  strip: { flexDirection: 'row', flexWrap: 'wrap', backgroundColor: colors.inset },
  option: {
    flexGrow: 1,
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.sm,
  },
}));
