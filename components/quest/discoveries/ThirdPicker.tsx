import { Pressable, View } from 'react-native';
import { makeStyles, Type, useUnits } from '@/components/ui';
import { haptics } from '@/lib/device/haptics';
import { stretchOf } from '@/lib/discovery/filter';
import type { Segment } from '@/lib/discovery/types';
import { formatSpan } from '@/lib/format/route';
import { countOf } from '@/lib/format/text';
import { formatWholeDistance } from '@/lib/format/units';
import type { Listing } from './listing';

const NAMES: Record<Segment, string> = { first: 'First', middle: 'Middle', last: 'Last' };

interface ThirdPickerProps {
  thirds: Listing['thirds'];
  routeDistanceM: number;
  value: Segment | null;
  onChange: (segment: Segment | null) => void;
}

/** The whole drive or a third of it, each with its distances and its count of places. */
export function ThirdPicker({ thirds, routeDistanceM, value, onChange }: ThirdPickerProps) {
  const styles = useStyles();
  const units = useUnits();
  const whole = { segment: null, count: thirds.reduce((sum, { count }) => sum + count, 0) };
  return (
    <View role="radiogroup" aria-label="Part of the route" style={styles.track}>
      {[whole, ...thirds].map(({ segment, count }) => {
        const isChosen = segment === value;
        const name = segment ? NAMES[segment] : 'All';
        const span = segment
          ? formatSpan(stretchOf(segment, routeDistanceM), units)
          : formatWholeDistance(routeDistanceM, units);
        return (
          <Pressable
            key={name}
            role="radio"
            aria-checked={isChosen}
            aria-label={`${name}, ${span}, ${countOf(count, 'place')}`}
            onPress={() => {
              haptics.tick();
              onChange(segment);
            }}
            style={({ pressed }) => [styles.part, pressed && styles.pressed, isChosen && styles.chosen]}
          >
            <View style={styles.title}>
              <Type variant="asideBold" color={isChosen ? 'clayInk' : 'ink'}>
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
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius, size }) => ({
  track: {
    flexDirection: 'row',
    padding: space.xxs,
    borderRadius: radius.button,
    backgroundColor: colors.inset,
  },
  part: {
    flex: 1,
    minHeight: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button - space.xxs,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  chosen: { backgroundColor: colors.clayWash, borderColor: colors.clayInk },
  pressed: { backgroundColor: colors.cardPressed },
  title: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'center',
    columnGap: space.xs,
  },
}));
