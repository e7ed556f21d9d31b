import PQueue from 'p-queue';

import { cellAt } from '@/lib/geo/grid';
import type { LatLon } from '@/lib/geo/point';
import { CATEGORIES, type Layer, type PlaceService } from '@/lib/places/types';
import type { KeyValueStore } from '@/lib/storage/keyValue';
import { forEachInSlices, type Clock } from '@/lib/time/clock';

import { covers, coversAny, createParcelCache, type Parcel, type ParcelLabel } from './parcelCache';

const LAYERS: readonly Layer[] = ['highlights', ...CATEGORIES];

const bitsOf = (layers: readonly Layer[]) =>
  layers.reduce((bits, layer) => bits | (1 << LAYERS.indexOf(layer)), 0);

async function touching(labels: readonly ParcelLabel[], cells: readonly number[]): Promise<ParcelLabel[]> {
  const wanted = new Set(cells);
  const found: ParcelLabel[] = [];
  await forEachInSlices(labels, (label) => {
    if (coversAny(label, wanted)) found.push(label);
  });
  return found;
}

/** The cells that the parcels leave short of some layer, grouped by the layers that they lack. */
export async function lacking(
  cells: readonly number[],
  layers: readonly Layer[],
  labels: readonly ParcelLabel[],
) {
  const wanted = bitsOf(layers);
  const useful = await touching(
    labels.filter((label) => label.layers & wanted),
    cells,
  );
  const groups = new Map<number, number[]>();
  await forEachInSlices(cells, (cell) => {
    let bits = wanted;
    for (const label of useful) if (bits & label.layers && covers(label, cell)) bits &= ~label.layers;
    if (bits && !groups.get(bits)?.push(cell)) groups.set(bits, [cell]);
  });
  return groups;
}

interface Dependencies {
  places: PlaceService;
  files: KeyValueStore;
  clock: Clock;
  /** Names where the places come from, so that sample and real ones never mix. */
  source?: () => string;
}

/** What the phone holds of the map. Every search goes through here, so no ground is asked for twice. */
export function createGround({ places, files, clock, source = () => 'servers' }: Dependencies) {
  const cache = createParcelCache(files, clock);
  const turns = new PQueue({ concurrency: 1 });
  let clearings = 0;

  const labelsOf = async (from: string) => (await cache.list()).filter((label) => label.source === from);

  /** The cached parcels on these cells, but for those already `known`. */
  async function held(cells: readonly number[], layers: readonly Layer[], known: ReadonlySet<ParcelLabel>) {
    const wanted = bitsOf(layers);
    const labels = (await labelsOf(source())).filter((label) => label.layers & wanted && !known.has(label));
    const parcels: Parcel[] = [];
    for (const label of await touching(labels, cells)) {
      const parcel = await cache.read(label);
      if (parcel) parcels.push(parcel);
    }
    return parcels;
  }

  async function keep(
    from: string,
    cells: readonly number[],
    bits: number,
    answer: ReturnType<PlaceService['nearby']>,
  ) {
    const before = clearings;
    const parcel = await cache.add(from, cells, bits, await answer);
    if (clearings !== before) await cache.clear();
    return parcel;
  }

  return {
    clock,
    held,

    /** What covers the cells beside the `known` parcels: from the cache, and the rest from the service. */
    obtain: (
      cells: readonly number[],
      layers: readonly Layer[],
      known: ReadonlySet<ParcelLabel>,
      signal: AbortSignal,
    ) =>
      turns.add(async () => {
        const parcels = signal.aborted ? [] : await held(cells, layers, known);
        for (const [bits, missing] of await lacking(cells, layers, [
          ...known,
          ...parcels.map(({ label }) => label),
        ])) {
          if (signal.aborted) break;
          const asked = LAYERS.filter((_, index) => bits & (1 << index));
          parcels.push(await keep(source(), missing, bits, places.placesAlong({ cells: missing }, asked)));
        }
        return parcels;
      }),

    /** A search by area matches outlines, so it misses a park that holds the whole area. */
    async parksAround(point: LatLon, isHeldOnly: boolean): Promise<Parcel[]> {
      const from = `${source()} around ${point.lat.toFixed(3)},${point.lon.toFixed(3)}`;
      const [label] = await labelsOf(from);
      const parcel = label && (await cache.read(label));
      if (parcel) return [parcel];
      return isHeldOnly ? [] : [await keep(from, [cellAt(point)], 0, places.parksAround(point))];
    },

    clear() {
      clearings++;
      return cache.clear();
    },
  };
}

export type Ground = ReturnType<typeof createGround>;
