import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useApp } from '@/components/AppContext';
import { NO_FILTER, stretchOf, type Filter, type Sort } from '@/lib/discovery/filter';
import type { Findings, Scope } from '@/lib/discovery/types';
import type { QuestProps } from '../QuestGate';
import { listingOf } from './listing';

/** What Discoveries shows. After `hold` the rows stay put until the user asks for something else. */
export function useListing({ quest }: QuestProps) {
  const { quests, questSearch } = useApp();
  const { findings, progress } = useStore(questSearch.store);
  const { id, routeDistanceM, rangeMiles, categories } = quest;
  const [filter, setFilter] = useState(NO_FILTER);
  const [sort, setSort] = useState<Sort>('closest');
  const [held, setHeld] = useState<Findings | null>(null);
  const [revision, setRevision] = useState(0);
  // Holding the latest findings changes nothing, so a touch does not make the rows and pins anew.
  const behind = held === findings ? null : held;
  const listing = useMemo(() => listingOf(findings, behind, filter, sort), [findings, behind, filter, sort]);

  function refresh() {
    setHeld(null);
    setRevision((count) => count + 1);
  }

  return {
    ...listing,
    progress,
    unsearched: findings.unsearched,
    filter,
    sort,
    /** Goes up whenever the list is made anew, and so should start from its top. */
    revision,
    refresh,
    hold() {
      if (listing.rows.length > 0) setHeld((already) => already ?? findings);
    },
    setFilter(next: Filter) {
      refresh();
      setFilter(next);
      if (next.segment) questSearch.searchFirst(...stretchOf(next.segment, routeDistanceM));
    },
    setSort(next: Sort) {
      refresh();
      setSort(next);
    },
    setScope(change: Partial<Scope>) {
      refresh();
      questSearch.setScope(id, { rangeMiles, categories, ...change });
    },
    switchRoute(index: number) {
      refresh();
      setFilter(NO_FILTER);
      quests.switchRoute(id, index);
    },
    retry() {
      refresh();
      questSearch.retry();
    },
  };
}

export type ListingControls = ReturnType<typeof useListing>;
