import { range } from 'd3-array';
import fc from 'fast-check';

import { createQuestDevice, placeAtMile } from '@/testing/testQuests';

async function bytesToAdd(count: number) {
  const { disk, launch } = createQuestDevice();
  const app = await launch();
  const id = await app.start();
  disk.bytesWritten = 0;
  await app.add(id, ...range(count).map((step) => ((step * 7) % count) / 10));
  expect((await launch()).find(id)).toEqual(app.find(id));
  return disk.bytesWritten;
}

test('ten times the stops write about ten times the bytes', async () => {
  const [few, many] = [await bytesToAdd(30), await bytesToAdd(300)];
  expect(many / few).toBeLessThan(12);
});

const pick = (items, dice) => items[dice % items.length];
const EDITS = [
  (quests, { id }, dice) => quests.addStop(id, placeAtMile(dice % 40)),
  (quests, { id }, dice) => quests.addStop(id, placeAtMile(dice % 49)),
  (quests, { id, stops }, dice) => quests.removeStop(id, pick(stops, dice)?.id),
  (quests, { id, stops }, dice) => quests.changeStop(id, pick(stops, dice)?.id, { note: `Note ${dice}` }),
  (quests, { id, stops }) => quests.setStops(id, [...stops].reverse(), 'Reversed'),
  (quests, { id }) => quests.undo(id),
  (quests, { id }, dice) => quests.switchRoute(id, dice % 2),
  (quests, { id }, dice) => quests.save(id, `Name ${dice}`),
];

test('a kill after any write, with any writes failing, leaves the Quest as it was at some moment', async () => {
  const step = fc.record({
    edit: fc.constantFrom(...EDITS),
    dice: fc.nat(999),
    failures: fc.constantFrom(0, 0, 1, 3),
  });
  const property = fc.asyncProperty(fc.array(step, { minLength: 12, maxLength: 12 }), async (steps) => {
    const { disk, clock, launch } = createQuestDevice();
    const { quests, records, find, start, add } = await launch();
    const id = await start();
    await add(id, 41, 42, 43, 44, 45);
    const moments = [find(id)];
    quests.store.subscribe(() => moments.push(find(id)));
    disk.snapshots = [];
    for (const { edit, dice, failures } of steps) {
      let left = failures;
      disk.fails = (call) => call !== 'getItem' && left-- > 0;
      await edit(quests, find(id), dice);
      await clock.sleep(0);
      if (dice % 3 === 0) await records.retryUnsaved();
    }
    disk.fails = () => false;
    await records.retryUnsaved();
    expect((await launch()).find(id)).toEqual(find(id));
    for (const snapshot of disk.snapshots)
      expect(moments).toContainEqual((await createQuestDevice(snapshot).launch()).find(id));
  });
  await fc.assert(property, { seed: 8, numRuns: 20 });
});

test('changes go on from where the last launch left them', async () => {
  const { launch } = createQuestDevice();
  const id = await (await launch()).start();
  for (const mile of range(1, 15)) await (await launch()).add(id, mile);
  expect((await launch()).miles(id)).toEqual(range(1, 15));
});

test('a damaged change costs only itself', async () => {
  const { values, launch } = createQuestDevice();
  const { quests, find, start, add } = await launch();
  const id = await start();
  await add(id, 10, 20, 30, 40);
  await quests.save(id, 'Weekend');
  for (const stop of find(id).stops.slice(0, 3))
    await quests.changeStop(id, stop.id, { note: `At ${stop.place.name}` });
  const [damaged] = [...values].find(([, text]) => text.includes('At Mile 20'));
  values.set(damaged, '{');
  const relaunched = await launch();
  expect(relaunched.find(id).stops.map(({ note }) => note)).toEqual([
    'At Mile 10',
    undefined,
    'At Mile 30',
    undefined,
  ]);
  expect(relaunched.records.store.getState().unreadableKeys).toEqual([damaged]);
});
