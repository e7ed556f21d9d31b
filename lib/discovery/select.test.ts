import { range } from 'd3-array';
import fc from 'fast-check';

import { createRouteLine } from '@/lib/geo/routeLine';
import { bundledGuide } from '@/lib/places/atlas/guide';
import { CATEGORIES } from '@/lib/places/types';
import { bundledRoads } from '@/testing/atlas';
import { eastward, feature, LAKE, WATERFALL } from '@/testing/fakePlaces';
import { guideOf, guidePlace, within } from '@/testing/findAlong';

import { createCandidateIndex } from './candidateIndex';
import { NO_FILTER, sortPlaces, toggleCategory } from './filter';
import { findPlaces } from './search';
import { selectPlaces } from './select';
import { RANGES, SEGMENTS } from './types';

const LINE = createRouteLine(eastward());
const KINDS = [WATERFALL, LAKE, LAKE, { natural: 'peak' }, { natural: 'beach' }];
const names = (places) => places.map(({ name }) => name).sort();
const idsOf = (places) => places.map(({ id }) => id).sort();

async function indexOf(features, line = LINE) {
  const index = createCandidateIndex(line);
  await index.add(features.map((one) => ({ state: one.lon < -120.7 ? 'West' : 'East', ...one })));
  return index;
}
const choose = (index, cap, filter = {}, scope = within(25)) =>
  selectPlaces(index, { scope, filter: { ...NO_FILTER, ...filter } }, cap);

const spot = fc.tuple(fc.nat(1000), fc.integer({ min: -400, max: 400 }), fc.constantFrom(...KINDS));
const anyFilter = fc.record({
  segment: fc.constantFrom(null, ...SEGMENTS),
  stretch: fc.option(
    fc.nat(60_000).map((fromM) => [fromM, fromM + 30_000]),
    { freq: 2 },
  ),
  state: fc.constantFrom(null, 'West', 'East'),
  categories: fc.option(fc.subarray(['waterfall', 'lake', 'landmark'], { minLength: 1 }), { freq: 2 }),
  name: fc.constantFrom('', '', ' SPÖT 1'),
});

test('any filter is applied before the cap, and every count is what its choice would list', async () => {
  const spots = fc.array(spot, { minLength: 150, maxLength: 200 });
  await fc.assert(
    fc.asyncProperty(spots, anyFilter, fc.constantFrom(...RANGES), async (all, filter, miles) => {
      const index = await indexOf(
        all.map(([east, north, tags], n) =>
          feature(`Spot ${n}`, tags, 44 + north / 1000, -121 + east / 1000),
        ),
      );
      const everything = choose(index, Infinity).discoveries;
      function matching(change = {}) {
        const { segment, stretch, state, categories, name } = { ...filter, ...change };
        return everything.filter(
          (place) =>
            place.offRouteM <= miles * 1609.34 &&
            (!segment || place.segment === segment) &&
            (!stretch || (place.alongRouteM >= stretch[0] && place.alongRouteM <= stretch[1])) &&
            (!state || place.state === state) &&
            (!categories || categories.includes(place.category)) &&
            (!name || place.name.startsWith('Spot 1')),
        );
      }
      const { discoveries, found, counts } = choose(index, 20, filter, within(miles));
      expect([found, new Set(discoveries).size]).toEqual([
        matching().length,
        Math.min(20, matching().length),
      ]);
      expect(idsOf(matching())).toEqual(expect.arrayContaining(idsOf(discoveries)));
      expect(counts.segments.all).toBe(matching({ segment: null }).length);
      for (const segment of SEGMENTS) expect(counts.segments[segment]).toBe(matching({ segment }).length);
      for (const one of CATEGORIES)
        expect(counts.categories[one]).toBe(matching({ categories: [one] }).length);
      expect(counts.states).toEqual(
        ['West', 'East']
          .map((state) => ({ state, count: matching({ state }).length }))
          .filter(({ count }) => count),
      );
    }),
    { seed: 4, numRuns: 60 },
  );
});

test('of two like places the nearer is kept, and a place of the guide goes before any that is only mapped', async () => {
  const index = await indexOf(
    [
      feature('Far Falls', WATERFALL, 44.3, -120.51),
      feature('Near Falls', WATERFALL, 44.01, -120.51),
      feature('Farther Falls', WATERFALL, 44.34, -120.51),
      guidePlace('Known Falls', 'waterfall', 44.35, -120.51),
    ].map((one) => ({ ...one, state: 'Oregon' })),
  );
  expect([1, 2, 3].map((cap) => names(choose(index, cap).discoveries))).toEqual([
    ['Known Falls'],
    ['Known Falls', 'Near Falls'],
    ['Far Falls', 'Known Falls', 'Near Falls'],
  ]);
});

test('a crowd of near lakes in one town leaves room for the farther ones along the rest of the drive', async () => {
  const town = range(100).map((n) => feature(`Town Lake ${n}`, LAKE, 44.001, -120.99 + n / 5000));
  const country = range(10).map((n) => feature(`Country Lake ${n}`, LAKE, 44.2, -120.14 + n / 500));
  const { discoveries } = choose(await indexOf([...town, ...country]), 20);
  expect(names(discoveries).filter((name) => name.startsWith('Country'))).toHaveLength(9);
});

test('a state whose only place is a poor one keeps it, and so does a category', async () => {
  const falls = range(50).map((n) => feature(`Falls ${n}`, WATERFALL, 44.001, -120.52 + n / 5000));
  const index = await indexOf([
    ...falls,
    { ...feature('Border Pond', LAKE, 44.35, -120.515), state: 'Other' },
    feature('Near Pond', LAKE, 44.1, -120.515),
    feature('Hill', { natural: 'peak' }, 44.35, -120.515),
  ]);
  expect(names(choose(index, 5).discoveries)).toEqual(expect.arrayContaining(['Border Pond', 'Hill']));
});

test('on the way back, a third or a stretch lists a place at the mile where it is passed again', async () => {
  const line = createRouteLine([...eastward(), ...eastward().reverse()]);
  const index = await indexOf([feature('Early Falls', WATERFALL, 44.01, -120.75)], line);
  const kmOf = (filter) =>
    choose(index, 300, filter).discoveries.map((place) => [
      Math.round(place.alongRouteM / 1000),
      place.segment,
    ]);
  expect([{}, { segment: 'last' }, { stretch: [100_000, 160_000] }].map(kmOf)).toEqual([
    [[20, 'first']],
    [[140, 'last']],
    [[140, 'last']],
  ]);
  expect(
    [
      { segment: 'middle' },
      { stretch: [30_000, 130_000] },
      { segment: 'first', stretch: [100_000, 160_000] },
    ].flatMap(kmOf),
  ).toEqual([]);
  expect(choose(index, 300).counts.segments).toEqual({ all: 1, first: 1, middle: 0, last: 1 });
});

test('one tap shows a category alone, a second adds to it, and the last one off shows all', () => {
  expect(toggleCategory(null, 'waterfall')).toEqual(['waterfall']);
  expect(toggleCategory(['waterfall'], 'lake')).toEqual(['waterfall', 'lake']);
  expect(toggleCategory(['waterfall'], 'waterfall')).toBeNull();
});

/** `minutes` gives the detour to the place at each longitude; any other has no known road. */
async function along(places, { minutes, degrees = 2, ...options } = {}) {
  const detours = async (_line, points) =>
    points.map(({ lon }) => (lon in minutes ? { durationS: 60 * minutes[lon] } : null));
  const drive = minutes && { roads: { detours }, month: 7 };
  const line = createRouteLine(eastward(degrees));
  return (await findPlaces({ line, guide: guideOf(places), scope: within(15), drive, ...options })).findings;
}
const picked = ({ picks }) => picks.map(({ place }) => place.name);

test('every row has its detour, and the sort by it puts a near place across the river late, and an island last', async () => {
  const { discoveries } = await along(
    [
      guidePlace('Island', 'beach', 44.001, -120.6),
      guidePlace('Islet', 'beach', 44.002, -120.2, { effort: 'boat' }),
      guidePlace('Across the River', 'park', 44.01, -120.4),
      guidePlace('Up the Road', 'lake', 44.1, -120.2),
    ],
    { minutes: { '-120.4': 70, '-120.2': 20 } },
  );
  expect(sortPlaces(discoveries, 'detour').map(({ name, detour }) => [name, detour])).toEqual([
    ['Up the Road', { durationS: 1200 }],
    ['Across the River', { durationS: 4200 }],
    ['Island', null],
    ['Islet', null],
  ]);
});

test('in January, Glacier Point is behind a closure and no pick; in July it has its time', async () => {
  const line = createRouteLine([[-119.6, 37.745]]);
  async function inMonth(month) {
    const drive = { roads: bundledRoads, month };
    const { findings } = await findPlaces({ line, guide: bundledGuide, scope: within(5), drive });
    const { detour, isBehindClosure } = findings.discoveries.find(({ name }) => name === 'Glacier Point');
    return { isBehindClosure, isReached: detour !== null, picks: picked(findings) };
  }
  expect(await inMonth(1)).toEqual({
    isBehindClosure: true,
    isReached: false,
    picks: expect.not.arrayContaining(['Glacier Point']),
  });
  expect(await inMonth(7)).toMatchObject({ isBehindClosure: undefined, isReached: true });
});

test('when the roads cannot be read, the places are listed with no time', async () => {
  const drive = { roads: { detours: () => Promise.reject(new Error('Unreadable')) }, month: 7 };
  const { discoveries } = await along([guidePlace('Falls', 'waterfall', 44.01, -120.5)], { drive });
  expect(discoveries.map(({ name, detour }) => [name, detour])).toEqual([['Falls', undefined]]);
});

describe('picks', () => {
  const falls = (name, lon, facts) => guidePlace(name, 'waterfall', 44.01, lon, { tier: 2, ...facts });

  test.each([
    ['a higher tier', { tier: 3 }, {}],
    ['less effort', {}, { effort: 'long-hike' }],
  ])('%s goes first', async (_, better, worse) => {
    expect(picked(await along([falls('A', -120.5, worse), falls('B', -119.5, better)]))).toEqual(['B', 'A']);
  });

  test('a shorter detour goes first, no known road last, and the start town after the drive', async () => {
    const places = [falls('Home', -120.99), falls('A', -120.5), falls('B', -120), falls('C', -119.5)];
    const minutes = { '-120.99': 1, '-120': 60, '-119.5': 5 };
    expect(picked(await along(places, { minutes }))).toEqual(['C', 'B', 'Home', 'A']);
  });

  test('the second is of another category, and away from the first', async () => {
    const best = falls('Best', -120.5, { tier: 3 });
    const lake = (name, lat, lon) => guidePlace(name, 'lake', lat, lon, { tier: 2 });
    const others = [
      falls('Other Falls', -119.5),
      lake('Lake Beside', 44.01, -120.47),
      lake('Lake Away', 44.02, -120),
    ];
    expect(picked(await along([best, ...others])).slice(0, 2)).toEqual(['Best', 'Lake Away']);
  });

  test('one sight under two names is one pick', async () => {
    const park = guidePlace('Great Falls Park', 'park', 44.02, -120.5, { tier: 3 });
    expect(picked(await along([falls('Great Falls', -120.5, { tier: 3 }), park]))).toEqual(['Great Falls']);
  });

  test('there are six, more on a long drive, each with its reason, and they follow the filter', async () => {
    const places = range(100).map((n) =>
      falls(`Falls ${n}`, -120.9 + n / 5, n % 2 ? { line: 'A tall plunge' } : {}),
    );
    const [day, long, last] = [
      await along(places, { degrees: 6 }),
      await along(places, { degrees: 20 }),
      await along(places, { degrees: 6, filter: { ...NO_FILTER, segment: 'last' } }),
    ];
    expect([day.picks.length, long.picks.length]).toEqual([6, 8]);
    expect(new Set(last.picks.map(({ place }) => place.segment))).toEqual(new Set(['last']));
    expect(new Set(long.picks.map(({ reason }) => reason))).toEqual(
      new Set(['A tall plunge', 'Waterfall, with little or no walking']),
    );
  });
});

test('a place worth a trip just beyond the range is a side trip and no row, until the range holds it', async () => {
  const places = [
    guidePlace('Great Park', 'park', 44.3, -120.5, { tier: 3 }),
    guidePlace('Good Park', 'park', 44.3, -120.2, { tier: 2 }),
    guidePlace('Remote Park', 'park', 44.6, -120, { tier: 3 }),
  ];
  const listed = async (options) => {
    const { discoveries, sideTrips } = await along(places, options);
    return [names(discoveries), names(sideTrips)];
  };
  expect(await listed()).toEqual([[], ['Great Park']]);
  expect(await listed({ filter: { ...NO_FILTER, categories: ['lake'] } })).toEqual([[], []]);
  expect(await listed({ scope: within(25) })).toEqual([['Good Park', 'Great Park'], ['Remote Park']]);
});
