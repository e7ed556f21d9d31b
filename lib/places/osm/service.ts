import { ServiceTimeout } from '@/lib/places/failure';
import { createServerPauses, type ServerPauses } from '@/lib/places/pauses';
import type { PlaceService, Servers } from '@/lib/places/types';
import type { Clock } from '@/lib/time/clock';
import { version } from '@/package.json';

import { createNominatim } from './nominatim';
import { createOsrm } from './osrm';
import { createOverpass } from './overpass';
import { createRateLimitedClient, PACE_MS } from './rateLimitedClient';
import { LONG_PAUSE_MS } from './replies';

interface Options {
  servers: Servers | null;
  clock: Clock;
  /** False in a browser, which forbids it. */
  canSetUserAgent: boolean;
  pauses?: ServerPauses;
}

/** Overpass queues a query for up to 15 s before refusing it, so a time-out can be a hidden 429. */
const timeoutFailure = () => new ServiceTimeout('tooHeavy', LONG_PAUSE_MS);

/** The PlaceService on OSRM, Overpass and Nominatim. It never retries: that is the caller's choice. */
export function createOsmService(options: Options): PlaceService {
  const { servers, clock, canSetUserAgent, pauses = createServerPauses() } = options;
  const userAgent = canSetUserAgent ? `OutdoorRouteDiscovery/${version} (${servers?.contact})` : null;
  const shared = { clock, pauses, userAgent, gapMs: PACE_MS, cacheSize: 400 };

  return {
    ...createOsrm(createRateLimitedClient({ ...shared, baseUrl: servers?.osrmUrl, cacheSize: 6 })),
    ...createNominatim(createRateLimitedClient({ ...shared, baseUrl: servers?.nominatimUrl })),
    ...createOverpass(
      createRateLimitedClient({ ...shared, baseUrl: servers?.overpassUrl, gapMs: 0, timeoutFailure }),
    ),
  };
}
