import { useState } from 'react';
import { View } from 'react-native';
import { CATEGORY_LABELS } from '@/lib/places/categories';
import { CATEGORIES, type Category } from '@/lib/places/types';
import { Pill } from './Pill';
import { PillRail } from './PillRail';
import { themedStyles } from './theme';
import { Type } from './Type';

interface CategoryPillsProps {
  value: readonly Category[];
  onChange: (categories: Category[]) => void;
  /** One sideways line across a tray, in place of wrapping. */
  rail?: boolean;
  counts?: Record<Category, number>;
}

export function CategoryPills({ value, onChange, rail = false, counts }: CategoryPillsProps) {
  const styles = useStyles();
  const [wasRefused, setWasRefused] = useState(false);
  const toggle = (toggled: Category) => {
    const next = CATEGORIES.filter((category) => value.includes(category) !== (category === toggled));
    setWasRefused(next.length === 0);
    if (next.length > 0) onChange(next);
  };
  const pills = CATEGORIES.map((category) => (
    <Pill
      key={category}
      label={CATEGORY_LABELS[category].many}
      category={category}
      count={counts?.[category] || undefined}
      selected={value.includes(category)}
      onPress={() => toggle(category)}
    />
  ));
  return (
    <View role="group" aria-label="Categories" style={styles.group}>
      {rail ? <PillRail>{pills}</PillRail> : <View style={styles.wrapped}>{pills}</View>}
      {wasRefused && (
        <Type variant="caption" color="cautionInk" role="alert">
          Keep at least one category on.
        </Type>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  group: { gap: space.sm },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
}));
