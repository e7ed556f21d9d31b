import type { Servers } from '@/lib/places/types';
import { createMemoryStore, type KeyValueStore } from '@/lib/storage/keyValue';
import { createRecords } from '@/lib/storage/records';

import { createSettings } from './settings';

const serversAt = (host: string): Servers => ({
  osrmUrl: `https://${host}/routes`,
  overpassUrl: `https://${host}/places`,
  nominatimUrl: `https://${host}/search`,
  contact: 'maps@trips.test',
});

async function launch(kv: KeyValueStore, builtInServers: Servers | null) {
  const settings = createSettings({ records: createRecords(kv), builtInServers });
  await settings.load();
  return settings;
}

test('settings written in format 1 open', async () => {
  const kv = createMemoryStore();
  await kv.setItem(
    'appState',
    '{"format":1,"value":{"unitSystem":"metric","safetyAcknowledged":true,"isUnlocked":true,"freeQuestStartsUsed":3,"ownServers":null}}',
  );
  expect((await launch(kv, null)).store.getState()).toEqual({
    unitSystem: 'metric',
    safetyAcknowledged: true,
    isUnlocked: true,
    freeQuestStartsUsed: 3,
    servers: null,
  });
});

test("an app update changes the built-in servers but not the user's own", async () => {
  const kv = createMemoryStore();
  await (await launch(kv, serversAt('old.test'))).update({ unitSystem: 'metric' });
  const updated = await launch(kv, serversAt('new.test'));
  expect(updated.store.getState().servers).toEqual(serversAt('new.test'));

  await updated.update({ servers: serversAt('own.test') });
  expect((await launch(kv, serversAt('newer.test'))).store.getState().servers).toEqual(serversAt('own.test'));
});
