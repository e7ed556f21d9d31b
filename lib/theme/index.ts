import { COLORS, type Colors, type Scheme } from './colors';

export { CATEGORY_COLORS, type ColorName, type Scheme } from './colors';
export { FONTS, TYPE_STYLES, type TypeVariant } from './typography';

const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, tray: 20, xl: 24, xxl: 32, xxxl: 48 } as const;
const radius = { tag: 6, tile: 10, button: 14, card: 18, bar: 20, dialog: 24, tray: 28, pill: 999 } as const;
const size = { button: 48, field: 52, mainButton: 56, content: 680 } as const;

export interface Theme {
  scheme: Scheme;
  colors: Colors;
  space: typeof space;
  radius: typeof radius;
  size: typeof size & { target: number };
  /** Values for `boxShadow`. */
  shadow: Record<'mapButton' | 'bar' | 'tabs', string>;
}

export function themeFor(scheme: Scheme, platform: string): Theme {
  const isDark = scheme === 'dark';
  return {
    scheme,
    colors: COLORS[scheme],
    space,
    radius,
    size: { ...size, target: platform === 'android' ? 48 : 44 },
    shadow: {
      mapButton: '0 4px 8px rgba(0, 0, 0, 0.22)',
      bar: `0 10px 22px rgba(0, 0, 0, ${isDark ? 0.34 : 0.2})`,
      tabs: `0 -5px 22px rgba(0, 0, 0, ${isDark ? 0.28 : 0.08})`,
    },
  };
}
