import type { Page } from '@playwright/test';

import formatOne from '@/lib/quest/format1.fixture.json';

import { button, expect, launch, test, text } from './support/app';
import { openQuest, planAtlasDrive, startQuest } from './support/quest';

const CREATED_AT = 1.79e12;

async function launchWithQuests(page: Page, path: string, count: number, extra: Record<string, string> = {}) {
  const records = Array.from({ length: count }, (_, index) => {
    const value = {
      ...formatOne['quest/id-1'].value,
      status: 'saved',
      id: `q${index}`,
      name: `Trip ${index + 1}`,
      createdAt: CREATED_AT + index,
    };
    return [`quest/${value.id}`, JSON.stringify({ format: 1, value })] as const;
  });
  await launch(page, '/about', { isUnlocked: true, freeQuestStartsUsed: 3 });
  // This launch must have read the storage before it is filled.
  await expect(page.getByRole('heading', { name: 'About' })).toBeVisible();
  await page.evaluate(
    (entries) => entries.forEach(([key, value]) => localStorage.setItem(key, value)),
    [...records, ...Object.entries(extra)],
  );
  await page.goto(path);
}

test('500 saved Quests list beside a damaged one, and deleting asks first', async ({ page }) => {
  await launchWithQuests(page, '/saved', 500, { 'quest/damaged': '{"format":1,"val' });
  await expect(text(page, 'Some saved data could not be opened')).toBeVisible();
  await button(page, /^Trip 500, .*50\smi/).click({ delay: 900 });
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(text(page, 'Trip 500')).toHaveCount(0);
  await page.reload();
  await expect(text(page, 'Trip 499')).toBeVisible();
  await expect(text(page, 'Trip 500')).toHaveCount(0);

  await button(page, 'OK').click();
  await expect(text(page, 'Some saved data could not be opened')).toHaveCount(0);
  await page.reload();
  await expect(text(page, 'Trip 499')).toBeVisible();
  await expect(text(page, 'Some saved data could not be opened')).toHaveCount(0);
});

test('a Quest that has lost its route opens again with its stops', async ({ page }) => {
  await launch(page, '/');
  await planAtlasDrive(page);
  await startQuest(page);
  const add = button(page, /^Add /).first();
  const navigate = (await add.getAttribute('aria-label'))!.replace('Add', 'Navigate to');
  await add.click();
  await openQuest(page);
  await expect(button(page, navigate)).toBeVisible();
  await page.evaluate(() => {
    for (const key of Object.keys(localStorage)) if (key.endsWith('/route-0')) localStorage.setItem(key, '{');
  });
  await page.reload();
  await button(page, 'Find the route again').click();
  await expect(button(page, navigate)).toBeVisible();
  await expect(text(page, /35\d\smi/)).toBeVisible();
});

test('a screen that fails to draw offers a way back and a retry, and loses nothing', async ({ page }) => {
  await launchWithQuests(page, '/', 1);
  await expect(button(page, /^Saved/)).toBeVisible();
  // The list shows the day that the Quest was made. The Planner, which must go on working, shows today's.
  const mend = await page.evaluateHandle((createdAt) => {
    const { getMonth } = Date.prototype;
    Reflect.set(Date.prototype, 'getMonth', function (this: Date) {
      if (this.getTime() === createdAt) throw new Error('No month');
      return getMonth.call(this);
    });
    return () => Reflect.set(Date.prototype, 'getMonth', getMonth);
  }, CREATED_AT);
  await button(page, /^Saved/).click();
  await expect(text(page, 'This screen could not be shown')).toBeVisible();
  await button(page, 'Go back').click();
  await button(page, /^Saved/).click();
  await mend.evaluate((restore) => restore());
  await button(page, 'Try again').click();
  await expect(button(page, /^Trip 1, .*1\sstop/)).toBeVisible();
});

test('a failed save is shown until a retry stores it', async ({ page }) => {
  await launch(page, '/settings');
  const mend = await page.evaluateHandle(() => {
    const { setItem } = Storage.prototype;
    Reflect.deleteProperty(Storage.prototype, 'setItem');
    return () => Reflect.set(Storage.prototype, 'setItem', setItem);
  });
  await page.getByRole('radio', { name: 'km / m' }).click();
  await expect(text(page, 'Your latest changes are not saved')).toBeVisible();
  await mend.evaluate((restore) => restore());
  await button(page, 'Retry').click();
  await expect(text(page, 'Your latest changes are not saved')).toHaveCount(0);
  await page.reload();
  await expect(page.getByRole('radio', { name: 'km / m' })).toBeChecked();
});

test('units reach the lists, and Delete all data keeps only the unlock and the count', async ({ page }) => {
  await launchWithQuests(page, '/settings', 1);
  await page.getByRole('radio', { name: 'km / m' }).click();
  await page.goto('/saved');
  await expect(text(page, '80 km')).toBeVisible();

  await page.goto('/settings');
  await button(page, /^Delete all data/).click();
  await button(page, 'Delete everything').click();
  await expect(text(page, 'Your data is deleted')).toBeInViewport();
  await page.goto('/saved');
  await expect(text(page, 'No saved Quests yet')).toBeVisible();
  expect(await page.evaluate(() => localStorage.getItem('appState'))).toContain('"freeQuestStartsUsed":3');
});

test('Map data refuses an address that is not secure, and asks before typed text is lost', async ({
  page,
}) => {
  await launch(page, '/settings');
  await button(page, /^Map data/).click();
  await page.getByRole('textbox', { name: /^Routes/ }).fill('routes');
  await button(page, 'Save').click();
  await expect(text(page, 'Enter an address that starts with https://').first()).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(button(page, 'Map data, Built-in atlas')).toBeVisible();
});
