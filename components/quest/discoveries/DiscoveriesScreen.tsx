import { router } from 'expo-router';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useApp } from '@/components/AppContext';
import { MapControls } from '@/components/map/MapControls';
import { MapTray, type MapTrayHandle } from '@/components/map/MapTray';
import { OutdoorMap } from '@/components/map/OutdoorMap';
import { openPlaceDetail } from '@/components/place/openPlaceDetail';
import { ActionBar, ActionButton, BarText, themedStyles } from '@/components/ui';
import { FreeBadge } from '@/components/unlock/FreeBadge';
import type { Discovery } from '@/lib/discovery/types';
import { countOf } from '@/lib/format/text';
import { toPosition } from '@/lib/geo/point';
import { QuestGate, type QuestProps } from '../QuestGate';
import { DiscoveryList } from './DiscoveryList';
import { Filters } from './Filters';
import { Heading } from './Heading';
import { RouteStrip } from './RouteStrip';
import { SearchStatus } from './SearchStatus';
import { useListing } from './useListing';

/** Under this height, fixed filters would leave no room for rows, so they scroll with the list. */
const SHORT_SCREEN = 740;

const MID_SHARE = 0.62;

export function DiscoveriesScreen() {
  const { quests } = useApp();
  useEffect(() => quests.abandonDraft, [quests]);
  return <QuestGate>{(props) => <Discoveries {...props} />}</QuestGate>;
}

function Discoveries({ quest, open }: QuestProps) {
  const styles = useStyles();
  const { questSearch } = useApp();
  const { top } = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const listing = useListing(quest);
  const { rows, filter, progress } = listing;
  const { line } = open;
  const tray = useRef<MapTrayHandle>(null);
  const [trayHeight, setTrayHeight] = useState(0);
  const [selected, setSelected] = useState<{ id: string } | null>(null);
  const routes = useMemo(() => [line.path], [line]);
  const stopPins = useMemo(() => quest.stops.map(({ place }) => place), [quest.stops]);

  // The camera follows what the user asks for, not each batch of places that arrives.
  const [camera, setCamera] = useState({ revision: listing.revision, fitTo: line.path });
  if (camera.revision !== listing.revision) {
    const isNarrowed = (filter.segment ?? filter.state) !== null && rows.length > 0;
    setCamera({ revision: listing.revision, fitTo: isNarrowed ? rows.map(toPosition) : line.path });
  }

  function select({ id }: Discovery) {
    listing.hold();
    setSelected({ id });
    tray.current?.moveTo('mid');
  }

  function pressPin(id: string) {
    const place = rows.find((row) => row.id === id);
    if (!place) return;
    if (id === selected?.id) openPlaceDetail({ place, questId: quest.id });
    else select(place);
  }

  function jumpTo(alongM: number) {
    const gapTo = (place: Discovery) => Math.abs(place.alongRouteM - alongM);
    const [nearest] = [...rows].sort((a, b) => gapTo(a) - gapTo(b));
    questSearch.searchFirst([alongM, alongM]);
    if (!nearest) return;
    if (listing.sort !== 'route') listing.setSort('route');
    listing.hold();
    setSelected({ id: nearest.id });
  }

  const filters = (
    <BarText>
      <Filters quest={quest} open={open} listing={listing} />
    </BarText>
  );
  const isShort = height / fontScale < SHORT_SCREEN;

  return (
    <View style={styles.page}>
      <OutdoorMap
        label={`Map of the places along ${quest.name}`}
        routes={routes}
        chosenRoute={0}
        places={rows}
        selectedPlaceId={selected?.id}
        stops={stopPins}
        start={quest.start}
        destination={quest.destination}
        outlinedState={filter.state}
        fitTo={camera.fitTo}
        bottomInset={trayHeight}
        onPressPlace={pressPin}
      />
      <MapControls onFit={() => setCamera({ ...camera, fitTo: [...line.path] })} />
      <View style={[styles.status, { top }]}>
        <View>
          <BarText>
            {progress.isAskingServer ? (
              <SearchStatus progress={progress} onCancel={questSearch.cancel} />
            ) : (
              <FreeBadge />
            )}
          </BarText>
        </View>
      </View>
      <MapTray
        ref={tray}
        midHeight={MID_SHARE * height * fontScale}
        onHeightChange={setTrayHeight}
        header={
          <>
            <Heading name={quest.name} listing={listing} />
            {!isShort && filters}
          </>
        }
      >
        <DiscoveryList
          quest={quest}
          open={open}
          listing={listing}
          selected={selected}
          header={isShort && filters}
        />
      </MapTray>
      <ActionBar shown={[...open.routes, ...rows]}>
        <RouteStrip
          line={line}
          places={rows}
          stops={quest.stops}
          unsearched={progress.unsearched}
          onJump={jumpTo}
        />
        <ActionButton
          icon="list"
          label={quest.stops.length > 0 ? countOf(quest.stops.length, 'stop') : 'Quest'}
          aria-label={`Open the Quest, ${countOf(quest.stops.length, 'stop')}`}
          disabled={quest.status === 'draft'}
          onPress={() => router.push(`/quest/${quest.id}`)}
          style={styles.counter}
        />
      </ActionBar>
    </View>
  );
}

const useStyles = themedStyles(({ colors, space, size }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  status: {
    position: 'absolute',
    left: size.target + space.tray,
    right: size.target + space.tray,
    minHeight: size.target,
    marginTop: space.md,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  counter: { minWidth: 116 },
}));
