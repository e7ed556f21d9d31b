import type { Page } from '@playwright/test';

import { button, expect, launch, test, text } from './support/app';
import { openQuest, planSampleDrive, startQuest } from './support/quest';

/** A drag is picked up and settled by animations, which leave nothing in the page to wait for. */
const HOLD_MS = 600;

async function openQuestWithTwoStops(page: Page, isUnlocked = false) {
  await launch(page, '/', { isUnlocked });
  await planSampleDrive(page);
  await startQuest(page);
  for (const count of ['1 stop', '2 stops']) {
    await button(page, /^Add /).first().click();
    await expect(button(page, `Open the Quest, ${count}`)).toBeVisible();
  }
  await openQuest(page);
  await expect(button(page, /^Stop 2,/)).toBeVisible();
}

const stopName = async (page: Page, number: number) =>
  (await button(page, new RegExp(`^Stop ${number},`)).getAttribute('aria-label'))?.split(', ')[1] ?? '';

async function drag(page: Page, handle: ReturnType<Page['locator']>, right: number, down: number) {
  await handle.hover();
  const box = await handle.boundingBox();
  if (!box) throw new Error('Nothing to drag');
  await page.mouse.down();
  await page.waitForTimeout(HOLD_MS);
  await page.mouse.move(box.x + box.width / 2 + right, box.y + box.height / 2 + down, { steps: 25 });
  await page.waitForTimeout(HOLD_MS);
  await page.mouse.up();
}

test('a dragged order survives a restart, and a removal can be undone', async ({ page }) => {
  await openQuestWithTwoStops(page);
  const name = await stopName(page, 1);
  await drag(page, page.getByTestId(`Drag ${name}`), 0, 170);
  await expect.poll(() => stopName(page, 2)).toBe(name);
  await page.reload();
  await expect.poll(() => stopName(page, 2)).toBe(name);
  await button(page, 'Sort by route').click();
  await expect.poll(() => stopName(page, 1)).toBe(name);

  await drag(page, button(page, /^Stop 1,/), -140, 0);
  await button(page, `Remove ${name}`).click();
  await expect(button(page, /^Stop 2,/)).toBeHidden();
  await button(page, 'Undo').click();
  await expect.poll(() => stopName(page, 1)).toBe(name);
});

test('Navigate all leaves out a visited stop, and the Quest is saved and completed', async ({
  page,
  openedLinks,
}) => {
  await openQuestWithTwoStops(page, true);
  await button(page, 'Navigate all').click();
  await page.getByRole('checkbox', { name: `Visited ${await stopName(page, 1)}` }).click();
  await button(page, 'Navigate all').click();
  await expect.poll(() => openedLinks.map((link) => link.split('%7C').length)).toEqual([2, 1]);

  await button(page, 'Save Quest').click();
  const field = page.getByRole('textbox', { name: 'Quest name' });
  await expect(field).toHaveValue('Portland → Boise');
  await field.fill(' ');
  await button(page, 'Save').click();
  await expect(text(page, 'Enter a name.')).toBeVisible();
  await field.fill('Gorge weekend');
  await button(page, 'Save').click();
  await button(page, 'Complete').click();
  await button(page, 'Complete Quest').click();
  await expect(page).toHaveURL(/history/);
  await expect(text(page, 'Gorge weekend')).toBeVisible();
});
