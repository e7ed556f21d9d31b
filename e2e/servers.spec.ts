import { expect, launch, test, text } from './support/app';
import { searchFor, startPlainsStandIn } from './support/quest';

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
