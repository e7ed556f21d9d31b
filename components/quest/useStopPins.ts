import { useMemo } from 'react';

import type { MapStop } from '@/components/map/types';
import { targetOf } from '@/lib/places/target';
import type { Stop } from '@/lib/quest/types';

/** The stops as pins, where their legs end. A new stay or note gives the same array, so the map is not redrawn. */
export function useStopPins(stops: readonly Stop[]): MapStop[] {
  const asText = JSON.stringify(
    stops.map((stop): MapStop => ({ id: stop.place.id, name: stop.place.name, ...targetOf(stop) })),
  );
  return useMemo(() => JSON.parse(asText) as MapStop[], [asText]);
}
