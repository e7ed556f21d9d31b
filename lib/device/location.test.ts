import { createFakePlaces } from '@/testing/fakePlaces';
import { expoLocation as mockLocation, moveTo, phone, resetPhone, watches } from '@/testing/nativeLocation';
import { createTestPhone, EASTERBY, nextTurn } from '@/testing/testApp';

import { location } from './location';

jest.mock('expo-location', () => mockLocation);
jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));

async function launch(changes?: Partial<typeof phone>) {
  resetPhone(changes);
  const device = createTestPhone(createFakePlaces([]).places, { location });
  const { explore, position } = await device.launch();
  const status = () => explore.store.getState().locationStatus;
  return { ...device, explore, position, status, state: position.store.getState };
}

test('an expired "Only this time" asks again, but only on a tap', async () => {
  const { explore, state, status } = await launch({ wasAsked: true });
  await explore.open();
  expect([state().permission, phone.prompts]).toEqual(['askAgain', 0]);
  await explore.locate();
  expect([status(), state().permission, phone.prompts]).toEqual(['found', 'granted', 1]);
});

test.each([
  ['android', ['askAgain', 'denied']],
  ['ios', ['denied', 'denied']],
] as const)('on %s, two refusals leave %j', async (os, expected) => {
  const { position, state } = await launch({ os, answer: 'refuse' });
  for (const permission of expected) {
    expect(await position.currentFix()).toEqual({ kind: 'denied' });
    expect(state().permission).toBe(permission);
  }
});

test.each([
  ['approximate', { allowed: 'approximate' }],
  ['denied', { wasAsked: true, refusals: 2 }],
  ['off', { os: 'ios', allowed: 'precise', isOn: false }],
] as const)('"%s" clears once it is mended in the settings', async (notice, before) => {
  const { explore, status } = await launch(before);
  await explore.open();
  expect(status()).toBe(notice);
  Object.assign(phone, { allowed: 'precise', isOn: true });
  await explore.open();
  expect([status(), phone.prompts]).toEqual(['found', 0]);
});

test('"denied" clears around a chosen place too', async () => {
  const { explore, status } = await launch({ wasAsked: true, refusals: 2 });
  await explore.lookAround(EASTERBY);
  await explore.locate();
  expect(status()).toBe('denied');
  phone.allowed = 'precise';
  await explore.open();
  expect(status()).toBe('found');
});

test('a watch never prompts, and starts once a tap has won the permission', async () => {
  const { position } = await launch();
  position.watch();
  await nextTurn();
  expect([watches.size, phone.prompts]).toEqual([0, 0]);
  await Promise.all([position.currentFix(), position.currentFix()]);
  await nextTurn();
  expect([watches.size, phone.prompts]).toEqual([1, 1]);
});

test('screens share one watch, which ends with the last of them, however soon', async () => {
  const { position } = await launch({ allowed: 'precise' });
  const [leaveFirst, leaveSecond] = [position.watch(), position.watch()];
  leaveFirst();
  await nextTurn();
  expect(watches.size).toBe(1);
  leaveSecond();
  position.watch()();
  await nextTurn();
  expect(watches.size).toBe(0);
});

test('a fix every second is passed on every five, and nothing is stored', async () => {
  const { position, clock, disk } = await launch({ allowed: 'precise' });
  const latitudes = new Set<number | undefined>();
  disk.everWritten.clear();
  position.watch();
  await nextTurn();
  position.store.subscribe(({ fix }) => latitudes.add(fix?.lat));
  for (let second = 1; second <= 12; second++) {
    await clock.sleep(1000);
    moveTo({ lat: second, lon: 0 });
  }
  expect([...latitudes]).toEqual([5, 10]);
  expect([...disk.everWritten]).toEqual([]);
});

test('where the phone was an hour ago is not shown as where it is', async () => {
  const { position, clock, state } = await launch({ allowed: 'precise' });
  await position.currentFix();
  expect(state().fix).toMatchObject({ lat: 44, lon: -121, heading: undefined });
  await clock.sleep(3_600_000);
  position.watch();
  expect(state().fix).toBeNull();
});
