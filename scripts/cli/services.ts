import { createPlaceRepository } from '@/lib/discovery/placeRepository';
import { bundledGuide } from '@/lib/places/atlas/guide';
import { creditsFor, type Credited } from '@/lib/places/credits';
import { createOsmService } from '@/lib/places/osm/service';
import { readServers } from '@/lib/places/servers';
import type { Spot } from '@/lib/places/types';
import { createRoads } from '@/lib/roads/roads';
import { bestMatch } from '@/lib/search/bestMatch';
import { toSpot } from '@/lib/search/results';
import { createSearch } from '@/lib/search/search';
import { createMemoryStore } from '@/lib/storage/keyValue';
import { systemClock as clock } from '@/lib/time/clock';

import type { Sources } from './options';
import { readRoads } from './roadsFile';
import { note } from './tool';

/** The app's own services, with a cache that lasts for this run only. With no `sources`, the servers add to the atlas. */
export function connect(sources: Sources) {
  const addresses = sources === 'atlas' ? null : readServers(process.env);
  if (sources === 'servers' && !addresses?.overpassUrl)
    throw new Error('--sources servers needs a place server. Set EXPO_PUBLIC_OVERPASS_URL.');
  const servers = { current: () => addresses, onChange: () => () => undefined };
  const places = createOsmService({ servers: addresses, clock, canSetUserAgent: true });
  const search = createSearch({ guide: bundledGuide, places });
  return {
    sources,
    servers,
    places,
    roads: createRoads(readRoads),
    guide: sources === 'servers' ? undefined : bundledGuide,
    repository: createPlaceRepository({ places, servers, clock, cacheFiles: createMemoryStore() }),

    /** The best match of the app's own search, whose label says which it was. */
    async findSpot(text: string): Promise<Spot> {
      const match = await bestMatch(search, text);
      const { lat, lon } = toSpot(match);
      const named = [match.name, match.state, match.country].filter(Boolean).join(', ');
      return { lat, lon, label: match.source === 'user' ? text.trim() : named };
    },
  };
}

export type Services = ReturnType<typeof connect>;

export function noteCredits(shown: readonly Credited[]) {
  const credits = creditsFor(shown);
  if (credits.length > 0) note(`Data: ${credits.join(', ')}`);
}
