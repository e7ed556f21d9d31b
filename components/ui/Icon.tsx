import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, Text } from 'react-native';
import type { ColorName } from '@/lib/theme';
import { useInks } from './theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** An icon as text, to be set in `ICON_FACE`. */
export const glyphOf = (name: IconName) => String.fromCodePoint(Number(Ionicons.glyphMap[name]));
export const ICON_FACE = {
  fontFamily: Ionicons.getFontFamily(),
  fontWeight: 'normal',
  fontStyle: 'normal',
} as const;

/** Decoration only: the control around it carries the label. The root layout has loaded its font. */
export function Icon({ name, size = 20, color = 'inkSoft' }: IconProps) {
  const inks = useInks();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      selectable={false}
      style={[styles.glyph, inks[color], { fontSize: size }]}
    >
      {glyphOf(name)}
    </Text>
  );
}

const styles = StyleSheet.create({ glyph: ICON_FACE });
