import { createFakePlaces, eastward, routeAlong } from '@/testing/fakePlaces';
import { createTestPhone, EASTERBY, WESTERBY } from '@/testing/testApp';

const VIA = { label: 'Midway', lat: 44.1, lon: -120.5, region: 'OR' };

async function planLoop() {
  const phone = createTestPhone(createFakePlaces([], [routeAlong(eastward())]).places);
  const app = await phone.launch();
  app.planner.setStart(WESTERBY);
  app.planner.setDestination(EASTERBY);
  app.planner.addVia(VIA);
  app.planner.setRoundTrip(true);
  app.planner.setRange(5);
  async function relaunch() {
    await phone.settle(app);
    return (await phone.launch()).planner.store.getState();
  }
  return { phone, app, relaunch };
}

test('a half-planned trip outlasts a restart, but not a day', async () => {
  const { phone, relaunch } = await planLoop();
  expect(await relaunch()).toMatchObject({
    start: WESTERBY,
    vias: [VIA],
    destination: EASTERBY,
    isRoundTrip: true,
    rangeMiles: 5,
  });
  await phone.clock.sleep(25 * 3_600_000);
  expect(await relaunch()).toMatchObject({ start: null, vias: [], destination: null, rangeMiles: 15 });
});

test('the phone’s position is not kept as a start', async () => {
  const { app, relaunch } = await planLoop();
  app.planner.startFromHere({ label: 'Current location', lat: 44, lon: -120.9 });
  expect(await relaunch()).toMatchObject({ start: null, destination: EASTERBY });
});

test('"Delete all data" forgets the trip', async () => {
  const { app, relaunch } = await planLoop();
  await app.deleteAllData();
  expect(await app.records.keys('plannerForm')).toEqual([]);
  expect(await relaunch()).toMatchObject({ start: null, vias: [], destination: null });
});
