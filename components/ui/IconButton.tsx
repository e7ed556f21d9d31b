import { Pressable } from 'react-native';
import type { ColorName } from '@/lib/theme';
import { Icon, type IconName } from './Icon';
import { themedStyles } from './theme';
import { useSingleTap } from './useSingleTap';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  kind?: 'outlined' | 'plain';
  color?: ColorName;
  disabled?: boolean;
  /** Every tap counts, however quick: for zooming and stepping a value. */
  repeats?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  kind = 'outlined',
  color = 'ink',
  disabled = false,
  repeats = false,
}: IconButtonProps) {
  const styles = useStyles();
  const pressOnce = useSingleTap(onPress);
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={repeats ? onPress : pressOnce}
      style={({ pressed }) => [
        styles.button,
        kind === 'outlined' && styles.outlined,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    >
      <Icon name={icon} color={color} />
    </Pressable>
  );
}

const useStyles = themedStyles(({ colors, radius, size }) => ({
  button: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
  },
  outlined: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.ruleBold },
  pressed: { backgroundColor: colors.cardPressed },
  disabled: { opacity: 0.48 },
}));
