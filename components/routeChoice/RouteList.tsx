import { useEffect, useImperativeHandle, useRef, type Ref } from 'react';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import { useApp } from '@/components/AppContext';
import { TripFields } from '@/components/planner/TripFields';
import { FailureNotice, Placeholder, themedStyles, Type, useBarClearance } from '@/components/ui';
import { allVias } from '@/lib/planner/trip';

import { RouteCard } from './RouteCard';
import { RouteNotices } from './RouteNotices';
import type { RoutePreviews } from './useRoutePreviews';

export interface RouteListHandle {
  showCard(index: number): void;
}

interface RouteListProps {
  previews: RoutePreviews;
  ref: Ref<RouteListHandle>;
}

export function RouteList({ previews, ref }: RouteListProps) {
  const styles = useStyles();
  const clearance = useBarClearance();
  const { planner } = useApp();
  const state = useStore(planner.store);
  const { routes, chosenRoute, isRouting, refused } = state;
  const scroller = useRef<ScrollView>(null);
  const groupTop = useRef(0);
  const cardTops = useRef<number[]>([]);

  useImperativeHandle(ref, () => ({
    showCard: (index) =>
      scroller.current?.scrollTo({ y: index && groupTop.current + (cardTops.current[index] ?? 0) }),
  }));
  useEffect(() => {
    scroller.current?.scrollTo({ y: 0 });
  }, [routes, refused]);

  return (
    <ScrollView ref={scroller} contentContainerStyle={[styles.content, { paddingBottom: clearance }]}>
      <RouteNotices />
      {isRouting && routes.length === 0 && <Placeholder label="Finding routes" height={104} />}
      {routes.length > 0 && (
        <View
          role="radiogroup"
          aria-label="Routes"
          aria-busy={isRouting}
          style={[styles.cards, isRouting && styles.outdated]}
          onLayout={({ nativeEvent }) => {
            groupTop.current = nativeEvent.layout.y;
          }}
        >
          {routes.map((route, index) => (
            <View
              key={index}
              onLayout={({ nativeEvent }) => {
                cardTops.current[index] = nativeEvent.layout.y;
              }}
            >
              <RouteCard
                route={route}
                routes={routes}
                previews={previews.all}
                isChosen={index === chosenRoute}
                onPress={() => planner.chooseRoute(index)}
              />
            </View>
          ))}
        </View>
      )}
      {previews.failure && !state.failure && (
        <FailureNotice
          compact
          server="overpass"
          kind={previews.failure}
          message="More places may lie along these routes."
          onRetry={previews.retry}
        />
      )}
      {routes.length === 1 && routes[0]?.source !== 'file' && allVias(state).length === 0 && (
        <Type variant="caption" color="inkSoft">
          Only one route was found. For another, use “Go via…” or press and hold the map.
        </Type>
      )}
      <Type variant="kicker" color="inkSoft" role="heading" style={styles.tripHeading}>
        Your trip
      </Type>
      <TripFields />
    </ScrollView>
  );
}

const useStyles = themedStyles(({ space }) => ({
  content: { paddingHorizontal: space.tray, gap: space.sm },
  cards: { gap: space.sm },
  outdated: { opacity: 0.48 },
  tripHeading: { marginTop: space.md },
}));
