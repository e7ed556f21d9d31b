import type { Page } from '@playwright/test';

import { button, expect, launch, test, text } from './support/app';

/** A model-written Quest in format 1. Every later version must open it, so it is never edited. */
const FORMAT_1_QUEST = {
  rangeMiles: 15,
  categories: ['waterfall', 'trail'],
  status: 'saved',
  start: { lat: 38.5733, lon: -109.5498, label: 'Moab' },
  destination: { lat: 39.1911, lon: -106.8175, label: 'Aspen' },
  routeCount: 1,
  routeIndex: 0,
  routeDistanceM: 371_800,
  routeDurationS: 13_920,
  outline: '_izlhA~rlgdF_{geC~ywl@_kwzCn`{nI',
  stops: [],
  stateAnswers: {},
  freeStart: null,
  completedAt: null,
};

async function launchWithQuests(page: Page, path: string, count: number, extra: Record<string, string> = {}) {
  const records = Array.from({ length: count }, (_, index) => {
    const value = {
      ...FORMAT_1_QUEST,
      id: `q${index}`,
      name: `Trip ${index + 1}`,
      createdAt: 1.79e12 + index,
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
  await button(page, /^Trip 500, .* 231 mi/).click({ delay: 900 });
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(text(page, 'Trip 500')).toHaveCount(0);
  await page.reload();
  await expect(text(page, 'Trip 499')).toBeVisible();
  await expect(text(page, 'Trip 500')).toHaveCount(0);
});

test('units reach the lists, and Delete all data keeps only the unlock and the count', async ({ page }) => {
  await launchWithQuests(page, '/settings', 1);
  await page.getByRole('radio', { name: 'km / m' }).click();
  await page.goto('/saved');
  await expect(text(page, '372 km')).toBeVisible();

  await page.goto('/settings');
  await button(page, /^Delete all data/).click();
  await button(page, 'Delete everything').click();
  await expect(text(page, 'Your data is deleted.')).toBeVisible();
  await page.goto('/saved');
  await expect(text(page, 'No saved Quests yet')).toBeVisible();
  expect(await page.evaluate(() => localStorage.getItem('appState'))).toContain('"freeQuestStartsUsed":3');
});

test('Map data refuses an address that is not secure', async ({ page }) => {
  await launch(page, '/map-data');
  await page.getByRole('textbox', { name: /^Routes/ }).fill('routes');
  await button(page, 'Save').click();
  await expect(text(page, 'Enter an address that starts with https://').first()).toBeVisible();
});
