import { StyleSheet, Text, type TextProps } from 'react-native';
import { TYPE_STYLES, type ColorName, type TypeVariant } from '@/lib/theme';
import { useTheme } from './theme';

interface TypeProps extends TextProps {
  variant?: TypeVariant;
  color?: ColorName;
}

export function Type({ variant = 'prose', color = 'ink', style, ...text }: TypeProps) {
  const { colors } = useTheme();
  return <Text style={[TYPE_STYLES[variant], styles.figures, { color: colors[color] }, style]} {...text} />;
}

const styles = StyleSheet.create({ figures: { fontVariant: ['tabular-nums'] } });
