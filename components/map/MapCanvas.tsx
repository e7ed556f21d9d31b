import {
  Camera,
  GeoJSONSource,
  Map as MapView,
  TransformRequestManager,
  type CameraRef,
  type MapRef,
} from '@maplibre/maplibre-react-native';
import { useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';

import { toLatLon } from '@/lib/geo/point';
import { GOOGLE_TILES_URL } from '@/lib/tiles/googleTiles';

import { boxAround, type MapCanvasProps } from './canvas';
import { preparePhoneFiles } from './phoneFiles';
import { SOURCE_IDS } from './style/mapStyle';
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
  const map = useRef<MapRef>(null);
  const camera = useRef<CameraRef>(null);
  const [atMount] = useState({ firstView, view });
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (isReady)
      camera.current?.easeTo({ ...(view === atMount.view ? atMount.firstView : view), duration: moveMs });
  }, [isReady, view, atMount, moveMs]);

  if (!style) return null;
  return (
    <MapView
      ref={map}
      mapStyle={style}
      // A surface view ignores clipping and screen transitions.
      androidView="texture"
      logo={false}
      attribution={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      onDidFinishLoadingStyle={() => setIsReady(true)}
      onPress={({ nativeEvent: { lngLat, point } }) =>
        on.onPress(
          toLatLon(lngLat),
          async (layers, reach) =>
            (await map.current?.queryRenderedFeatures(boxAround(point, reach), { layers })) ?? [],
        )
      }
      onLongPress={({ nativeEvent }) => on.onLongPress(toLatLon(nativeEvent.lngLat))}
      onRegionDidChange={({ nativeEvent: { center, zoom, userInteraction, animated } }) =>
        // Android also counts an animation that the app starts as the user's doing.
        on.onSettle({ center, zoom }, userInteraction && !(Platform.OS === 'android' && animated))
      }
    >
      <Camera ref={camera} initialViewState={atMount.firstView} />
      {/* The style must not declare these: the library would adopt its source and drop the first `data`. */}
      {SOURCE_IDS.map((id) => (
        <GeoJSONSource key={id} id={id} data={sources[id]} />
      ))}
    </MapView>
  );
}
