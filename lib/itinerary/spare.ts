import { min, sort } from 'd3-array';

import { worthFromScore } from '@/lib/discovery/score';
import type { Discovery, MeasuredPlace } from '@/lib/discovery/types';
import { distanceM } from '@/lib/geo/point';
import { warningOf } from '@/lib/places/facts';
import { gapTravel } from '@/lib/roads/travel';
import { forEachInSlices } from '@/lib/time/slices';

import { planItinerary } from './itinerary';
import { legTableOf } from './legs';
import { doneCount } from './order';
import { searchSpare } from './spareSearch';
import { stayOf, usualStayS } from './stays';
import { legSecondsOf } from './tour';
import type { DrivePlan, Itinerary, ItineraryStop, Waypoint } from './types';
import { isDriven, stopWaypoint } from './waypoints';

export const MAX_SPARE_S = 48 * 3600;

const FEWEST_CANDIDATES = 48;
const MOST_CANDIDATES = 140;
const CANDIDATES_PER_HOUR = 8;
/** Two places this near each other are one stop. */
const SAME_STOP_M = 300;

/** People know the town that they leave, and can see the one that they go to once they are there. */
const TOWN_M = 25_000;
const IN_TOWN = { start: 0.15, destination: 0.5 };

/** One great place outweighs several fair ones, and a long visit gives more than a look from the car. */
function valueOf(place: MeasuredPlace, { legs }: Itinerary): number {
  const isNear = (end: Waypoint) => distanceM(place, end) < TOWN_M;
  const share = isNear(legs[0]!.from) ? IN_TOWN.start : isNear(legs.at(-1)!.to) ? IN_TOWN.destination : 1;
  return share * Math.max(1, worthFromScore(place)) ** 1.5 * Math.sqrt(usualStayS(place) / 3600);
}

/** Nobody takes a boat or gets a permit on the way past. */
const isDropIn = (place: Discovery) =>
  place.detour !== null && place.guide?.effort !== 'boat' && !warningOf(place);

/** The places that give most for their time, in the order in which their roads leave the route. */
async function shortlist(
  stops: readonly ItineraryStop[],
  before: Itinerary,
  { places, spareS, room = Infinity }: SpareOptions<unknown>,
) {
  const freeS = spareS - before.extraS;
  const taken = new Set(stops.map(({ place }) => place.id));
  const rated: { place: Discovery; merit: number }[] = [];
  await forEachInSlices(places, (place) => {
    if (taken.has(place.id) || !isDropIn(place)) return;
    const nearestStopM = min(stops, (stop) => distanceM(stop.place, place)) ?? Infinity;
    const aloneS = place.detour?.durationS ?? 2 * gapTravel(place.offRouteM).durationS;
    const costS = usualStayS(place) + Math.min(aloneS, gapTravel(nearestStopM).durationS);
    if (costS <= freeS && nearestStopM > SAME_STOP_M)
      rated.push({ place, merit: valueOf(place, before) / Math.sqrt(costS) });
  });

  const count = Math.min(room, MOST_CANDIDATES, FEWEST_CANDIDATES + (CANDIDATES_PER_HOUR * freeS) / 3600);
  const listed: Discovery[] = [];
  await forEachInSlices(
    sort(rated, ({ merit }) => -merit),
    ({ place }) => {
      if (listed.length < count && listed.every((other) => distanceM(other, place) > SAME_STOP_M))
        listed.push(place);
    },
  );
  return sort(listed, ({ detour, alongRouteM }) => detour?.leavesAtM ?? alongRouteM);
}

export interface SpareOptions<Stop> {
  spareS: number;
  places: readonly Discovery[];
  /** The most stops that may be added. */
  room?: number;
  createStop(place: Discovery): Stop;
}

export interface SparePlan<Stop> {
  /** The stops that were there, in their order, with the added ones among them. */
  stops: Stop[];
  added: Stop[];
  itinerary: Itinerary;
}

/** Adds the best varied set of places whose extra driving and stays fit the spare time, with the stops' own. */
export async function fillSpareTime<Stop extends ItineraryStop>(
  plan: DrivePlan<Stop>,
  options: SpareOptions<Stop>,
): Promise<SparePlan<Stop>> {
  const { spareS, createStop } = options;
  const before = await planItinerary(plan);
  const kept = plan.stops.filter(isDriven);
  const offered = (await shortlist(plan.stops, before, options)).map(createStop);
  const all = kept.concat(offered);
  const unchanged = { stops: [...plan.stops], added: [], itinerary: before };
  if (offered.length === 0) return unchanged;

  const problem = {
    prizes: all.map((stop) => ({
      value: valueOf(stop.place, before),
      stayS: stayOf(stop),
      category: stop.place.category,
    })),
    keptCount: kept.length,
    doneCount: doneCount(kept),
    legSeconds: legSecondsOf(await legTableOf(plan, all.map(stopWaypoint)), all.length),
    keptS: before.extraS,
    signal: plan.signal,
  };
  for (let limitS = spareS; limitS > before.extraS;) {
    const { tour, usedS } = await searchSpare({ ...problem, spareS: limitS });
    const stops = tour.map((point) => all[point]!);
    plan.stops.forEach((stop, at) => {
      if (!isDriven(stop)) stops.splice(at > 0 ? stops.indexOf(plan.stops[at - 1]!) + 1 : 0, 0, stop);
    });
    const itinerary = await planItinerary({ ...plan, stops });
    if (itinerary.extraS <= spareS)
      return { stops, added: stops.filter((stop) => offered.includes(stop)), itinerary };
    // The search knows nothing of vias and overnights, which a side trip may not cut out.
    limitS = usedS - Math.max(60, itinerary.extraS - spareS);
  }
  return unchanged;
}
