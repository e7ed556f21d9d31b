import { useQuery } from '@tanstack/react-query';

import { useApp } from '@/components/AppContext';
import type { SearchResult } from '@/lib/places/types';
import { RECENTS_KEY, withRecent } from '@/lib/search/recents';

/** The places chosen lately. While they cannot be read there are none, and nothing is written over them. */
export function useRecents() {
  const { records } = useApp();
  const { data: recents } = useQuery({
    queryKey: [RECENTS_KEY.name],
    queryFn: async () => (await records.read(RECENTS_KEY)) ?? [],
    staleTime: 0,
  });

  function remember(place: SearchResult) {
    // `records` reports a failed write itself.
    if (recents) void Promise.allSettled([records.write(RECENTS_KEY, withRecent(recents, place))]);
  }

  return { recents, remember };
}
