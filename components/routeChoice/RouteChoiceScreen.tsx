import { Redirect, router } from 'expo-router';
import { useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { useApp } from '@/components/AppContext';
import { MapControls } from '@/components/map/MapControls';
import { MapTray } from '@/components/map/MapTray';
import { OutdoorMap } from '@/components/map/OutdoorMap';
import { themedStyles, Pill, Type, useBarClearance, useIsCramped } from '@/components/ui';
import { haptics } from '@/lib/device/haptics';
import { describeTrip, isolate } from '@/lib/format/text';
import { toPosition, type LatLon } from '@/lib/geo/point';
import { lineOf } from '@/lib/geo/routeLine';
import type { Spot } from '@/lib/places/types';
import { MAX_ROUTES } from '@/lib/planner/planner';

import { pressedRoute } from './pressedRoute';
import { RouteList } from './RouteList';
import { StartQuestBar } from './StartQuestBar';

// Estimates, since a tray that followed its measured cards would jump as their highlights arrive.
const TRAY_HEADER = 70;
const CARD_HEIGHT = 122;

export function RouteChoiceScreen() {
  const { planner } = useApp();
  const start = useStore(planner.store, (plan) => plan.start);
  const destination = useStore(planner.store, (plan) => plan.destination);
  if (!start || !destination) return <Redirect href="/" />;
  return <RouteChoice start={start} destination={destination} />;
}

function RouteChoice({ start, destination }: { start: Spot; destination: Spot }) {
  const styles = useStyles();
  const isCramped = useIsCramped();
  const { planner } = useApp();
  const { routes, chosenRoute, previews, via: askedVia, failure } = useStore(planner.store);
  const via = failure ? null : askedVia;
  const [trayHeight, setTrayHeight] = useState(0);
  const [fitRequest, setFitRequest] = useState({});
  const paths = useMemo(() => routes.map((route) => lineOf(route).path), [routes]);
  const fit = useMemo(
    () => ({ fitRequest, positions: [toPosition(start), toPosition(destination), ...paths.flat()] }),
    [start, destination, paths, fitRequest],
  );
  const cards = Math.max(routes.length || MAX_ROUTES, 2);
  const midHeight = TRAY_HEADER + cards * CARD_HEIGHT * useWindowDimensions().fontScale + useBarClearance();
  const chosen = routes[chosenRoute];

  function chooseAt(point: LatLon, reachM: number) {
    const index = pressedRoute(routes.map(lineOf), chosenRoute, point, reachM);
    if (index === chosenRoute) return;
    haptics.tick();
    planner.chooseRoute(index);
  }

  function goViaPoint(point: LatLon) {
    haptics.tap();
    void planner.goVia({ ...point, label: 'the dropped pin' });
  }

  const header = (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Type variant="trayHead" role="heading">
          Choose a route
        </Type>
        <Type variant="aside" color="inkSoft" numberOfLines={isCramped ? 1 : 2}>
          {`${describeTrip(start.label, destination.label)}${via ? `, via ${isolate(via.label)}` : ''}`}
        </Type>
      </View>
      <Pill
        kind="action"
        icon={isCramped ? undefined : 'git-branch-outline'}
        label="Go via…"
        onPress={() => router.push('/pick?field=via')}
      />
    </View>
  );

  return (
    <View style={styles.screen}>
      <OutdoorMap
        label={`Map of the routes from ${start.label} to ${destination.label}`}
        routes={paths}
        chosenRoute={chosenRoute}
        places={previews[chosenRoute]?.highlights ?? undefined}
        vias={via ? [via] : undefined}
        start={start}
        destination={destination}
        fitTo={fit.positions}
        bottomInset={trayHeight}
        onPressGround={chooseAt}
        onLongPress={goViaPoint}
      />
      <MapControls onFit={() => setFitRequest({})} />
      <MapTray header={header} midHeight={midHeight} onHeightChange={setTrayHeight}>
        <RouteList />
      </MapTray>
      {chosen && <StartQuestBar route={chosen} />}
    </View>
  );
}

const useStyles = themedStyles(({ colors, space }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  titles: { flex: 1 },
}));
