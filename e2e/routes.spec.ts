import type { Page } from '@playwright/test';

import { button, expect, launch, test, text } from './support/app';
import { drawn } from './support/map';
import {
  fastestMiles,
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

async function startIn(page: Page, month: string) {
  await button(page, /^Start date:/).click();
  const day = page.getByRole('radio', { name: `${month} 15` });
  do await button(page, 'Next month').click();
  while (!(await day.isVisible()));
  await day.click();
}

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

test('the scenic card says why, and the map shows the times and the best places of the chosen route', async ({
  page,
}) => {
  await launch(page, '/');
  await planDrive(page, 'San Francisco', 'Los Angeles');
  const scenic = routeCards(page).filter({ hasText: /\+\d:\d\d\s· \d+ mi of scenic road\s· Big Sur/ });
  await expect(scenic).toContainText(/Bixby Bridge|McWay Falls/);
  const times = (await routeCards(page).allInnerTexts()).map((card) => /\d+:\d\d/.exec(card)![0]);
  await expect.poll(() => drawn(page, 'routeLabels')).toEqual(times.sort());
  expect(await drawn(page, 'dots')).not.toContain('McWay Falls');
  await scenic.click();
  await expect.poll(() => drawn(page, 'dots')).toContain('McWay Falls');
  await page.setViewportSize({ width: 1280, height: 800 });
  await expect(scenic).toBeChecked();
  await expect.poll(() => drawn(page, 'dots')).toContain('McWay Falls');
});

test('an island has no driving route, and a way on', async ({ page }) => {
  await launch(page, '/');
  await planDrive(page, 'Denver', 'Honolulu');
  await expect(text(page, 'No driving route')).toBeVisible();
  await expect(button(page, /^(Retry|Start Quest|Set up routes abroad)$/)).toBeHidden();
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

test('the tray is in its place in the first frame that draws it', async ({ page }) => {
  await launch(page, '/');
  await button(page, 'Find routes').waitFor();
  const firstTop = page.evaluate(
    () =>
      new Promise<number>((resolve) => {
        const findTitle = () =>
          [...document.querySelectorAll('h1')].find(({ textContent }) => textContent === 'Choose a route');
        new MutationObserver((_, observer) => {
          if (!findTitle()) return;
          observer.disconnect();
          // It reports a new element's size just before that frame is painted.
          new ResizeObserver(([{ target }]) => resolve(target.getBoundingClientRect().top)).observe(
            findTitle()!,
          );
        }).observe(document, { subtree: true, childList: true });
      }),
  );
  await planAtlasDrive(page);
  expect(await firstTop).toBeLessThan(page.viewportSize()!.height / 2);
});
