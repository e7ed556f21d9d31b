import { boundsOf } from '@/lib/geo/bounds';
import { METRES_PER_DEGREE, RADIANS, wrapLon, type Bounds, type Position } from '@/lib/geo/point';

export interface CameraView {
  center: Position;
  zoom: number;
}

export interface Frame {
  width: number;
  height: number;
  /** The heights hidden by the status bar and by a tray. */
  topInset: number;
  bottomInset: number;
}

export type ZoomRange = readonly [least: number, most: number];

const WORLD_SIZE_AT_ZOOM_0 = 512;
const MERCATOR_LIMIT = 85;
const CLOSEST_ZOOM = 14;
const MARGIN = { top: 80, side: 50, bottom: 48 };
const UNITED_STATES: Position[] = [
  [-124.7, 25],
  [-67, 49],
];

const clampLat = (lat: number) => Math.max(-MERCATOR_LIMIT, Math.min(MERCATOR_LIMIT, lat));
/** In widths of the world, north of the equator. */
export const worldY = (lat: number) => Math.asinh(Math.tan(clampLat(lat) * RADIANS)) / (2 * Math.PI);
export const latAt = (y: number) => Math.atan(Math.sinh(y * 2 * Math.PI)) / RADIANS;

export const worldSizeAt = (zoom: number) => WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom;

/** The ground that one point of the screen covers. */
export const metresPerPoint = (lat: number, zoom: number) =>
  (360 * METRES_PER_DEGREE * Math.cos(lat * RADIANS)) / worldSizeAt(zoom);

/**
 * The view that shows every position in the uncovered part of the frame. The renderers' own fitting is not
 * used: it gives up when the padding outgrows a small map, and keeps that padding for later moves on phones.
 */
export function fitCamera(
  positions: readonly Position[],
  frame: Frame,
  [leastZoom, mostZoom]: ZoomRange = [-Infinity, CLOSEST_ZOOM],
): CameraView {
  const [west, south, east, north] = boundsOf(positions.length > 0 ? positions : UNITED_STATES);
  const uncovered = Math.max(frame.height - frame.topInset - frame.bottomInset, frame.height / 4);
  const marginShare = Math.min(1, uncovered / 2 / (MARGIN.top + MARGIN.bottom));
  // A pin's name hangs beneath it, so the bottom margin is the last to shrink.
  const height = uncovered - MARGIN.top * marginShare - Math.min(MARGIN.bottom, uncovered / 3);
  const width = Math.max(frame.width - 2 * MARGIN.side, frame.width / 2);
  const fittingSize = Math.min((width * 360) / (east - west), height / (worldY(north) - worldY(south)));
  const worldSize = Math.max(worldSizeAt(leastZoom), Math.min(fittingSize, worldSizeAt(mostZoom)));
  const aboveCentre = frame.height / 2 - (frame.topInset + MARGIN.top * marginShare + height / 2);
  return {
    center: [(west + east) / 2, latAt((worldY(north) + worldY(south)) / 2 - aboveCentre / worldSize)],
    zoom: Math.log2(worldSize / WORLD_SIZE_AT_ZOOM_0),
  };
}

export function visibleBounds(
  { center: [lon, lat], zoom }: CameraView,
  width: number,
  height: number,
): Bounds {
  const worldSize = worldSizeAt(zoom);
  const halfLon = Math.min(179.9, (180 * width) / worldSize);
  const halfY = height / 2 / worldSize;
  return [
    wrapLon(lon - halfLon),
    latAt(worldY(lat) - halfY),
    wrapLon(lon + halfLon),
    latAt(worldY(lat) + halfY),
  ];
}
