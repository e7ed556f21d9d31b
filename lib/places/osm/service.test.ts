import { cellAt } from '@/lib/geo/grid';
import type { Position } from '@/lib/geo/point';
import { CATEGORIES } from '@/lib/places/types';
import { version } from '@/package.json';
import {
  FAULTS,
  osmNode,
  osmWay,
  startStandIn,
  type Fault,
  type StandIn,
  type StandInOptions,
} from '@/testing/standIn';

import { createOsmService } from './service';

const start = { lat: 44, lon: -121 };
const end = { lat: 44, lon: -120 };
const chunk = { cells: [cellAt({ lat: 44.01, lon: -120.49 })] };
const ring = (west: number, south: number, east: number, north: number): Position[] => [
  [west, south],
  [east, south],
  [east, north],
  [west, north],
  [west, south],
];

let standIn: StandIn;
afterEach(() => standIn.close());

async function setUp(options: Partial<StandInOptions> = {}) {
  standIn = await startStandIn({ elements: [], ...options });
  let now = 0;
  const clock = {
    now: () => now,
    async sleep(ms: number) {
      now += ms;
    },
  };
  return { clock, places: createOsmService({ servers: standIn.servers, clock, canSetUserAgent: true }) };
}

describe('places', () => {
  const elements = [
    osmNode(1, 44.01, -120.49, { waterway: 'waterfall', source: 'survey' }),
    osmNode(2, 44.02, -120.48, { natural: 'peak', name: 'Bald Butte' }),
    osmNode(3, 44.02, -120.47, { natural: 'peak' }),
    osmNode(4, 44.03, -120.47, { natural: 'peak', tourism: 'viewpoint', name: 'Rim View' }),
    osmNode(5, 44.03, -120.46, { natural: 'beach', name: 'Club Beach', access: 'private' }),
    osmNode(6, 44.06, -120.49, { natural: 'arch', name: 'Next Cell Arch' }),
  ];

  test('highlights and categories share no place, and nothing is sent twice', async () => {
    const { places } = await setUp({ elements });
    const highlights = await places.placesAlong(chunk, ['highlights']);
    const rest = await places.placesAlong(chunk, CATEGORIES);

    expect(highlights.map(({ id }) => id)).toEqual(['node/1', 'node/4']);
    expect(highlights[0]?.tags).toEqual({ waterway: 'waterfall' });
    expect(rest.map(({ id }) => id)).toEqual(['node/2']);
    expect(standIn.requests.flatMap(({ sent }) => sent)).toEqual(['node/1', 'node/4', 'node/2', 'node/5']);
    expect(await places.placesAlong(chunk, ['highlights', ...CATEGORIES])).toHaveLength(3);
  });

  test('a layer with only highlights in it needs no request', async () => {
    const { places } = await setUp({ elements });
    expect(await places.placesAlong(chunk, ['waterfall'])).toEqual([]);
    expect(standIn.requests).toEqual([]);
  });

  test('a long trail comes as a clipped, simplified line with a point on it', async () => {
    const path = Array.from({ length: 2000 }, (_, step): Position => [-120.49, 43.9 + step / 1000]);
    const { places } = await setUp({
      elements: [osmWay(1, path, { highway: 'path', name: 'Long Rim Trail' })],
    });
    const [trail] = await places.placesAlong(chunk, ['trail']);
    expect(trail?.lines?.flat()).toHaveLength(2);
    expect(trail?.lon).toBe(-120.49);
    expect(trail?.lat).toBeCloseTo(44, 1);
  });

  test('a route is drawn from its ways in the ground asked for, and from no others', async () => {
    const way = (from: number, to: number) => ({
      geometry: [from, to].map((lat) => ({ lat, lon: -120.49 })),
    });
    const members = [way(44.01, 44.02), way(44.02, 44.055), way(44.055, 44.06)];
    const tags = { route: 'hiking', name: 'Rim Route;Old Rim Route' };
    const { places } = await setUp({ elements: [{ type: 'relation', id: 1, tags, members }] });
    const [route] = await places.placesAlong(chunk, ['trail']);
    expect(route).toMatchObject({
      id: 'relation/1',
      name: 'Rim Route',
      bounds: [-120.49, 44.01, -120.49, 44.055],
    });
    expect(route?.tags).toEqual({ route: 'hiking' });
    expect(route?.lines).toHaveLength(2);
  });

  test('nearby gives the cells that the radius touches, and no others', async () => {
    const { places } = await setUp({ elements });
    expect((await places.nearby(44.01, -120.49, 2000)).map(({ id }) => id)).toEqual([
      'node/1',
      'node/2',
      'node/4',
    ]);
  });

  test('an enclosing park is placed at its own middle, never at the point asked about', async () => {
    const { places } = await setUp({
      elements: [osmWay(1, ring(-122, 43, -119, 46), { boundary: 'protected_area', name: 'Big Forest' })],
    });
    expect(await places.parksAround(end)).toMatchObject([{ name: 'Big Forest', lat: 44.5, lon: -120.5 }]);
  });
});

describe('where to leave the car', () => {
  const parking = { amenity: 'parking' };

  test('a lake is reached from a lot on its shore, however far from its pin', async () => {
    const lake = osmWay(1, ring(-120.55, 44.02, -120.45, 44.08), { natural: 'water' });
    const { places } = await setUp({ elements: [lake, osmNode(2, 44.019, -120.5, parking)] });
    const access = await places.accessTo({
      id: 'way/1',
      name: 'Tin Cup Lake',
      category: 'lake',
      lat: 44.02,
      lon: -120.55,
    });
    expect(access).toEqual({ kind: 'parking', name: null, lat: 44.019, lon: -120.5 });
  });

  test('a lot inside a park beats a nearer one across the water', async () => {
    const park = osmWay(1, ring(-120.505, 44, -120.495, 44.04), { leisure: 'park' });
    const { places } = await setUp({
      elements: [park, osmNode(2, 44.002, -120.5, parking), osmNode(3, 44.02, -120.489, parking)],
    });
    const access = await places.accessTo({
      id: 'way/1',
      name: 'Point Park',
      category: 'park',
      lat: 44.02,
      lon: -120.5,
    });
    expect(access).toMatchObject({ lat: 44.002 });
  });

  test('a park with no lot is reached at its entrance', async () => {
    const park = osmWay(1, ring(-120.505, 44, -120.495, 44.04), { leisure: 'park' });
    const { places } = await setUp({ elements: [park, osmNode(2, 44.04, -120.495, { entrance: 'main' })] });
    const place = { id: 'way/1', name: 'Point Park', category: 'park', lat: 44.02, lon: -120.5 };
    expect(await places.accessTo(place)).toEqual({ kind: 'entrance', name: null, lat: 44.04, lon: -120.495 });
  });

  test('a lot beats an entrance that bears the name of the park, and is asked for once', async () => {
    const park = osmWay(1, ring(-120.505, 44, -120.495, 44.04), { leisure: 'park' });
    const gate = osmNode(2, 44.04, -120.495, { entrance: 'main', name: 'Point Park' });
    const { places } = await setUp({ elements: [park, gate, osmNode(3, 44.002, -120.5, parking)] });
    const place = { id: 'way/1', name: 'Point Park', category: 'park', lat: 44.02, lon: -120.5 } as const;
    await places.accessTo(place);
    expect(await places.accessTo(place)).toMatchObject({ kind: 'parking' });
    expect(standIn.requests).toHaveLength(1);
  });

  test('a lot a kilometre away serves a remote viewpoint, but not one beside a road', async () => {
    const road = osmWay(1, ring(-120, 44, -119.99, 44.001), { highway: 'secondary' });
    const lots = [osmNode(2, 44.01, -120, parking), osmNode(3, 44.01, -121, parking)];
    const { places } = await setUp({ elements: [road, ...lots] });
    const view = { id: 'node/9', name: 'Rim View', category: 'scenic' } as const;
    expect(await places.accessTo({ ...view, ...start })).toMatchObject({ lat: 44.01 });
    expect(await places.accessTo({ ...view, ...end })).toBeNull();
  });

  test('a private or reserved lot is passed over, and no lot is null', async () => {
    const { places } = await setUp({
      elements: [
        osmNode(2, 44.0002, -120, { ...parking, access: 'private' }),
        osmNode(4, 44.0003, -120, { ...parking, name: 'Trailer Parking' }),
        osmNode(3, 44.002, -120, parking),
      ],
    });
    const beach = { id: 'node/1', name: 'Open Beach', category: 'beach' } as const;
    expect(await places.accessTo({ ...beach, ...end })).toMatchObject({ lat: 44.002 });
    expect(await places.accessTo({ ...beach, ...start })).toBeNull();
  });
});

describe('manners', () => {
  test('routes go longitude first, wrapped, without exponents, and name the app', async () => {
    const { places } = await setUp();
    await places.routes([
      { lat: 1e-7, lon: -180.03 },
      { lat: 1, lon: 179 },
    ]);
    expect(standIn.requests[0]?.url).toContain('/driving/179.970000,0.000000;179.000000,1.000000?');
    expect(standIn.requests[0]?.userAgent).toBe(`OutdoorRouteDiscovery/${version} (tests@example.org)`);
  });

  test('a drive may turn round at its via point', async () => {
    const { places } = await setUp();
    await places.routes([start, { lat: 44.1, lon: -120.5 }, end]);
    expect(standIn.requests[0]?.url).toContain('continue_straight=false');
  });

  test.each<[number, string, string]>([
    [400, '{"code":"NoRoute"}', 'noRoute'],
    [200, '{"code":"InvalidOptions"}', 'noRoute'],
    [400, '{"code":"TooBig"}', 'refused'],
    [400, '<html>Bad Request</html>', 'refused'],
  ])('a router that answers %i %s means %s', async (status, body, kind) => {
    const { places } = await setUp({ fault: () => ({ status, body }) });
    await expect(places.routes([start, end])).rejects.toMatchObject({ kind });
  });

  test('search text arrives as it was typed, in one parameter', async () => {
    const { places } = await setUp();
    const texts = [`O'Neil's "Falls" <b>&limit=40#x`, '50% + a;b=c?d/../e', '🏞 بحيرة \u202eabc'];
    for (const text of [...texts, 'half \ud83c', '10.0.0.1']) await places.search(text);
    expect(standIn.requests.map(({ query }) => query)).toEqual([...texts, 'half']);
    for (const { url } of standIn.requests) expect(url).toMatch(/^\/nominatim\/search\?(?!.*&limit=)[!-~]+$/);
  });

  test("a place's name and id never reach a query", async () => {
    const { places } = await setUp();
    await places.accessTo({ id: 'way/1);out;(', name: '"];out meta;', category: 'park', ...start });
    expect(standIn.requests[0]?.query).not.toMatch(/meta|way\(1/);
  });

  test('a route over 10,000 km is refused', async () => {
    const { places } = await setUp();
    await expect(places.routes([start, { lat: -54, lon: -68 }])).rejects.toMatchObject({
      kind: 'routeTooLong',
    });
  });

  test('searches are a second apart, and the same one is sent once', async () => {
    const { places, clock } = await setUp({ searchResults: [{ name: 'Bend', state: 'Oregon', ...start }] });
    const [results] = await Promise.all([
      places.search('Bend'),
      places.search(' bend '),
      places.reverseState(0, 0),
    ]);
    expect(results).toMatchObject([{ name: 'Bend', kind: 'City', state: 'Oregon', ...start }]);
    expect(standIn.requests).toHaveLength(2);
    expect(clock.now()).toBeGreaterThanOrEqual(1000);
  });

  test('Overpass gets one query at a time', async () => {
    const othersSeen: number[] = [];
    const { places } = await setUp({
      async fault(_, index) {
        await new Promise((resolve) => setTimeout(resolve, 30));
        othersSeen.push(standIn.requests.length - index - 1);
        return null;
      },
    });
    await Promise.all([
      places.placesAlong(chunk, ['lake']),
      places.placesAlong(chunk, ['park']),
      places.parksAround(end),
    ]);
    expect(othersSeen).toEqual([0, 0, 0]);
  });
});

describe('failures', () => {
  test.each<[string, Fault, string, number]>([
    ['a 429', FAULTS.rateLimited, 'busy', 30_000],
    ['a 504', FAULTS.tooBusy, 'busy', 2000],
    ['HTML in a 200', FAULTS.html, 'busy', 2000],
    ['a repeated query', FAULTS.duplicate, 'busy', 15_000],
    ['cut-off JSON', FAULTS.cutOff, 'busy', 2000],
    ['a misshapen element', { status: 200, body: '{"elements":[{"type":"node"}]}' }, 'busy', 2000],
    ['a remark', FAULTS.timedOut, 'tooHeavy', 2000],
    ['a reply without end', 'flood', 'tooHeavy', 0],
    ['a 406', { status: 406, body: '' }, 'refused', 10_000],
    ['a dropped connection', 'drop', 'offline', 0],
  ])('%s is not retried, and the next request waits out its pause', async (_, fault, kind, pauseMs) => {
    const { places, clock } = await setUp({ fault: (_request, index) => (index === 0 ? fault : null) });
    await expect(places.placesAlong(chunk, ['lake'])).rejects.toMatchObject({ kind, pauseMs });
    expect(standIn.requests).toHaveLength(1);
    expect(await places.placesAlong(chunk, ['lake'])).toEqual([]);
    expect(clock.now()).toBe(pauseMs);
  });

  test('a failure is not cached', async () => {
    const { places } = await setUp({ fault: (_, index) => (index === 0 ? FAULTS.rateLimited : null) });
    await expect(places.routes([start, end])).rejects.toMatchObject({ kind: 'busy' });
    expect(await places.routes([start, end])).toHaveLength(1);
  });
});
