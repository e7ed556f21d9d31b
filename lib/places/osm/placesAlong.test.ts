import { range } from 'd3-array';

import { cellAt } from '@/lib/geo/grid';
import { toLatLon, type Position } from '@/lib/geo/point';
import { CATEGORIES } from '@/lib/places/types';
import { createFastClock } from '@/testing/fakePlaces';
import type { OsmElement } from '@/testing/overpassStandIn';
import { FAULTS, osmNode, osmWay, startStandIn, type StandIn, type StandInOptions } from '@/testing/standIn';

import { MAX_PLACES_BYTES } from './queries';
import { createOsmService } from './service';

/** Four cells by four. */
const MIDDLES = range(16).map((n) => ({ lat: 44.025 + 0.05 * (n >> 2), lon: -120.975 + 0.05 * (n % 4) }));
const chunk = { cells: MIDDLES.map(cellAt) };

let standIn: StandIn;
afterEach(() => standIn.close());

async function setUp(options: StandInOptions) {
  standIn = await startStandIn(options);
  const places = createOsmService({ ...standIn, clock: createFastClock(), canSetUserAgent: true });
  return () => places.placesAlong(chunk, ['highlights', ...CATEGORIES]);
}

describe('a city', () => {
  const park = { leisure: 'park', name: 'Elm Park', note: 'x'.repeat(6000) };
  const parks = range(4000).map((id) => osmNode(id, MIDDLES[id % 16]!.lat, MIDDLES[id % 16]!.lon, park));
  const idsOf = (features: { id: string }[]) => features.map(({ id }) => id).sort();
  const everyId = parks.map(({ id }) => `node/${id}`).sort();

  test('of 24 MB arrives whole, each place once, in replies of at most 2 MB', async () => {
    const across = osmWay(
      1,
      [
        [-120.99, 44.01],
        [-120.81, 44.19],
      ],
      { highway: 'path', name: 'Crosstown Trail' },
    );
    const ask = await setUp({ elements: [...parks, across] });
    expect(JSON.stringify(parks).length).toBeGreaterThan(24_000_000);
    const parse = jest.spyOn(JSON, 'parse');
    const features = await ask();
    const longest = Math.max(...parse.mock.calls.map(([text]) => text.length));
    parse.mockRestore();
    expect(idsOf(features)).toEqual([...everyId, 'way/1']);
    expect(longest).toBeGreaterThan(MAX_PLACES_BYTES / 2);
    expect(longest).toBeLessThanOrEqual(2_000_000);
  });

  test('goes on after a failure with the parts that are missing', async () => {
    const ask = await setUp({ elements: parks, fault: (_, index) => (index === 5 ? FAULTS.tooBusy : null) });
    await expect(ask()).rejects.toMatchObject({ kind: 'busy' });
    expect(idsOf(await ask())).toEqual(everyId);
    expect(standIn.requests.flatMap(({ sent }) => sent).sort()).toEqual(everyId);
  });
});

test('what is closed, gone or inside a closed range is not listed', async () => {
  const fence: Position[] = [
    [-120.95, 44.05],
    [-120.9, 44.05],
    [-120.9, 44.1],
    [-120.95, 44.1],
    [-120.95, 44.05],
  ];
  const halves = [fence.slice(0, 3), fence.slice(2)].map((half) => ({ geometry: half.map(toLatLon) }));
  const elements: OsmElement[] = [
    { type: 'relation', id: 1, tags: { landuse: 'military', military: 'range' }, members: halves },
    osmNode(1, 44.07, -120.92, { natural: 'peak', name: 'Target Hill' }),
    osmNode(2, 44.07, -120.92, { natural: 'beach', name: 'Visitors Beach', access: 'yes' }),
    osmNode(3, 44.07, -120.89, { natural: 'peak', name: 'Fence Butte' }),
    osmNode(4, 44.01, -120.99, { natural: 'dune', name: 'Shell Dune', military: 'danger_area' }),
    osmNode(5, 44.01, -120.98, { natural: 'cave_entrance', name: 'Bat Cave', opening_hours: 'closed' }),
    osmNode(6, 44.01, -120.97, { tourism: 'viewpoint', name: 'Old Lookout', 'demolished:man_made': 'tower' }),
  ];
  const features = await (await setUp({ elements }))();
  expect(features.map(({ name }) => name).sort()).toEqual(['Fence Butte', 'Visitors Beach']);
});

test('the stages of a long trail go by its name', async () => {
  const members = [{ geometry: MIDDLES.slice(0, 2) }];
  const names = ['Via Alta Red R57', 'Crest Trail: Section 4', 'E5'];
  const elements = names.map((name, id): OsmElement => ({
    type: 'relation',
    id,
    members,
    tags: { route: 'hiking', network: 'iwn', name },
  }));
  const features = await (await setUp({ elements }))();
  expect(features.map(({ name }) => name)).toEqual(['Via Alta Red', 'Crest Trail', 'E5']);
});
