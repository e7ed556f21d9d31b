import type { LatLon } from '@/lib/geo/point';
import type { RoadRoute, Roads } from '@/lib/roads/types';

const keyOf = (points: readonly LatLon[], month: number) => JSON.stringify([points, month]);

/** The atlas's routes, which can be begun before they are asked for. */
export function createRoutesAhead(roads: Pick<Roads, 'routes'>) {
  let begun: { key: string; cancel: AbortController; routes: Promise<RoadRoute[]> } | undefined;

  function drop() {
    begun?.cancel.abort();
    begun = undefined;
  }

  function begin(points: readonly LatLon[], month: number) {
    const key = keyOf(points, month);
    if (begun?.key === key) return begun;
    drop();
    const cancel = new AbortController();
    const next = { key, cancel, routes: roads.routes(points, { month, signal: cancel.signal }) };
    // A failure is not kept: whoever asks later tries again.
    next.routes.catch(() => begun === next && drop());
    return (begun = next);
  }

  const routes: Roads['routes'] = (points, { month, signal }) => {
    const taken = begin(points, month);
    begun = undefined;
    if (signal?.aborted) taken.cancel.abort();
    signal?.addEventListener('abort', () => taken.cancel.abort());
    return taken.routes;
  };

  return { begin: (points: readonly LatLon[], month: number) => void begin(points, month), routes, drop };
}
