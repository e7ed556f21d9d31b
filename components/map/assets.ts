/* eslint-disable @typescript-eslint/no-require-imports -- the bundler finds assets by these calls */
import type { ArchiveName } from './style/mapStyle';

export const ARCHIVES: [ArchiveName, number][] = [
  ['relief', require('@/assets/map/relief.pmtiles')],
  ['world', require('@/assets/map/world.pmtiles')],
  ['roads', require('@/assets/map/roads.pmtiles')],
  ['labels', require('@/assets/map/labels.pmtiles')],
];

/** Glyphs and sprites, by the name that the renderer asks for. */
export const SYMBOL_FILES: Record<string, number> = {
  'regular-0-255.pbf': require('@/assets/map/regular-0-255.pbf'),
  'regular-256-511.pbf': require('@/assets/map/regular-256-511.pbf'),
  'bold-0-255.pbf': require('@/assets/map/bold-0-255.pbf'),
  'bold-256-511.pbf': require('@/assets/map/bold-256-511.pbf'),
  'italic-0-255.pbf': require('@/assets/map/italic-0-255.pbf'),
  'italic-256-511.pbf': require('@/assets/map/italic-256-511.pbf'),
  'sprite.json': require('@/assets/map/sprite-json.bin'),
  'sprite.png': require('@/assets/map/sprite-png.bin'),
  'sprite@2x.json': require('@/assets/map/sprite-dense-json.bin'),
  'sprite@2x.png': require('@/assets/map/sprite-dense-png.bin'),
};
