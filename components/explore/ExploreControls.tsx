import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useApp } from '@/components/AppContext';
import { MapButton } from '@/components/map/MapButton';
import { SearchField } from '@/components/search/SearchField';
import type { TextSearch } from '@/components/search/useTextSearch';
import { ActionButton, themedStyles } from '@/components/ui';
import type { LatLon } from '@/lib/geo/point';

interface ExploreControlsProps {
  pannedTo: LatLon | null;
  search: TextSearch;
}

/** What floats over the map. */
export function ExploreControls({ pannedTo, search }: ExploreControlsProps) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { explore } = useApp();

  function locate() {
    search.setText('');
    void explore.locate();
  }

  return (
    <View style={[styles.controls, { top }]}>
      <View style={styles.searchRow}>
        <View style={styles.box}>
          <SearchField search={search} label="Search places" floating />
        </View>
        <MapButton icon="locate-outline" label="Explore around me" onPress={locate} style={styles.locate} />
      </View>
      {pannedTo && search.text === '' && (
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
