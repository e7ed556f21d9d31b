import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { countByCategory } from '@/lib/discovery/filter';
import { cellAt } from '@/lib/geo/grid';
import { decodePath } from '@/lib/geo/polyline';
import { createOsmService } from '@/lib/places/osm/service';
import { CATEGORIES, type PlaceService } from '@/lib/places/types';
import { systemClock } from '@/lib/time/clock';
import { startStandIn } from '@/testing/standIn';

const directory = join(process.env.FIELD_DATA ?? '', 'replies');
const point = { lat: 18.3525, lon: -64.769 };

type Call<T> = (places: PlaceService) => Promise<T>;
type Case = [status: number, verify: Call<unknown>];

const routes = (places: PlaceService) => places.routes([point, point]);
const search = (places: PlaceService) => places.search('anything');
const state = (places: PlaceService) => places.reverseState(point.lat, point.lon);
const along = (places: PlaceService) =>
  places.placesAlong({ cells: [cellAt(point)] }, ['highlights', ...CATEGORIES]);
const access = (places: PlaceService) =>
  places.accessTo({ id: 'node/1', name: 'Trunk Bay', category: 'beach', ...point });

const fails = (status: number, call: Call<unknown>, kind: string): Case => [
  status,
  (places) => expect(call(places)).rejects.toMatchObject({ kind }),
];
const gives = <T>(call: Call<T>, verify: (result: T) => void): Case => [
  200,
  (places) => call(places).then(verify),
];

const CASES: Record<string, Case> = {
  'nominatim-over-limit.html': fails(429, search, 'busy'),
  'nominatim-reverse-null-name.json': gives(state, (name) => expect(name).toBeNull()),
  'nominatim-reverse-us-dc.json': gives(state, (name) => expect(name).toBe('District of Columbia')),
  'nominatim-search-empty.json': gives(search, (results) => expect(results).toEqual([])),
  'nominatim-search-many.json': gives(search, (results) => {
    expect(results.length).toBeGreaterThan(1);
    expect(results[0]).toMatchObject({
      id: 'relation/3299902',
      name: 'Palais Royal - Koninklijk Paleis',
      kind: 'Attraction',
      lat: 50.8419916,
    });
  }),
  'nominatim-search-postcode.json': gives(search, (results) =>
    expect(results).toMatchObject([{ name: '90210', kind: 'Postcode', state: 'California' }]),
  ),

  'osrm-invalid-value.json': fails(400, routes, 'refused'),
  'osrm-noroute.json': fails(400, routes, 'noRoute'),
  'osrm-nosegment.json': fails(400, routes, 'noRoute'),
  'osrm-toobig.json': fails(400, routes, 'refused'),
  'osrm-route-alternatives.json': gives(routes, (found) =>
    expect(found.map(({ roads }) => roads.length)).toEqual([2, 2]),
  ),
  'osrm-route-andorra.json': gives(routes, ([route]) => {
    expect(decodePath(route?.geometry ?? '')[0]).toEqual([
      expect.closeTo(1.4913, 2),
      expect.closeTo(42.4637, 2),
    ]);
    expect(route).toMatchObject({ roads: ['CG-1', 'CG-2'], hasFerry: false });
  }),
  'osrm-route-ocean-point-snapped.json': gives(routes, ([route]) =>
    expect(route?.startGapM).toBeGreaterThan(18_000),
  ),
  'osrm-route-same-point.json': gives(routes, (found) => expect(found).toMatchObject([{ distanceM: 0 }])),
  // The app asks for no tables, so one is a reply of the wrong form.
  'osrm-table.json': fails(200, routes, 'busy'),
  'osrm-table-unreachable.json': fails(200, routes, 'busy'),

  'overpass-504-too-busy.html': fails(504, along, 'busy'),
  'overpass-duplicate-query.html': fails(200, along, 'busy'),
  'overpass-rate-limited.html': fails(429, along, 'busy'),
  'overpass-syntax-error.html': fails(400, along, 'refused'),
  'overpass-out-of-memory.json': fails(200, along, 'tooHeavy'),
  'overpass-timeout-partial.json': fails(200, along, 'tooHeavy'),
  'overpass-empty.json': gives(along, (features) => expect(features).toEqual([])),
  // Bare ids and vertices, with no tags.
  'overpass-point-on-feature.json': gives(along, (features) => expect(features).toEqual([])),
  'overpass-parking.json': gives(access, (lot) =>
    expect(lot).toMatchObject({
      kind: 'parking',
      lat: expect.closeTo(point.lat, 2),
      lon: expect.closeTo(point.lon, 2),
    }),
  ),
  'overpass-places-andorra.json': gives(along, (features) => {
    expect(countByCategory(features)).toMatchObject({ waterfall: 12, scenic: 31 });
    expect(
      features.filter(({ name, category }) => !name && category !== 'waterfall' && category !== 'scenic'),
    ).toEqual([]);
  }),
  'overpass-places-usvi.json': gives(along, (features) => {
    expect(features).toContainEqual(
      expect.objectContaining({ name: 'Virgin Islands National Park', category: 'park' }),
    );
    expect(countByCategory(features).beach).toBeGreaterThan(20);
  }),
};

test('every recorded reply has a case', () => {
  const recorded = readdirSync(directory).filter((file) => /\.(json|html)$/.test(file));
  expect(Object.keys(CASES).sort()).toEqual(recorded.sort());
});

test.each(Object.entries(CASES))('%s', async (file, [status, verify]) => {
  const body = readFileSync(join(directory, file), 'utf8');
  const { servers, close } = await startStandIn({ elements: [], fault: () => ({ status, body }) });
  await verify(createOsmService({ servers, clock: systemClock, canSetUserAgent: true })).finally(close);
});
