import type { App } from '@/lib/app/createApp';
import { RANGES } from '@/lib/discovery/types';
import { ServiceFailure, type FailureKind } from '@/lib/places/failure';
import { CATEGORIES, type PlaceService } from '@/lib/places/types';
import type { Quest } from '@/lib/quest/types';
import { ReadFailure, succeeds } from '@/lib/storage/records';

import { createFakePlaces, eastward, feature, LAKE, routeAlong, WATERFALL } from './fakePlaces';
import { createTestPhone, recordHike, startQuest } from './testApp';
import { placeAtMile } from './testQuests';

const FEATURES = [
  feature('Early Falls', WATERFALL, 44.01, -120.95),
  feature('"Middle" <b>Lake</b> 🏞 بحيرة', LAKE, 44.03, -120.85),
  feature('Far Falls', WATERFALL, 44.3, -120.8),
];
const ROUTES = [routeAlong(eastward(0.3)), routeAlong(eastward(0.3, 44.05))];
const FAULTS: FailureKind[] = ['offline', 'busy', 'tooHeavy', 'refused'];
export const KEYCHAIN_FAULTS = [['read'], ['write'], ['read', 'write']] as const;

const pick = <T>(items: readonly T[], dice: number) => items[dice % items.length];
export const questsOf = (app: App) =>
  app.quests.store.getState().all.filter(({ status }) => status !== 'draft');
export const hikesOf = (app: App) => app.hikes.store.getState().history;
export const startsUsed = (app: App) => app.settings.store.getState().freeQuestStartsUsed;

/** A screen answers a failed read with Retry. Any other error is a bug. */
function offerRetry(error: unknown): false {
  if (error instanceof ReadFailure) return false;
  throw error;
}

/** A phone, a server that can fail, and a ledger of what the user was told is safe. */
export async function createWorld() {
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
    /** Save or Complete was asked for, but could not be stored. */
    keptUntilKilled: new Set<string>(),
    completedQuests: new Map<string, Quest>(),
    keptHikes: new Set<string>(),
    startedQuests: new Set<string>(),
    async relaunch() {
      const app = (world.app = phone.boot());
      world.keptUntilKilled.clear();
      while ((await app.load().catch(offerRetry)) === false);
      app.quests.store.subscribe(({ all }) => {
        for (const { id, status } of all) if (status !== 'draft') world.startedQuests.add(id);
      });
    },
  };
  await world.relaunch();
  return world;
}

export type World = Awaited<ReturnType<typeof createWorld>>;
type Action = (world: World, dice: number) => unknown;

const findQuest = ({ quests }: App, id = quests.store.getState().open?.id) =>
  quests.store.getState().all.find((quest) => quest.id === id);

const onOpenQuest =
  (act: (world: World, quest: Quest, dice: number) => unknown): Action =>
  (world, dice) => {
    const quest = findQuest(world.app);
    return quest && act(world, quest, dice);
  };

const keep = (change: (app: App, id: string, dice: number) => Promise<boolean>) =>
  onOpenQuest(async ({ app, ...ledger }, { id, name, status }, dice) => {
    if (status === 'draft') return;
    const [isStored] = await Promise.all([change(app, id, dice), dice % 2 && change(app, id, dice)]);
    const after = findQuest(app, id);
    (isStored ? ledger.keptQuests : ledger.keptUntilKilled).add(id);
    if (!isStored) expect(after).toMatchObject({ name, status });
    if (after?.status === 'completed' && status !== 'completed') ledger.completedQuests.set(id, after);
  });

const shownBy = (app: App) => [questsOf(app), hikesOf(app), app.settings.store.getState()];

export const ACTIONS = {
  start: ({ app }) => startQuest(app),
  async startAndWait({ app, phone }) {
    await startQuest(app);
    await phone.settle(app);
  },
  async startTwice({ app, phone }, dice) {
    const id = await startQuest(app);
    const tappedAt = phone.clock.now();
    for (let waitedMs = 0; waitedMs < dice * 3; waitedMs += 10) await phone.clock.sleep(10);
    // A search that waits out a failure moves the same clock, and then this is no double tap.
    if (id && phone.clock.now() - tappedAt < 500) expect(app.quests.start(app.planner.plan()!)).toBe(id);
  },
  leave: ({ app }) => app.quests.abandonDraft(),
  open: ({ app }, dice) => app.quests.open(pick(questsOf(app), dice)?.id ?? 'none').catch(offerRetry),
  cancel: ({ app }) => app.questSearch.cancel(),
  retry: ({ app }) => app.questSearch.retry(),
  rescope: onOpenQuest(({ app }, { id }, dice) =>
    app.questSearch.setScope(id, { rangeMiles: pick(RANGES, dice)!, categories: CATEGORIES.slice(dice % 5) }),
  ),
  switchRoute: onOpenQuest(({ app }, { id }, dice) => app.quests.switchRoute(id, dice % ROUTES.length)),
  addStops: onOpenQuest(({ app }, { id }, dice) => {
    for (const mile of [dice % 14, dice % 14, dice % 5]) void app.quests.addStop(id, placeAtMile(mile));
  }),
  removeStops: onOpenQuest(({ app }, { id, stops }, dice) => {
    const removed = stops.slice(0, 2);
    for (const stop of removed) void app.quests.removeStop(id, stop.id);
    if (dice % 2) return;
    removed.forEach(() => void app.quests.undo(id));
    expect(findQuest(app, id)?.stops).toEqual(stops);
  }),
  save: keep((app, id, dice) => app.quests.save(id, `Weekend ${dice}`)),
  complete: keep((app, id) => app.quests.complete(id)),
  async remove({ app, keptQuests, keptUntilKilled }, dice) {
    const id = pick([...keptQuests], dice) ?? 'none';
    if (await app.quests.remove(id)) [keptQuests, keptUntilKilled].forEach((ids) => ids.delete(id));
  },
  async hike({ app, phone, keptHikes }) {
    const hike = await recordHike(app, phone);
    if (hike) keptHikes.add(hike.id);
  },
  beginHikeTwice: ({ app }) => Promise.all([app.hikes.recorder.start(), app.hikes.recorder.start()]),
  async renameHike({ app }, dice) {
    const hike = pick(hikesOf(app), dice);
    if (hike && !(await succeeds(app.hikes.edit(hike.id, { title: `Walk ${dice}` }))))
      expect(hikesOf(app)).toContain(hike);
  },
  changeUnits: ({ app }, dice) => app.settings.update({ unitSystem: dice % 3 ? 'metric' : 'imperial' }),
  explore: ({ app }) => void app.explore.locate(),
  kill: (world) => world.relaunch(),
  breakOrMendDisk: ({ phone }, dice) =>
    Object.assign(phone.disk, { isFull: dice % 2 === 0, refusesRemovals: dice % 3 === 0 }),
  failTwoReads: ({ phone }, dice) =>
    (phone.disk.readFaults = [...Array<boolean>(dice % 8).fill(false), true, true]),
  breakOrMendServer: ({ server }, dice) => (server.fault = dice % 2 ? pick(FAULTS, dice >> 1) : undefined),
  breakOrMendKeychain: ({ phone }, dice) => (phone.keychain.failing = KEYCHAIN_FAULTS[dice % 4] ?? []),
  retryWrites: ({ app }) => app.records.retryUnsaved(),

  /** Once there is room and Retry is tapped, the next launch shows exactly what is on screen, though reads fail. */
  async retryAndRelaunch(world, dice) {
    const { app, phone } = world;
    await phone.settle(app);
    phone.disk.isFull = false;
    await app.records.retryUnsaved();
    const shown = shownBy(app);
    phone.disk.readFaults = [...Array<boolean>(dice % 8).fill(false), true, true];
    await world.relaunch();
    expect(shownBy(world.app)).toEqual(shown);
  },
} satisfies Record<string, Action>;
