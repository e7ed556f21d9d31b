import { ServiceFailure } from '@/lib/places/failure';
import { createParking } from '@/lib/places/parking';
import { createSettings } from '@/lib/settings/settings';
import { createMemoryStore } from '@/lib/storage/keyValue';
import { createRecords } from '@/lib/storage/records';
import { createUnlock } from '@/lib/unlock/unlock';
import {
  createFakePlaces,
  createFastClock,
  eastward,
  FAKE_SERVERS,
  feature,
  LAKE,
  routeAlong,
  WATERFALL,
} from '@/testing/fakePlaces';
import { bundledRoads } from '@/testing/atlas';
import { guideOf, repositoryOf, within } from '@/testing/findAlong';
import { createPlanner } from '@/lib/planner/planner';

import formatOne from './format1.fixture.json';
import { createQuests, selectActive } from './quests';
import { createQuestSearch } from './search/questSearch';

const WEST = { label: 'West', lat: 44, lon: -121 };
const EAST = { label: 'East', lat: 44, lon: -120 };
const FEATURES = [
  ...[10, 25, 30, 40].map((mile) => feature(`Mile ${mile}`, WATERFALL, 44.01, -121 + mile / 49.7)),
  feature('Far Lake', LAKE, 44.15, -120.5),
];
const offline = () => {
  throw new ServiceFailure('offline', 'No connection');
};
let ids = 0;

/** Waits until the work in hand, which has only zero-length timers, has run out. */
async function settle(questSearch) {
  do await new Promise((resolve) => setTimeout(resolve, 40));
  while (questSearch.store.getState().progress.isRunning);
}

async function launch(values = new Map(), storage = createMemoryStore(values)) {
  const fake = createFakePlaces(FEATURES, [
    routeAlong(eastward()),
    { ...routeAlong(eastward(1, 44.05)), durationS: 4000 },
  ]);
  const clock = createFastClock(1e12 + ids * 1e6);
  const records = createRecords(storage);
  const settings = createSettings({ records, builtInServers: null });
  const secureCount = { read: async () => null, write: async () => undefined };
  const unlock = createUnlock({ settings, secureCount, billing: { watch: async () => undefined } });
  const parts = {
    roads: bundledRoads,
    guide: guideOf([]),
    records,
    clock,
    unlock,
    places: fake.places,
    repository: repositoryOf(fake.places, clock),
  };
  const quests = createQuests({ ...parts, parking: createParking(parts), newId: () => `id-${++ids}` });
  const questSearch = createQuestSearch({ ...parts, quests });
  const planner = createPlanner({
    ...parts,
    servers: { current: () => FAKE_SERVERS, onChange: () => undefined },
  });
  await settings.load();
  await quests.load();
  const open = () => ({ ...quests.store.getState().open, ...questSearch.store.getState() });
  const active = () => selectActive(quests.store.getState());
  return {
    ...fake,
    values,
    quests,
    questSearch,
    planner,
    open,
    active,
    used: () => settings.store.getState().freeQuestStartsUsed,
    stopNames: () => active().stops.map(({ place }) => place.name),
    add: (name) =>
      quests.addStop(
        active().id,
        open().findings.discoveries.find((place) => place.name === name),
      ),
    async start() {
      await clock.sleep(1000);
      planner.setStart(WEST);
      planner.setDestination(EAST);
      await planner.findRoutes();
      const id = quests.start(planner.plan());
      await settle(questSearch);
      return id;
    },
  };
}

test('a failed start charges nothing and leaves the active Quest; its retry charges once', async () => {
  const first = await launch();
  const kept = await first.start();
  const app = await launch(first.values);
  app.control.fault = offline;
  const id = await app.start();
  expect([app.used(), app.active().id, app.open().progress.failure]).toEqual([1, kept, 'offline']);

  delete app.control.fault;
  app.questSearch.retry();
  await settle(app.questSearch);
  const relaunched = await launch(app.values);
  expect([relaunched.used(), relaunched.quests.store.getState().all.map((quest) => quest.id)]).toEqual([
    2,
    [id],
  ]);
});

test('the sixth start is refused and makes no Quest', async () => {
  const app = await launch();
  for (let count = 0; count < 5; count++) await app.start();
  const fifth = app.active();
  expect([await app.start(), app.used(), app.quests.store.getState().all]).toEqual([null, 5, [fifth]]);
});

test('a kill after any write of a start leaves the old Quest or the new one, and the right count', async () => {
  const first = await launch();
  const oldId = await first.start();
  const values = new Map(first.values);
  const memory = createMemoryStore(values);
  const snapshots = [];
  const watched =
    (write) =>
    (...args) =>
      write(...args).then(() => void snapshots.push(new Map(values)));
  const app = await launch(values, {
    ...memory,
    setItem: watched(memory.setItem),
    removeItem: watched(memory.removeItem),
  });
  const newId = await app.start();
  expect(snapshots.length).toBeGreaterThan(5);
  for (const snapshot of snapshots) {
    const { quests, questSearch, used, active } = await launch(snapshot);
    expect([
      [oldId, 1],
      [newId, 2],
    ]).toContainEqual([...quests.store.getState().all.map(({ id }) => id), used()]);
    expect(await quests.open(active().id)).toBe(true);
    await settle(questSearch);
  }
});

test('stops go in by route mile, and a dragged order is kept over a restart', async () => {
  const app = await launch();
  const id = await app.start();
  for (const name of ['Mile 40', 'Mile 10', 'Mile 25']) await app.add(name);
  expect(app.stopNames()).toEqual(['Mile 10', 'Mile 25', 'Mile 40']);
  const [a, b, c] = app.active().stops;
  await app.quests.setStops(id, [c, a, b]);
  await app.add('Mile 30');
  expect((await launch(app.values)).stopNames()).toEqual(['Mile 40', 'Mile 10', 'Mile 25', 'Mile 30']);
});

const LOT = { kind: 'parking', name: 'Falls Lot', lat: 44.005, lon: -120.8 };

test('a stop keeps the chosen target over a late lookup and a restart', async () => {
  const app = await launch();
  const id = await app.start();
  app.places.accessTo = () => new Promise((resolve) => setTimeout(resolve, 5, LOT));
  await app.add('Mile 10');
  const stopId = app.active().stops[0].id;
  await app.quests.setTarget(id, stopId, 'place', LOT);
  await settle(app.questSearch);
  expect((await launch(app.values)).active().stops).toMatchObject([{ access: null, declinedAccess: LOT }]);

  await app.quests.setTarget(id, stopId, 'access', LOT);
  await settle(app.questSearch);
  const [{ access, declinedAccess }] = app.active().stops;
  expect([access, declinedAccess]).toEqual([LOT, undefined]);
});

test('a stop added with no connection stores its parking when it is next looked up', async () => {
  const app = await launch();
  const id = await app.start();
  app.places.accessTo = async () => offline();
  await app.add('Mile 10');
  await settle(app.questSearch);
  expect(app.active().stops[0].access).toBeUndefined();
  app.places.accessTo = async () => LOT;
  await app.quests.lookUpStop(id, app.active().stops[0].id);
  expect((await launch(app.values)).active().stops[0].access).toEqual(LOT);
});

test('a town that is a stop gets no parking, and is not listed as a landmark', async () => {
  const app = await launch();
  const id = await app.start();
  app.places.accessTo = async () => LOT;
  const [nearby] = app.open().findings.discoveries;
  await app.quests.addStop(id, {
    ...nearby,
    id: 'node/town',
    name: 'Midtown',
    category: null,
    tags: {},
  });
  app.questSearch.setScope(id, within(25));
  await settle(app.questSearch);
  expect(app.active().stops).toMatchObject([{ place: { name: 'Midtown' }, access: null }]);
  expect(app.open().findings.discoveries.map(({ name }) => name)).not.toContain('Midtown');
});

test('a Quest saved before its places arrive is kept, and finds them when next opened', async () => {
  const first = await launch();
  first.control.fault = offline;
  const id = await first.start();
  expect(await first.quests.save(id, 'For later')).toBe(true);
  first.quests.abandonDraft();

  const app = await launch(first.values);
  expect(app.quests.store.getState().all).toMatchObject([{ name: 'For later', status: 'saved' }]);
  expect(await app.quests.open(id)).toBe(true);
  await settle(app.questSearch);
  expect([app.open().routes.length, app.open().findings.found]).toEqual([2, 5]);
});

test('a stored Quest opens, narrows and widens again with no network and no cache', async () => {
  const first = await launch();
  const id = await first.start();
  const app = await launch(first.values);
  app.control.fault = offline;
  await app.quests.open(id);
  await settle(app.questSearch);
  expect(app.open().findings.discoveries).toHaveLength(5);
  for (const [range, count] of [
    [5, 4],
    [15, 5],
  ]) {
    app.questSearch.setScope(id, within(range));
    expect(app.open().findings.discoveries).toHaveLength(count);
    await settle(app.questSearch);
    expect(app.open()).toMatchObject({ findings: { found: count }, progress: { unsearched: [] } });
  }
  expect(app.requests).toEqual([]);
});

test('switching route is free, and measures the stops again', async () => {
  const app = await launch();
  const id = await app.start();
  await app.add('Mile 10');
  app.quests.switchRoute(id, 1);
  await settle(app.questSearch);
  expect([app.used(), app.active().stops[0].place.offRouteM]).toEqual([1, expect.closeTo(4448, -1)]);
  expect(app.requests.filter(({ layers }) => layers.includes('highlights'))).toHaveLength(1);
});

test('a format-1 Quest opens whole', async () => {
  const app = await launch(
    new Map(Object.entries(formatOne).map(([key, record]) => [key, JSON.stringify(record)])),
  );
  await app.quests.open(app.active().id);
  await settle(app.questSearch);
  expect([app.active().name, app.stopNames(), app.open().findings.found, app.open().routes.length]).toEqual([
    'West → East',
    ['Mile 25'],
    5,
    2,
  ]);
  await settle(app.questSearch);
});
