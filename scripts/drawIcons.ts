// Draws the app's mark, a road winding up to two peaks, into assets/.
import { chromium } from '@playwright/test';

import { findChromium } from '@/e2e/support/chromium';

const CLAY = '#AD5A33';
const WARM_WHITE = '#F7F8F6';

const MARK = `
  <circle cx="72" cy="27" r="7" fill="#F3C9A5"/>
  <path d="M13 76 41 26 56 52 65 41 87 76Z" fill="${WARM_WHITE}" stroke="${WARM_WHITE}" stroke-width="3" stroke-linejoin="round"/>
  <path d="M34 79C38 72 55 70 53 66S35 63 35 57 44 51 42 44C49 52 40 54 42 57S64 59 64 66 53 74 52 79Z" fill="${CLAY}"/>`;

const tile = (corner: number) => `<rect width="100" height="100" rx="${corner}" fill="${CLAY}"/>${MARK}`;

const IMAGES = [
  { name: 'icon', size: 1024, art: tile(0) },
  // Android masks all but the middle of an adaptive icon.
  { name: 'adaptive-icon', size: 1024, art: `<g transform="translate(21 19) scale(.58)">${MARK}</g>` },
  {
    name: 'splash',
    size: 576,
    art: tile(50).replace(MARK, `<g transform="translate(10 7) scale(.8)">${MARK}</g>`),
  },
  { name: 'favicon', size: 96, art: tile(22) },
];

async function main() {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const { name, size, art } of IMAGES) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(
      `<body style="margin:0"><svg viewBox="0 0 100 100" style="display:block">${art}</svg>`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void main();
