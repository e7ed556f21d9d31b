import { memo, useEffect, useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useApp } from '@/components/AppContext';
import { OutdoorMap } from '@/components/map/OutdoorMap';
import { openPlaceDetail } from '@/components/place/openPlaceDetail';
import { usePosition } from '@/components/position/usePosition';
import { useHasSidePanel, useTokens } from '@/components/ui';
import { isAskingForCentre, type ExploreState } from '@/lib/explore/explore';
import { beyondView, resultsView } from '@/lib/explore/views';
import { METRES_PER_MILE, type LatLon, type Position } from '@/lib/geo/point';
import { isOutdoors } from '@/lib/places/place';
import type { SearchResult } from '@/lib/places/types';

import { useExplore } from './useExplore';

/** An empty path fits the whole country. */
const NOWHERE: Position[] = [];

interface ExploreMapProps {
  /** A text search's, which replace the nearby places. */
  results: readonly SearchResult[] | null;
  selectedId: string | null;
  trayHeight: number;
  onSelect: (id: string | null) => void;
  /** The middle of the visible map once the user has moved it, and null once the app has. */
  onPan: (centre: LatLon | null) => void;
}

const isListComing = (state: ExploreState) => state.listed === null && !isAskingForCentre(state);

function useNearbyLayers() {
  const { explore } = useApp();
  const { centre, places, beyond } = useExplore('centre', 'places', 'beyond');
  const rangeMiles = useStore(explore.store, (state) => (state.listed ?? state).rangeMiles);
  const ring = useMemo(
    () => centre && { centre, radiusM: rangeMiles * METRES_PER_MILE },
    [centre, rangeMiles],
  );
  const outside = places.length === 0 && beyond.length > 0 ? beyond : null;
  return {
    ring,
    places: useMemo(() => [...places, ...beyond], [places, beyond]),
    fitTo: useMemo(
      () => (ring && outside ? beyondView(ring.centre, ring.radiusM, outside) : (ring ?? NOWHERE)),
      [ring, outside],
    ),
  };
}

const resultLayers = (results: readonly SearchResult[]) => ({
  places: results.filter(isOutdoors),
  vias: results
    .filter((result) => !isOutdoors(result))
    .map(({ lat, lon, name }) => ({ lat, lon, label: name })),
  fitTo: resultsView(results),
});

/** Has a pin for each row of the tray, and no other. */
export const ExploreMap = memo(function ExploreMap(props: ExploreMapProps) {
  const { results, selectedId, trayHeight, onSelect, onPan } = props;
  const { size, space } = useTokens();
  const { top } = useSafeAreaInsets();
  const hasSidePanel = useHasSidePanel();
  const { fix } = usePosition();
  const waitsForRows = useStore(useApp().explore.store, isListComing);
  const nearby = useNearbyLayers();
  const found = useMemo(() => (results?.length ? resultLayers(results) : null), [results]);
  const layers = found ?? nearby;

  useEffect(() => onPan(null), [layers.fitTo, onPan]);

  /** The first tap shows the pin's row, and the second opens the place. */
  function press(id: string) {
    const place = layers.places.find((each) => each.id === id);
    if (id !== selectedId || !place) return onSelect(id);
    const centre = found ? undefined : nearby.ring?.centre;
    openPlaceDetail({ place, measuredFrom: centre?.label, from: centre });
  }

  return (
    <OutdoorMap
      {...layers}
      label="Map of nearby places"
      // A town of the same name would otherwise cover the best match.
      selectedPlaceId={selectedId ?? results?.[0]?.id}
      you={fix}
      waitsForRows={waitsForRows}
      topInset={top + space.md + (hasSidePanel ? 0 : size.field)}
      bottomInset={trayHeight}
      onPressPlace={press}
      onPressGround={() => onSelect(null)}
      onUserPan={onPan}
    />
  );
});
