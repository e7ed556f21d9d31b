import fc from 'fast-check';

import { FREE_STARTS } from '@/lib/unlock/freeStarts';
import {
  ACTIONS,
  createWorld,
  hikesOf,
  KEYCHAIN_FAULTS,
  questsOf,
  startsUsed,
  type World,
} from '@/testing/stressWorld';
import { nextTurn, startQuest } from '@/testing/testApp';

const step = fc.record({
  action: fc.constantFrom(
    ...(Object.keys(ACTIONS) as (keyof typeof ACTIONS)[]),
    'startAndWait',
    'startAndWait',
    'addStops',
    'open',
    'breakOrMendDisk',
  ),
  dice: fc.nat(99),
  turnsAfter: fc.nat(40),
});

function expectNothingLost({ app, keptQuests, keptUntilKilled, completedQuests, keptHikes }: World) {
  expect(questsOf(app).map(({ id }) => id)).toEqual(
    expect.arrayContaining([...keptQuests, ...keptUntilKilled]),
  );
  for (const quest of app.quests.store.getState().all) {
    const { id, name, status, stops } = quest;
    if (status === 'draft') expect(stops).toEqual([]);
    if (completedQuests.has(id)) expect(quest).toEqual({ ...completedQuests.get(id), name });
    expect(new Set(stops.map(({ place }) => place.id)).size).toBe(stops.length);
  }
  expect(hikesOf(app).map(({ id }) => id)).toEqual(expect.arrayContaining([...keptHikes]));
}

/** A start that was killed before its Quest reached the disk may be free. No other is, and none counts twice. */
function expectFairCount({ app, phone, startedQuests }: World) {
  const stored = [...startedQuests].filter((id) => phone.disk.everWritten.has(`quest/${id}`));
  expect(startsUsed(app)).toBeGreaterThanOrEqual(Math.min(stored.length, FREE_STARTS));
  expect(startsUsed(app)).toBeLessThanOrEqual(startedQuests.size);
  expect(stored.length).toBeLessThanOrEqual(FREE_STARTS);
}

test('random actions, kills, and disk, keychain and server faults lose nothing and leave nothing stuck', async () => {
  const steps = fc.array(step, { minLength: 30, maxLength: 30 });
  const property = fc.asyncProperty(fc.boolean(), steps, async (isUnlocked, run) => {
    const world = await createWorld();
    if (isUnlocked) await world.app.unlock.buy();
    for (const { action, dice, turnsAfter } of run) {
      await ACTIONS[action](world, dice);
      for (let turn = 0; turn < turnsAfter; turn++) await nextTurn();
      expectNothingLost(world);
    }
    await world.phone.settle(world.app);

    Object.assign(world.phone.disk, { isFull: false, refusesRemovals: false, readFaults: [] });
    world.server.fault = 'offline';
    await world.relaunch();
    const { app } = world;
    expectNothingLost(world);
    expect(app.records.store.getState().unreadableKeys).toEqual([]);
    expect(questsOf(app).filter(({ status }) => status === 'active').length).toBeLessThanOrEqual(1);
    if (isUnlocked) expect(startsUsed(app)).toBe(0);
    else expectFairCount(world);
    for (const { id } of questsOf(app)) expect(await app.quests.open(id)).toBe(true);
    await world.phone.settle(app);

    world.phone.keychain.failing = [];
    await world.relaunch();
    expect(world.phone.keychain.count ?? 0).toBe(startsUsed(world.app));
    if (!isUnlocked) expectFairCount(world);
  });
  await fc.assert(property, { seed: 8, numRuns: Number(process.env.STRESS_RUNS ?? 40), endOnFailure: true });
});

test.each(KEYCHAIN_FAULTS.map((failing) => [failing]))(
  'starts made while the keychain cannot %j are counted, and reach it once it works',
  async (failing) => {
    const world = await createWorld();
    const { phone } = world;
    await ACTIONS.startAndWait(world);
    phone.keychain.failing = failing;
    await world.relaunch();
    for (let start = 0; start < FREE_STARTS; start++) await ACTIONS.startAndWait(world);
    expect(world.startedQuests.size).toBe(FREE_STARTS);

    phone.keychain.failing = [];
    await world.relaunch();
    phone.stored.clear();
    await world.relaunch();
    expect(startsUsed(world.app)).toBe(FREE_STARTS);
  },
);

test('an unreadable keychain is never overwritten by the lower count of a fresh install', async () => {
  const world = await createWorld();
  Object.assign(world.phone.keychain, { count: 4, failing: ['read'] });
  await world.relaunch();
  await ACTIONS.startAndWait(world);
  expect(world.phone.keychain.count).toBe(4);
});

async function createUsedWorld() {
  const world = await createWorld();
  for (const ending of ['save', 'complete', 'addStops'] as const) {
    await ACTIONS.startAndWait(world);
    await ACTIONS[ending](world, 0);
  }
  await ACTIONS.hike(world);
  await world.phone.settle(world.app);
  return world;
}

test.each([0, 5, 10, 20, 40, 80])(
  'Delete all data, %i turns into a search, keeps only the unlock and the count',
  async (turns) => {
    const world = await createUsedWorld();
    const { app, phone } = world;
    await app.unlock.buy();
    await app.hikes.recorder.start();
    app.planner.setRange(25);
    await startQuest(app);
    void app.explore.locate();
    for (let turn = 0; turn < turns; turn++) await nextTurn();
    // Some changes are on their way to the disk, and in half of the runs they wait for Retry.
    phone.disk.isFull = turns % 20 !== 0;
    ACTIONS.addStops(world, turns);

    await app.deleteAllData();
    phone.disk.isFull = false;
    phone.disk.everWritten.clear();
    await app.records.retryUnsaved();
    await phone.settle(app);
    expect([...phone.disk.everWritten]).toEqual([]);
    expect([...phone.stored.keys()]).toEqual(['appState']);
    expect([...phone.cached.keys()]).toEqual([]);
    expect(app.quests.store.getState()).toEqual({ all: [], open: null, undoSteps: [] });

    await world.relaunch();
    expect(hikesOf(world.app)).toEqual([]);
    expect(world.app.hikes.recorder.store.getState().recording).toBeNull();
    expect(world.app.settings.store.getState()).toMatchObject({ isUnlocked: true, freeQuestStartsUsed: 3 });
  },
);

/** As against a stop that was added by hand. */
const isFound = ({ name }) => !name.startsWith('Mile');

const MANGLINGS: Record<string, (text: string) => string> = {
  'cut short': (text) => text.slice(0, text.length / 2),
  'replaced by null': () => 'null',
  'from a later version': (text) => text.replace(/"format":\d/, '"format":9'),
  'with text for its numbers': (text) => text.replace(/(?<!"format"):(-?[\d.]+)(?=[,}])/g, ':"$1"'),
  'with its keys renamed': (text) => text.replace(/"(tags|name|runs|roads)":/g, '"lost":'),
  'with an empty route': (text) => text.replace(/"geometry":"[^"]*"/, '"geometry":""'),
};

test.each(Object.entries(MANGLINGS))('any one record %s harms no other', async (_, mangle) => {
  const used = await createUsedWorld();
  for (const area of ['stored', 'cached'] as const) {
    for (const [key, text] of used.phone[area]) {
      if (mangle(text) === text) continue;
      const world = await createWorld();
      const { phone } = world;
      used.phone.stored.forEach((value, name) => phone.stored.set(name, value));
      used.phone.cached.forEach((value, name) => phone.cached.set(name, value));
      await world.relaunch();
      phone[area].set(key, mangle(text));
      await world.relaunch();

      const { app } = world;
      const isSpared = ({ id }: { id: string }) => !key.includes(id);
      expect(startsUsed(app)).toBe(3);
      expect(questsOf(app).filter(isSpared)).toEqual(questsOf(used.app).filter(isSpared));
      expect(hikesOf(app).filter(isSpared)).toEqual(hikesOf(used.app).filter(isSpared));
      for (const { id } of hikesOf(app)) await app.hikes.measure(id);
      for (const quest of questsOf(app)) {
        const isOpen = await app.quests.open(quest.id);
        await phone.settle(app);
        if (isSpared(quest)) expect(isOpen).toBe(true);
        if (isOpen)
          expect(app.questSearch.store.getState().findings.discoveries.filter(isFound)).toHaveLength(2);
      }
      if (area === 'stored') expect([...phone.stored.values()]).toContain(mangle(text));
    }
  }
});
