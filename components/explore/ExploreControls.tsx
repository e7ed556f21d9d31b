import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useApp } from '@/components/AppContext';
import { MapButton } from '@/components/map/MapButton';
import { SearchField } from '@/components/search/SearchField';
import type { TextSearch } from '@/components/search/useTextSearch';
import { ActionButton, BarText, SIDE_PANEL, themedStyles, useHasSidePanel } from '@/components/ui';
import { hasLeft } from '@/lib/explore/explore';
import type { LatLon } from '@/lib/geo/point';

import { useExplore } from './useExplore';

interface ExploreControlsProps {
  pannedTo: LatLon | null;
  search: TextSearch;
}

/** What floats over the map. */
export function ExploreControls({ pannedTo, search }: ExploreControlsProps) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const hasSidePanel = useHasSidePanel();
  const { explore, position } = useApp();
  const { centre } = useExplore('centre');
  const hasMoved = useStore(position.store, ({ fix }) => hasLeft(centre, fix));

  function locate() {
    search.setText('');
    void explore.locate();
  }

  // The list never changes by itself under someone who is reading it.
  const offer = pannedTo
    ? {
        label: 'Search this area',
        onPress: () => void explore.lookAround({ ...pannedTo, label: 'the chosen spot' }),
      }
    : hasMoved && { label: 'Search where I am now', onPress: locate };

  return (
    <View style={[styles.controls, hasSidePanel && styles.sideBySide, { top }]}>
      <View style={[styles.searchRow, hasSidePanel && styles.overPanel]}>
        <View style={styles.fill}>
          <SearchField search={search} label="Search places" floating />
        </View>
        <MapButton icon="locate-outline" label="Explore around me" onPress={locate} style={styles.locate} />
      </View>
      {offer && search.text === '' && (
        <BarText>
          <ActionButton {...offer} kind="outlined" size="small" icon="refresh-outline" style={styles.offer} />
        </BarText>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ space, size, shadow }) => ({
  fill: { flex: 1 },
  controls: {
    position: 'absolute',
    left: 0,
    right: 0,
    margin: space.md,
    gap: space.sm,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  sideBySide: { flexDirection: 'row' },
  searchRow: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    width: '100%',
    maxWidth: size.content,
    gap: space.sm,
  },
  overPanel: { width: SIDE_PANEL.width },
  locate: { padding: (size.field - size.target) / 2 },
  offer: { marginHorizontal: 'auto', boxShadow: shadow.mapButton },
}));
