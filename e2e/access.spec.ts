import type { Page } from '@playwright/test';

import { expect, test } from './support/app';
import { seriousFindings } from './support/axe';
import { tour, tourHike, tourLocked } from './support/tour';

const SMALLEST_TARGET = 44;
const TARGETS = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch']
  .map((role) => `[role=${role}]`)
  .concat('button', 'input', 'textarea')
  .join();

const smallTargets = (page: Page) =>
  page
    .locator(TARGETS)
    .filter({ visible: true })
    .evaluateAll(
      (targets, smallest) =>
        targets.flatMap((target) => {
          const { width, height } = target.getBoundingClientRect();
          const name = target.getAttribute('aria-label') ?? target.textContent;
          return Math.round(Math.min(width, height)) < smallest ? [`${name}: ${width} by ${height}`] : [];
        }),
      SMALLEST_TARGET,
    );

// A dialog that is still fading in would be measured at part of its contrast.
test.use({ reducedMotion: 'reduce' });

for (const [screens, walk] of Object.entries({ main: tour, hike: tourHike, locked: tourLocked })) {
  test(`the ${screens} screens have no serious axe finding in light or dark, and no small target`, async ({
    page,
  }) => {
    test.slow();
    await walk(page, async (screen) => {
      expect.soft(await seriousFindings(page), `axe on ${screen}`).toEqual([]);
      expect.soft(await smallTargets(page), `targets on ${screen}`).toEqual([]);
      // Only the colours differ in the dark.
      await page.emulateMedia({ colorScheme: 'dark' });
      expect.soft(await seriousFindings(page, { runOnly: ['color-contrast'] }), `dark ${screen}`).toEqual([]);
      await page.emulateMedia({ colorScheme: 'light' });
    });
  });
}
