import { use } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { TYPE_STYLES, type ColorName, type TypeVariant } from '@/lib/theme';
import { BAR_TEXT_SCALE, IsInBar } from './textScale';
import { useTheme } from './theme';

/** Titles start large, so they grow less than the text under them. */
const TITLE_TEXT_SCALE = 1.6;

interface TypeProps extends TextProps {
  variant?: TypeVariant;
  color?: ColorName;
}

export function Type({ variant = 'prose', color = 'ink', style, ...text }: TypeProps) {
  const { colors } = useTheme();
  const face = TYPE_STYLES[variant];
  const ownLimit = 'fontFamily' in face ? TITLE_TEXT_SCALE : undefined;
  return (
    <Text
      maxFontSizeMultiplier={use(IsInBar) ? BAR_TEXT_SCALE : ownLimit}
      style={[face, styles.text, { color: colors[color] }, style]}
      {...text}
    />
  );
}

// A right-to-left name would otherwise jump to the far side of its row.
const styles = StyleSheet.create({ text: { fontVariant: ['tabular-nums'], textAlign: 'left' } });
