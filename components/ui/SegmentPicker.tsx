import { Pressable, View, type StyleProp, type ViewStyle } from 'react-native';
import { haptics } from '@/lib/device/haptics';
import { makeStyles } from './theme';
import { Type } from './Type';

interface SegmentPickerProps<T> {
  /** What is being chosen, for screen readers. */
  label: string;
  options: readonly { value: T; label: string }[];
  value: T;
  onChange: (value: T) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentPicker<T>({ label, options, value, onChange, style }: SegmentPickerProps<T>) {
  const styles = useStyles();
  const choose = (next: T) => {
    if (next === value) return;
    haptics.tick();
    onChange(next);
  };
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-checked={isChosen}
            aria-label={option.label}
            onPress={() => choose(option.value)}
            style={({ pressed }) => [styles.segment, pressed && styles.pressed, isChosen && styles.chosen]}
          >
            <Type variant="asideBold" color={isChosen ? 'clayInk' : 'inkSoft'} style={styles.label}>
              {option.label}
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
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.card,
  },
  segment: {
    flex: 1,
    minHeight: size.target,
    minWidth: size.target,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.button - 1,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  chosen: { backgroundColor: colors.clayWash, borderColor: colors.clayInk },
  pressed: { backgroundColor: colors.cardPressed },
  label: { textAlign: 'center' },
}));
