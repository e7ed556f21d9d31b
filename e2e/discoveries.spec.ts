import { osmNode, type StandIn } from '@/testing/standIn';

import { button, expect, launch, test, text } from './support/app';
import { expectAccessibleDialog } from './support/axe';
import { discoveryRows, planPlainsDrive, startPlainsStandIn, startQuest } from './support/quest';

let standIn: StandIn;
test.afterEach(() => standIn.close());

test('a gap is named and retried, touched rows hold still, and a place opens in plain words', async ({
  page,
}) => {
  let isDown = true;
  let answering = Promise.resolve();
  let answer: () => void = () => undefined;
  standIn = await startPlainsStandIn({
    elements: [
      osmNode(1, 44.02, -120.9, {
        waterway: 'waterfall',
        name: 'Early Falls',
        height: "620'",
        dog: 'leashed',
      }),
      osmNode(2, 44.005, -120.8, { natural: 'water', water: 'lake', name: 'Roadside Lake' }),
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
  await button(page, 'Start Quest').click();
  await expect(text(page, 'Miles 0–99 not searched')).toBeVisible();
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
  await expect(text(page, '620 ft')).toBeVisible();
  await expect(text(page, 'On a leash')).toBeVisible();
  await expect(text(page, 'No parking mapped')).toBeVisible();
  await expect(text(page, 'Detour from your route')).toBeVisible();
});

test('a stopped search costs no start, and resumes', async ({ page }) => {
  let answer: () => void = () => undefined;
  const answering = new Promise<null>((resolve) => (answer = () => resolve(null)));
  standIn = await startPlainsStandIn({ fault: ({ service }) => (service === 'overpass' ? answering : null) });
  await launch(page, '/', { ownServers: standIn.servers });
  await planPlainsDrive(page);
  await button(page, 'Start Quest').click();
  await button(page, 'Stop searching').click();
  await expect(text(page, 'Miles 0–99 not searched')).toBeVisible();
  await expect(text(page, '5 of 5 free Quests left')).toBeVisible();
  answer();
  await button(page, 'Resume').click();
  await expect(page.getByRole('heading', { name: '4 places' })).toBeVisible();
  await expect(text(page, '4 of 5 free Quests left')).toBeVisible();
});

test('"Nothing found" offers a wider range, which finds the place', async ({ page }) => {
  standIn = await startPlainsStandIn({
    elements: [osmNode(1, 44.3, -120, { waterway: 'waterfall', name: 'Far Falls' })],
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
  const strip = page.getByRole('slider', { name: 'Places along the drive: Oregon' });
  const [row, bar] = [await discoveryRows(page).first().boundingBox(), await strip.boundingBox()];
  expect(row!.y + row!.height).toBeLessThan(bar!.y);

  await button(page, 'All categories').click();
  await expectAccessibleDialog(page, 'What to look for');
  await button(page, 'Done').click();
  await button(page, 'Part of the route: Whole drive').click();
  await expectAccessibleDialog(page, 'Part of the route');
  await page.getByRole('radio', { name: 'Last third, 1 place' }).click();
  await expect(discoveryRows(page)).toHaveText([/Late Falls/]);
  await button(page, 'Clear filters').click();

  for (let step = 0; step < 5; step++) await strip.press('ArrowRight');
  await expect(strip).toHaveAttribute('aria-valuetext', 'mile 50, Oregon');
  await expect(button(page, /^Halfway Overlook/)).toBeInViewport({ ratio: 1 });
});
