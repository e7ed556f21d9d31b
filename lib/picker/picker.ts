import { createStore } from 'zustand/vanilla';

import { readCoordinates } from '@/lib/geo/coordinates';
import type { LatLon } from '@/lib/geo/point';
import { failureKindOf, type FailureKind } from '@/lib/places/failure';
import type { Towns } from '@/lib/places/towns';
import type { PlaceService, SearchResult } from '@/lib/places/types';
import type { Records } from '@/lib/storage/records';

import { isSamePlace, matchingRecents, RECENTS_KEY, withRecent } from './recents';

export const MIN_SEARCH_LENGTH = 2;

export interface PickerState {
  text: string;
  /** What the text means when it is coordinates. */
  point: LatLon | null;
  /** Why the text cannot be used as coordinates. */
  problem: string | null;
  recents: SearchResult[];
  towns: SearchResult[];
  isSearching: boolean;
  /** The service's answer to the current text; null until there is one. */
  results: SearchResult[] | null;
  failure: FailureKind | null;
}

interface Dependencies {
  places: Pick<PlaceService, 'search'>;
  records: Pick<Records, 'read' | 'write'>;
  loadTowns: () => Promise<Towns>;
  near?: LatLon;
}

const UNASKED = { isSearching: false, results: null, failure: null };

/** Typing is answered from the phone alone; only `submit` asks the search service. */
export function createPicker({ places, records, loadTowns, near }: Dependencies) {
  const store = createStore<PickerState>(() => ({
    ...UNASKED,
    text: '',
    point: null,
    problem: null,
    recents: [],
    towns: [],
  }));
  let allRecents: SearchResult[] = [];
  let allTowns: Towns | undefined;
  let latestRequest = 0;

  function suggestionsFor(text: string) {
    const reading = readCoordinates(text);
    const isName = reading.kind === 'text';
    const recents = isName ? matchingRecents(allRecents, text) : [];
    const towns = isName ? (allTowns?.suggest(text, near) ?? []) : [];
    return {
      point: reading.kind === 'point' ? reading.point : null,
      problem: reading.kind === 'invalid' ? reading.message : null,
      recents,
      towns: towns.filter((town) => !recents.some((recent) => isSamePlace(recent, town))),
    };
  }

  return {
    store,

    async load() {
      // Searching works without them, and `records` refuses to replace a list that it could not read.
      allRecents = (await records.read(RECENTS_KEY).catch(() => undefined)) ?? [];
      allTowns = await loadTowns();
      store.setState(({ text }) => suggestionsFor(text));
    },

    setText(text: string) {
      latestRequest++;
      store.setState({ ...UNASKED, text, ...suggestionsFor(text) });
    },

    async submit() {
      const { text, point, problem, isSearching } = store.getState();
      if (point || problem || isSearching || text.trim().length < MIN_SEARCH_LENGTH) return;
      const request = ++latestRequest;
      store.setState({ isSearching: true, failure: null });
      try {
        const results = await places.search(text.trim(), near);
        if (request === latestRequest) store.setState({ isSearching: false, results });
      } catch (error) {
        if (request === latestRequest) store.setState({ isSearching: false, failure: failureKindOf(error) });
      }
    },

    /** Never rejects: `records` reports a failed write itself. */
    async remember(place: SearchResult) {
      allRecents = withRecent(allRecents, place);
      await Promise.allSettled([records.write(RECENTS_KEY, allRecents)]);
    },
  };
}

export type Picker = ReturnType<typeof createPicker>;
