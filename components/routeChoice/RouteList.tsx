import { useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import { useApp } from '@/components/AppContext';
import {
  ActionButton,
  FailureNotice,
  themedStyles,
  Notice,
  Placeholder,
  Type,
  useBarClearance,
  useUnits,
} from '@/components/ui';
import { isRoundTrip } from '@/lib/planner/planner';
import { describeGaps } from '@/lib/format/route';

import { RouteCard } from './RouteCard';
import { describePace, nameHighlights, routeWithMostToSee } from './routeWording';

export function RouteList() {
  const styles = useStyles();
  const units = useUnits();
  const clearance = useBarClearance();
  const { planner } = useApp();
  const { start, destination, via, routes, chosenRoute, previews, isRouting, failure } = useStore(
    planner.store,
  );
  const scroller = useRef<ScrollView>(null);
  const cardTops = useRef<number[]>([]);
  const chosen = routes[chosenRoute];
  const gaps = chosen ? describeGaps(chosen, units) : [];
  const mostToSee = routeWithMostToSee(previews);
  const isLoop = start !== null && destination !== null && isRoundTrip(start, destination);

  // What stands above the cards must be seen before a start is spent; otherwise the chosen card comes into view.
  const hasNews = isRouting || failure !== null || gaps.length > 0;
  useEffect(() => {
    scroller.current?.scrollTo({ y: hasNews ? 0 : (cardTops.current[chosenRoute] ?? 0) });
  }, [chosenRoute, hasNews]);

  return (
    <ScrollView ref={scroller} contentContainerStyle={[styles.content, { paddingBottom: clearance }]}>
      {failure && (
        <FailureNotice
          kind={failure}
          compact={routes.length > 0}
          message={via && routes.length > 0 ? `The route via ${via.label} was not added.` : undefined}
          onRetry={planner.findRoutes}
        />
      )}
      {isRouting && <Placeholder label="Finding routes" rows={routes.length > 0 ? 1 : 3} height={112} />}
      {gaps.map((gap) => (
        <Notice key={gap} compact kind="caution" title={gap} />
      ))}
      {routes.length > 0 && (
        <View role="radiogroup" aria-label="Routes" style={styles.cards}>
          {routes.map((route, index) => (
            <View
              key={index}
              onLayout={({ nativeEvent }) => {
                cardTops.current[index] = nativeEvent.layout.y;
              }}
            >
              <RouteCard
                route={route}
                preview={previews[index]}
                pace={describePace(route, routes)}
                highlightNames={nameHighlights(index, previews)}
                hasMostToSee={index === mostToSee}
                isChosen={index === chosenRoute}
                onPress={() => planner.chooseRoute(index)}
              />
            </View>
          ))}
        </View>
      )}
      {routes.length === 1 && !via && (
        <Type variant="aside" color="inkSoft">
          Only one route was found. To add another, use “Go via…” or press and hold the map.
        </Type>
      )}
      {via && !isLoop && (
        <ActionButton
          kind="plain"
          icon="close"
          label={`Stop going via ${via.label}`}
          onPress={() => void planner.goVia(null)}
        />
      )}
    </ScrollView>
  );
}

const useStyles = themedStyles(({ space }) => ({
  content: { paddingHorizontal: space.tray, gap: space.sm },
  cards: { gap: space.sm },
}));
