import 'maplibre-gl/dist/maplibre-gl.css';

import type { FeatureCollection } from 'geojson';
import {
  Map as GlMap,
  setWorkerUrl,
  type GeoJSONSource,
  type LngLat,
  type MapMouseEvent,
  type StyleSpecification,
} from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { prepareBrowserFiles } from './browserFiles';
import { boxAround, type MapCanvasProps } from './canvas';
import { collect } from './features';
import { SOURCE_IDS, toleranceOf } from './style/mapStyle';
import { useMapStyle } from './useMapStyle';

setWorkerUrl('/maplibre-gl-worker.mjs');

const FILL_PARENT = { position: 'absolute', inset: 0, isolation: 'isolate' } as const;
const EMPTY_SOURCES = Object.fromEntries(
  SOURCE_IDS.map((id) => [id, { type: 'geojson', data: collect(), tolerance: toleranceOf(id) }]),
);

const pointOf = ({ lat, lng }: LngLat) => ({ lat, lon: lng });

function SourceData({ map, id, data }: { map: GlMap; id: string; data: FeatureCollection }) {
  useEffect(() => {
    void map.getSource<GeoJSONSource>(id)?.setData(data);
  }, [map, id, data]);
  return null;
}

export function BrowserMap({ scheme, tileUrl, sources, firstView, view, moveMs, ...on }: MapCanvasProps) {
  const style = useMapStyle(prepareBrowserFiles, scheme, tileUrl);
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<GlMap | null>(null);
  const [viewAtMount] = useState(view);

  const currentView = useEffectEvent(() => firstView);
  const press = useEffectEvent(({ lngLat, point, target }: MapMouseEvent) =>
    on.onPress(pointOf(lngLat), async (layers, reach) =>
      target.queryRenderedFeatures(boxAround([point.x, point.y], reach), { layers }),
    ),
  );
  const longPress = useEffectEvent(({ lngLat }: MapMouseEvent) => on.onLongPress(pointOf(lngLat)));
  const settle = useEffectEvent((moved: GlMap, isByUser: boolean) =>
    on.onSettle({ center: moved.getCenter().toArray(), zoom: moved.getZoom() }, isByUser),
  );

  useEffect(() => {
    if (!style || !container.current) return;
    const created = new GlMap({
      container: container.current,
      // The two renderers depend on different releases of the style types.
      style: { ...style, sources: { ...style.sources, ...EMPTY_SOURCES } } as StyleSpecification,
      ...currentView(),
      attributionControl: false,
      dragRotate: false,
      touchPitch: false,
    });
    created.touchZoomRotate.disableRotation();
    created.keyboard.disableRotation();
    // Pins are not elements, so browser tests ask the renderer where they are.
    Object.assign(created.getCanvas(), { map: created });
    created.on('style.load', () => setMap(created));
    created.on('click', (event) => press(event));
    created.on('contextmenu', (event) => longPress(event));
    created.on('moveend', ({ originalEvent }) => settle(created, originalEvent !== undefined));
    return () => {
      setMap(null);
      created.remove();
    };
  }, [style]);

  useEffect(() => {
    if (view !== viewAtMount) map?.easeTo({ ...view, duration: moveMs });
  }, [map, view, viewAtMount, moveMs]);

  return (
    <>
      <div ref={container} style={FILL_PARENT} />
      {map && SOURCE_IDS.map((id) => <SourceData key={id} map={map} id={id} data={sources[id]} />)}
    </>
  );
}
