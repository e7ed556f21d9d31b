import { chosenStretch, sortPlaces, stretchOf, type Sort } from '@/lib/discovery/filter';
import type { Discovery, Filter, Findings, Stretch } from '@/lib/discovery/types';
import { withCommas } from '@/lib/format/text';
import { toPosition, type Position } from '@/lib/geo/point';
import { pointsAlong, type RouteLine } from '@/lib/geo/routeLine';

/** A list this short is read at a glance, and picks would only repeat it. */
const SHORT_LIST = 6;
const STRETCH_SAMPLES = 32;

/** The places as they stood when the list was touched, each with its latest state and detour. */
function withLatestFacts(held: Findings, latest: Findings): Findings {
  const byId = new Map(latest.discoveries.map((place) => [place.id, place]));
  const refresh = (place: Discovery) => {
    const { state, detour, isBehindClosure } = byId.get(place.id) ?? place;
    const isSame =
      state === place.state && detour === place.detour && isBehindClosure === place.isBehindClosure;
    return isSame ? place : { ...place, state, detour, isBehindClosure };
  };
  const { picks, arePicksPending } = held.arePicksPending ? latest : held;
  return {
    ...held,
    discoveries: held.discoveries.map(refresh),
    picks: picks.map((pick) => ({ ...pick, place: refresh(pick.place) })),
    arePicksPending,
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

type Listing = ReturnType<typeof listingOf>;

export const leadsWithPicks = (
  { rows, picks, arePicksPending }: Pick<Listing, 'rows' | 'picks' | 'arePicksPending'>,
  { name, under }: Filter,
) =>
  (picks.length > 0 || arePicksPending) && rows.length > SHORT_LIST && name.trim() === '' && under === null;

/** What the count of rows leaves out, if anything: "best of 2,190", "and 12 inside", "of 86". */
export function describeUnlisted(
  { rows, folded, found, counts }: Listing,
  isFiltered: boolean,
): string | undefined {
  if (found > rows.length + folded.length) return `best of ${withCommas(found)}`;
  if (folded.length > 0) return `and ${withCommas(folded.length)} inside`;
  return isFiltered && rows.length > 0 ? `of ${withCommas(counts.inScope)}` : undefined;
}

/** What the map should fit: the chosen part of the drive with its places, or else the whole route. */
export function positionsToFit(
  line: RouteLine,
  filter: Filter,
  rows: readonly Discovery[],
): readonly Position[] {
  const places = rows.map(toPosition);
  // The map adds a state's own stretch of the route.
  if ((filter.state ?? filter.under) !== null && rows.length > 0) return places;
  const stretch = chosenStretch(filter, line.lengthM);
  if (!stretch) return line.path;
  return [...pointsAlong(line, STRETCH_SAMPLES, stretch).map(toPosition), ...places];
}
