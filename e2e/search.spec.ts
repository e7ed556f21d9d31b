import type { Page } from '@playwright/test';

import { button, expect, launch, test, text } from './support/app';
import { startPlainsStandIn } from './support/quest';

const box = (page: Page) => page.getByRole('textbox', { name: 'Search places' });

async function type(page: Page, field: string, typed: string) {
  await button(page, new RegExp(`^${field}:`)).click();
  await box(page).fill(typed);
}

test('with no server, the picker tells namesakes apart and says what it cannot find or reach', async ({
  page,
}) => {
  await launch(page, '/');
  await type(page, 'Start', 'portland');
  await button(page, /^Portland, City.*Oregon/).click();
  await type(page, 'Destination', '12 Main St, Moab, UT');
  await expect(text(page, 'Addresses need a search server')).toBeVisible();
  await expect(button(page, /^Moab, Town.*Grand County, Utah/)).toBeVisible();
  await box(page).fill('x'.repeat(201));
  await expect(text(page, 'This is too long to search for')).toBeVisible();
  await box(page).fill('paris france');
  await button(page, /^Paris, City.*France/).click();
  await expect(text(page, 'This place is outside the US')).toBeVisible();
  await button(page, 'Choose another place').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await box(page).fill('portland');
  await button(page, /^Portland, City.*Maine/).click();
  await expect(button(page, /^Start: Portland, OR/)).toBeVisible();
  await expect(button(page, /^Destination: Portland, ME/)).toBeVisible();
});

test('the server is asked only on submit, and its late answer never shows under other text', async ({
  page,
}) => {
  const standIn = await startPlainsStandIn();
  let answer!: () => void;
  const mayAnswer = new Promise<void>((resolve) => (answer = resolve));
  const asked: (string | null)[] = [];
  await page.route(/\/search\?/, async (route) => {
    asked.push(new URL(route.request().url()).searchParams.get('q'));
    await mayAnswer;
    await (asked.length < 3 ? route.continue() : route.abort());
  });
  await launch(page, '/', { ownServers: standIn.servers });
  await type(page, 'Start', 'Westerby');
  await button(page, 'Search for “Westerby”').click();
  await expect.poll(() => asked).toEqual(['Westerby']);
  await box(page).fill('Easterby');
  await box(page).press('Enter');
  answer();
  await expect(button(page, /^Easterby,/)).toBeVisible();
  await expect(button(page, /^Westerby,/)).toBeHidden();

  await box(page).fill('Boise');
  await box(page).press('Enter');
  await expect(text(page, 'No connection — try again')).toBeVisible();
  await expect(button(page, /^Boise, City/)).toBeVisible();
  expect(asked).toEqual(['Westerby', 'Easterby', 'Boise']);
  await standIn.close();
});
