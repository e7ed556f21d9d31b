// No server is set and other hosts are refused, so all of this runs on the atlas alone.
import type { Page } from '@playwright/test';
import { sum } from 'd3-array';

import { button, expect, launch, test, text } from './support/app';
import { expectAccessibleDialog, seriousFindings } from './support/axe';
import { driveTo, minutesIn, shownDrive, stopRows } from './support/itinerary';
import { discoveryRows, openQuest, planAtlasDrive, planDrive, startQuest } from './support/quest';

const dayCards = (page: Page) => button(page, /^Day \d+,/);
const labelsOf = (rows: ReturnType<typeof button>) =>
  rows.evaluateAll((elements) => elements.map((element) => element.ariaLabel ?? ''));

async function step(page: Page, name: string, times: number) {
  for (let done = 0; done < times; done++) await button(page, name).click();
}

async function allowLocation(page: Page, latitude: number, longitude: number) {
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude, longitude, accuracy: 5 });
  await page.reload();
}

test('a weekend: spare time, a stay and a note, sunset, two days, and the drive', async ({
  page,
  openedLinks,
}) => {
  await launch(page, '/');
  await planAtlasDrive(page);
  await startQuest(page);
  await openQuest(page);
  const direct = await shownDrive(page);

  await button(page, 'Spare time').click();
  await step(page, 'Time for stops: More', 3);
  await expect(button(page, /^Add \d+ stops/)).toBeEnabled();
  await expectAccessibleDialog(page, 'Spare time');
  await button(page, /^Add \d+ stops/).click();
  await button(page, 'Undo').click();
  await expect(button(page, 'Spare time: 0:00 of 6:00')).toBeVisible();
  await expect.poll(() => shownDrive(page)).toEqual(direct);
  await button(page, /^Spare time/).click();
  await button(page, /^Add \d+ stops/).click();
  await button(page, 'Dismiss').click();
  const usedMinutes = async () => minutesIn(await button(page, /^Spare time/).textContent())[0]!;
  await expect.poll(usedMinutes).toBeGreaterThanOrEqual(0.7 * 360);
  const used = await usedMinutes();
  expect(used).toBeLessThanOrEqual(360);
  const [fifth, bar] = [
    (await stopRows(page).nth(4).boundingBox())!,
    (await button(page, 'Complete').boundingBox())!,
  ];
  expect(fifth.y + fifth.height).toBeLessThan(bar.y - 14);

  await stopRows(page).first().click();
  const stay = page.getByRole('group', { name: /^Stay:/ });
  while ((await stay.getAttribute('aria-label')) !== 'Stay: 0 min')
    await button(page, 'Stay: Shorter').click();
  await page.getByRole('textbox', { name: 'Note' }).fill(' Bring towels ');
  // Leaving with the dialog open keeps the note too.
  await page.goBack();
  await page.goForward();
  await expect(stopRows(page).first()).toContainText(/no stay.*Bring towels/);
  await expect.poll(usedMinutes).toBeLessThan(used);

  // Eleven hours from 4 PM is dark in any month.
  await button(page, 'Departure time').click();
  await step(page, 'Leave at: Later', 16);
  await expectAccessibleDialog(page, 'Departure time');
  await button(page, 'Show times').click();
  await expect(stopRows(page).last()).toContainText(/After sunset at|Before sunrise at/);

  await button(page, 'Split into days').click();
  await button(page, 'Plan 2 days').click();
  await button(page, /^Change the night in/).click();
  await expectAccessibleDialog(page, 'Night 1');
  await page.getByRole('radio', { name: /^Glenwood Springs/ }).click();
  await expect(dayCards(page)).toContainText(['Denver → Glenwood Springs', 'Glenwood Springs → Moab']);
  await button(page, 'Navigate today').click();
  await expect.poll(() => openedLinks[0]).toMatch(/destination=39\.5\d+,-107\.3\d+/);
  await expect(button(page, 'Navigate to next')).toBeHidden();

  await allowLocation(page, 39.739, -104.985);
  await expect(button(page, 'Navigate to next')).toBeVisible();
  await expect(stopRows(page).first()).toContainText(/in \d+ mi.*Bring towels/);
  await expect(text(page, 'Visited or skipped?')).toBeHidden();

  // On I-70 at De Beque, mile 215.
  await driveTo(page, { lat: 39.327, lon: -108.198 }, text(page, 'Visited or skipped?'));
  await expect(dayCards(page).first()).toHaveAttribute('aria-expanded', 'false');
  await expect(text(page, 'In the next hour')).toBeVisible();
  expect(await seriousFindings(page)).toEqual([]);
  await expect(text(page, /^Next: .*in \d+ mi/)).toBeVisible();
  await button(page, 'Navigate to next').click();
  await expect
    .poll(() => Number(/destination=[\d.]+,([-\d.]+)/.exec(openedLinks[1] ?? '')?.[1]))
    .toBeLessThan(-108.198);
  await button(page, /^Skipped /).click();
  await dayCards(page).first().click();
  await expect(stopRows(page).first()).toContainText('Skipped');

  await button(page, 'Add stops').click();
  await expect(page.getByTestId('You on the strip')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Ahead' }).click();
  await expect(discoveryRows(page).nth(3)).toBeInViewport();
  for (const label of await labelsOf(discoveryRows(page))) {
    const [ahead, mile] = [/ in ([\d.]+) mi/, /mile (\d+)/].map((figure) => Number(figure.exec(label)?.[1]));
    expect(Math.abs(mile! - ahead! - 215)).toBeLessThan(6);
  }
  await button(page, 'Back').click();
  await driveTo(page, { lat: 38.573, lon: -109.55 }, text(page, /^Destination\s·\s(You are here|arrive)/));
  await expect(button(page, 'Navigate to next')).toBeHidden();
});

test('a nine-day crossing: days, time zones, a day’s places, and the drive', async ({
  page,
  openedLinks,
}) => {
  await launch(page, '/');
  await planDrive(page, 'San Francisco', 'New York City');
  await startQuest(page);
  await openQuest(page);
  await button(page, 'Spare time').click();
  await step(page, 'Time for stops: More', 7);
  await button(page, /^Add \d+ stops/).click();
  await button(page, 'Dismiss').click();
  await button(page, 'Departure time').click();
  await button(page, 'Show times').click();

  await button(page, 'Split into days').click();
  // Six hours a day makes about nine, by where the towns lie.
  const plan = button(page, /^Plan (8|9|10) days/);
  await expect(plan).toBeEnabled();
  const dayCount = Number(/\d+/.exec((await plan.textContent())!));
  await expectAccessibleDialog(page, 'Split into days');
  await plan.click();
  await expect(dayCards(page).last()).toContainText(new RegExp(`Day${dayCount}.*New York City.* mi`));
  const dayMinutes = (await labelsOf(dayCards(page))).flatMap(minutesIn);
  expect(Math.max(...dayMinutes)).toBeLessThan(6.5 * 60);
  await expect.poll(async () => Math.abs((await shownDrive(page)).minutes - sum(dayMinutes))).toBeLessThan(5);
  for (const card of (await dayCards(page).all()).slice(1)) await card.click();
  await expect(text(page, /^Leave 8:00\sAM/)).toHaveCount(dayCount);
  await expect(text(page, /clocks go forward 1 h/)).toHaveCount(3);

  const secondDayMiles = (await labelsOf(dayCards(page)))
    .slice(0, 2)
    .map((label) => Number(/(\d+) mi/.exec(label)![1]));
  await button(page, 'Add stops').click();
  await button(page, /^Day: /).click();
  const [from, to] = (await page.getByRole('radio', { name: /^Day 2/ }).textContent())!
    .match(/(\d+)–(\d+)/)!
    .slice(1)
    .map(Number);
  expect(to! - from!).toBeGreaterThan(0.7 * secondDayMiles[1]!);
  await page.getByRole('radio', { name: /^Day 2/ }).click();
  await expect(async () => {
    const miles = (await labelsOf(discoveryRows(page))).map((label) => Number(/mile (\d+)/.exec(label)![1]));
    expect([miles.length > 0, miles.filter((mile) => mile < from! || mile > to! + 1)]).toEqual([true, []]);
  }).toPass();
  await button(page, 'Back').click();

  // Along I-80: Battle Mountain, Rawlins, Newton and Stroudsburg.
  await allowLocation(page, 40.635, -116.935);
  const unfolded = (days: string) =>
    page.getByRole('button', { name: new RegExp(`^Day (${days}),`), expanded: true });
  await expect(unfolded('2')).toBeVisible();
  await driveTo(page, { lat: 41.78, lon: -107.24 }, unfolded('3|4'));
  await driveTo(page, { lat: 41.68, lon: -93.0 }, unfolded('5|6|7'));
  await driveTo(page, { lat: 40.985, lon: -75.2 }, unfolded(`${dayCount}`));
  await expect(text(page, 'Visited or skipped?')).toBeVisible();
  await expect(stopRows(page).filter({ hasText: /Visited|Skipped/ })).toHaveCount(0);
  await button(page, 'Navigate today').click();
  await expect.poll(() => openedLinks.length).toBe(1);
  const longitudes = Array.from(openedLinks[0]!.matchAll(/,(-\d+\.\d+)/g), ([, lon]) => Number(lon));
  expect(Math.min(...longitudes)).toBeGreaterThan(-75.3);
});
