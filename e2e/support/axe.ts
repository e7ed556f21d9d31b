import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { expect } from './app';

export async function seriousFindings(
  page: Page,
  { within = 'html', ...options }: { within?: string; runOnly?: string[] } = {},
) {
  const { violations } = await new AxeBuilder({ page })
    .include(within)
    .options({ ...options, resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

export async function expectAccessibleDialog(page: Page, title: string) {
  // The role appears only after the fade, during which no text has its final contrast.
  await expect(page.getByRole('dialog', { name: title })).toBeVisible();
  expect(await seriousFindings(page, { within: '[role=dialog]' })).toEqual([]);
}
