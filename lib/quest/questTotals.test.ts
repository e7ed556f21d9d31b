import { planItinerary } from '@/lib/itinerary/itinerary';
import { bundledRoads, DENVER, MOAB } from '@/testing/atlas';
import { atlasDrive } from '@/testing/testDrives';
import { createQuestDevice, planOf } from '@/testing/testQuests';

import { drivePlanOf, totalsOf } from './drivePlan';
import { createQuestTotals } from './questTotals';

const toMoab = atlasDrive(DENVER, MOAB);

async function startToMoab() {
  const { routes, places } = await toMoab;
  const device = createQuestDevice();
  async function launch() {
    const app = await device.launch();
    return { ...app, ...createQuestTotals({ quests: app.quests, roads: bundledRoads }) };
  }
  const app = await launch();
  const id = await app.start(planOf({ start: DENVER, destination: MOAB, routes }));
  const named = (wanted) => places.find(({ name }) => name === wanted);
  async function add(...names) {
    for (const name of names) {
      await app.quests.addStop(id, named(name));
      await app.settled();
    }
  }
  const order = () => app.find(id).stops.map(({ place }) => place.name);
  return { ...app, disk: device.disk, launch, id, routes, places, named, add, order };
}

test('the stored totals are the itinerary’s, also for a Quest that is not open', async () => {
  const { id, routes, named, add, launch } = await startToMoab();
  await add('Rifle Falls State Park');
  const later = await launch();
  const withOne = totalsOf(later.find(id));
  await later.quests.measureAndAddStop(id, named('Delicate Arch'));
  await later.settled();

  const quest = (await launch()).find(id);
  const { distanceM, driveS } = await planItinerary(drivePlanOf(bundledRoads, quest, routes[0]));
  expect(totalsOf(quest)).toEqual({ distanceM: Math.round(distanceM), durationS: Math.round(driveS) });
  expect(withOne.durationS).toBeGreaterThan(routes[0].durationS + 1200);
  expect(driveS).toBeGreaterThan(withOne.durationS + 600);
});

test('stops that are only added do not double back, and a dragged one stays where it is put', async () => {
  const { quests, id, find, add, order, settled } = await startToMoab();
  await add('Landscape Arch', 'Dead Horse Point State Park');
  expect(order()).toEqual(['Dead Horse Point State Park', 'Landscape Arch']);
  await quests.moveStop(id, find(id).stops[0].id, 1);
  await settled();
  expect(order()).toEqual(['Landscape Arch', 'Dead Horse Point State Park']);
});

test('switching route and back gives the same order, overnights and totals', async () => {
  const { quests, id, find, add, settled } = await startToMoab();
  await add(
    'Loveland Pass',
    'Hanging Lake',
    'Delicate Arch',
    'Dead Horse Point State Park',
    'Landscape Arch',
  );
  await quests.update(id, {
    overnights: [{ label: 'Rifle', lat: 39.535, lon: -107.783, alongRouteM: 293_000 }],
  });
  await settled();
  const { stops, totals, overnights } = find(id);
  quests.switchRoute(id, 1);
  await settled();
  expect([find(id).overnights, find(id).totals.durationS === totals.durationS]).toEqual([undefined, false]);
  quests.switchRoute(id, 0);
  await settled();
  expect(find(id)).toMatchObject({ totals, overnights, stops: stops.map((stop) => ({ id: stop.id })) });
});

test('with their totals, ten times the stops write about ten times the bytes', async () => {
  async function bytesToAdd(count) {
    const { disk, places, add } = await startToMoab();
    disk.bytesWritten = 0;
    await add(...places.slice(0, count).map(({ name }) => name));
    return disk.bytesWritten;
  }
  expect((await bytesToAdd(100)) / (await bytesToAdd(10))).toBeLessThan(13);
});
