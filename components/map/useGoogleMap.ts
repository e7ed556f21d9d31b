import { useEffect, useState } from 'react';

import { app } from '@/lib/app/wiring';
import { createGoogleTiles, type BaseMap } from '@/lib/tiles/googleTiles';
import { watchViewport } from '@/lib/tiles/viewport';

import { boundsInView, type CameraView, type Frame } from './camera';
import { TILE_HEADERS, TILE_KEY } from './tileSettings';

const tiles = TILE_KEY
  ? createGoogleTiles({ key: TILE_KEY, headers: TILE_HEADERS, clock: app.clock, records: app.records })
  : null;

/**
 * Google's tiles and their credit for what is in view; null with no key, or while no tiles can be had.
 * `view` is null while the map is off the screen.
 */
export function useGoogleMap(view: CameraView | null, frame: Frame): BaseMap | null {
  // Starts from the last map's, so that the bundled map does not flash first.
  const [baseMap, setBaseMap] = useState(() => tiles?.latest() ?? null);
  const [show] = useState(() => tiles && watchViewport(tiles, setBaseMap));

  useEffect(() => {
    // The camera counts zoom in 512-point tiles, one level below Google's.
    show?.(view ? { bounds: boundsInView(view, frame), zoom: view.zoom + 1 } : null);
  }, [show, view, frame]);
  useEffect(() => () => show?.(null), [show]);
  return baseMap;
}
