// From format 1, which release 1.1 wrote, to format 2.
import { z } from 'zod';

import { formatDay } from '@/lib/format/time';
import { farthestFrom, toLatLon } from '@/lib/geo/point';
import { decodePath } from '@/lib/geo/polyline';
import { CATEGORY_LABELS } from '@/lib/places/categories';
import { sourceOfId } from '@/lib/places/formatOne';
import { taggedKind } from '@/lib/places/osm/kinds';
import { spotSchema } from '@/lib/places/placeSchema';
import { plainRoute } from '@/lib/places/route';
import { CATEGORIES } from '@/lib/places/types';
import { isLoop } from '@/lib/planner/trip';

const place = z
  .looseObject({
    id: z.string(),
    name: z.string(),
    category: z.enum(CATEGORIES),
    tags: z.record(z.string(), z.string()),
  })
  .transform((old) => ({
    ...old,
    source: sourceOfId(old.id),
    kind: taggedKind(old.tags, old.name)?.label ?? CATEGORY_LABELS[old.category].one,
  }));

const stop = z.looseObject({ place, visited: z.boolean() }).transform(({ visited, ...old }) => {
  // A town or an address was stored as a landmark.
  const isOuting = old.place.category !== 'landmark' || taggedKind(old.place.tags) !== null;
  const kind = old.place.source === 'towns' ? 'Town' : 'Place';
  return {
    ...old,
    outcome: visited ? 'visited' : null,
    place: isOuting ? old.place : { ...old.place, category: null, kind },
  };
});

const quest = z
  .looseObject({
    createdAt: z.number(),
    start: spotSchema,
    destination: spotSchema,
    outline: z.string(),
    stops: z.array(stop),
  })
  .transform((old) => {
    // No via was stored, and a round trip cannot be planned again without one.
    const farEnd = isLoop(old) && farthestFrom(old.start, decodePath(old.outline).map(toLatLon));
    return {
      ...old,
      vias: farEnd ? [{ ...farEnd, label: 'Turning point' }] : [],
      startDate: formatDay(old.createdAt),
    };
  });

const findings = z.looseObject({ discoveries: z.array(place) });

const route = z
  .looseObject({ geometry: z.string(), distanceM: z.number(), durationS: z.number() })
  .transform((old) => {
    // OSRM rounds to tenths of a metre. The sample measured its own lengths, and gave times in whole minutes.
    const isRounded = Math.abs(old.distanceM - Number(old.distanceM.toFixed(1))) < 1e-6;
    return plainRoute({ ...old, source: !isRounded && old.durationS % 60 === 0 ? 'sample' : 'osm' });
  });

export const QUEST_MIGRATIONS = [quest.parse];
export const FINDINGS_MIGRATIONS = [findings.parse];
export const ROUTE_MIGRATIONS = [route.parse];
