import PQueue from 'p-queue';

import { runsOf } from '@/lib/geo/grid';
import type { LatLon } from '@/lib/geo/point';
import type { ServerChoice } from '@/lib/places/serverChoice';
import type { Feature, Layer, PlaceService } from '@/lib/places/types';
import type { KeyValueStore } from '@/lib/storage/keyValue';
import { stopIfAborted, unlessAborted, withSignals } from '@/lib/time/abort';
import type { Clock } from '@/lib/time/clock';

import { ALL_LAYERS, layersOf, missingCells, touching, type Coverage } from './coverage';
import { createResponseCache, type CachedResponse } from './responseCache';

interface Dependencies {
  places: PlaceService;
  servers: ServerChoice;
  cacheFiles: KeyValueStore;
  clock: Clock;
}

export interface Area {
  cells: readonly number[];
  layers: readonly Layer[];
  /** Set when the cells are exactly those that this circle touches. */
  circle?: LatLon & { radiusM: number };
}

const keyOf = ({ lat, lon }: LatLon) => `${lat.toFixed(3)},${lon.toFixed(3)}`;

/** The place server behind its cache. Every search goes through here, so no ground is asked for twice. */
export function createPlaceRepository({ places, servers, cacheFiles, clock }: Dependencies) {
  const cache = createResponseCache(cacheFiles, clock);
  const turns = new PQueue({ concurrency: 1 });
  const server = () => servers.current()?.overpassUrl;
  let inFlight = new AbortController();

  function cancelAll() {
    inFlight.abort();
    inFlight = new AbortController();
  }
  servers.onChange(cancelAll);

  /** One at a time, so that each sees what those before it fetched. */
  const inTurn = <T>(signal: AbortSignal, work: (signal: AbortSignal) => Promise<T>) =>
    withSignals([signal, inFlight.signal], (either) =>
      unlessAborted(
        turns.add(() => work(either)),
        either,
      ),
    );

  const list = async () => (await cache.list()).filter((entry) => entry.server === server());

  async function read(entries: Awaited<ReturnType<typeof list>>, signal: AbortSignal) {
    const responses: CachedResponse[] = [];
    for (const entry of entries) {
      stopIfAborted(signal);
      const response = await cache.read(entry);
      if (response) responses.push(response);
    }
    return responses;
  }

  async function ask(
    asked: Omit<Coverage, 'server' | 'fetchedAt'>,
    request: () => Promise<Feature[]>,
    signal: AbortSignal,
  ) {
    stopIfAborted(signal);
    const coverage = { ...asked, server: server() ?? '' };
    return cache.add(coverage, await unlessAborted(request(), signal));
  }

  /** The cached responses for the area, but for those already `known`. */
  async function cached({ cells, layers }: Area, known: ReadonlySet<Coverage>, signal: AbortSignal) {
    const unread = (await list()).filter((entry) => !known.has(entry));
    return read(await touching(unread, cells, layers), signal);
  }

  const cachedParksAround = async (point: LatLon, signal: AbortSignal) =>
    read(
      (await list()).filter(({ around }) => around === keyOf(point)),
      signal,
    );

  return {
    clock,
    /** The place server's address, if one is set. */
    server,
    onServerChange: servers.onChange,
    reverseState: (point: LatLon, signal: AbortSignal) => places.reverseState(point.lat, point.lon, signal),
    cached,
    cachedParksAround,

    /** What covers the area beside the `known` responses: from the cache, and the rest from the server. */
    obtain: (area: Area, known: ReadonlySet<Coverage>, cancel: AbortSignal) =>
      inTurn(cancel, async (signal) => {
        const responses = await cached(area, known, signal);
        const coverages = [...known, ...responses.map(({ coverage }) => coverage)];
        for (const [layers, cells] of await missingCells(coverages, area.cells, area.layers)) {
          const circle = layers === ALL_LAYERS && cells.length === area.cells.length && area.circle;
          const request = () =>
            circle
              ? places.nearby(circle.lat, circle.lon, circle.radiusM, signal)
              : places.placesAlong({ cells }, layersOf(layers), signal);
          responses.push(await ask({ runs: runsOf(cells).flat(), layers }, request, signal));
        }
        return responses;
      }),

    /** A search by area matches outlines, so it misses a park that holds the whole area. */
    obtainParksAround: (point: LatLon, cancel: AbortSignal) =>
      inTurn(cancel, async (signal) => [
        await ask(
          { runs: [], layers: 0, around: keyOf(point) },
          () => places.parksAround(point, signal),
          signal,
        ),
      ]),

    clear() {
      cancelAll();
      return turns.add(cache.clear);
    },
  };
}

export type PlaceRepository = ReturnType<typeof createPlaceRepository>;
