import { button, expect, launch, test, text } from './support/app';
import { planPlainsDrive, searchFor, startPlainsStandIn } from './support/quest';

// A browser, like a phone, goes through XMLHttpRequest, which has no size limit of its own.
test('a reply without end is refused for its size, not left to time out', async ({ page }) => {
  const standIn = await startPlainsStandIn({ fault: () => 'flood' });
  try {
    await launch(page, '/explore', { ownServers: standIn.servers });
    await searchFor(page, 'Westerby');
    await expect(text(page, /too large/)).toBeVisible();
  } finally {
    await standIn.close();
  }
});

test('a search says that the server is busy, and goes on by itself once it answers', async ({ page }) => {
  let isBusy = true;
  const standIn = await startPlainsStandIn({
    fault: ({ service }) => (isBusy && service === 'overpass' ? { status: 503, body: '' } : null),
  });
  try {
    await launch(page, '/', { ownServers: standIn.servers });
    await planPlainsDrive(page);
    await button(page, 'Start Quest').click();
    await expect(text(page, 'Map service busy')).toBeVisible();
    await expect(text(page, /^Trying again in \d+ s/)).toBeVisible();
    isBusy = false;
    await expect(button(page, /^Early Falls, Waterfall/)).toBeVisible();
    await expect(button(page, 'Stop searching')).toBeHidden();
    await expect(text(page, 'not searched')).toBeHidden();
  } finally {
    await standIn.close();
  }
});
