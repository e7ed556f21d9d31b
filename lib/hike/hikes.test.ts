import fc from 'fast-check';

import { createMemoryStore } from '@/lib/storage/keyValue';
import { createRecords } from '@/lib/storage/records';
import { fixAt, walk } from '@/testing/hikeFixes';
import { createPhone, startHike } from '@/testing/hikePhone';

import { createHikeArchive } from './archive';
import { planHike } from './hike';

test('nothing is counted or drawn across a pause', async () => {
  const { phone, hikes, recorder } = await startHike();
  await recorder.addFixes([fixAt(0, 0)]);
  phone.seconds = 60;
  await recorder.pause();
  expect(phone.isTracking).toBe(false);
  phone.seconds = 180;
  await recorder.resume();
  await recorder.addFixes([fixAt(60, 111), fixAt(120, 600), fixAt(180, 1223, 300), fixAt(210, 1334, 300)]);
  phone.seconds = 210;
  const hike = await recorder.finish();

  expect(hike).toMatchObject({ elapsedS: 90, gainM: 0, distanceM: expect.closeTo(222, 0) });
  expect(hike?.outline).toHaveLength(2);
  expect(hikes.store.getState().history).toEqual([hike]);
  expect(phone.isTracking).toBe(false);
});

test('a killed hike keeps every point, and the dead time does not count', async () => {
  const { phone, recorder } = await startHike();
  for (const fix of walk(201)) await recorder.addFixes([fix]);
  phone.seconds = 14 * 3600;
  const relaunched = (await phone.launch()).recorder;
  await relaunched.addFixes([fixAt(phone.seconds, 9000)], { isInBackground: true });

  expect(relaunched.store.getState().recording?.wasInterrupted).toBe(true);
  expect(phone.isTracking).toBe(false);
  expect(await relaunched.finish()).toMatchObject({ elapsedS: 1000, distanceM: expect.closeTo(1200, 0) });
});

test('a hike killed while paused can be resumed, and adds to its stored points', async () => {
  const { phone, recorder } = await startHike();
  await recorder.addFixes(walk(11));
  phone.seconds = 50;
  await recorder.pause();
  phone.seconds = 1850;
  const relaunched = (await phone.launch()).recorder;
  expect(relaunched.store.getState().recording).toMatchObject({
    wasInterrupted: false,
    hike: { status: 'paused' },
  });
  await relaunched.resume();
  await relaunched.addFixes([fixAt(1850, 100), fixAt(1880, 140)]);

  const finished = await (await phone.launch()).recorder.finish();
  expect(finished).toMatchObject({ elapsedS: 80, distanceM: expect.closeTo(100, 0) });
});

test('a task that the system restarts with no screen goes on recording', async () => {
  const { phone, recorder } = await startHike();
  await recorder.addFixes(walk(11));
  const headless = (await phone.launch()).recorder;
  await headless.addFixes([fixAt(110, 100), fixAt(140, 140)], { isInBackground: true });

  expect(phone.isTracking).toBe(true);
  expect(await (await phone.launch()).recorder.finish()).toMatchObject({
    elapsedS: 140,
    distanceM: expect.closeTo(140, 0),
  });
});

test('a long hike is stored in small pages and reopens whole', async () => {
  const { phone, recorder } = await startHike();
  await recorder.addFixes(walk(12_000, (index) => 1000 + 100 * Math.sin(index / 100)));
  const hike = await recorder.finish();

  expect(phone.largestWrite).toBeLessThan(10_000);
  expect(hike).toMatchObject((await (await phone.launch()).measure(hike?.id ?? '')).figures());
});

test('twelve 4-hour hikes fit in 6 MB', async () => {
  const phone = createPhone();
  const { recorder } = await phone.launch();
  for (let count = 0; count < 12; count++) {
    await recorder.start();
    await recorder.addFixes(walk(2880));
    await recorder.finish();
  }
  expect((await phone.launch()).store.getState().history).toHaveLength(12);
});

test('a failed write is shown and loses nothing', async () => {
  const { phone, recorder } = await startHike();
  phone.isFull = true;
  await recorder.addFixes(walk(251));
  expect(await recorder.finish()).toBeNull();
  expect(recorder.store.getState().hasUnsavedData).toBe(true);

  phone.isFull = false;
  const hike = await recorder.finish();
  expect((await (await phone.launch()).measure(hike?.id ?? '')).figures().distanceM).toBeCloseTo(1500, 0);
});

test('no hike starts without permission, and a double tap starts one', async () => {
  const phone = createPhone();
  const { recorder } = await phone.launch();
  phone.access = 'denied';
  await recorder.start();
  expect(recorder.store.getState()).toMatchObject({ recording: null, obstacle: 'denied' });

  phone.access = 'started';
  await Promise.all([recorder.start(), recorder.start()]);
  expect(phone.values.size).toBe(1);
});

test('edits are checked and kept; deleting all data leaves nothing and stops the receiver', async () => {
  const { phone, hikes, recorder } = await startHike();
  await recorder.addFixes(walk(150));
  const id = (await recorder.finish())?.id ?? '';
  await hikes.edit(id, { title: ' Misery Ridge ' });
  await expect(hikes.edit(id, { title: ' ' })).rejects.toThrow();
  expect((await phone.launch()).store.getState().history[0]?.title).toBe('Misery Ridge');

  await recorder.start();
  await hikes.deleteAll();
  expect([...phone.values.keys()]).toEqual([]);
  expect(phone.isTracking).toBe(false);
});

test('a rename or a delete that fails does not show as done, and edits do not undo each other', async () => {
  const { phone, hikes, recorder } = await startHike();
  await recorder.addFixes(walk(150));
  const hike = (await recorder.finish())!;
  Object.assign(phone, { isFull: true, stuckPrefix: 'hike/' });
  await expect(hikes.edit(hike.id, { title: 'Misery Ridge' })).rejects.toThrow('full');
  await expect(hikes.remove(hike.id)).rejects.toThrow('locked');
  expect(hikes.store.getState().history).toEqual([hike]);
  expect((await hikes.measure(hike.id)).figures().distanceM).toBeCloseTo(894, 0);

  phone.isFull = false;
  await Promise.all([hikes.edit(hike.id, { title: 'Ridge' }), hikes.edit(hike.id, { notes: 'Wet' })]);
  expect((await phone.launch()).store.getState().history).toEqual([
    { ...hike, title: 'Ridge', notes: 'Wet' },
  ]);
});

test('a track that a failed delete left behind is erased at the next launch', async () => {
  const { phone, hikes, recorder } = await startHike();
  await recorder.addFixes(walk(150));
  phone.stuckPrefix = 'track/';
  await expect(hikes.remove((await recorder.finish())!.id)).rejects.toThrow('locked');
  phone.stuckPrefix = null;
  await phone.launch();
  expect([...phone.values.keys()]).toEqual([]);
});

test('a hike planned at a stop takes its name and Quest, and the next one does not', async () => {
  const { recorder } = await createPhone().launch();
  recorder.plan(planHike('quest-1', 'Lone Falls'));
  await recorder.start();
  expect(await recorder.finish()).toMatchObject({ title: 'Lone Falls', questId: 'quest-1' });
  await recorder.start();
  expect(await recorder.finish()).toMatchObject({ title: expect.stringMatching(/ hike$/), questId: null });
  expect(planHike('quest-1', '🌲'.repeat(40)).title).toBe(`${'🌲'.repeat(29)}…`);
});

describe('damaged storage', () => {
  const PAGE = 'track/id-0/1';
  const readTrack = (values: Map<string, string>) =>
    createHikeArchive(createRecords(createMemoryStore(values))).readTrack('id-0');

  /** Three pages of track, 1,794 m in all, left behind by a kill. */
  async function killedHike() {
    const { phone, recorder } = await startHike();
    await recorder.addFixes(walk(300));
    phone.seconds = 1500;
    return phone;
  }

  test.each<[string, (page: string) => string | undefined]>([
    ['missing', () => undefined],
    ['cut short', (page) => page.slice(0, 700)],
    ['of another shape', () => '{"format":1,"value":7}'],
    ['off the globe', (page) => page.replaceAll('[44.', '[944.')],
  ])('a page that is %s loses none of the others', async (_, damage) => {
    const phone = await killedHike();
    const damaged = damage(phone.values.get(PAGE)!);
    if (damaged) phone.values.set(PAGE, damaged);
    else phone.values.delete(PAGE);

    const hike = await (await phone.launch()).recorder.finish();
    expect(hike).toMatchObject({ elapsedS: 1495, distanceM: expect.closeTo(1794, 0) });
    expect(hike?.outline).toHaveLength(1);
  });

  test('a damaged point loses only itself', async () => {
    const phone = await killedHike();
    phone.values.set(PAGE, phone.values.get(PAGE)!.replace('[[44.', '[["x",44.'));
    const { points } = await readTrack(phone.values);
    expect(points).toHaveLength(299);
  });

  test('a stray key among the pages does not make new ones overwrite each other', async () => {
    const phone = await killedHike();
    phone.values.set('track/id-0/stray', '');
    const { recorder } = await phone.launch();
    await recorder.resume();
    await recorder.addFixes(walk(600).slice(300));

    expect(await (await phone.launch()).recorder.finish()).toMatchObject({
      distanceM: expect.closeTo(3588, 0),
    });
  });

  test('whatever is typed over a page, the others are kept, and the hike finishes and reopens', async () => {
    const { values } = await killedHike();
    const otherPoints = (await readTrack(values)).points.filter((_, index) => index < 100 || index >= 200);
    const typed = fc.string({ unit: fc.constantFrom(...'0123456789-.,e[]"'), maxLength: 4 });
    await fc.assert(
      fc.asyncProperty(fc.nat(4000), fc.nat(4), typed, async (at, length, text) => {
        const phone = createPhone();
        for (const [key, value] of values) phone.values.set(key, value);
        const page = values.get(PAGE)!;
        phone.values.set(PAGE, page.slice(0, at) + text + page.slice(at + length));

        const { points } = await readTrack(phone.values);
        expect([...points.slice(0, 100), ...points.slice(-100)]).toEqual(otherPoints);
        const hike = await (await phone.launch()).recorder.finish();
        expect((await phone.launch()).store.getState().history).toEqual([hike]);
      }),
      { seed: 7, numRuns: 60 },
    );
  });
});
