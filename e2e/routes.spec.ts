import type { Page } from '@playwright/test';

import { button, expect, launch, test, text } from './support/app';
import {
  discoveryRows,
  openQuest,
  pickPlace,
  planAtlasDrive,
  planDrive,
  planPlainsDrive,
  routeCards,
  startPlainsStandIn,
  startQuest,
} from './support/quest';

const SHORT_OF_EASTERBY = [
  [-121, 44],
  [-119.1125, 44],
];

const fastestMiles = async (page: Page) =>
  Number(/, (\d+) mi/.exec((await routeCards(page).first().getAttribute('aria-label')) ?? '')?.[1]);

async function startIn(page: Page, month: string) {
  await button(page, /^Start date:/).click();
  const day = page.getByRole('radio', { name: `${month} 15` });
  do await button(page, 'Next month').click();
  while (!(await day.isVisible()));
  await day.click();
}

test('with no server and no signal, Denver to Moab leads to real places in two states', async ({
  page,
  openedLinks,
}) => {
  const hosts = new Set<string>();
  page.on('request', (request) => hosts.add(new URL(request.url()).hostname || '127.0.0.1'));
  await page.goto('/');
  await button(page, 'I understand').click();
  await planDrive(page, 'Denver', 'Moab');
  await expect(routeCards(page).first()).toContainText('I-70');
  expect(Math.abs((await fastestMiles(page)) - 354)).toBeLessThanOrEqual(4);
  await startQuest(page);
  //STATES
  await button(page, 'Add Arches National Park').click();
  await openQuest(page);
  await button(page, 'Navigate to Arches National Park').click();
  await expect.poll(() => openedLinks).toHaveLength(1);
  const destination = new URL(openedLinks[0]!).searchParams.get('destination')!.split(',').map(Number);
  expect(destination).toEqual([expect.closeTo(38.62, 1), expect.closeTo(-109.62, 1)]);
  expect([...hosts]).toEqual(['127.0.0.1']);
});

test('vias and a round trip change the routes and reach the Quest, and a failed via changes nothing', async ({
  page,
}) => {
  await launch(page, '/');
  await planAtlasDrive(page);
  await pickPlace(page, 'Go via…', 'Durango');
  await expect.poll(() => fastestMiles(page)).toBeGreaterThan(480);
  const viaDurango = await fastestMiles(page);

  await pickPlace(page, 'Go via…', 'Honolulu');
  await expect(text(page, 'Honolulu was not added')).toBeInViewport();
  await expect(text(page, /^Denver → Moab, via Durango$/)).toBeVisible();
  expect(await fastestMiles(page)).toBe(viaDurango);

  await page.getByRole('checkbox', { name: 'Round trip' }).click();
  await expect.poll(() => fastestMiles(page)).toBeGreaterThan(viaDurango + 345);
  const loopMiles = await fastestMiles(page);
  await startQuest(page);
  await page.goto('/');
  await expect(button(page, new RegExp(`^Continue Denver.*Moab.*${loopMiles} mi`))).toBeVisible();
});

test('the start date decides whether a route crosses Tioga Pass', async ({ page }) => {
  await launch(page, '/');
  await startIn(page, 'July');
  await planDrive(page, 'San Francisco', 'Mammoth Lakes');
  expect(await fastestMiles(page)).toBeLessThan(270);
  await startIn(page, 'February');
  await expect(text(page, 'Tioga Road is usually closed November to May')).toBeInViewport();
  expect(await fastestMiles(page)).toBeGreaterThan(290);
});

test('an island has no driving route, and a way on', async ({ page }) => {
  await launch(page, '/');
  await planDrive(page, 'Denver', 'Honolulu');
  await expect(text(page, 'No driving route')).toBeVisible();
  await expect(button(page, /^(Retry|Start Quest)$/)).toBeHidden();
  await pickPlace(page, 'Change destination', 'Boulder');
  await expect(button(page, 'Start Quest')).toBeEnabled();
  expect(await fastestMiles(page)).toBeLessThan(35);
});

test('the atlas stands in for a failed route server, and failed highlights have their own Retry', async ({
  page,
}) => {
  const down = new Set(['osrm', 'overpass']);
  const standIn = await startPlainsStandIn({
    routes: [SHORT_OF_EASTERBY],
    fault: ({ service }) => (down.has(service) ? 'drop' : null),
  });
  await launch(page, '/', { ownServers: standIn.servers });
  await planPlainsDrive(page);
  await expect(text(page, 'No connection — try again')).toBeVisible();
  await expect(text(page, 'These routes are from the built-in atlas')).toBeVisible();
  expect(await fastestMiles(page)).toBeGreaterThan(100);

  down.delete('osrm');
  await button(page, 'Retry').click();
  await expect.poll(() => fastestMiles(page)).toBe(94);
  await expect(text(page, 'The road ends 5.6 mi from your destination')).toBeVisible();
  await expect(text(page, 'Only one route was found')).toBeVisible();
  await expect(text(page, 'More places may lie along these routes')).toBeVisible();

  down.clear();
  await button(page, 'Retry').click();
  await expect(page.getByRole('radio', { name: /3 waterfalls/ })).toBeChecked();
  await expect(button(page, 'Retry')).toBeHidden();
  await standIn.close();
});
