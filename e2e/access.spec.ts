import { expect, test } from './support/app';
import { seriousFindings } from './support/axe';
import { clippedText, dialogButtonsOutOfView, smallTargets } from './support/layout';
import { tourDiscoveries, tourExplore, tourHike, tourLocked, tourQuest } from './support/tour';

const SMALLEST_PHONE = { width: 320, height: 568 };
/** Its button accepts policies, and so stands beneath all of them. */
const READ_TO_THE_END = 'public servers dialog';
const TOURS = {
  planning: tourDiscoveries,
  Quest: tourQuest,
  Explore: tourExplore,
  hike: tourHike,
  locked: tourLocked,
};

// A dialog that is still fading in would be measured at part of its contrast.
test.use({ reducedMotion: 'reduce' });

for (const [screens, walk] of Object.entries(TOURS)) {
  test(`the ${screens} screens pass axe in light and dark, and fit the smallest phone`, async ({ page }) => {
    test.slow();
    const usualPhone = page.viewportSize()!;
    await walk(page, async (screen) => {
      expect.soft(await seriousFindings(page), `axe on ${screen}`).toEqual([]);
      expect.soft(await smallTargets(page), `targets on ${screen}`).toEqual([]);

      await page.setViewportSize(SMALLEST_PHONE);
      // Only the colours differ in the dark.
      await page.emulateMedia({ colorScheme: 'dark' });
      expect.soft(await seriousFindings(page, { runOnly: ['color-contrast'] }), `dark ${screen}`).toEqual([]);
      const checks = [
        smallTargets,
        clippedText,
        ...(screen === READ_TO_THE_END ? [] : [dialogButtonsOutOfView]),
      ];
      for (const faults of checks)
        await expect
          .configure({ soft: true, timeout: 5000 })
          .poll(() => faults(page), `${faults.name} on a small ${screen}`)
          .toEqual([]);

      await page.emulateMedia({ colorScheme: 'light' });
      await page.setViewportSize(usualPhone);
    });
  });
}
