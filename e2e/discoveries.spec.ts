import type { Page } from '@playwright/test';

import { osmNode, type StandIn, type StandInOptions } from '@/testing/standIn';

import { button, expect, launch, test, text } from './support/app';
import { expectAccessibleDialog } from './support/axe';
import { drawn } from './support/map';
import {
  discoveryRows,
  openQuest,
  planAtlasDrive,
  planPlainsDrive,
  routeCards,
  startPlainsStandIn,
  startQuest,
} from './support/quest';

let standIn: StandIn | undefined;
test.afterEach(() => standIn?.close());

/** An invented drive of 77 miles in the far north, where the guide has nothing and every place is the server's. */
const startNorthernStandIn = (options: Partial<StandInOptions>) =>
  startPlainsStandIn({
    searchResults: [
      { name: 'Westerby', lat: 56, lon: -121 },
      { name: 'Easterby', lat: 56, lon: -119 },
    ],
    elements: [osmNode(1, 56.01, -120.9, { waterway: 'waterfall', name: 'Early Falls' })],
    ...options,
  });

const strip = (page: Page) => page.getByRole('slider', { name: /^Places along the drive/ });
const picks = (page: Page) => button(page, /^Recommended:/);
const countHeading = (page: Page) => page.getByRole('heading', { name: /^\d+ places?$/ });
const rowNames = async (page: Page) =>
  (await discoveryRows(page).evaluateAll((rows) => rows.map((row) => row.ariaLabel!.split(',')[0]!))).sort();

async function wholeInView(page: Page) {
  const { y: barTop } = (await strip(page).boundingBox())!;
  const bottoms = await discoveryRows(page).evaluateAll((rows) =>
    rows.map((row) => row.getBoundingClientRect().bottom),
  );
  return bottoms.filter((bottom) => bottom <= barTop).length;
}

test('with no server, Denver to Moab leads with picks and places, and each filter is a tap away', async ({
  page,
}) => {
  await launch(page, '/');
  await planAtlasDrive(page);
  await startQuest(page);
  await expect(picks(page).first()).toHaveAccessibleName(/Arches National Park, Park, Worth a trip/);
  await expect(discoveryRows(page).first()).toHaveAccessibleName(/(On the way|\+\d+ min).*0\.0 mi off route/);
  await expect(button(page, 'Route: Route 1')).toBeInViewport({ ratio: 1 });
  expect(parseInt(await countHeading(page).innerText())).toBeGreaterThanOrEqual(60);
  expect(await wholeInView(page)).toBeGreaterThanOrEqual(4);
  await page.setViewportSize({ width: 375, height: 667 });
  await expect.poll(() => wholeInView(page)).toBe(2);
  await page.setViewportSize({ width: 390, height: 844 });

  const waterfalls = page.getByRole('checkbox', { name: /^Waterfalls/ });
  await waterfalls.click();
  await expect(button(page, /^Booth Falls, Waterfall, .*\+\d+ min, 200 ft/)).toBeVisible();
  await expect(button(page, /^[^,]+, (?!Waterfall).*along route/)).toHaveCount(0);
  const pins = async () =>
    [...new Set([...(await drawn(page, 'places')), ...(await drawn(page, 'dots'))])].sort();
  await expect.poll(pins).toEqual(await rowNames(page));
  await waterfalls.click();

  await button(page, 'State: All states').click();
  await page.getByRole('radio', { name: /^Utah/ }).click();
  await expect(discoveryRows(page).filter({ hasNotText: 'Utah' })).toHaveCount(0);
  await button(page, 'Find by name').click();
  await page.getByRole('textbox', { name: 'Name or kind of place' }).fill(' DÉLICATE  ar');
  await expect(discoveryRows(page).last()).toHaveAccessibleName(
    /^Delicate Arch, Landmark, Worth a trip, \+[\d hmin]+, Hike/,
  );
  await button(page, 'Add Delicate Arch').click();
  await button(page, 'Cancel').click();
  await button(page, 'Clear filters').click();

  // A new range starts the list from its top.
  await strip(page).press('ArrowRight');
  await expect(picks(page).first()).not.toBeInViewport();
  await button(page, 'Distance from the route: 15 mi').click();
  await page.getByRole('radio', { name: '5 mi', exact: true }).click();
  await expect(picks(page).first()).toBeInViewport();

  await openQuest(page);
  await button(page, 'Add stops').click();
  await expect(countHeading(page)).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'Save Quest')).toBeVisible();
});

test('a search that fails says so above the guide’s places, however far the list is scrolled', async ({
  page,
}) => {
  standIn = await startPlainsStandIn({ fault: ({ service }) => (service === 'overpass' ? 'drop' : null) });
  await launch(page, '/', {
    ownServers: { overpassUrl: standIn.servers.overpassUrl, contact: standIn.servers.contact },
  });
  await planAtlasDrive(page);
  await startQuest(page);
  await button(page, 'Distance from the route: 15 mi').click();
  await page.getByRole('radio', { name: '25 mi' }).click();
  for (let step = 0; step < 10; step++) await strip(page).press('ArrowRight');
  await expect(text(page, 'No connection — try again')).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'Retry')).toBeInViewport({ ratio: 1 });
  await expect(discoveryRows(page).filter({ hasText: 'Utah' }).first()).toBeAttached();
});

test('a gap is named and retried, touched rows hold still, and a place opens in plain words', async ({
  page,
}) => {
  let isDown = true;
  let answering = Promise.resolve();
  let answer: () => void = () => undefined;
  standIn = await startNorthernStandIn({
    elements: [
      osmNode(1, 56.02, -120.9, {
        waterway: 'waterfall',
        name: 'Early Falls',
        height: "620'",
        dog: 'leashed',
      }),
      osmNode(2, 56.005, -120.8, { natural: 'water', water: 'lake', name: 'Roadside Lake' }),
    ],
    // The first answer holds the highlights; the lake comes with the chunks after it.
    async fault({ service }, index) {
      if (service !== 'overpass' || index === 0) return null;
      await answering;
      return isDown ? 'drop' : null;
    },
  });
  await launch(page, '/', { ownServers: standIn.servers });
  await planPlainsDrive(page);
  await expect(routeCards(page).first()).toHaveAccessibleName(/waterfall|Early Falls/);
  await button(page, 'Start Quest').click();
  await expect(text(page, 'Miles 0–77 not searched')).toBeVisible();
  await expect(discoveryRows(page)).toHaveText([/Early Falls/]);

  isDown = false;
  answering = new Promise((resolve) => (answer = resolve));
  await button(page, 'Retry').click();
  await button(page, 'Add Early Falls').click();
  answer();
  await expect(button(page, 'Show 1 new place')).toBeVisible();
  await expect(discoveryRows(page)).toHaveText([/Early Falls/]);
  await button(page, 'Show 1 new place').click();
  await expect(discoveryRows(page)).toHaveCount(2);

  await page.getByRole('radio', { name: /^Last/ }).click();
  await expect(text(page, 'Your filters hide everything')).toBeVisible();
  await button(page, 'Show all').click();

  await button(page, /^Early Falls/).click();
  await expect(text(page, '620 ft high')).toBeVisible();
  await expect(text(page, 'On a leash')).toBeVisible();
});

test('a stopped search costs no start, and resumes', async ({ page }) => {
  let answer: () => void = () => undefined;
  const answering = new Promise<null>((resolve) => (answer = () => resolve(null)));
  standIn = await startNorthernStandIn({
    fault: ({ service }) => (service === 'overpass' ? answering : null),
  });
  await launch(page, '/', { ownServers: standIn.servers });
  await planPlainsDrive(page);
  await button(page, 'Start Quest').click();
  await button(page, 'Stop searching').click();
  await expect(text(page, 'Miles 0–77 not searched')).toBeVisible();
  await expect(text(page, '5 of 5 free Quests left')).toBeVisible();
  answer();
  await button(page, 'Resume').click();
  await expect(page.getByRole('heading', { name: '1 place' })).toBeVisible();
  await expect(text(page, '4 of 5 free Quests left')).toBeVisible();
});

test('"Nothing found" offers a wider range, which finds the place', async ({ page }) => {
  standIn = await startNorthernStandIn({
    elements: [osmNode(1, 56.3, -120, { waterway: 'waterfall', name: 'Far Falls' })],
  });
  await launch(page, '/', { ownServers: standIn.servers });
  await planPlainsDrive(page);
  await button(page, 'Start Quest').click();
  await expect(text(page, 'Nothing found within 15 mi')).toBeVisible();
  await button(page, 'Widen to 25 mi').click();
  await expect(discoveryRows(page)).toHaveText([/Far Falls/]);
});

test('on a small phone a whole row shows, the menus are accessible, and keys move along the strip', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  standIn = await startPlainsStandIn();
  await launch(page, '/', { ownServers: standIn.servers });
  await planPlainsDrive(page);
  await startQuest(page);
  await expect(strip(page)).toHaveAccessibleName('Places along the drive: Oregon');
  await expect.poll(() => wholeInView(page)).toBeGreaterThanOrEqual(1);
  await button(page, 'Worth the stop').click();
  await expect(picks(page).first()).toBeVisible();
  await button(page, 'Hide the picks').click();

  await button(page, 'What to look for').click();
  await expectAccessibleDialog(page, 'What to look for');
  await button(page, 'Done').click();
  await button(page, 'Part of the route: Whole drive').click();
  await expectAccessibleDialog(page, 'Part of the route');
  await page.getByRole('radio', { name: /^Last third, Miles 66–99/ }).click();
  await expect(button(page, /^Late Falls/)).toBeVisible();
  await expect(button(page, /^Early Falls/)).toBeHidden();
  expect(await wholeInView(page)).toBeGreaterThanOrEqual(1);
  await button(page, 'Clear filters').click();

  for (let step = 0; step < 5; step++) await strip(page).press('ArrowRight');
  await expect(strip(page)).toHaveAttribute('aria-valuetext', 'mile 50, Oregon');
  await expect(button(page, /^Halfway Overlook/)).toBeInViewport({ ratio: 1 });
});
