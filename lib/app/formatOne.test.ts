import { createHikeArchive } from '@/lib/hike/archive';
import { creditsFor } from '@/lib/places/credits';
import { ServiceFailure } from '@/lib/places/failure';
import { selectQuest } from '@/lib/quest/quests';
import { RECENTS_KEY } from '@/lib/search/recents';
import { createFakePlaces } from '@/testing/fakePlaces';
import written from '@/testing/format1.fixture.json';
import { createTestPhone } from '@/testing/testApp';

/** The fixture is every key that release 1.1.0 wrote for three Quests and two hikes. */
const valuesUnder = (prefix) =>
  Object.entries(written).flatMap(([key, text]) => (key.startsWith(prefix) ? [JSON.parse(text).value] : []));

async function launchOffline(changed = {}) {
  const { places, control } = createFakePlaces([]);
  control.fault = () => {
    throw new ServiceFailure('offline', 'No connection');
  };
  const phone = createTestPhone(places);
  for (const [key, text] of Object.entries({ ...written, ...changed })) phone.stored.set(key, text);
  return { phone, app: await phone.launch() };
}

const essentials = (places) =>
  Object.fromEntries(
    places.map(({ id, name, category, state, tags }) => [id, { name, category, state, tags }]),
  );

test.each([
  ['Gorge weekend 🏞', 4, 127, 'Approximate sample data'],
  ['Westerby → Easterby', 6, 6, '© OpenStreetMap contributors'],
  ['Portland → Cannon Beach', 2, 66, 'Approximate sample data'],
])(
  '%s opens whole with no network, before and after it is rewritten',
  async (name, stopCount, placeCount, credit) => {
    const { stops, ...fields } = valuesUnder('quest/').find((quest) => quest.name === name);
    const { id } = fields;
    const [{ discoveries }] = valuesUnder(`quest-part/${id}/findings`);
    const { phone } = await launchOffline();
    expect([stops.length, discoveries.length]).toEqual([stopCount, placeCount]);

    for (let launch = 0; launch < 2; launch++) {
      const app = await phone.launch();
      expect(await app.quests.open(id)).toBe(true);
      await phone.settle(app);
      const quest = selectQuest(id)(app.quests.store.getState());
      const { routes } = app.quests.store.getState().open;
      const shown = app.questSearch.store.getState().findings.discoveries;
      expect(quest).toMatchObject(fields);
      expect(quest.stops).toMatchObject(
        stops.map(({ visited, detour: _workedOutAnew, place, ...stop }) => ({
          ...stop,
          outcome: visited ? 'visited' : null,
          place: { ...place, category: Object.keys(place.tags).length > 0 ? place.category : null },
        })),
      );
      expect(routes).toMatchObject(valuesUnder(`quest-part/${id}/route-`));
      expect(essentials(shown)).toEqual(essentials(discoveries));
      expect(creditsFor([...routes, ...shown])).toEqual([credit]);
      expect(app.records.store.getState().unreadableKeys).toEqual([]);
      await (quest.status === 'active'
        ? app.quests.update(id, { startDate: '2027-06-01' })
        : app.quests.save(id, name));
      expect(phone.stored.get(`quest/${id}`)).toMatch(/^\{"format":2/);
    }
  },
);

test('the hikes open with their card and every track point', async () => {
  const { app } = await launchOffline();
  const [finished, paused] = valuesUnder('hike/');
  const rowsOf = ({ id }) => valuesUnder(`track/${id}/`).flat();
  const asRows = (points) => points.map((p) => [p.lat, p.lon, p.altM, p.accuracyM, p.t, p.segment]);
  expect(app.hikes.store.getState().history).toMatchObject([finished]);
  expect(app.hikes.recorder.store.getState().recording.hike).toMatchObject(paused);
  for (const hike of [finished, paused])
    expect(asRows((await createHikeArchive(app.records).readTrack(hike.id)).points)).toEqual(rowsOf(hike));
  expect([rowsOf(finished).length, rowsOf(paused).length, finished.card.theme]).toEqual([240, 30, 'sand']);
});

test('the settings and recent places open, and a launch rewrites nothing', async () => {
  const { app, phone } = await launchOffline();
  const [{ ownServers, ...settings }] = valuesUnder('appState');
  expect(app.settings.store.getState()).toMatchObject({ ...settings, servers: ownServers });
  expect(await app.records.read(RECENTS_KEY)).toMatchObject(valuesUnder('recentPlaces')[0]);
  expect(Object.fromEntries(phone.stored)).toEqual(written);
});

test('a recent place of the sample is not credited to OpenStreetMap', async () => {
  const { app } = await launchOffline({
    recentPlaces: written.recentPlaces.replace('node/9000000000', 'node/900000000001'),
  });
  expect(creditsFor(await app.records.read(RECENTS_KEY))).toEqual([
    'Built-in atlas',
    'Approximate sample data',
  ]);
});

test('a round trip, whose via was not stored, gets its far end back', async () => {
  const old = valuesUnder('quest/').find(({ status }) => status === 'completed');
  const { app } = await launchOffline({
    [`quest/${old.id}`]: JSON.stringify({ format: 1, value: { ...old, destination: old.start } }),
  });
  expect(selectQuest(old.id)(app.quests.store.getState()).vias).toEqual([
    { ...old.destination, label: 'Turning point' },
  ]);
});
