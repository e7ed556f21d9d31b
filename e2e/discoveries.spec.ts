import { osmNode, type StandIn } from '@/testing/standIn';

import { button, expect, launch, test, text } from './support/app';
import { discoveryRows, planPlainsDrive, startPlainsStandIn } from './support/quest';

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
