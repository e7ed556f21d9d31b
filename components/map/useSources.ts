import type { Feature, FeatureCollection } from 'geojson';
import { useMemo } from 'react';

import { distanceM, toPosition } from '@/lib/geo/point';

import {
  collect,
  endGaps,
  lines,
  pinPoints,
  placePoints,
  point,
  ringArea,
  routeLabelPoints,
  routeLines,
  trackLines,
} from './features';
import { runsUpright } from './placement';
import type { SourceId } from './style/mapStyle';
import type { OutdoorMapProps } from './types';

export type Sources = Record<SourceId, FeatureCollection>;

/** Nearer than this share of the ring's radius, the user's own dot marks its centre. */
const AT_CENTRE = 0.03;

/** Each source keeps its identity until its own data changes, since a new one is sent whole to the renderer. */
export function useSources(
  props: OutdoorMapProps,
  stateOutline: Feature | undefined,
  zoom: number,
): Omit<Sources, 'grid' | 'sights'> {
  const { routes, routeLabels, chosenRoute = 0, drive, gaps, track, ring, you } = props;
  const { places, selectedPlaceId, stops, start, destination, vias } = props;
  const road = drive ?? routes?.[chosenRoute];
  const boldRoute = drive ? null : chosenRoute;
  const selectedPlace = selectedPlaceId ? places?.find(({ id }) => id === selectedPlaceId) : undefined;
  const centre =
    ring && !(you && distanceM(you, ring.centre) < AT_CENTRE * ring.radiusM) ? ring.centre : undefined;
  // In steps, so that a pan or a slight zoom moves no stop.
  const spreadZoom = stops?.length ? Math.floor(zoom * 8) / 8 : 0;
  const route = routes?.[chosenRoute];
  const nameAt = route && runsUpright(route) ? 'side' : 'foot';

  return {
    outlinedState: useMemo(() => collect(stateOutline && [stateOutline]), [stateOutline]),
    ring: useMemo(() => ringArea(ring), [ring]),
    gaps: useMemo(
      () => lines([...endGaps(road, start, destination), ...(gaps ?? [])]),
      [start, destination, road, gaps],
    ),
    routes: useMemo(() => routeLines(routes, boldRoute), [routes, boldRoute]),
    drive: useMemo(() => lines(drive && [drive]), [drive]),
    track: useMemo(() => trackLines(track), [track]),
    routeLabels: useMemo(
      () => routeLabelPoints(routes, routeLabels, chosenRoute),
      [routes, routeLabels, chosenRoute],
    ),
    places: useMemo(() => placePoints(places, nameAt), [places, nameAt]),
    pins: useMemo(
      () =>
        pinPoints({ start, destination, vias, stops, selectedPlaceId, selectedPlace, centre }, spreadZoom),
      [start, destination, vias, stops, selectedPlaceId, selectedPlace, centre, spreadZoom],
    ),
    you: useMemo(() => collect(you ? [point(toPosition(you))] : []), [you]),
  };
}
