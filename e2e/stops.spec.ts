import type { Page } from '@playwright/test';

import { osmNode } from '@/testing/standIn';

import { button, expect, launch, test, text } from './support/app';
import { expectAccessibleDialog } from './support/axe';
import { addByName, shownDrive, stopRows } from './support/itinerary';
import { openQuest, planDrive, planAtlasDrive, startPlainsStandIn, startQuest } from './support/quest';

/** A drag is picked up and settled by animations, which leave nothing in the page to wait for. */
const HOLD_MS = 600;

const [FIRST, SECOND] = ['Vail Pass', 'Hanging Lake'];

async function openQuestWithTwoStops(page: Page, isUnlocked = false) {
  await launch(page, '/', { isUnlocked });
  await planAtlasDrive(page);
  await startQuest(page);
  await addByName(page, SECOND, FIRST);
  await openQuest(page);
  await expect(stopRows(page)).toContainText([FIRST, SECOND]);
}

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

test('a dragged order costs its time, survives a restart and is mended; a removal can be undone', async ({
  page,
  openedLinks,
}) => {
  await openQuestWithTwoStops(page);
  const inOrder = await shownDrive(page);
  await drag(page, page.getByTestId(`Drag ${FIRST}`), 0, 110);
  await expect(stopRows(page)).toContainText([SECOND, FIRST]);
  // The two are 65 miles apart.
  await expect.poll(async () => Math.round(((await shownDrive(page)).miles - inOrder.miles) / 10)).toBe(13);
  await page.reload();
  await expect(stopRows(page)).toContainText([SECOND, FIRST]);
  await expect(text(page, 'This order doubles back')).toBeVisible();
  await button(page, 'Reorder').click();
  await expect(stopRows(page)).toContainText([FIRST, SECOND]);
  await expect.poll(() => shownDrive(page)).toEqual(inOrder);
  await expect(text(page, 'This order doubles back')).toBeHidden();

  // A mouse swipe ends with a click on whatever it began on, which must press nothing.
  await drag(page, button(page, `Navigate to ${SECOND}`), -60, 0);
  await drag(page, button(page, /^Stop 1,/), -140, 0);
  await button(page, `Remove ${FIRST}`).click();
  await expect(stopRows(page)).toHaveCount(1);
  await button(page, 'Undo').click();
  await expect(stopRows(page)).toContainText([FIRST, SECOND]);
  expect(openedLinks).toEqual([]);

  await button(page, 'Add stops').click();
  for (const route of [/^Route 2/, /^Route 1/]) {
    await button(page, /^Route: /).click();
    await page.getByRole('radio', { name: route }).click();
  }
  await button(page, 'Back').click();
  await expect(stopRows(page)).toContainText([FIRST, SECOND]);
  await expect.poll(() => shownDrive(page)).toEqual(inOrder);
});

test('Navigate all leaves out a visited stop, and the completed Quest tells what was done', async ({
  page,
  openedLinks,
}) => {
  await openQuestWithTwoStops(page, true);
  const { miles } = await shownDrive(page);
  await button(page, 'Navigate all').click();
  await button(page, /^Stop 1,/).click();
  await expectAccessibleDialog(page, FIRST);
  await page.getByRole('radio', { name: 'Visited' }).click();
  await button(page, 'Done').click();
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
  await button(page, new RegExp(`^Gorge weekend.*1 stop visited.*${miles} mi`)).click();
  await expect(page.getByRole('group', { name: 'Visited: 1 of 2' })).toBeVisible();
  await expect(page.getByRole('group', { name: `Distance: ${miles} mi` })).toBeVisible();
  await expect(text(page, 'Colorado, Utah')).toBeVisible();
  await expect(button(page, /^(Add stops|Spare time|Complete|Departure time)$/)).toHaveCount(0);
  await button(page, 'Plan again').click();
  await expect(button(page, 'Start Quest')).toBeEnabled();
});

test('"Hike here" names a hike, and "Save it first" keeps the active Quest and its stops when another starts', async ({
  page,
}) => {
  await openQuestWithTwoStops(page, true);
  await button(page, /^Stop 2,/).click();
  await button(page, 'Hike here').click();
  await expect(text(page, SECOND)).toBeVisible();
  await expect(page).toHaveURL(/hike$/);
  await page.goto('/');
  await button(page, /^Big Sur Coast/).click();
  await button(page, 'Start Quest').click();
  await expectAccessibleDialog(page, 'Replace your active Quest?');
  await button(page, 'Save it first').click();
  await expect(button(page, 'Open the Quest, 0 stops')).toBeEnabled();
  await page.goto('/saved');
  await expect(button(page, /^Denver → Moab.*2 stops/)).toBeVisible();
});

test('odd names stay text up to the maps app, which takes a long Quest in parts or says that it did not open', async ({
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
  await planDrive(page, `Olde Way ${from}`, to);
  await startQuest(page);
  for (const name of names) await button(page, `Add ${name}`).last().click();
  await openQuest(page);
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(`Olde Way ${from} → \u2068${to}\u2069`);
  await expect(button(page, /^Stop \d/)).toContainText(names);
  await expect(page.locator('b, img[src=x]')).toHaveCount(0);

  await button(page, 'Navigate all').click();
  await expect(button(page, 'Next part')).toBeVisible();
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
