// From format 1, which release 1.1 wrote, to format 2.
import { z } from 'zod';

import { formatDay } from '@/lib/format/time';
import { kindOf } from '@/lib/places/osm/kinds';
import { plainRoute } from '@/lib/places/route';
import type { Place } from '@/lib/places/types';

/** The sample's places had ids far above any of OpenStreetMap's. */
const SAMPLE_ID = /^node\/9\d{11}$/;

function sourceOf(id: string): Place['source'] {
  if (SAMPLE_ID.test(id)) return 'sample';
  return id.startsWith('town/') ? 'towns' : 'osm';
}

const place = z
  .looseObject({ id: z.string(), tags: z.record(z.string(), z.string()) })
  .transform((old) => ({ ...old, source: sourceOf(old.id), kind: kindOf(old.tags)?.label ?? 'Place' }));

const stop = z.looseObject({ place, visited: z.boolean() }).transform(({ visited, ...old }) => ({
  ...old,
  outcome: visited ? 'visited' : null,
  // A town or an address was stored as a landmark.
  place: kindOf(old.place.tags) ? old.place : { ...old.place, category: null },
}));

const quest = z
  .looseObject({ createdAt: z.number(), stops: z.array(stop) })
  .transform((old) => ({ ...old, vias: [], startDate: formatDay(old.createdAt) }));

const findings = z.looseObject({ discoveries: z.array(place) });

const route = z
  .looseObject({ geometry: z.string(), distanceM: z.number(), durationS: z.number() })
  // OSRM gives a length in tenths of a metre, and the sample measured its own.
  .transform((old) => plainRoute({ ...old, source: /\.\d{2}/.test(`${old.distanceM}`) ? 'sample' : 'osm' }));

export const QUEST_MIGRATIONS = [quest.parse];
export const FINDINGS_MIGRATIONS = [findings.parse];
export const ROUTE_MIGRATIONS = [route.parse];
