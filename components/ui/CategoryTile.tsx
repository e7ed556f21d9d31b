import { View } from 'react-native';
import type { Category } from '@/lib/places/types';
import { CATEGORY_COLORS } from '@/lib/theme';
import { CategoryIcon } from './CategoryIcon';
import { themedStyles } from './theme';

export function CategoryTile({ category, size = 44 }: { category: Category; size?: number }) {
  const styles = useStyles();
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: CATEGORY_COLORS[category] }]}>
      <CategoryIcon category={category} size={Math.round(size * 0.4 + 7)} color="onClay" />
    </View>
  );
}

const useStyles = themedStyles(({ radius }) => ({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.tile },
}));
