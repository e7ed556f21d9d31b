import { View } from 'react-native';
import { Choice, themedStyles, MenuPill, Type, useIsCramped, useUnits } from '@/components/ui';
import { stretchOf } from '@/lib/discovery/filter';
import type { Segment } from '@/lib/discovery/types';
import { formatSpan } from '@/lib/format/route';
import { countOf } from '@/lib/format/text';
import { formatWholeDistance } from '@/lib/format/units';

const TITLE = 'Part of the route';
const NAMES: Record<Segment, string> = { first: 'First', middle: 'Middle', last: 'Last' };

interface ThirdPickerProps {
  thirds: { segment: Segment; count: number }[];
  routeDistanceM: number;
  value: Segment | null;
  onChange: (segment: Segment | null) => void;
}

/** The whole drive or a third of it, each with its distances and its count of places. In little room it is a menu. */
export function ThirdPicker({ thirds, routeDistanceM, value, onChange }: ThirdPickerProps) {
  const styles = useStyles();
  const units = useUnits();
  const isCramped = useIsCramped();
  const whole = { segment: null, count: thirds.reduce((sum, { count }) => sum + count, 0) };
  const parts = [whole, ...thirds].map(({ segment, count }) => ({
    segment,
    count,
    name: segment ? NAMES[segment] : 'All',
    span: segment
      ? formatSpan(stretchOf(segment, routeDistanceM), units)
      : formatWholeDistance(routeDistanceM, units),
  }));

  if (isCramped) {
    const labelOf = (segment: Segment | null) => (segment ? `${NAMES[segment]} third` : 'Whole drive');
    const options = parts.map(({ segment, count }) => ({
      value: segment,
      label: labelOf(segment),
      detail: countOf(count, 'place'),
    }));
    return (
      <MenuPill
        title={TITLE}
        label={labelOf(value)}
        isNarrowing={value !== null}
        options={options}
        value={value}
        onChange={onChange}
      />
    );
  }
  return (
    <View role="radiogroup" aria-label={TITLE} style={styles.track}>
      {parts.map(({ segment, count, name, span }) => (
        <Choice
          key={name}
          label={`${name}, ${span}, ${countOf(count, 'place')}`}
          isChosen={segment === value}
          onPress={() => onChange(segment)}
          style={styles.part}
        >
          <View style={styles.title}>
            <Type variant="asideBold" color={segment === value ? 'clayInk' : 'ink'}>
              {name}
            </Type>
            {count > 0 && (
              <Type variant="caption" color="clayInk">
                {count}
              </Type>
            )}
          </View>
          <Type variant="caption" color="inkSoft">
            {span}
          </Type>
        </Choice>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors, space, radius }) => ({
  track: {
    flexDirection: 'row',
    padding: space.xxs,
    borderRadius: radius.button,
    backgroundColor: colors.inset,
  },
  part: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.button - space.xxs },
  title: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'center',
    columnGap: space.xs,
  },
}));
