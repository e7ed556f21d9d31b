import { max } from 'd3-array';
import sharp from 'sharp';

import { CATEGORIES, type Category } from '@/lib/places/types';
import { CATEGORY_SHAPES, SHAPE_SIZE } from '@/lib/theme/categoryShapes';
import { CATEGORY_COLORS, COLORS, type Scheme } from '@/lib/theme/colors';
import { MAP_COLORS, PIN_COLORS } from '@/lib/theme/mapColors';

interface Sprite {
  width: number;
  height: number;
  svg: string;
  /** The width of the two ends, where the middle stretches to fit a text. */
  cap?: number;
}

const SHEET_WIDTH = 320;
const SHADOW = `<filter id="shadow" x="-50%" y="-50%" width="200%" height="200%">
  <feDropShadow dy="0.7" dx="0" stdDeviation="0.8" flood-opacity="0.4"/></filter>`;

const ringed = (fill: string, ring: number) =>
  `fill="${fill}" stroke="${PIN_COLORS.ring}" stroke-width="${ring}" filter="url(#shadow)"`;

function icon(category: Category, middle: number, size: number): string {
  const { d, fill, stroke, strokeWidth } = CATEGORY_SHAPES[category](PIN_COLORS.ring);
  const corner = middle - size / 2;
  return `<path transform="translate(${corner} ${corner}) scale(${size / SHAPE_SIZE})" d="${d}"
    fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}" stroke-linecap="round"/>`;
}

/** `size` includes two points on each side for the shadow. */
const disc = (size: number, fill: string, ring: number, content = ''): Sprite => ({
  width: size,
  height: size,
  svg: `<circle cx="${size / 2}" cy="${size / 2}" r="${(size - 4 - ring) / 2}" ${ringed(fill, ring)}/>${content}`,
});

const pin = (category: Category): Sprite => ({
  width: 44,
  height: 52,
  svg: `<path d="M22 48.5c-2.5-4.5-4.5-8.2-8.5-11.6a18 18 0 1 1 17 0c-4 3.4-6 7.1-8.5 11.6Z" stroke-linejoin="round"
    ${ringed(CATEGORY_COLORS[category], 2.5)}/>${icon(category, 22, 22)}`,
});

const plate = (fill: string, stroke: string): Sprite => ({
  width: 32,
  height: 28,
  cap: 12,
  svg: `<rect x="2.5" y="2.5" width="27" height="23" rx="8" fill="${fill}" stroke="${stroke}"
    stroke-width="1.2" filter="url(#shadow)"/>`,
});

function shields(scheme: Scheme, fit: 'narrow' | 'wide') {
  const { shield, shieldEdge, interstate, interstateCrown } = MAP_COLORS[scheme];
  const width = fit === 'narrow' ? 20 : 25;
  const stretched = (svg: string): Sprite => ({
    width,
    height: 20,
    svg: `<g transform="scale(${width / 20} 1)">${svg}</g>`,
  });
  const plain = `fill="${shield}" stroke="${shieldEdge}" stroke-width="0.9"`;
  return {
    [`interstate-${fit}-${scheme}`]: stretched(
      `<path d="M3 1q3.5 1.2 7 0q3.5 1.2 7 0c3.5 6 2.5 15-7 18.5C.5 16-.5 7 3 1Z" fill="${interstate}"/>
       <path d="M3 1q3.5 1.2 7 0q3.5 1.2 7 0q1 1.7 1.45 3.6H1.55Q2 2.7 3 1Z" fill="${interstateCrown}"/>`,
    ),
    [`us-${fit}-${scheme}`]: stretched(
      `<path d="M4 1.7q3 1.6 6 0q3 1.6 6 0l2.5 2.6c-2 3 .3 5 .3 8 0 5-6 3.7-8.8 6.4-2.8-2.7-8.8-1.4-8.8-6.4 0-3 2.3-5 .3-8Z" ${plain}/>`,
    ),
    [`state-${fit}-${scheme}`]: stretched(`<rect x="1" y="3" width="18" height="14.5" rx="6" ${plain}/>`),
  };
}

function drawSprites(): Record<string, Sprite> {
  const sprites: Record<string, Sprite> = {
    stop: disc(30, PIN_COLORS.stop, 2),
    'stop-small': disc(23, PIN_COLORS.stop, 1.5),
    'stop-selected': disc(42, PIN_COLORS.stop, 3),
    end: disc(28, PIN_COLORS.end, 2),
    via: disc(18, PIN_COLORS.end, 3),
  };
  for (const category of CATEGORIES) {
    sprites[category] = disc(28, CATEGORY_COLORS[category], 1.5, icon(category, 14, 14.5));
    sprites[`${category}-selected`] = pin(category);
  }
  for (const scheme of ['light', 'dark'] as const) {
    const { town, halo, otherRouteEdge } = MAP_COLORS[scheme];
    Object.assign(sprites, shields(scheme, 'narrow'), shields(scheme, 'wide'));
    sprites[`time-${scheme}`] = plate(COLORS[scheme].cardLifted, otherRouteEdge);
    sprites[`town-${scheme}`] = {
      width: 8,
      height: 8,
      svg: `<circle cx="4" cy="4" r="2.4" fill="${halo}" stroke="${town}" stroke-width="1.2"/>`,
    };
  }
  return { ...sprites, 'time-chosen': plate(PIN_COLORS.stop, PIN_COLORS.ring) };
}

async function drawSheet(pixelRatio: number) {
  const placed: (Sprite & { name: string; x: number; y: number })[] = [];
  const bottom = () => max(placed, ({ y, height }) => y + height + 1) ?? 0;
  let [x, y] = [0, 0];
  for (const [name, sprite] of Object.entries(drawSprites())) {
    if (x + sprite.width > SHEET_WIDTH) [x, y] = [0, bottom()];
    placed.push({ ...sprite, name, x, y });
    x += sprite.width + 1;
  }

  const pixels = (points: number) => points * pixelRatio;
  const index = placed.map(({ name, x, y, width, height, cap }) => {
    const stretch = cap && {
      stretchX: [[cap, width - cap].map(pixels)],
      content: [cap - 3, 0, width - cap + 3, height].map(pixels),
    };
    return [
      name,
      {
        x: pixels(x),
        y: pixels(y),
        width: pixels(width),
        height: pixels(height),
        pixelRatio,
        ...(stretch || {}),
      },
    ];
  });
  const drawings = placed.map(({ x, y, svg }) => `<g transform="translate(${x} ${y})">${svg}</g>`);
  const sheet = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels(SHEET_WIDTH)}" height="${pixels(bottom())}"
    viewBox="0 0 ${SHEET_WIDTH} ${bottom()}" color-interpolation-filters="sRGB">${SHADOW}${drawings.join('')}</svg>`;
  return {
    json: JSON.stringify(Object.fromEntries(index)),
    png: await sharp(Buffer.from(sheet)).png().toBuffer(),
  };
}

/** They end in .bin because the bundler would inline JSON, and Android would turn a PNG into a resource with no path. */
export async function buildSprites() {
  const [plain, dense] = [await drawSheet(2), await drawSheet(3)];
  return {
    'sprite-json.bin': plain.json,
    'sprite-png.bin': plain.png,
    'sprite-dense-json.bin': dense.json,
    'sprite-dense-png.bin': dense.png,
  };
}
