import type { StandIn } from '@/testing/standIn';

import { button, expect, launch, test, text } from './support/app';
import {
  discoveryRows,
  openQuest,
  planPlainsDrive,
  planAtlasDrive,
  routeCards,
  startPlainsStandIn,
  startQuest,
} from './support/quest';

test.describe('on the atlas', () => {
  test('from first launch to Navigate, and the Quest survives a restart', async ({ page, openedLinks }) => {
    await page.goto('/');
    await button(page, 'I understand').click();
    await expect(button(page, 'Find routes')).toBeDisabled();
    await planAtlasDrive(page);

    const routes = routeCards(page);
    await expect(routes).toHaveCount(3);
    await routes.nth(1).click();
    await expect(routes.nth(1)).toBeChecked();
    await startQuest(page);

    const add = button(page, /^Add /).first();
    const name = (await add.getAttribute('aria-label'))!.replace('Add ', '');
    await add.click();
    await openQuest(page);
    await button(page, `Navigate to ${name}`).click();
    await expect.poll(() => openedLinks).toEqual([expect.stringContaining('travelmode=driving')]);

    await page.goto('/');
    await button(page, /^Continue Denver → Moab/).click();
    await expect(button(page, `Navigate to ${name}`)).toBeVisible();
  });

  test('acceptance 1: the first start leaves 4 of 5 free Quests', async ({ page }) => {
    await launch(page, '/');
    await expect(text(page, '5 of 5 free Quests left')).toBeVisible();
    await planAtlasDrive(page);
    await startQuest(page);
    await button(page, 'Back').click();
    await expect(text(page, '4 of 5 free Quests left')).toBeVisible();
  });

  test('acceptance 2: a sixth start opens Upgrade and makes no Quest', async ({ page }) => {
    await launch(page, '/', { freeQuestStartsUsed: 5 });
    await planAtlasDrive(page);
    await button(page, 'Start Quest').click();
    await expect(button(page, 'Restore purchase')).toBeVisible();
    await page.goto('/');
    await expect(text(page, '0 of 5 free Quests left')).toBeVisible();
    await expect(button(page, /^Continue/)).toBeHidden();
  });

  test('acceptance 7: Save Quest opens Upgrade while locked', async ({ page }) => {
    await launch(page, '/');
    await planAtlasDrive(page);
    await startQuest(page);
    await openQuest(page);
    await button(page, 'Save Quest').click();
    await expect(button(page, 'Restore purchase')).toBeVisible();
  });
});

test.describe('on the production code, against a stand-in server', () => {
  // Tall enough for the list to hold every row at once.
  test.use({ viewport: { width: 390, height: 1300 } });

  let standIn: StandIn;
  let isDown: boolean;

  test.beforeEach(async ({ page }) => {
    isDown = false;
    standIn = await startPlainsStandIn({
      fault: ({ service }) => (isDown && service !== 'nominatim' ? 'drop' : null),
    });
    await launch(page, '/', { ownServers: standIn.servers });
  });
  test.afterEach(() => standIn.close());

  test('acceptance 6: Navigate hands the stop to the maps app, also after a restart with no connection', async ({
    page,
    openedLinks,
  }) => {
    await planPlainsDrive(page);
    await startQuest(page);
    await button(page, 'Add Early Falls').click();
    await openQuest(page);
    await button(page, 'Navigate to Early Falls').click();
    const link =
      'https://www.google.com/maps/dir/?api=1&destination=44.010000,-120.900000&travelmode=driving';
    await expect.poll(() => openedLinks).toEqual([link]);

    isDown = true;
    await page.reload();
    await button(page, 'Navigate to Early Falls').click();
    await expect.poll(() => openedLinks).toEqual([link, link]);
  });

  test('acceptance 4: at 5 mi no place is further than 5.0 mi off route', async ({ page }) => {
    await planPlainsDrive(page);
    await startQuest(page);
    await expect(button(page, /^Distant Falls.*10\.\d mi off route/)).toBeVisible();
    await button(page, 'Distance from the route: 15 mi').click();
    await page.getByRole('radio', { name: '5 mi', exact: true }).click();
    await expect(button(page, /^Distant Falls/)).toBeHidden();
    await expect(discoveryRows(page)).toContainText(['Early Falls', 'Halfway Overlook', 'Late Falls']);
    for (const row of await discoveryRows(page).all()) {
      const [, miles] = /([\d.]+) mi off route/.exec((await row.getAttribute('aria-label'))!)!;
      expect(Number(miles)).toBeLessThanOrEqual(5);
    }
  });

  test('acceptance 5: the last segment lists only places past two thirds of the route', async ({ page }) => {
    await planPlainsDrive(page);
    await startQuest(page);
    await expect(discoveryRows(page)).toContainText(['Early Falls', 'Halfway Overlook', 'Late Falls']);
    await page.getByRole('radio', { name: /^Last/ }).click();
    await expect(discoveryRows(page)).toHaveText([/Late Falls.*mile (89|90) along route/]);
  });

  test('a failed request for routes offers Retry and uses no free start', async ({ page }) => {
    isDown = true;
    await planPlainsDrive(page);
    await expect(text(page, 'No connection — try again')).toBeVisible();
    isDown = false;
    await button(page, 'Retry').click();
    await expect(button(page, 'Start Quest')).toBeVisible();
    await button(page, 'Back').click();
    await expect(text(page, '5 of 5 free Quests left')).toBeVisible();
  });
});
