import QuickLRU from 'quick-lru';

import { splitCells } from '@/lib/geo/splitCells';
import type { Feature, PlaceService } from '@/lib/places/types';

import { readElements } from './elements';
import { joinPieces, toFeatures } from './features';
import { MAX_PLACES_BYTES, placesQuery, requestFor } from './queries';
import type { RateLimitedClient } from './rateLimitedClient';
import { busy } from './replies';

/** Places are not spread evenly, so parts aim well under the limit. */
const PART_BYTES = MAX_PLACES_BYTES * 0.6;

/** Asks for the ground whole. Where the server answers with just a size, asks for it in parts. */
export function createPlacesAlong(client: RateLimitedClient): PlaceService['placesAlong'] {
  // Kept until the whole ground has arrived, so that a retry goes on where a failure stopped.
  const answered = new QuickLRU<string, Feature[] | number>({ maxSize: 40, maxAge: 10 * 60_000 });

  return async (chunk, layers, signal) => {
    const queries: string[] = [];

    async function gather(cells: readonly number[]): Promise<Feature[]> {
      const query = placesQuery(cells, layers);
      if (!query) return [];
      const answer =
        answered.get(query) ??
        (await client({ ...requestFor(query), signal }, async (reply) => {
          const elements = await readElements(reply);
          if (elements[0]?.type !== 'count') return toFeatures(elements, { layers, cells: new Set(cells) });
          const bytes = Number(elements[0].tags.bytes);
          if (cells.length > 1 && bytes > MAX_PLACES_BYTES) return bytes;
          throw busy('The reply is not in the expected form');
        }));
      answered.set(query, answer);
      queries.push(query);
      if (Array.isArray(answer)) return answer;
      const parts: Feature[][] = [];
      for (const part of splitCells(cells, Math.ceil(answer / PART_BYTES))) parts.push(await gather(part));
      return joinPieces(parts.flat());
    }

    const features = await gather(chunk.cells);
    for (const query of queries) answered.delete(query);
    return features;
  };
}
