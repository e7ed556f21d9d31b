import {
  Camera,
  GeoJSONSource,
  Layer,
  Map as MapView,
  Marker,
  RasterSource,
  TransformRequestManager,
  type CameraRef,
  type GeoJSONSourceProps,
} from '@maplibre/maplibre-react-native';
import type { FeatureCollection } from 'geojson';
import { memo, useCallback, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';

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

type SourcePress = NonNullable<GeoJSONSourceProps['onPress']>;

interface SourceProps {
  id: SourceId;
  data: FeatureCollection;
  scheme: Scheme;
  onPress?: SourcePress;
}

// Memoised because the library turns `data` into a string at every render.
const Source = memo(function Source({ id, data, scheme, onPress }: SourceProps) {
  return (
    <GeoJSONSource id={id} data={data} onPress={onPress}>
      {LAYERS[scheme]
        .filter(({ source }) => source === id)
        .map((layer) => (
          <Layer key={layer.id} {...layer} />
        ))}
    </GeoJSONSource>
  );
});

export function MapCanvas({
  scheme,
  tileUrl,
  sources,
  pins,
  view,
  moveMs,
  onPress,
  onLongPress,
  onSettle,
}: MapCanvasProps) {
  const camera = useRef<CameraRef>(null);
  const [firstView] = useState(view);
  const [isReady, setIsReady] = useState(false);
  const latestOnPress = useRef(onPress);
  useEffect(() => {
    latestOnPress.current = onPress;
  });
  const pressSource = useCallback<SourcePress>(
    ({ nativeEvent }) => latestOnPress.current(nativeEvent.features, toLatLon(nativeEvent.lngLat)),
    [],
  );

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
      onLongPress={({ nativeEvent }) => onLongPress(toLatLon(nativeEvent.lngLat))}
      onRegionDidChange={({ nativeEvent: { center, zoom, userInteraction } }) =>
        onSettle({ center, zoom }, userInteraction)
      }
    >
      <Camera ref={camera} initialViewState={firstView} />
      {tileUrl !== undefined && (
        <RasterSource key={tileUrl} tiles={[tileUrl]} tileSize={TILE_SIZE}>
          <Layer type="raster" afterId="blank" />
        </RasterSource>
      )}
      {SOURCE_IDS.map((id) => (
        <Source
          key={id}
          id={id}
          data={sources[id]}
          scheme={scheme}
          onPress={id === 'places' || id === 'routes' ? pressSource : undefined}
        />
      ))}
      {pins.map(({ id, position, view: pinView }) => (
        <Marker key={id} id={id} lngLat={position}>
          <View collapsable={false}>{pinView}</View>
        </Marker>
      ))}
    </MapView>
  );
}
