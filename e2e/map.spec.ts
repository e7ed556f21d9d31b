import type { Locator, Page } from '@playwright/test';

import { osmNode, type StandIn } from '@/testing/standIn';

import { button, expect, launch, test } from './support/app';
import { planPlainsDrive, startPlainsStandIn, startQuest } from './support/quest';

let standIn: StandIn;
// The camera then jumps, so a pin is where it will stay as soon as it is drawn.
test.use({ contextOptions: { reducedMotion: 'reduce' } });
test.afterEach(() => standIn.close());

const pin = (page: Page, words: string) =>
  page.locator('.maplibregl-marker').getByText(words, { exact: true }).filter({ visible: true });

async function centreOf(target: Locator) {
  const box = await target.boundingBox();
  if (!box) throw new Error('The pin is not drawn');
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Taps the map a share of the way from A to B, and some points below that line. */
async function tapAlong(page: Page, share: number, below = 0) {
  const [a, b] = [await centreOf(pin(page, 'A')), await centreOf(pin(page, 'B'))];
  await page.mouse.click(a.x + (b.x - a.x) * share, a.y + below);
}

test('a tap on a line chooses its route', async ({ page }) => {
  const through = (lat: number): [number, number][] => [
    [-121, 44],
    [-120, lat],
    [-119, 44],
  ];
  standIn = await startPlainsStandIn({ routes: [through(44), through(43.7)] });
  await launch(page, '/', { ownServers: standIn.servers });
  await planPlainsDrive(page);
  const routes = page.getByRole('radiogroup', { name: 'Routes' }).getByRole('radio');
  await expect(routes.first()).toHaveAccessibleName(/Early Falls/);
  for (const [index, below] of [
    [1, 60],
    [0, 0],
  ] as const) {
    await tapAlong(page, 0.5, below);
    await expect(routes.nth(index)).toBeChecked();
  }
});

test('a pin shows its row and then opens it, and a counted disc zooms in until it parts', async ({
  page,
}) => {
  const falls = (id: number, lon: number, name: string) =>
    osmNode(id, 44.001, lon, { waterway: 'waterfall', name });
  standIn = await startPlainsStandIn({
    elements: [
      falls(1, -120.52, 'Ash Falls'),
      falls(2, -120.51, 'Birch Falls'),
      falls(3, -120.5, 'Cedar Falls'),
      osmNode(4, 44.01, -119.5, { waterway: 'waterfall', name: 'Lone Falls' }),
    ],
  });
  await launch(page, '/', { ownServers: standIn.servers });
  await planPlainsDrive(page);
  await startQuest(page);
  await expect(pin(page, '3')).toBeVisible();

  await tapAlong(page, 0.75);
  await expect(button(page, /^Lone Falls/)).toBeInViewport({ ratio: 1 });
  await expect(page.locator('.maplibregl-marker')).toHaveCount(4);
  // Aside from the first, so that the two are not a double tap.
  await tapAlong(page, 0.75, 10);
  await expect(page.getByRole('heading', { name: 'Lone Falls' })).toBeVisible();
  await page.goBack();
  await expect(pin(page, 'A')).toBeVisible();

  await tapAlong(page, 0.245);
  await expect(pin(page, '3')).toBeHidden();
  await expect(pin(page, 'A')).not.toBeInViewport();
  const zoomedIn = await centreOf(pin(page, 'A'));
  await button(page, 'Show more of the list').click();
  await expect(button(page, 'Show more of the map')).toBeVisible();
  expect(await centreOf(pin(page, 'A'))).toEqual(zoomedIn);
  await button(page, 'Show the whole route').click();
  await expect(pin(page, '3')).toBeVisible();
});
