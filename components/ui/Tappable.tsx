import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { themedStyles } from './theme';
import { useSingleTap } from './useSingleTap';

interface TappableProps extends Omit<PressableProps, 'style'> {
  style: StyleProp<ViewStyle>;
}

/** A button that is tinted while it is pressed, and acts once on a double tap. */
export function Tappable({ onPress, style, ...pressable }: TappableProps) {
  const styles = useStyles();
  const press = useSingleTap(onPress);
  return (
    <Pressable
      role="button"
      {...pressable}
      onPress={press}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const useStyles = themedStyles(({ colors }) => ({ pressed: { backgroundColor: colors.cardPressed } }));
