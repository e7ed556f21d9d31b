import { ActivityIndicator, Pressable, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconName } from './Icon';
import { BAR_TEXT_SCALE } from './textScale';
import { themedStyles, useTokens } from './theme';
import { Type } from './Type';
import { useSingleTap } from './useSingleTap';

interface RowButtonProps {
  icon: IconName;
  /** One short word. Without it the icon stands alone. */
  label: string | undefined;
  'aria-label': string;
  busy?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** An icon over a word, quiet enough to repeat down a list. */
export function RowButton({
  icon,
  label,
  'aria-label': spokenLabel,
  busy = false,
  onPress,
  style,
}: RowButtonProps) {
  const styles = useStyles();
  const { colors } = useTokens();
  const press = useSingleTap(onPress);
  return (
    <Pressable
      role="button"
      aria-label={spokenLabel}
      aria-busy={busy}
      disabled={busy}
      onPress={press}
      style={({ pressed }) => [styles.button, style, pressed && styles.pressed]}
    >
      {busy ? (
        <ActivityIndicator size="small" color={colors.clayInk} aria-hidden />
      ) : (
        <Icon name={icon} size={22} color="clayInk" />
      )}
      {label !== undefined && (
        <Type variant="tag" color="clayInk" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
          {label}
        </Type>
      )}
    </Pressable>
  );
}

const useStyles = themedStyles(({ colors, space, radius, size }) => ({
  button: {
    minWidth: size.button,
    minHeight: size.button,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xxs,
    borderRadius: radius.button,
  },
  pressed: { backgroundColor: colors.cardPressed },
}));
