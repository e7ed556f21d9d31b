import type { Settings } from '@/lib/settings/settings';

import { FREE_STARTS } from './freeStarts';
import type { Billing, BuyOutcome, RestoreOutcome, SecureCount } from './types';

interface Dependencies {
  settings: Settings;
  secureCount: SecureCount;
  billing: Billing;
}

export function createUnlock({ settings, secureCount, billing }: Dependencies) {
  const state = () => settings.store.getState();

  async function grant() {
    if (!state().isUnlocked) await settings.update({ isUnlocked: true });
  }

  async function raiseCopy(count: number) {
    const freeQuestStartsUsed = Math.min(count, FREE_STARTS);
    if (freeQuestStartsUsed > state().freeQuestStartsUsed) await settings.update({ freeQuestStartsUsed });
  }

  /** Brings both counts to the larger. One that cannot be read is left alone, since it may be the larger. */
  async function reconcile() {
    const [reading] = await Promise.allSettled([secureCount.read()]);
    if (reading.status === 'rejected') return;
    const secured = reading.value ?? 0;
    await raiseCopy(secured);
    const used = state().freeQuestStartsUsed;
    // After a failed write the copy holds the count, and the next launch tries again.
    if (used > secured) await Promise.allSettled([secureCount.write(used)]);
  }

  return {
    isTestPurchase: billing.isTest,
    /** Call after `settings.load()`. It does not wait for the store. */
    async load() {
      await reconcile();
      void billing.watch(grant);
    },
    canStartQuest: () => state().isUnlocked || state().freeQuestStartsUsed < FREE_STARTS,
    /** The count after one more start; null when starts are not counted. */
    nextFreeStart: (): number | null => (state().isUnlocked ? null : state().freeQuestStartsUsed + 1),
    /** Takes the count and not an increment, so that repeating it charges nothing more. */
    async recordFreeStart(count: number) {
      await raiseCopy(count);
      await reconcile();
    },
    getPrice: () => billing.getPrice(),
    async buy(): Promise<BuyOutcome> {
      const outcome = await billing.buy();
      if (outcome === 'purchased') await grant();
      return outcome;
    },
    async restore(): Promise<RestoreOutcome> {
      const outcome = await billing.restore();
      if (outcome === 'found') await grant();
      return outcome;
    },
  };
}
