import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useApp } from '@/components/AppContext';
import { MapButton } from '@/components/map/MapButton';
import { ActionButton, themedStyles, SearchBox } from '@/components/ui';
import type { LatLon } from '@/lib/geo/point';

interface ExploreControlsProps {
  pannedTo: LatLon | null;
  onSearch: (text: string) => void;
}

/** What floats over the map. It holds the typed text, so that a keystroke redraws neither map nor list. */
export function ExploreControls({ pannedTo, onSearch }: ExploreControlsProps) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { explore } = useApp();
  const isBusy = useStore(explore.placeSearch.store, ({ status }) => status === 'searching');
  const [text, setText] = useState('');

  useEffect(
    () =>
      explore.placeSearch.store.subscribe(({ status }) => {
        if (status === 'idle') setText('');
      }),
    [explore],
  );

  function locate() {
    explore.placeSearch.clear();
    void explore.locate();
  }

  return (
    <View style={[styles.controls, { top }]}>
      <View style={styles.searchRow}>
        <View style={styles.box}>
          <SearchBox
            floating
            label="Search places"
            value={text}
            busy={isBusy}
            onChangeText={(next) => (next === '' ? explore.placeSearch.clear() : setText(next))}
            onSubmit={() => onSearch(text)}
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
  );
}

const useStyles = themedStyles(({ space, size }) => ({
  box: { flex: 1 },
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
