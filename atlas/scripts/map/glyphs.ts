import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';

import { range as renderRange } from 'fontnik';

import { GLYPH_RANGES, MAP_FONTS, type MapFont } from '@/lib/tiles/glyphs';

const FACES: Record<MapFont, string> = {
  regular:
    require.resolve('@expo-google-fonts/barlow-semi-condensed/500Medium/BarlowSemiCondensed_500Medium.ttf'),
  bold: require.resolve('@expo-google-fonts/barlow-semi-condensed/600SemiBold/BarlowSemiCondensed_600SemiBold.ttf'),
  italic:
    require.resolve('@expo-google-fonts/barlow-semi-condensed/500Medium_Italic/BarlowSemiCondensed_500Medium_Italic.ttf'),
};

export async function buildGlyphs() {
  const files: Record<string, Buffer> = {};
  for (const name of MAP_FONTS) {
    const font = await readFile(FACES[name]);
    for (const range of GLYPH_RANGES) {
      const start = parseInt(range);
      files[`${name}-${range}.pbf`] = await promisify(renderRange)({ font, start, end: start + 255 });
    }
  }
  return files;
}
