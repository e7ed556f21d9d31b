import type { StyleSpecification } from '@maplibre/maplibre-react-native';

import type { Scheme } from '@/lib/theme';
import { MAP_COLORS } from '@/lib/theme/mapColors';

import { groundLayers } from './groundLayers';
import type { Layer } from './layer';
import { nameLayers } from './nameLayers';
import { dotLayer, pinLayers } from './pinLayers';
import { routeLayers } from './routeLayers';

/** The GeoJSON sources that the style's layers draw, which each renderer adds itself. */
export const SOURCE_IDS = [
  'grid',
  'sights',
  'outlinedState',
  'ring',
  'gaps',
  'routes',
  'drive',
  'track',
  'routeLabels',
  'places',
  'pins',
  'you',
] as const;
export type SourceId = (typeof SOURCE_IDS)[number];

/** How far a source's lines may be simplified. The renderers' usual amount makes a circle angular. */
export const toleranceOf = (id: SourceId) => (id === 'ring' ? 0 : 0.375);

export type ArchiveName = 'relief' | 'world' | 'roads' | 'labels';

/** Where the renderer can read the bundled files. */
export interface MapFiles {
  /** Holds the glyphs and sprites. It ends in a slash. */
  folder: string;
  archives: [name: ArchiveName, address: string][];
}

type Base = Pick<StyleSpecification, 'sources'> & { ground: Layer[]; names: Layer[] };

const NO_BASE: Base = { sources: {}, ground: [], names: [] };

const googleBase = (tileUrl: string): Base => ({
  sources: { google: { type: 'raster', tiles: [tileUrl], tileSize: 256 } },
  ground: [{ id: 'google', type: 'raster', source: 'google' }],
  names: [],
});

const bundledBase = (scheme: Scheme, { archives }: MapFiles): Base => ({
  sources: Object.fromEntries(
    archives.map(([name, address]) => {
      const url = `pmtiles://${address}`;
      return [name, name === 'relief' ? { type: 'raster', url } : { type: 'vector', url }];
    }),
  ),
  ground: groundLayers(scheme),
  names: nameLayers(scheme),
});

/** The one style of phones and the web. Without `files`, which a full disk can cause, lines and dots still draw. */
export function mapStyle(scheme: Scheme, files: MapFiles | null, googleTileUrl?: string): StyleSpecification {
  const base = googleTileUrl ? googleBase(googleTileUrl) : files ? bundledBase(scheme, files) : NO_BASE;
  // Google's tiles are light in both schemes.
  const ground = googleTileUrl ? 'light' : scheme;
  const layers: Layer[] = [
    { id: 'land', type: 'background', paint: { 'background-color': MAP_COLORS[ground].land } },
    ...base.ground,
    dotLayer(ground, 'farDots'),
    ...routeLayers(ground),
    dotLayer(ground, 'dots'),
    ...base.names,
    ...pinLayers(ground),
  ];
  return {
    version: 8,
    sources: base.sources,
    layers: layers.filter(({ type }) => files || type !== 'symbol'),
    ...(files && { glyphs: `${files.folder}{fontstack}-{range}.pbf`, sprite: `${files.folder}sprite` }),
  };
}
