import { extent, greatest, max } from 'd3-array';

import { distanceM } from '@/lib/geo/point';
import type { Effort } from '@/lib/places/types';

import { sortPlaces } from './filter';
import { isUnnamed } from './neighbours';
import { rankOf, worthFromScore } from './score';
import type { Discovery, PickedPlace } from './types';

const USUAL_PICKS = 6;
const MOST_PICKS = 12;
/** A Quest lists no more than this. Explore can list thousands. */
const MOST_CONTENDERS = 300;
/** Past a day's drive, each such length earns one more pick. */
const DAY_M = 600_000;
const METRES_PER_EXTRA_PICK = 400_000;

/** A detour of this length halves a place's appeal. */
const HALVING_DETOUR_S = 5400;
/** Steep enough that a place worth a trip, an hour away, goes before a roadside one that is worth a stop. */
const WORTH_EXPONENT = 1.7;
/** People know the town that they set out from, and have hardly started. */
const NEAR_START_M = 25_000;
const NEAR_START = 0.4;
/** There and back on side roads, until the real detour is known. */
const GUESSED_SECONDS_PER_METRE = 0.2;
const NO_ROAD_DETOUR_S = 4 * 3600;
/** On the way to somewhere else, what is near the car appeals most. */
const EASE: Record<Effort, number> = {
  roadside: 1,
  walk: 1,
  hike: 0.8,
  'long-hike': 0.45,
  boat: 0.35,
  permit: 0.6,
};
/** What is left of a place's appeal after each pick of its category, and right beside a pick. */
const AFTER_SAME_CATEGORY = 0.7;
const BESIDE_A_PICK = 0.3;
/** A waterfall and the park around it are one stop. */
const SAME_STOP_M = 1500;

const EFFORT_REASONS: Record<Effort, string> = {
  roadside: 'with little or no walking',
  walk: 'a short walk from the car',
  hike: 'reached by a hike',
  'long-hike': 'reached by a long hike',
  boat: 'reached by boat',
  permit: 'visited with a permit',
};

function appealOf(place: Discovery): number {
  const { detour, offRouteM, alongRouteM, guide } = place;
  const detourS =
    detour === null ? NO_ROAD_DETOUR_S : (detour?.durationS ?? offRouteM * GUESSED_SECONDS_PER_METRE);
  const ease = EASE[guide?.effort ?? 'hike'] / (1 + detourS / HALVING_DETOUR_S);
  return worthFromScore(place) ** WORTH_EXPONENT * ease * (alongRouteM < NEAR_START_M ? NEAR_START : 1);
}

function reasonFor({ guide, kind, category }: Discovery, among: readonly Discovery[]): string {
  if (guide?.line) return guide.line;
  if (guide)
    return category === 'trail' ? 'A trail worth stopping for' : `${kind}, ${EFFORT_REASONS[guide.effort]}`;
  const isAlone = among.filter((other) => other.kind === kind).length === 1;
  return isAlone
    ? `The only ${kind.toLowerCase()} listed here`
    : `A leading ${kind.toLowerCase()} of those mapped here`;
}

export const mayBePicked = (place: Discovery) =>
  rankOf(worthFromScore(place)) !== 'ordinary' && !isUnnamed(place) && !place.isBehindClosure;

/** A few places that are good, easy to reach, unlike each other and spread out. The most appealing comes first. */
export function choosePicks(places: readonly Discovery[]): PickedPlace[] {
  const contenders = sortPlaces(places.filter(mayBePicked), 'best').slice(0, MOST_CONTENDERS);
  const [fromM = 0, toM = 0] = extent(places, ({ alongRouteM }) => alongRouteM);
  const extra = Math.round(Math.max(0, toM - fromM - DAY_M) / METRES_PER_EXTRA_PICK);
  const count = Math.min(MOST_PICKS, USUAL_PICKS + extra);
  // Around a point, the picks are spread over the circle's radius.
  const spacingM = (toM - fromM || max(places, ({ offRouteM }) => offRouteM) || 1) / count;

  const open = new Set(contenders.map((place) => ({ place, appeal: appealOf(place), room: 1 })));
  const picked: Discovery[] = [];
  while (picked.length < count && open.size > 0) {
    const best = greatest(open, ({ appeal, room }) => appeal * (BESIDE_A_PICK + (1 - BESIDE_A_PICK) * room))!;
    open.delete(best);
    picked.push(best.place);
    for (const other of open) {
      if (other.place.category === best.place.category) other.appeal *= AFTER_SAME_CATEGORY;
      const apartM = distanceM(other.place, best.place);
      other.room = Math.min(other.room, apartM / spacingM);
      if (apartM < SAME_STOP_M) open.delete(other);
    }
  }
  return picked.map((place) => ({ place, reason: reasonFor(place, places) }));
}
