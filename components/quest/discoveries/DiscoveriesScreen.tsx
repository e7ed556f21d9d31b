import { least } from 'd3-array';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useApp } from '@/components/AppContext';
import { MapControls } from '@/components/map/MapControls';
import { MapTray, type MapTrayHandle } from '@/components/map/MapTray';
import { OutdoorMap } from '@/components/map/OutdoorMap';
import { MAX_MID_SHARE } from '@/components/map/snapPoints';
import { openPlaceDetail } from '@/components/place/openPlaceDetail';
import {
  ActionBar,
  ActionButton,
  AfterFirstPaint,
  AfterPaint,
  themedStyles,
  useUnits,
} from '@/components/ui';
import { FreeBadge } from '@/components/unlock/FreeBadge';
import { formatDrive } from '@/lib/format/drive';
import { countOf } from '@/lib/format/text';
import { onceUnderWay } from '@/lib/itinerary/progress';
import { totalsOf } from '@/lib/quest/drivePlan';

import { QuestGate, type QuestProps } from '../QuestGate';
import { useProgress } from '../useItinerary';
import { useStopPins } from '../useStopPins';
import { DiscoveryList } from './DiscoveryList';
import { Filters } from './Filters';
import { Heading } from './Heading';
import { positionsToFit } from './listing';
import { NameFilter } from './NameFilter';
import { RouteStrip } from './RouteStrip';
import { ScopeBar } from './ScopeBar';
import { useListing } from './useListing';

export function DiscoveriesScreen() {
  const { quests } = useApp();
  useEffect(() => quests.abandonDraft, [quests]);
  return <QuestGate>{(props) => <Discoveries {...props} />}</QuestGate>;
}

function Discoveries({ quest, open }: QuestProps) {
  const styles = useStyles();
  const units = useUnits();
  const { questSearch } = useApp();
  const { height } = useWindowDimensions();
  /** Set by the Quest's "Add stops", which waits beneath this screen. */
  const { adding } = useLocalSearchParams<{ adding?: string }>();
  const listing = useListing(quest);
  const { rows, filter, progress } = listing;
  const { line } = open;
  const here = useProgress({ quest, open });
  const underWay = onceUnderWay(here);
  const tray = useRef<MapTrayHandle>(null);
  const [trayHeight, setTrayHeight] = useState(0);
  const [selected, setSelected] = useState<{ id: string } | null>(null);
  const [isFindingByName, setIsFindingByName] = useState(false);
  const routes = useMemo(() => [line.path], [line]);
  const stopPins = useStopPins(quest.stops);

  // The camera follows what the user asks for, not each batch of places that arrives.
  const [camera, setCamera] = useState({ revision: listing.revision, fitTo: line.path });
  if (camera.revision !== listing.revision)
    setCamera({ revision: listing.revision, fitTo: positionsToFit(line, filter, rows) });

  function select(id: string) {
    listing.hold();
    setSelected({ id });
  }

  function pressPin(id: string) {
    const place = rows.find((row) => row.id === id);
    if (!place) return;
    if (id === selected?.id) return openPlaceDetail({ place, questId: quest.id });
    select(id);
    tray.current?.moveTo('mid');
  }

  function jumpTo(alongM: number) {
    const nearest = least(rows, (place) => Math.abs(place.alongRouteM - alongM));
    questSearch.searchFirst([alongM, alongM]);
    if (!nearest) return;
    if (listing.sort !== 'route') listing.setSort('route');
    select(nearest.id);
  }

  function openNameFilter() {
    setIsFindingByName(true);
    tray.current?.moveTo('tall');
  }

  function closeNameFilter() {
    setIsFindingByName(false);
    listing.setFilter({ name: '' });
    tray.current?.moveTo('mid');
  }

  return (
    <View style={styles.page}>
      <OutdoorMap
        waitsForRows={rows.length === 0 && progress.isRunning && !progress.isAskingServer}
        label={`Map of the places along ${quest.name}`}
        routes={routes}
        chosenRoute={0}
        places={rows}
        selectedPlaceId={selected?.id}
        stops={stopPins}
        start={quest.start}
        destination={quest.destination}
        you={here?.fix}
        outlinedState={filter.state}
        fitTo={camera.fitTo}
        hasTopBar
        bottomInset={trayHeight}
        onPressPlace={pressPin}
      />
      <AfterFirstPaint>
        <MapControls onFit={() => setCamera({ ...camera, fitTo: [...line.path] })} />
        <ScopeBar quest={quest} open={open} listing={listing} />
      </AfterFirstPaint>
      <MapTray
        ref={tray}
        midHeight={MAX_MID_SHARE * height}
        onHeightChange={setTrayHeight}
        header={
          <>
            <Heading quest={quest} listing={listing} />
            {isFindingByName ? (
              <NameFilter
                value={filter.name}
                onChange={(name) => listing.setFilter({ name })}
                onFocus={() => tray.current?.moveTo('tall')}
                onClose={closeNameFilter}
              />
            ) : (
              <Filters
                quest={quest}
                listing={listing}
                hereM={underWay?.alongRouteM}
                onFindByName={openNameFilter}
              />
            )}
          </>
        }
      >
        <AfterPaint>
          <DiscoveryList quest={quest} listing={listing} here={underWay} selected={selected} />
        </AfterPaint>
      </MapTray>
      <AfterFirstPaint>
        <ActionBar slim shown={[...open.routes, ...rows]} note={<FreeBadge plain />}>
          <RouteStrip
            line={line}
            places={rows}
            stops={quest.stops}
            unsearched={progress.unsearched}
            hereM={here?.alongRouteM}
            onJump={jumpTo}
          />
          <ActionButton
            detail={formatDrive(totalsOf(quest), units)}
            label={quest.stops.length > 0 ? countOf(quest.stops.length, 'stop') : 'Quest'}
            aria-label={`Open the Quest, ${countOf(quest.stops.length, 'stop')}`}
            disabled={quest.status === 'draft'}
            size="small"
            onPress={() => (adding && router.canGoBack() ? router.back() : router.push(`/quest/${quest.id}`))}
            style={styles.counter}
          />
        </ActionBar>
      </AfterFirstPaint>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  counter: { minWidth: 104 },
}));
