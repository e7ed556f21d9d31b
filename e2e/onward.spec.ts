import { osmNode } from '@/testing/standIn';

import { button, expect, launch, test, text } from './support/app';
import { discoveryRows, planAtlasDrive, startPlainsStandIn, startQuest } from './support/quest';

test('another route and other categories cost no start, and the stop stays', async ({ page }) => {
  await launch(page, '/');
  await planAtlasDrive(page);
  await startQuest(page);
  await button(page, /^Add /).first().click();
  await button(page, 'Route: Route 1').click();
  await page.getByRole('radio', { name: /^Route 3/ }).click();
  await expect(page.getByRole('radio', { name: /^All, 450 mi, [1-9]/ })).toBeVisible();
  await button(page, 'What to look for').click();
  await page.getByRole('dialog').getByRole('checkbox', { name: 'Parks' }).click();
  await button(page, 'Done').click();
  await expect(button(page, '6 categories')).toBeVisible();
  await expect(discoveryRows(page).first()).toBeVisible();
  await expect(button(page, 'Open the Quest, 1 stop')).toBeVisible();
  await expect(text(page, '4 of 5 free Quests left')).toBeVisible();
});

test.describe('around a position', () => {
  test.use({ permissions: ['geolocation'], geolocation: { latitude: 44, longitude: -120.9 } });

  test('directions lead to the public lot, and a drive can be planned to the place', async ({
    page,
    openedLinks,
  }) => {
    const standIn = await startPlainsStandIn({
      elements: [
        osmNode(1, 44.01, -120.9, { waterway: 'waterfall', name: 'Early Falls' }),
        osmNode(2, 44.008, -120.9, { amenity: 'parking', name: 'Falls Lot' }),
      ],
    });
    await launch(page, '/explore', { ownServers: standIn.servers });
    await button(page, /^Early Falls/).click();
    await expect(text(page, 'Directions lead to Falls Lot')).toBeVisible();
    await button(page, 'Directions').click();
    await expect.poll(() => openedLinks).toEqual([expect.stringContaining('44.008000,-120.900000')]);
    await button(page, 'Plan a drive here').click();
    await expect(button(page, /^Destination: Early Falls/)).toBeVisible();
    await standIn.close();
  });

  test('10,000 places mount only a screenful of rows, and a pan offers that area', async ({ page }) => {
    const elements = Array.from({ length: 10_000 }, (_, n) =>
      osmNode(n + 1, 43.9 + (n % 100) / 500, -121 + Math.floor(n / 100) / 500, {
        leisure: 'park',
        name: `Park ${n}`,
      }),
    );
    const standIn = await startPlainsStandIn({ elements });
    await launch(page, '/explore', { ownServers: standIn.servers });
    await expect(page.getByRole('checkbox', { name: /^Parks, 10,?000$/ })).toBeVisible();
    const rows = button(page, /^Directions to /);
    await rows.first().hover();
    await page.mouse.wheel(0, 200_000);
    await expect(button(page, 'Directions to Park 5050')).toBeHidden();
    expect(await rows.count()).toBeLessThan(60);

    // A list under another screen draws no more rows, and is found as it was left.
    const row = button(page, /^Park \d+, /).first();
    const opened = await row.getAttribute('aria-label');
    await row.click();
    await expect(text(page, 'Before you go')).toBeVisible();
    expect(await page.locator('[aria-label^="Directions to Park"]').count()).toBeLessThan(60);
    await page.goBack();
    await expect(button(page, opened)).toBeInViewport();

    await page.mouse.move(100, 200);
    await page.mouse.down();
    await page.mouse.move(260, 260, { steps: 8 });
    await page.mouse.up();
    await button(page, 'Search this area').click();
    await expect(text(page, /the middle of the map/)).toBeVisible();
    await standIn.close();
  });
});
