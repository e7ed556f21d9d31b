import { sortPlaces, stretchOf, type Sort } from '@/lib/discovery/filter';
import type { Filter, Findings, Stretch } from '@/lib/discovery/types';

/** The places as they stood when the list was touched, each with its latest state and detour. */
function withLatestFacts(held: Findings, latest: Findings): Findings {
  const byId = new Map(latest.discoveries.map((place) => [place.id, place]));
  const refresh = (place: Findings['discoveries'][number]) => {
    const { state, detour } = byId.get(place.id) ?? place;
    return state === place.state && detour === place.detour ? place : { ...place, state, detour };
  };
  return {
    ...held,
    discoveries: held.discoveries.map(refresh),
    picks: held.picks.map((pick) => ({ ...pick, place: refresh(pick.place) })),
    sideTrips: latest.sideTrips,
  };
}

/** The rows, pins, picks and counts, from one set of places so that they always agree. */
export function listingOf(latest: Findings, held: Findings | null, sort: Sort) {
  const { discoveries, ...rest } = held ? withLatestFacts(held, latest) : latest;
  const ids = new Set(discoveries.map(({ id }) => id));
  return {
    ...rest,
    rows: sortPlaces(discoveries, sort),
    /** Places that wait behind the held list. */
    newCount: latest.discoveries.filter(({ id }) => !ids.has(id)).length,
  };
}

/** What is unsearched inside the chosen third or stretch. */
export function gapsWithin(
  unsearched: readonly Stretch[],
  { segment, stretch }: Filter,
  routeDistanceM: number,
): Stretch[] {
  const chosen = [stretch, segment && stretchOf(segment, routeDistanceM)];
  return unsearched.filter((gap) => chosen.every((part) => !part || (gap[1] > part[0] && gap[0] < part[1])));
}

/** Why no row shows. Ground that is not searched is never reported as empty. */
export function whyEmpty(placeCount: number, gaps: readonly Stretch[], isRunning: boolean) {
  if (gaps.length > 0 || (isRunning && placeCount === 0)) return isRunning ? 'searching' : 'notSearched';
  return placeCount > 0 ? 'filteredOut' : 'nothingFound';
}
