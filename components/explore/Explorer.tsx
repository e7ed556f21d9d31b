import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { AppState, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useApp } from '@/components/AppContext';
import { MapButton } from '@/components/map/MapButton';
import { MapTray } from '@/components/map/MapTray';
import { OutdoorMap } from '@/components/map/OutdoorMap';
import { ActionButton, DataCredit, makeStyles, SearchBox, Type } from '@/components/ui';
import { cornersAround } from '@/lib/explore/nearby';
import type { LatLon } from '@/lib/geo/point';

import { NearbyHeader } from './NearbyHeader';
import { NearbyList } from './NearbyList';
import { SearchResults } from './SearchResults';

/** Permission may have been changed in the system's settings, and the user may have moved. */
function useFreshPosition() {
  const { explore } = useApp();
  useFocusEffect(
    useCallback(() => {
      void explore.open();
      const listener = AppState.addEventListener('change', (state) => {
        if (state === 'active') void explore.open();
      });
      return () => listener.remove();
    }, [explore]),
  );
}

export function Explorer() {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { explore } = useApp();
  const { centre, you, rangeMiles, categories, places } = useStore(explore.store);
  const search = useStore(explore.placeSearch.store);
  const [text, setText] = useState('');
  const [pannedTo, setPannedTo] = useState<LatLon | null>(null);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [trayHeight, setTrayHeight] = useState(0);
  const shown = useMemo(
    () => places.filter(({ category }) => categories.includes(category)),
    [places, categories],
  );
  const fitTo = useMemo(() => (centre ? cornersAround(centre, rangeMiles) : []), [centre, rangeMiles]);
  const isSearching = search.status !== 'idle' && search.status !== 'invalid';

  useFreshPosition();
  useEffect(
    () =>
      explore.store.subscribe((next, previous) => {
        if (next.centre === previous.centre) return;
        setPannedTo(null);
        setSelectedId(null);
      }),
    [explore],
  );

  const submit = () => void explore.placeSearch.submit(text, pannedTo ?? centre ?? undefined);
  function changeText(next: string) {
    setText(next);
    if (next === '' || search.status === 'invalid') explore.placeSearch.clear();
  }
  function locate() {
    changeText('');
    void explore.locate();
  }

  return (
    <View style={styles.fill}>
      <OutdoorMap
        label="Map of nearby places"
        places={shown}
        selectedPlaceId={selectedId}
        you={you}
        fitTo={fitTo}
        bottomInset={trayHeight}
        onPressPlace={setSelectedId}
        onUserPan={setPannedTo}
      />
      <View style={[styles.controls, { top }]}>
        <View style={styles.searchRow}>
          <View style={styles.fill}>
            <SearchBox
              floating
              label="Search places"
              value={text}
              busy={search.status === 'searching'}
              error={search.status === 'invalid' ? search.message : null}
              onChangeText={changeText}
              onSubmit={submit}
            />
          </View>
          <MapButton icon="locate-outline" label="Explore around me" onPress={locate} style={styles.locate} />
        </View>
        {pannedTo && (
          <ActionButton
            kind="outlined"
            size="small"
            icon="refresh-outline"
            label="Search this area"
            onPress={() => void explore.lookAround({ ...pannedTo, label: 'the middle of the map' })}
            style={styles.searchArea}
          />
        )}
      </View>
      <MapTray
        onHeightChange={setTrayHeight}
        header={
          centre && !isSearching ? (
            <NearbyHeader count={shown.length} />
          ) : (
            <Type variant="trayHead" role="heading">
              {isSearching ? 'Search results' : 'Explore'}
            </Type>
          )
        }
      >
        {isSearching ? (
          <SearchResults search={search} onRetry={submit} />
        ) : (
          <NearbyList places={shown} selectedId={selectedId} />
        )}
        <DataCredit />
      </MapTray>
    </View>
  );
}

const useStyles = makeStyles(({ space, size }) => ({
  fill: { flex: 1 },
  controls: {
    position: 'absolute',
    left: 0,
    right: 0,
    margin: space.md,
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  searchRow: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.content,
    gap: space.sm,
  },
  locate: { padding: (size.field - size.target) / 2 },
  searchArea: { alignSelf: 'center' },
}));
