import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import { useApp } from '@/components/AppContext';
import { TripFields } from '@/components/planner/TripFields';
import {
  AfterFirstPaint,
  FailureNotice,
  Placeholder,
  themedStyles,
  Type,
  useBarClearance,
} from '@/components/ui';
import { allVias } from '@/lib/planner/trip';
import { MAX_ROUTES } from '@/lib/roads/types';

import { RouteCard } from './RouteCard';
import { RouteNotices } from './RouteNotices';
import { useChosenInView } from './useChosenInView';
import type { RoutePreviews } from './useRoutePreviews';

export function RouteList({ previews }: { previews: RoutePreviews }) {
  const styles = useStyles();
  const clearance = useBarClearance();
  const { planner } = useApp();
  const state = useStore(planner.store);
  const { chosenRoute, isRouting, earlyRoutes } = state;
  const isEarly = state.routes.length === 0;
  const routes = isEarly ? earlyRoutes : state.routes;
  const { scroller, onScroll, onLayout, measure } = useChosenInView(state, clearance);

  return (
    <ScrollView
      ref={scroller}
      onLayout={onLayout}
      onScroll={onScroll}
      scrollEventThrottle={100}
      contentContainerStyle={[styles.content, { paddingBottom: clearance }]}
    >
      <View onLayout={measure('notices')} style={styles.cards}>
        <RouteNotices />
      </View>
      {routes.length > 0 && (
        <View
          role="radiogroup"
          aria-label="Routes"
          aria-busy={isRouting}
          style={[styles.cards, isRouting && styles.outdated]}
        >
          {routes.map((route, index) => (
            <View key={index} onLayout={measure(index)}>
              <RouteCard
                route={route}
                routes={routes}
                previews={previews.all}
                isChosen={index === chosenRoute}
                disabled={isEarly}
                onChoose={planner.chooseRoute}
              />
            </View>
          ))}
        </View>
      )}
      {isRouting && isEarly && routes.length < MAX_ROUTES && (
        <Placeholder label="Finding routes" rows={MAX_ROUTES - routes.length} height={104} />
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
      {state.routes.length === 1 && routes[0]?.source !== 'file' && allVias(state).length === 0 && (
        <Type variant="caption" color="inkSoft">
          Only one route was found. For another, use “Go via…” or press and hold the map.
        </Type>
      )}
      <Type variant="kicker" color="inkSoft" role="heading" style={styles.tripHeading}>
        Your trip
      </Type>
      <AfterFirstPaint>
        <TripFields />
      </AfterFirstPaint>
    </ScrollView>
  );
}

const useStyles = themedStyles(({ space }) => ({
  content: { paddingHorizontal: space.tray, gap: space.sm },
  cards: { gap: space.sm },
  outdated: { opacity: 0.48 },
  tripHeading: { marginTop: space.md },
}));
