import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { button, doubleTap, expect, launch, test, text } from './support/app';

const DEGREES_PER_METRE = 1 / 111_195;
const figure = (page: Page, name: string | RegExp) =>
  page.getByRole('group', { name }).filter({ visible: true });

/** Starts a hike. The browser stamps fixes with the real time, so the walker's stamps follow the page's clock. */
async function startHike(page: Page) {
  await page.context().grantPermissions(['geolocation']);
  await page.clock.install();
  await page.addInitScript(() =>
    Object.defineProperty(GeolocationPosition.prototype, 'timestamp', { get: () => Date.now() }),
  );
  const browser = await page.context().newCDPSession(page);
  const place = (northM: number, eastM: number, altitude: number) =>
    browser.send('Emulation.setGeolocationOverride', {
      latitude: 44 + northM * DEGREES_PER_METRE,
      longitude: -120 + eastM * DEGREES_PER_METRE,
      accuracy: 5,
      altitude,
      altitudeAccuracy: 3,
    });
  await launch(page, '/hike', { isUnlocked: true });
  await place(0, 0, 100);
  await button(page, 'Start').click();
  await expect(figure(page, 'Elevation: 328 ft')).toBeVisible();

  /** One minute on the clock, then a fix. */
  return async function walkTo(northM: number, altitude: number, eastM = 0) {
    await page.clock.fastForward(60_000);
    await place(northM, eastM, altitude);
    await expect(figure(page, `Elevation: ${Math.round(altitude / 0.3048)} ft`)).toBeVisible();
  };
}

async function saveHike(page: Page) {
  await button(page, 'Finish').click();
  await button(page, 'Save').click();
  await expect(text(page, 'Hike Summary')).toBeVisible();
}

test('acceptance 8: a pause is not in the elapsed time, and the hike is in Hike History', async ({
  page,
}) => {
  const walkTo = await startHike(page);
  await walkTo(161, 110);
  await button(page, 'Pause').click();
  await expect(text(page, 'Paused')).toBeVisible();
  await page.clock.fastForward(120_000);
  await button(page, 'Resume').click();
  await saveHike(page);
  await expect(figure(page, /^Time: 0:0[12]:/)).toBeVisible();

  await page.getByLabel('Title').fill('Misery Ridge');
  await button(page, 'Back').click();
  await button(page, 'Hike History').click();
  await expect(button(page, /^Misery Ridge, .* 0\.10\smi\s· 33\sft\sgain/)).toBeVisible();

  await page.reload();
  await button(page, /^Misery Ridge/).click({ delay: 900 });
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(text(page, 'Record your first hike')).toBeVisible();
});

test('acceptance 9: a climb from 100 m to 160 m with jitter gains 60 m', async ({ page }) => {
  const walkTo = await startHike(page);
  for (let step = 1; step <= 12; step++) await walkTo(step * 50, 100 + step * 5 + (step % 2 ? 1 : -1));
  await saveHike(page);
  // 59 m, 159 m and 100 m.
  for (const name of ['Gain: 194 ft', 'High: 522 ft', 'Low: 328 ft'])
    await expect(figure(page, name)).toBeVisible();
  await expect(page.getByRole('img', { name: 'Elevation from 328 ft to 522 ft' })).toBeVisible();
});

test('acceptance 10: distance grows and the hike saves with no connection', async ({ page, context }) => {
  const walkTo = await startHike(page);
  await context.setOffline(true);
  await walkTo(161, 105);
  await expect(figure(page, 'Distance: 0.10 mi')).toBeVisible();
  await walkTo(322, 110);
  await saveHike(page);
  await expect(figure(page, 'Distance: 0.20 mi')).toBeVisible();
});

test('acceptance 12: sharing a card hands over a PNG of its distance and gain', async ({
  page,
}, testInfo) => {
  const walkTo = await startHike(page);
  await walkTo(161, 110);
  await walkTo(161, 120, 224);
  await saveHike(page);
  await button(page, 'Create Hike Card').click();
  await page.getByRole('radio', { name: 'Sand' }).click();
  await expect(page.getByTestId('hike-card')).toContainText(/0\.20 miDistance.*66 ftGain/);

  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Share').click()]);
  await download.saveAs(testInfo.outputPath('card.png'));
  const png = await readFile(testInfo.outputPath('card.png'));
  expect(png.toString('latin1', 1, 4)).toBe('PNG');
  // A blank card compresses to far less.
  expect(png.length).toBeGreaterThan(8000);
});

test('a hike outlives the app, and discarding asks first', async ({ page }) => {
  const walkTo = await startHike(page);
  await walkTo(161, 110);
  await page.goto('/');
  await expect(text(page, 'Your hike was interrupted')).toBeVisible();
  await expect(figure(page, 'Distance: 0.10 mi')).toBeVisible();
  await expect(button(page, 'Resume')).toBeVisible();

  await button(page, 'Finish').click();
  await button(page, 'Discard').click();
  await button(page, 'Discard hike').click();
  await expect(button(page, 'Start')).toBeVisible();
});

test('a double tap acts once, and never answers the question that it opens', async ({ page }) => {
  await startHike(page);
  await doubleTap(button(page, 'Pause'));
  await expect(text(page, 'Paused')).toBeVisible();
  await doubleTap(button(page, 'Resume'));
  await expect(button(page, 'Pause')).toBeVisible();
  await button(page, 'Finish').click();
  await doubleTap(button(page, 'Discard'));
  await expect(text(page, 'Discard this hike?')).toBeVisible();
  await button(page, 'Discard hike').press('Enter');
  await expect(button(page, 'Start')).toBeVisible();
});

test('the clock stops under "Save hike?", and the paused hike is offered at launch', async ({ page }) => {
  const walkTo = await startHike(page);
  await button(page, 'Finish').click();
  await button(page, 'Keep recording').click();
  await expect(button(page, 'Pause')).toBeVisible();
  await walkTo(161, 110);
  await button(page, 'Finish').click();
  await page.clock.fastForward(600_000);
  await page.goto('/');
  await expect(button(page, 'Resume')).toBeVisible();
  await saveHike(page);
  await expect(figure(page, /^Time: 0:0[12]:/)).toBeVisible();
});

test('a title backspaced to nothing stays as it was, and names the exported track', async ({ page }) => {
  const walkTo = await startHike(page);
  await walkTo(161, 110);
  await saveHike(page);
  const title = page.getByLabel('Title');
  await title.fill('Ridge');
  await title.blur();
  await title.press('End');
  while (await title.inputValue()) await title.press('Backspace');
  await expect(text(page, 'Give the hike a title.')).toBeVisible();
  await page.reload();

  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Export GPX').click()]);
  expect(download.suggestedFilename()).toBe('Ridge.gpx');
  expect(await readFile(await download.path(), 'utf8')).toContain(
    '<trkpt lat="44.0014479" lon="-120.0000000">',
  );
});

test('a locked user sees the upgrade instead of the recorder', async ({ page }) => {
  await launch(page, '/hike');
  await expect(button(page, 'Upgrade')).toBeVisible();
  await expect(button(page, 'Start')).toHaveCount(0);
});

test('denied location is explained, with a way to the settings', async ({ page, context }) => {
  await context.grantPermissions([]);
  await launch(page, '/hike', { isUnlocked: true });
  await button(page, 'Start').click();
  await expect(text(page, 'Allow location to record a hike')).toBeVisible();
  await expect(button(page, 'Open settings')).toBeVisible();
});
