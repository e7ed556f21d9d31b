import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { expect, test } from './support/app';
import { tour } from './support/tour';

const SMALLEST_TARGET = 44;
const TARGETS = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch']
  .map((role) => `[role=${role}]`)
  .concat('button', 'input', 'textarea')
  .join();

async function seriousFindings(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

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

test('the main screens have no serious axe finding and no target under 44 points', async ({ page }) => {
  test.slow();
  await tour(page, async (screen) => {
    expect.soft(await seriousFindings(page), `axe on ${screen}`).toEqual([]);
    expect.soft(await smallTargets(page), `targets on ${screen}`).toEqual([]);
  });
});
