import type { PlaceService, Servers } from './types';

/** The servers in use. Null means the atlas alone. */
export interface ServerChoice {
  current(): Servers | null;
  /** Returns the way to unsubscribe. */
  onChange(listener: () => void): () => void;
}

/** One PlaceService for the app's life, which asks whichever servers are set at the time. */
export function followServers(servers: ServerChoice, create: (servers: Servers | null) => PlaceService) {
  let current: PlaceService | undefined;
  const service = () => (current ??= create(servers.current()));
  const listeners: (() => void)[] = [];

  function forgetAnswers() {
    current = undefined;
    for (const listener of listeners) listener();
  }
  servers.onChange(forgetAnswers);

  const places: PlaceService = {
    routes: (...request) => service().routes(...request),
    search: (...request) => service().search(...request),
    placesAlong: (...request) => service().placesAlong(...request),
    nearby: (...request) => service().nearby(...request),
    parksAround: (...request) => service().parksAround(...request),
    accessTo: (...request) => service().accessTo(...request),
    reverseState: (...request) => service().reverseState(...request),
  };
  return {
    places,
    forgetAnswers,
    /** For whatever else remembers answers, which must not outlive their servers or "Delete all data". */
    onForget: (listener: () => void) => void listeners.push(listener),
  };
}
