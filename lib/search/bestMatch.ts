import { failureKindOf } from '@/lib/places/failure';
import type { SearchResult } from '@/lib/places/types';

import { readQuery } from './query';
import { isSameResult } from './results';
import type { Search } from './search';

/** The one place that the text means, for callers that cannot offer a list. It throws rather than guess. */
export async function bestMatch(search: Search, text: string): Promise<SearchResult> {
  const query = readQuery(text);
  if (query.kind === 'empty') throw new Error('A place is empty. Give a name or coordinates.');
  if (query.kind === 'invalid') throw new Error(`"${text.slice(0, 80)}": ${query.title}. ${query.message}`);
  const { results, fit } = (await search.prepare())(query);
  const [first] = results;
  if (first && query.kind !== 'name') return first;
  const own = fit === 'whole' || fit === 'likely' ? first : undefined;

  let hint = first ? ` Did you mean ${[first.name, first.state ?? first.country].join(', ')}?` : '';
  try {
    const answers = await search.askServer(query);
    const isAgreed = own && fit === 'whole' && answers.some((answer) => isSameResult(own, answer));
    if (answers[0] && !isAgreed) return answers[0];
  } catch (error) {
    if (failureKindOf(error) !== 'noServer' && !own) throw error;
    hint += ' Addresses and businesses need a search server.';
  }
  if (!own) throw new Error(`No place matches "${text}".${hint}`);
  return own;
}
