import type { Page } from '@playwright/test';

import { button, expect, launch, test, text } from './support/app';

async function startSampleQuest(page: Page) {
  await button(page, /→/).first().click();
  await button(page, 'Find routes').click();
  await button(page, 'Start Quest').click();
}

const questKeys = (page: Page) =>
  page.evaluate(() => Object.keys(localStorage).filter((key) => key.startsWith('quest')));
const upgrade = (page: Page) => page.getByRole('heading', { name: 'Upgrade' });

test('acceptance 1: starting a Quest leaves 4 of 5, also after a restart', async ({ page }) => {
  await launch(page, '/');
  await expect(text(page, '5 of 5 free Quests left')).toBeVisible();
  await startSampleQuest(page);
  await expect(text(page, '4 of 5 free Quests left')).toBeVisible();
  await page.goto('/');
  await expect(text(page, '4 of 5 free Quests left')).toBeVisible();
});

test('acceptance 2: with 5 starts used, Start Quest opens Upgrade and creates nothing', async ({ page }) => {
  await launch(page, '/', { freeQuestStartsUsed: 5 });
  await startSampleQuest(page);
  await expect(upgrade(page)).toBeVisible();
  expect(await questKeys(page)).toEqual([]);
});

test('acceptance 3: with 5 starts used, Explore shows the upgrade prompt', async ({ page }) => {
  await launch(page, '/explore', { freeQuestStartsUsed: 5 });
  await expect(text(page, 'Explore needs the full version')).toBeVisible();
});

test('acceptance 7: Save Quest opens Upgrade while locked, and works after buying', async ({ page }) => {
  await launch(page, '/');
  await startSampleQuest(page);
  await expect(text(page, '4 of 5 free Quests left')).toBeVisible();
  await page.goto(page.url().replace('/discoveries', ''));
  await button(page, 'Save Quest').click();
  await expect(upgrade(page)).toBeVisible();

  await button(page, 'Buy').click();
  await button(page, 'Save Quest').click();
  await page.getByRole('textbox', { name: 'Quest name' }).fill('Spring break');
  await button(page, 'Save').click();
  await expect(text(page, 'Saved Quest')).toBeVisible();
  await page.goto('/saved');
  await expect(button(page, /^Spring break, /)).toBeVisible();
});

test('a pending payment and an empty restore leave the app locked', async ({ page }) => {
  await launch(page, '/history');
  await button(page, 'Upgrade').click();
  await page.evaluate(() => sessionStorage.setItem('testPurchase.buy', 'pending'));
  await button(page, 'Buy').click();
  await expect(text(page, 'waiting for approval')).toBeVisible();
  await button(page, 'Restore purchase').click();
  await expect(text(page, 'No previous purchase found')).toBeVisible();
  await button(page, 'Close').click();
  await expect(text(page, 'Quest History needs the full version')).toBeVisible();
});
