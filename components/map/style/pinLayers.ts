import type { SymbolLayerSpecification } from '@maplibre/maplibre-react-native';

import { CATEGORY_COLORS, COLORS, type Scheme } from '@/lib/theme/colors';
import { CATEGORY_INKS, MAP_COLORS, PIN_COLORS } from '@/lib/theme/mapColors';

import { byZoom, ink, line, MARK, text, where, type Expression, type Layer } from './layer';

type Layout = SymbolLayerSpecification['layout'];

export const ICON_LAYERS = ['selected', 'stops', 'places-foot', 'places-side', 'unnamedPlaces'];
export const DOT_LAYERS = ['farDots', 'dots'];

const ALWAYS = { 'icon-allow-overlap': true, 'text-allow-overlap': true, 'icon-padding': 0 };

/** A route's time that has no room on its line stands next to it. */
const STEP_ASIDE: Layout = {
  'text-variable-anchor': ['center', 'top', 'bottom', 'left', 'right'],
  'text-radial-offset': 0.8,
};

const byCategory = (colors: Record<string, string>) =>
  ['match', ['get', 'category'], ...Object.entries(colors).flat(), PIN_COLORS.end] as unknown as Expression;

type Anchor = 'top' | 'bottom' | 'left' | 'right';

const beside = (ems: number | Expression, anchors: Anchor[]): Layout => ({
  'text-variable-anchor': anchors,
  'text-max-width': 8,
  'text-radial-offset': ems,
  'text-justify': 'auto',
  'text-padding': 1,
});

/** From afar, hundreds of dots would bury the route, so they lie under it. */
export const dotLayer = (scheme: Scheme, id: 'farDots' | 'dots'): Layer => ({
  id,
  [id === 'dots' ? 'minzoom' : 'maxzoom']: 4.5,
  source: 'places',
  type: 'circle',
  paint: {
    'circle-color': byCategory(scheme === 'dark' ? CATEGORY_INKS.dark : CATEGORY_COLORS),
    'circle-radius': byZoom({ 2: 1.2, 5: 2.4, 10: 4 }),
    'circle-stroke-color': MAP_COLORS[scheme].halo,
    'circle-stroke-width': byZoom({ 2: 0.3, 5: 0.8, 10: 1.4 }),
  },
});

/** The renderer places the last layer first, and leaves out whatever would collide with what it has placed. */
export function pinLayers(scheme: Scheme): Layer[] {
  const { halo } = MAP_COLORS[scheme];
  const colors = COLORS[scheme];
  const white = { 'text-color': PIN_COLORS.ring };
  const pins = (id: string, kinds: string[], layout: Layout, paint: object = white): Layer => ({
    id,
    source: 'pins',
    type: 'symbol',
    filter: where('kind', ...kinds),
    layout,
    paint,
  });
  const placeIcon: Layout = { 'icon-image': ['get', 'category'], 'symbol-sort-key': ['get', 'rank'] };
  const disc: Layout = { ...ALWAYS, 'icon-image': ['get', 'icon'], 'text-offset': [0, 0.06] };
  // A name with no room above or below turns toward the middle of the trip, away from the screen's edge.
  const names = (kinds: string[], size: number, ems: number | Expression) =>
    (['left', 'right'] as const).map((half): Layer => ({
      id: `${kinds[0]}-names-${half}`,
      source: 'pins',
      type: 'symbol',
      filter: ['all', where('kind', ...kinds), where('half', half)],
      layout: { ...text('name', 'bold', size), ...beside(ems, ['top', 'bottom', half]) },
      paint: ink(colors.ink, halo),
    }));
  const places = (nameAt: string, anchors: Anchor[]): Layer => ({
    id: `places-${nameAt}`,
    source: 'places',
    type: 'symbol',
    filter: where('nameAt', nameAt),
    layout: {
      ...placeIcon,
      ...text('name', 'bold', 12.5),
      ...beside(1.1, anchors),
      'icon-padding': byZoom({ 5: 3, 9: 0 }),
    },
    paint: { ...ink(byCategory(CATEGORY_INKS[scheme]), halo), 'text-halo-width': 1.6 },
  });
  const time = (role: string, image: string, color: string): Layer => ({
    id: `${role}RouteLabels`,
    source: 'routeLabels',
    type: 'symbol',
    filter: where('role', role),
    layout: {
      ...text('name', 'bold', 14),
      'text-max-width': 20,
      'icon-image': image,
      'icon-text-fit': 'width',
      'icon-padding': 0,
      ...STEP_ASIDE,
      ...(role === 'chosen' && ALWAYS),
    },
    paint: { 'text-color': color },
  });

  return [
    // Not a symbol, which would hide the town or the place that was searched for.
    {
      id: 'centre',
      source: 'pins',
      type: 'circle',
      filter: where('kind', 'centre'),
      paint: MARK,
    },
    {
      id: 'unnamedPlaces',
      source: 'places',
      type: 'symbol',
      minzoom: 8.5,
      layout: { ...placeIcon, 'icon-size': byZoom({ 8.5: 0.65, 12: 1 }) },
    },
    places('foot', ['top', 'bottom', 'left', 'right']),
    places('side', ['left', 'right', 'top', 'bottom']),
    {
      id: 'you-halo',
      source: 'you',
      type: 'circle',
      paint: { 'circle-color': PIN_COLORS.you, 'circle-radius': 14, 'circle-opacity': 0.18 },
    },
    // Unseen: it keeps names off the dot.
    {
      id: 'you-room',
      source: 'you',
      type: 'symbol',
      layout: { ...ALWAYS, 'icon-image': 'via', 'icon-size': 0.7 },
      paint: { 'icon-opacity': 0 },
    },
    line('leaders', { source: 'pins', filter: where('kind', 'leader') }, colors.inkSoft, 0.9),
    {
      id: 'feet',
      source: 'pins',
      type: 'circle',
      filter: where('kind', 'foot'),
      paint: { 'circle-color': colors.inkSoft, 'circle-radius': 2 },
    },
    ...names(['stop', 'via'], 13, ['match', ['get', 'icon'], 'stop', 1.35, 1.1]),
    ...names(['end'], 15, 1.25),
    time('other', `time-${scheme}`, colors.ink),
    time('chosen', 'time-chosen', PIN_COLORS.ring),
    pins('ends', ['end', 'via'], { ...disc, ...text('mark', 'bold', 13) }),
    pins('stops', ['stop'], {
      ...disc,
      ...text('mark', 'bold', ['match', ['get', 'icon'], 'stop-small', 11.5, 14]),
    }),
    // Over the stops, which on a small map would hide it.
    {
      id: 'you',
      source: 'you',
      type: 'circle',
      paint: {
        'circle-color': PIN_COLORS.you,
        'circle-radius': 6,
        'circle-stroke-color': PIN_COLORS.ring,
        'circle-stroke-width': 2,
      },
    },
    pins(
      'selectedName',
      ['selectedPlace', 'selectedStop'],
      {
        ...ALWAYS,
        ...text('name', 'bold', 15),
        'text-max-width': 9,
        'text-anchor': 'top',
        'text-radial-offset': ['match', ['get', 'kind'], 'selectedStop', 1.4, 0.4],
      },
      { ...ink(colors.ink, halo), 'text-halo-width': 2 },
    ),
    pins('selected', ['selectedPlace', 'selectedStop'], {
      ...disc,
      ...text('mark', 'bold', 19),
      'icon-anchor': ['match', ['get', 'kind'], 'selectedStop', 'center', 'bottom'],
    }),
  ];
}
