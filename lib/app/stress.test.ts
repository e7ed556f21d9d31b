import fc from 'fast-check';

import { RANGES } from '@/lib/discovery/types';
import { ServiceFailure, type FailureKind } from '@/lib/places/failure';
import { CATEGORIES, type PlaceService } from '@/lib/places/types';
import { FREE_STARTS } from '@/lib/unlock/freeStarts';
import { createFakePlaces, eastward, feature, LAKE, routeAlong, WATERFALL } from '@/testing/fakePlaces';
import { createTestPhone, nextTurn, recordHike, startQuest } from '@/testing/testApp';

import type { App } from './createApp';

const FEATURES = [
  feature('Early Falls', WATERFALL, 44.01, -120.95),
  feature('"Middle" <b>Lake</b> 🏞 بحيرة', LAKE, 44.03, -120.85),
  feature('Far Falls', WATERFALL, 44.3, -120.8),
];
const ROUTES = [routeAlong(eastward(0.3)), routeAlong(eastward(0.3, 44.05))];
const FAULTS: FailureKind[] = ['offline', 'busy', 'tooHeavy', 'refused'];
const KEYCHAIN_FAULTS = [['read'], ['write'], ['read', 'write']] as const;

const pick = <T>(items: readonly T[], dice: number) => items[dice % items.length];
const questsOf = (app: App) => app.quests.store.getState().all.filter(({ status }) => status !== 'draft');
const hikesOf = (app: App) => app.hikes.store.getState().history;
const startsUsed = (app: App) => app.settings.store.getState().freeQuestStartsUsed;

/** A phone, a server that can fail, and a ledger of what the user was told is safe. */
async function createWorld() {
  const server: { fault?: FailureKind } = {};
  const fake = createFakePlaces(FEATURES, ROUTES);
  const failIfDown = () => {
    if (server.fault) throw new ServiceFailure(server.fault, 'The server is down');
  };
  fake.control.fault = failIfDown;
  const places: PlaceService = {
    ...fake.places,
    async routes(...request) {
      failIfDown();
      return fake.places.routes(...request);
    },
  };
  const phone = createTestPhone(places);
  const world = {
    phone,
    server,
    app: await phone.launch(),
    keptQuests: new Set<string>(),
    keptHikes: new Set<string>(),
    startedQuests: new Set<string>(),
    async relaunch() {
      world.app = await phone.launch();
      world.app.quests.store.subscribe(({ all }) => {
        for (const { id, status } of all) if (status !== 'draft') world.startedQuests.add(id);
      });
    },
  };
  await world.relaunch();
  return world;
}

type World = Awaited<ReturnType<typeof createWorld>>;
type Action = (world: World, dice: number) => unknown;

const onOpenQuest =
  (act: (world: World, id: string, dice: number) => unknown): Action =>
  (world, dice) => {
    const id = world.app.quests.store.getState().open?.id;
    return id && act(world, id, dice);
  };

const keep = (change: (app: App, id: string) => Promise<boolean>) =>
  onOpenQuest(async ({ app, keptQuests }, id) => {
    if (questsOf(app).some((quest) => quest.id === id) && (await change(app, id))) keptQuests.add(id);
  });

const ACTIONS = {
  start: ({ app }) => startQuest(app),
  async startAndWait({ app, phone }) {
    await startQuest(app);
    await phone.settle(app);
  },
  leave: ({ app }) => app.quests.abandonDraft(),
  open: ({ app }, dice) => app.quests.open(pick(questsOf(app), dice)?.id ?? 'none'),
  cancel: ({ app }) => app.questSearch.cancel(),
  retry: ({ app }) => app.questSearch.retry(),
  rescope: onOpenQuest(({ app }, id, dice) =>
    app.questSearch.setScope(id, { rangeMiles: pick(RANGES, dice)!, categories: CATEGORIES.slice(dice % 5) }),
  ),
  switchRoute: onOpenQuest(({ app }, id, dice) => app.quests.switchRoute(id, dice % ROUTES.length)),
  addStop: onOpenQuest(({ app }, id, dice) => {
    const place = pick(app.questSearch.store.getState().findings.discoveries ?? [], dice);
    return place && app.quests.addStop(id, place);
  }),
  save: keep((app, id) => app.quests.save(id, 'Weekend')),
  complete: keep((app, id) => app.quests.complete(id)),
  remove({ app, keptQuests }, dice) {
    const id = pick([...keptQuests], dice);
    return id && keptQuests.delete(id) && app.quests.remove(id);
  },
  async hike({ app, phone, keptHikes }) {
    const hike = await recordHike(app, phone);
    if (hike) keptHikes.add(hike.id);
  },
  beginHike: ({ app }) => app.hikes.recorder.start(),
  explore: ({ app }) => void app.explore.locate(),
  kill: (world) => world.relaunch(),
  fillOrFreeDisk: ({ phone }, dice) => (phone.disk.isFull = dice % 2 === 0),
  breakOrMendServer: ({ server }, dice) => (server.fault = dice % 2 ? pick(FAULTS, dice >> 1) : undefined),
  breakOrMendKeychain: ({ phone }, dice) => (phone.keychain.failing = KEYCHAIN_FAULTS[dice % 4] ?? []),
  retryWrites: ({ app }) => app.records.retryUnsaved(),
} satisfies Record<string, Action>;

const step = fc.record({
  action: fc.constantFrom(...(Object.keys(ACTIONS) as (keyof typeof ACTIONS)[]), 'startAndWait', 'kill'),
  dice: fc.nat(99),
  turnsAfter: fc.nat(40),
});

function expectNothingLost({ app, keptQuests, keptHikes }: World) {
  expect(questsOf(app).map(({ id }) => id)).toEqual(expect.arrayContaining([...keptQuests]));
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

    world.phone.disk.isFull = false;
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
  await fc.assert(property, { seed: 8, numRuns: Number(process.env.STRESS_RUNS ?? 25), endOnFailure: true });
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
  for (const ending of ['save', 'complete', 'addStop'] as const) {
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

    await app.deleteAllData();
    await phone.settle(app);
    expect([...phone.stored.keys()]).toEqual(['appState']);
    expect([...phone.cached.keys()]).toEqual([]);
    expect(app.quests.store.getState()).toEqual({ all: [], open: null, undoSteps: [] });

    await world.relaunch();
    expect(hikesOf(world.app)).toEqual([]);
    expect(world.app.hikes.recorder.store.getState().recording).toBeNull();
    expect(world.app.settings.store.getState()).toMatchObject({ isUnlocked: true, freeQuestStartsUsed: 3 });
  },
);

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
        if (isOpen) expect(app.questSearch.store.getState().findings.discoveries).toHaveLength(2);
      }
      if (area === 'stored') expect([...phone.stored.values()]).toContain(mangle(text));
    }
  }
});
