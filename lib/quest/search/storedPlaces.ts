import { range } from 'd3-array';

import { isWithin } from '@/lib/discovery/filter';
import type { KnownPlace } from '@/lib/discovery/merge';
import { isUnnamed } from '@/lib/discovery/neighbours';
import { worthFromScore } from '@/lib/discovery/score';
import type { Search, StoredSource } from '@/lib/discovery/search';
import { RANGES, type Discovery, type Scope } from '@/lib/discovery/types';
import { isOutdoors } from '@/lib/places/place';
import { CATEGORIES } from '@/lib/places/types';
import type { RecordKey } from '@/lib/storage/recordKey';

import type { Quests } from '../quests';
import type { Quest } from '../types';
import { FIRST_LIST_PART, isAnswerTo, listPart, type StoredList } from './storedLists';

/** A full list, and some of the places folded under it. */
const MOST_STORED = 400;

const asKnown = (place: Discovery): KnownPlace => ({
  ...place,
  name: isUnnamed(place) ? '' : place.name,
  state: place.guide && place.state,
  // A park around the start is pinned at its middle, which may lie far out of range.
  holdsStart: place.category === 'park' && place.offRouteM === 0 && place.alongRouteM === 0,
  listedAs: { name: place.name, worth: worthFromScore(place) },
});

/** A Quest's stored lists and stops, as a source for the search of its current route. */
export function createStoredPlaces(quests: Pick<Quests, 'readPart' | 'writePart'>, getQuest: () => Quest) {
  const { id, routeIndex, routeDistanceM, routeCount, status } = getQuest();
  const otherRoutes = range(routeCount).filter((index) => index !== routeIndex);
  const partsOf = (index: number) => RANGES.map((miles) => listPart(index, miles));
  // Routes share much of their way, so the other routes' lists are read too. The first to name a place wins.
  const parts: RecordKey<StoredList>[] = [
    ...partsOf(routeIndex),
    FIRST_LIST_PART,
    ...otherRoutes.flatMap(partsOf),
  ];
  const unread = new Map(status === 'draft' ? [] : parts.map((part) => [part.name, part]));
  const ownLists = new Map<string, StoredList>();

  const source: StoredSource = {
    async gather({ give }) {
      for (const part of [...unread.values()]) {
        const [read] = await Promise.allSettled([quests.readPart(id, part)]);
        // It is tried again with the next retry, and until then never written over.
        if (read.status === 'rejected') continue;
        unread.delete(part.name);
        const list = read.value;
        if (!list) continue;
        await give([{ features: list.places.map(asKnown) }]);
        if (list.routeIndex === routeIndex && (list.routeDistanceM ?? routeDistanceM) === routeDistanceM)
          ownLists.set(part.name, list);
      }
      const stops = getQuest().stops.map(({ place }) => place);
      await give([{ features: stops.filter(isOutdoors).map(asKnown) }]);
    },
    answers: (query, server) => [...ownLists.values()].some((list) => isAnswerTo(query, server, list)),
  };

  /** The list to store for this range, or none where it could be worse than the stored one. */
  function improve(search: Search, scope: Scope, server: string, isComplete: boolean, old?: StoredList) {
    const wasComplete = old !== undefined && old.holds !== 'some';
    const coversOld = !old || isWithin(old, scope);
    const isBest = isComplete && (coversOld || (wasComplete && old.server === server));
    if (wasComplete && !isBest) return undefined;
    // The search knows the old list's places, so its best of both scopes is at least as good.
    const categories = CATEGORIES.filter(
      (name) => scope.categories.includes(name) || old?.categories.includes(name),
    );
    const { rangeMiles } = scope;
    const { discoveries, folded, found } = search.best({ rangeMiles, categories });
    const kept = discoveries.concat(folded).slice(0, MOST_STORED);
    const isAll = kept.length === found && (coversOld || old.holds === 'all');
    const holds: StoredList['holds'] = !isBest ? 'some' : isAll ? 'all' : 'best';
    const onScreen = coversOld ? [] : search.best(scope).discoveries;
    const byId = new Map([...kept, ...onScreen].map((place) => [place.id, place]));
    const places = [...byId.values()].filter((place) => place.source !== 'guide');
    return { rangeMiles, categories, routeIndex, routeDistanceM, server, holds, places };
  }

  return {
    source,
    /** `isComplete` says that the server has answered for all the ground of the scope. */
    async store(search: Search, scope: Scope, server: string, isComplete: boolean) {
      const part = listPart(routeIndex, scope.rangeMiles);
      const list =
        !unread.has(part.name) && improve(search, scope, server, isComplete, ownLists.get(part.name));
      if (!list) return;
      ownLists.set(part.name, list);
      await quests.writePart(id, part, list);
    },
  };
}
