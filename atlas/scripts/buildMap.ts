// Compiles assets/map from Natural Earth, GeoNames and the guide. See docs/map.md.
import { mkdir, writeFile } from 'node:fs/promises';

import { buildGlyphs } from './map/glyphs';
import { readLabels } from './map/labels';
import { buildRelief } from './map/relief';
import { readRoads } from './map/roads';
import { NORTH_AMERICA, WORLD } from './map/shapes';
import { buildSprites } from './map/sprites';
import { buildVectorTiles } from './map/vectorTiles';
import { readWorld } from './map/world';

const OUTPUT = 'assets/map';

const PARTS: Record<string, (folder: string) => Promise<Record<string, Uint8Array | string>>> = {
  glyphs: buildGlyphs,
  sprites: buildSprites,
  relief: async (folder) => ({ 'relief.pmtiles': await buildRelief(folder) }),
  world: async (folder) => ({
    'world.pmtiles': buildVectorTiles(await readWorld(folder), { bounds: WORLD, maxZoom: 6 }),
  }),
  roads: async (folder) => ({
    'roads.pmtiles': buildVectorTiles(await readRoads(folder), { bounds: NORTH_AMERICA, maxZoom: 8 }),
  }),
  labels: async (folder) => ({
    'labels.pmtiles': buildVectorTiles(await readLabels(folder), { bounds: WORLD, maxZoom: 6 }),
  }),
};

async function main([folder, ...names]: string[]) {
  if (!folder || names.some((name) => !(name in PARTS))) {
    console.error(`Usage: npm run atlas:map -- FOLDER [${Object.keys(PARTS).join('] [')}]`);
    process.exit(2);
  }
  await mkdir(OUTPUT, { recursive: true });
  for (const [name, build] of Object.entries(PARTS)) {
    if (names.length > 0 && !names.includes(name)) continue;
    for (const [file, content] of Object.entries(await build(folder))) {
      await writeFile(`${OUTPUT}/${file}`, content);
      console.log(`${OUTPUT}/${file}: ${Math.ceil(content.length / 1000)} kB`);
    }
  }
}

void main(process.argv.slice(2));
