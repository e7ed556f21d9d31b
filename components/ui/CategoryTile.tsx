import { View } from 'react-native';
import type { Category } from '@/lib/places/types';
import { CATEGORY_COLORS } from '@/lib/theme';
import { Icon, type IconName } from './Icon';
import { themedStyles } from './theme';

export const CATEGORY_ICONS: Record<Category, IconName> = {
  waterfall: 'water-outline',
  trail: 'walk-outline',
  park: 'leaf-outline',
  scenic: 'binoculars-outline',
  lake: 'boat-outline',
  beach: 'umbrella-outline',
  landmark: 'triangle-outline',
};

export function CategoryTile({ category, size = 44 }: { category: Category; size?: number }) {
  const styles = useStyles();
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: CATEGORY_COLORS[category] }]}>
      <Icon name={CATEGORY_ICONS[category]} size={size / 2} color="onClay" />
    </View>
  );
}

const useStyles = themedStyles(({ radius }) => ({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.tile },
}));
