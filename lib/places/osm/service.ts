import { ServiceFailure } from '@/lib/places/failure';
import type { PlaceService, Servers } from '@/lib/places/types';
import type { Clock } from '@/lib/time/clock';

import { createChannel, LONG_PAUSE_MS } from './channel';
import { createNominatim } from './nominatim';
import { createOsrm } from './osrm';
import { createOverpass } from './overpass';

const PRODUCT = 'OutdoorRouteDiscovery/1.0';
/** OSRM and Nominatim both allow one request a second. */
const PACE_MS = 1100;

interface Options {
  servers: Servers | null;
  clock: Clock;
  /** False in a browser, which forbids it. */
  canSetUserAgent: boolean;
}

/** The PlaceService on OSRM, Overpass and Nominatim. It never retries: that is the caller's choice. */
export function createOsmService({ servers, clock, canSetUserAgent }: Options): PlaceService {
  const shared = { clock, userAgent: canSetUserAgent ? `${PRODUCT} (${servers?.contact})` : null };
  // Overpass queues a query for up to 15 s before refusing it, so a time-out can be a hidden 429.
  const timeoutFailure = () => new ServiceFailure('tooHeavy', 'The server took too long', LONG_PAUSE_MS);

  return {
    ...createOsrm(createChannel({ ...shared, baseUrl: servers?.osrmUrl, gapMs: PACE_MS })),
    ...createNominatim(createChannel({ ...shared, baseUrl: servers?.nominatimUrl, gapMs: PACE_MS })),
    ...createOverpass(createChannel({ ...shared, baseUrl: servers?.overpassUrl, gapMs: 0, timeoutFailure })),
  };
}
