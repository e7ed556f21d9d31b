import { sort } from 'd3-array';
import type { Feature, FeatureCollection } from 'geojson';

import { boundsOf } from '@/lib/geo/bounds';
import { distanceM, toLatLon, toPosition, type LatLon, type Position } from '@/lib/geo/point';
import { mapLabel } from '@/lib/tiles/glyphs';

import { routeLabelSpots } from './placement';
import { ringOutline } from './ring';
import { spreadStops } from './spreadStops';
import type { MapPlace, MapRing, OutdoorMapProps, Path } from './types';

/** A shorter gap lies under its pin. */
const LEAST_GAP_M = 100;

type Properties = Record<string, string | number>;

export const collect = (features: Feature[] = []): FeatureCollection => ({
  type: 'FeatureCollection',
  features,
});

export const point = (coordinates: Position, properties: Properties = {}): Feature => ({
  type: 'Feature',
  geometry: { type: 'Point', coordinates },
  properties,
});

const line = (path: Path, properties: Properties = {}): Feature[] =>
  path.length < 2
    ? []
    : [{ type: 'Feature', geometry: { type: 'LineString', coordinates: [...path] }, properties }];

export const lines = (paths: readonly Path[] = []) => collect(paths.flatMap((path) => line(path)));

/** A hike's lines, and a mark where it began. */
export function trackLines(track: readonly Path[] = []) {
  const first = track[0]?.[0];
  return collect([...lines(track).features, ...(first ? [point(first, { kind: 'trailhead' })] : [])]);
}

const roleOf = (index: number, chosen: number | null) => ({ role: index === chosen ? 'chosen' : 'other' });

export const routeLines = (routes: readonly Path[] = [], chosen: number | null) =>
  collect(routes.flatMap((path, index) => line(path, roleOf(index, chosen))));

export const routeLabelPoints = (
  routes: readonly Path[] = [],
  labels: readonly string[] | undefined,
  chosen: number,
) =>
  collect(
    labels &&
      routeLabelSpots(routes).flatMap((spot, index) =>
        spot && labels[index]
          ? [point(spot, { ...roleOf(index, chosen), name: mapLabel(labels[index]) })]
          : [],
      ),
  );

/** The line from a pin to the end of the road, if they lie apart. */
const gapTo = (pin: LatLon | undefined, roadEnd: Position | undefined): Path =>
  pin && roadEnd && distanceM(pin, toLatLon(roadEnd)) > LEAST_GAP_M ? [toPosition(pin), roadEnd] : [];

/** A loop ends at its start, so a destination given with one is where it turns, and not where it ends. */
export function endGaps(road: Path | undefined, start?: LatLon, destination?: LatLon): Path[] {
  const [first, last] = [road?.[0], road?.at(-1)];
  const isLoop = first && gapTo(toLatLon(first), last).length === 0;
  return [gapTo(start, first), isLoop ? [] : gapTo(destination, last)];
}

export const ringArea = (ring: MapRing | null | undefined) =>
  collect(
    ring
      ? [{ type: 'Feature', geometry: { type: 'Polygon', coordinates: [ringOutline(ring)] }, properties: {} }]
      : [],
  );

/** A place that is also a stop stays in: the stop's disc covers its dot and leaves its icon no room. */
export const placePoints = (places: readonly MapPlace[] = [], nameAt: 'side' | 'foot' = 'foot') =>
  collect(
    sort(places, ({ score = 0 }) => -score).map(({ lon, lat, id, category, name = '' }, rank) =>
      point([lon, lat], { id, category, name: mapLabel(name), rank, nameAt }),
    ),
  );

type PinProps = Pick<OutdoorMapProps, 'start' | 'destination' | 'vias' | 'stops' | 'selectedPlaceId'> & {
  selectedPlace: MapPlace | undefined;
  centre: LatLon | undefined;
};

/** What always shows, whatever it covers. A stop that has to step aside keeps a line to its true position. */
export function pinPoints(
  { start, destination, vias = [], stops = [], selectedPlaceId, selectedPlace, centre }: PinProps,
  zoom: number,
) {
  const fixed = [
    ...vias.map((via) => ({ ...via, kind: 'via', mark: '' })),
    // A loop's two ends would print over each other.
    ...(destination && !(start && distanceM(start, destination) < LEAST_GAP_M)
      ? [{ ...destination, kind: 'end', mark: 'B' }]
      : []),
    ...(start ? [{ ...start, kind: 'end', mark: 'A' }] : []),
  ];
  const [west, , east] = boundsOf([...fixed, ...stops].map(toPosition));
  const halfOf = ({ lon }: LatLon) => (lon < (west + east) / 2 ? 'left' : 'right');
  const features = fixed.map(({ kind, mark, label, ...at }) =>
    // The map itself shows the state.
    point(toPosition(at), {
      kind,
      icon: kind,
      mark,
      half: halfOf(at),
      name: mapLabel(label.replace(/, [A-Z]{2}$/, '')),
    }),
  );

  const ends = fixed.filter(({ kind }) => kind === 'end').map(toPosition);
  const { spots, areSmall } = spreadStops(stops.map(toPosition), ends, zoom);
  stops.forEach((stop, index) => {
    const [spot, position] = [spots[index]!, toPosition(stop)];
    const isMoved = String(spot) !== String(position);
    const look =
      stop.id === selectedPlaceId
        ? { kind: 'selectedStop', icon: 'stop-selected' }
        : { kind: 'stop', icon: areSmall ? 'stop-small' : 'stop' };
    features.push(
      point(spot, {
        ...look,
        id: stop.id,
        mark: String(index + 1),
        // Beside a cluster of stops, a name could be anyone's.
        half: isMoved ? 'none' : halfOf(stop),
        name: mapLabel(stop.name),
      }),
      ...(isMoved ? [point(position, { kind: 'foot' }), ...line([spot, position], { kind: 'leader' })] : []),
    );
  });

  if (centre) features.push(point(toPosition(centre), { kind: 'centre' }));
  if (selectedPlace && !stops.some(({ id }) => id === selectedPlace.id)) {
    const { id, category, name = '' } = selectedPlace;
    features.push(
      point(toPosition(selectedPlace), {
        kind: 'selectedPlace',
        icon: `${category}-selected`,
        id,
        mark: '',
        name: mapLabel(name),
      }),
    );
  }
  return collect(features);
}
