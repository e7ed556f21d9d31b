import { del, get, keys, set } from 'idb-keyval';

import type { KeyValueStore } from '@/lib/storage/keyValue';

export const cacheStore: KeyValueStore = {
  getItem: async (key) => (await get<string>(key)) ?? null,
  setItem: (key, value) => set(key, value),
  removeItem: (key) => del(key),
  getAllKeys: () => keys<string>(),
};
