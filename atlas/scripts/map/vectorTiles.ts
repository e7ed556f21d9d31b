import { gzipSync } from 'node:zlib';

import { groups } from 'd3-array';
import GeoJSONVT from 'geojson-vt';
import { TileType } from 'pmtiles';
import { fromGeojsonVt } from 'vt-pbf';

import { tilesOf, writeArchive, type Coverage } from './archive';
import type { Layers } from './shapes';

/** The last zoom also serves every closer one, so it is finer, and holds what appears only later. */
const LAST_ZOOM = { extent: 8192, tolerance: 2, buffer: 64 };
const EARLIER_ZOOMS = { extent: 2048, tolerance: 1.6, buffer: 16 };

export function buildVectorTiles(layers: Layers, coverage: Coverage): Buffer {
  const tiles = groups(tilesOf(coverage), ([zoom]) => zoom).flatMap(([zoom, addresses]) => {
    const isLast = zoom === coverage.maxZoom;
    const detail = isLast ? LAST_ZOOM : EARLIER_ZOOMS;
    const indexes = Object.entries(layers).map(([name, all]) => {
      const features = all.filter(({ properties }) => isLast || properties.minZoom <= zoom);
      // The library does not simplify at its own last zoom.
      return {
        name,
        index: new GeoJSONVT({ type: 'FeatureCollection', features }, { ...detail, maxZoom: zoom + 1 }),
      };
    });
    return addresses.flatMap((address) => {
      const filled = indexes.flatMap(({ name, index }) => {
        const tile = index.getTile(...address);
        return tile?.features.length ? [[name, tile]] : [];
      });
      if (filled.length === 0) return [];
      const encoded = fromGeojsonVt(Object.fromEntries(filled), { version: 2, extent: detail.extent });
      return [{ address, data: gzipSync(encoded, { level: 9 }) }];
    });
  });
  return writeArchive(tiles, TileType.Mvt, coverage);
}
