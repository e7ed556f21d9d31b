import { cellAt, cellBounds } from '@/lib/geo/grid';
import { ServiceFailure } from '@/lib/places/failure';
import { createMemoryStore } from '@/lib/storage/keyValue';
import { createFakePlaces, createFastClock, eastward, feature, LAKE, WATERFALL } from '@/testing/fakePlaces';
import { findAlong, groundOf, within } from '@/testing/findAlong';

const NINETY_MILES = eastward(1.81);
const LAKES = [-120.8, -120.1, -119.4].map((lon, n) => feature(`Lake ${n + 1}`, LAKE, 44.02, lon));
const names = ({ discoveries }) => discoveries.map(({ name }) => name).sort();
const isInSecondChunk = (cell) => cellBounds(cell)[0] > -120.36 && cellBounds(cell)[0] < -119.76;

test('highlights of the whole route come first, and no ground is asked for twice', async () => {
  const { places, requests } = createFakePlaces([...LAKES, feature('End Falls', WATERFALL, 44, -119.2)]);
  const ground = groundOf(places);
  const lists = [];
  const { search } = await findAlong(ground, NINETY_MILES, {
    scope: within(5),
    onChange: (found) => lists.push(names(found)),
  });
  expect(lists.find(({ length }) => length > 0)).toEqual(['End Falls']);
  await search.setScope(within(25));
  await findAlong(ground, eastward(1.5, 44.2));
  await findAlong(ground, [[-120.1, 44.3]], { scope: within(25) });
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
  const { seen, search } = await findAlong(groundOf(places), eastward(), { scope: within(25) });
  expect(names(seen)).toEqual(['Far', 'Near']);
  requests.length = 0;
  const narrowing = search.setScope(within(5));
  expect([names(seen), seen.unsearched]).toEqual([['Near'], []]);
  await narrowing;
  expect(requests).toEqual([]);
});

test('a chunk that keeps timing out is split, then named, and a retry asks only for it', async () => {
  const { places, requests, control } = createFakePlaces(LAKES);
  control.fault = ({ cells, layers }) => {
    if (layers.includes('lake') && cells.some(isInSecondChunk))
      throw new ServiceFailure('tooHeavy', 'Timed out');
  };
  const { seen, search } = await findAlong(groundOf(places), NINETY_MILES);
  expect([names(seen), seen.unsearched, seen.progress.failure]).toEqual([
    ['Lake 1', 'Lake 3'],
    [[50_000, 100_000]],
    'tooHeavy',
  ]);

  delete control.fault;
  requests.length = 0;
  await search.retry();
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
  const { seen } = await findAlong(groundOf(places, clock), NINETY_MILES);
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
  const { seen } = await findAlong(groundOf(places), NINETY_MILES);
  expect(requests).toHaveLength(tries);
  expect(seen.progress).toMatchObject({ isRunning: false, failure: kind, oldestAnswerAt: null });
  expect(seen.unsearched).toEqual([[0, expect.closeTo(144_775, -2)]]);
});

test('the cache outlives a restart, expires, and a damaged file is asked for again', async () => {
  const [clock, values] = [createFastClock(), new Map()];
  const { places, requests } = createFakePlaces(LAKES);
  async function requestsAfterRestart() {
    requests.length = 0;
    const { seen } = await findAlong(groundOf(places, clock, createMemoryStore(values)), NINETY_MILES);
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
  const { search } = await findAlong(groundOf(places), NINETY_MILES, { isHeldOnly: true });
  search.favour([110_000, 140_000]);
  await search.retry();
  expect(requests[1].cells).toContain(cellAt(LAKES[2]));
});

test('places on both sides of the antimeridian are found', async () => {
  const { places } = createFakePlaces([
    feature('West', LAKE, 66.02, 179.8),
    feature('East', LAKE, 66.02, -179.8),
  ]);
  const { seen } = await findAlong(
    groundOf(places),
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
  const ground = groundOf(places);
  for (const isHeldOnly of [false, true]) {
    const { seen } = await findAlong(ground, eastward(0.1), { isHeldOnly });
    expect(seen.discoveries).toMatchObject([{ name: 'Vast Park', offRouteM: expect.closeTo(0) }]);
  }
});

test('a failed lookup of enclosing parks is a named gap, and a retry asks only for it', async () => {
  const { places, requests } = createFakePlaces(LAKES);
  places.parksAround = () => Promise.reject(new ServiceFailure('busy', 'Busy'));
  const { seen, search } = await findAlong(groundOf(places), NINETY_MILES);
  expect([names(seen).length, seen.unsearched, seen.progress.failure]).toEqual([3, [[0, 1609.34]], 'busy']);

  places.parksAround = async ({ lat, lon }) => [
    feature('Vast Park', { boundary: 'national_park' }, lat, lon),
  ];
  requests.length = 0;
  await search.retry();
  expect([names(seen).at(-1), seen.unsearched, requests]).toEqual(['Vast Park', [], []]);
});
