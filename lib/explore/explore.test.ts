import { METRES_PER_MILE } from '@/lib/geo/point';
import { ServiceFailure } from '@/lib/places/failure';
import type { PlaceService } from '@/lib/places/types';
import { createPosition } from '@/lib/position/position';
import type { FixResult, LocationPermission } from '@/lib/position/types';
import { bundledRoads } from '@/testing/atlas';
import { createFakePlaces, feature, LAKE, WATERFALL } from '@/testing/fakePlaces';
import { guideOf, repositoryOf } from '@/testing/findAlong';

import { createExplore, hasLeft } from './explore';

const CASCADE_LOCKS = { lat: 45.669, lon: -121.89 };
const BOISE = { lat: 43.615, lon: -116.202, label: 'Boise' };
const FIX = { kind: 'fix', point: CASCADE_LOCKS, accuracyM: 10, ageMs: 0 } as const;
const clock = { now: () => 1e12, sleep: async () => undefined };

const { places: gorge } = createFakePlaces(
  Array.from({ length: 24 }, (_, step) =>
    feature(`Place ${step}`, step % 2 ? LAKE : WATERFALL, 45.66, -121.89 + (step % 2 ? 0.02 : -0.02) * step),
  ),
);

function setUp(fix: FixResult | Promise<FixResult> = FIX, permission: LocationPermission = 'granted') {
  const placesAlong = jest.fn(gorge.placesAlong);
  const places: PlaceService = { ...gorge, placesAlong };
  const location = {
    permission: async () => permission,
    currentFix: jest.fn(async () => fix),
    watch: jest.fn(),
    openSettings: jest.fn(),
  };
  const repository = repositoryOf(places, clock);
  const explore = createExplore({
    repository,
    guide: guideOf([]),
    roads: bundledRoads,
    position: createPosition({ location, clock }),
    clock,
  });
  return { explore, location, placesAlong, state: explore.store.getState };
}

test('lists the places in range, nearest first', async () => {
  const { explore, state } = setUp();
  await explore.open();
  const distances = state().places.map(({ offRouteM }) => offRouteM);
  expect(distances.length).toBeGreaterThan(5);
  expect(distances).toEqual([...distances].sort((a, b) => a - b));
  expect(distances.at(-1)).toBeLessThanOrEqual(15 * METRES_PER_MILE);
});

test('a narrower range and a category show as chosen at once, and make no request', async () => {
  const { explore, state, placesAlong } = setUp();
  await explore.open();
  placesAlong.mockClear();
  void explore.choose({ categories: ['waterfall'] });
  const narrowing = explore.choose({ rangeMiles: 5 });
  expect(state()).toMatchObject({ rangeMiles: 5, categories: ['waterfall'] });
  await narrowing;
  expect(state().places.map(({ name }) => name)).toEqual(['Place 0', 'Place 2', 'Place 4']);
  expect(placesAlong).not.toHaveBeenCalled();
});

test.each([
  ['undetermined', 'unasked'],
  ['denied', 'denied'],
] as const)('never prompts by itself while permission is %s', async (permission, status) => {
  const { explore, location, state } = setUp(FIX, permission);
  await explore.open();
  expect(state().locationStatus).toBe(status);
  expect(location.currentFix).not.toHaveBeenCalled();
});

test.each<[string, FixResult]>([
  ['stale', { ...FIX, ageMs: 3 * 3_600_000 }],
  ['approximate', { ...FIX, accuracyM: 3000 }],
  ['off', { kind: 'off' }],
  ['timeout', { kind: 'timeout' }],
])('tells when the position is %s', async (status, fix) => {
  const { explore, state } = setUp(fix);
  await explore.open();
  expect(state().locationStatus).toBe(status);
});

test('coming back with an old position keeps the list, unless the user has moved', async () => {
  const { explore, location, state } = setUp({ ...FIX, ageMs: 600_000 });
  await explore.open();
  const { centre, places } = state();
  location.currentFix.mockResolvedValue({ ...FIX, ageMs: 600_000, point: { lat: 45.6691, lon: -121.89 } });
  await explore.open();
  expect(state().centre).toBe(centre);
  expect(state().places).toBe(places);

  location.currentFix.mockResolvedValue({ ...FIX, point: { lat: 45.7, lon: -121.89 } });
  await explore.open();
  expect(state().centre?.lat).toBe(45.7);
});

test('around a chosen place, denied location is raised again only when the user asks for it', async () => {
  const { explore, state } = setUp({ kind: 'denied' }, 'denied');
  await explore.open();
  await explore.lookAround(BOISE);
  await explore.open();
  expect(state().locationStatus).toBe('unasked');
  await explore.locate();
  expect([state().locationStatus, state().centre]).toEqual(['denied', BOISE]);
});

test('a late fix does not pull the user away from the place they chose', async () => {
  let deliver!: (fix: FixResult) => void;
  const { explore, state } = setUp(new Promise((resolve) => (deliver = resolve)));
  const locating = explore.locate();
  await explore.lookAround(BOISE);
  deliver(FIX);
  await locating;
  expect(state().centre).toEqual(BOISE);
});

test('offline, it keeps what it holds and reports the failure until a retry works', async () => {
  const { explore, state, placesAlong } = setUp();
  await explore.open();
  const held = state().places.length;
  placesAlong.mockRejectedValue(new ServiceFailure('offline', 'No answer'));
  await explore.choose({ rangeMiles: 25 });
  expect(state().progress).toMatchObject({
    isRunning: false,
    failure: 'offline',
    oldestAnswerAt: clock.now(),
  });
  expect(state().places.length).toBeGreaterThanOrEqual(held);
  placesAlong.mockImplementation(gorge.placesAlong);
  await explore.retry();
  expect(state().progress.failure).toBeNull();
});

test('a fix that arrives after "Delete all data" starts no search', async () => {
  let deliver!: (fix: FixResult) => void;
  const { explore, state, placesAlong } = setUp(new Promise((resolve) => (deliver = resolve)));
  const locating = explore.locate();
  explore.reset();
  deliver(FIX);
  await locating;
  expect([state().centre, state().locationStatus, placesAlong.mock.calls]).toEqual([null, 'unchecked', []]);
});

test('of two places chosen in quick succession, only the second is listed', async () => {
  const { explore, state } = setUp();
  await Promise.all([
    explore.lookAround({ ...CASCADE_LOCKS, label: 'The gorge' }),
    explore.lookAround(BOISE),
  ]);
  expect([state().centre, state().places, state().progress.isRunning]).toEqual([BOISE, [], false]);
});

test('the range, categories and order stay as they are when the centre moves', async () => {
  const { explore, state } = setUp();
  await explore.choose({ rangeMiles: 5, categories: ['lake'] });
  await explore.open();
  expect(state().places.map(({ name }) => name)).toEqual(['Place 1', 'Place 3', 'Place 5']);
});

test('the user has left a list that was made around them, but never one around a chosen place', () => {
  const north = (degrees) => ({ ...CASCADE_LOCKS, lat: CASCADE_LOCKS.lat + degrees });
  expect([0.005, 0.02].map((degrees) => hasLeft(CASCADE_LOCKS, north(degrees)))).toEqual([false, true]);
  expect(hasLeft(BOISE, CASCADE_LOCKS)).toBe(false);
});
