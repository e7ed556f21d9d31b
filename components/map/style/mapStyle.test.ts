import { readFileSync } from 'node:fs';

import { validateStyleMin, type StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import { sum } from 'd3-array';
import { PMTiles } from 'pmtiles';

import { filesNamedByStyle } from '@/atlas/scripts/map/namedFiles';
import type { Position } from '@/lib/geo/point';
import { CATEGORIES } from '@/lib/places/types';
import { project } from '@/lib/tiles/mercator';

import { collect } from '../features';
import { mapStyle, SOURCE_IDS, type MapFiles } from './mapStyle';

const FILES: MapFiles = {
  folder: 'file:///map/',
  archives: (['relief', 'world', 'roads', 'labels'] as const).map((name) => [name, `file:///${name}`]),
};
const GOOGLE = 'https://tile.googleapis.com/{z}/{x}/{y}';

const paths = filesNamedByStyle();
const read = (name: string) => readFileSync(paths.get(name)!);
const sourcesDrawnBy = ({ layers }: ReturnType<typeof mapStyle>) =>
  new Set(layers.flatMap((layer) => ('source' in layer ? [layer.source] : [])));

test.each([
  ['light', mapStyle('light', FILES)],
  ['dark', mapStyle('dark', FILES)],
  ['Google', mapStyle('dark', FILES, GOOGLE)],
  ['fileless', mapStyle('light', null)],
])('the %s style is valid', (_, style) => {
  const added = Object.fromEntries(SOURCE_IDS.map((id) => [id, { type: 'geojson', data: collect() }]));
  expect(
    validateStyleMin({ ...style, sources: { ...style.sources, ...added } } as StyleSpecification),
  ).toEqual([]);
});

test("the bundled map names no server, and is never drawn with Google's", () => {
  expect(JSON.stringify(mapStyle('light', FILES))).not.toContain('http');
  expect(sourcesDrawnBy(mapStyle('light', FILES, GOOGLE))).toEqual(
    new Set(['google', ...SOURCE_IDS.filter((id) => id !== 'grid' && id !== 'sights')]),
  );
});

test('the files that the style names take 20 MB or less', () => {
  expect(sum(paths.keys(), (name) => read(name).length)).toBeLessThanOrEqual(20e6);
});

test.each(['sprite.json', 'sprite@2x.json'])('%s has every icon', (name) => {
  const fixed = (['light', 'dark'] as const)
    .flatMap((scheme) => mapStyle(scheme, FILES).layers)
    .map((layer) => layer.type === 'symbol' && layer.layout?.['icon-image'])
    .filter((image) => typeof image === 'string');
  const ofPins = [...CATEGORIES, 'stop'].flatMap((kind) => [kind, `${kind}-selected`]);
  expect(Object.keys(JSON.parse(read(name).toString()))).toEqual(
    expect.arrayContaining([...fixed, ...ofPins, 'end', 'stop-small']),
  );
});

async function closestTile(archive: string, position: Position): Promise<string> {
  const bytes = new Uint8Array(read(archive));
  const tiles = new PMTiles({
    getKey: () => archive,
    getBytes: async (offset, length) => ({ data: bytes.buffer.slice(offset, offset + length) }),
  });
  const { maxZoom } = await tiles.getHeader();
  const { x, y } = project(position, maxZoom);
  const tile = await tiles.getZxy(maxZoom, Math.floor(x / 512), Math.floor(y / 512));
  return new TextDecoder().decode(tile?.data);
}

test.each<[string, string, Position]>([
  ['labels', 'Moab', [-109.55, 38.57]],
  ['labels', 'Arches National Park', [-109.59, 38.73]],
  ['labels', 'Lake Tahoe', [-120.03, 39.1]],
  ['labels', 'SAN JUAN MOUNTAINS', [-107.3, 37.7]],
  ['labels', 'Hilo', [-155.09, 19.72]],
  ['labels', 'Fairbanks', [-147.72, 64.84]],
  ['roads', 'interstate', [-108.55, 39.1]],
  ['world', 'Colorado River', [-109.55, 38.6]],
])('the %s archive has %s in its place', async (archive, words, position) => {
  expect((await closestTile(archive, position)).includes(words)).toBe(true);
});
