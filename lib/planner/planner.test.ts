import { locateHere } from '@/lib/position/currentLocation';
import type { Spot } from '@/lib/places/types';
import { defaultName } from '@/lib/quest/draft';
import { questNameSchema } from '@/lib/quest/types';
import { createFakePlaces, eastward, routeAlong } from '@/testing/fakePlaces';
import { createTestPhone } from '@/testing/testApp';

const spot = (label: string, lon = -121): Spot => ({ label, lat: 44, lon });
const [HERE, LATER, EAST] = [spot('Current location'), spot('Current location', -120.5), spot('East', -120)];

function plannedFromHere() {
  const { places } = createFakePlaces([], [routeAlong(eastward())]);
  const { planner } = createTestPhone(places).boot();
  planner.startFromHere(HERE);
  planner.setDestination(EAST);
  return { planner, places };
}

test('the current location follows the phone, at either end', async () => {
  const { planner } = plannedFromHere();
  await planner.followPosition(async () => LATER);
  expect(planner.store.getState()).toMatchObject({ start: LATER, destination: EAST });
  planner.swap();
  await planner.followPosition(async () => HERE);
  expect(planner.store.getState()).toMatchObject({ start: EAST, destination: HERE });
});

test('an old position is an obstacle, not a start', async () => {
  const { planner } = plannedFromHere();
  const currentFix = async () => ({ kind: 'fix' as const, point: LATER, accuracyM: 5, ageMs: 3_600_000 });
  expect(await planner.followPosition(() => locateHere({ currentFix }))).toBe('timeout');
});

test('a typed start is never replaced by a position, even one already asked for', async () => {
  const { planner } = plannedFromHere();
  const typed = spot('Current location', -122);
  const following = planner.followPosition(async () => LATER);
  planner.setStart(typed);
  await following;
  expect(await planner.followPosition(() => Promise.reject(new Error('Not needed')))).toBeNull();
  expect(planner.store.getState().start).toBe(typed);
});

test('Find routes asks again, since the servers may have changed', async () => {
  const { planner, places } = plannedFromHere();
  await planner.findRoutes();
  const other = routeAlong(eastward(1, 44.05));
  places.routes = async () => [other];
  await planner.findRoutes();
  expect(planner.store.getState().routes).toEqual([{ ...other, kind: 'fastest' }]);
  planner.reset();
});

test.each([
  ['Moab', 'Aspen', 'Moab → Aspen'],
  ['a'.repeat(80), 'Aspen', `${'a'.repeat(51)}… → Aspen`],
  ['Moab', 'b'.repeat(80), `Moab → ${'b'.repeat(52)}…`],
  ['🌊'.repeat(40), 'b'.repeat(80), `${'🌊'.repeat(13)}… → ${'b'.repeat(29)}…`],
  ['ח'.repeat(80), 'יפו', `\u2068${'ח'.repeat(49)}…\u2069 → \u2068יפו\u2069`],
])('the default name tells both ends and can be saved (%#)', (from, to, name) => {
  expect(defaultName(spot(from), spot(to))).toBe(name);
  expect(questNameSchema.parse(name)).toBe(name);
});
