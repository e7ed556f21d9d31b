import { z } from 'zod';

import { sourceOfId } from '@/lib/places/formatOne';
import { placeSchema } from '@/lib/places/placeSchema';
import type { SearchResult } from '@/lib/places/types';
import type { RecordKey } from '@/lib/storage/recordKey';

import { isSameResult, withoutTwins } from './results';
import { wordsOf } from './spelling';

const MAX_RECENTS = 8;

const formatOne = z.array(
  z.looseObject({ id: z.string() }).transform((old) => ({
    ...old,
    category: null,
    source: sourceOfId(old.id),
  })),
);

export const RECENTS_KEY: RecordKey<SearchResult[]> = {
  name: 'recentPlaces',
  schema: z.array(
    placeSchema.extend({
      state: z.string().nullable(),
      locality: z.string().optional(),
      country: z.string().optional(),
    }),
  ),
  migrations: [formatOne.parse],
};

export const withRecent = (recents: readonly SearchResult[], place: SearchResult) =>
  withoutTwins([place, ...recents], MAX_RECENTS);

/** The recent places that fit the text lead the results, unless the first result is the very name typed. */
export function withMatchingRecents(
  { results, isWhole }: { results: readonly SearchResult[]; isWhole: boolean },
  recents: readonly SearchResult[],
  text: string,
): SearchResult[] {
  const spaced = (words: string) => ` ${wordsOf(words).join(' ')}`;
  const matching = recents
    .filter(({ name, state }) => spaced(`${name} ${state ?? ''}`).includes(spaced(text)))
    .map((recent) => results.find((result) => isSameResult(result, recent)) ?? recent);
  return withoutTwins([...results.slice(0, isWhole ? 1 : 0), ...matching, ...results]);
}
