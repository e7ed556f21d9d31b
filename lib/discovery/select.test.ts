import { range } from 'd3-array';
import fc from 'fast-check';

import { createRouteLine } from '@/lib/geo/routeLine';
import { CATEGORIES } from '@/lib/places/types';
import { eastward, feature, LAKE, WATERFALL } from '@/testing/fakePlaces';
import { guidePlace, within } from '@/testing/findAlong';

import { createCandidateIndex } from './candidateIndex';
import { NO_FILTER, toggleCategory } from './filter';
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

test('every place worth a trip is kept before the lesser ones of the guide', async () => {
  const known = (tier) =>
    range(5).map((n) => guidePlace(`Tier ${tier} ${n}`, 'lake', 44.01, -120.52 + n / 500, { tier }));
  const { discoveries } = choose(await indexOf([...known(2), ...known(3)]), 5);
  expect(discoveries.map(({ guide }) => guide.tier)).toEqual([3, 3, 3, 3, 3]);
});

test('waterfalls take two thirds of the room that the leaders leave, however crowded they are, and no more', async () => {
  const falls = range(60).map((n) => feature(`Falls ${n}`, WATERFALL, 44.01, -120.54 + n / 2000));
  const lakes = range(100).map((n) => feature(`Lake ${n}`, LAKE, 44.01, -120.995 + n / 100));
  const { discoveries } = choose(await indexOf([...falls, ...lakes]), 50);
  // One leads its twentieth, and 20 follow in the 30 rows that the 20 leaders leave.
  expect(discoveries.filter(({ category }) => category === 'waterfall')).toHaveLength(21);
});

test('a minor trail folds under its park, and has a row when the park is filtered out, unfolded or not named', async () => {
  const park = feature('Fern Park', { boundary: 'national_park' }, 44.05, -120.5, {
    bounds: [-120.6, 44, -120.4, 44.1],
  });
  const index = await indexOf([
    park,
    feature('Moss Loop', { highway: 'path' }, 44.05, -120.45),
    feature('Pond', LAKE, 44.2, -120.1),
  ]);
  const rows = (filter) =>
    choose(index, 300, filter)
      .discoveries.map(({ name, foldedCount = 0 }) => `${name} ${foldedCount}`)
      .sort();
  expect([{}, { categories: ['trail'] }, { under: park.id }, { name: 'moss' }].map(rows)).toEqual([
    ['Fern Park 1', 'Pond 0'],
    ['Moss Loop 0'],
    ['Fern Park 0', 'Moss Loop 0'],
    ['Moss Loop 0'],
  ]);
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
