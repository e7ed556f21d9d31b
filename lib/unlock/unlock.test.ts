import { createSettings } from '@/lib/settings/settings';
import { createMemoryStore } from '@/lib/storage/keyValue';
import { createRecords } from '@/lib/storage/records';

import { createLocalBilling, type LocalOutcomes } from './localBilling';
import { createUnlock } from './unlock';

function createPhone(outcomes: LocalOutcomes = {}) {
  const values = new Map<string, string>();
  const secure = { count: null as number | null, isReadable: true };
  async function launch() {
    const settings = createSettings({
      records: createRecords(createMemoryStore(values)),
      builtInServers: null,
    });
    const unlock = createUnlock({
      settings,
      billing: createLocalBilling(() => outcomes),
      secureCount: {
        read: () =>
          secure.isReadable ? Promise.resolve(secure.count) : Promise.reject(new Error('Could not decrypt')),
        write: async (count) => void (secure.count = count),
      },
    });
    await settings.load();
    await unlock.load();
    return { unlock, state: settings.store.getState };
  }
  return { values, secure, launch };
}

test('five starts are free, and recording one twice charges it once', async () => {
  const { unlock, state } = await createPhone().launch();
  for (const count of [1, 2, 3, 4, 5]) {
    expect(unlock.canStartQuest()).toBe(true);
    expect(unlock.takeFreeStart()).toBe(count);
    await Promise.all([unlock.recordFreeStart(count), unlock.recordFreeStart(count)]);
    expect(state().freeQuestStartsUsed).toBe(count);
  }
  expect(unlock.canStartQuest()).toBe(false);
});

test("the count outlives the app's other data", async () => {
  const phone = createPhone();
  await (await phone.launch()).unlock.recordFreeStart(4);
  phone.values.clear();
  expect((await phone.launch()).state().freeQuestStartsUsed).toBe(4);
});

test('the copy stands in when secure storage throws, and refills it when it is empty', async () => {
  const phone = createPhone();
  await (await phone.launch()).unlock.recordFreeStart(3);
  phone.secure.isReadable = false;
  expect((await phone.launch()).state().freeQuestStartsUsed).toBe(3);
  Object.assign(phone.secure, { count: null, isReadable: true });
  await phone.launch();
  expect(phone.secure.count).toBe(3);
});

test('a secure count that cannot be read is never lowered', async () => {
  const phone = createPhone();
  Object.assign(phone.secure, { count: 5, isReadable: false });
  await (await phone.launch()).unlock.recordFreeStart(1);
  expect(phone.secure.count).toBe(5);
});

test.each(['cancelled', 'failed', 'pending'] as const)('a %s purchase changes nothing', async (buy) => {
  const { unlock, state } = await createPhone({ buy }).launch();
  const before = state();
  expect(await unlock.buy()).toBe(buy);
  expect(state()).toEqual(before);
});

test.each(['none', 'unreachable'] as const)(
  'a restore that answers %s never locks again',
  async (restore) => {
    const phone = createPhone({ restore });
    await (await phone.launch()).unlock.buy();
    const { unlock, state } = await phone.launch();
    await unlock.restore();
    expect(state().isUnlocked).toBe(true);
    expect(unlock.takeFreeStart()).toBeNull();
  },
);
