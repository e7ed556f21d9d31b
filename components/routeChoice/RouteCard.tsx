import { View } from 'react-native';

import { CategoryIcon, Choice, Icon, themedStyles, Type, useUnits } from '@/components/ui';
import { countByCategory } from '@/lib/discovery/filter';
import type { RoutePreview } from '@/lib/discovery/preview';
import { describeClosure, routeDemands } from '@/lib/format/route';
import { countOf, joinFacts } from '@/lib/format/text';
import { formatDriveTime } from '@/lib/format/time';
import { formatWholeDistance } from '@/lib/format/units';
import { CATEGORY_LABELS } from '@/lib/places/categories';
import { CATEGORIES, type Route } from '@/lib/places/types';

import { RouteNote } from './RouteNote';
import {
  describePace,
  describeScenery,
  describeWay,
  nameHighlights,
  routeWithMostToSee,
} from './routeWording';

interface RouteCardProps {
  route: Route;
  /** A card says how its route differs from the others. */
  routes: readonly Route[];
  previews: readonly RoutePreview[];
  isChosen: boolean;
  onPress: () => void;
}

export function RouteCard({ route, routes, previews, isChosen, onPress }: RouteCardProps) {
  const styles = useStyles();
  const units = useUnits();
  const index = routes.indexOf(route);
  const time = formatDriveTime(route.durationS);
  const distance = formatWholeDistance(route.distanceM, units);
  const scenery = describeScenery(route, routes, units);
  const pace = route.kind === 'scenic' ? null : describePace(route, routes);
  const way = describeWay(route, previews[index]?.states ?? []);
  const demands = joinFacts(...routeDemands(route));
  const closures = route.closures.map(describeClosure);
  const names = nameHighlights(index, previews);
  const mostToSee = routeWithMostToSee(previews) === index && 'Most to see';
  const totals = countByCategory(previews[index]?.highlights ?? []);
  const found = CATEGORIES.filter((category) => totals[category] > 0);
  const spokenCounts = found.map((category) => {
    const { one, many } = CATEGORY_LABELS[category];
    return countOf(totals[category], one, many).toLowerCase();
  });
  const spoken = [
    time,
    distance,
    pace,
    scenery,
    way,
    demands,
    ...closures,
    names,
    ...spokenCounts,
    mostToSee,
  ];

  return (
    <Choice
      label={spoken.filter(Boolean).join(', ')}
      isChosen={isChosen}
      onPress={onPress}
      style={styles.card}
    >
      <View style={styles.line}>
        <Icon
          name={isChosen ? 'radio-button-on' : 'radio-button-off'}
          color={isChosen ? 'clayInk' : 'inkSoft'}
        />
        <Type variant="trayHead">{time}</Type>
        <Type variant="proseBold" color="inkSoft" style={styles.grow}>
          {distance}
        </Type>
        {pace !== null && (
          <Type variant="asideBold" color={isChosen ? 'clayInk' : 'inkSoft'}>
            {pace}
          </Type>
        )}
        {route.isScenic && (
          <Type variant="tag" color="onClay" style={styles.badge}>
            Scenic
          </Type>
        )}
      </View>
      {scenery !== null && (
        <Type variant="kicker" color="clayInk">
          {scenery}
        </Type>
      )}
      <View style={styles.line}>
        {way !== '' && (
          <Type variant="caption" color="inkSoft" style={styles.shrink}>
            {way}
          </Type>
        )}
        {demands !== '' && (
          <Type variant="caption" color="cautionInk" style={styles.shrink}>
            {demands}
          </Type>
        )}
      </View>
      {closures.map((closure) => (
        <RouteNote key={closure}>{closure}</RouteNote>
      ))}
      {found.length > 0 && (
        <>
          <Type variant="aside" numberOfLines={isChosen ? 3 : 1}>
            {names}
          </Type>
          <View style={styles.line}>
            {found.map((category) => (
              <View key={category} style={styles.count}>
                <CategoryIcon category={category} size={15} />
                <Type variant="caption" color="inkSoft">
                  {totals[category]}
                </Type>
              </View>
            ))}
            {mostToSee && (
              <Type variant="caption" color="clayInk">
                {mostToSee}
              </Type>
            )}
          </View>
        </>
      )}
    </Choice>
  );
}

const useStyles = themedStyles(({ colors, space, radius }) => ({
  card: {
    gap: space.xxs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    borderColor: colors.rule,
    backgroundColor: colors.card,
  },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  badge: {
    overflow: 'hidden',
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    borderRadius: radius.tag,
    backgroundColor: colors.clay,
  },
  count: { flexDirection: 'row', alignItems: 'center', gap: space.xxs },
}));
