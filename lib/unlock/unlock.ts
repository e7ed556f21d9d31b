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
  /** The last start that was taken, which counts even while its Quest is still being stored. */
  let lastTaken = 0;
  const startsUsed = () => Math.max(lastTaken, state().freeQuestStartsUsed);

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
    canStartQuest: () => state().isUnlocked || startsUsed() < FREE_STARTS,
    /** Uses a start and returns its number, for `recordFreeStart` to store. Null when starts are not counted. */
    takeFreeStart: (): number | null => (state().isUnlocked ? null : (lastTaken = startsUsed() + 1)),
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

export type Unlock = ReturnType<typeof createUnlock>;
