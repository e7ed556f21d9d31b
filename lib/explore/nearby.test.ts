import { range } from 'd3-array';

import { distanceM, METRES_PER_MILE } from '@/lib/geo/point';
import { bundledGuide } from '@/lib/places/atlas/guide';
import { creditsFor } from '@/lib/places/credits';
import { ServiceFailure } from '@/lib/places/failure';
import { CATEGORIES } from '@/lib/places/types';
import { createRoads } from '@/lib/roads/roads';
import { bundledRoads, MOAB } from '@/testing/atlas';
import { createFakePlaces, eastward, feature, LAKE, WATERFALL } from '@/testing/fakePlaces';
import { guideOf, guidePlace, repositoryOf } from '@/testing/findAlong';

import { searchNearby } from './nearby';
import { beyondView, resultsView } from './views';
import { compassDirection, describeCount, describeGap, describeWhere } from './wording';

const HOME = { lat: 44.0003, lon: -120.7031 };
const USUAL = { rangeMiles: 15, categories: CATEGORIES, sort: 'closest' } as const;
const ATLAS = { guide: bundledGuide, drive: { roads: bundledRoads, month: 7 } };
const names = (places) => places.map(({ name }) => name);
const named = (places, name) => places.find((place) => place.name === name);

const onAtlas = (centre, choices = {}) =>
  searchNearby(centre, { ...ATLAS, choices: { ...USUAL, ...choices } }).settled();

describe('on the atlas alone', () => {
  test('Moab has its arches, nearest first, with drives that go round the canyons', async () => {
    const { places, picks, beyond, progress } = await onAtlas(MOAB);
    const distances = places.map(({ offRouteM }) => offRouteM);
    expect(distances).toEqual([...distances].sort((a, b) => a - b));
    const point = named(places, 'Dead Horse Point State Park');
    expect(describeWhere(point, MOAB, 'imperial')).toBe('11.1 mi SW');
    expect(point.detour.distanceM).toBeGreaterThan(2 * point.offRouteM);
    expect(names(picks.map(({ place }) => place))).toContain('Arches National Park');
    expect([picks.length, beyond, describeCount(places.length, progress)]).toEqual([
      6,
      [],
      `${places.length} nearby`,
    ]);
  });

  test('best first leads with the places that are worth a trip, and lists the same ones', async () => {
    const search = searchNearby(MOAB, { ...ATLAS, choices: USUAL });
    const nearest = await search.settled();
    search.choose({ ...USUAL, sort: 'best' });
    const { places } = await search.settled();
    const tiers = places.map(({ guide }) => guide!.tier);
    expect([tiers[0], tiers]).toEqual([3, [...tiers].sort().reverse()]);
    expect(names(places).sort()).toEqual(names(nearest.places).sort());
  });

  test('one category narrows the rows and the picks, and leaves the counts', async () => {
    const [all, arches] = [await onAtlas(MOAB), await onAtlas(MOAB, { categories: ['landmark'] })];
    const shown = [...arches.places, ...arches.picks.map(({ place }) => place)];
    expect(shown.map(({ category }) => category)).toEqual(Array(all.counts.landmark + 6).fill('landmark'));
    expect(arches.counts).toEqual(all.counts);
  });

  test('on the plains, the nearest good places beyond the range are named apart', async () => {
    const { places, picks, beyond } = await onAtlas({ lat: 38.482, lon: -100.907 });
    expect([names(places), picks]).toEqual([['Lake Scott State Park'], []]);
    expect(names(beyond).slice(0, 2)).toEqual(['Little Jerusalem Badlands State Park', 'Monument Rocks']);
    for (const { offRouteM, detour } of beyond) {
      expect(offRouteM).toBeGreaterThan(15 * METRES_PER_MILE);
      expect(detour!.distanceM).toBeGreaterThan(offRouteM);
    }
  });

  test('when the roads cannot be read, the places are listed without their minutes', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    const drive = { roads: createRoads(() => Promise.reject(new Error('Unreadable'))), month: 7 };
    const choices = { ...USUAL, categories: ['lake'] } as const;
    const { places, beyond } = await searchNearby(MOAB, { ...ATLAS, drive, choices }).settled();
    warn.mockRestore();
    expect([names(places), beyond.length]).toEqual([['Kens Lake'], 5]);
    expect([...places, ...beyond].filter(({ detour }) => detour !== undefined)).toEqual([]);
  });

  test('an island has no drive, and mid-ocean has nothing at all', async () => {
    const { beyond } = await onAtlas({ lat: 24.555, lon: -81.8 }, { categories: ['park'] });
    expect(named(beyond, 'Dry Tortugas National Park').detour).toBeNull();
    expect(await onAtlas({ lat: 30, lon: -40 })).toMatchObject({ places: [], picks: [], beyond: [] });
  });
});

test('beyond the range, a great place displaces a slightly nearer ordinary one, in the chosen categories', async () => {
  const lakes = [1, 2, 3, 4, 5].map((step) =>
    guidePlace(`Lake ${step}`, 'lake', 44.3 + step / 100, HOME.lon),
  );
  const guide = guideOf([
    ...lakes,
    guidePlace('Great Lake', 'lake', 44.5, HOME.lon, { tier: 3 }),
    guidePlace('Great Falls', 'waterfall', 44.3, HOME.lon, { tier: 3 }),
  ]);
  const { beyond } = await searchNearby(HOME, {
    guide,
    choices: { ...USUAL, categories: ['lake'] },
  }).settled();
  expect(names(beyond)).toEqual(['Lake 1', 'Lake 2', 'Lake 3', 'Lake 4', 'Great Lake']);
});

describe('with a place server', () => {
  const guide = guideOf([guidePlace('Blue Lake', 'lake', 44.02, -120.7)]);
  const mapped = [
    feature('Blue Lake', LAKE, 44.021, -120.7),
    feature('Mill Falls', WATERFALL, 44.1, -120.7),
    feature('Far Falls', WATERFALL, 44.33, -120.7),
  ];

  test("the guide's places come first, and the server's merge in, the first ring through `nearby`", async () => {
    const { places } = createFakePlaces(mapped);
    const nearby = jest.spyOn(places, 'nearby');
    const lists = new Set<string>();
    const found = await searchNearby(HOME, {
      guide,
      repository: repositoryOf(places),
      choices: USUAL,
      onChange: (now, progress) =>
        lists.add(`${describeCount(now.places.length, progress)}: ${now.places.map(({ source }) => source)}`),
    }).settled();
    expect([...lists]).toEqual([
      '1 so far: guide',
      '1 so far: guide+osm',
      '2 so far: guide+osm,osm',
      '2 nearby: guide+osm,osm',
    ]);
    expect(creditsFor(found.places)).toEqual(['Built-in atlas', '© OpenStreetMap contributors']);
    expect(nearby.mock.calls).toEqual([[HOME.lat, HOME.lon, 5 * METRES_PER_MILE, expect.anything()]]);
  });

  test('a failed widening says how far the list is complete, until a retry or a narrower range', async () => {
    const { places, control } = createFakePlaces(mapped);
    const search = searchNearby(HOME, { guide, repository: repositoryOf(places), choices: USUAL });
    async function read() {
      const { places: listed, progress } = await search.settled();
      return [describeCount(listed.length, progress), progress.failure && describeGap(progress, 'imperial')];
    }
    await search.settled();
    control.fault = () => {
      throw new ServiceFailure('offline', 'No answer');
    };
    search.choose({ ...USUAL, rangeMiles: 25 });
    expect(await read()).toEqual(['2 so far', 'This list is complete only to 15 mi.']);
    search.choose(USUAL);
    expect(await read()).toEqual(['2 nearby', null]);
    search.choose({ ...USUAL, rangeMiles: 25 });
    expect(await read()).toEqual(['2 so far', 'This list is complete only to 15 mi.']);
    control.fault = undefined;
    search.retry();
    expect(await read()).toEqual(['3 nearby', null]);
  });

  test('a dense answer lists its nearest places first, and then every place once', async () => {
    // The farthest come first, 11 m apart.
    const lakes = range(400, 0, -1).map((step) =>
      feature(`Lake ${step}`, LAKE, HOME.lat + step / 1e4, HOME.lon),
    );
    const repository = repositoryOf(createFakePlaces(lakes).places);
    const nearest = (count) => range(1, count + 1).map((step) => `Lake ${step}`);
    for (const from of ['the server', 'the cache']) {
      const lists = new Map();
      const onChange = ({ places }) => lists.set(places.length, names(places));
      await searchNearby(HOME, { repository, choices: USUAL, onChange }).settled();
      expect([from, ...lists.values()]).toEqual([from, [], nearest(60), nearest(400)]);
    }
  });

  test('a park or a trail that the user stands in is here, and never carries their position', async () => {
    const lines = [eastward(0.5)];
    const trail = feature('Long Trail', { route: 'hiking' }, 44, -120.75, { lines });
    const { places } = createFakePlaces([trail]);
    places.parksAround = async () => [feature('Vast Park', { boundary: 'national_park' }, 44.5, -120.5)];
    const found = await searchNearby(HOME, { repository: repositoryOf(places), choices: USUAL }).settled();
    expect(names(found.places)).toEqual(['Vast Park', 'Long Trail']);
    for (const place of found.places) {
      expect(describeWhere(place, HOME, 'imperial')).toBe('Here');
      expect(distanceM(place, HOME)).toBeGreaterThan(3000);
    }
  });
});

test('the map shows the best match and its region, or an empty range with what lies beyond', () => {
  const [oregon, nextDoor, maine] = [HOME, { lat: 44.2, lon: -120.7 }, { lat: 43.7, lon: -70.3 }];
  expect(resultsView([oregon, maine, nextDoor])).toEqual([
    [HOME.lon, HOME.lat],
    [-120.7, 44.2],
  ]);
  expect(beyondView({ lat: 0, lon: 0 }, 111_195, [nextDoor]).flat()).toEqual(
    [-1, -1, 1, 1, -120.7, 44.2].map((degrees) => expect.closeTo(degrees)),
  );
});

test.each([
  [1, 0, 'N'],
  [1, 1, 'NE'],
  [-1, -0.01, 'S'],
  [0, -1, 'W'],
])('from the origin, %d, %d lies %s', (lat, lon, direction) => {
  expect(compassDirection({ lat: 0, lon: 0 }, { lat, lon })).toBe(direction);
});
