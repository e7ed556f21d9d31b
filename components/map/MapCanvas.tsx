import {
  Camera,
  GeoJSONSource,
  Map as MapView,
  TransformRequestManager,
  type CameraRef,
  type MapRef,
} from '@maplibre/maplibre-react-native';
import { useEffect, useMemo, useRef, useState } from 'react';
import { Platform } from 'react-native';

import { toLatLon } from '@/lib/geo/point';
import { GOOGLE_TILES_URL } from '@/lib/tiles/googleTiles';

import { boxAround, type MapCanvasProps } from './canvas';
import { preparePhoneFiles } from './phoneFiles';
import { SOURCE_IDS, toleranceOf } from './style/mapStyle';
import { TILE_HEADERS, TILE_KEY } from './tileSettings';
import { useMapStyle } from './useMapStyle';

// The renderer fetches tiles itself, so it needs the key's headers too, for that host alone.
if (TILE_KEY) {
  const match = `^${GOOGLE_TILES_URL.replace(/\./g, '\\.')}/`;
  for (const [name, value] of Object.entries(TILE_HEADERS))
    TransformRequestManager.addHeader({ id: name, match, name, value });
}

export function MapCanvas({ scheme, tileUrl, sources, firstView, view, moveMs, ...on }: MapCanvasProps) {
  const style = useMapStyle(preparePhoneFiles, scheme, tileUrl);
  // Given an object, the library writes it out again at every render.
  const styleJson = useMemo(() => style && JSON.stringify(style), [style]);
  const map = useRef<MapRef>(null);
  const camera = useRef<CameraRef>(null);
  /** Since the app last moved the camera. */
  const isTouched = useRef(false);
  const [atMount] = useState({ firstView, view });
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    isTouched.current = false;
    if (isReady)
      camera.current?.easeTo({ ...(view === atMount.view ? atMount.firstView : view), duration: moveMs });
  }, [isReady, view, atMount, moveMs]);

  if (!styleJson) return null;
  return (
    <MapView
      ref={map}
      mapStyle={styleJson}
      // A surface view ignores clipping and screen transitions.
      androidView="texture"
      logo={false}
      attribution={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      onDidFinishLoadingStyle={() => setIsReady(true)}
      onTouchStart={() => (isTouched.current = true)}
      onPress={({ nativeEvent: { lngLat, point } }) =>
        on.onPress(
          toLatLon(lngLat),
          async (layers, reach) =>
            (await map.current?.queryRenderedFeatures(boxAround(point, reach), { layers })) ?? [],
        )
      }
      onLongPress={({ nativeEvent }) => on.onLongPress(toLatLon(nativeEvent.lngLat))}
      onRegionDidChange={({ nativeEvent: { center, zoom, userInteraction, animated } }) =>
        // Android reports the app's animations and those of a double tap or a quick pinch alike.
        on.onSettle(
          { center, zoom },
          Platform.OS === 'android' && animated ? isTouched.current : userInteraction,
        )
      }
    >
      <Camera ref={camera} initialViewState={atMount.firstView} />
      {/* The style must not declare these: the library would adopt its source and drop the first `data`. */}
      {SOURCE_IDS.map((id) => (
        <GeoJSONSource key={id} id={id} data={sources[id]} tolerance={toleranceOf(id)} />
      ))}
    </MapView>
  );
}
