import { lineOf, prepareLine } from '@/lib/geo/routeLine';
import { stateRuns } from '@/lib/geo/stateRuns';
import type { Guide } from '@/lib/places/atlas/guide';
import { isHighlight } from '@/lib/places/osm/roles';
import type { Feature, Route } from '@/lib/places/types';
import { stopIfAborted } from '@/lib/time/abort';
import { forEachInSlices } from '@/lib/time/slices';

import { createCandidateIndex } from './candidateIndex';
import { highlightCells } from './chunks';
import { NO_FILTER, sortPlaces } from './filter';
import { leaveGuideIndex } from './guideIndex';
import type { PlaceRepository } from './placeRepository';
import { selectPlaces } from './select';
import { guidePlacesNear } from './sources/guideSource';
import type { Discovery, Scope } from './types';

export interface RoutePreview {
  /** The states crossed, in driving order. */
  states: string[];
  /** The guide's places and the server's rare kinds, best first. */
  highlights: Discovery[];
}

interface Options {
  guide?: Guide;
  repository?: PlaceRepository;
  routes: readonly Route[];
  scope: Scope;
  signal?: AbortSignal;
}

/** One request for all the routes, which the Quest's own search then finds in the cache. */
async function serverHighlights({
  repository,
  routes,
  scope,
  signal = new AbortController().signal,
}: Options) {
  const highlights: Feature[] = [];
  if (!repository?.server()) return highlights;
  const cells = new Set<number>();
  for (const route of routes)
    await forEachInSlices(await highlightCells(lineOf(route), scope.rangeMiles), (cell) => cells.add(cell));
  for (const { features } of await repository.obtain(
    { cells: [...cells], layers: ['highlights'] },
    new Set(),
    signal,
  )) {
    await forEachInSlices(features, (feature) => isHighlight(feature) && highlights.push(feature));
  }
  return highlights;
}

/** What each route passes. With the guide alone it cannot fail; with a repository it rejects as the server does. */
export async function previewRoutes(options: Options): Promise<RoutePreview[]> {
  const { guide, routes, scope, signal } = options;
  const mapped = await serverHighlights(options);
  const previews: RoutePreview[] = [];
  for (const route of routes) {
    stopIfAborted(signal);
    await prepareLine(route);
    const line = lineOf(route);
    const index = createCandidateIndex(line, route.distanceM);
    await index.add([...(guide ? await guidePlacesNear(guide, line) : []), ...mapped]);
    previews.push({
      states: [...new Set((await stateRuns(line)).map(({ state }) => state))],
      highlights: sortPlaces(selectPlaces(index, { scope, filter: NO_FILTER }, Infinity).discoveries, 'best'),
    });
    if (guide && !options.repository) leaveGuideIndex(line, index);
  }
  return previews;
}
