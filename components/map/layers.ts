import type {
  CircleLayerSpecification,
  FillLayerSpecification,
  LineLayerSpecification,
} from '@maplibre/maplibre-react-native';

import type { Scheme } from '@/lib/theme';

/** Bottom to top. */
export const SOURCE_IDS = ['land', 'outlinedState', 'routes', 'track', 'places', 'you'] as const;
export type SourceId = (typeof SOURCE_IDS)[number];

/** No symbol layers: on phones they need glyphs from a server, so words and icons are views instead. */
export type MapLayer = (FillLayerSpecification | LineLayerSpecification | CircleLayerSpecification) & {
  source: SourceId;
};

export const BASE_COLORS = {
  light: { blank: '#DDE5E6', land: '#EEF0E8', border: '#B4BDB3', outline: '#984F2F' },
  dark: { blank: '#0A1012', land: '#252B26', border: '#4B534D', outline: '#E4A17F' },
};
export const MARK_COLORS = {
  line: '#D97745',
  dark: '#111412',
  disc: '#4F5752',
  ring: '#FFFFFF',
  you: '#2563EB',
};

const ROUND = { 'line-cap': 'round', 'line-join': 'round' } as const;

function casedLine(
  id: string,
  source: SourceId,
  { width, isChosen }: { width: number; isChosen: boolean },
): MapLayer[] {
  const stroke = (suffix: string, color: string, strokeWidth: number, opacity: number): MapLayer => ({
    id: `${id}-${suffix}`,
    source,
    type: 'line',
    filter: ['==', ['get', 'isChosen'], isChosen],
    layout: ROUND,
    paint: { 'line-color': color, 'line-width': strokeWidth, 'line-opacity': opacity },
  });
  return [
    stroke('casing', MARK_COLORS.dark, width + 3.5, isChosen ? 0.72 : 0.4),
    stroke('line', MARK_COLORS.line, width, isChosen ? 1 : 0.4),
  ];
}

function layersFor(scheme: Scheme): MapLayer[] {
  const base = BASE_COLORS[scheme];
  const ring = { 'circle-stroke-color': MARK_COLORS.ring, 'circle-stroke-width': 2 };
  return [
    { id: 'land', source: 'land', type: 'fill', paint: { 'fill-color': base.land } },
    {
      id: 'borders',
      source: 'land',
      type: 'line',
      layout: ROUND,
      paint: { 'line-color': base.border, 'line-width': 1.2 },
    },
    {
      id: 'state-wash',
      source: 'outlinedState',
      type: 'fill',
      paint: { 'fill-color': base.outline, 'fill-opacity': 0.07 },
    },
    {
      id: 'state-edge',
      source: 'outlinedState',
      type: 'line',
      layout: ROUND,
      paint: { 'line-color': base.outline, 'line-width': 2 },
    },
    ...casedLine('other-routes', 'routes', { width: 4.5, isChosen: false }),
    ...casedLine('chosen-route', 'routes', { width: 5.5, isChosen: true }),
    ...casedLine('track', 'track', { width: 4, isChosen: true }),
    {
      id: 'places',
      source: 'places',
      type: 'circle',
      paint: {
        'circle-color': ['to-color', ['get', 'color']],
        'circle-radius': ['to-number', ['get', 'radius']],
        'circle-stroke-color': MARK_COLORS.ring,
        'circle-stroke-width': ['to-number', ['get', 'ring']],
      },
    },
    {
      id: 'you-halo',
      source: 'you',
      type: 'circle',
      paint: { 'circle-color': MARK_COLORS.you, 'circle-radius': 14, 'circle-opacity': 0.18 },
    },
    {
      id: 'you',
      source: 'you',
      type: 'circle',
      paint: { 'circle-color': MARK_COLORS.you, 'circle-radius': 6, ...ring },
    },
  ];
}

/** The one list that the phone and the web both draw. */
export const LAYERS: Record<Scheme, MapLayer[]> = { light: layersFor('light'), dark: layersFor('dark') };

/** Inline, so that nothing has to be fetched before the layers draw. */
export function blankStyle(scheme: Scheme) {
  return {
    version: 8 as const,
    sources: {},
    layers: [
      { id: 'blank', type: 'background' as const, paint: { 'background-color': BASE_COLORS[scheme].blank } },
    ],
  };
}
