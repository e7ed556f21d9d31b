import type { Page } from '@playwright/test';

import { button, expect, launch, test, text } from './support/app';

const searchBox = (page: Page) => page.getByRole('textbox', { name: 'Search places' });

async function pick(page: Page, field: string, typed: string, row: RegExp) {
  await button(page, new RegExp(`^${field}(:|$)`)).click();
  await searchBox(page).fill(typed);
  await button(page, row).click();
}

test.beforeEach(({ page }) => launch(page, '/'));

test('the same place twice says why it cannot be routed, until it is a round trip', async ({ page }) => {
  await pick(page, 'Start', 'portland or', /^Portland, City.*Oregon/);
  await pick(page, 'Destination', '', /^Portland, City.*Oregon/);
  await expect(text(page, 'The start and the destination are the same place.')).toBeVisible();
  await expect(button(page, 'Find routes')).toBeDisabled();
  await pick(page, 'Add a via', 'boise', /^Boise, City.*Idaho/);
  await expect(button(page, 'Find routes')).toBeEnabled();
});

test('pasted coordinates are taken, impossible ones are refused, and the ends swap', async ({ page }) => {
  await button(page, /^Destination:/).click();
  await searchBox(page).fill('95, 10');
  await expect(page.getByRole('alert')).toContainText(/latitude/i);
  await searchBox(page).fill(`44°30'N 120°15'W`);
  await button(page, /Coordinates/).click();
  await button(page, 'Swap start and destination').click();
  await expect(button(page, 'Start: 44.5000, -120.2500')).toBeVisible();
});

test('the last category refuses to turn off', async ({ page }) => {
  const categories = page.getByRole('group', { name: 'Categories' });
  const pills = categories.getByRole('checkbox', { checked: true });
  await expect(pills).toHaveCount(7);
  for (const pill of await categories.getByRole('checkbox').all()) await pill.click();
  await expect(pills).toHaveCount(1);
  await expect(text(page, 'Keep at least one category on.')).toBeVisible();
});

test('typed places still work when location is denied', async ({ page, context }) => {
  await context.grantPermissions([]);
  await button(page, /^Start:/).click();
  await button(page, /^Current location/).click();
  await expect(text(page, 'Location is not allowed')).toBeVisible();
  await searchBox(page).fill('espanola');
  await button(page, /^Española.*New Mexico/).click();
  await expect(button(page, 'Start: Española')).toBeVisible();
});

test.describe('with location allowed', () => {
  test.use({ permissions: ['geolocation'], geolocation: { latitude: 45.52, longitude: -122.68 } });

  test('the drive starts where the phone is when Find routes is pressed', async ({ page, context }) => {
    await pick(page, 'Destination', 'boise', /^Boise, City.*Idaho/);
    await button(page, /^Start:/).click();
    await button(page, /^Current location/).click();
    await expect(button(page, 'Start: Current location')).toBeVisible();
    await context.setGeolocation({ latitude: 43.614, longitude: -116.203 });
    await button(page, 'Find routes').click();
    await expect(text(page, 'The start and the destination are the same place.')).toBeVisible();

    await context.setGeolocation({ latitude: 45.52, longitude: -122.68 });
    await button(page, /^Start:/).click();
    await button(page, /^Current location/).click();
    await button(page, 'Find routes').click();
    await expect(button(page, 'Start Quest')).toBeVisible();
  });
});

test('Cancel leaves the picker and changes nothing', async ({ page }) => {
  await button(page, /^Start:/).click();
  await searchBox(page).fill('boise');
  await button(page, 'Cancel').click();
  await expect(button(page, 'Start: Where from?')).toBeVisible();
});

test('the theme follows the system, also while the window is resized', async ({ page }) => {
  const title = page.getByRole('heading', { name: 'Plan a Quest' });
  for (const [colorScheme, width, ink] of [
    ['dark', 820, 'rgb(247, 248, 246)'],
    ['light', 320, 'rgb(17, 20, 18)'],
  ] as const) {
    await expect(title).toBeVisible();
    await Promise.all([page.setViewportSize({ width, height: 700 }), page.emulateMedia({ colorScheme })]);
    await expect(title).toHaveCSS('color', ink);
  }
});
