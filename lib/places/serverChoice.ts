import { withSignals } from '@/lib/time/abort';

import { createServerPauses, type ServerPauses } from './pauses';
import type { PlaceService, Servers } from './types';

/** The servers in use. Null means the atlas alone. */
export interface ServerChoice {
  current(): Servers | null;
  /** Returns the way to unsubscribe. */
  onChange(listener: () => void): () => void;
}

export type CreatePlaceService = (servers: Servers | null, pauses: ServerPauses) => PlaceService;

/** One PlaceService for the app's life, which asks whichever servers are set at the time. */
export function followServers(servers: ServerChoice, create: CreatePlaceService) {
  // Kept across services, so that saving the settings cannot cut short a pause that a server asked for.
  const serverPauses = createServerPauses();
  const listeners: (() => void)[] = [];
  let current: PlaceService | undefined;
  let lifetime = new AbortController();

  /** Also cancels every request that is still on its way. */
  function forgetAnswers() {
    const ended = lifetime;
    [current, lifetime] = [undefined, new AbortController()];
    ended.abort();
    for (const listener of listeners) listener();
  }
  servers.onChange(forgetAnswers);

  const service = () => (current ??= create(servers.current(), serverPauses));
  const ask = <T>(signal: AbortSignal | undefined, call: (signal: AbortSignal) => Promise<T>) =>
    withSignals([signal, lifetime.signal], call);

  const places: PlaceService = {
    routes: (points, own) => ask(own, (signal) => service().routes(points, signal)),
    search: (text, near, own) => ask(own, (signal) => service().search(text, near, signal)),
    placesAlong: (chunk, layers, own) => ask(own, (signal) => service().placesAlong(chunk, layers, signal)),
    nearby: (lat, lon, radiusM, own) => ask(own, (signal) => service().nearby(lat, lon, radiusM, signal)),
    parksAround: (point, own) => ask(own, (signal) => service().parksAround(point, signal)),
    accessTo: (place, own) => ask(own, (signal) => service().accessTo(place, signal)),
    reverseState: (lat, lon, own) => ask(own, (signal) => service().reverseState(lat, lon, signal)),
  };
  return {
    places,
    serverPauses,
    forgetAnswers,
    /** For whatever else remembers answers, which must not outlive their servers or "Delete all data". */
    onForget: (listener: () => void) => void listeners.push(listener),
  };
}
