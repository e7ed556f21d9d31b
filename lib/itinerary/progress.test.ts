import { max, range } from 'd3-array';

import { bearingTo } from '@/lib/geo/point';
import { createRouteLine, lineOf } from '@/lib/geo/routeLine';
import { DENVER, MOAB } from '@/testing/atlas';
import { atlasDrive } from '@/testing/testDrives';

import { daysOf } from './days';
import { planItinerary } from './itinerary';
import { followDrive, picksOfNextHour } from './progress';
import { driveStatus } from './status';
import { createDriveTrack } from './track';

const VAIL = { label: 'Vail', lat: 39.64, lon: -106.374 };
const SALIDA = { label: 'Salida', lat: 38.535, lon: -105.999 };
const toMoab = atlasDrive(DENVER, MOAB);
const outAndBack = atlasDrive(DENVER, VAIL, DENVER);

async function drive(plan) {
  const itinerary = await planItinerary(plan);
  const track = await createDriveTrack(itinerary, lineOf(plan.route));
  const line = createRouteLine(itinerary.path);
  let latest = null;
  return {
    line,
    itinerary,
    follow(fix) {
      const progress = followDrive(track, plan.stops, fix, latest);
      latest = progress ?? latest;
      return { progress, ...driveStatus(plan.stops, daysOf(itinerary.legs, '2027-07-01'), progress) };
    },
  };
}

test.each([
  [
    'a drive with side trips',
    async () => (await toMoab).planWith('Guanella Pass', 'Rifle Falls State Park', 'Delicate Arch'),
  ],
  ['an out-and-back', async () => (await outAndBack).planWith('Guanella Pass', 'Vail Pass')],
  ['a loop', async () => (await atlasDrive(DENVER, VAIL, SALIDA, DENVER)).planWith('Loveland Pass')],
])('a replay of %s with noisy fixes stays in step, and passes each stop once', async (_name, planOf) => {
  const plan = await planOf();
  const { line, itinerary, follow } = await drive(plan);
  const steps = range(0, line.lengthM, 150).map((atM, index) => {
    const { lat, lon } = line.pointAt(atM);
    const { progress, passed } = follow({
      lat: lat + 2e-4 * Math.sin(index),
      lon: lon + 2e-4 * Math.cos(3 * index),
    });
    return {
      errorM: Math.abs(progress.drivenM - (atM / line.lengthM) * itinerary.distanceM),
      passed: passed.length,
    };
  });
  expect(max(steps, ({ errorM }) => errorM)).toBeLessThan(5000);
  const counts = steps.map(({ passed }) => passed).filter((count, at, all) => count !== all[at - 1]);
  expect(counts).toEqual(range(plan.stops.length + 1));
  expect(plan.stops.map(({ outcome }) => outcome)).toEqual(plan.stops.map(() => null));
});

describe('at 90% of an out-and-back', () => {
  async function shareAfter(fixesOf, visited = []) {
    const { route, planWith } = await outAndBack;
    const plan = planWith('Vail Pass');
    for (const at of visited) plan.stops[at].outcome = 'visited';
    const { follow } = await drive(plan);
    const pointAt = (share) => lineOf(route).pointAt(share * lineOf(route).lengthM);
    return fixesOf(pointAt).map(follow).at(-1).progress.alongRouteM / route.distanceM;
  }

  test.each([
    ['the heading', (at) => [{ ...at(0.9), heading: bearingTo(at(0.9), at(0.9003)) }], []],
    ['two fixes', (at) => [at(0.899), at(0.9)], []],
    ['a fix of hours before', (at) => [at(0.4), at(0.9)], []],
    ['a visited stop', (at) => [at(0.9)], [0]],
  ])('%s tells that it is the way back', async (_name, fixesOf, visited) => {
    expect(await shareAfter(fixesOf, visited)).toBeCloseTo(0.9, 2);
  });

  test('one backward heading on the way out is not believed', async () => {
    const onward = (at) => range(0.097, 0.1, 0.0005).map(at);
    const backward = (at) => ({ ...at(0.1), heading: bearingTo(at(0.1), at(0.0997)) });
    expect(await shareAfter((at) => [...onward(at), backward(at)])).toBeCloseTo(0.1, 2);
  });
});

test('at mile 140 the stop at mile 82 is asked about, and the next is the one ahead', async () => {
  const { route, places, planWith } = await toMoab;
  const plan = planWith('Vail Pass', 'Hanging Lake');
  const { progress, passed, next, ahead } = (await drive(plan)).follow(lineOf(route).pointAt(225_000));
  expect([passed, next.id]).toEqual([[plan.stops[0]], 'Hanging Lake']);
  expect(Math.abs(ahead.get('Hanging Lake') - (plan.stops[1].place.alongRouteM - 225_000))).toBeLessThan(
    1000,
  );
  const soonM = picksOfNextHour(places, progress).map(({ place }) => place.alongRouteM - 225_000);
  expect(soonM.length).toBeGreaterThan(1);
  expect(soonM.filter((metres) => metres < 0 || metres > 125_000)).toEqual([]);
});

test('the night is next after the day’s last stop, and arriving there starts the next day', async () => {
  const { route, planWith } = await toMoab;
  const rifle = { label: 'Rifle', lat: 39.535, lon: -107.783 };
  const overnights = [{ ...rifle, alongRouteM: lineOf(route).locate(rifle).alongM }];
  const { follow } = await drive({ ...planWith('Vail Pass', 'Delicate Arch'), overnights });
  const steps = [lineOf(route).pointAt(225_000), rifle, MOAB].map(follow);
  expect(steps.map(({ today, next }) => [today, next?.name])).toEqual([
    [0, 'Rifle'],
    [1, 'Delicate Arch'],
    [1, undefined],
  ]);
});

test('far from the drive there is no progress, and nothing counts as passed', async () => {
  const { follow } = await drive((await toMoab).planWith('Vail Pass'));
  expect(follow(SALIDA)).toMatchObject({ progress: null, passed: [], next: { id: 'Vail Pass' } });
});
