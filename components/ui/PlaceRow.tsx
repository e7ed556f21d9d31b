import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { joinWithCommas } from '@/lib/format/text';
import { CATEGORY_LABELS } from '@/lib/places/categories';
import type { Category } from '@/lib/places/types';
import { CategoryTile } from './CategoryTile';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { RowWords } from './RowWords';
import { useIsCramped } from './textScale';
import { themedStyles } from './theme';

interface PlaceRowProps {
  name: string;
  /** Null for a search result that is not an outdoor place. */
  category: Category | null;
  distance?: string;
  detail?: string;
  selected?: boolean;
  onPress: () => void;
  /** One button at the right, in place of the chevron. */
  action?: ReactNode;
}

export function PlaceRow({
  name,
  category,
  distance,
  detail,
  selected = false,
  onPress,
  action,
}: PlaceRowProps) {
  const styles = useStyles();
  const [isPressed, setIsPressed] = useState(false);
  const tileSize = useIsCramped() ? 32 : 44;
  const sentence = joinWithCommas(name, category && CATEGORY_LABELS[category].one, distance, detail);
  return (
    <View style={[styles.card, selected && styles.selected, isPressed && styles.pressed]}>
      <Pressable
        role="button"
        aria-label={sentence}
        onPress={onPress}
        onPressIn={() => setIsPressed(true)}
        onPressOut={() => setIsPressed(false)}
        style={[styles.main, action ? styles.beforeAction : null]}
      >
        {category ? (
          <CategoryTile category={category} size={tileSize} />
        ) : (
          <IconTile icon="location-outline" tone="plain" size={tileSize} />
        )}
        <RowWords title={name} figure={distance} detail={detail} detailVariant="caption" />
        {!action && <Icon name="chevron-forward" size={18} />}
      </Pressable>
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const useStyles = themedStyles(({ colors, space, radius }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.clayInk, backgroundColor: colors.clayWash },
  pressed: { backgroundColor: colors.cardPressed },
  main: {
    flex: 1,
    minHeight: 84,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
  },
  beforeAction: { paddingRight: space.sm },
  action: { paddingRight: space.md },
}));
