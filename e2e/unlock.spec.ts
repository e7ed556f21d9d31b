import type { Page } from '@playwright/test';

import { button, expect, launch, test, text } from './support/app';
import { discoveryRows, planAtlasDrive, startQuest } from './support/quest';

async function startAtlasQuest(page: Page) {
  await planAtlasDrive(page);
  await button(page, 'Start Quest').click();
}

const upgrade = (page: Page) => page.getByRole('heading', { name: 'Upgrade' });

test('after buying, the start that was refused carries on', async ({ page }) => {
  await launch(page, '/', { freeQuestStartsUsed: 5 });
  await startAtlasQuest(page);
  await button(page, 'Buy').click();
  await expect(discoveryRows(page).first()).toBeVisible();
});

test('the last start warns of Explore, asks before it replaces stops, and locks once completed', async ({
  page,
}) => {
  await launch(page, '/', { freeQuestStartsUsed: 3 });
  await planAtlasDrive(page);
  await startQuest(page);
  await button(page, /^Add /).first().click();
  await expect(button(page, 'Open the Quest, 1 stop')).toBeVisible();
  await page.goto('/');
  await planAtlasDrive(page);
  await expect(text(page, 'Explore locks after it')).toBeVisible();
  await button(page, 'Start Quest').click();
  await expect(text(page, 'and its 1 stop will be deleted')).toBeVisible();
  await button(page, 'Replace it').click();
  await button(page, 'Open the Quest, 0 stops').click();
  await button(page, 'Complete').click();
  const link = page.url();
  await button(page, 'Complete Quest').click();
  await expect(button(page, 'Find routes')).toBeVisible();
  await page.goto(link);
  await expect(text(page, 'Quest History needs the full version')).toBeVisible();
});

test('when "Save it first" fails it says so, and the active Quest stays', async ({ page }) => {
  await launch(page, '/', { isUnlocked: true });
  await planAtlasDrive(page);
  await startQuest(page);
  await button(page, /^Add /).first().click();
  await expect(button(page, 'Open the Quest, 1 stop')).toBeVisible();
  await page.goto('/');
  await button(page, /^Big Sur Coast/).click();
  await button(page, 'Start Quest').click();
  const mend = await page.evaluateHandle(() => {
    const { setItem } = Storage.prototype;
    Reflect.deleteProperty(Storage.prototype, 'setItem');
    return () => Reflect.set(Storage.prototype, 'setItem', setItem);
  });
  await button(page, 'Save it first').click();
  await expect(text(page, 'It could not be saved')).toBeVisible();
  await expect(page).toHaveURL(/routes$/);

  await mend.evaluate((restore) => restore());
  await button(page, 'Save it first').click();
  await expect(discoveryRows(page).first()).toBeVisible();
  await page.goto('/saved');
  await expect(button(page, /^Denver → Moab, .*1\sstop/)).toBeVisible();
});

test('after buying, saving a Quest carries on', async ({ page }) => {
  await launch(page, '/');
  await startAtlasQuest(page);
  await button(page, /^Open the Quest/).click();
  await button(page, 'Save Quest').click();
  await expect(upgrade(page)).toBeVisible();

  await button(page, 'Buy').click();
  await page.getByRole('textbox', { name: 'Quest name' }).fill('Spring break');
  await button(page, 'Save').click();
  await expect(text(page, /· Saved$/)).toBeVisible();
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
