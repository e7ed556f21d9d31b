import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { haptics } from '@/lib/device/haptics';
import { CATEGORY_LABELS } from '@/lib/places/categories';
import { CATEGORIES, type Category } from '@/lib/places/types';

import { CategoryIcon } from './CategoryIcon';
import { CategoryTile } from './CategoryTile';
import { Pill } from './Pill';
import { PillRail } from './PillRail';
import { themedStyles } from './theme';
import { Type } from './Type';
import { useSingleTap } from './useSingleTap';

const TILE = 28;

interface CategoryPillsProps {
  value: readonly Category[];
  onChange: (categories: Category[]) => void;
  /** Narrows results: while all show, one tap shows a category alone. Otherwise each pill is a switch. */
  filter?: boolean;
  /** One sideways line across a tray, in place of wrapping. */
  rail?: boolean;
  counts?: Record<Category, number>;
  /** Another pill, to stand before a filter's own. */
  leading?: ReactNode;
}

export function CategoryPills(props: CategoryPillsProps) {
  const { value, onChange, filter = false, rail = false, counts, leading } = props;
  const styles = useStyles();
  const [wasRefused, setWasRefused] = useState(false);
  const showsAll = value.length === CATEGORIES.length;
  const showAll = () => onChange([...CATEGORIES]);

  function press(pressed: Category) {
    const next = CATEGORIES.filter((category) => value.includes(category) !== (category === pressed));
    setWasRefused(!filter && next.length === 0);
    if (filter && showsAll) onChange([pressed]);
    else if (next.length > 0) onChange(next);
    else if (filter) showAll();
  }

  const pills = filter ? (
    <>
      {leading}
      <Pill label="All" aria-label="All categories" selected={showsAll} onPress={showAll} />
      {CATEGORIES.map((category) => (
        <Pill
          key={category}
          label={CATEGORY_LABELS[category].many}
          category={category}
          count={counts?.[category] || undefined}
          selected={!showsAll && value.includes(category)}
          onPress={() => press(category)}
        />
      ))}
    </>
  ) : (
    CATEGORIES.map((category) => (
      <CategorySwitch
        key={category}
        category={category}
        isOn={value.includes(category)}
        onPress={() => press(category)}
      />
    ))
  );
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

/** All seven start on, so "on" is the quiet state: only the icon's tile has colour. */
function CategorySwitch({
  category,
  isOn,
  onPress,
}: {
  category: Category;
  isOn: boolean;
  onPress: () => void;
}) {
  const styles = useStyles();
  const label = CATEGORY_LABELS[category].many;
  const press = useSingleTap(() => {
    haptics.tick();
    onPress();
  });
  return (
    <Pressable
      role="checkbox"
      aria-checked={isOn}
      aria-label={label}
      onPress={press}
      style={({ pressed }) => [styles.chip, isOn ? styles.on : styles.off, pressed && styles.pressed]}
    >
      <View style={styles.tile}>
        {isOn ? (
          <CategoryTile category={category} size={TILE} />
        ) : (
          <CategoryIcon category={category} size={18} />
        )}
      </View>
      <Type variant="aside" color={isOn ? 'ink' : 'inkSoft'} style={!isOn && styles.struck}>
        {label}
      </Type>
    </Pressable>
  );
}

const useStyles = themedStyles(({ colors, space, size, radius }) => ({
  group: { gap: space.sm },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  chip: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: 7,
    paddingRight: space.md,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  on: { borderColor: colors.rule, backgroundColor: colors.card },
  off: { borderColor: colors.ruleBold, borderStyle: 'dashed' },
  pressed: { backgroundColor: colors.cardPressed },
  tile: {
    width: TILE,
    height: TILE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
  struck: { textDecorationLine: 'line-through' },
}));
