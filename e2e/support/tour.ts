import type { Page } from '@playwright/test';

import { button, expect, launch, text } from './app';
import { discoveryRows, openQuest, planAtlasDrive, searchFor, startQuest } from './quest';

type Visit = (screen: string) => Promise<void>;
type Step = [press: string | RegExp, thenShown: string | RegExp, screen?: string];

async function follow(page: Page, visit: Visit, steps: Step[]) {
  for (const [press, thenShown, screen] of steps) {
    await button(page, press).click();
    await expect(button(page, thenShown)).toBeVisible();
    if (screen) await visit(screen);
  }
}

/** Walks through the main screens on the atlas, and calls `visit` on each. */
export async function tour(page: Page, visit: Visit) {
  await launch(page, '/', { isUnlocked: true });
  await follow(page, visit, [
    [/^Start date/, 'Next month', 'start date'],
    ['Cancel', 'Find routes', 'planner'],
  ]);
  await planAtlasDrive(page);
  await expect(button(page, 'Start Quest')).toBeEnabled();
  await visit('routes');
  await startQuest(page);
  await button(page, /^Add /).first().click();
  await button(page, /^Add /).first().click();
  await visit('discoveries');
  await discoveryRows(page).first().click();
  await expect(text(page, 'Before you go')).toBeVisible();
  await visit('place');
  await page.goBack();
  await openQuest(page);
  await expect(page).toHaveURL(/quest\/[^/]+$/);
  await visit('quest');

  await page.goto('/explore');
  await searchFor(page, 'Multnomah Falls');
  await button(page, 'Explore around Multnomah Falls').click();
  await expect(button(page, 'Directions to Wahkeena Falls')).toBeVisible();
  await visit('explore');

  await page.goto('/pick?field=start');
  await expect(page.getByRole('textbox')).toBeVisible();
  await visit('pick');
}

/** Records a hike and visits its screens and dialogs. */
export async function tourHike(page: Page, visit: Visit) {
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: 44, longitude: -120, accuracy: 5 });
  await launch(page, '/hike', { isUnlocked: true });
  await follow(page, visit, [
    ['Start', 'Pause', 'recording'],
    ['Finish', 'Discard', 'save hike dialog'],
    ['Save', 'Create Hike Card', 'hike summary'],
    ['Create Hike Card', 'Share', 'hike card'],
    ['Back', 'Create Hike Card'],
    ['Back', 'Start'],
    ['Hike History', /hike, /, 'hike history'],
  ]);
  await button(page, /hike, /).click({ delay: 900 });
  await expect(button(page, 'Cancel')).toBeVisible();
  await visit('delete hike dialog');
}

/** Visits what a user with no free start left can reach, Settings among it. */
export async function tourLocked(page: Page, visit: Visit) {
  await launch(page, '/saved', { freeQuestStartsUsed: 5 });
  await expect(button(page, 'Upgrade')).toBeVisible();
  await visit('locked list');
  await follow(page, visit, [['Upgrade', 'Buy', 'upgrade']]);
  await page.goto('/explore');
  await expect(button(page, 'Upgrade')).toBeVisible();
  await visit('locked explore');
  await page.getByRole('tab', { name: 'Settings' }).click();
  await follow(page, visit, [
    [/^Delete all data/, 'Delete everything', 'delete all dialog'],
    ['Cancel', /^About/, 'settings'],
    [/^About/, /^Fix the map/, 'about'],
    ['Back', /^Safety notice/],
    [/^Safety notice/, 'I understand', 'safety'],
    ['I understand', /^Map data/],
    [/^Map data/, 'Try the public servers', 'map data'],
    ['Try the public servers', 'Accept the policies', 'public servers dialog'],
    ['Cancel', 'Try the public servers'],
  ]);
  await page.getByRole('textbox', { name: /^Routes/ }).fill('x');
  await follow(page, visit, [
    ['Save', 'Back', 'map data with errors'],
    ['Back', 'Keep editing', 'discard changes dialog'],
  ]);
}
