import type { SymbolLayerSpecification } from '@maplibre/maplibre-react-native';

import type { Scheme } from '@/lib/theme';
import { MAP_COLORS, PIN_COLORS } from '@/lib/theme/mapColors';
import type { MapFont } from '@/lib/tiles/glyphs';

import { byZoom, ink, text, type Expression, type Layer } from './layer';

const IS_DUE: Expression = ['<=', ['get', 'minZoom'], ['zoom']];

/** The name of an area may step this far aside to find room. */
const roaming = (ems: number | Expression): SymbolLayerSpecification['layout'] => ({
  'text-variable-anchor': ['center', 'bottom', 'top'],
  'text-radial-offset': ems,
});

/** A row of unseen icons, which turns names away from a line. */
const keepClear = (source: string): Layer => ({
  id: `${source}-room`,
  source,
  type: 'symbol',
  layout: {
    'symbol-placement': 'line',
    'symbol-spacing': 8,
    'icon-image': 'via',
    'icon-size': 0.1,
    'icon-padding': 0,
    'icon-rotation-alignment': 'viewport',
    'icon-allow-overlap': true,
  },
  paint: { 'icon-opacity': 0 },
});

/** The bundled map's words. Where two collide, the later layer wins. */
export function nameLayers(scheme: Scheme): Layer[] {
  const colors = MAP_COLORS[scheme];
  const names = (
    layer: string,
    color: string | Expression,
    layout: SymbolLayerSpecification['layout'],
  ): SymbolLayerSpecification => ({
    id: `${layer}-names`,
    type: 'symbol',
    source: 'labels',
    'source-layer': layer,
    filter: IS_DUE,
    layout,
    paint: ink(color, colors.halo),
  });
  const towns = (size: string, color: string, font: MapFont, textSize: Expression): Layer => ({
    ...names('towns', color, {
      ...text('name', font, textSize),
      'icon-image': `town-${scheme}`,
      'text-variable-anchor': [
        'bottom',
        'top',
        'left',
        'right',
        'bottom-left',
        'top-right',
        'bottom-right',
        'top-left',
      ],
      // A town's dot may lie on the route. A city is placed first, and gives way to a pin.
      'icon-allow-overlap': size !== 'city',
      'text-radial-offset': 0.65,
      'text-justify': 'auto',
      'text-padding': 1,
      'symbol-sort-key': ['get', 'minZoom'],
    }),
    id: `${size}-names`,
    filter: ['all', IS_DUE, ['==', ['get', 'size'], size]],
  });

  return [
    {
      ...names('rivers', colors.waterName, {
        ...text('name', 'italic', 12),
        'symbol-placement': 'line',
        'symbol-spacing': 400,
        'text-max-angle': 30,
        'text-letter-spacing': 0.06,
      }),
      source: 'world',
      minzoom: 6,
      maxzoom: 11,
    },
    towns('village', colors.town, 'regular', byZoom({ 5: 11, 10: 13.5 })),
    towns('town', colors.city, 'regular', byZoom({ 4: 11.5, 10: 15 })),
    {
      ...names('landforms', colors.landform, {
        ...text('name', 'italic', byZoom({ 4: 11, 8: 13 })),
        'text-letter-spacing': 0.2,
        'text-max-width': 12,
        'text-line-height': 1.3,
        ...roaming(2),
        'text-rotate': ['get', 'slope'],
      }),
      maxzoom: 9,
    },
    { ...names('lakes', colors.waterName, text('name', 'italic', byZoom({ 4: 11, 9: 14 }))), maxzoom: 13 },
    {
      ...names('states', colors.state, {
        ...text('name', 'regular', byZoom({ 4: 11, 6: 14 })),
        'text-field': ['step', ['zoom'], ['get', 'code'], 4, ['get', 'name']],
        'text-transform': 'uppercase',
        'text-letter-spacing': byZoom({ 3: 0.05, 5: 0.25 }),
        ...roaming(byZoom({ 3: 0.3, 5: 2.5, 7: 4 })),
        'text-line-height': 1.3,
      }),
      maxzoom: 7.5,
    },
    names('parks', colors.park, { ...text('name', 'italic', byZoom({ 5: 11, 9: 14 })), ...roaming(0.8) }),
    {
      id: 'sights',
      source: 'sights',
      type: 'symbol',
      layout: {
        ...text('name', 'regular', 12),
        'icon-image': ['get', 'category'],
        'icon-size': 0.65,
        'icon-padding': 4,
        'text-variable-anchor': ['top', 'bottom', 'left', 'right'],
        'text-radial-offset': 0.85,
        'text-justify': 'auto',
        'symbol-sort-key': ['get', 'rank'],
      },
      paint: { ...ink(colors.town, colors.halo), 'icon-opacity': 0.7 },
    },
    ...['routes', 'drive', 'track'].map(keepClear),
    {
      ...names('shields', colors.town, {
        ...text('number', 'bold', 11),
        'icon-image': [
          'concat',
          ['get', 'shield'],
          ['step', ['length', ['to-string', ['get', 'number']]], '-narrow-', 3, '-wide-'],
          scheme,
        ],
        'icon-padding': 4,
        'symbol-sort-key': ['get', 'minZoom'],
      }),
      source: 'roads',
      paint: { 'text-color': ['match', ['get', 'shield'], 'interstate', PIN_COLORS.ring, colors.town] },
    },
    towns('city', colors.city, 'bold', byZoom({ 2: 11, 5: 13.5, 10: 17 })),
  ];
}
