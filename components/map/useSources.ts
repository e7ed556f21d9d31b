import type { Feature, FeatureCollection } from 'geojson';
import { useEffect, useMemo, useState } from 'react';

import { toPosition, type LatLon, type Position } from '@/lib/geo/point';
import { loadStateAtlas, type StateOutlines } from '@/lib/geo/states';
import { CATEGORY_COLORS } from '@/lib/theme';

import { MARK_COLORS, type SourceId } from './layers';
import type { Mark } from './marks';
import type { MapPlace, OutdoorMapProps } from './types';

export type Sources = Record<SourceId, FeatureCollection>;

const collect = (features: Feature[] = []): FeatureCollection => ({ type: 'FeatureCollection', features });
const NOTHING = collect();

const dot = (point: LatLon, properties: Feature['properties']): Feature => ({
  type: 'Feature',
  geometry: { type: 'Point', coordinates: toPosition(point) },
  properties,
});

const placeDot = (place: MapPlace, radius: number, ring: number) =>
  dot(place, { color: CATEGORY_COLORS[place.category], radius, ring });

function markDot(mark: Mark): Feature {
  const count = mark.places.length;
  if (count === 1) return placeDot(mark.places[0]!, 6.5, 2);
  return dot(mark, {
    color: MARK_COLORS.disc,
    radius: count < 10 ? 10 : count < 100 ? 12 : count < 1000 ? 15 : 18,
    ring: 2,
  });
}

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
  marks: readonly Mark[] | undefined,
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
      () => collect(marks?.map(markDot) ?? places?.map((place) => placeDot(place, 3.5, 1.25))),
      [marks, places],
    ),
    you: useMemo(() => (you ? collect([dot(you, {})]) : NOTHING), [you]),
  };
}
