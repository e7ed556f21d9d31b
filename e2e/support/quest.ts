import type { Page } from '@playwright/test';

import { osmNode, startStandIn, type StandInOptions } from '@/testing/standIn';

import { button, expect } from './app';

/** An invented drive of 99 miles due east, with a place in each third and one 10 miles off the road. */
export const startPlainsStandIn = (options: Partial<StandInOptions> = {}) =>
  startStandIn({
    searchResults: [
      { name: 'Westerby', state: 'Oregon', lat: 44, lon: -121 },
      { name: 'Easterby', state: 'Oregon', lat: 44, lon: -119 },
    ],
    elements: [
      osmNode(1, 44.01, -120.9, { waterway: 'waterfall', name: 'Early Falls' }),
      osmNode(2, 44.03, -120, { tourism: 'viewpoint', name: 'Halfway Overlook' }),
      osmNode(3, 44.05, -119.2, { waterway: 'waterfall', name: 'Late Falls' }),
      osmNode(4, 44.145, -120.95, { waterway: 'waterfall', name: 'Distant Falls' }),
    ],
    stateAt: () => 'Oregon',
    ...options,
  });

export async function searchFor(page: Page, name: string) {
  const box = page.getByRole('textbox', { name: 'Search places' });
  await box.fill(name);
  await box.press('Enter');
}

/** Opens the picker with a button, and takes its first match. */
export async function pickPlace(page: Page, opener: string | RegExp, name: string) {
  await button(page, opener).click();
  await searchFor(page, name);
  await button(page, new RegExp(`^${name},`))
    .first()
    .click();
}

export async function planDrive(page: Page, from: string, to: string) {
  await pickPlace(page, /^Start:/, from);
  await pickPlace(page, /^Destination:/, to);
  await button(page, 'Find routes').click();
}

/** Not those that are shown early, and cannot be chosen yet. */
export const routeCards = (page: Page) =>
  page.getByRole('radiogroup', { name: 'Routes' }).getByRole('radio', { disabled: false });

export const fastestMiles = async (page: Page) =>
  Number(/, (\d+) mi/.exec((await routeCards(page).first().getAttribute('aria-label')) ?? '')?.[1]);

export const planPlainsDrive = (page: Page) => planDrive(page, 'Westerby', 'Easterby');

/** Denver to Moab on the built-in roads, which ends on Route Choice. */
export const planAtlasDrive = (page: Page) => button(page, /^Rockies to Red Rock/).click();

export const discoveryRows = (page: Page) => button(page, /off route.*along route/);

export async function startQuest(page: Page) {
  await button(page, 'Start Quest').click();
  await expect(discoveryRows(page).first()).toBeVisible();
  await expect(button(page, 'Stop searching')).toBeHidden();
  // Places found after the first rows may wait behind this, so that rows never move under a thumb.
  const showNew = button(page, /^Show \d+ new place/);
  if (await showNew.isVisible()) await showNew.click();
}

export const openQuest = (page: Page) => button(page, /^Open the Quest/).click();
