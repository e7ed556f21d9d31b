import type { Scheme } from '@/lib/theme';
import { MAP_COLORS } from '@/lib/theme/mapColors';

import { byZoom, line, where, type Layer } from './layer';

/** One picture serves both schemes. */
const RELIEF = {
  light: { 'raster-brightness-min': 0.6, 'raster-brightness-max': 0.975 },
  dark: {
    'raster-brightness-min': 0.04,
    'raster-brightness-max': 0.25,
    'raster-saturation': -0.15,
    'raster-hue-rotate': 60,
  },
};

const world = (layer: string) => ({ source: 'world', 'source-layer': layer });
const roads = (...ranks: string[]) => ({
  source: 'roads',
  'source-layer': 'roads',
  filter: where('rank', ...ranks),
});

/** The bundled map below the routes. */
export function groundLayers(scheme: Scheme): Layer[] {
  const colors = MAP_COLORS[scheme];
  // Shores are right to about a kilometre, which from close by would put a beach walk out at sea.
  const untilClose = byZoom({ 11.5: 1, 13.5: 0 });
  const from = (zoom: number) => ({ 'line-opacity': byZoom({ [zoom]: 0, [zoom + 1]: 1 }) });
  return [
    {
      id: 'relief',
      type: 'raster',
      source: 'relief',
      // It has a pixel for every 3 km, so it fades as the camera comes close.
      paint: {
        ...RELIEF[scheme],
        'raster-opacity': byZoom({ 5: 1, 7: 0.8, 9: 0.6, 12: 0.5 }),
        'raster-fade-duration': 0,
      },
    },
    {
      id: 'urban',
      type: 'fill',
      ...world('urban'),
      paint: { 'fill-color': colors.urban, 'fill-opacity': byZoom({ 4: 0, 6: 0.85, 10: 0.7, 13: 0 }) },
    },
    line('rivers', world('rivers'), colors.shore, byZoom({ 3: 0.4, 7: 1.3, 11: 4 }), {
      'line-opacity': byZoom({ 10: 1, 12: 0 }),
    }),
    {
      id: 'water',
      type: 'fill',
      ...world('water'),
      paint: { 'fill-color': colors.water, 'fill-opacity': untilClose },
    },
    line('shore', world('water'), colors.shore, byZoom({ 2: 0.3, 9: 1 }), { 'line-opacity': untilClose }),
    line('grid', { source: 'grid' }, colors.landform, 0.6, {
      'line-opacity': byZoom({ 11.5: 0, 12.5: 0.22 }),
    }),
    line('state-borders', world('states'), colors.border, byZoom({ 2: 0.4, 5: 0.9, 9: 1.4 }), {
      'line-dasharray': [4, 2.5],
    }),
    line('national-borders', world('countries'), colors.border, byZoom({ 2: 0.8, 9: 2 })),
    line('ferries', roads('ferry'), colors.waterName, 0.8, {
      'line-dasharray': [3, 4],
      'line-opacity': 0.45,
    }),
    line('unpaved', roads('unpaved'), colors.roadEdge, byZoom({ 6: 0.7, 11: 1.8 }), {
      'line-dasharray': [2, 2],
    }),
    line('minor-edge', roads('minor'), colors.roadEdge, byZoom({ 6: 0.3, 8: 1, 10: 3, 14: 6.4 })),
    line(
      'secondary-edge',
      roads('secondary'),
      colors.roadEdge,
      byZoom({ 5: 0.3, 7: 1, 8: 2.5, 10: 4, 14: 7.8 }),
    ),
    line(
      'primary-edge',
      roads('primary'),
      colors.roadEdge,
      byZoom({ 4: 0.3, 6: 1.1, 7: 2.6, 10: 5, 14: 9.2 }),
    ),
    line(
      'minor',
      { ...roads('minor'), minzoom: 8.5 },
      colors.road,
      byZoom({ 8.5: 0.5, 10: 1.6, 14: 4.6 }),
      from(8.5),
    ),
    line(
      'secondary',
      { ...roads('secondary'), minzoom: 7 },
      colors.road,
      byZoom({ 7: 0.5, 8: 1.3, 10: 2.5, 14: 6 }),
      from(7),
    ),
    line(
      'primary',
      { ...roads('primary'), minzoom: 6 },
      colors.road,
      byZoom({ 6: 0.5, 7: 1.4, 10: 3.3, 14: 7.4 }),
      from(6),
    ),
    line(
      'freeway-edge',
      roads('freeway'),
      colors.freewayEdge,
      byZoom({ 3: 0.35, 5: 1, 7: 3, 10: 5.4, 14: 11 }),
    ),
    line(
      'freeway',
      { ...roads('freeway'), minzoom: 5.3 },
      colors.freeway,
      byZoom({ 5.3: 0.4, 7: 1.8, 10: 3.9, 14: 9 }),
      from(5.3),
    ),
  ];
}
