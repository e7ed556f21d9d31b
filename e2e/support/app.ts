import { test as base, expect, type Locator, type Page } from '@playwright/test';

import type { Servers } from '@/lib/places/types';

interface StoredSettings {
  isUnlocked?: boolean;
  freeQuestStartsUsed?: number;
  ownServers?: Servers;
}

/**
 * Playwright taps faster than any person, and the app would take that for double taps. So each tap is stamped a
 * second after the last, and the second half of a `doubleTap` 300 ms after the first, whatever the machine's speed.
 */
const tapAtHumanPace = (page: Page) =>
  page.addInitScript(() => {
    let value = 0;
    const stamp = (click: MouseEvent) => {
      value += click.detail > 1 ? 300 : 1000;
      Object.defineProperty(click, 'timeStamp', { value, configurable: true });
    };
    window.addEventListener('click', stamp, { capture: true });
  });

/** Two taps on one spot, with time between them for the screen to change under the finger. */
export async function doubleTap(target: Locator) {
  const page = target.page();
  await target.click();
  await page.waitForTimeout(200);
  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });
}

/** Opens the app past the safety notice. The settings are stored once, so that a reload is a true restart. */
export async function launch(page: Page, path: string, settings: StoredSettings = {}) {
  const value = {
    unitSystem: 'imperial',
    safetyAcknowledged: true,
    isUnlocked: false,
    freeQuestStartsUsed: 0,
    ownServers: null,
    ...settings,
  };
  await page.addInitScript(
    (record) => {
      if (!localStorage.getItem('appState')) localStorage.setItem('appState', record);
    },
    JSON.stringify({ format: 1, value }),
  );
  await page.goto(path);
}

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: typeof name === 'string' });

/** Screens under the top one stay in the page, hidden. */
export const text = (page: Page, words: string | RegExp) => page.getByText(words).filter({ visible: true });

/** Fails on an uncaught error, and keeps the browser on this machine. `openedLinks` holds what the maps app is given. */
export const test = base.extend<{ openedLinks: string[] }>({
  openedLinks: [
    async ({ page }, run) => {
      const links: string[] = [];
      const errors: Error[] = [];
      page.on('pageerror', (error) => errors.push(error));
      await page.context().route(
        ({ hostname, protocol }) => protocol.startsWith('http') && hostname !== '127.0.0.1',
        (route) => route.abort(),
      );
      await page.exposeFunction('open', (link: string) => void links.push(link));
      await tapAtHumanPace(page);
      await run(links);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
