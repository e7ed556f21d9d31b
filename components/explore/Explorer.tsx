import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { useApp } from '@/components/AppContext';
import { MapTray, type MapTrayHandle } from '@/components/map/MapTray';
import { useWhileVisible } from '@/components/position/useWhileVisible';
import { useTextSearch } from '@/components/search/useTextSearch';
import { Type, useHasSidePanel, useHeld } from '@/components/ui';
import { isAskingForCentre } from '@/lib/explore/explore';
import type { LatLon } from '@/lib/geo/point';

import { ExploreControls } from './ExploreControls';
import { ExploreMap } from './ExploreMap';
import { FoundPlaces } from './FoundPlaces';
import { NearbyHeader } from './NearbyHeader';
import { NearbyList } from './NearbyList';
import { useExplore } from './useExplore';

/** Room for the words about location, their button and the towns to look around instead. */
const NOTICE_HEIGHT = 440;

export function Explorer() {
  const { explore } = useApp();
  const { centre } = useExplore('centre');
  const hasNotice = useStore(explore.store, isAskingForCentre);
  // The choices come with the first list, and stay through later searches.
  const isListed = useStore(explore.store, ({ listed }) => listed !== null);
  const hasChoices = useHeld(isListed, centre !== null && !isListed);
  const hasSidePanel = useHasSidePanel();
  const { fontScale } = useWindowDimensions();
  const tray = useRef<MapTrayHandle>(null);
  const [pannedTo, setPannedTo] = useState<LatLon | null>(null);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [trayHeight, setTrayHeight] = useState(0);
  const viewed = pannedTo ?? centre;
  const search = useTextSearch({ near: useMemo(() => (viewed ? [viewed] : []), [viewed]) });
  const { setText } = search;
  const isSearching = search.query.kind !== 'empty';
  const isTyping = isSearching && !search.isSubmitted;
  const mapsResults = search.isSubmitted || (isSearching && hasSidePanel);

  // Permission may have been changed in the system's settings, and the user may have moved.
  useWhileVisible(useCallback(() => void explore.open(), [explore]));
  useEffect(
    () =>
      explore.store.subscribe((next, previous) => {
        if (next.centre === previous.centre) return;
        setSelectedId(null);
        // A position that arrives late must not take away what is being typed.
        if (!next.centre || next.centre.label) setText('');
      }),
    [explore, setText],
  );

  useEffect(() => {
    // While the user types, the keyboard covers all of a lower tray.
    if (!isTyping) return;
    const handle = tray.current;
    handle?.moveTo('tall');
    return () => handle?.moveTo('mid');
  }, [isTyping]);

  const header =
    hasChoices && !isSearching ? (
      <NearbyHeader />
    ) : (
      <Type variant="trayHead" role="heading">
        {isSearching ? 'Search results' : 'Explore'}
      </Type>
    );
  return (
    <View style={styles.fill}>
      <ExploreMap
        results={mapsResults ? search.results : null}
        selectedId={selectedId}
        trayHeight={trayHeight}
        onSelect={setSelectedId}
        onPan={setPannedTo}
      />
      <ExploreControls pannedTo={pannedTo} search={search} />
      <MapTray
        ref={tray}
        header={header}
        midHeight={hasNotice && !isSearching ? NOTICE_HEIGHT * fontScale : undefined}
        onHeightChange={setTrayHeight}
      >
        {isSearching ? (
          <FoundPlaces search={search} selectedId={selectedId} />
        ) : (
          <NearbyList selectedId={selectedId} />
        )}
      </MapTray>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
