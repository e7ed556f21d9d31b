import { useEffect, useState } from 'react';

import { app } from '@/lib/app/wiring';
import { createGoogleTiles, type BaseMap } from '@/lib/tiles/googleTiles';

import { visibleBounds, type CameraView } from './camera';
import { TILE_HEADERS, TILE_KEY } from './tileSettings';

const SETTLE_MS = 250;

const tiles = TILE_KEY
  ? createGoogleTiles({ key: TILE_KEY, headers: TILE_HEADERS, clock: app.clock, records: app.records })
  : null;

/** Google's tiles and their credit for what is in view; null with no key or no answer. */
export function useBaseMap(view: CameraView | null, width: number, height: number): BaseMap | null {
  const [baseMap, setBaseMap] = useState<BaseMap | null>(null);
  useEffect(() => {
    if (!tiles || !view) return;
    let isWanted = true;
    const timer = setTimeout(async () => {
      // The camera counts zoom in 512-point tiles, one level below Google's.
      const answer = await tiles.baseMapFor({
        bounds: visibleBounds(view, width, height),
        zoom: view.zoom + 1,
      });
      if (isWanted) setBaseMap(answer);
    }, SETTLE_MS);
    return () => {
      isWanted = false;
      clearTimeout(timer);
    };
  }, [view, width, height]);
  return baseMap;
}
