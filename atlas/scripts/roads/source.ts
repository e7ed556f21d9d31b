import { pairs, sum } from 'd3-array';
import type { Feature, Geometry } from 'geojson';

import { distanceM, toLatLon, toPosition, type LatLon, type Position } from '@/lib/geo/point';
import { STATE_NAMES } from '@/lib/geo/stateNames';

import type { RoadLists } from './lists';

export type RoadKind = 'interstate' | 'freeway' | 'primary' | 'secondary' | 'minor' | 'unpaved' | 'ferry';

export interface Road {
  /** Empty for a road with no number. */
  name: string;
  kind: RoadKind;
  /** A US postal code, or a province's name. Empty for an added road. */
  state: string;
  isDivided: boolean;
  isToll: boolean;
  isInCanada: boolean;
  /** The average speed along an added road's sketch. */
  kph?: number;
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
/** Ferries that end at these harbours carry no cars. */
const NO_CARS: LatLon[] = [
  { lat: 33.67, lon: -118.26 }, // Santa Catalina Island
  { lat: 37.98, lon: -75.86 }, // Smith and Tangier Islands
  { lat: 48.14, lon: -88.48 }, // Isle Royale, from Michigan
  { lat: 47.91, lon: -89.55 }, // Isle Royale, from Minnesota
  { lat: 45.02, lon: -85.76 }, // The Manitou Islands
  { lat: 45.12, lon: -85.98 },
  { lat: 45.87, lon: -84.72 }, // Mackinac Island
  { lat: 48.31, lon: -123.23 }, // Seattle to Victoria
  { lat: 48.3, lon: -120.65 }, // Stehekin
];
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
function nameOf({ number, state, country, ...fields }: Fields): string {
  const prefix = !country && fields.class === 'Federal' ? 'US' : fields.prefix;
  if (!number || !/\d/.test(number)) return '';
  const signed = number.replace(/^BUS(.+)/, '$1 Business').replace(/^ALT(.+)/, '$1 Alt');
  if (prefix === 'I') return signed.startsWith('H') ? `H-${signed.slice(1)}` : `I-${signed}`;
  return !prefix && state === 'Michigan'
    ? `M-${signed}`
    : `${prefix ?? STATE_CODES.get(state) ?? 'Hwy'} ${signed}`;
}

const callsAt = (path: Position[], harbour: LatLon) =>
  [path[0]!, path.at(-1)!].some((end) => distanceM(toLatLon(end), harbour) < SAME_HARBOUR_M);

function toAddedLine({ name, isFerry, minutes, points }: RoadLists['added'][number]): RoadLine {
  const km = sum(pairs(points, distanceM)) / 1000;
  const plain = { state: '', isDivided: false, isToll: false, isInCanada: false };
  return {
    road: { ...plain, name, kind: isFerry ? 'ferry' : 'minor', kph: km / (minutes / 60) },
    path: points.map(toPosition),
  };
}

/** The roads of the US and Canada that a car can use. */
export function toRoadLines(features: Feature[], added: RoadLists['added']): RoadLine[] {
  const lines = features.flatMap(({ properties, geometry }) => {
    const fields = properties as Fields;
    const kind = KINDS[fields.type ?? ''];
    const isInCanada = fields.country === 'Canada';
    // US 20 across Idaho has a state but no country.
    const isInUs = fields.country === 'United States' || (!fields.country && STATE_CODES.has(fields.state));
    if (!kind || fields.class === 'Closed' || !(isInCanada || isInUs)) return [];
    const road: Road = {
      name: kind === 'ferry' ? '' : nameOf(fields),
      kind: kind === 'freeway' && fields.class === 'Interstate' ? 'interstate' : kind,
      state: STATE_CODES.get(fields.state) ?? fields.state ?? '',
      isDivided: fields.divided === 'Divided',
      isToll: fields.type === 'Tollway',
      isInCanada,
    };
    return linesOf(geometry).map((path) => ({ road, path }));
  });
  return lines
    .filter(({ road, path }) => road.kind !== 'ferry' || !NO_CARS.some((harbour) => callsAt(path, harbour)))
    .concat(added.map(toAddedLine));
}
