export const TRAY_RESTS = ['low', 'mid', 'tall'] as const;
export type TrayRest = (typeof TRAY_RESTS)[number];

const GAP_BELOW_STATUS_BAR = 8;

/** The tray's heights inside a parent of this height, in the order of `TRAY_RESTS`. */
export function trayHeights(parentHeight: number, statusBarHeight: number): [number, number, number] {
  const tall = Math.min(
    Math.max(parentHeight * 0.92, 500),
    parentHeight - statusBarHeight - GAP_BELOW_STATUS_BAR,
  );
  const mid = Math.min(Math.max(parentHeight * 0.58, 360), tall * 0.8);
  const low = Math.min(Math.max(parentHeight * 0.31, 220), mid * 0.8);
  return [Math.round(low), Math.round(mid), Math.round(tall)];
}
