import { useIsFocused } from 'expo-router';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { app } from '@/lib/app/wiring';
import { createGoogleTiles, type BaseMap } from '@/lib/tiles/googleTiles';
import { watchViewport } from '@/lib/tiles/viewport';

import { boundsInView, type CameraView, type Frame } from './camera';
import { TILE_HEADERS, TILE_KEY } from './tileSettings';

const tiles = TILE_KEY
  ? createGoogleTiles({ key: TILE_KEY, headers: TILE_HEADERS, clock: app.clock, records: app.records })
  : null;

const isInFront = () => AppState.currentState !== 'background';

function onAppStateChange(notify: () => void) {
  const listener = AppState.addEventListener('change', notify);
  return () => listener.remove();
}

/** Google's tiles and their credit for what is in view; null with no key, or while no tiles can be had. */
export function useGoogleMap(view: CameraView | null, frame: Frame): BaseMap | null {
  // Starts from the last map's, so that the bundled map does not flash first.
  const [baseMap, setBaseMap] = useState(() => tiles?.latest() ?? null);
  const [show] = useState(() => tiles && watchViewport(tiles, setBaseMap));
  const isFocused = useIsFocused();
  const isOnScreen = useSyncExternalStore(onAppStateChange, isInFront) && isFocused;

  useEffect(() => {
    // The camera counts zoom in 512-point tiles, one level below Google's.
    show?.(view && isOnScreen ? { bounds: boundsInView(view, frame), zoom: view.zoom + 1 } : null);
  }, [show, view, frame, isOnScreen]);
  useEffect(() => () => show?.(null), [show]);
  return baseMap;
}
