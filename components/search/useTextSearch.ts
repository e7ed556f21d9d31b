import { useQuery } from '@tanstack/react-query';
import { useCallback, useMemo, useState } from 'react';

import { useApp } from '@/components/AppContext';
import { useAfterPaint, useServers } from '@/components/ui';
import type { LatLon } from '@/lib/geo/point';
import { queryFailure } from '@/lib/places/failure';
import type { SearchResult } from '@/lib/places/types';
import { readQuery } from '@/lib/search/query';
import { withMatchingRecents } from '@/lib/search/recents';
import { serverTextOf } from '@/lib/search/search';
import { joinAnswers, NO_SUGGESTIONS } from '@/lib/search/suggestions';

interface Options {
  /** One point, or a few along a route. Places near them rank higher. */
  near: readonly LatLon[];
  recents?: readonly SearchResult[];
}

const NONE: readonly SearchResult[] = [];

/** Typing is answered from the phone alone; only `submit` asks the search server. */
export function useTextSearch({ near, recents = NONE }: Options) {
  const { search } = useApp();
  const hasServer = Boolean(useServers()?.nominatimUrl);
  const [isWanted, setIsWanted] = useState(false);
  // A submitted search keeps its `near`, so that moving the map neither asks again nor reorders the rows.
  const [typed, setInput] = useState<{ text: string; submittedNear?: Options['near'] }>({
    text: '',
  });
  // The field shows a key before its matches are looked up.
  const { text, submittedNear } = useAfterPaint(typed);
  const query = useMemo(() => readQuery(text), [text]);
  const serverText = hasServer ? serverTextOf(query) : undefined;

  const { data: suggest } = useQuery({
    queryKey: ['suggestions'],
    queryFn: search.prepare,
    enabled: isWanted || text !== '',
    throwOnError: true,
  });
  const {
    data: answers,
    error,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['search', serverText, submittedNear],
    queryFn: ({ signal }) => search.askServer(query, submittedNear, signal),
    enabled: Boolean(serverText && submittedNear),
    gcTime: 0,
  });

  const rankedFrom = submittedNear ?? near;
  const suggestions = useMemo(
    () => suggest?.(query, rankedFrom) ?? NO_SUGGESTIONS,
    [suggest, query, rankedFrom],
  );
  const results = useMemo(() => {
    const joined = {
      results: joinAnswers(suggestions, answers ?? NONE),
      isWhole: suggestions.fit === 'whole',
    };
    return withMatchingRecents(joined, recents, text);
  }, [suggestions, answers, recents, text]);
  const setText = useCallback((next: string) => setInput({ text: next }), []);
  const isAnswered = suggest !== undefined && query.kind !== 'empty' && query.kind !== 'invalid';

  return {
    text: typed.text,
    /** The text that the results are for. */
    answeredText: text,
    query,
    results,
    hasServer,
    /** What the server could be asked, and has not been. */
    unaskedText: submittedNear ? undefined : serverText,
    isSubmitted: submittedNear !== undefined,
    isSearching: isFetching,
    isLoading: !suggest && query.kind === 'name',
    /** Nothing has the name typed. The results may still hold a town that the text mentions. */
    isUnmatched:
      isAnswered &&
      suggestions.fit === 'nearby' &&
      !answers?.length &&
      results.length === suggestions.results.length,
    failure: queryFailure(error, isFetching),
    prepare: () => setIsWanted(true),
    setText,
    submit: () => (error ? void refetch() : setInput((input) => ({ submittedNear: near, ...input }))),
  };
}

export type TextSearch = ReturnType<typeof useTextSearch>;
