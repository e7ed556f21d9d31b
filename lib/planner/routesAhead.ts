import type { LatLon } from '@/lib/geo/point';
import { prepareLine } from '@/lib/geo/routeLine';
import type { AtlasRoute, Roads, RouteOptions } from '@/lib/roads/types';

interface Begun extends Pick<RouteOptions, 'onFastest'> {
  key: string;
  cancel: AbortController;
  routes: Promise<AtlasRoute[]>;
  fastest?: AtlasRoute;
}

const keyOf = (points: readonly LatLon[], month: number) => JSON.stringify([points, month]);

/** The atlas's routes, ready to be drawn, which can be begun before they are asked for. */
export function createRoutesAhead(roads: Pick<Roads, 'routes'>) {
  let begun: Begun | undefined;

  const find: Roads['routes'] = async (points, options) => {
    const found = await roads.routes(points, options);
    for (const route of found) await prepareLine(route);
    return found;
  };

  function drop() {
    begun?.cancel.abort();
    begun = undefined;
  }

  function begin(points: readonly LatLon[], month: number) {
    const key = keyOf(points, month);
    if (begun?.key === key) return begun;
    drop();
    const cancel = new AbortController();
    function onFastest(route: AtlasRoute) {
      next.fastest = route;
      next.onFastest?.(route);
    }
    const next: Begun = { key, cancel, routes: find(points, { month, signal: cancel.signal, onFastest }) };
    // A failure is not kept: whoever asks later tries again.
    next.routes.catch(() => begun === next && drop());
    return (begun = next);
  }

  const routes: Roads['routes'] = (points, { month, signal, onFastest }) => {
    const taken = begin(points, month);
    begun = undefined;
    if (signal?.aborted) taken.cancel.abort();
    signal?.addEventListener('abort', () => taken.cancel.abort());
    taken.onFastest = onFastest;
    if (taken.fastest) onFastest?.(taken.fastest);
    return taken.routes;
  };

  return { begin: (points: readonly LatLon[], month: number) => void begin(points, month), routes, drop };
}
