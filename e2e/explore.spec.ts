import { button, expect, launch, test, text } from './support/app';
import { searchFor, startPlainsStandIn } from './support/quest';

test('acceptance 3: with no free starts left, Explore shows the upgrade prompt', async ({ page }) => {
  await launch(page, '/explore', { freeQuestStartsUsed: 5 });
  await expect(text(page, 'Explore needs the full version')).toBeVisible();
  await button(page, 'See the full version').click();
  await expect(button(page, 'Restore purchase')).toBeVisible();
});

test('acceptance 11: denied location is explained with a settings link, and search still works', async ({
  page,
  context,
}) => {
  await context.grantPermissions([]);
  await launch(page, '/explore');
  await expect(text(page, 'Explore needs your location')).toBeVisible();
  await expect(button(page, 'Open settings')).toBeVisible();

  await searchFor(page, '95, 10');
  await expect(text(page, 'Check the coordinates')).toBeVisible();
  await searchFor(page, 'Multnomah Falls');
  await button(page, 'Explore around Multnomah Falls').click();
  await expect(button(page, 'Directions to Wahkeena Falls')).toBeVisible();
  await expect(button(page, /^Multnomah Falls, .*Here/)).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Search places' })).toHaveValue('');
});

test('other servers clear what the former ones listed', async ({ page }) => {
  const standIn = await startPlainsStandIn();
  try {
    await launch(page, '/explore', { ownServers: standIn.servers });
    await searchFor(page, 'Westerby');
    await button(page, 'Explore around Westerby').click();
    await expect(button(page, 'Directions to Early Falls')).toBeVisible();
    await page.getByRole('tab', { name: 'Settings' }).click();
    await button(page, /^Map data/).click();
    await page.getByRole('textbox', { name: 'Contact' }).fill('other@example.org');
    await button(page, 'Save').click();
    await page.getByRole('tab', { name: 'Explore' }).click();
    await expect(page.getByRole('heading', { name: 'Explore' })).toBeVisible();
    await expect(button(page, 'Directions to Early Falls')).toHaveCount(0);
  } finally {
    await standIn.close();
  }
});

test.describe('with a position', () => {
  test.use({ permissions: ['geolocation'], geolocation: { latitude: 44, longitude: -120.9 } });

  test('lists places nearest first, gives directions, and keeps what it holds when offline', async ({
    page,
    openedLinks,
  }) => {
    let isDown = false;
    const standIn = await startPlainsStandIn({ fault: () => (isDown ? 'drop' : null) });
    try {
      await launch(page, '/explore', { ownServers: standIn.servers });
      await expect(text(page, /^[\d.]+ mi [NESW]+$/)).toHaveText(['0.7 mi N', '10.3 mi N']);
      await expect(page.getByRole('checkbox', { name: 'Waterfalls, 2' })).toBeChecked();
      await button(page, 'Directions to Early Falls').click();
      await expect.poll(() => openedLinks).toEqual([expect.stringContaining('44.010000,-120.900000')]);

      isDown = true;
      await page.getByRole('radio', { name: '25 mi' }).click();
      await expect(text(page, 'No connection — try again')).toBeVisible();
      await expect(text(page, /These places were found .* ago/)).toBeVisible();
      await button(page, /^Early Falls/).click();
      await expect(page.getByRole('heading', { name: 'Early Falls' })).toBeVisible();
    } finally {
      await standIn.close();
    }
  });
});
