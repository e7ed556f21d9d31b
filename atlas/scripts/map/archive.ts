// Writes PMTiles version 3 (https://github.com/protomaps/PMTiles/blob/main/spec/v3/spec.md). The npm package only reads.
import { gzipSync } from 'node:zlib';

import { range } from 'd3-array';
import { Compression, TileType, zxyToTileId } from 'pmtiles';

import type { Bounds } from '@/lib/geo/point';
import { project } from '@/lib/tiles/mercator';

export const TILE_SIZE = 512;
const HEADER_BYTES = 127;
/** The root directory must end within 16 kB, so it only points to leaves. */
const ENTRIES_PER_LEAF = 1024;

export type TileAddress = [zoom: number, x: number, y: number];

export interface Coverage {
  bounds: Bounds;
  maxZoom: number;
}

interface Entry {
  id: number;
  /** How many tiles in a row have this content; 0 for a leaf directory. */
  run: number;
  offset: number;
  length: number;
}

export function tilesOf({ bounds: [west, south, east, north], maxZoom }: Coverage): TileAddress[] {
  return range(maxZoom + 1).flatMap((zoom) => {
    const [from, to] = [project([west, north], zoom), project([east, south], zoom)];
    const span = (axis: 'x' | 'y') => range(Math.floor(from[axis] / TILE_SIZE), to[axis] / TILE_SIZE);
    return span('x').flatMap((x) => span('y').map((y): TileAddress => [zoom, x, y]));
  });
}

const varint = (value: number): number[] =>
  value < 128 ? [value] : [128 + (value % 128), ...varint(Math.floor(value / 128))];

function directoryOf(entries: Entry[]): Buffer {
  const numbers = [
    entries.length,
    ...entries.map(({ id }, index) => id - (entries[index - 1]?.id ?? 0)),
    ...entries.map(({ run }) => run),
    ...entries.map(({ length }) => length),
    ...entries.map(({ offset }) => offset + 1),
  ];
  return gzipSync(Uint8Array.from(numbers.flatMap(varint)));
}

/** Lays the contents end to end, storing equal ones once. */
function pack(contents: { id: number; data: Buffer }[], run: number) {
  const offsets = new Map<string, number>();
  const kept: Buffer[] = [];
  let size = 0;
  const entries = contents.map(({ id, data }): Entry => {
    const key = data.toString('latin1');
    if (!offsets.has(key)) {
      offsets.set(key, size);
      kept.push(data);
      size += data.length;
    }
    return { id, run, offset: offsets.get(key)!, length: data.length };
  });
  return { entries, data: Buffer.concat(kept) };
}

export function writeArchive(
  tiles: { address: TileAddress; data: Buffer }[],
  type: TileType,
  { bounds, maxZoom }: Coverage,
): Buffer {
  const body = pack(
    tiles.map(({ address, data }) => ({ id: zxyToTileId(...address), data })).sort((a, b) => a.id - b.id),
    1,
  );
  const leaves = pack(
    range(0, body.entries.length, ENTRIES_PER_LEAF).map((first) => ({
      id: body.entries[first]!.id,
      data: directoryOf(body.entries.slice(first, first + ENTRIES_PER_LEAF)),
    })),
    0,
  );
  const sections = [directoryOf(leaves.entries), gzipSync('{}'), leaves.data, body.data];

  const header = Buffer.alloc(HEADER_BYTES);
  header.write('PMTiles\x03');
  let offset = HEADER_BYTES;
  sections.forEach(({ length }, index) => {
    header.writeBigUInt64LE(BigInt(offset), 8 + 16 * index);
    header.writeBigUInt64LE(BigInt(length), 16 + 16 * index);
    offset += length;
  });
  const tileCompression = type === TileType.Mvt ? Compression.Gzip : Compression.None;
  const isClustered = 1;
  header.set([isClustered, Compression.Gzip, tileCompression, type, 0, maxZoom], 96);
  bounds.forEach((degrees, index) => header.writeInt32LE(Math.round(degrees * 1e7), 102 + 4 * index));
  return Buffer.concat([header, ...sections]);
}
