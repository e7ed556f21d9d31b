import { z } from 'zod';

import { outdoorPlaceSchema } from '@/lib/places/placeSchema';
import type { Feature } from '@/lib/places/types';
import type { KeyValueStore } from '@/lib/storage/keyValue';
import type { Clock } from '@/lib/time/clock';
import { forEachInSlices } from '@/lib/time/slices';

import { coverageSchema, type Coverage } from './coverage';

const KEEP_MS = 14 * 24 * 3_600_000;
const MAX_CHARACTERS = 40_000_000;
const MAX_RESPONSES = 600;
const INDEX_KEY = 'responses-1';

const entrySchema = coverageSchema.extend({ key: z.string(), size: z.int() });

const featureSchema = outdoorPlaceSchema.extend({
  lines: z.array(z.array(z.tuple([z.number(), z.number()]))).optional(),
});

type Entry = z.infer<typeof entrySchema>;

/** One answer of the place server. */
export interface CachedResponse {
  coverage: Coverage;
  features: Feature[];
}

/** A cache that cannot be read or written only costs a request, so its faults count as misses. */
const orMiss = <T>(work: Promise<T>) => work.catch(() => undefined);

/** Responses in a store of their own, apart from the user's data. The oldest go first. */
export function createResponseCache(files: KeyValueStore, clock: Clock) {
  let entries: Entry[] = [];
  let loading: Promise<unknown> | undefined;
  let serial = 0;

  async function readIndex() {
    const rows = z.array(z.unknown()).parse(JSON.parse((await files.getItem(INDEX_KEY)) ?? '[]'));
    await forEachInSlices(rows, (row) => entries.push(entrySchema.parse(row)));
    // Files of an earlier release, or of a write that a kill cut short.
    await removeUnlisted();
  }

  async function removeUnlisted() {
    const listed = new Set([INDEX_KEY, ...entries.map(({ key }) => key)]);
    for (const key of await files.getAllKeys()) if (!listed.has(key)) await files.removeItem(key);
  }

  async function list(): Promise<Entry[]> {
    await (loading ??= orMiss(readIndex()));
    const now = clock.now();
    return entries.filter(({ fetchedAt }) => Math.abs(now - fetchedAt) < KEEP_MS);
  }

  async function readFeatures({ key, size }: Entry): Promise<Feature[] | undefined> {
    const text = await files.getItem(key);
    if (text?.length !== size) return undefined;
    const features: Feature[] = [];
    await forEachInSlices(text ? text.split('\n') : [], (row) =>
      features.push(featureSchema.parse(JSON.parse(row))),
    );
    return features;
  }

  async function store(entry: Entry, text: string) {
    const fresh = await list();
    await files.setItem(entry.key, text);
    let size = 0;
    const kept = [entry, ...fresh].filter(
      (other, index) => (size += other.size) <= MAX_CHARACTERS && index < MAX_RESPONSES,
    );
    const isEvicting = kept.length <= entries.length;
    entries = kept;
    await files.setItem(INDEX_KEY, JSON.stringify(entries));
    if (isEvicting) await removeUnlisted();
  }

  return {
    list,
    async read(entry: Entry): Promise<CachedResponse | undefined> {
      const features = await orMiss(readFeatures(entry));
      if (!features) entries = entries.filter((other) => other !== entry);
      return features && { coverage: entry, features };
    },
    async add(asked: Omit<Coverage, 'fetchedAt'>, features: Feature[]): Promise<CachedResponse> {
      const rows: string[] = [];
      await forEachInSlices(features, (feature) => rows.push(JSON.stringify(feature)), 'rows');
      const text = rows.join('\n');
      const fetchedAt = clock.now();
      const entry = { ...asked, fetchedAt, key: `response-${fetchedAt}-${serial++}`, size: text.length };
      await orMiss(store(entry, text));
      return { coverage: entry, features };
    },
    async clear() {
      await list();
      entries = [];
      await removeUnlisted();
      await files.removeItem(INDEX_KEY);
    },
  };
}
