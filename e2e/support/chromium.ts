import { existsSync } from 'node:fs';

import { chromium } from '@playwright/test';

export function findChromium(): string {
  const found = [
    process.env.CHROMIUM_PATH,
    '/usr/bin/chromium',
    '/usr/bin/google-chrome',
    chromium.executablePath(),
    '/usr/bin/chromium-browser',
    '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
    'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
  ].find((path) => path && existsSync(path));
  if (!found)
    throw new Error('No Chromium found. Run "npx playwright install chromium", or set CHROMIUM_PATH.');
  return found;
}
