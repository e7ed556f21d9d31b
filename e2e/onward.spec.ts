import type { Position } from '@/lib/geo/point';
import { osmNode, osmWay } from '@/testing/standIn';

import { button, expect, launch, test, text } from './support/app';
import { seriousFindings } from './support/axe';
import {
  discoveryRows,
  openQuest,
  planAtlasDrive,
  routeCards,
  startPlainsStandIn,
  startQuest,
} from './support/quest';

test('another route and other categories cost no start, and the stop stays', async ({ page }) => {
  await launch(page, '/');
  await planAtlasDrive(page);
  await startQuest(page);
  await button(page, /^Add /).first().click();
  await button(page, 'Route: Route 1').click();
  const second = page.getByRole('radio', { name: /^Route 2/ });
  const miles = /, (\d+) mi/.exec((await second.getAttribute('aria-label')) ?? '')?.[1];
  await second.click();
  await expect(page.getByRole('radio', { name: new RegExp(`^Last, Miles \\d+–${miles}\\s`) })).toBeVisible();
  await button(page, 'What to look for').click();
  await page.getByRole('dialog').getByRole('checkbox', { name: 'Parks' }).click();
  await button(page, 'Done').click();
  await expect(button(page, 'More categories')).toBeAttached();
  await expect(page.getByRole('checkbox', { name: /^Parks/ })).toHaveCount(0);
  await expect(discoveryRows(page).first()).toBeVisible();
  await expect(button(page, 'Open the Quest, 1 stop')).toBeVisible();
  await expect(text(page, '4 of 5 free Quests left')).toBeVisible();
});

test('a place leads to what shares its detour, and Navigate keeps the chosen road', async ({
  page,
  openedLinks,
}) => {
  await launch(page, '/');
  await planAtlasDrive(page);
  await routeCards(page).last().click();
  await startQuest(page);
  await button(page, 'Find by name').click();
  await page.getByRole('textbox').fill('Dead Horse Point State');
  await button(page, /^Dead Horse Point State Park/).click();
  await expect(text(page, /^About \d.* of extra driving$/)).toBeVisible();
  const other = button(page, /, Utah$/)
    .filter({ hasText: 'from here' })
    .first();
  const [name] = (await other.getAttribute('aria-label'))!.split(',');
  await other.click();
  await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'Dead Horse Point State Park' })).toBeVisible();
  expect(await seriousFindings(page)).toEqual([]);
  await button(page, 'Add').click();
  await button(page, 'Back').click();

  await openQuest(page);
  await button(page, /^Navigate to Dead Horse/)
    .first()
    .click();
  await expect.poll(() => openedLinks).toHaveLength(1);
  // As when the link is ready too long after the tap, which a browser blocks without a word.
  const activation = await page.evaluateHandle(() => {
    const value = { isActive: false };
    Object.defineProperty(navigator, 'userActivation', { value });
    return value;
  });
  await button(page, 'Fastest way there').click();
  await expect(text(page, 'Directions are ready')).toBeVisible();
  expect(openedLinks).toHaveLength(1);
  await activation.evaluate((value) => (value.isActive = true));
  await button(page, 'Open directions').click();
  await expect.poll(() => openedLinks).toHaveLength(2);
  const [held, fastest] = openedLinks.map((link) => Object.fromEntries(new URL(link).searchParams));
  expect(held).toEqual({ ...fastest, waypoints: expect.stringMatching(/^3[89]\.\d{6},-10\d\.\d{6}/) });
  expect(fastest).toEqual({
    api: '1',
    destination: expect.stringMatching(/^38\.4\d+,-109\.7/),
    travelmode: 'driving',
  });
});

test.describe('around a position', () => {
  test.use({ permissions: ['geolocation'], geolocation: { latitude: 44, longitude: -120.9 } });

  test('a park that the user stands in never gives away their position', async ({
    page,
    context,
    openedLinks,
  }) => {
    await context.grantPermissions(['geolocation', 'clipboard-read', 'clipboard-write']);
    const outline: Position[] = [
      [-121.6, 43.5],
      [-120, 43.5],
      [-120, 44.9],
      [-121.6, 44.9],
      [-121.6, 43.5],
    ];
    const standIn = await startPlainsStandIn({
      elements: [osmWay(1, outline, { boundary: 'national_park', name: 'Vast Park' })],
    });
    await launch(page, '/explore', { ownServers: standIn.servers });
    await button(page, /^Vast Park/).click();
    await expect(button(page, /^Copy Coordinates/)).toContainText('44.20000, -120.80000');
    await button(page, 'Directions').click();
    await expect.poll(() => openedLinks).toEqual([expect.stringContaining('=44.200000,-120.800000&')]);
    await button(page, 'Share').click();
    await expect(text(page, 'Link copied')).toBeVisible();
    expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(/=44\.200000,-120\.800000$/);
    await standIn.close();
  });

  test('10,000 places mount only a screenful of rows', async ({ page }) => {
    const elements = Array.from({ length: 10_000 }, (_, n) =>
      osmNode(n + 1, 43.9 + (n % 100) / 500, -121 + Math.floor(n / 100) / 500, {
        leisure: 'park',
        name: `Park ${n}`,
      }),
    );
    const standIn = await startPlainsStandIn({ elements });
    await launch(page, '/explore', { ownServers: standIn.servers });
    await expect(page.getByRole('checkbox', { name: /^Parks, 10,?00\d$/ })).toBeVisible();
    const rows = button(page, /^Directions to /);
    await rows.first().hover();
    await page.mouse.wheel(0, 200_000);
    await expect(button(page, 'Directions to Park 5050')).toBeHidden();
    expect(await rows.count()).toBeLessThan(60);

    // A list under another screen draws no more rows, and is found as it was left.
    const row = button(page, /^Park \d+, /).first();
    const [opened] = (await row.getAttribute('aria-label'))!.split(',');
    await row.click();
    await expect(text(page, 'Before you go')).toBeVisible();
    expect(await page.locator('[aria-label^="Directions to Park"]').count()).toBeLessThan(60);
    await page.goBack();
    await expect(button(page, new RegExp(`^${opened},`))).toBeInViewport();
    await standIn.close();
  });
});
