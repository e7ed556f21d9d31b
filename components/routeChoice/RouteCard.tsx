import { memo, useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';

import {
  BarText,
  CategoryTile,
  Choice,
  RadioMark,
  SIDE_PANEL,
  themedStyles,
  Type,
  useIsCramped,
  useUnits,
} from '@/components/ui';
import { countByCategory } from '@/lib/discovery/filter';
import type { RoutePreview } from '@/lib/discovery/preview';
import { countOf, joinFacts, joinWithCommas } from '@/lib/format/text';
import { formatDriveTime } from '@/lib/format/time';
import { formatWholeDistance } from '@/lib/format/units';
import { CATEGORY_LABELS } from '@/lib/places/categories';
import { CATEGORIES, type Route } from '@/lib/places/types';
import { describeClosure, routeDemands } from '@/lib/planner/routeWarnings';

import { RouteNote } from './RouteNote';
import {
  describePace,
  describeScenery,
  describeWay,
  fitWording,
  nameHighlights,
  routeWithMostToSee,
  tellingStates,
} from './routeWording';

/** The margins around a card's text, and the mean width of one of its characters. */
const MARGINS = 66;
const CHARACTER_WIDTH = 7;

interface RouteCardProps {
  route: Route;
  /** A card says how its route differs from the others. */
  routes: readonly Route[];
  previews: readonly RoutePreview[];
  isChosen: boolean;
  disabled: boolean;
  onChoose: (index: number) => void;
}

export const RouteCard = memo(function RouteCard(props: RouteCardProps) {
  const { route, routes, previews, isChosen, disabled, onChoose } = props;
  const styles = useStyles();
  const units = useUnits();
  const isCramped = useIsCramped();
  const index = routes.indexOf(route);
  const time = formatDriveTime(route.durationS);
  const distance = formatWholeDistance(route.distanceM, units);
  const scenery = describeScenery(route, routes, units);
  const pace = route.kind === 'scenic' ? null : describePace(route, routes);
  const way = describeWay(route, tellingStates(index, previews));
  const demands = joinFacts(...routeDemands(route));
  const closures = route.closures.map(describeClosure);
  const { width, fontScale } = useWindowDimensions();
  const lineLength = (Math.min(width, SIDE_PANEL.width) - MARGINS) / (CHARACTER_WIDTH * fontScale);
  const mostToSee = routeWithMostToSee(previews) === index && 'Most to see';
  const highlights = useMemo(() => nameHighlights(index, previews), [index, previews]);
  const totals = countByCategory(previews[index]?.highlights ?? []);
  const found = CATEGORIES.filter((category) => totals[category] > 0);
  const spokenCounts = found.map((category) => {
    const { one, many } = CATEGORY_LABELS[category];
    return countOf(totals[category], one, many).toLowerCase();
  });
  const facts = [
    [way, 'inkSoft'],
    [demands, 'cautionInk'],
    [mostToSee, 'clayInk'],
  ] as const;
  const spoken = [
    time,
    distance,
    pace,
    scenery,
    way,
    demands,
    ...closures,
    fitWording(highlights),
    ...spokenCounts,
    mostToSee,
  ];

  return (
    <Choice
      label={joinWithCommas(...spoken)}
      isChosen={isChosen}
      disabled={disabled}
      onPress={() => onChoose(index)}
      style={styles.card}
    >
      <View style={styles.line}>
        <RadioMark isChosen={isChosen} />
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
        {facts.map(
          ([words, color]) =>
            Boolean(words) && (
              <Type key={color} variant="caption" color={color} style={styles.shrink}>
                {words}
              </Type>
            ),
        )}
      </View>
      {closures.map((closure) => (
        <RouteNote key={closure}>{closure}</RouteNote>
      ))}
      {found.length > 0 && (
        <Type variant="aside">{fitWording(highlights, (isChosen ? 1.8 : 1) * lineLength)}</Type>
      )}
      {isChosen && found.length > 0 && (
        <View style={[styles.line, styles.counts, isCramped && styles.tight]}>
          <BarText>
            {found.map((category) => (
              <View key={category} style={styles.count}>
                <CategoryTile category={category} size={isCramped ? 16 : 20} />
                <Type variant="caption" color="inkSoft">
                  {totals[category]}
                </Type>
              </View>
            ))}
          </BarText>
        </View>
      )}
    </Choice>
  );
});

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
  counts: { rowGap: space.xs, paddingVertical: space.xxs },
  tight: { columnGap: space.xs },
  count: { flexDirection: 'row', alignItems: 'center', gap: 3 },
}));
