import { parseCount } from '@/lib/unlock/freeStarts';
import type { SecureCount } from '@/lib/unlock/types';

const KEY = 'secure.freeQuestStartsUsed';

export const secureCount: SecureCount = {
  read: async () => parseCount(localStorage.getItem(KEY)),
  write: async (count) => localStorage.setItem(KEY, String(count)),
};
