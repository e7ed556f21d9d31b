export const FONTS = { title: 'BarlowCondensed_700Bold', titleLight: 'BarlowCondensed_600SemiBold' } as const;

// A weight set on top of a bundled face makes Android fall back to the system font.
export const TYPE_STYLES = {
  figure: { fontSize: 36, lineHeight: 42, fontFamily: FONTS.title },
  screenHead: { fontSize: 28, lineHeight: 32, fontFamily: FONTS.title },
  trayHead: { fontSize: 24, lineHeight: 27, fontFamily: FONTS.title },
  trayHeadSmall: { fontSize: 21, lineHeight: 24, fontFamily: FONTS.titleLight },
  groupHead: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  rowHead: { fontSize: 16, lineHeight: 21, fontWeight: '700' },
  prose: { fontSize: 16, lineHeight: 24, fontWeight: '400' },
  proseBold: { fontSize: 16, lineHeight: 24, fontWeight: '600' },
  aside: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  asideBold: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  kicker: { fontSize: 13, lineHeight: 18, fontWeight: '700', letterSpacing: 0.2 },
  caption: { fontSize: 12, lineHeight: 17, fontWeight: '500' },
  tag: { fontSize: 11, lineHeight: 15, fontWeight: '700', letterSpacing: 0.45 },
} as const;

export type TypeVariant = keyof typeof TYPE_STYLES;
