import { ActivityIndicator, Pressable, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '@/lib/theme';
import { Icon, type IconName } from './Icon';
import { themedStyles, useTokens } from './theme';
import { Type } from './Type';
import { useSingleTap } from './useSingleTap';

type ButtonKind = 'solid' | 'outlined' | 'plain' | 'alarm';

const INK: Record<ButtonKind, ColorName> = {
  solid: 'onClay',
  outlined: 'ink',
  plain: 'clayInk',
  alarm: 'alarmInk',
};

interface ActionButtonProps {
  label: string;
  /** A small second line. */
  detail?: string;
  onPress: () => void;
  kind?: ButtonKind;
  size?: 'small' | 'regular' | 'large';
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** Read aloud in place of the label: "Add Hanging Lake". */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function ActionButton({
  label,
  detail,
  onPress,
  kind = 'solid',
  size = 'regular',
  icon,
  busy = false,
  disabled = false,
  'aria-label': spokenLabel,
  style,
}: ActionButtonProps) {
  const styles = useStyles();
  const { colors } = useTokens();
  const ink = INK[kind];
  const press = useSingleTap(onPress);
  return (
    <Pressable
      role="button"
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={press}
      style={({ pressed }) => [
        styles.button,
        styles[size],
        styles[kind],
        style,
        pressed && (kind === 'solid' ? styles.solidPressed : styles.pressed),
        disabled && styles.disabled,
      ]}
    >
      {busy ? (
        <ActivityIndicator size="small" color={colors[ink]} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={18} color={ink} />
      )}
      <Type variant={size === 'small' ? 'asideBold' : 'proseBold'} color={ink} style={styles.label}>
        {label}
        {detail ? <Type variant="caption" color={ink}>{`\n${detail}`}</Type> : null}
      </Type>
    </Pressable>
  );
}

const useStyles = themedStyles(({ colors, space, radius, size }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.button,
  },
  small: { minHeight: size.target, minWidth: size.target, paddingHorizontal: space.md, gap: space.xs },
  regular: { minHeight: size.button },
  large: { minHeight: size.mainButton },
  solid: { backgroundColor: colors.clay },
  outlined: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.ruleBold },
  plain: {},
  alarm: { backgroundColor: colors.alarmWash, borderWidth: 1, borderColor: colors.alarmRule },
  solidPressed: { backgroundColor: colors.clayPressed },
  pressed: { backgroundColor: colors.cardPressed },
  disabled: { opacity: 0.48 },
  label: { flexShrink: 1, textAlign: 'center' },
}));
