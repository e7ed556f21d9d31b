import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useApp } from '@/components/AppContext';
import type { MapPlace } from '@/components/map/types';
import { cornersAround } from '@/lib/explore/nearby';
import { toPosition } from '@/lib/geo/point';
import { isOutdoors } from '@/lib/places/place';
import type { SearchResult } from '@/lib/places/types';

/** The pins and the view that match the tray: the outdoor places among search results, or else those nearby. */
export function useExploreMap(nearby: readonly MapPlace[], results: readonly SearchResult[] | null) {
  const { explore } = useApp();
  const centre = useStore(explore.store, (state) => state.centre);
  const rangeMiles = useStore(explore.store, (state) => state.rangeMiles);
  const range = useMemo(() => (centre ? cornersAround(centre, rangeMiles) : []), [centre, rangeMiles]);
  const found = useMemo(() => {
    const places = results?.filter(isOutdoors) ?? [];
    return places.length > 0 ? { places, fitTo: places.map(toPosition) } : null;
  }, [results]);
  return found ?? { places: nearby, fitTo: range };
}
