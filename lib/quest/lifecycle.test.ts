import { ReadFailure } from '@/lib/storage/records';
import { DENVER, MOAB } from '@/testing/atlas';
import { createQuestDevice, placeAtMile, planOf } from '@/testing/testQuests';

const diskIsFull = (call) => call === 'setItem';
const works = () => false;
const PART = { name: 'findings', schema: { parse: (value) => value } };

async function withActiveQuest() {
  const device = createQuestDevice();
  const app = await device.launch();
  const id = await app.start();
  await app.add(id, 10, 20);
  return { ...device, ...app, id };
}

test('a Quest started on a full disk is active, and Retry stores it with the stops added since', async () => {
  const { disk, launch } = createQuestDevice();
  const app = await launch();
  disk.fails = diskIsFull;
  const id = await app.start();
  await app.add(id, 1);
  expect(app.records.store.getState().unsavedKeys).toContain(`quest/${id}`);
  disk.fails = works;
  await app.records.retryUnsaved();
  expect((await launch()).miles(id)).toEqual([1]);
  await app.add(id, 2, 3, 4, 5, 6, 7, 8);
  app.quests.abandonDraft();

  const relaunched = await launch();
  expect([relaunched.listed(), relaunched.used()]).toEqual([[[id, 'active']], 1]);
  expect([await relaunched.quests.open(id), relaunched.miles(id)]).toEqual([true, [1, 2, 3, 4, 5, 6, 7, 8]]);
});

test('the stored Quest is not given up for one whose route could not be stored', async () => {
  const { disk, launch, start, listed, id } = await withActiveQuest();
  disk.fails = (call, key) => call === 'setItem' && key.endsWith('/route-0');
  const next = await start();
  expect(listed()).toEqual([[next, 'active']]);
  expect((await launch()).listed()).toEqual([[id, 'active']]);
});

test('a draft is free and unstored until it shows a place or gets a stop', async () => {
  const { values, clock, launch } = createQuestDevice();
  const { quests, listed, used, add } = await launch();
  const dropped = quests.start(planOf());
  expect([
    await quests.update(dropped, { rangeMiles: 25 }),
    await quests.writePart(dropped, PART, 1),
  ]).toEqual([false, false]);
  quests.abandonDraft();
  expect([listed(), used(), values.size]).toEqual([[], 0, 0]);

  await clock.sleep(5000);
  const id = quests.start(planOf());
  await add(id, 10);
  quests.abandonDraft();
  expect([listed(), used()]).toEqual([[[id, 'active']], 1]);
});

test.each([0, 150, 300])('two starts %i ms apart make one Quest and charge once', async (gapMs) => {
  const { clock, launch } = createQuestDevice();
  const { quests, listed, used } = await launch();
  const id = quests.start(planOf());
  void quests.activate(id);
  if (gapMs) await clock.sleep(gapMs);
  expect(quests.start(planOf())).toBe(id);
  await Promise.all([quests.activate(id), quests.activate(id), clock.sleep(0)]);
  expect([listed(), used(), (await launch()).used()]).toEqual([[[id, 'active']], 1, 1]);
});

test('wherever a kill cuts a start short, the next launch has both the Quest and its charge, or neither', async () => {
  const { disk, launch } = createQuestDevice();
  await (await launch()).start();
  const outcomes = new Set();
  for (const values of disk.snapshots) {
    const { listed, used } = await createQuestDevice(values).launch();
    outcomes.add(`${listed().length} stored, ${used()} charged`);
  }
  expect([...outcomes]).toEqual(['0 stored, 0 charged', '1 stored, 1 charged']);
});

test('starts count at once, so a sixth is refused while the fifth is still being stored', async () => {
  const { clock, launch } = createQuestDevice();
  const { quests, used } = await launch();
  const stops = [{ place: placeAtMile(10) }];
  const ids = [...'abcdef'].map((name) => quests.start(planOf({ name, stops })));
  await clock.sleep(0);
  expect([ids[5], used(), (await launch()).listed()]).toEqual([null, 5, [[ids[4], 'active']]]);
});

test('a launch that cannot read any one record fails, and changes nothing', async () => {
  const { values, disk, launch, id } = await withActiveQuest();
  const before = new Map(values);
  for (const unread of [...values.keys()].filter((key) => !key.includes('/route-'))) {
    disk.fails = (call, key) => call === 'getItem' && key === unread;
    await expect(launch()).rejects.toThrow(ReadFailure);
  }
  expect(values).toEqual(before);

  disk.fails = (call, key) => key.includes('/route-');
  const { quests } = await launch();
  await expect(quests.open(id)).rejects.toThrow(ReadFailure);
  disk.fails = works;
  expect(await quests.open(id)).toBe(true);
});

test('an active Quest that could not be opened while another was started is kept, as saved', async () => {
  const { values, launch, id } = await withActiveQuest();
  const sound = values.get(`quest/${id}`);
  values.set(`quest/${id}`, sound.replace('"format":2', '"format":9'));
  const next = await (await launch()).start();
  values.set(`quest/${id}`, sound);
  const { listed, miles } = await launch();
  expect([listed(), miles(id)]).toEqual([
    [
      [next, 'active'],
      [id, 'saved'],
    ],
    [10, 20],
  ]);
});

test('a Quest whose Save failed is not replaced by the next', async () => {
  const { disk, launch, quests, start, id } = await withActiveQuest();
  disk.fails = diskIsFull;
  expect(await quests.save(id, 'Weekend')).toBe(false);
  disk.fails = works;
  const next = await start();
  const { listed, find } = await launch();
  expect([listed(), find(id).name]).toEqual([
    [
      [next, 'active'],
      [id, 'saved'],
    ],
    'Weekend',
  ]);
});

test('a failed Save, Complete or Delete shows as not done, and Retry does not do it', async () => {
  const { disk, launch, quests, records, find, id } = await withActiveQuest();
  const before = find(id);
  disk.fails = (call) => call !== 'getItem';
  expect([await quests.save(id, 'Weekend'), await quests.complete(id), await quests.remove(id)]).toEqual([
    false,
    false,
    false,
  ]);
  disk.fails = works;
  await records.retryUnsaved();
  expect([find(id), (await launch()).find(id)]).toEqual([before, before]);
});

test('a stop added while a Save is being written keeps both', async () => {
  const { launch, quests, id } = await withActiveQuest();
  await Promise.all([quests.save(id, 'Weekend'), quests.addStop(id, placeAtMile(30))]);
  const { find, miles } = await launch();
  expect([find(id).status, miles(id)]).toEqual(['saved', [10, 20, 30]]);
});

test('a replaced Quest that could not be erased does not come back, even after its successor is deleted', async () => {
  const { values, disk, launch, quests, start } = await withActiveQuest();
  disk.fails = (call) => call === 'removeItem';
  await start();
  const last = await start();
  expect((await launch()).listed()).toEqual([[last, 'active']]);
  disk.fails = works;
  await quests.remove(last);
  expect([...values.keys()]).toEqual(['appState']);
});

test('a completed Quest takes no change but its name', async () => {
  const { clock, launch, quests, find, id } = await withActiveQuest();
  await quests.removeStop(id, find(id).stops[1].id);
  await quests.complete(id);
  const completed = find(id);
  const [stop] = completed.stops;
  await clock.sleep(1000);
  quests.switchRoute(id, 1);
  expect(await quests.addStop(id, placeAtMile(30))).toBe('closed');
  expect(await quests.measureAndAddStop(id, placeAtMile(30))).toBe('closed');
  await quests.undo(id);
  await quests.removeStop(id, stop.id);
  await quests.setStops(id, []);
  await quests.changeStop(id, stop.id, { outcome: 'visited' });
  await quests.update(id, { rangeMiles: 25 });
  await quests.complete(id);
  await quests.save(id, 'Last summer');
  const renamed = { ...completed, name: 'Last summer' };
  expect([find(id), (await launch()).find(id)]).toEqual([renamed, renamed]);
});

test('a deleted Quest leaves nothing, whatever was still on its way', async () => {
  const { values, clock, quests, id } = await withActiveQuest();
  await Promise.all([
    quests.writePart(id, PART, 1),
    quests.remove(id),
    quests.addStop(id, placeAtMile(30)),
    quests.writePart(id, PART, 2),
    quests.save(id, 'Too late'),
  ]);
  await clock.sleep(0);
  expect([...values.keys()]).toEqual(['appState']);
});

test('a damaged route is found again on the atlas, through the vias', async () => {
  const { values, launch } = createQuestDevice();
  const durango = { label: 'Durango', lat: 37.275, lon: -107.88 };
  const id = await (await launch()).start(planOf({ start: DENVER, vias: [durango], destination: MOAB }));
  values.set(`quest-part/${id}/route-0`, '{');
  const { quests, find } = await launch();
  expect([await quests.open(id), await quests.replaceRoute(id)]).toEqual([false, null]);
  expect(find(id)).toMatchObject({ name: 'Denver → Durango → Moab', vias: [durango] });
  expect(quests.store.getState().open.line.locate(durango).offM).toBeLessThan(2000);
  expect(await (await launch()).quests.open(id)).toBe(true);
});
