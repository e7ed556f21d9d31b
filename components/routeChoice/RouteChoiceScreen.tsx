import { Redirect, router } from 'expo-router';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useApp } from '@/components/AppContext';
import { MapControls } from '@/components/map/MapControls';
import { MapTray } from '@/components/map/MapTray';
import { OutdoorMap } from '@/components/map/OutdoorMap';
import { makeStyles, Pill, Type } from '@/components/ui';
import { haptics } from '@/lib/device/haptics';
import { toPosition, type LatLon } from '@/lib/geo/point';
import { lineOf } from '@/lib/geo/routeLine';
import type { Spot } from '@/lib/places/types';

import { RouteList } from './RouteList';
import { StartQuestBar } from './StartQuestBar';

export function RouteChoiceScreen() {
  const { planner } = useApp();
  const start = useStore(planner.store, (plan) => plan.start);
  const destination = useStore(planner.store, (plan) => plan.destination);
  if (!start || !destination) return <Redirect href="/" />;
  return <RouteChoice start={start} destination={destination} />;
}

function RouteChoice({ start, destination }: { start: Spot; destination: Spot }) {
  const styles = useStyles();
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
  const chosen = routes[chosenRoute];

  function choose(index: number) {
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
        <Type variant="aside" color="inkSoft" numberOfLines={2}>
          {`${start.label} → ${destination.label}${via ? `, via ${via.label}` : ''}`}
        </Type>
      </View>
      <Pill
        kind="action"
        icon="git-branch-outline"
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
        stops={via ? [via] : undefined}
        start={start}
        destination={destination}
        fitTo={fit.positions}
        bottomInset={trayHeight}
        onPressRoute={choose}
        onLongPress={goViaPoint}
      />
      <MapControls onFit={() => setFitRequest({})} />
      <MapTray header={header} onHeightChange={setTrayHeight}>
        <RouteList onChoose={choose} />
      </MapTray>
      {chosen && <StartQuestBar route={chosen} />}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  titles: { flex: 1 },
}));
