import { readFileSync } from 'node:fs';

import { mapStyle, SOURCE_IDS } from '@/components/map/style/mapStyle';
import { GLYPH_RANGES } from '@/lib/tiles/glyphs';

// Read as text, since only the bundler can load its `require`s.
const MANIFEST = 'components/map/assets.ts';

/** Each file that the style makes a renderer ask for, with its path in the project. */
export function filesNamedByStyle(): Map<string, string> {
  const { layers, glyphs = '', sprite } = mapStyle('light', { folder: '', archives: [] });
  const ownSources = new Set<string>(SOURCE_IDS);
  const names = [
    ...layers.flatMap((layer) => ('source' in layer && !ownSources.has(layer.source) ? [layer.source] : [])),
    ...layers
      .flatMap((layer) =>
        layer.type === 'symbol' && layer.layout?.['text-font'] ? [String(layer.layout['text-font'])] : [],
      )
      .flatMap((font) =>
        GLYPH_RANGES.map((range) => glyphs.replace('{fontstack}', font).replace('{range}', range)),
      ),
    ...['.json', '.png', '@2x.json', '@2x.png'].map((ending) => `${sprite}${ending}`),
  ];
  const listed = [...readFileSync(MANIFEST, 'utf8').matchAll(/'(.+?)'[:,] require\('@\/(.+?)'\)/g)];
  return new Map(
    names.map((name) => {
      const path = listed.find((entry) => entry[1] === name)?.[2];
      if (!path) throw new Error(`The map's style names ${name}, which ${MANIFEST} lacks`);
      return [name, path];
    }),
  );
}
