import type { Page } from '@playwright/test';

import { distanceM, METRES_PER_DEGREE, METRES_PER_MILE } from '@/lib/geo/point';
import { bundledGuide } from '@/lib/places/atlas/guide';
import { osmNode } from '@/testing/standIn';

import { button, expect, launch, test, text } from './support/app';
import { dragMap, drawn, groundAt, ringCentre, screenPoint, tapPin } from './support/map';
import { planAtlasDrive, searchFor, startPlainsStandIn, startQuest } from './support/quest';

const MOAB = { lat: 38.573, lon: -109.55 };
const RANGE_DEGREES = (15 * METRES_PER_MILE) / METRES_PER_DEGREE;

const at = ({ lat, lon }) => ({
  permissions: ['geolocation'],
  geolocation: { latitude: lat, longitude: lon },
});
const heading = (page: Page, name: string | RegExp) => page.getByRole('heading', { name });
const rows = (page: Page) => button(page, /^(?!Recommended).*, ([\d.]+ mi [NESW]+|Here)\b/);

/** As the list has them from the top; it reuses its rows, so the page has them in any order. */
const rowNames = (page: Page) =>
  rows(page).evaluateAll((all) =>
    all
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map(({ ariaLabel }) => ariaLabel!.split(',')[0]),
  );

/** The top and bottom of the map that shows between the search box and the tray. */
async function visibleMap(page: Page) {
  const box = (await button(page, 'Explore around me').boundingBox())!;
  const grip = (await button(page, 'Show more of the list').boundingBox())!;
  return { top: box.y + box.height, bottom: grip.y + grip.height - 16 };
}

test('acceptance 3: with no free starts left, Explore shows the upgrade prompt', async ({ page }) => {
  await launch(page, '/explore', { freeQuestStartsUsed: 5 });
  await expect(text(page, 'Explore needs the full version')).toBeVisible();
  await button(page, 'Upgrade').click();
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
  await searchFor(page, 'Scott City, KS');
  await button(page, 'Explore around Scott City').first().click();
  await expect(page.getByRole('textbox', { name: 'Search places' })).toHaveValue('');
  await expect(heading(page, '1 nearby')).toBeVisible();
  await expect(button(page, /^Lake Scott State Park, .*2\d min drive.*13\.3 mi N/)).toBeVisible();
  await expect(heading(page, 'Beyond 15 mi')).toBeVisible();
  await expect(button(page, /^Monument Rocks, .*22\.6 mi N/)).toBeVisible();
});

test.describe('in Moab, with no server', () => {
  test.use(at(MOAB));

  test('the ring fills the map, rows and pins agree, and the map leads the search', async ({ page }) => {
    await launch(page, '/explore');
    await expect(button(page, /^Slickrock Trail, .*\d min drive.*1\.7 mi E/)).toBeInViewport({ ratio: 1 });
    await expect(button(page, /^Recommended: /).first()).toBeInViewport({ ratio: 1 });
    await expect(button(page, /^Morning Glory/)).toBeInViewport({ ratio: 1 });
    await expect(text(page, 'Built-in atlas')).toHaveText('Built-in atlas');
    const { top, bottom } = await visibleMap(page);
    const edgeAt = async (north: number) => (await screenPoint(page, { ...MOAB, lat: MOAB.lat + north })).y;
    await expect.poll(() => edgeAt(RANGE_DEGREES)).toBeCloseTo(top + 8, -1);
    await expect.poll(() => edgeAt(-RANGE_DEGREES)).toBeCloseTo(bottom - 8, -1);

    await button(page, 'Sort: Nearest').click();
    await page.getByRole('radio', { name: 'Best first' }).click();
    await expect.poll(async () => (await rowNames(page))[0]).toBe('Arches National Park');
    await tapPin(page, 'Dead Horse Point State Park');
    await expect(button(page, /^Dead Horse Point State Park,/)).toBeInViewport();

    await page.getByRole('checkbox', { name: /^Trails/ }).click();
    const trails = ['Devils Garden Trail', 'Park Avenue Trail', 'Porcupine Rim Trail', 'Slickrock Trail'];
    await expect.poll(async () => (await rowNames(page)).slice(0, 4).sort()).toEqual(trails);
    await expect(heading(page, '4 nearby')).toBeVisible();
    await expect.poll(() => drawn(page, 'dots')).toEqual(expect.arrayContaining(trails));
    expect(await drawn(page, 'dots')).not.toContain('Corona Arch');

    await dragMap(page, 60, 40);
    const inView = await groundAt(page, { x: 195, y: (top + bottom) / 2 });
    await button(page, 'Search this area').click();
    await expect(text(page, 'Around the chosen spot')).toBeVisible();
    await expect.poll(async () => distanceM((await ringCentre(page))!, inView)).toBeLessThan(500);
    const label = (await button(page, /^Slickrock Trail,/).getAttribute('aria-label'))!;
    const pin = bundledGuide.all().find(({ name }) => name === 'Slickrock Trail')!;
    expect(Number(/([\d.]+) mi SE/.exec(label)![1])).toBeCloseTo(distanceM(inView, pin) / METRES_PER_MILE, 0);

    await searchFor(page, 'Asheville');
    const town = () => screenPoint(page, { lat: 35.6, lon: -82.55 });
    await expect.poll(async () => (await town()).x).toBeLessThan(390);
    await expect.poll(async () => (await town()).y).toBeLessThan(bottom);
  });

  test('a place joins the active Quest, measured against its route', async ({ page }) => {
    await launch(page, '/');
    await planAtlasDrive(page);
    await startQuest(page);
    await page.goto('/explore');
    await button(page, 'Add Slickrock Trail to Quest').click();
    await expect(button(page, /^Slickrock Trail, .*1\.7 mi E.*1\.\d mi off your route/)).toBeVisible();
    await button(page, 'Added Slickrock Trail to Quest').click();
    await button(page, 'Undo').click();
    await expect(button(page, 'Added Slickrock Trail to Quest')).toBeVisible();
  });
});

test.describe('with a place server', () => {
  test.use(at({ lat: 44, lon: -120.9 }));

  test('its places join the list, and a failed widening shows however far the list is scrolled', async ({
    page,
    openedLinks,
  }) => {
    let isDown = false;
    const elements = Array.from({ length: 30 }, (_, step) =>
      osmNode(step + 1, 44.01 + step / 100, -120.9, { waterway: 'waterfall', name: `Falls ${step + 1}` }),
    );
    const standIn = await startPlainsStandIn({ elements, fault: () => (isDown ? 'drop' : null) });
    try {
      await launch(page, '/explore', { ownServers: standIn.servers });
      await expect(page.getByRole('checkbox', { name: 'Waterfalls, 21' })).toBeVisible();
      await expect(heading(page, /^\d+ nearby/)).toBeVisible();
      await expect(text(page, '© OpenStreetMap contributors')).toBeVisible();
      await button(page, 'Directions to Falls 1').last().click();
      await expect.poll(() => openedLinks).toEqual([expect.stringContaining('44.010000,-120.900000')]);

      const first = button(page, /^Falls 1, .*0\.7 mi N/);
      async function scrollDown() {
        await first.hover();
        await page.mouse.wheel(0, 600);
        await expect(first).not.toBeInViewport();
      }
      await scrollDown();
      isDown = true;
      await page.getByRole('radio', { name: '25 mi' }).click();
      await expect(text(page, 'This list is complete only to 15 mi.')).toBeVisible();
      await expect(first).toBeInViewport();
      await scrollDown();
      await expect(text(page, 'No connection — try again')).toBeInViewport();
      await expect(heading(page, /^\d+ so far/)).toBeVisible();
      // The search tries again by itself before it gives up.
      await expect(page.getByRole('progressbar', { name: 'Finding places' })).toBeHidden();

      isDown = false;
      await button(page, 'Retry').click();
      await expect(page.getByRole('checkbox', { name: 'Waterfalls, 30' })).toBeVisible();
      await expect(text(page, 'No connection — try again')).toBeHidden();
    } finally {
      await standIn.close();
    }
  });
});

test('until its tab is chosen, Explore asks for no position and takes no keyboard focus', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: MOAB.lat, longitude: MOAB.lon });
  let asked = 0;
  await page.exposeFunction('onLocate', () => void asked++);
  await page.addInitScript(() => {
    for (const name of ['getCurrentPosition', 'watchPosition']) {
      const locate = navigator.geolocation[name].bind(navigator.geolocation);
      navigator.geolocation[name] = (...args) => (window.onLocate(), locate(...args));
    }
  });
  await launch(page, '/');
  await expect(page.locator('[aria-label="Explore around me"]')).toBeAttached();
  await button(page, /^Import a route/).focus();
  await page.keyboard.press('Tab');
  await expect(page.getByRole('tab', { name: 'Quest' })).toBeFocused();
  expect(asked).toBe(0);

  await page.getByRole('tab', { name: 'Explore' }).click();
  await expect(heading(page, /^\d+ nearby/)).toBeVisible();
  expect(asked).toBeGreaterThan(0);
});
