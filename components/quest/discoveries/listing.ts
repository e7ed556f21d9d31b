import {
  applyFilter,
  countByState,
  sortPlaces,
  stretchOf,
  type Filter,
  type Sort,
} from '@/lib/discovery/filter';
import { SEGMENTS, type Discovery, type Findings, type Stretch } from '@/lib/discovery/types';

/** The places as they stood when the list was touched, with any corrected states. */
function heldPlaces(held: Findings, latest: Findings): Discovery[] {
  const states = new Map(latest.discoveries.map(({ id, state }) => [id, state]));
  return held.discoveries.map((place) => {
    const state = states.get(place.id);
    return state === undefined || state === place.state ? place : { ...place, state };
  });
}

/** The rows, pins and counts, from one set of places so that they always agree. */
export function listingOf(latest: Findings, held: Findings | null, filter: Filter, sort: Sort) {
  const places = held ? heldPlaces(held, latest) : latest.discoveries;
  const ids = new Set(places.map(({ id }) => id));
  const inState = applyFilter(places, { ...filter, segment: null });
  return {
    places,
    found: (held ?? latest).found,
    rows: sortPlaces(applyFilter(places, filter), sort),
    /** Places that match, and wait behind the held list. */
    newCount: applyFilter(latest.discoveries, filter).filter(({ id }) => !ids.has(id)).length,
    states: countByState(applyFilter(places, { ...filter, state: null })),
    thirds: SEGMENTS.map((segment) => ({
      segment,
      count: inState.filter((place) => place.segment === segment).length,
    })),
  };
}

export type Listing = ReturnType<typeof listingOf>;

/** What is unsearched inside the chosen third. */
export function gapsWithin(
  unsearched: readonly Stretch[],
  { segment }: Filter,
  routeDistanceM: number,
): Stretch[] {
  const [fromM, toM] = segment ? stretchOf(segment, routeDistanceM) : [-Infinity, Infinity];
  return unsearched.filter((gap) => gap[1] > fromM && gap[0] < toM);
}

/** Why no row shows. Ground that is not searched is never reported as empty. */
export function whyEmpty(placeCount: number, gaps: readonly Stretch[], isRunning: boolean) {
  if (gaps.length > 0 || (isRunning && placeCount === 0)) return isRunning ? 'searching' : 'notSearched';
  return placeCount > 0 ? 'filteredOut' : 'nothingFound';
}
