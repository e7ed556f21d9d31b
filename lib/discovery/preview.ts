import { lineOf } from '@/lib/geo/routeLine';
import { stateRuns } from '@/lib/geo/stateRuns';
import { loadStateAtlas } from '@/lib/geo/states';
import { kindOf } from '@/lib/places/osm/kinds';
import type { Route } from '@/lib/places/types';
import { unlessUnavailable } from '@/lib/places/unavailable';
import { forEachInSlices } from '@/lib/time/clock';

import { sortPlaces } from './filter';
import type { Ground } from './ground';
import { highlightCells } from './plan';
import { createPool } from './pool';
import type { Discovery, Scope } from './types';

export interface RoutePreview {
  /** The states crossed, in driving order. */
  states: string[];
  /** Best first. */
  highlights: Discovery[] | null;
}

interface Options {
  ground: Ground;
  routes: readonly Route[];
  scope: Scope;
  signal: AbortSignal;
  onChange(previews: RoutePreview[]): void;
}

/** Reports the routes' states at once, then their highlights, which one request fetches for all. */
export async function previewRoutes({ ground, routes, scope, signal, onChange }: Options): Promise<void> {
  const atlas = await loadStateAtlas();
  const cells = new Set<number>();
  const previews: RoutePreview[] = [];
  for (const route of routes) {
    for (const cell of await highlightCells(lineOf(route), scope.rangeMiles)) cells.add(cell);
    previews.push({
      states: [...new Set((await stateRuns(lineOf(route))).map(({ state }) => state))],
      highlights: null,
    });
  }
  if (signal.aborted) return;
  onChange([...previews]);

  const parcels = await unlessUnavailable(ground.obtain([...cells], ['highlights'], new Set(), signal));
  if (!parcels) return;
  const features = parcels
    .flatMap((parcel) => parcel.features)
    .filter(({ tags }) => kindOf(tags)?.isHighlight);
  for (const [index, route] of routes.entries()) {
    const pool = createPool(lineOf(route), route.distanceM, atlas);
    await forEachInSlices(features, pool.add);
    await pool.settle();
    const highlights = sortPlaces(pool.choose(scope, Infinity, []).discoveries, 'best');
    previews[index] = { states: previews[index]?.states ?? [], highlights };
  }
  if (!signal.aborted) onChange(previews);
}
