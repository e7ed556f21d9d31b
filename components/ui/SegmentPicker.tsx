import { View, type StyleProp, type ViewStyle } from 'react-native';

import { joinWithCommas } from '@/lib/format/text';
import { Choice } from './Choice';
import { themedStyles } from './theme';
import { Type } from './Type';

interface SegmentPickerProps<T> {
  /** What is being chosen, for screen readers. */
  label: string;
  /** A `detail` is a small second line, which `spokenDetail` says in full. */
  options: readonly { value: T; label: string; detail?: string; spokenDetail?: string }[];
  value: T;
  onChange: (value: T) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentPicker<T>({ label, options, value, onChange, style }: SegmentPickerProps<T>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => (
        <Choice
          key={option.label}
          label={joinWithCommas(option.label, option.spokenDetail ?? option.detail)}
          isChosen={option.value === value}
          onPress={() => option.value !== value && onChange(option.value)}
          style={styles.segment}
        >
          <Type
            variant="asideBold"
            color={option.value === value ? 'clayInk' : 'inkSoft'}
            style={styles.label}
          >
            {option.label}
          </Type>
          {option.detail !== undefined && (
            <Type variant="tag" color={option.value === value ? 'clayInk' : 'inkSoft'} style={styles.detail}>
              {option.detail}
            </Type>
          )}
        </Choice>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ space, radius, surface }) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radius.button,
    ...surface.card,
  },
  segment: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: space.xxs,
    borderRadius: radius.button - 1,
  },
  label: { textAlign: 'center' },
  detail: { textAlign: 'center', fontWeight: '500' },
}));
