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

/** From the Planner to a place's page, through every filter. Each tour calls `visit` on each of its screens. */
export async function tourDiscoveries(page: Page, visit: Visit) {
  await launch(page, '/');
  await follow(page, visit, [
    [/^Start date/, 'Next month', 'start date'],
    ['Cancel', 'Find routes', 'planner'],
  ]);
  await planAtlasDrive(page);
  await expect(button(page, 'Start Quest')).toBeEnabled();
  await visit('routes');
  await startQuest(page);
  await expect(button(page, /^Recommended:/).first()).toBeVisible();
  await button(page, /^Add /).first().click();
  await visit('discoveries');
  await follow(page, visit, [
    [/^State/, 'Cancel', 'state filter'],
    ['Cancel', /^Route/],
    [/^Route/, 'Cancel', 'route switch'],
    ['Cancel', 'What to look for'],
    ['What to look for', 'Done', 'categories'],
    ['Done', 'Find by name'],
    ['Find by name', 'Cancel', 'name filter'],
    ['Cancel', 'Find by name'],
  ]);
  await discoveryRows(page).first().click();
  await expect(text(page, 'Before you go')).toBeVisible();
  await visit('place');
}

/** Fills a Quest, parts it into days and completes it. */
export async function tourQuest(page: Page, visit: Visit) {
  await launch(page, '/', { isUnlocked: true });
  await planAtlasDrive(page);
  await startQuest(page);
  await openQuest(page);
  await follow(page, visit, [
    ['Spare time', /^Add \d+ stops/, 'spare time'],
    [/^Add \d+ stops/, 'Undo', 'quest'],
    [/^Stop 1,/, 'Done', 'stop dialog'],
    ['Done', 'Departure time'],
    ['Departure time', 'Show times', 'departure'],
  ]);
  await expect(text(page, /^Added \d+ stops/)).toBeHidden();
  await follow(page, visit, [
    ['Show times', 'Split into days'],
    ['Split into days', /^Plan \d days/, 'split into days'],
    [/^Plan \d days/, 'Navigate today', 'days'],
    [/^Change the night/, 'Cancel', 'night'],
    ['Cancel', 'Share'],
    ['Share', 'Share GPX file', 'share'],
    ['Close', 'Complete'],
    ['Complete', 'Complete Quest'],
    ['Complete Quest', /^Denver → Moab/, 'history'],
    [/^Denver → Moab/, 'Plan again', 'completed quest'],
  ]);
}

export async function tourExplore(page: Page, visit: Visit) {
  await launch(page, '/explore');
  await expect(button(page, 'Use my location')).toBeVisible();
  await visit('explore with no position');
  await searchFor(page, 'Multnomah Falls');
  await expect(button(page, 'Explore around Multnomah Falls')).toBeVisible();
  await visit('search results');
  await follow(page, visit, [['Explore around Multnomah Falls', 'Directions to Wahkeena Falls', 'explore']]);

  await page.goto('/pick?field=start');
  await page.getByRole('textbox').fill('Portl');
  await expect(button(page, /^Portland,/).first()).toBeVisible();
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
