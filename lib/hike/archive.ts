import { ascending } from 'd3-array';
import { z } from 'zod';

import { succeeds, type Records } from '@/lib/storage/records';
import { yieldIfDue } from '@/lib/time/slices';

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

/** The id of the hike that the background task last found unfinished, which saves it reading them all. */
const UNFINISHED_KEY = { name: 'unfinishedHike', schema: z.string() };

export interface StoredTrack {
  points: TrackPoint[];
  /** The page that new points go to, and how many of `points` it already holds. */
  openPage: { number: number; length: number };
}

export const isUnfinished = ({ status }: Hike) => status !== 'finished';

/** One record for each hike, and its track in small pages: Android cannot read back a value over 2 MB. */
export function createHikeArchive(records: Records) {
  async function removeUnder(prefix: string) {
    await Promise.all((await records.keys(prefix)).map((key) => records.remove(key)));
  }

  async function readHikes(): Promise<Hike[]> {
    const keys = await records.keys(HIKE_PREFIX);
    const hikes = await Promise.all(keys.map((key) => records.read(hikeKey(key))));
    return hikes.filter((hike) => hike !== undefined).sort((a, b) => b.startedAt - a.startedAt);
  }

  return {
    readHikes,

    async findUnfinished(): Promise<Hike | undefined> {
      const id = await records.read(UNFINISHED_KEY);
      const noted = id === undefined ? undefined : await records.read(hikeKey(HIKE_PREFIX + id));
      if (noted && isUnfinished(noted)) return noted;
      const found = (await readHikes()).find(isUnfinished);
      if (found) await succeeds(records.tryWrite(UNFINISHED_KEY, found.id));
      return found;
    },

    writeHike: (hike: Hike) => records.write(hikeKey(HIKE_PREFIX + hike.id), hike),
    tryWriteHike: (hike: Hike) => records.tryWrite(hikeKey(HIKE_PREFIX + hike.id), hike),

    /** The points that can be read. The last page is enough to go on recording. */
    async readTrack(hikeId: string, which: 'all' | 'last' = 'all'): Promise<StoredTrack> {
      const prefix = pagePrefix(hikeId);
      const numbers = (await records.keys(prefix))
        .map((key) => Number(key.slice(prefix.length)))
        .filter(Number.isSafeInteger)
        .sort(ascending)
        .slice(which === 'last' ? -1 : 0);
      const pages = [];
      for (const number of numbers) {
        // A day's track has well over a hundred pages to check.
        if (pages.length > 0) await yieldIfDue(undefined);
        pages.push(await records.read(pageKey(prefix + number)));
      }
      const pointsByPage = pages.map((rows = []) =>
        rows
          .filter((row) => row !== null)
          .map(toPoint)
          .filter(isUsable),
      );
      const last = { number: numbers.at(-1) ?? -1, length: pointsByPage.at(-1)?.length ?? 0 };
      // A damaged page is left as it is.
      const isWhole = last.length === pages.at(-1)?.length;
      return {
        points: pointsByPage.flat(),
        openPage: isWhole ? last : { number: last.number + 1, length: 0 },
      };
    },

    /**
     * Returns a function that stores what has been added to `points` since now.
     * Points of a failed write go out again with the next one.
     */
    appender(
      hikeId: string,
      points: readonly TrackPoint[],
      openPage: StoredTrack['openPage'],
    ): () => Promise<void> {
      const offset = points.length - openPage.length;
      let storedCount = openPage.length;
      return async () => {
        const count = points.length - offset;
        if (count === storedCount) return;
        const writes = [];
        for (let page = Math.floor(storedCount / POINTS_PER_PAGE); page * POINTS_PER_PAGE < count; page++) {
          const start = offset + page * POINTS_PER_PAGE;
          const rows = points.slice(start, start + POINTS_PER_PAGE).map(toRow);
          writes.push(records.write(pageKey(pagePrefix(hikeId) + (openPage.number + page)), rows));
        }
        await Promise.all(writes);
        storedCount = count;
      };
    },

    /** The record goes first, so that a failure never leaves a hike with part of its track. */
    async remove(hikeId: string): Promise<void> {
      await records.remove(HIKE_PREFIX + hikeId);
      await removeUnder(pagePrefix(hikeId));
    },

    /** Erases the tracks that a failed or interrupted removal left behind. */
    async removeOrphans(): Promise<void> {
      const keys = new Set(await records.keys(''));
      for (const key of keys) {
        if (key.startsWith(TRACK_PREFIX) && !keys.has(HIKE_PREFIX + key.split('/')[1]))
          await records.remove(key);
      }
    },

    async removeAll(): Promise<void> {
      await removeUnder(HIKE_PREFIX);
      await removeUnder(TRACK_PREFIX);
      await records.remove(UNFINISHED_KEY.name);
    },
  };
}

export type Archive = ReturnType<typeof createHikeArchive>;
