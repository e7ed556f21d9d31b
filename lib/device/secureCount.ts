import * as SecureStore from 'expo-secure-store';

import { parseCount } from '@/lib/unlock/freeStarts';
import type { SecureCount } from '@/lib/unlock/types';

const KEY = 'freeQuestStartsUsed';
// Readable when a hike wakes the app on a locked phone, and never copied to a backup.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureCount: SecureCount = {
  read: async () => parseCount(await SecureStore.getItemAsync(KEY, OPTIONS)),
  write: (count) => SecureStore.setItemAsync(KEY, String(count), OPTIONS),
};
