export const SNAP_POINTS = ['low', 'mid', 'tall'] as const;
export type SnapPoint = (typeof SNAP_POINTS)[number];

/** Back, or a search box, stays in reach above the tallest tray. */
export const ROOM_FOR_MAP_CONTROLS = 72;
/** A tray that covers more than this leaves no map worth fitting to. */
export const MAX_MID_SHARE = 0.7;
const USUAL_MID_SHARE = 0.58;

/** The tray's heights inside a parent of this height, in the order of `SNAP_POINTS`. */
export function trayHeights(
  parentHeight: number,
  statusBarHeight: number,
  wantedMid = parentHeight * USUAL_MID_SHARE,
): [number, number, number] {
  const tall = parentHeight - statusBarHeight - ROOM_FOR_MAP_CONTROLS;
  const least = Math.min(360, parentHeight * USUAL_MID_SHARE);
  const mid = Math.min(Math.max(Math.min(wantedMid, parentHeight * MAX_MID_SHARE), least), tall * 0.85);
  const low = Math.min(Math.max(parentHeight * 0.31, 220), mid * 0.8);
  return [Math.round(low), Math.round(mid), Math.round(tall)];
}
