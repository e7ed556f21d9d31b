import { z } from 'zod';

import { runsOf } from '@/lib/geo/grid';
import { outdoorPlaceSchema } from '@/lib/places/placeSchema';
import type { Feature } from '@/lib/places/types';
import type { KeyValueStore } from '@/lib/storage/keyValue';
import { forEachInSlices, type Clock } from '@/lib/time/clock';

const KEEP_MS = 14 * 24 * 3_600_000;
const MAX_CHARACTERS = 40_000_000;
const MAX_PARCELS = 600;
const INDEX_KEY = 'parcels-2';

const labelSchema = z.object({
  key: z.string(),
  source: z.string(),
  /** The first and last cell of each run of cells, in rising order. */
  runs: z.array(z.int()),
  layers: z.int(),
  fetchedAt: z.number(),
  size: z.int(),
});

const featureSchema = outdoorPlaceSchema.extend({
  lines: z.array(z.array(z.tuple([z.number(), z.number()]))).optional(),
});

/** Says what ground a parcel covers, and with which layers (a bit each). */
export type ParcelLabel = z.infer<typeof labelSchema>;

/** One answer of the place service. */
export interface Parcel {
  label: ParcelLabel;
  features: Feature[];
}

export function covers({ runs }: ParcelLabel, cell: number): boolean {
  let low = 0;
  let high = runs.length / 2;
  while (high - low > 1) {
    const middle = (low + high) >> 1;
    if (runs[middle * 2]! <= cell) low = middle;
    else high = middle;
  }
  return runs[low * 2]! <= cell && cell <= runs[low * 2 + 1]!;
}

export function coversAny({ runs }: ParcelLabel, cells: ReadonlySet<number>): boolean {
  for (let run = 0; run < runs.length; run += 2) {
    for (let cell = runs[run]!; cell <= runs[run + 1]!; cell++) if (cells.has(cell)) return true;
  }
  return false;
}

/** A cache that cannot be read or written only costs a request, so its faults count as misses. */
const orMiss = <T>(work: Promise<T>) => work.catch(() => undefined);

/** Parcels in a store of their own, apart from the user's data. The oldest go first. */
export function createParcelCache(files: KeyValueStore, clock: Clock) {
  let labels: ParcelLabel[] = [];
  let loading: Promise<unknown> | undefined;

  async function readIndex() {
    labels = z.array(labelSchema).parse(JSON.parse((await files.getItem(INDEX_KEY)) ?? '[]'));
  }

  async function removeUnlisted() {
    const listed = new Set([INDEX_KEY, ...labels.map(({ key }) => key)]);
    for (const key of await files.getAllKeys()) if (!listed.has(key)) await files.removeItem(key);
  }

  async function list(): Promise<ParcelLabel[]> {
    await (loading ??= orMiss(readIndex()));
    return labels.filter(({ fetchedAt }) => Math.abs(clock.now() - fetchedAt) < KEEP_MS);
  }

  async function readFeatures({ key, size }: ParcelLabel): Promise<Feature[] | undefined> {
    const text = await files.getItem(key);
    if (text?.length !== size) return undefined;
    const features: Feature[] = [];
    await forEachInSlices(text ? text.split('\n') : [], (row) =>
      features.push(featureSchema.parse(JSON.parse(row))),
    );
    return features;
  }

  async function store(label: ParcelLabel, text: string) {
    await files.setItem(label.key, text);
    const fresh = await list();
    let size = 0;
    const kept = [label, ...fresh].filter(
      (other, index) => (size += other.size) <= MAX_CHARACTERS && index < MAX_PARCELS,
    );
    const isEvicting = kept.length <= labels.length;
    labels = kept;
    await files.setItem(INDEX_KEY, JSON.stringify(labels));
    if (isEvicting) await removeUnlisted();
  }

  let serial = 0;
  return {
    list,
    async read(label: ParcelLabel): Promise<Parcel | undefined> {
      const features = await orMiss(readFeatures(label));
      if (!features) labels = labels.filter((other) => other !== label);
      return features && { label, features };
    },
    async add(
      source: string,
      cells: readonly number[],
      layers: number,
      features: Feature[],
    ): Promise<Parcel> {
      const rows: string[] = [];
      await forEachInSlices(features, (feature) => rows.push(JSON.stringify(feature)));
      const text = rows.join('\n');
      const fetchedAt = clock.now();
      const key = `parcel-${fetchedAt}-${serial++}`;
      const label = { runs: runsOf(cells).flat(), key, source, layers, fetchedAt, size: text.length };
      await orMiss(store(label, text));
      return { label, features };
    },
    async clear() {
      await list();
      labels = [];
      await removeUnlisted();
      await files.removeItem(INDEX_KEY);
    },
  };
}
