import { createStore } from 'zustand/vanilla';

import { readCoordinates } from '@/lib/geo/coordinates';
import type { LatLon } from '@/lib/geo/point';
import { failureKindOf, type FailureKind } from '@/lib/places/failure';
import type { PlaceService, SearchResult } from '@/lib/places/types';

export type PlaceSearchState =
  | { status: 'idle' }
  | { status: 'searching' }
  | { status: 'invalid'; message: string }
  | { status: 'failed'; failure: FailureKind }
  | { status: 'answered'; results: SearchResult[] };

function resultAt(point: LatLon): SearchResult {
  const name = `${point.lat.toFixed(4)}, ${point.lon.toFixed(4)}`;
  return {
    ...point,
    id: `point/${name}`,
    name,
    kind: 'Coordinates',
    category: null,
    source: 'user',
    state: null,
    tags: {},
  };
}

/** Search by name or coordinates. Only the latest question is answered. */
export function createPlaceSearch(places: Pick<PlaceService, 'search'>) {
  const store = createStore<PlaceSearchState>(() => ({ status: 'idle' }));
  let latest = 0;
  let asked: [text: string, near?: LatLon] = [''];

  async function answer(text: string, near?: LatLon): Promise<PlaceSearchState> {
    const reading = readCoordinates(text);
    if (reading.kind === 'invalid') return { status: 'invalid', message: reading.message };
    if (reading.kind === 'point') return { status: 'answered', results: [resultAt(reading.point)] };
    try {
      return { status: 'answered', results: await places.search(text, near) };
    } catch (error) {
      return { status: 'failed', failure: failureKindOf(error) };
    }
  }

  function clear() {
    latest++;
    asked = [''];
    store.setState({ status: 'idle' }, true);
  }

  async function submit(text: string, near?: LatLon) {
    if (!text.trim()) return clear();
    asked = [text, near];
    const request = ++latest;
    store.setState({ status: 'searching' }, true);
    const state = await answer(text.trim(), near);
    if (request === latest) store.setState(state, true);
  }

  return { store, submit, clear, retry: () => submit(...asked) };
}
