import { useCallback, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useApp } from '@/components/AppContext';
import { afterPaint } from '@/components/ui';
import { NO_FILTER, type Sort } from '@/lib/discovery/filter';
import { NO_FINDINGS } from '@/lib/discovery/knowledge';
import type { Filter, Findings, Scope } from '@/lib/discovery/types';
import type { Quest } from '@/lib/quest/types';
import { listingOf } from './listing';

/** A name narrows the list once the typing pauses, so that no key waits for rows to be drawn. */
const TYPING_PAUSE_MS = 250;

/** What Discoveries shows. After `hold` the rows stay put until the user asks for something else. */
export function useListing({ id, rangeMiles, categories }: Quest) {
  const { quests, questSearch } = useApp();
  const { findings, progress, filter: applied } = useStore(questSearch.store);
  /** A change to the filter shows on its control for a frame before the places are chosen anew. */
  const [tapped, setTapped] = useState<Partial<Filter> | null>(null);
  const filter = useMemo(() => ({ ...applied, ...tapped }), [applied, tapped]);
  const [sort, setSort] = useState<Sort>('closest');
  const [held, setHeld] = useState<Findings | null>(null);
  const [revision, setRevision] = useState(0);
  // Holding the latest findings changes nothing, so a touch does not make the rows and pins anew.
  const behind = held === findings ? null : held;
  const listing = useMemo(() => listingOf(findings, behind, sort), [findings, behind, sort]);
  useEffect(() => () => questSearch.setFilter(NO_FILTER), [questSearch]);

  const refresh = useCallback(() => {
    setHeld(null);
    setRevision((count) => count + 1);
  }, []);
  useEffect(() => {
    if (!tapped) return;
    const apply = () => {
      setTapped(null);
      refresh();
      questSearch.setFilter(tapped);
    };
    if (!tapped.name) return afterPaint(apply);
    const timer = setTimeout(apply, TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [tapped, questSearch, refresh]);
  const setFilter = useCallback(
    (change: Partial<Filter>) => setTapped((earlier) => ({ ...earlier, ...change })),
    [],
  );
  const unfold = useCallback((under: string) => setFilter({ under }), [setFilter]);

  return {
    ...listing,
    /** True until a new search has listed what the phone holds. */
    isBlank: findings === NO_FINDINGS,
    progress,
    filter,
    sort,
    /** Goes up whenever the list is made anew, and so should start from its top. */
    revision,
    refresh,
    hold() {
      if (listing.rows.length > 0 && progress.isAskingServer) setHeld((already) => already ?? findings);
    },
    setFilter,
    /** Lists just this place and the minor ones folded under it. */
    unfold,
    setSort(next: Sort) {
      refresh();
      setSort(next);
    },
    setScope(change: Partial<Scope>) {
      refresh();
      // A category that is no longer searched for would leave an empty list and no pill to undo it.
      if (change.categories) questSearch.setFilter({ categories: null });
      questSearch.setScope(id, { rangeMiles, categories, ...change });
    },
    switchRoute(index: number) {
      refresh();
      quests.switchRoute(id, index);
    },
    retry() {
      refresh();
      questSearch.retry();
    },
  };
}

export type ListingControls = ReturnType<typeof useListing>;
