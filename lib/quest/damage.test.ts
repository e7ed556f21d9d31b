import fc from 'fast-check';

import { ServiceFailure } from '@/lib/places/failure';
import { createFakePlaces, eastward, feature, routeAlong, WATERFALL } from '@/testing/fakePlaces';
import { createTestPhone } from '@/testing/testApp';

import formatOne from './format1.fixture.json';

const SETTINGS = {
  ...formatOne.appState.value,
  unitSystem: 'metric',
  safetyAcknowledged: true,
  isUnlocked: true,
};
const QUEST_KEYS = Object.keys(formatOne).filter((key) => key !== 'appState');

/** The fixture's Quest, which gets damaged, and a saved copy of it, which does not. */
const SOUND = new Map([
  ['appState', JSON.stringify({ format: 1, value: SETTINGS })],
  ...QUEST_KEYS.flatMap((key): [string, string][] => {
    const text = JSON.stringify(formatOne[key]);
    const copy = text.replace('"id-1"', '"twin"').replace('"active"', '"saved"');
    return [
      [key, text],
      [key.replace('id-1', 'twin'), copy],
    ];
  }),
]);

function pathsIn(value: unknown): string[][] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([name, inner]) => [
    [name],
    ...pathsIn(inner).map((path) => [name, ...path]),
  ]);
}

/** Puts a value of a type that no field takes at one place in the record. */
function withWrongType(text: string, dice: number): string {
  const record = JSON.parse(text);
  const paths = pathsIn(record);
  const path = paths[dice % paths.length];
  path.slice(0, -1).reduce((inner, name) => inner[name], record)[path.at(-1)] = [[[]]];
  return JSON.stringify(record);
}

const DAMAGE: Record<string, (text: string, dice: number) => string | null> = {
  truncated: (text, dice) => text.slice(0, dice % text.length),
  wrongType: withWrongType,
  newerFormat: (text) => text.replace('"format":1', '"format":9'),
  missing: () => null,
};
const damage = (keys: string[]) =>
  fc.record({
    key: fc.constantFrom(...keys),
    kind: fc.constantFrom(...Object.keys(DAMAGE)),
    dice: fc.nat(),
  });

async function launchWith(changed: Map<string, string | null>) {
  const phone = createTestPhone(createFakePlaces([feature('New Falls', WATERFALL, 44.01, -120.5)]).places);
  for (const [key, text] of new Map([...SOUND, ...changed])) if (text !== null) phone.stored.set(key, text);
  return { phone, app: await phone.launch() };
}

test('whatever befalls one Quest, the other opens whole and no damaged text is overwritten', async () => {
  const damages = fc.uniqueArray(damage(QUEST_KEYS), { minLength: 1, selector: ({ key }) => key });
  const property = fc.asyncProperty(damages, async (chosen) => {
    const changed = new Map(chosen.map(({ key, kind, dice }) => [key, DAMAGE[kind](SOUND.get(key), dice)]));
    const { phone, app } = await launchWith(changed);
    expect(await app.quests.open('twin')).toBe(true);
    await phone.settle(app);
    const { all, open } = app.quests.store.getState();
    expect(all.find(({ id }) => id === 'twin').stops).toEqual(
      formatOne['quest/id-1'].value.stops.map(
        ({ visited: _visited, detour: _workedOutAnew, place, ...stop }) => ({
          ...stop,
          outcome: null,
          place: { ...place, kind: 'Waterfall', source: 'osm' },
        }),
      ),
    );
    expect([open.routes.length, app.questSearch.store.getState().findings.found]).toEqual([2, 5]);

    const canOpen = !changed.has('quest/id-1') && !changed.has('quest-part/id-1/route-0');
    expect(await app.quests.open('id-1')).toBe(canOpen);
    await phone.settle(app);
    if (canOpen) expect(app.questSearch.store.getState().findings.found).toBeGreaterThan(0);

    // Without its own record a Quest counts as deleted, and its parts are swept up.
    if (changed.get('quest/id-1') === null) return;
    const damaged = [...changed.values()].filter((text) => text !== null);
    expect([...phone.stored.values()]).toEqual(expect.arrayContaining(damaged));
  });
  await fc.assert(property, { seed: 8, numRuns: 60 });
});

test('damaged settings are set aside and reported, and leave the Quests and the free count', async () => {
  const property = fc.asyncProperty(damage(['appState']), async ({ kind, dice }) => {
    const text = DAMAGE[kind](SOUND.get('appState'), dice);
    const { phone, app } = await launchWith(new Map([['appState', text]]));
    await app.settings.update({ safetyAcknowledged: true });

    const relaunched = await phone.launch();
    await relaunched.records.recallUnreadable();
    expect(relaunched.records.store.getState().unreadableKeys).toEqual(text === null ? [] : ['appState']);
    expect(phone.stored.get('setAside:appState:1') ?? null).toBe(text);
    expect(relaunched.settings.store.getState().freeQuestStartsUsed).toBe(1);
    expect(relaunched.quests.store.getState().all).toHaveLength(2);
  });
  await fc.assert(property, { seed: 8, numRuns: 40 });
});

test.each(['unitSystem', 'safetyAcknowledged', 'freeQuestStartsUsed', 'ownServers'])(
  'a damaged %s costs no other setting',
  async (field) => {
    const text = JSON.stringify({ format: 1, value: { ...SETTINGS, [field]: 'damaged' } });
    const { phone, app } = await launchWith(new Map([['appState', text]]));
    const { [field]: _damaged, ownServers: _none, ...sound } = SETTINGS;
    expect(app.settings.store.getState()).toMatchObject(sound);
    expect(phone.stored.get('setAside:appState:1')).toBe(text);
  },
);

test('a Quest with an absurd count of routes is set aside', async () => {
  const text = SOUND.get('quest/id-1').replace('"routeCount":2', '"routeCount":2000000000');
  const { app } = await launchWith(new Map([['quest/id-1', text]]));
  expect(app.records.store.getState().unreadableKeys).toEqual(['quest/id-1']);
});

test('a Quest whose route is damaged gets a new one through its middle, and keeps its stops', async () => {
  const northern = routeAlong(eastward(1, 44.02));
  const { places } = createFakePlaces([feature('New Falls', WATERFALL, 44.03, -120.2)]);
  const routes = jest.fn(async () => [northern]).mockRejectedValueOnce(new ServiceFailure('noRoute', ''));
  const phone = createTestPhone({ ...places, routes });
  for (const [key, text] of SOUND) phone.stored.set(key, text);
  phone.stored.set('quest-part/id-1/route-0', '{"form');
  const app = await phone.launch();
  expect(await app.quests.open('id-1')).toBe(false);
  expect(await app.quests.replaceRoute('id-1')).toBe('noRoute');
  await app.quests.replaceRoute('id-1');
  expect(routes.mock.lastCall[0][1]).toEqual({ lat: 44, lon: -120.5 });
  expect(app.quests.store.getState().open.routes).toEqual([{ ...northern, kind: 'fastest' }]);

  const relaunched = await phone.launch();
  expect(await relaunched.quests.open('id-1')).toBe(true);
  await phone.settle(relaunched);
  const { all } = relaunched.quests.store.getState();
  const [stop] = all.find(({ id }) => id === 'id-1').stops;
  expect(stop.place.name).toBe('Mile 25');
  expect(
    relaunched.questSearch.store
      .getState()
      .findings.discoveries.map(({ name }) => name)
      .sort(),
  ).toEqual(['Mile 25', 'New Falls']);
  expect(phone.stored.get('setAside:quest-part/id-1/route-0:1')).toBe('{"form');
});
