import type { Feature, Geometry } from 'geojson';

import { distanceM, toLatLon, type LatLon, type Position } from '@/lib/geo/point';
import { STATE_NAMES } from '@/lib/geo/stateNames';

import { MISSING_LINKS, NO_CARS } from './corrections';

export type RoadKind = 'interstate' | 'freeway' | 'primary' | 'secondary' | 'minor' | 'unpaved' | 'ferry';

export interface Road {
  /** Empty for a road with no number. */
  name: string;
  kind: RoadKind;
  state: string;
  isDivided: boolean;
  isToll: boolean;
  isInCanada: boolean;
}

export interface RoadLine {
  road: Road;
  path: Position[];
}

type Fields = Record<'prefix' | 'number' | 'class' | 'type' | 'divided' | 'state' | 'country', string | null>;

const KINDS: Record<string, RoadKind> = {
  Freeway: 'freeway',
  Tollway: 'freeway',
  Primary: 'primary',
  Secondary: 'secondary',
  'Other Paved': 'minor',
  Paved: 'minor',
  Unpaved: 'unpaved',
  Ferry: 'ferry',
};
const STATE_CODES = new Map<string | null, string>([
  ...Object.entries(STATE_NAMES).map(([code, name]) => [name, code] as const),
  ['Puerto Rico', 'PR'],
]);
const SAME_HARBOUR_M = 3000;

export const isFreeway = ({ kind }: Road) => kind === 'interstate' || kind === 'freeway';

/** Every line or ring of a shape. */
export function linesOf(geometry: Geometry): Position[][] {
  if (geometry.type === 'LineString') return [geometry.coordinates as Position[]];
  if (geometry.type === 'MultiPolygon') return geometry.coordinates.flat() as Position[][];
  const isNested = geometry.type === 'MultiLineString' || geometry.type === 'Polygon';
  return isNested ? (geometry.coordinates as Position[][]) : [];
}

/** As on the signs: "I-70", "US 191", "CO 82", "US 20 Business". */
function nameOf({ prefix, number, state }: Fields): string {
  if (!number || !/\d/.test(number)) return '';
  const signed = number.replace(/^BUS(.+)/, '$1 Business').replace(/^ALT(.+)/, '$1 Alt');
  if (prefix === 'I') return `I-${signed}`;
  return !prefix && state === 'Michigan'
    ? `M-${signed}`
    : `${prefix ?? STATE_CODES.get(state) ?? 'Hwy'} ${signed}`;
}

const callsAt = (path: Position[], harbour: LatLon) =>
  [path[0]!, path.at(-1)!].some((end) => distanceM(toLatLon(end), harbour) < SAME_HARBOUR_M);

/** The roads of the US and Canada that a car can use. */
export function toRoadLines(features: Feature[]): RoadLine[] {
  const lines = features.flatMap(({ properties, geometry }) => {
    const fields = properties as Fields;
    const kind = KINDS[fields.type ?? ''];
    const isInCanada = fields.country === 'Canada';
    if (!kind || fields.class === 'Closed' || !(isInCanada || fields.country === 'United States')) return [];
    const road: Road = {
      name: kind === 'ferry' ? '' : nameOf(fields),
      kind: kind === 'freeway' && fields.class === 'Interstate' ? 'interstate' : kind,
      state: fields.state ?? '',
      isDivided: fields.divided === 'Divided',
      isToll: fields.type === 'Tollway',
      isInCanada,
    };
    return linesOf(geometry).map((path) => ({ road, path }));
  });
  return lines
    .filter(({ road, path }) => road.kind !== 'ferry' || !NO_CARS.some((harbour) => callsAt(path, harbour)))
    .concat(
      MISSING_LINKS.map(({ name, kind, points }) => ({
        road: { name, kind, state: '', isDivided: false, isToll: false, isInCanada: false },
        path: points.map(([lat, lon]) => [lon, lat]),
      })),
    );
}
