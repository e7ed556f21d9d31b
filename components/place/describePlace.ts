import { formatMarker, isOnTheWay } from '@/lib/format/route';
import { nameAndState, type PlaceInState } from '@/lib/places/target';
import { stateOf } from '@/lib/discovery/filter';
import { isolate, joinFacts } from '@/lib/format/text';
import { formatDriveMinutes } from '@/lib/format/time';
import { formatDistance, formatWholeDistance, type UnitSystem } from '@/lib/format/units';
import { distanceM } from '@/lib/geo/point';
import { CATEGORY_LABELS } from '@/lib/places/categories';
import type { Credited } from '@/lib/places/credits';
import { factsOf } from '@/lib/places/facts';
import type { ParkingLookup } from '@/lib/places/parking';
import type { AccessPoint, Effort, Fact, Place } from '@/lib/places/types';
import { isNotableGap } from '@/lib/planner/routeWarnings';
import type { RoadTravel } from '@/lib/quest/detour';
import type { Quest } from '@/lib/quest/types';
import type { Town } from '@/lib/search/townList';

import type { ShownPlace } from './openPlaceDetail';

const FIGURE_WORDS = new Map([
  ['Height', 'high'],
  ['Length', 'long'],
  ['Elevation', 'elevation'],
]);

const ON_FOOT = 'It is reached on foot, and its trailhead is not known. Check where the trail begins.';
/** What to expect where the guide knows no parking. */
const ARRIVALS: Partial<Record<Effort, string>> = {
  roadside: 'You can drive up to it.',
  walk: 'It is a short walk from the car. Look for parking as you arrive.',
  hike: ON_FOOT,
  'long-hike': ON_FOOT,
  boat: 'It is reached by boat. Check where the boat leaves from.',
};

export const ACCESS_KINDS: Record<AccessPoint['kind'], string> = {
  trailhead: 'Trailhead',
  entrance: 'Entrance',
  parking: 'Parking',
  'visitor-centre': 'Visitor center',
};

/** "Landmark · Natural arch", or "City". */
/** The category leads only where the kind does not name it already, as "National park" does. */
export function kickerOf({ category, kind }: Place): string {
  const group = category && CATEGORY_LABELS[category].one;
  return joinFacts(group && !kind?.toLowerCase().includes(group.toLowerCase()) && group, kind);
}

/** "620 ft high". A figure that the map gives in words stays among the facts. */
export function figureOf(place: Place, units: UnitSystem): string | undefined {
  const fact = factsOf(place, units).find(
    ({ label, value }) => FIGURE_WORDS.has(label) && /^[\d,.]+ \w+$/.test(value),
  );
  return fact && place.category ? `${fact.value} ${FIGURE_WORDS.get(fact.label)}` : undefined;
}

export const nameOfAccess = ({ name, kind }: AccessPoint) =>
  name ? isolate(name) : `the ${ACCESS_KINDS[kind].toLowerCase()}`;

/** Any nearer, the maps app ends the drive at the same spot for both. */
export const isApart = (place: Place, access: AccessPoint) => distanceM(place, access) >= 100;

/** Where Directions lead, and why. `hasDeclined`: the user passed over the parking. */
export function describeTarget(
  place: PlaceInState,
  lookup: ParkingLookup | undefined,
  hasDeclined: boolean,
  units: UnitSystem,
) {
  if (!lookup || lookup.status === 'finding')
    return {
      title: 'Looking for parking',
      message: 'Directions lead to a trailhead or lot if one is mapped.',
    };
  if (lookup.status === 'known' && lookup.access) {
    const { access } = lookup;
    const gap =
      !place.guide?.isApproximate && `${formatDistance(distanceM(place, access), units)} from the place`;
    return {
      title: `Directions lead to ${nameOfAccess(access)}`,
      message: joinFacts(ACCESS_KINDS[access.kind], isApart(place, access) ? gap : 'at the place'),
    };
  }
  if (place.guide?.isApproximate)
    return { title: 'Directions go by name', message: 'Check the place that your maps app finds.' };
  const title = 'Directions lead to the place itself';
  if (lookup.status === 'failed') return { title, message: 'Parking could not be checked.' };
  if (hasDeclined) return { title, message: 'It may be far from a road.' };
  const arrival = place.guide && ARRIVALS[place.guide.effort];
  if (arrival) return { title, message: arrival };
  const absence = lookup.status === 'known' ? 'No parking is mapped' : 'No parking is known';
  return { title, message: `${absence}, and it may be far from a road.` };
}

/** Against the place's Quest, or else from where it was searched around. */
export function distancesOf(shown: ShownPlace, quest: Quest | undefined, units: UnitSystem) {
  const { place, questId, distanceM, measuredFrom } = shown;
  if (questId && quest && 'offRouteM' in place) {
    return [
      { label: 'Off route', value: formatDistance(place.offRouteM, units) },
      { label: 'Along route', value: formatMarker(place.alongRouteM, quest.routeDistanceM, units) },
    ];
  }
  const awayM = distanceM ?? ('offRouteM' in place ? place.offRouteM : undefined);
  const label = measuredFrom ? `From ${measuredFrom}` : 'Distance';
  return awayM === undefined ? [] : [{ label, value: formatDistance(awayM, units) }];
}

/** The road to a place, in words. Null travel means that no road is known. */
export function describeRoad(travel: RoadTravel | null, isDetour: boolean, units: UnitSystem) {
  if (!travel)
    return {
      title: 'No known road',
      message: 'It may be across water, up a small road, or behind a road that closes for the season.',
    };
  const { durationS, gapM, source, hasFerry } = travel;
  const [time, length] = [formatDriveMinutes(durationS), formatWholeDistance(travel.distanceM, units)];
  const isPassed = isDetour && isOnTheWay(travel);
  const gap = isNotableGap(gapM, travel) && formatDistance(gapM, units);
  // A server moves a place across the water onto the nearest road, which may be the route itself.
  if (isPassed && gap) return { title: 'No road to it', message: `The road ends ${gap} short of it.` };
  const remarks = [
    isPassed && 'Your route passes it',
    !isPassed && (isDetour ? `${length} more than your route` : `${length} by road`),
    hasFerry && 'It takes a ferry',
    gap && (source === 'atlas' ? `The last ${gap} are estimated` : `The road ends ${gap} short of it`),
  ];
  const about = source === 'atlas' ? 'About ' : '';
  return {
    title: isPassed ? 'On the way' : `${about}${time} ${isDetour ? 'of extra driving' : 'to drive there'}`,
    message: `${remarks.filter(Boolean).join('. ')}.`,
  };
}

/** "Near Glenwood Springs, Colorado" */
export function whereabouts({ state }: PlaceInState, town: Town | null | undefined): string | null {
  return town ? `Near ${nameAndState(town)}` : state;
}

/** The facts to list, and those that are links. */
export function detailsOf(place: PlaceInState, town: Town | null | undefined, units: UnitSystem) {
  const known = factsOf(place, units);
  const townName = town && (town.state === place.state ? town.name : nameAndState(town));
  const facts: Fact[] = [
    ...known.filter(({ url }) => !url),
    ...(town
      ? [{ label: 'Nearest town', value: joinFacts(townName, formatDistance(distanceM(place, town), units)) }]
      : []),
    { label: 'State', value: stateOf(place) },
  ];
  return { facts, linked: known.flatMap(({ url, ...fact }) => (url ? { ...fact, url } : [])) };
}

/** Parking that is not the guide's own comes from OpenStreetMap. */
export const parkingCredit = ({ guide }: Place, access: AccessPoint | null | undefined): Credited[] =>
  access && !guide?.driveTo ? [{ source: 'osm' }] : [];
