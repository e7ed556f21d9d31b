import { distanceM, toLatLon, type LatLon } from '@/lib/geo/point';

import type { OutdoorMapProps } from './types';

/** What the renderer found under the finger. */
export interface Hit {
  properties: Record<string, unknown> | null;
}

function nearest<T>(candidates: readonly T[], awayM: (candidate: T) => number): T | undefined {
  let best: T | undefined;
  let bestM = Infinity;
  for (const candidate of candidates) {
    const candidateM = awayM(candidate);
    if (candidateM < bestM) [best, bestM] = [candidate, candidateM];
  }
  return best;
}

/** A finger covers several things at once: the nearest place wins, then the nearest route. */
export function reportPress(hits: readonly Hit[], at: LatLon, props: OutdoorMapProps): void {
  const { places = [], routes = [], chosenRoute, onPressPlace, onPressRoute } = props;
  const placeIds = new Set(hits.map(({ properties }) => properties?.placeId));
  const place = nearest(
    places.filter(({ id }) => placeIds.has(id)),
    (candidate) => distanceM(candidate, at),
  );
  if (place && onPressPlace) return onPressPlace(place.id);

  const indexes = new Set(hits.map(({ properties }) => properties?.index));
  // The chosen route goes first, so that it keeps a stretch that it shares.
  const touched = [chosenRoute ?? 0, ...routes.keys()].filter((index) => indexes.has(index));
  const route = nearest(touched, (index) =>
    (routes[index] ?? []).reduce(
      (least, position) => Math.min(least, distanceM(toLatLon(position), at)),
      Infinity,
    ),
  );
  if (route !== undefined) onPressRoute?.(route);
}
