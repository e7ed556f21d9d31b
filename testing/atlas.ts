import type { Ports } from '@/lib/app/createApp';
import { bundledGuide } from '@/lib/places/atlas/guide';
import { createOsmService } from '@/lib/places/osm/service';
import type { Spot } from '@/lib/places/types';
import { createRoads } from '@/lib/roads/roads';
import { systemClock } from '@/lib/time/clock';
import { readRoads } from '@/scripts/cli/roadsFile';

export const DENVER: Spot = { label: 'Denver', lat: 39.739, lon: -104.985 };
export const MOAB: Spot = { label: 'Moab', lat: 38.573, lon: -109.55 };

export const bundledRoads = createRoads(readRoads);

/** The ports of an app as it is installed, with no server. */
export const ON_THE_ATLAS = {
  guide: bundledGuide,
  builtInServers: null,
  createPlaceService: () => createOsmService({ servers: null, clock: systemClock, canSetUserAgent: false }),
} satisfies Partial<Ports>;
