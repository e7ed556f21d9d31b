import type { Feature, FeatureCollection } from 'geojson';
import { useEffect, useMemo, useState } from 'react';

import { toPosition, type LatLon, type Position } from '@/lib/geo/point';
import { loadStateAtlas, type StateOutlines } from '@/lib/geo/states';
import { CATEGORY_COLORS } from '@/lib/theme';

import type { SourceId } from './layers';
import type { OutdoorMapProps } from './types';

export type Sources = Record<SourceId, FeatureCollection>;

const collect = (features: Feature[] = []): FeatureCollection => ({ type: 'FeatureCollection', features });
const NOTHING = collect();

const dot = (point: LatLon, properties: Feature['properties']): Feature => ({
  type: 'Feature',
  geometry: { type: 'Point', coordinates: toPosition(point) },
  properties,
});

function lines(paths: readonly (readonly Position[])[] = [], chosen?: number): FeatureCollection {
  return collect(
    paths.flatMap((path, index): Feature[] => {
      const properties = { index, isChosen: chosen === undefined || index === chosen };
      return path.length < 2
        ? []
        : [{ type: 'Feature', geometry: { type: 'LineString', coordinates: [...path] }, properties }];
    }),
  );
}

/** Each source keeps its identity until its own data changes, since a new one is sent whole to the renderer. */
export function useSources(
  { routes, chosenRoute = 0, track, places, you, outlinedState }: OutdoorMapProps,
  hasTiles: boolean,
): Sources {
  const [states, setStates] = useState<StateOutlines>();
  useEffect(() => {
    void loadStateAtlas().then((atlas) => setStates(atlas.outlines()));
  }, []);

  return {
    land: states && !hasTiles ? states : NOTHING,
    outlinedState: useMemo(
      () => collect(states?.features.filter(({ properties }) => properties.name === outlinedState)),
      [states, outlinedState],
    ),
    routes: useMemo(() => lines(routes, chosenRoute), [routes, chosenRoute]),
    track: useMemo(() => lines(track), [track]),
    places: useMemo(
      () =>
        collect(
          places?.map((place) => dot(place, { placeId: place.id, color: CATEGORY_COLORS[place.category] })),
        ),
      [places],
    ),
    you: useMemo(() => (you ? collect([dot(you, {})]) : NOTHING), [you]),
  };
}
