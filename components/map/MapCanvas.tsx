import {
  Camera,
  GeoJSONSource,
  Layer,
  Map as MapView,
  Marker,
  RasterSource,
  TransformRequestManager,
  type CameraRef,
} from '@maplibre/maplibre-react-native';
import type { FeatureCollection } from 'geojson';
import { memo, useEffect, useRef, useState } from 'react';
import { Platform, View } from 'react-native';

import { toLatLon } from '@/lib/geo/point';
import type { Scheme } from '@/lib/theme';
import { GOOGLE_TILES_URL } from '@/lib/tiles/googleTiles';

import type { MapCanvasProps } from './canvas';
import { blankStyle, LAYERS, SOURCE_IDS, type SourceId } from './layers';
import { TILE_HEADERS, TILE_KEY, TILE_SIZE } from './tileSettings';

// The renderer fetches tiles itself, so it needs the key's headers too, for that host alone.
if (TILE_KEY) {
  const match = `^${GOOGLE_TILES_URL.replace(/\./g, '\\.')}/`;
  for (const [name, value] of Object.entries(TILE_HEADERS))
    TransformRequestManager.addHeader({ id: name, match, name, value });
}

interface SourceProps {
  id: SourceId;
  data: FeatureCollection;
  scheme: Scheme;
}

// Memoised because the library turns `data` into a string at every render.
const Source = memo(function Source({ id, data, scheme }: SourceProps) {
  return (
    <GeoJSONSource id={id} data={data}>
      {LAYERS[scheme]
        .filter(({ source }) => source === id)
        .map((layer) => (
          <Layer key={layer.id} {...layer} />
        ))}
    </GeoJSONSource>
  );
});

export function MapCanvas({ scheme, tileUrl, sources, pins, view, moveMs, ...on }: MapCanvasProps) {
  const camera = useRef<CameraRef>(null);
  const [firstView] = useState(view);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (isReady) camera.current?.easeTo({ ...view, duration: moveMs });
  }, [isReady, view, moveMs]);

  return (
    <MapView
      mapStyle={blankStyle(scheme)}
      // A surface view ignores clipping and screen transitions.
      androidView="texture"
      logo={false}
      attribution={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      onDidFinishLoadingStyle={() => setIsReady(true)}
      // A marker takes the taps that land on it, and its event bubbles up to this one.
      onPress={({ nativeEvent }) => on.onPress(toLatLon(nativeEvent.lngLat))}
      onLongPress={({ nativeEvent }) => on.onLongPress(toLatLon(nativeEvent.lngLat))}
      onRegionDidChange={({ nativeEvent: { center, zoom, userInteraction, animated } }) =>
        // Android also counts an animation that the app starts as the user's doing.
        on.onSettle({ center, zoom }, userInteraction && !(Platform.OS === 'android' && animated))
      }
    >
      <Camera ref={camera} initialViewState={firstView} />
      {tileUrl !== undefined && (
        <RasterSource key={tileUrl} tiles={[tileUrl]} tileSize={TILE_SIZE}>
          <Layer type="raster" afterId="blank" />
        </RasterSource>
      )}
      {SOURCE_IDS.map((id) => (
        <Source key={id} id={id} data={sources[id]} scheme={scheme} />
      ))}
      {pins.map(({ id, position, zIndex, view: pinView }) => (
        <Marker key={id} id={id} lngLat={position} style={{ zIndex }}>
          <View collapsable={false} aria-hidden>
            {pinView}
          </View>
        </Marker>
      ))}
    </MapView>
  );
}
