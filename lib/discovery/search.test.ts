import { cellAt, cellBounds } from '@/lib/geo/grid';
import { createRouteLine, lineOf } from '@/lib/geo/routeLine';
import { ServiceFailure, ServiceTimeout } from '@/lib/places/failure';
import { createMemoryStore } from '@/lib/storage/keyValue';
import {
  createFakePlaces,
  createFastClock,
  eastward,
  feature,
  LAKE,
  routeAlong,
  WATERFALL,
} from '@/testing/fakePlaces';
import { findAlong, guideOf, guidePlace, repositoryOf, within } from '@/testing/findAlong';

import { createPlaceRepository } from './placeRepository';
import { previewRoutes } from './preview';
import { NOT_RUNNING, searchPlaces } from './search';

const NINETY_MILES = eastward(1.81);
const LAKES = [-120.8, -120.1, -119.4].map((lon, n) => feature(`Lake ${n + 1}`, LAKE, 44.02, lon));
const begin = (repository, options) =>
  searchPlaces({ repository, line: createRouteLine(NINETY_MILES), scope: within(15), ...options });
const names = ({ discoveries }) => discoveries.map(({ name }) => name).sort();
const isInSecondChunk = (cell) => cellBounds(cell)[0] > -120.36 && cellBounds(cell)[0] < -119.76;

test('highlights of the whole route come first, and no ground is asked for twice', async () => {
  const { places, requests } = createFakePlaces([...LAKES, feature('End Falls', WATERFALL, 44, -119.2)]);
  const repository = repositoryOf(places);
  const lists = [];
  const { search } = await findAlong(repository, NINETY_MILES, {
    scope: within(5),
    onChange: (found) => lists.push(names(found)),
  });
  expect(lists.find(({ length }) => length > 0)).toEqual(['End Falls']);
  search.setScope(within(25));
  await search.settled();
  await findAlong(repository, eastward(1.5, 44.2));
  await findAlong(repository, [[-120.1, 44.3]], { scope: within(25) });
  const asked = requests.flatMap(({ cells, layers }) =>
    cells.flatMap((cell) => layers.map((layer) => `${layer}${cell}`)),
  );
  expect(new Set(asked).size).toBe(asked.length);
});

test('narrowing answers at once, with no request', async () => {
  const { places, requests } = createFakePlaces([
    feature('Near', LAKE, 44.05, -120.5),
    feature('Far', LAKE, 44.3, -120.5),
  ]);
  const { seen, search } = await findAlong(repositoryOf(places), eastward(), { scope: within(25) });
  expect(names(seen)).toEqual(['Far', 'Near']);
  requests.length = 0;
  search.setScope(within(5));
  expect([names(seen), seen.unsearched]).toEqual([['Near'], []]);
  await search.settled();
  expect(requests).toEqual([]);
});

test('a chunk that keeps timing out is split, then named, and a retry asks only for it', async () => {
  const { places, requests, control } = createFakePlaces(LAKES);
  control.fault = ({ cells, layers }) => {
    if (layers.includes('lake') && cells.some(isInSecondChunk))
      throw new ServiceFailure('tooHeavy', 'Timed out');
  };
  const { seen, search } = await findAlong(repositoryOf(places), NINETY_MILES);
  expect([names(seen), seen.unsearched, seen.progress.failure]).toEqual([
    ['Lake 1', 'Lake 3'],
    [[50_000, 100_000]],
    'tooHeavy',
  ]);

  delete control.fault;
  requests.length = 0;
  search.retry();
  await search.settled();
  expect([names(seen), seen.unsearched]).toEqual([['Lake 1', 'Lake 2', 'Lake 3'], []]);
  expect(requests.map(({ cells }) => cells.every(isInSecondChunk))).toEqual([true]);
});

test('with three requests in four throttled, everything arrives and each pause is kept', async () => {
  const clock = createFastClock();
  const { places, control } = createFakePlaces([...LAKES, feature('Falls', WATERFALL, 44, -120)]);
  const waits = [];
  let [count, failedAt] = [0, null];
  control.fault = () => {
    if (failedAt) waits.push(clock.now() - failedAt);
    failedAt = ++count % 4 ? clock.now() : null;
    if (failedAt) throw new ServiceFailure('busy', 'Throttled', 30_000);
  };
  const { seen } = await findAlong(repositoryOf(places, clock), NINETY_MILES);
  expect([names(seen), seen.unsearched]).toEqual([['Falls', 'Lake 1', 'Lake 2', 'Lake 3'], []]);
  expect(Math.min(...waits)).toBeGreaterThanOrEqual(30_000);
});

test.each([
  ['offline', 4],
  ['refused', 1],
  ['busy', 8],
])('a server that is always %s is left alone after %i tries', async (kind, tries) => {
  const { places, requests, control } = createFakePlaces(LAKES);
  control.fault = () => {
    throw new ServiceFailure(kind, kind);
  };
  const { seen } = await findAlong(repositoryOf(places), NINETY_MILES);
  expect(requests).toHaveLength(tries);
  expect(seen.progress).toMatchObject({ isRunning: false, failure: kind, oldestAnswerAt: null });
  expect(seen.unsearched).toEqual([[0, expect.closeTo(144_775, -2)]]);
});

test('the cache outlives a restart, expires, and a damaged file is asked for again', async () => {
  const [clock, values] = [createFastClock(), new Map()];
  const { places, requests } = createFakePlaces(LAKES);
  async function requestsAfterRestart() {
    requests.length = 0;
    const { seen } = await findAlong(repositoryOf(places, clock, createMemoryStore(values)), NINETY_MILES);
    expect(names(seen)).toEqual(['Lake 1', 'Lake 2', 'Lake 3']);
    return requests.length;
  }
  expect(await requestsAfterRestart()).toBe(4);
  expect(await requestsAfterRestart()).toBe(0);
  values.set([...values].find(([, text]) => text.includes('Lake 2'))[0], '{"cut');
  expect(await requestsAfterRestart()).toBe(1);
  await clock.sleep(15 * 24 * 3_600_000);
  expect(await requestsAfterRestart()).toBe(4);
  expect(values.size).toBe(6);
});

test('a favoured stretch is searched first', async () => {
  const { places, requests } = createFakePlaces(LAKES);
  const search = begin(repositoryOf(places));
  search.searchFirst([110_000, 140_000]);
  await search.settled();
  expect(requests[1].cells).toContain(cellAt(LAKES[2]));
});

test('places on both sides of the antimeridian are found', async () => {
  const { places } = createFakePlaces([
    feature('West', LAKE, 66.02, 179.8),
    feature('East', LAKE, 66.02, -179.8),
  ]);
  const { seen } = await findAlong(
    repositoryOf(places),
    [
      [179.7, 66],
      [-179.7, 66],
    ],
    { scope: within(5) },
  );
  expect(seen.discoveries.map(({ name, segment }) => `${name} ${segment}`).sort()).toEqual([
    'East last',
    'West first',
  ]);
});

test('a park that holds the whole search is found, and is still listed from the cache alone', async () => {
  const { places } = createFakePlaces([]);
  places.parksAround = async ({ lat, lon }) => [
    feature('Vast Park', { boundary: 'national_park' }, lat, lon),
  ];
  const repository = repositoryOf(places);
  for (let visit = 0; visit < 2; visit++) {
    const { seen } = await findAlong(repository, eastward(0.1));
    places.parksAround = async () => [];
    expect(seen.discoveries).toMatchObject([{ name: 'Vast Park', offRouteM: expect.closeTo(0) }]);
  }
});

test('a failed lookup of enclosing parks is a named gap, and a retry asks only for it', async () => {
  const { places, requests } = createFakePlaces(LAKES);
  places.parksAround = () => Promise.reject(new ServiceFailure('busy', 'Busy'));
  const { seen, search } = await findAlong(repositoryOf(places), NINETY_MILES);
  expect([names(seen).length, seen.unsearched, seen.progress.failure]).toEqual([3, [[0, 1609.34]], 'busy']);

  places.parksAround = async ({ lat, lon }) => [
    feature('Vast Park', { boundary: 'national_park' }, lat, lon),
  ];
  requests.length = 0;
  search.retry();
  await search.settled();
  expect([names(seen).at(-1), seen.unsearched, requests]).toEqual(['Vast Park', [], []]);
});

const GUIDE = guideOf([guidePlace('Lake 2', 'lake', 44.021, -120.1, { tier: 2, line: 'Clear and cold' })]);
const failWith = (failure) => () => {
  throw failure;
};

test('with no place server the guide is the whole answer: no request, gap, failure or spinner', async () => {
  const { places, requests } = createFakePlaces(LAKES);
  const servers = { current: () => ({ osrmUrl: 'https://osrm.invalid' }), onChange: () => undefined };
  const repository = createPlaceRepository({
    places,
    servers,
    clock: createFastClock(),
    cacheFiles: createMemoryStore(),
  });
  const shown = [];
  await begin(repository, {
    guide: GUIDE,
    onChange: (found, progress) => shown.push([names(found), progress]),
  }).settled();
  expect([shown, requests]).toEqual([[[['Lake 2'], NOT_RUNNING]], []]);
});

test('guide places show before any request, and stay when the server cannot be reached', async () => {
  const { places, requests, control } = createFakePlaces(LAKES);
  control.fault = failWith(new ServiceFailure('offline', 'No answer'));
  const shown = [];
  const onChange = (found) => shown.push([names(found), requests.length]);
  const { findings, progress } = await begin(repositoryOf(places), { guide: GUIDE, onChange }).settled();
  expect([shown[0], names(findings), progress.failure]).toEqual([[['Lake 2'], 0], ['Lake 2'], 'offline']);
});

test('chunks that keep dropping their connection block no others, on a retry either', async () => {
  const { places, control } = createFakePlaces([...LAKES, feature('Last Lake', LAKE, 44.02, -117.1)]);
  const dropping =
    (isBad) =>
    ({ cells }) =>
      cells.some(isBad) && failWith(new ServiceFailure('offline', 'Dropped'))();
  control.fault = dropping(isInSecondChunk);
  const one = await findAlong(repositoryOf(places), NINETY_MILES);
  expect([names(one.seen), one.seen.unsearched]).toEqual([['Lake 1', 'Lake 3'], [[50_000, 100_000]]]);

  // So many in a row look like no network at all, so only the retry gets past them.
  control.fault = dropping((cell) => cellBounds(cell)[0] < -118.6);
  const { seen, search } = await findAlong(repositoryOf(places), eastward(4));
  search.retry();
  await search.settled();
  expect([names(seen), seen.unsearched]).toEqual([['Last Lake'], [[0, 200_000]]]);
});

test('a silent server is named after 15 s, each pause says when it ends, and three time-outs end the search', async () => {
  const clock = createFastClock(0);
  const { places } = createFakePlaces(LAKES);
  places.placesAlong = () => clock.sleep(15_000).then(failWith(new ServiceTimeout('tooHeavy', 30_000)));
  const pauses = [];
  const onChange = (_, { hasTimedOut, pausedUntil }) =>
    pausedUntil && pauses.push([clock.now(), hasTimedOut, pausedUntil]);
  const { progress } = await begin(repositoryOf(places, clock), { onChange }).settled();
  expect(pauses).toEqual([
    [15_000, true, 45_000],
    [60_000, true, 90_000],
  ]);
  expect([clock.now(), progress]).toMatchObject([
    105_000,
    { isRunning: false, hasTimedOut: true, pausedUntil: null },
  ]);
});

test.each([
  ['cancelling', (search) => search.cancel()],
  ['deleting all data', (_search, repository) => repository.clear()],
])('%s stops the request, keeps nothing of it and lets the next search through', async (_, stop) => {
  const files = new Map();
  const { places } = createFakePlaces(LAKES);
  const repository = repositoryOf(places, createFastClock(), createMemoryStore(files));
  const { placesAlong } = places;
  const asked = new Promise((tell) => {
    places.placesAlong = (_chunk, _layers, signal) => new Promise((answer) => tell({ signal, answer }));
  });
  const search = begin(repository);
  const { signal, answer } = await asked;
  await stop(search, repository);
  expect(signal.aborted).toBe(true);

  places.placesAlong = placesAlong;
  expect(names((await findAlong(repository, [[-120.1, 44]])).seen)).toEqual(['Lake 2']);
  answer([feature('Late Falls', WATERFALL, 44, -120.5)]);
  expect(names((await search.settled()).findings)).toEqual([]);
  expect([...files.values()].join()).not.toContain('Late Falls');
});

test('around a point, `nearby` answers for fresh ground and is not asked where some is cached', async () => {
  const { places } = createFakePlaces(LAKES);
  const nearby = jest.spyOn(places, 'nearby');
  const repository = repositoryOf(places);
  for (const lon of [-120.1, -120.05]) {
    const { seen } = await findAlong(repository, [[lon, 44]], { scope: within(5) });
    expect(names(seen)).toEqual(['Lake 2']);
  }
  expect(nearby.mock.calls).toEqual([[44, -120.1, 5 * 1609.34, expect.anything()]]);
});

test('a preview has the guide at once, adds the highlights of the server, and tells its failure from none', async () => {
  const { places, control } = createFakePlaces([...LAKES, feature('Falls', WATERFALL, 44, -120)]);
  const options = { guide: GUIDE, routes: [routeAlong(NINETY_MILES)], scope: within(15) };
  const withServer = () => previewRoutes({ ...options, repository: repositoryOf(places) });
  expect(await previewRoutes(options)).toMatchObject([
    { states: ['Oregon'], highlights: [{ name: 'Lake 2' }] },
  ]);
  expect(await withServer()).toMatchObject([{ highlights: [{ name: 'Lake 2' }, { name: 'Falls' }] }]);
  control.fault = failWith(new ServiceFailure('busy', 'Busy'));
  await expect(withServer()).rejects.toMatchObject({ kind: 'busy' });
});

test('a search goes on from its route’s preview, and leaves nothing of its own to the next', async () => {
  const route = routeAlong(NINETY_MILES);
  const guide = { ...GUIDE, within: jest.fn(GUIDE.within) };
  const search = (repository) => findAlong(repository, NINETY_MILES, { guide, line: lineOf(route) });
  await previewRoutes({ guide, routes: [route], scope: within(5) });
  guide.within.mockClear();

  const first = await search(repositoryOf(createFakePlaces(LAKES).places));
  expect([names(first.seen), guide.within.mock.calls]).toEqual([['Lake 1', 'Lake 2', 'Lake 3'], []]);
  expect(first.seen.discoveries.find(({ name }) => name === 'Lake 2').source).toBe('guide+osm');
  expect(names((await search(undefined)).seen)).toEqual(['Lake 2']);
});

test('what was stored of a guide’s place is kept, with or without a preview', async () => {
  const [lake] = GUIDE.all();
  const copy = {
    ...lake,
    source: 'guide+osm',
    tags: { fee: 'yes' },
    listedAs: { name: lake.name, worth: 150 },
  };
  const stored = { gather: ({ give }) => give([{ features: [copy] }]), answers: () => false };
  const route = routeAlong(NINETY_MILES);
  const search = async () =>
    (await findAlong(undefined, NINETY_MILES, { guide: GUIDE, stored, line: lineOf(route) })).seen
      .discoveries;
  const plain = await search();
  expect(plain).toMatchObject([{ name: 'Lake 2', source: 'guide+osm', tags: { fee: 'yes' } }]);
  await previewRoutes({ guide: GUIDE, routes: [route], scope: within(15) });
  expect(await search()).toEqual(plain);
});
