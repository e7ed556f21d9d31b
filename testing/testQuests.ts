import { measurePlace } from '@/lib/discovery/measurePlace';
import type { MeasuredPlace } from '@/lib/discovery/types';
import { lineOf } from '@/lib/geo/routeLine';
import { createParking } from '@/lib/places/parking';
import { CATEGORIES, type Route } from '@/lib/places/types';
import type { Plan } from '@/lib/planner/plan';
import { createQuests, selectQuest } from '@/lib/quest/quests';
import { createSettings } from '@/lib/settings/settings';
import { createMemoryStore, type KeyValueStore } from '@/lib/storage/keyValue';
import { createRecords } from '@/lib/storage/records';
import { createLocalBilling } from '@/lib/unlock/localBilling';
import { createUnlock } from '@/lib/unlock/unlock';

import { bundledRoads } from './atlas';
import { createFakePlaces, createFastClock, eastward, feature, routeAlong, WATERFALL } from './fakePlaces';

const ROUTES = [routeAlong(eastward()), routeAlong(eastward(1, 44.05))] as const;
const MILES_PER_DEGREE = 49.7;

/** Fifty miles due east, with a second route beside the first. */
export const planOf = (overrides: Partial<Plan> = {}): Plan => ({
  start: { label: 'West', lat: 44, lon: -121 },
  vias: [],
  destination: { label: 'East', lat: 44, lon: -120 },
  startDate: '2027-06-01',
  rangeMiles: 15,
  categories: CATEGORIES,
  routes: [...ROUTES],
  chosenRoute: 0,
  stops: [],
  name: null,
  ...overrides,
});

/** A waterfall named "Mile 10", just north of the route. */
export function placeAtMile(mile: number, route: Route = ROUTES[0]): MeasuredPlace {
  const place = feature(`Mile ${mile}`, WATERFALL, 44.01, -121 + mile / MILES_PER_DEGREE, {
    id: `point/${mile}`,
  });
  return measurePlace({ ...place, state: 'Oregon' }, lineOf(route), route.distanceM);
}

/** The Quest store with no search behind it, on a disk that can fail and that keeps each state it passes through. */
export function createQuestDevice(values = new Map<string, string>()) {
  const clock = createFastClock();
  const memory = createMemoryStore(values);
  const disk = {
    fails: (_call: keyof KeyValueStore, _key: string) => false,
    snapshots: [] as Map<string, string>[],
    bytesWritten: 0,
  };

  async function attempt<T>(call: keyof KeyValueStore, key: string, run: () => Promise<T>): Promise<T> {
    if (disk.fails(call, key)) throw new Error('The disk failed');
    const result = await run();
    if (call === 'setItem' || call === 'removeItem') disk.snapshots.push(new Map(values));
    return result;
  }

  const storage: KeyValueStore = {
    getItem: (key) => attempt('getItem', key, () => memory.getItem(key)),
    getAllKeys: () => attempt('getAllKeys', '', memory.getAllKeys),
    removeItem: (key) => attempt('removeItem', key, () => memory.removeItem(key)),
    setItem(key, text) {
      disk.bytesWritten += text.length;
      return attempt('setItem', key, () => memory.setItem(key, text));
    },
  };

  async function launch() {
    const records = createRecords(storage);
    const settings = createSettings({ records, builtInServers: null });
    const secureCount = { read: async () => null, write: async () => undefined };
    const unlock = createUnlock({ settings, secureCount, billing: createLocalBilling() });
    const { places } = createFakePlaces([]);
    const { servers } = settings;
    const newId = () => crypto.randomUUID();
    const parking = createParking({ places, clock });
    const quests = createQuests({
      parking,
      records,
      clock,
      unlock,
      places,
      servers,
      roads: bundledRoads,
      newId,
    });
    await settings.load();
    await quests.load();
    const find = (id: string) => selectQuest(id)(quests.store.getState());
    return {
      records,
      places,
      quests,
      find,
      used: () => settings.store.getState().freeQuestStartsUsed,
      listed: () => quests.store.getState().all.map(({ id, status }) => [id, status]),
      miles: (id: string) => find(id)?.stops.map(({ place }) => Number(place.name.slice('Mile '.length))),
      /** Starts a Quest and makes it active, as its first place would. */
      async start(plan = planOf()): Promise<string> {
        await clock.sleep(60_000);
        const id = quests.start(plan);
        if (id === null) throw new Error('No free start is left');
        await quests.activate(id);
        return id;
      },
      /** Waits for each stop's look-ups too. */
      async add(id: string, ...miles: number[]) {
        for (const mile of miles) {
          await quests.addStop(id, placeAtMile(mile));
          await clock.sleep(0);
        }
      },
    };
  }

  return { values, disk, clock, launch };
}
