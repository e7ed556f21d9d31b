import { z } from 'zod';

import type { Records } from '@/lib/storage/records';

import { isUsable } from './fixes';
import { hikeSchema, type Hike, type TrackPoint } from './types';

const HIKE_PREFIX = 'hike/';
const TRACK_PREFIX = 'track/';
const POINTS_PER_PAGE = 100;

const rowSchema = z.tuple([
  z.number(),
  z.number(),
  z.number().nullable(),
  z.number(),
  z.number(),
  z.number(),
]);
type Row = z.infer<typeof rowSchema>;
/** A damaged row costs only itself. */
const pageSchema = z.array(rowSchema.nullable().catch(null));

const toRow = ({ lat, lon, altM, accuracyM, t, segment }: TrackPoint): Row => [
  lat,
  lon,
  altM,
  accuracyM,
  t,
  segment,
];
const toPoint = ([lat, lon, altM, accuracyM, t, segment]: Row): TrackPoint => ({
  lat,
  lon,
  altM,
  accuracyM,
  t,
  segment,
});
const pagePrefix = (hikeId: string) => `${TRACK_PREFIX}${hikeId}/`;
const hikeKey = (name: string) => ({ name, schema: hikeSchema });
const pageKey = (name: string) => ({ name, schema: pageSchema });

/** One record for each hike, and its track in small pages: Android cannot read back a value over 2 MB. */
export function createArchive(records: Records) {
  async function removeUnder(prefix: string) {
    await Promise.all((await records.keys(prefix)).map((key) => records.remove(key)));
  }

  return {
    async readHikes(): Promise<Hike[]> {
      const keys = await records.keys(HIKE_PREFIX);
      const hikes = await Promise.all(keys.map((key) => records.read(hikeKey(key))));
      return hikes.filter((hike) => hike !== undefined).sort((a, b) => b.startedAt - a.startedAt);
    },

    writeHike: (hike: Hike) => records.write(hikeKey(HIKE_PREFIX + hike.id), hike),

    /** The points that can be read, and the first page number that is free for new ones. */
    async readTrack(hikeId: string): Promise<{ points: TrackPoint[]; freePage: number }> {
      const prefix = pagePrefix(hikeId);
      const keys = await records.keys(prefix);
      const pages = await Promise.all(keys.map((key) => records.read(pageKey(key))));
      const pageNumbers = keys.map((key) => Number(key.slice(prefix.length))).filter(Number.isSafeInteger);
      return {
        points: pages
          .flatMap((page) => page ?? [])
          .filter((row) => row !== null)
          .map(toPoint)
          .filter(isUsable),
        freePage: Math.max(-1, ...pageNumbers) + 1,
      };
    },

    /**
     * Returns a function that stores what has been added to `points` since now, from `firstPage` on.
     * Points of a failed write go out again with the next one.
     */
    appender(hikeId: string, points: readonly TrackPoint[], firstPage: number): () => Promise<void> {
      const offset = points.length;
      let storedCount = 0;
      return async () => {
        const count = points.length - offset;
        if (count === storedCount) return;
        const writes = [];
        for (let page = Math.floor(storedCount / POINTS_PER_PAGE); page * POINTS_PER_PAGE < count; page++) {
          const start = offset + page * POINTS_PER_PAGE;
          const rows = points.slice(start, start + POINTS_PER_PAGE).map(toRow);
          writes.push(records.write(pageKey(pagePrefix(hikeId) + (firstPage + page)), rows));
        }
        await Promise.all(writes);
        storedCount = count;
      };
    },

    async remove(hikeId: string): Promise<void> {
      await records.remove(HIKE_PREFIX + hikeId);
      await removeUnder(pagePrefix(hikeId));
    },

    async removeAll(): Promise<void> {
      await removeUnder(HIKE_PREFIX);
      await removeUnder(TRACK_PREFIX);
    },
  };
}

export type Archive = ReturnType<typeof createArchive>;
