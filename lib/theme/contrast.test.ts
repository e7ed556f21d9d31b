import { CATEGORY_COLORS, themeFor, type ColorName } from '.';
import { CATEGORY_INKS, MAP_COLORS, PIN_COLORS } from './mapColors';

const WCAG_AA = 4.5;

function luminance(hex: string): number {
  const channel = (at: number) => {
    const share = parseInt(hex.slice(at, at + 2), 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * channel(1) + 0.7152 * channel(3) + 0.0722 * channel(5);
}

function contrast(a: string, b: string): number {
  const levels = [luminance(a), luminance(b)];
  return (Math.max(...levels) + 0.05) / (Math.min(...levels) + 0.05);
}

const GROUNDS: ColorName[] = ['page', 'card', 'cardLifted', 'inset', 'cardPressed', 'clayWash'];
const USES: [ink: ColorName, grounds: ColorName[]][] = [
  ['ink', [...GROUNDS, 'cautionWash', 'alarmWash']],
  ['inkSoft', [...GROUNDS, 'cautionWash', 'alarmWash']],
  ['inkFaint', ['page', 'card', 'cardLifted']],
  ['clayInk', GROUNDS],
  ['cautionInk', [...GROUNDS, 'cautionWash']],
  ['alarmInk', [...GROUNDS, 'alarmWash']],
  ['onClay', ['clay', 'clayPressed']],
];

test('the measure agrees with known WCAG ratios', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

test('the smallest target is 44 points, and 48 on Android', () => {
  expect(['ios', 'android', 'web'].map((os) => themeFor('light', os).size.target)).toEqual([44, 48, 44]);
});

describe.each([themeFor('light', 'ios'), themeFor('dark', 'ios')])('the $scheme theme', ({ colors }) => {
  test.each(USES)('%s is readable wherever it is used', (ink, grounds) => {
    expect(grounds.filter((ground) => contrast(colors[ink], colors[ground]) < WCAG_AA)).toEqual([]);
  });

  test.each(Object.entries(CATEGORY_COLORS))('the %s icon stands out on its tile', (_, fill) => {
    expect(contrast(colors.onClay, fill)).toBeGreaterThanOrEqual(WCAG_AA);
  });
});

describe.each(['light', 'dark'] as const)('the %s map', (scheme) => {
  const { halo, land, water, city, town, state, landform, park, waterName, ...rest } = MAP_COLORS[scheme];

  test('every name is readable on its halo, and every number on its shield', () => {
    const inks = [city, town, state, landform, park, waterName, ...Object.values(CATEGORY_INKS[scheme])];
    expect(inks.filter((ink) => contrast(ink, halo) < WCAG_AA)).toEqual([]);
    expect(contrast(town, rest.shield)).toBeGreaterThanOrEqual(WCAG_AA);
    expect(contrast(PIN_COLORS.ring, rest.interstate)).toBeGreaterThanOrEqual(WCAG_AA);
  });

  test('a route that is not chosen stands out from land and water', () => {
    expect([land, water].filter((ground) => contrast(rest.otherRouteEdge, ground) < 3)).toEqual([]);
  });
});
