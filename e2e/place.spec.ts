import { FAULTS, osmNode } from '@/testing/standIn';

import { button, doubleTap, expect, launch, test, text } from './support/app';
import { openQuest, planPlainsDrive, searchFor, startPlainsStandIn, startQuest } from './support/quest';

const FALLS = '44.010000,-120.900000';
const LOT = '44.008000,-120.900000';
const ELEMENTS = [
  osmNode(1, 44.01, -120.9, { waterway: 'waterfall', name: 'Early Falls' }),
  osmNode(2, 44.008, -120.9, { amenity: 'parking', name: 'Falls Lot' }),
];
const destinations = (links: string[]) => links.map((link) => new URL(link).searchParams.get('destination'));

test('a stop keeps the target chosen for it, and its detour is asked of the route server', async ({
  page,
  openedLinks,
}) => {
  const standIn = await startPlainsStandIn({ elements: ELEMENTS });
  try {
    await launch(page, '/', { ownServers: standIn.servers });
    await planPlainsDrive(page);
    await startQuest(page);
    await button(page, /^Early Falls/).click();
    await expect(text(page, 'Directions lead to Falls Lot')).toBeVisible();
    await expect
      .poll(() => standIn.requests.map(({ url }) => url).join())
      .toContain(';-120.900000,44.008000;');
    await button(page, 'Add').click();
    await button(page, 'Drive to the place itself').click();
    await expect(text(page, 'Directions lead to the place itself')).toBeVisible();
    await button(page, 'Back').click();
    await openQuest(page);
    await page.reload();
    await button(page, 'Navigate to Early Falls').click();
    await expect.poll(() => destinations(openedLinks)).toEqual([FALLS]);

    await button(page, /^Stop 1,/).click();
    await button(page, 'Details').click();
    await button(page, 'Drive to Falls Lot').click();
    await button(page, 'Directions').click();
    await expect.poll(() => destinations(openedLinks)).toEqual([FALLS, LOT]);
  } finally {
    await standIn.close();
  }
});

test.describe('around a position', () => {
  test.use({ permissions: ['geolocation'], geolocation: { latitude: 44, longitude: -120.9 } });

  test('the words and the link agree after a 504 and with a late answer', async ({ page, openedLinks }) => {
    let answerLate = () => {};
    const answers = [FAULTS.tooBusy, new Promise<null>((resolve) => (answerLate = () => resolve(null)))];
    const standIn = await startPlainsStandIn({
      elements: ELEMENTS,
      fault: ({ query }) => (query.includes('"parking"') ? answers.shift() : null),
    });
    try {
      await launch(page, '/explore', { ownServers: standIn.servers });
      await button(page, /^Early Falls/).click();
      await expect(text(page, 'Parking could not be checked')).toBeVisible();
      await doubleTap(button(page, 'Directions'));
      await expect.poll(() => destinations(openedLinks)).toEqual([FALLS]);

      await button(page, 'Check again').click();
      await expect(text(page, 'Looking for parking')).toBeVisible();
      await expect.poll(() => answers).toEqual([]);
      await button(page, 'Directions').click();
      await expect(button(page, 'Directions')).toHaveAttribute('aria-busy', 'true');
      answerLate();
      await expect(text(page, 'Directions lead to Falls Lot')).toBeVisible();
      await expect.poll(() => destinations(openedLinks)).toEqual([FALLS, LOT]);

      await button(page, 'Plan a drive here').click();
      await expect(button(page, /^Destination: Early Falls/)).toBeVisible();
    } finally {
      await standIn.close();
    }
  });
});

test('a private place warns, its links open only when tapped, and a town has no parking', async ({
  page,
  openedLinks,
}) => {
  const tags = { natural: 'water', access: 'private', website: 'ranch.example.org' };
  const standIn = await startPlainsStandIn({
    searchResults: [
      { name: 'Zed & Co Pond', kind: 'water', state: 'Oregon', lat: 44, lon: -120.5, tags },
      { name: 'Easterby', state: 'Oregon', lat: 44, lon: -119 },
    ],
  });
  try {
    await launch(page, '/explore', { ownServers: standIn.servers });
    await searchFor(page, 'Zed & Co');
    await button(page, /^Zed & Co Pond/).click();
    await expect(text(page, 'Private property')).toBeVisible();
    expect(openedLinks).toEqual([]);
    await page.getByRole('link', { name: /^Photos and reviews/ }).click();
    await page.getByRole('link', { name: /^Official site/ }).click();
    await expect
      .poll(() => openedLinks)
      .toEqual([
        'https://www.google.com/maps/search/?api=1&query=Zed%20%26%20Co%20Pond%2C%20Oregon',
        'https://ranch.example.org/',
      ]);

    await button(page, 'Back').click();
    await searchFor(page, 'Easterby');
    await button(page, /^Easterby/).click();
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
  const message = /^Hanging Lake\nHanging Lake Trailhead\nhttps:.*query=39\.589340,-107\.190270$/;
  await launch(page, '/explore');
  await searchFor(page, 'Hanging Lake');
  await button(page, /^Hanging Lake,/)
    .first()
    .click();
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
  expect(await clipboard()).toBe('39.60139, -107.19171');

  await page.evaluate(() => Reflect.set(navigator, 'share', undefined));
  await button(page, 'Share').click();
  await expect(text(page, 'Link copied')).toBeVisible();
  expect(await clipboard()).toMatch(message);
});
