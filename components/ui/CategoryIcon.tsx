import Svg, { Path } from 'react-native-svg';
import type { Category } from '@/lib/places/types';
import type { ColorName } from '@/lib/theme';
import { CATEGORY_SHAPES, SHAPE_SIZE } from '@/lib/theme/categoryShapes';
import { useTokens } from './theme';

interface CategoryIconProps {
  category: Category;
  size?: number;
  color?: ColorName;
}

/** Decoration only: the control around it carries the label. */
export function CategoryIcon({ category, size = 20, color = 'inkSoft' }: CategoryIconProps) {
  const { colors } = useTokens();
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${SHAPE_SIZE} ${SHAPE_SIZE}`} aria-hidden>
      <Path {...CATEGORY_SHAPES[category](colors[color])} strokeLinecap="round" />
    </Svg>
  );
}
