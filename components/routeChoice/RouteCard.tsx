import { View } from 'react-native';

import { CategoryTile, Choice, Icon, themedStyles, Type, useUnits } from '@/components/ui';
import { countByCategory } from '@/lib/discovery/filter';
import type { RoutePreview } from '@/lib/discovery/preview';
import { countOf } from '@/lib/format/text';
import { formatDriveTime } from '@/lib/format/time';
import { formatWholeDistance } from '@/lib/format/units';
import { CATEGORY_LABELS } from '@/lib/places/categories';
import { CATEGORIES, type Route } from '@/lib/places/types';

import { describeWay } from './routeWording';

interface RouteCardProps {
  route: Route;
  preview: RoutePreview | undefined;
  pace: string | null;
  highlightNames: string;
  hasMostToSee: boolean;
  isChosen: boolean;
  onPress: () => void;
}

const MOST_TO_SEE = 'Most to see';

export function RouteCard({
  route,
  preview,
  pace,
  highlightNames,
  hasMostToSee,
  isChosen,
  onPress,
}: RouteCardProps) {
  const styles = useStyles();
  const time = formatDriveTime(route.durationS);
  const distance = formatWholeDistance(route.distanceM, useUnits());
  const way = describeWay(route, preview?.states ?? []);
  const totals = countByCategory(preview?.highlights ?? []);
  const counts = CATEGORIES.map((category) => ({ category, count: totals[category] })).filter(
    ({ count }) => count > 0,
  );
  const spokenCounts = counts.map(({ category, count }) => {
    const { one, many } = CATEGORY_LABELS[category];
    return countOf(count, one, many).toLowerCase();
  });
  const spoken = [time, distance, pace, hasMostToSee && MOST_TO_SEE, way, ...spokenCounts, highlightNames];

  return (
    <Choice
      label={spoken.filter(Boolean).join(', ')}
      isChosen={isChosen}
      onPress={onPress}
      style={styles.card}
    >
      <Icon
        name={isChosen ? 'radio-button-on' : 'radio-button-off'}
        size={24}
        color={isChosen ? 'clayInk' : 'inkSoft'}
      />
      <View style={styles.facts}>
        <View style={styles.line}>
          <Type variant="trayHead">{time}</Type>
          <Type variant="rowHead" style={styles.grow}>
            {distance}
          </Type>
          {pace !== null && (
            <Type variant="asideBold" color={isChosen ? 'clayInk' : 'inkSoft'}>
              {pace}
            </Type>
          )}
        </View>
        {way !== '' && (
          <Type variant="caption" color="inkSoft">
            {way}
          </Type>
        )}
        {counts.length > 0 && (
          <>
            <View style={styles.line}>
              {counts.map(({ category, count }) => (
                <View key={category} style={styles.count}>
                  <CategoryTile category={category} size={22} />
                  <Type variant="asideBold">{count}</Type>
                </View>
              ))}
              {hasMostToSee && (
                <Type variant="tag" color="onClay" style={styles.badge}>
                  {MOST_TO_SEE}
                </Type>
              )}
            </View>
            <Type variant="caption" numberOfLines={isChosen ? 2 : 1}>
              {highlightNames}
            </Type>
          </>
        )}
      </View>
    </Choice>
  );
}

const useStyles = themedStyles(({ colors, space, radius }) => ({
  card: {
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: 10,
    borderRadius: radius.card,
    borderColor: colors.rule,
    backgroundColor: colors.card,
  },
  facts: { flex: 1, gap: 3 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: space.xs,
  },
  grow: { flexGrow: 1 },
  badge: {
    overflow: 'hidden',
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    borderRadius: radius.tag,
    backgroundColor: colors.clay,
  },
  count: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
}));
