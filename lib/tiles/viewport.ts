import { wrapLon } from '@/lib/geo/point';

import type { BaseMap, GoogleTiles, Viewport } from './googleTiles';

const SETTLE_MS = 250;
const MAX_ZOOM = 22;
/** About 28 km: a whole hike fits in a cell or two. */
const FINEST_CELL_DEGREES = 0.25;

/** Widens a view to whole cells of a grid, so that it does not say where the user stands. */
function coarsen({ bounds: [west, south, east, north], zoom }: Viewport): Viewport {
  const level = Math.max(0, Math.min(MAX_ZOOM, Math.round(zoom)));
  const cell = Math.max(FINEST_CELL_DEGREES, 2 ** (8 - level));
  const down = (degrees: number) => Math.floor(degrees / cell) * cell;
  const up = (degrees: number) => Math.ceil(degrees / cell) * cell;
  const [left, right] = up(east) - down(west) >= 360 ? [-180, 180] : [wrapLon(down(west)), wrapLon(up(east))];
  return { bounds: [left, Math.max(-85, down(south)), right, Math.min(85, up(north))], zoom: level };
}

/**
 * Keeps one map's credit current. Tell the returned function each view, and null while the map is off the screen.
 * It asks only when the coarse view has changed, and after a failure again until it has an answer.
 */
export function watchViewport(
  tiles: Pick<GoogleTiles, 'baseMapFor'>,
  onAnswer: (baseMap: BaseMap | null) => void,
) {
  let wanted: Viewport | null = null;
  let answered: Viewport | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const isSame = (a: Viewport | null, b: Viewport | null) => JSON.stringify(a) === JSON.stringify(b);

  function askIn(waitMs: number, viewport: Viewport) {
    timer = setTimeout(async () => {
      const { baseMap, retryInMs } = await tiles.baseMapFor(viewport);
      if (viewport !== wanted) return;
      onAnswer(baseMap);
      answered = retryInMs === undefined ? viewport : null;
      if (retryInMs !== undefined) askIn(retryInMs, viewport);
    }, waitMs);
  }

  return (exact: Viewport | null) => {
    const viewport = exact && coarsen(exact);
    if (isSame(viewport, wanted)) return;
    wanted = viewport;
    clearTimeout(timer);
    if (viewport && !isSame(viewport, answered)) askIn(SETTLE_MS, viewport);
  };
}
