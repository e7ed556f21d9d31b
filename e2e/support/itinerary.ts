import type { Locator, Page } from '@playwright/test';

import type { LatLon } from '@/lib/geo/point';

import { button, expect, text } from './app';

export const stopRows = (page: Page) => button(page, /^Stop \d+,/);

/** In Discoveries. */
export async function addByName(page: Page, ...names: string[]) {
  await button(page, 'Find by name').click();
  for (const name of names) {
    await page.getByRole('textbox').fill(name);
    await button(page, `Add ${name}`).first().click();
    await expect(button(page, `Added ${name}`).first()).toBeVisible();
  }
}

/** The minutes of each h:mm in the words. */
export const minutesIn = (words: string | null) =>
  Array.from(
    words?.matchAll(/(\d+):(\d\d)/g) ?? [],
    ([, hours, minutes]) => 60 * Number(hours) + Number(minutes),
  );

/** The totals under the Quest's name. */
export async function shownDrive(page: Page) {
  const words = (await text(page, / driving\s·/).textContent()) ?? '';
  return { miles: parseInt(words.replace(',', '')), minutes: minutesIn(words)[0]! };
}

/** Moves the phone until the screen has followed, since the app takes a fix only every few seconds. */
export async function driveTo(page: Page, { lat, lon }: LatLon, shown: Locator) {
  let nudge = 0;
  await expect(async () => {
    await page.context().setGeolocation({ latitude: lat + 1e-6 * nudge++, longitude: lon, accuracy: 5 });
    await expect(shown).toBeVisible({ timeout: 1000 });
  }).toPass({ timeout: 30_000, intervals: [0] });
}
