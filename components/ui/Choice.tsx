import type { ReactNode } from 'react';
import { Pressable, type StyleProp, type ViewStyle } from 'react-native';
import { haptics } from '@/lib/device/haptics';
import { Icon } from './Icon';
import { themedStyles } from './theme';
import { useSingleTap } from './useSingleTap';

interface ChoiceProps {
  /** Read aloud in place of the children. */
  label: string;
  isChosen: boolean;
  disabled?: boolean;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** One option of a radio group, tinted and edged while it is chosen. */
export function Choice({ label, isChosen, disabled, onPress, style, children }: ChoiceProps) {
  const styles = useStyles();
  const press = useSingleTap(() => {
    if (!isChosen) haptics.tick();
    onPress();
  });
  return (
    <Pressable
      role="radio"
      aria-checked={isChosen}
      aria-label={label}
      disabled={disabled}
      onPress={press}
      style={({ pressed }) => [styles.choice, style, isChosen && styles.chosen, pressed && styles.pressed]}
    >
      {children}
    </Pressable>
  );
}

export const RadioMark = ({ isChosen }: { isChosen: boolean }) => (
  <Icon name={isChosen ? 'radio-button-on' : 'radio-button-off'} color={isChosen ? 'clayInk' : 'inkSoft'} />
);

const useStyles = themedStyles(({ colors, size }) => ({
  choice: { minHeight: size.target, minWidth: size.target, borderWidth: 1, borderColor: 'transparent' },
  chosen: { backgroundColor: colors.clayWash, borderColor: colors.clayInk },
  pressed: { backgroundColor: colors.cardPressed },
}));
