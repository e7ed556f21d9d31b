import Ionicons from '@expo/vector-icons/Ionicons';
import type { ColorName } from '@/lib/theme';
import { useTokens } from './theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decoration only: the control around it carries the label. */
export function Icon({ name, size = 20, color = 'inkSoft' }: IconProps) {
  const { colors } = useTokens();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
