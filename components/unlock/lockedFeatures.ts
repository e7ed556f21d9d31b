import { router } from 'expo-router';

import { goBack } from '@/components/ui';

/** What a locked screen says. Upgrade repeats the title as the reason that it opened. */
export const LOCKED_FEATURES = {
  explore: {
    title: 'Explore needs the full version',
    message: 'Your free Quests are used up. One purchase unlocks Explore for good.',
  },
  hikes: {
    title: 'Hike recording needs the full version',
    message: 'Track your route, distance and climb, keep a Hike History and share Hike Cards.',
  },
  saved: {
    title: 'Saved Quests need the full version',
    message: 'Keep routes and stops for later, and open them without a connection.',
  },
  completed: {
    title: 'Quest History needs the full version',
    message: 'Quests that you complete are kept, and appear here once you unlock it.',
  },
};

export type LockedFeature = keyof typeof LOCKED_FEATURES;

let afterPurchase = goBack;

/** After a purchase Upgrade goes back, or does `onUnlocked` instead. */
export function openUpgrade(feature?: LockedFeature, onUnlocked = goBack): void {
  afterPurchase = onUnlocked;
  router.navigate(feature ? `/upgrade?for=${feature}` : '/upgrade');
}

export const leaveAfterPurchase = () => afterPurchase();
