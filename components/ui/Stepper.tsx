import { View } from 'react-native';

import { IconButton } from './IconButton';
import { themedStyles } from './theme';
import { Type } from './Type';

interface StepperProps {
  label: string;
  /** From least to most. `value` need not be one of them. */
  steps: readonly number[];
  value: number;
  format: (value: number) => string;
  onChange: (value: number) => void;
  /** Read aloud for the two buttons. */
  words?: [less: string, more: string];
}

export function Stepper({ label, steps, value, format, onChange, words = ['Less', 'More'] }: StepperProps) {
  const styles = useStyles();
  const stepTo = (icon: 'remove' | 'add', word: string, next: number | undefined) => (
    <IconButton
      repeats
      icon={icon}
      label={`${label}: ${word}`}
      disabled={next === undefined}
      onPress={() => onChange(next ?? value)}
    />
  );
  return (
    <View style={styles.row}>
      {stepTo(
        'remove',
        words[0],
        steps.findLast((step) => step < value),
      )}
      <View
        accessible
        role="group"
        aria-label={`${label}: ${format(value)}`}
        aria-live="polite"
        style={styles.words}
      >
        <Type variant="caption" color="inkSoft" style={styles.centred}>
          {label}
        </Type>
        <Type variant="trayHead" style={styles.centred}>
          {format(value)}
        </Type>
      </View>
      {stepTo(
        'add',
        words[1],
        steps.find((step) => step > value),
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors, space, radius }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.inset,
  },
  words: { flex: 1 },
  centred: { textAlign: 'center' },
}));
