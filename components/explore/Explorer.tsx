import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useApp } from '@/components/AppContext';
import { MapTray, type MapTrayHandle } from '@/components/map/MapTray';
import { OutdoorMap } from '@/components/map/OutdoorMap';
import { useWhileVisible } from '@/components/position/useWhileVisible';
import { DataCredit, Type } from '@/components/ui';
import type { LatLon } from '@/lib/geo/point';

import { ExploreControls } from './ExploreControls';
import { NearbyHeader } from './NearbyHeader';
import { NearbyList } from './NearbyList';
import { SearchResults } from './SearchResults';
import { useExploreMap } from './useExploreMap';

export function Explorer() {
  const { explore } = useApp();
  const { centre, you, categories, places } = useStore(explore.store);
  const search = useStore(explore.placeSearch.store);
  const tray = useRef<MapTrayHandle>(null);
  const [pannedTo, setPannedTo] = useState<LatLon | null>(null);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [trayHeight, setTrayHeight] = useState(0);
  const shown = useMemo(
    () => places.filter(({ category }) => categories.includes(category)),
    [places, categories],
  );
  const layers = useExploreMap(shown);
  const isSearching = search.status !== 'idle';

  // Permission may have been changed in the system's settings, and the user may have moved.
  useWhileVisible(useCallback(() => void explore.open(), [explore]));
  useEffect(
    () =>
      explore.store.subscribe((next, previous) => {
        if (next.centre === previous.centre) return;
        setPannedTo(null);
        setSelectedId(null);
      }),
    [explore],
  );

  function searchFor(text: string) {
    void explore.placeSearch.submit(text, pannedTo ?? centre ?? undefined);
    setPannedTo(null);
    tray.current?.moveTo('mid');
  }

  const header =
    centre && !isSearching ? (
      <NearbyHeader count={shown.length} />
    ) : (
      <Type variant="trayHead" role="heading">
        {isSearching ? 'Search results' : 'Explore'}
      </Type>
    );
  return (
    <View style={styles.fill}>
      <OutdoorMap
        {...layers}
        label="Map of nearby places"
        selectedPlaceId={selectedId}
        you={you}
        bottomInset={trayHeight}
        onPressPlace={setSelectedId}
        onUserPan={setPannedTo}
      />
      <ExploreControls pannedTo={pannedTo} onSearch={searchFor} />
      <MapTray ref={tray} header={header} onHeightChange={setTrayHeight}>
        {isSearching ? (
          <SearchResults search={search} selectedId={selectedId} />
        ) : (
          <NearbyList places={shown} selectedId={selectedId} />
        )}
        <DataCredit shown={search.status === 'answered' ? search.results : shown} />
      </MapTray>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
