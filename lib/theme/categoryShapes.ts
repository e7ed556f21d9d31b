import type { CATEGORY_COLORS } from './colors';

export const SHAPE_SIZE = 24;

const wave = (y: number) => `M2 ${y}${'c1.67 0 1.67 1.5 3.33 1.5s1.67-1.5 3.33-1.5'.repeat(3)}`;

const filled = (d: string) => (color: string) => ({ d, fill: color, stroke: 'none', strokeWidth: 0 });
const stroked = (d: string) => (color: string) => ({ d, fill: 'none', stroke: color, strokeWidth: 2.4 });

/**
 * Each category's icon as an SVG path with round caps, for rows, pills and the map's sprites.
 * The filled ones are from Material Design Icons (Pictogrammers, Apache 2.0).
 */
export const CATEGORY_SHAPES = {
  waterfall: stroked(
    `M2 3h7a3 3 0 0 1 3 3v9.5M9 3h4a4.5 4.5 0 0 1 4.5 4.5V10m0 4v1.5M3.5 3a3 3 0 0 1 3 3v2.5m0 4v3${wave(19.8)}`,
  ),
  trail: filled(
    'M17.47 8.67H19V23H17.47V12.6C16.67 12.44 15.92 12.14 15.21 11.71S13.9 10.78 13.39 10.2L12.77 13.27L15 15.47V23H13V17L10.76 14.8L8.89 23H6.73C6.73 23 9.86 7.22 9.89 7.09C10 6.61 10.22 6.24 10.59 6C10.96 5.73 11.33 5.6 11.71 5.6C12.1 5.6 12.46 5.69 12.79 5.87C13.13 6.04 13.39 6.29 13.58 6.61L14.64 8.24C14.93 8.78 15.32 9.25 15.81 9.63S16.86 10.3 17.47 10.5V8.67M8.55 5.89L7.4 5.65C6.83 5.5 6.31 5.62 5.84 5.94C5.38 6.26 5.1 6.7 5 7.28L4.19 11.26C4.16 11.55 4.22 11.81 4.38 12.05C4.54 12.29 4.75 12.42 5 12.46L7.21 12.89L8.55 5.89M13 1C11.9 1 11 1.9 11 3S11.9 5 13 5 15 4.11 15 3 14.11 1 13 1Z',
  ),
  park: filled('M10 22v-3.5H2L7.5 13H4.2L9.7 7.3H6.5L12 1.5l5.5 5.8h-3.2l5.5 5.7h-3.3l5.5 5.5h-8V22Z'),
  scenic: filled(
    'M11,6H13V13H11V6M9,20A1,1 0 0,1 8,21H5A1,1 0 0,1 4,20V15L6,6H10V13A1,1 0 0,1 9,14V20M10,5H7V3H10V5M15,20V14A1,1 0 0,1 14,13V6H18L20,15V20A1,1 0 0,1 19,21H16A1,1 0 0,1 15,20M14,5V3H17V5H14Z',
  ),
  lake: stroked([5.5, 11.25, 17].map(wave).join('')),
  beach: filled(
    'M13.13 14.56L14.56 13.13L21 19.57L19.57 21L13.13 14.56M17.42 8.83L20.28 5.97C16.33 2 9.93 2 6 5.95C9.91 4.65 14.29 5.7 17.42 8.83M5.95 6C2 9.93 2 16.33 5.97 20.28L8.83 17.42C5.7 14.29 4.65 9.91 5.95 6M5.97 5.96L5.96 5.97C5.58 9 7.13 12.85 10.26 16L16 10.26C12.86 7.13 9 5.58 5.97 5.96Z',
  ),
  landmark: filled('M14 3.5l-3.75 6.5 2.85 4.9-1.6 1.3L7 8.7 1 19h22Z'),
} satisfies Record<keyof typeof CATEGORY_COLORS, unknown>;
