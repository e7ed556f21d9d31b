import type { PlaceService, Servers } from '@/lib/places/types';

/** One PlaceService for the app's life, which asks whichever servers are set at the time. */
export function followServers(
  servers: () => Servers | null,
  create: (servers: Servers | null) => PlaceService,
) {
  let current: { servers: Servers | null; service: PlaceService } | undefined;

  function service() {
    if (current?.servers !== servers()) current = { servers: servers(), service: create(servers()) };
    return current.service;
  }

  const places: PlaceService = {
    routes: (...request) => service().routes(...request),
    search: (...request) => service().search(...request),
    placesAlong: (...request) => service().placesAlong(...request),
    nearby: (...request) => service().nearby(...request),
    parksAround: (...request) => service().parksAround(...request),
    accessTo: (...request) => service().accessTo(...request),
    reverseState: (...request) => service().reverseState(...request),
  };
  return { places, forgetAnswers: () => void (current = undefined) };
}
