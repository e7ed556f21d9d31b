import type { LatLon } from '@/lib/geo/point';
import { osmNode, type StandIn } from '@/testing/standIn';

import { button, expect, launch, test, text } from './support/app';
import {
  camera,
  dragMap,
  drawn,
  groundAt,
  pinPoint,
  ringCentre,
  screenPoint,
  tapMap,
  tapPin,
} from './support/map';
import { planAtlasDrive, planPlainsDrive, searchFor, startPlainsStandIn, startQuest } from './support/quest';

let standIn: StandIn | undefined;
test.use({ contextOptions: { reducedMotion: 'reduce' } });
test.afterEach(async () => {
  await standIn?.close();
  standIn = undefined;
});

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
  await expect(routes.first()).toHaveAccessibleName(/3 waterfalls/);
  await tapMap(page, { lat: 43.7, lon: -120 });
  await expect(routes.nth(1)).toBeChecked();
  await tapMap(page, { lat: 44, lon: -120 });
  await expect(routes.first()).toBeChecked();
});

test('a pin shows its row and then opens it, and crowded dots grow into named icons', async ({ page }) => {
  const names = ['Ash Falls', 'Birch Falls', 'Cedar Falls', 'Lone Falls'];
  standIn = await startPlainsStandIn({
    elements: [-120.22, -120.2, -120.18, -119.6].map((lon, index) =>
      osmNode(index + 1, 44.001, lon, { waterway: 'waterfall', name: names[index]! }),
    ),
  });
  await launch(page, '/', { ownServers: standIn.servers });
  await planPlainsDrive(page);
  await startQuest(page);
  const ours = async (kind: 'places' | 'dots') =>
    (await drawn(page, kind)).filter((name) => names.includes(name));
  await expect.poll(() => ours('dots')).toEqual(names);
  expect(await ours('places')).toEqual([expect.any(String), 'Lone Falls']);

  await tapPin(page, 'Lone Falls');
  await expect.poll(() => drawn(page, 'selected')).toEqual(['Lone Falls']);
  await expect(button(page, /^Lone Falls/)).toBeInViewport({ ratio: 1 });
  const tip = await pinPoint(page, 'Lone Falls');
  await page.mouse.click(tip.x, tip.y - 34);
  await expect(page.getByRole('heading', { name: 'Lone Falls' })).toBeVisible();
  await page.goBack();

  const whole = await camera(page);
  const crowd = await pinPoint(page, 'Birch Falls');
  await page.mouse.move(crowd.x, crowd.y);
  while ((await camera(page)).zoom < 11.3) await page.mouse.wheel(0, -400);
  expect(await ours('places')).toEqual(names.slice(0, 3));

  await dragMap(page, 30, 20);
  const moved = await camera(page);
  await button(page, 'Show more of the list').click();
  await expect(button(page, 'Show more of the map')).toBeVisible();
  expect(await camera(page)).toEqual(moved);
  await button(page, 'Show the whole route').click();
  await expect.poll(async () => (await camera(page)).zoom).toBeCloseTo(whole.zoom);
});

test('"Search this area" searches round the middle of the map above the tray', async ({ page }) => {
  await launch(page, '/explore');
  await searchFor(page, 'Multnomah Falls');
  await button(page, 'Explore around Multnomah Falls').click();
  const falls = { lat: 45.576, lon: -122.115 };
  const near = ({ lat, lon }: LatLon) => ({ lat: expect.closeTo(lat, 2), lon: expect.closeTo(lon, 2) });
  await expect.poll(() => ringCentre(page)).toEqual(near(falls));
  const middle = await screenPoint(page, falls);
  const tray = (await button(page, 'Show more of the list').boundingBox())!;
  expect(middle.y).toBeLessThan(tray.y - 100);

  await dragMap(page, 40, 25);
  const inView = await groundAt(page, middle);
  expect(inView.lat).toBeGreaterThan(falls.lat + 0.02);
  await button(page, 'Search this area').click();
  await expect.poll(() => ringCentre(page)).toEqual(near(inView));
});

test('in a wide window the bundled map lies beside the list, and loads only when it is first shown', async ({
  page,
}) => {
  const asked: URL[] = [];
  page.on('request', (request) => asked.push(new URL(request.url())));
  await page.setViewportSize({ width: 1280, height: 800 });
  await launch(page, '/');
  await expect(page.getByRole('tab', { name: 'Explore' })).toBeVisible();
  expect(asked.filter(({ pathname }) => pathname.includes('assets/map'))).toEqual([]);

  await planAtlasDrive(page);
  await expect.poll(() => drawn(page, 'towns')).toContain('Steamboat Springs');
  await expect(text(page, /^20 mi$/)).toBeVisible();
  const start = (await button(page, 'Start Quest').boundingBox())!;
  expect(start.x + start.width).toBeLessThan(412);
  expect((await pinPoint(page, 'Moab')).x).toBeGreaterThan(412);
  expect(
    asked.filter(({ protocol, hostname }) => protocol.startsWith('http') && hostname !== '127.0.0.1'),
  ).toEqual([]);
});

test('the tray follows a drag on its heading to the next height', async ({ page }) => {
  await launch(page, '/');
  await planAtlasDrive(page);
  await startQuest(page);
  const heading = page.getByRole('heading', { name: /^\d+ places$/ });
  const top = async () => Math.round((await heading.boundingBox())!.y);
  async function drag(down: number) {
    const y = (await top()) + 10;
    await page.mouse.move(60, y);
    await page.mouse.down();
    await page.mouse.move(60, y + down, { steps: 20 });
    await page.mouse.up();
  }

  const mid = await top();
  await drag(-170);
  // From 70% of the window to all but the 72 points of the map's buttons.
  await expect.poll(top).toBe(mid - 181);
  await drag(600);
  // Down to 31% of it.
  await expect.poll(top).toBe(mid + 329);
});
