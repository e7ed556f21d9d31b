import fc from 'fast-check';

import { createRouteLine } from '@/lib/geo/routeLine';
import { createFakePlaces, eastward, feature, LAKE, WATERFALL } from '@/testing/fakePlaces';
import { findAlong, groundOf, within } from '@/testing/findAlong';

import { checkBorders, withStateAnswers } from './borders';
import { applyFilter, countByState } from './filter';
import { createPool } from './pool';

const MILE = 1609.34;
const PATH = { highway: 'path' };
const TRAILHEAD = { highway: 'trailhead' };

const listed = async (features, options = {}) =>
  (await findAlong(groundOf(createFakePlaces(features).places), eastward(), options)).seen.discoveries;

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

test('a place over a border takes its own state, and the service corrects at most 12, nearest first', async () => {
  const atlas = {
    stateAt: ({ lat }) => (lat > 44.005 ? 'Northmark' : 'Southmark'),
    borderDistanceM: ({ lat }) => Math.abs(lat - 44.005) * 111_200,
  };
  const falls = Array.from({ length: 20 }, (_, n) =>
    feature(`Falls ${n}`, WATERFALL, 44.006 + n / 1000, -120.5),
  );
  const discoveries = await listed(falls, { loadAtlas: async () => atlas });
  expect(countByState(discoveries)).toEqual([{ state: 'Northmark', count: 20 }]);

  const answers = {};
  const places = { reverseState: async () => 'Southmark' };
  await checkBorders({
    places,
    atlas,
    discoveries,
    answers: () => answers,
    onAnswer: (id, state) => (answers[id] = state),
  });
  const corrected = applyFilter(withStateAnswers(discoveries, answers), {
    segment: null,
    state: 'Southmark',
  });
  expect(corrected.map(({ id }) => id).sort()).toEqual(
    falls
      .slice(0, 12)
      .map(({ id }) => id)
      .sort(),
  );
});

test('the choice keeps waterfalls, states and stops, whatever the order of arrival', async () => {
  const line = createRouteLine(eastward());
  const atlas = { stateAt: ({ lon }) => (lon < -120.9 ? 'West' : lon < -120.2 ? 'Middle' : 'East') };
  const spot = fc.tuple(fc.integer({ min: 0, max: 1000 }), fc.integer({ min: -300, max: 300 }));
  async function choose(features, cap, kept = []) {
    const pool = createPool(line, line.lengthM, atlas);
    for (const one of features) {
      pool.add(one);
      await pool.settle();
    }
    return pool.choose(within(25), cap, kept).discoveries;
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
