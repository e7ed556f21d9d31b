import fc from 'fast-check';

import { createRouteLine } from '@/lib/geo/routeLine';
import { createFakePlaces, eastward, feature, LAKE, WATERFALL } from '@/testing/fakePlaces';
import { findAlong, guideOf, guidePlace, repositoryOf, within } from '@/testing/findAlong';

import { createCandidateIndex } from './candidateIndex';
import { NO_FILTER } from './filter';
import { findPlaces } from './search';
import { selectPlaces } from './select';

const MILE = 1609.34;
const PATH = { highway: 'path' };
const TRAILHEAD = { highway: 'trailhead' };

const listed = async (features, options = {}) =>
  (await findAlong(repositoryOf(createFakePlaces(features).places), eastward(), options)).seen.discoveries;

function shape(name, tags, line) {
  const [lons, lats] = [line.map(([lon]) => lon), line.map(([, lat]) => lat)];
  const bounds = [Math.min(...lons), Math.min(...lats), Math.max(...lons), Math.max(...lats)];
  return feature(name, tags, (bounds[1] + bounds[3]) / 2, (bounds[0] + bounds[2]) / 2, {
    bounds,
    lines: [line],
  });
}
const box = (west, south, east, north) => [
  [west, south],
  [east, south],
  [east, north],
  [west, north],
  [west, south],
];

test('a lake is measured at its near shore, not its middle', async () => {
  const [lake] = await listed([shape('Tin Cup Lake', LAKE, box(-120.55, 44.02, -120.45, 44.08))]);
  expect(lake.offRouteM / MILE).toBeCloseTo(1.38, 1);
  expect(lake.lat).toBeCloseTo(44.02, 4);
});

test('a park that the route runs through is on the route', async () => {
  const [park] = await listed([
    shape('Wide Forest', { boundary: 'protected_area' }, box(-120.7, 43.9, -120.3, 44.13)),
  ]);
  expect(park.offRouteM).toBeLessThan(25);
});

test('a long trail is listed at its trailhead', async () => {
  const trail = shape('Long Rim Trail', PATH, [
    [-120.5, 43.9],
    [-120.5, 44.03],
    [-120.5, 46],
  ]);
  const rows = await listed([trail, feature('Long Rim Trailhead', TRAILHEAD, 44.01, -120.5)], {
    scope: within(5),
  });
  expect(
    rows.map((row) => [row.name, (row.offRouteM / MILE).toFixed(1), Math.round(row.alongRouteM / MILE)]),
  ).toEqual([['Long Rim Trail', '0.7', 25]]);
});

test('the ways, relation and trailhead of a trail are one row, and a far namesake another', async () => {
  const names = ['Fern Gap Trail', 'FERN GAP TRAIL', 'Fern  Gap trail', 'Fern-Gap Trail', 'Férn Gap Trail'];
  const ways = names.map((name, n) =>
    shape(name, PATH, [
      [-120.9, 44.02 + n / 100],
      [-120.9, 44.03 + n / 100],
    ]),
  );
  const rows = await listed([
    ...ways,
    shape('Fern Gap Trail', { route: 'hiking' }, [
      [-120.9, 44.02],
      [-120.9, 44.07],
    ]),
    feature('Fern Gap Trail', TRAILHEAD, 44.021, -120.901),
    feature('Fern Gap Trail', TRAILHEAD, 44.02, -120.3),
  ]);
  expect(rows.map(({ lon }) => lon).sort((a, b) => a - b)).toEqual([-120.901, -120.3]);
});

test('an unnamed waterfall is labelled by its neighbour', async () => {
  const rows = await listed([
    feature('', WATERFALL, 44.01, -120.5),
    feature('Tin Cup Lake', LAKE, 44.015, -120.5),
    feature('', WATERFALL, 44.01, -120.1),
  ]);
  expect(rows.map(({ name }) => name).sort()).toEqual([
    'Tin Cup Lake',
    'Unnamed waterfall',
    'Waterfall near Tin Cup Lake',
  ]);
});

test('near a border the search server corrects at most 12 states, nearest first, and the filter follows', async () => {
  // Oregon and California meet at latitude 42.
  const falls = Array.from({ length: 20 }, (_, n) =>
    feature(`Falls ${n}`, WATERFALL, 42.001 + n / 1000, -120.5),
  );
  const { places } = createFakePlaces(falls);
  places.reverseState = async () => 'California';
  const { findings } = await findPlaces({
    repository: repositoryOf(places),
    line: createRouteLine(eastward(1, 41.95)),
    scope: within(15),
    filter: { ...NO_FILTER, state: 'California' },
  });
  expect(new Set(findings.discoveries.map(({ id }) => id))).toEqual(
    new Set(falls.slice(0, 12).map(({ id }) => id)),
  );
  expect(findings.counts.states).toContainEqual({ state: 'Oregon', count: 8 });
});

test('a place of both the guide and the map is one row, with the guide’s id, name and point and the facts of both', async () => {
  const known = guidePlace('Mount Fern Falls', 'waterfall', 44.01, -120.5, { tier: 3, figureM: 189 });
  const rows = await listed(
    [
      feature('Mt. Fern Waterfall', { ...WATERFALL, fee: 'yes' }, 44.015, -120.5),
      feature('Mount Fern Falls', WATERFALL, 44.01, -120.2),
    ],
    { guide: guideOf([known]) },
  );
  expect(rows.sort((a, b) => a.lon - b.lon)).toMatchObject([
    { ...known, source: 'guide+osm', tags: { fee: 'yes' } },
    { source: 'osm', lon: -120.2 },
  ]);
});

test('two namesakes of the guide stay two, even with a mapped one between them', async () => {
  const guide = guideOf(
    [-120.51, -120.49].map((lon) => ({ ...guidePlace('Twin Lake', 'lake', 44.01, lon), id: `guide/${lon}` })),
  );
  const rows = await listed([feature('Twin Lake', LAKE, 44.01, -120.5)], { guide });
  expect(rows.map(({ source }) => source).sort()).toEqual(['guide', 'guide+osm']);
});

test('a park of the guide whose middle is out of range is listed at its way in', async () => {
  const driveTo = { lat: 44.01, lon: -120.5, kind: 'visitor-centre', name: null };
  const rows = await listed([], {
    guide: guideOf([guidePlace('Vast Park', 'park', 44.3, -120.5, { driveTo })]),
  });
  expect(rows).toMatchObject([{ lat: 44.01, offRouteM: expect.closeTo(1112, -1) }]);
});

test('the choice keeps waterfalls, states and stops, whatever the order of arrival', async () => {
  const line = createRouteLine(eastward());
  const stateAt = ({ lon }) => (lon < -120.9 ? 'West' : lon < -120.2 ? 'Middle' : 'East');
  const spot = fc.tuple(fc.integer({ min: 0, max: 1000 }), fc.integer({ min: -300, max: 300 }));
  async function choose(features, cap, kept = []) {
    const index = createCandidateIndex(line);
    for (const one of features) await index.add([{ ...one, state: stateAt(one) }]);
    return selectPlaces(index, { scope: within(25), filter: NO_FILTER }, cap, ids(kept)).discoveries;
  }
  const ids = (places) => places.map(({ id }) => id).sort();

  await fc.assert(
    fc.asyncProperty(fc.array(spot, { minLength: 120, maxLength: 200 }), async (spots) => {
      const features = spots.map(([east, north], n) =>
        feature(`Place ${n % 100}`, n < 10 ? WATERFALL : LAKE, 44 + north / 1000, -121 + east / 1000),
      );
      const all = await choose(features, Infinity);
      const stop = all.reduce((worst, place) => (place.score < worst.score ? place : worst));
      const best = await choose(features, 50, [stop]);
      expect(new Set(ids(best)).size).toBe(50);
      expect(best).toEqual(
        expect.arrayContaining([stop, ...all.filter(({ category }) => category === 'waterfall')]),
      );
      expect(new Set(best.map(({ state }) => state))).toEqual(new Set(all.map(({ state }) => state)));
      expect(ids(await choose([...features].reverse(), 50, [stop]))).toEqual(ids(best));
    }),
    { seed: 3, numRuns: 25 },
  );
});
