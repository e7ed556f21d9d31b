import { osmNode } from '@/testing/standIn';

import { button, expect, launch, test, text } from './support/app';
import { openQuest, planPlainsDrive, searchFor, startPlainsStandIn, startQuest } from './support/quest';

test('Navigate follows the target chosen for a stop, and a town is no landmark', async ({
  page,
  openedLinks,
}) => {
  const standIn = await startPlainsStandIn({
    elements: [
      osmNode(1, 44.01, -120.9, { waterway: 'waterfall', name: 'Early Falls' }),
      osmNode(2, 44.008, -120.9, { amenity: 'parking', name: 'Falls Lot' }),
    ],
  });
  try {
    await launch(page, '/', { ownServers: standIn.servers });
    await planPlainsDrive(page);
    await startQuest(page);
    await button(page, 'Add Early Falls').click();
    await openQuest(page);
    await button(page, /^Stop 1,/).click();
    await button(page, 'Drive to the place itself').click();
    await expect(text(page, 'Directions lead to the place itself')).toBeVisible();
    await button(page, 'Back').click();
    await button(page, 'Navigate to Early Falls').click();
    await expect.poll(() => openedLinks).toEqual([expect.stringContaining('44.010000,-120.900000')]);

    await page.reload();
    await button(page, /^Stop 1,/).click();
    await button(page, 'Drive to Falls Lot').click();
    await button(page, 'Directions').click();
    await expect.poll(() => openedLinks[1]).toContain('44.008000,-120.900000');
    await button(page, 'Back').click();

    await button(page, 'Search for a stop').click();
    const box = page.getByRole('dialog').getByRole('textbox');
    await box.fill('Easterby');
    await box.press('Enter');
    await page
      .getByRole('dialog')
      .getByRole('button', { name: /^Easterby/ })
      .click();
    await button(page, /^Stop 2,/).click();
    await expect(text(page, 'Before you go')).toBeVisible();
    await expect(text(page, /Landmark|parking/i)).toHaveCount(0);
  } finally {
    await standIn.close();
  }
});

test('Share hands over the name and a link, and copies them only where there is no share sheet', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const clipboard = () => page.evaluate(() => navigator.clipboard.readText());
  const message = /^Multnomah Falls\nhttps:.*query=45\.576000,-122\.115400$/;
  await launch(page, '/explore');
  await searchFor(page, 'Multnomah Falls');
  await button(page, /^Multnomah Falls/).click();
  await button(page, /^Copy Coordinates/).click();
  await expect(text(page, 'Copied')).toBeVisible();

  const shared = await page.evaluateHandle(() => {
    const texts: unknown[] = [];
    navigator.share = async (data) => {
      texts.push(data?.text);
      throw new DOMException('The user closed the sheet', 'AbortError');
    };
    return texts;
  });
  await button(page, 'Share').click();
  expect(await shared.jsonValue()).toEqual([expect.stringMatching(message)]);
  expect(await clipboard()).toBe('45.57600, -122.11540');

  await page.evaluate(() => Reflect.set(navigator, 'share', undefined));
  await button(page, 'Share').click();
  await expect(text(page, 'Link copied')).toBeVisible();
  expect(await clipboard()).toMatch(message);
});
