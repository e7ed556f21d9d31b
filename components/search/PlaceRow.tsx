import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { CategoryTile, IconTile, themedStyles, Type, useIsCramped, useSingleTap } from '@/components/ui';
import { joinWithCommas } from '@/lib/format/text';
import { CATEGORY_LABELS } from '@/lib/places/categories';
import type { SearchResult } from '@/lib/places/types';
import { describeResult } from '@/lib/search/results';

import { iconOf } from './SearchRow';

interface PlaceRowProps {
  result: SearchResult;
  distance?: string;
  selected?: boolean;
  onPress: () => void;
  /** One compact button at the right. */
  action?: ReactNode;
}

/** A search result in a tray or a dialog, in the look of the places that are listed there. */
export function PlaceRow({ result, distance, selected = false, onPress, action }: PlaceRowProps) {
  const styles = useStyles();
  const [isPressed, setIsPressed] = useState(false);
  const press = useSingleTap(onPress);
  const tileSize = useIsCramped() ? 28 : 36;
  const { name, category } = result;
  const detail = describeResult(result);
  const sentence = joinWithCommas(name, category && CATEGORY_LABELS[category].one, distance, detail);
  return (
    <View style={[styles.row, selected && styles.selected, isPressed && styles.pressed]}>
      <Pressable
        role="button"
        aria-label={sentence}
        onPress={press}
        onPressIn={() => setIsPressed(true)}
        onPressOut={() => setIsPressed(false)}
        style={styles.main}
      >
        {category ? (
          <CategoryTile category={category} size={tileSize} />
        ) : (
          <IconTile icon={iconOf(result)} tone="plain" size={tileSize} />
        )}
        <View style={styles.words}>
          <Type variant="rowHead" numberOfLines={3}>
            {name}
          </Type>
          <Type variant="caption" color="inkSoft">
            {detail}
          </Type>
          {distance !== undefined && (
            <Type variant="caption" style={styles.distance}>
              {distance}
            </Type>
          )}
        </View>
      </Pressable>
      {action}
    </View>
  );
}

const useStyles = themedStyles(({ colors, space, size }) => ({
  row: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1, borderColor: colors.rule },
  selected: { backgroundColor: colors.clayWash },
  pressed: { backgroundColor: colors.cardPressed },
  main: {
    flex: 1,
    minHeight: size.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: 6,
  },
  words: { flex: 1 },
  distance: { fontWeight: '700' },
}));
