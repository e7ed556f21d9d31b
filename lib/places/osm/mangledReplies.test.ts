import fc from 'fast-check';

import { cellAt } from '@/lib/geo/grid';
import { toLatLon, type LatLon } from '@/lib/geo/point';
import { decodePath, encodePath } from '@/lib/geo/polyline';
import { ServiceFailure } from '@/lib/places/failure';
import { CATEGORIES, type Feature } from '@/lib/places/types';
import { eastward } from '@/testing/fakePlaces';

import type { RateLimitedClient } from './rateLimitedClient';
import { createNominatim } from './nominatim';
import { createOsrm } from './osrm';
import { createOverpass } from './overpass';
import { MEMBERS_TAG } from './queries';

const here = { lat: 44.01, lon: -120.49 };
const LINE = encodePath(eastward(0.05));
const bounds = { minlat: 44, minlon: -120.5, maxlat: 44.02, maxlon: -120.48 };
const geometry = [here, { lat: 44.02, lon: -120.48 }, null];

const ROUTES = {
  code: 'Ok',
  waypoints: [{ distance: 3 }, { distance: 4 }],
  routes: [
    {
      geometry: LINE,
      distance: 4000,
      duration: 200,
      legs: [{ steps: [{ name: 'Rim Road', ref: 'US 20', mode: 'driving', distance: 4000 }] }],
    },
  ],
};
const ELEMENTS = {
  elements: [
    { type: 'node', id: 1, ...here, tags: { waterway: 'waterfall', name: 'Early Falls' } },
    { type: 'way', id: 2, bounds, tags: { leisure: 'park', name: 'Point Park' } },
    { type: 'way', id: 3, center: here, tags: { amenity: 'parking' } },
    { type: 'relation', id: 4, tags: { route: 'hiking', name: 'Rim Route', [MEMBERS_TAG]: 'way/5' } },
    { type: 'way', id: 5, bounds, geometry },
  ],
};
const HIT = {
  osm_type: 'node',
  osm_id: 1,
  lat: '44.01',
  lon: '-120.49',
  name: 'Early Falls',
  display_name: 'Early Falls, Oregon',
  category: 'waterway',
  type: 'waterfall',
  address: { state: 'Oregon' },
  extratags: { height: '20' },
};

const INFINITY = 'a number too large to read';
const ODD_VALUES = [
  ...[undefined, null, true, [], {}, [[]], [null], { lat: 1 }, { lat: 91, lon: 0 }],
  ...[0, -1, 0.5, 91, -181, 180, -180, 1e21, -1e308, INFINITY],
  ...['', ' ', '91', '1e999', 'NaN', '__proto__', 'constructor', '"<b>🏞 نهر', '\ud83c', 'way/5;way/5;node/1'],
  ...[LINE.slice(0, -3), LINE.slice(1), `${LINE}~~~~~~~~?`, '~'.repeat(40), '?'],
  JSON.parse('{"__proto__":{"name":"Planted"},"constructor":"yes","toString":"no"}'),
];

function countValues(value: unknown): number {
  const children = typeof value === 'object' && value !== null ? Object.values(value) : [];
  return children.reduce<number>((sum, child) => sum + countValues(child), 1);
}

/** The reply as JSON, with the values at these positions replaced. */
function mangle(reply: unknown, changes: ReadonlyMap<number, unknown>): string {
  let position = 0;
  const text = JSON.stringify(reply, (_, value) =>
    changes.has(position++) ? structuredClone(changes.get(position - 1)) : value,
  );
  return (text ?? '').replaceAll(`"${INFINITY}"`, '1e999');
}

/** Every odd value in every position, every cut, and a seeded sample of several changes at once. */
function manglingsOf(reply: unknown): string[] {
  const whole = JSON.stringify(reply);
  const positions = Array.from({ length: countValues(reply) }, (_, position) => position);
  const change = fc.tuple(fc.constantFrom(...positions), fc.constantFrom(...ODD_VALUES));
  const several = fc.sample(fc.array(change, { minLength: 2, maxLength: 4 }), { seed: 5, numRuns: 300 });
  const single = positions.flatMap((position) => ODD_VALUES.map((odd) => [[position, odd] as const]));
  return [
    ...[...single, ...several].map((changes) => mangle(reply, new Map(changes))),
    ...Array.from(whole, (_, length) => whole.slice(0, length)),
  ];
}

const isOnGlobe = ({ lat, lon }: LatLon) => Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
const isAmount = (value: number) => value >= 0 && value <= 1e8;
const isText = (value: unknown) => typeof value === 'string';
const areTags = (tags: object) =>
  Object.getPrototypeOf(tags) === Object.prototype && Object.values(tags).every(isText);

function isCleanFeature({ id, name, tags, lines = [], bounds: box, ...point }: Feature): boolean {
  const [west, south, east, north] = box ?? [0, 0, 0, 0];
  return (
    /^[a-z]+\/-?\d+$/.test(id) &&
    isText(name) &&
    name !== 'Planted' &&
    areTags(tags) &&
    [point, ...lines.flat().map(toLatLon)].every(isOnGlobe) &&
    west <= east &&
    south <= north &&
    (east - west) * (north - south) < 50
  );
}

/** Each call answers whether its result is clean. */
const READERS: [name: string, reply: unknown, isClean: (client: RateLimitedClient) => Promise<boolean>][] = [
  [
    'routes',
    ROUTES,
    async (client) =>
      (await createOsrm(client).routes([here, here])).every(
        ({ geometry: line, distanceM, durationS, startGapM, destinationGapM, roads }) =>
          [distanceM, durationS, startGapM, destinationGapM].every(isAmount) &&
          roads.every(isText) &&
          decodePath(line).every(([lon, lat]) => Math.abs(lat - 44) < 0.01 && Math.abs(lon + 121) < 0.1),
      ),
  ],
  [
    'places',
    ELEMENTS,
    async (client) =>
      (
        await createOverpass(client).placesAlong({ cells: [cellAt(here)] }, ['highlights', ...CATEGORIES])
      ).every(isCleanFeature),
  ],
  [
    'enclosing parks',
    ELEMENTS,
    async (client) => (await createOverpass(client).parksAround(here)).every(isCleanFeature),
  ],
  [
    'parking',
    ELEMENTS,
    async (client) =>
      isOnGlobe(
        (await createOverpass(client).accessTo({
          id: 'way/2',
          name: 'Point Park',
          category: 'park',
          ...here,
        })) ?? here,
      ),
  ],
  [
    'search',
    [HIT],
    async (client) =>
      (await createNominatim(client).search('falls')).every(
        (hit) => isOnGlobe(hit) && [hit.id, hit.name, hit.kind].every(isText) && areTags(hit.tags),
      ),
  ],
  [
    'state',
    HIT,
    async (client) => {
      const state = await createNominatim(client).reverseState(here.lat, here.lon);
      return state === null || (isText(state) && state !== '');
    },
  ],
];

test.each(READERS)('a mangled reply for %s is a failure or a clean result', async (_, reply, isClean) => {
  const outcomeOf = (body: string) =>
    isClean(async (_request, read) => read({ status: 200, body })).then(
      (isFine) => (isFine ? 'clean' : `unclean: ${body}`),
      (error: unknown) => (error instanceof ServiceFailure ? 'failure' : `${String(error)}: ${body}`),
    );
  expect(await outcomeOf(JSON.stringify(reply))).toBe('clean');

  const outcomes = new Set<string>();
  for (const body of manglingsOf(reply)) outcomes.add(await outcomeOf(body));
  expect(outcomes).toEqual(new Set(['clean', 'failure']));
});
