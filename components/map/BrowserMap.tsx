import 'maplibre-gl/dist/maplibre-gl.css';

import type { FeatureCollection } from 'geojson';
import {
  Map as GlMap,
  Marker,
  setWorkerUrl,
  type GeoJSONSource,
  type LngLat,
  type MapMouseEvent,
  type StyleSpecification,
} from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { Scheme } from '@/lib/theme';

import type { MapCanvasProps } from './canvas';
import { blankStyle, LAYERS, SOURCE_IDS } from './layers';
import type { Pin } from './pins';
import { TILE_SIZE } from './tileSettings';

setWorkerUrl('/maplibre-gl-worker.mjs');

const FILL_PARENT = { position: 'absolute', inset: 0, isolation: 'isolate' } as const;

const pointOf = ({ lat, lng }: LngLat) => ({ lat, lon: lng });

function styleFor(scheme: Scheme): StyleSpecification {
  const blank = blankStyle(scheme);
  const empty = { type: 'geojson', data: { type: 'FeatureCollection', features: [] } };
  const sources = Object.fromEntries(SOURCE_IDS.map((id) => [id, empty]));
  // The two renderers depend on different releases of the style types.
  return { ...blank, sources, layers: [...blank.layers, ...LAYERS[scheme]] } as StyleSpecification;
}

function SourceData({ map, id, data }: { map: GlMap; id: string; data: FeatureCollection }) {
  useEffect(() => {
    void map.getSource<GeoJSONSource>(id)?.setData(data);
  }, [map, id, data]);
  return null;
}

function PinMarker({ map, pin }: { map: GlMap; pin: Pin }) {
  const element = useRef<HTMLDivElement>(null);
  const [lon, lat] = pin.position;
  useEffect(() => {
    if (!element.current) return;
    const marker = new Marker({ element: element.current }).setLngLat([lon, lat]).addTo(map);
    return () => void marker.remove();
  }, [map, lon, lat]);
  // The renderer moves the inner element into the map; React removes only the outer one.
  return (
    <div hidden>
      <div ref={element} aria-hidden style={{ pointerEvents: 'none', zIndex: pin.zIndex }}>
        {pin.view}
      </div>
    </div>
  );
}

export function BrowserMap({ scheme, tileUrl, sources, pins, view, moveMs, ...on }: MapCanvasProps) {
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<GlMap | null>(null);

  const currentView = useEffectEvent(() => view);
  const press = useEffectEvent(({ lngLat }: MapMouseEvent) => on.onPress(pointOf(lngLat)));
  const longPress = useEffectEvent(({ lngLat }: MapMouseEvent) => on.onLongPress(pointOf(lngLat)));
  const settle = useEffectEvent((moved: GlMap, isByUser: boolean) =>
    on.onSettle({ center: moved.getCenter().toArray(), zoom: moved.getZoom() }, isByUser),
  );

  useEffect(() => {
    // Without WebGL the map stays blank and the rest of the screen works.
    if (!container.current || !hasWebGl()) return;
    const created = new GlMap({
      container: container.current,
      style: styleFor(scheme),
      ...currentView(),
      attributionControl: false,
      dragRotate: false,
      touchPitch: false,
    });
    created.touchZoomRotate.disableRotation();
    created.on('style.load', () => setMap(created));
    created.on('click', (event) => press(event));
    created.on('contextmenu', (event) => longPress(event));
    created.on('moveend', ({ originalEvent }) => settle(created, originalEvent !== undefined));
    return () => {
      setMap(null);
      created.remove();
    };
  }, [scheme]);

  useEffect(() => {
    if (!map) return;
    if (map.getLayer('tiles')) map.removeLayer('tiles');
    if (map.getSource('tiles')) map.removeSource('tiles');
    if (tileUrl === undefined) return;
    map.addSource('tiles', { type: 'raster', tiles: [tileUrl], tileSize: TILE_SIZE });
    map.addLayer({ id: 'tiles', type: 'raster', source: 'tiles' }, 'land');
  }, [map, tileUrl]);

  useEffect(() => {
    map?.easeTo({ ...view, duration: moveMs });
  }, [map, view, moveMs]);

  return (
    <>
      <div ref={container} style={FILL_PARENT} />
      {map && SOURCE_IDS.map((id) => <SourceData key={id} map={map} id={id} data={sources[id]} />)}
      {map && pins.map((pin) => <PinMarker key={pin.id} map={map} pin={pin} />)}
    </>
  );
}

let isWebGlThere: boolean | undefined;

function hasWebGl(): boolean {
  if (isWebGlThere !== undefined) return isWebGlThere;
  const context = document.createElement('canvas').getContext('webgl2');
  context?.getExtension('WEBGL_lose_context')?.loseContext();
  return (isWebGlThere = context !== null);
}
