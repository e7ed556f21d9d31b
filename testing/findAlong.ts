import { NO_FINDINGS } from '@/lib/discovery/knowledge';
import { createPlaceRepository, type PlaceRepository } from '@/lib/discovery/placeRepository';
import { NOT_RUNNING, searchPlaces, type SearchOptions } from '@/lib/discovery/search';
import type { Position } from '@/lib/geo/point';
import { createRouteLine } from '@/lib/geo/routeLine';
import type { Guide } from '@/lib/places/atlas/guide';
import { GUIDE_KINDS, type GuideKind } from '@/lib/places/atlas/guideKinds';
import type { GuidePlace } from '@/lib/places/atlas/guideRow';
import { CATEGORIES, type GuideFacts, type PlaceService } from '@/lib/places/types';
import { createMemoryStore } from '@/lib/storage/keyValue';

import { createFastClock, FAKE_SERVERS } from './fakePlaces';

const servers = { current: () => FAKE_SERVERS, onChange: () => () => undefined };

export const repositoryOf = (
  places: PlaceService,
  clock = createFastClock(),
  cacheFiles = createMemoryStore(),
) => createPlaceRepository({ places, servers, clock, cacheFiles });

export const within = (rangeMiles: 5 | 15 | 25) => ({ rangeMiles, categories: CATEGORIES });

export function guidePlace(
  name: string,
  kind: GuideKind,
  lat: number,
  lon: number,
  facts?: Partial<GuideFacts>,
): GuidePlace {
  const { category, label } = GUIDE_KINDS[kind];
  const guide: GuideFacts = { tier: 1, effort: 'roadside', ...facts };
  return {
    id: `guide/${name}`,
    name,
    kind: label,
    category,
    source: 'guide',
    lat,
    lon,
    state: 'Oregon',
    tags: {},
    guide,
  };
}

export const guideOf = (places: GuidePlace[]): Guide => ({
  all: () => places,
  within: ([west, south, east, north]) =>
    places.filter(({ lat, lon }) => lat >= south && lat <= north && lon >= west && lon <= east),
});

/** Runs a search to its end. `seen` goes on following it. */
export async function findAlong(
  repository: PlaceRepository | undefined,
  path: readonly Position[],
  options: Partial<SearchOptions> = {},
) {
  const seen = { ...NO_FINDINGS, progress: NOT_RUNNING, unsearched: NOT_RUNNING.unsearched };
  const search = searchPlaces({
    repository,
    line: createRouteLine(path),
    scope: within(15),
    onChange: (findings, progress) =>
      Object.assign(seen, findings, { progress, unsearched: progress.unsearched }),
    ...options,
  });
  await search.settled();
  return { seen, search };
}
