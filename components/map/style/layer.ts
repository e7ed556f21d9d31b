import type { LayerSpecification, LineLayerSpecification } from '@maplibre/maplibre-react-native';

import { PIN_COLORS } from '@/lib/theme/mapColors';
import type { MapFont } from '@/lib/tiles/glyphs';

export type Layer = LayerSpecification;
export type Expression = Extract<NonNullable<LineLayerSpecification['paint']>['line-width'], unknown[]>;

/** A value that slides between those given for some zooms. */
export const byZoom = (stops: Record<number, number | Expression>) =>
  [
    'interpolate',
    ['linear'],
    ['zoom'],
    ...Object.entries(stops)
      .map(([zoom, value]) => [Number(zoom), value] as const)
      .sort(([a], [b]) => a - b)
      .flat(),
  ] as Expression;

export const where = (property: string, ...values: string[]): Expression => [
  'match',
  ['get', property],
  values,
  true,
  false,
];

export const line = (
  id: string,
  from: Pick<LineLayerSpecification, 'source' | 'source-layer' | 'filter' | 'minzoom'>,
  color: string,
  width: number | Expression,
  paint?: LineLayerSpecification['paint'],
): Layer => ({
  id,
  type: 'line',
  ...from,
  layout: { 'line-cap': 'round', 'line-join': 'round' },
  paint: { 'line-color': color, 'line-width': width, ...paint },
});

/** Where a hike began, or a search is centred. */
export const MARK = {
  'circle-color': PIN_COLORS.end,
  'circle-radius': 4.5,
  'circle-stroke-color': PIN_COLORS.ring,
  'circle-stroke-width': 2.5,
};

export const text = (property: string, font: MapFont, size: number | Expression) => ({
  'text-field': ['get', property] as Expression,
  'text-font': [font],
  'text-size': size,
  'text-line-height': 1.05,
  'text-max-width': 7,
});

export const ink = (color: string | Expression, halo: string) => ({
  'text-color': color,
  'text-halo-color': halo,
  'text-halo-width': 1.3,
});
