import { COLORS, type Colors, type Scheme } from './colors';

export { CATEGORY_COLORS, type ColorName, type Scheme } from './colors';
export { FONTS, TYPE_STYLES, type TypeVariant } from './typography';

const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, tray: 20, xl: 24, xxl: 32, xxxl: 48 } as const;
const radius = { tag: 6, tile: 10, button: 14, card: 18, bar: 20, dialog: 24, tray: 28, pill: 999 } as const;
const size = { button: 48, field: 52, mainButton: 56, content: 680 } as const;

interface Surface {
  backgroundColor: string;
  borderWidth: number;
  borderColor: string;
  boxShadow?: string;
}

export interface Theme {
  scheme: Scheme;
  colors: Colors;
  space: typeof space;
  radius: typeof radius;
  size: typeof size & { target: number };
  /** The fill and edge of a card, and of a message that floats over a list. */
  surface: Record<'card' | 'toast', Surface>;
  /** Values for `boxShadow`. */
  shadow: Record<'mapButton' | 'bar' | 'tabs', string>;
}

export function themeFor(scheme: Scheme, platform: string): Theme {
  const isDark = scheme === 'dark';
  const colors = COLORS[scheme];
  const mapButton = '0 4px 8px rgba(0, 0, 0, 0.22)';
  return {
    scheme,
    colors,
    space,
    radius,
    size: { ...size, target: platform === 'android' ? 48 : 44 },
    surface: {
      card: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.rule },
      toast: {
        backgroundColor: colors.cardLifted,
        borderWidth: 1,
        borderColor: colors.ruleBold,
        boxShadow: mapButton,
      },
    },
    shadow: {
      mapButton,
      bar: `0 10px 22px rgba(0, 0, 0, ${isDark ? 0.34 : 0.2})`,
      tabs: `0 -5px 22px rgba(0, 0, 0, ${isDark ? 0.28 : 0.08})`,
    },
  };
}
