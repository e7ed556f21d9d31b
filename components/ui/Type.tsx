import { use } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { TYPE_STYLES, type ColorName, type TypeVariant } from '@/lib/theme';
import { BAR_TEXT_SCALE, IsInBar } from './textScale';
import { useInks } from './theme';

/** Titles start large, so they grow less than the text under them. */
const TITLE_TEXT_SCALE = 1.6;

interface TypeProps extends TextProps {
  variant?: TypeVariant;
  color?: ColorName;
}

export function Type({ variant = 'prose', color = 'ink', style, ...text }: TypeProps) {
  const inks = useInks();
  const ownLimit = 'fontFamily' in TYPE_STYLES[variant] ? TITLE_TEXT_SCALE : undefined;
  return (
    <Text
      maxFontSizeMultiplier={use(IsInBar) ? BAR_TEXT_SCALE : ownLimit}
      style={[faces[variant], styles.text, inks[color], style]}
      {...text}
    />
  );
}

// On the web, a style outside a sheet is compiled again at every render.
const faces = StyleSheet.create(TYPE_STYLES);

// A right-to-left name would otherwise jump to the far side of its row.
const styles = StyleSheet.create({ text: { fontVariant: ['tabular-nums'], textAlign: 'left' } });
