import { locateHere } from '@/lib/position/currentLocation';
import type { Spot } from '@/lib/places/types';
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
