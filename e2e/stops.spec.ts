import type { Page } from '@playwright/test';

import { osmNode } from '@/testing/standIn';

import { button, expect, launch, test, text } from './support/app';
import { expectAccessibleDialog } from './support/axe';
import { openQuest, planDrive, planAtlasDrive, startPlainsStandIn, startQuest } from './support/quest';

/** A drag is picked up and settled by animations, which leave nothing in the page to wait for. */
const HOLD_MS = 600;

async function openQuestWithTwoStops(page: Page, isUnlocked = false) {
  await launch(page, '/', { isUnlocked });
  await planAtlasDrive(page);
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

test('a dragged order survives a restart, and a removal can be undone', async ({ page, openedLinks }) => {
  await openQuestWithTwoStops(page);
  const name = await stopName(page, 1);
  await drag(page, page.getByTestId(`Drag ${name}`), 0, 170);
  await expect.poll(() => stopName(page, 2)).toBe(name);
  await page.reload();
  await expect.poll(() => stopName(page, 2)).toBe(name);
  await button(page, 'Sort by route').click();
  await expect.poll(() => stopName(page, 1)).toBe(name);

  // A mouse swipe ends with a click on whatever it began on, which must press nothing.
  await drag(page, button(page, `Navigate to ${await stopName(page, 2)}`), -60, 0);
  await drag(page, button(page, /^Stop 1,/), -140, 0);
  await button(page, `Remove ${name}`).click();
  await expect(button(page, /^Stop 2,/)).toBeHidden();
  await button(page, 'Undo').click();
  await expect.poll(() => stopName(page, 1)).toBe(name);
  expect(openedLinks).toEqual([]);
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
  await expect(field).toHaveValue('Denver → Moab');
  await field.fill(' ');
  await button(page, 'Save').click();
  await expect(text(page, 'Enter a name.')).toBeVisible();
  await expectAccessibleDialog(page, 'Name this Quest');
  await field.fill('Gorge weekend');
  await button(page, 'Save').click();
  await button(page, 'Complete').click();
  await button(page, 'Complete Quest').click();
  await expect(page).toHaveURL(/history/);
  await expect(text(page, 'Gorge weekend')).toBeVisible();
});

test('"Save it first" keeps the active Quest and its stops when another starts', async ({ page }) => {
  await openQuestWithTwoStops(page, true);
  await page.goto('/');
  await button(page, /^Big Sur Coast/).click();
  await button(page, 'Start Quest').click();
  await expectAccessibleDialog(page, 'Replace your active Quest?');
  await button(page, 'Save it first').click();
  await expect(button(page, 'Open the Quest, 0 stops')).toBeEnabled();
  await page.goto('/saved');
  await expect(button(page, /^Denver → Moab.*2 stops/)).toBeVisible();
});

test('odd names stay text up to the maps app, which takes a long Quest in legs or says that it did not open', async ({
  page,
  openedLinks,
}) => {
  const names = [
    `Devil's "Punch" & Bowl`,
    '<img src=x onerror=alert(1)>',
    '🌊 Falls &destination=0,0',
    'شلال النور',
  ];
  const [from, to] = ['<b>Westerby</b> 🏔️', 'תל אביב'];
  const standIn = await startPlainsStandIn({
    searchResults: [
      { name: `Olde Way ${from}`, lat: 44, lon: -121 },
      { name: to, lat: 44, lon: -119 },
    ],
    elements: names.map((name, index) =>
      osmNode(index + 1, 44.01, -120.5 + index / 4, { waterway: 'waterfall', name }),
    ),
  });
  await page.setViewportSize({ width: 390, height: 1300 });
  await launch(page, '/', { ownServers: standIn.servers });
  await planDrive(page, 'Olde Way', to);
  await startQuest(page);
  for (const name of names) await button(page, `Add ${name}`).click();
  await openQuest(page);
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(`Olde Way ${from} → \u2068${to}\u2069`);
  await expect(button(page, /^Stop \d/)).toContainText(names);
  await expect(page.locator('b, img[src=x]')).toHaveCount(0);

  await button(page, 'Navigate all').click();
  await expectAccessibleDialog(page, 'Navigate in legs');
  await expect(button(page, /^Leg \d/)).toContainText([names[3]!, to]);
  await button(page, /^Leg 1/).click();
  const waypoints = ['-120.500000', '-120.250000', '-120.000000']
    .map((lon) => `44.010000,${lon}`)
    .join('%7C');
  await expect
    .poll(() => openedLinks)
    .toEqual([
      `https://www.google.com/maps/dir/?api=1&destination=44.010000,-119.750000&waypoints=${waypoints}&travelmode=driving`,
    ]);

  await page.evaluate(() => {
    window.open = () => {
      throw new Error('Nothing opens this link');
    };
  });
  await button(page, `Navigate to ${to}`).click();
  await expectAccessibleDialog(page, 'No maps app opened');
  await button(page, 'Close').click();

  await button(page, 'Search for a stop').click();
  await page.getByRole('textbox', { name: 'Place name' }).fill('Old');
  await button(page, 'Search for “Old”').click();
  const match = page.getByRole('dialog').getByRole('button', { name: from });
  await expect(match).toBeVisible();
  await expectAccessibleDialog(page, 'Search for a stop');
  await match.click();
  await expect(button(page, /^Stop 1,/)).toContainText(from);
  await standIn.close();
});
