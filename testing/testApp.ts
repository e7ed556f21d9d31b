import { createApp, type App, type Ports } from '@/lib/app/createApp';
import { createGuide } from '@/lib/places/atlas/guide';
import type { PlaceService, Spot } from '@/lib/places/types';
import { createMemoryStore, type KeyValueStore } from '@/lib/storage/keyValue';
import { createLocalBilling } from '@/lib/unlock/localBilling';

import { bundledRoads } from './atlas';
import { createFastClock, FAKE_SERVERS } from './fakePlaces';

export const WESTERBY: Spot = { label: 'Westerby', lat: 44, lon: -121 };
export const EASTERBY: Spot = { label: 'Easterby', lat: 44, lon: -120 };

const QUIET_TURNS = 3;
const LONGEST_WAIT_MS = 20_000;

export const nextTurn = () => new Promise<void>((resolve) => setImmediate(resolve));

/**
 * A phone in memory. What it stores outlives the app, and each `launch` kills the app before it.
 * Its servers are `places` and its guide is empty, unless `ON_THE_ATLAS` overrides them.
 */
export function createTestPhone(places: PlaceService, overrides: Partial<Ports> = {}) {
  const stored = new Map<string, string>();
  const cached = new Map<string, string>();
  const disk = {
    isFull: false,
    refusesRemovals: false,
    /** Whether each of the next reads fails. */
    readFaults: [] as boolean[],
    everWritten: new Set<string>(),
  };
  const fastClock = createFastClock();
  // Each native call takes a millisecond, so that no two Quests share a time.
  const clock = { now: () => fastClock.now() + calls, sleep: fastClock.sleep };
  const billing = createLocalBilling();
  const keychain = { count: null as number | null, failing: [] as readonly ('read' | 'write')[] };
  let [launches, calls, ids] = [0, 0, 0];

  /** The app as it starts, with nothing loaded. */
  function boot(): App {
    const life = ++launches;

    /** Takes a turn of the event loop, as a native call does, and never returns to a killed app. */
    async function native<T>(call: () => T | Promise<T>): Promise<T> {
      await nextTurn();
      if (life !== launches) return new Promise(() => undefined);
      calls++;
      return call();
    }

    function onDisk(values: Map<string, string>): KeyValueStore {
      const memory = createMemoryStore(values);
      const fail = () => Promise.reject(new Error('The database is locked'));
      return {
        getItem: (key) => native(() => (disk.readFaults.shift() ? fail() : memory.getItem(key))),
        getAllKeys: () => native(() => (disk.readFaults.shift() ? fail() : memory.getAllKeys())),
        removeItem: (key) => native(() => (disk.refusesRemovals ? fail() : memory.removeItem(key))),
        setItem: (key, value) =>
          native(() => {
            if (disk.isFull) throw new Error('No space left');
            disk.everWritten.add(key);
            return memory.setItem(key, value);
          }),
      };
    }

    const inKeychain = <T>(access: 'read' | 'write', call: () => T) =>
      native(() => {
        if (keychain.failing.includes(access)) throw new Error('The keychain is not available');
        return call();
      });

    return createApp({
      storage: onDisk(stored),
      cacheFiles: onDisk(cached),
      secureCount: {
        read: () => inKeychain('read', () => keychain.count),
        write: (count) => inKeychain('write', () => void (keychain.count = count)),
      },
      billing,
      location: {
        permission: async () => 'granted',
        watch: async () => () => undefined,
        currentFix: async () => ({ kind: 'fix', point: WESTERBY, accuracyM: 5, ageMs: 0 }),
        openSettings: async () => undefined,
      },
      tracker: { start: async () => 'started', stop: async () => undefined },
      clock: { now: clock.now, sleep: (ms) => native(() => clock.sleep(ms)) },
      roads: bundledRoads,
      guide: createGuide(() => []),
      platform: 'ios',
      builtInServers: FAKE_SERVERS,
      createPlaceService: () => places,
      newId: () => `made-here-${++ids}`,
      openUrl: async () => undefined,
      removeCardImage: () => undefined,
      ...overrides,
    });
  }

  async function launch(): Promise<App> {
    const app = boot();
    await app.load();
    return app;
  }

  /** Waits until no screen would show a spinner and the app has left the phone alone. */
  async function settle({ planner, questSearch, questTotals, explore }: App, waitMs = LONGEST_WAIT_MS) {
    const deadline = Date.now() + waitMs;
    for (let quietTurns = 0; quietTurns < QUIET_TURNS;) {
      const callsBefore = calls;
      await questTotals.settled();
      await new Promise((resolve) => setTimeout(resolve));
      await nextTurn();
      const isBusy =
        planner.store.getState().isRouting ||
        questSearch.store.getState().progress.isRunning ||
        explore.store.getState().progress.isRunning;
      quietTurns = isBusy || calls > callsBefore ? 0 : quietTurns + 1;
      if (Date.now() > deadline) throw new Error('The app never came to rest');
    }
  }

  return { stored, cached, disk, keychain, clock, boot, launch, settle };
}

export type TestPhone = ReturnType<typeof createTestPhone>;

/** Plans Westerby to Easterby and presses Start Quest. Null when there is no route or no free start. */
export async function startQuest({ planner, quests, clock }: App): Promise<string | null> {
  // Planning takes time, or this would count as a double tap on the last start.
  await clock.sleep(5000);
  planner.setStart(WESTERBY);
  planner.setDestination(EASTERBY);
  await planner.findRoutes();
  const plan = planner.plan();
  return plan && quests.start(plan);
}

/** Records a few steps north. Null when the hike could not be stored. */
export async function recordHike({ hikes: { recorder } }: App, { clock }: TestPhone, from = WESTERBY) {
  await recorder.start();
  await recorder.resume();
  for (let step = 0; step < 3; step++) {
    await clock.sleep(20_000);
    const lat = from.lat + step * 0.0002;
    await recorder.addFixes([{ lat, lon: from.lon, altM: 100, accuracyM: 5, t: clock.now() }]);
  }
  return recorder.finish();
}
