import { createHikes } from '@/lib/hike/hikes';
import type { TrackerStart } from '@/lib/hike/types';
import { createMemoryStore, type KeyValueStore } from '@/lib/storage/keyValue';
import { createRecords } from '@/lib/storage/records';

import { HIKE_START } from './hikeFixes';

/** A phone whose storage outlives the app, with Android's limits. */
export function createPhone() {
  const values = new Map<string, string>();
  const memory = createMemoryStore(values);
  const phone = {
    values,
    seconds: 0,
    isFull: false,
    /** Keys that start with this cannot be removed. */
    stuckPrefix: null as string | null,
    isTracking: false,
    access: 'started' as TrackerStart,
    largestWrite: 0,
    ids: 0,
    launch,
  };
  const kv: KeyValueStore = {
    ...memory,
    async removeItem(key) {
      if (phone.stuckPrefix && key.startsWith(phone.stuckPrefix)) throw new Error('The database is locked');
      await memory.removeItem(key);
    },
    async setItem(key, value) {
      const used = [...values.values()].reduce((sum, text) => sum + text.length, 0);
      if (phone.isFull || used + value.length > 6e6) throw new Error('database or disk is full');
      phone.largestWrite = Math.max(phone.largestWrite, value.length);
      await memory.setItem(key, value);
    },
  };

  async function launch() {
    const hikes = createHikes({
      records: createRecords(kv),
      clock: { now: () => HIKE_START + phone.seconds * 1000 },
      newId: () => `id-${phone.ids++}`,
      tracker: {
        async start() {
          phone.isTracking = phone.access === 'started';
          return phone.access;
        },
        async stop() {
          phone.isTracking = false;
        },
      },
    });
    await hikes.load();
    return hikes;
  }
  return phone;
}

export async function startHike() {
  const phone = createPhone();
  const hikes = await phone.launch();
  await hikes.recorder.start();
  return { phone, hikes, recorder: hikes.recorder };
}
