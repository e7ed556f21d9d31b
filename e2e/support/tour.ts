import type { Page } from '@playwright/test';

import { button, expect, launch, text } from './app';
import { discoveryRows, openQuest, searchFor, startQuest } from './quest';

/** Walks through the main screens on the sample, and calls `visit` on each. */
export async function tour(page: Page, visit: (screen: string) => Promise<void>) {
  await launch(page, '/', { isUnlocked: true });
  await button(page, /^Portland.*Boise$/).click();
  await visit('planner');
  await button(page, 'Find routes').click();
  await expect(button(page, 'Start Quest')).toBeEnabled();
  await visit('routes');
  await startQuest(page);
  await button(page, /^Add /).first().click();
  await button(page, /^Add /).first().click();
  await visit('discoveries');
  await discoveryRows(page).first().click();
  await expect(text(page, 'Before you go')).toBeVisible();
  await visit('place');
  await page.goBack();
  await openQuest(page);
  await expect(page).toHaveURL(/quest\/[^/]+$/);
  await visit('quest');

  await page.goto('/explore');
  await searchFor(page, 'Multnomah Falls');
  await button(page, 'Explore around Multnomah Falls').click();
  await expect(button(page, 'Directions to Wahkeena Falls')).toBeVisible();
  await visit('explore');

  for (const path of ['pick?field=start', 'saved', 'history', 'hike', 'settings', 'upgrade', 'safety']) {
    await page.goto(`/${path}`);
    await expect(page.getByRole('button').first()).toBeVisible();
    await visit(path.replace(/\?.*/, ''));
  }
}
