import { greatest } from 'd3-array';

import { boundsOf } from '@/lib/geo/bounds';
import { wrapLon, type Bounds, type LatLon, type Position } from '@/lib/geo/point';
import { project, unproject } from '@/lib/tiles/mercator';

import { ringOutline } from './ring';
import type { MapRing, Path } from './types';

export interface CameraView {
  center: Position;
  zoom: number;
}

export interface Frame {
  width: number;
  height: number;
  /** What is hidden by the controls, by a tray and by the side panel. */
  topInset: number;
  bottomInset: number;
  leftInset: number;
  /** Where the controls stand only in the corners, what is hidden between them. */
  middleTopInset?: number;
  /** How many buttons stand side by side in the top right corner. */
  cornerButtons?: number;
}

/** Room for a pin, and for its name beneath it. On a large map it grows to a share of each side. */
const PIN_MARGIN = { top: 22, side: 44, bottom: 46, share: 0.09 };
const RING_MARGIN = { top: 8, side: 8, bottom: 8, share: 0 };
/** A corner's button, with its margins. */
const CORNER = 64;
const NEXT_BUTTON = 52;
const UNITED_STATES: Position[] = [
  [-124.7, 25],
  [-67, 49],
];

/** The uncovered part, from the frame's top left corner. In a short strip, the controls lie over it. */
function visibleBox({ width, height, topInset, bottomInset, leftInset }: Frame) {
  const bottom = Math.max(height - bottomInset, height / 4);
  // A window that widens has its side panel a moment before the map is measured again.
  const left = Math.min(leftInset, width * 0.75);
  return { left, right: width, top: Math.min(topInset, bottom / 2), bottom };
}

/**
 * The view that shows the target in the uncovered part of the frame. The renderers' own fitting is not used:
 * it gives up when the padding outgrows a small map, and keeps that padding for later moves on phones.
 */
export function fitCamera(target: Path | MapRing, frame: Frame, closestZoom: number): CameraView {
  const below = visibleBox(frame);
  // On a small phone, a drive from north to south needs the strip between the buttons.
  const between = {
    ...below,
    left: Math.max(below.left, CORNER),
    right: below.right - CORNER - NEXT_BUTTON * ((frame.cornerButtons ?? 1) - 1),
    top: Math.min(below.top, frame.middleTopInset ?? below.top),
  };
  const isRing = 'radiusM' in target;
  const bounds = boundsOf(isRing ? ringOutline(target) : target.length > 0 ? target : UNITED_STATES);
  const views = (isRing ? [below] : [below, between]).map((box) =>
    fitInBox(
      bounds,
      box,
      frame,
      isRing ? { ...RING_MARGIN, closestZoom: Infinity } : { ...PIN_MARGIN, closestZoom },
    ),
  );
  return greatest(views, ({ zoom }) => zoom)!;
}

function fitInBox(
  [west, south, east, north]: Bounds,
  box: ReturnType<typeof visibleBox>,
  frame: Frame,
  wanted: typeof PIN_MARGIN & { closestZoom: number },
): CameraView {
  const [from, to] = [project([west, north], 0), project([east, south], 0)];
  const margin = (least: number, span: number) => Math.min(Math.max(least, span * wanted.share), span * 0.26);
  const side = margin(wanted.side, box.right - box.left);
  const top = box.top + margin(wanted.top, (box.bottom - box.top) / 2);
  const bottom = box.bottom - margin(wanted.bottom, box.bottom - box.top);

  const scale = Math.min(
    (box.right - box.left - 2 * side) / (to.x - from.x),
    (bottom - top) / (to.y - from.y),
    2 ** wanted.closestZoom,
  );
  const x = (from.x + to.x) / 2 + (frame.width - box.left - box.right) / 2 / scale;
  const y = (from.y + to.y) / 2 + (frame.height - top - bottom) / 2 / scale;
  return { center: unproject({ x, y }, 0), zoom: Math.log2(scale) };
}

function groundAt(x: number, y: number, { center, zoom }: CameraView, { width, height }: Frame): Position {
  const middle = project(center, zoom);
  return unproject({ x: middle.x + x - width / 2, y: middle.y + y - height / 2 }, zoom);
}

/** The camera's own centre may lie under the tray. */
export function visibleCentre(view: CameraView, frame: Frame): LatLon {
  const { left, right, top, bottom } = visibleBox(frame);
  const [lon, lat] = groundAt((left + right) / 2, (top + bottom) / 2, view, frame);
  return { lat, lon: wrapLon(lon) };
}

/** Of the whole frame. Longitudes can run past ±180. */
export const boundsInView = (view: CameraView, frame: Frame): Bounds => [
  ...groundAt(0, frame.height, view, frame),
  ...groundAt(frame.width, 0, view, frame),
];
