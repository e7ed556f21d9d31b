import { Redirect } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useApp } from '@/components/AppContext';
import { MapControls } from '@/components/map/MapControls';
import { MapTray } from '@/components/map/MapTray';
import { OutdoorMap } from '@/components/map/OutdoorMap';
import { pickPlace } from '@/components/planner/pickPlace';
import { useToday } from '@/components/planner/useToday';
import { Pill, themedStyles, Type, useBarClearance, useIsCramped } from '@/components/ui';
import { haptics } from '@/lib/device/haptics';
import { formatDriveTime } from '@/lib/format/time';
import { toPosition, type LatLon } from '@/lib/geo/point';
import { lineOf } from '@/lib/geo/routeLine';
import type { Spot } from '@/lib/places/types';
import { allVias, viasLeft } from '@/lib/planner/trip';

import { pressedRoute } from './pressedRoute';
import { RouteList } from './RouteList';
import { describeForm, nameDroppedPin } from './routeWording';
import { StartQuestBar } from './StartQuestBar';
import { trayContentHeight } from './trayContentHeight';
import { useRoutePreviews } from './useRoutePreviews';

/** More would bury the lines that are being compared. */
const PLACES_ON_MAP = 20;

export function RouteChoiceScreen() {
  const { planner } = useApp();
  const today = useToday();
  const state = useStore(planner.store);
  const { start, destination } = state;
  useEffect(() => void planner.updateRoutes(), [planner, state, today]);
  if (!start || !destination) return <Redirect href="/" />;
  return <RouteChoice start={start} destination={destination} />;
}

function RouteChoice({ start, destination }: { start: Spot; destination: Spot }) {
  const styles = useStyles();
  const isCramped = useIsCramped();
  const { planner } = useApp();
  const state = useStore(planner.store);
  const vias = useStore(planner.store, useShallow(allVias));
  const { routes, chosenRoute, isRoundTrip } = state;
  const chosen = routes[chosenRoute];
  const previews = useRoutePreviews(routes, state);
  const highlights = previews.all[chosenRoute]?.highlights;
  const best = useMemo(() => highlights?.slice(0, PLACES_ON_MAP), [highlights]);
  const [trayHeight, setTrayHeight] = useState(0);
  const [fitRequest, setFitRequest] = useState({});
  const paths = useMemo(() => routes.map((route) => lineOf(route).path), [routes]);
  const times = useMemo(() => routes.map((route) => formatDriveTime(route.durationS)), [routes]);
  const fit = useMemo(
    () => ({ fitRequest, positions: [toPosition(start), toPosition(destination)].concat(...paths) }),
    [start, destination, paths, fitRequest],
  );
  const viaGaps = useMemo(() => {
    const line = chosen && lineOf(chosen);
    const passed = isRoundTrip ? [...vias, destination] : vias;
    return line && passed.map((via) => [via, line.pointAt(line.locate(via).alongM)].map(toPosition));
  }, [chosen, vias, destination, isRoundTrip]);
  const trip = describeForm({ ...state, start, destination });
  const midHeight = trayContentHeight(state, trip) * useWindowDimensions().fontScale + useBarClearance();

  function chooseAt(point: LatLon, reachM: number) {
    const index = pressedRoute(routes.map(lineOf), chosenRoute, point, reachM);
    if (index === chosenRoute) return;
    haptics.tick();
    planner.chooseRoute(index);
  }

  function dropVia(point: LatLon) {
    haptics.tap();
    planner.addVia({ ...point, label: nameDroppedPin(vias) });
  }

  const hasRoom = viasLeft(state) > 0;
  const header = (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Type variant="trayHead" role="heading">
          Choose a route
        </Type>
        <Type variant="aside" color="inkSoft" numberOfLines={vias.length > 0 ? 3 : 2}>
          {trip}
        </Type>
      </View>
      {hasRoom && (
        <Pill
          kind="action"
          icon={isCramped ? undefined : 'git-branch-outline'}
          label="Go via…"
          onPress={() => pickPlace('via')}
        />
      )}
    </View>
  );

  return (
    <View style={styles.screen}>
      <OutdoorMap
        waitsForRows={state.isRouting}
        label={`Map of the routes from ${start.label} to ${destination.label}`}
        routes={paths}
        routeLabels={times}
        chosenRoute={chosenRoute}
        places={best}
        vias={vias}
        gaps={state.isRouting ? undefined : viaGaps}
        start={start}
        destination={destination}
        fitTo={fit.positions}
        bottomInset={trayHeight}
        onPressGround={chooseAt}
        onLongPress={hasRoom ? dropVia : undefined}
      />
      <MapControls onFit={() => setFitRequest({})} />
      <MapTray header={header} midHeight={midHeight} onHeightChange={setTrayHeight}>
        <RouteList previews={previews} />
      </MapTray>
      {chosen && <StartQuestBar route={chosen} highlights={highlights ?? []} />}
    </View>
  );
}

const useStyles = themedStyles(({ colors, space }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingBottom: space.xxs },
  titles: { flex: 1 },
}));
