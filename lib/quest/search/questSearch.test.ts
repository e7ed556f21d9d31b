import { range } from 'd3-array';

import { creditsFor } from '@/lib/places/credits';
import { ServiceFailure } from '@/lib/places/failure';
import { createFakePlaces, eastward, FAKE_SERVERS, feature, LAKE, routeAlong } from '@/testing/fakePlaces';
import { guideOf, guidePlace, within } from '@/testing/findAlong';
import formatOne from '@/testing/format1.fixture.json';
import { createTestPhone } from '@/testing/testApp';
import { planOf } from '@/testing/testQuests';

import { selectQuest } from '../quests';

const DAY_MS = 24 * 3_600_000;
const ROUTES = [routeAlong(eastward(2)), routeAlong(eastward(2, 44.05))];
/** Spread evenly along the road, and over these latitudes. */
const scatter = (name, tags, count, south, north) =>
  range(count).map((n) =>
    feature(`${name} ${n}`, tags, south + ((north - south) * ((n * 37) % 101)) / 101, -121 + (2 * n) / count),
  );
const LAKES = scatter('Lake', LAKE, 700, 43.85, 44.2);
const PEAKS = scatter('Peak', { natural: 'peak' }, 700, 43.85, 44.2);
const FAR_LAKES = scatter('Far Lake', LAKE, 200, 44.25, 44.35);
const goOffline = () => {
  throw new ServiceFailure('offline', 'No connection');
};

function setUp(features = [...LAKES, ...PEAKS, ...FAR_LAKES], ports = {}) {
  const fake = createFakePlaces(features);
  const phone = createTestPhone(fake.places, ports);
  async function launch(id?: string) {
    const app = await phone.launch();
    id ??= app.quests.start(planOf({ routes: ROUTES, destination: { label: 'East', lat: 44, lon: -119 } }));
    await app.quests.open(id);
    await phone.settle(app);
    const state = app.questSearch.store.getState;
    return {
      ...app,
      id,
      state,
      quest: () => selectQuest(id)(app.quests.store.getState()),
      ids: () =>
        state()
          .findings.discoveries.map((place) => place.id)
          .sort(),
      settle: () => phone.settle(app),
    };
  }
  return { ...fake, phone, launch };
}

/** A saved Quest with a stop, opened again after its cache has expired. */
async function onDayFifteen() {
  const world = setUp();
  const first = await world.launch();
  await first.quests.addStop(first.id, first.state().findings.discoveries[0]);
  await first.quests.save(first.id, 'Kept');
  await first.settle();
  const saved = first.ids();
  expect(saved).toHaveLength(300);
  await world.phone.clock.sleep(15 * DAY_MS);
  world.requests.length = 0;
  return { ...world, saved, app: await world.launch(first.id) };
}

test('offline with no cache, another route and back gives the saved 300, and so does the next launch', async () => {
  const { app, control, launch, saved } = await onDayFifteen();
  control.fault = goOffline;
  for (const route of [1, 0]) {
    app.quests.switchRoute(app.id, route);
    await app.settle();
  }
  expect([app.ids(), app.state().progress.unsearched]).toEqual([saved, []]);
  expect((await launch(app.id)).ids()).toEqual(saved);
});

test('a widening that loses its signal names its gap, and leaves the saved list as it was', async () => {
  const { app, control, requests, launch, saved } = await onDayFifteen();
  control.fault = () => requests.length > 3 && goOffline();
  app.questSearch.setScope(app.id, within(25));
  await app.settle();
  expect(app.state().progress).toMatchObject({
    failure: 'offline',
    unsearched: [[100_000, expect.any(Number)]],
  });

  app.questSearch.setScope(app.id, within(15));
  await app.settle();
  expect([app.ids(), app.state().progress.unsearched]).toEqual([saved, []]);
  expect((await launch(app.id)).ids()).toEqual(saved);
});

test.each([
  [
    'the Quest’s categories',
    (app) => app.questSearch.setScope(app.id, { rangeMiles: 15, categories: ['lake'] }),
  ],
  ['the filter', (app) => app.questSearch.setFilter({ categories: ['lake'] })],
])(
  'with no cache, narrowing %s to lakes asks for the best 300 of all 700, or names the gap',
  async (_, narrow) => {
    const { app, control, requests } = await onDayFifteen();
    expect(requests).toEqual([]);
    control.fault = goOffline;
    narrow(app);
    await app.settle();
    expect(app.state().progress).toMatchObject({
      failure: 'offline',
      unsearched: [[0, expect.closeTo(159_970, -2)]],
    });

    delete control.fault;
    app.questSearch.retry();
    await app.settle();
    expect([app.ids().length, app.state().findings.found, app.state().progress.unsearched]).toEqual([
      300,
      700,
      [],
    ]);
  },
);

test('after a change of servers in mid-search, nothing counts as searched until the new one has answered', async () => {
  const { control, requests, launch } = setUp(LAKES.slice(0, 200));
  control.fault = () => requests.length > 3 && goOffline();
  const app = await launch();
  const whole = [[0, expect.closeTo(159_970, -2)]];
  await app.settings.update({ servers: { ...FAKE_SERVERS, overpassUrl: 'https://other.invalid' } });
  await app.settle();
  expect([app.ids().length, app.state().progress.unsearched]).toEqual([200, whole]);
  const offline = await launch(app.id);
  expect([offline.ids().length, offline.state().progress.unsearched]).toEqual([200, whole]);

  delete control.fault;
  requests.length = 0;
  const online = await launch(app.id);
  // The highlights, and each of the four chunks.
  expect([requests.length, online.state().progress.unsearched]).toEqual([5, []]);
});

test('a Quest of the old sample opens whole and is credited as approximate, though servers are set', async () => {
  const { phone, control, launch } = setUp([]);
  control.fault = goOffline;
  for (const [key, text] of Object.entries(formatOne)) phone.stored.set(key, text);
  const id = '1e243eb4-624f-4141-b3db-a85eefd845c9';
  const stored = JSON.parse(formatOne[`quest-part/${id}/findings`]).value.discoveries;
  const app = await launch(id);
  expect(app.ids()).toEqual(stored.map((place) => place.id).sort());
  expect(creditsFor(app.state().findings.discoveries)).toEqual(['Approximate sample data']);
});

test('a start that shows no place is free, until a wider range shows one', async () => {
  const guide = guideOf([guidePlace('Far Falls', 'waterfall', 44.3, -120)]);
  const app = await setUp([], { guide, builtInServers: null }).launch();
  const standing = () => [app.ids(), app.quest().status, app.settings.store.getState().freeQuestStartsUsed];
  expect(standing()).toEqual([[], 'draft', 0]);
  app.questSearch.setScope(app.id, within(25));
  await app.settle();
  expect(standing()).toEqual([['guide/Far Falls'], 'active', 1]);
});

test('an interrupted search goes on after a restart, for just what is missing and at no charge', async () => {
  const { control, requests, launch } = setUp(LAKES.filter((_, n) => n % 7 === 0));
  control.fault = () => requests.length > 3 && goOffline();
  const { id } = await launch();
  delete control.fault;
  requests.length = 0;
  const app = await launch(id);
  expect([app.ids().length, requests.length, app.settings.store.getState().freeQuestStartsUsed]).toEqual([
    100, 2, 1,
  ]);
});

test('a completed Quest keeps its range, categories and route', async () => {
  const app = await setUp(LAKES.slice(0, 20)).launch();
  await app.quests.complete(app.id);
  const [quest, ids] = [app.quest(), app.ids()];
  app.questSearch.setScope(app.id, { rangeMiles: 5, categories: ['park'] });
  app.quests.switchRoute(app.id, 1);
  await app.settle();
  expect([app.quest(), app.ids()]).toEqual([quest, ids]);
});

test('a park around the start is still on the route when the Quest opens with no network and no cache', async () => {
  const { places, control, phone, launch } = setUp([]);
  places.parksAround = async () => [feature('Vast Park', { boundary: 'national_park' }, 44.6, -121)];
  const { id } = await launch();
  phone.cached.clear();
  control.fault = places.parksAround = goOffline;
  expect((await launch(id)).state().findings.discoveries).toMatchObject([
    { name: 'Vast Park', offRouteM: 0 },
  ]);
});
