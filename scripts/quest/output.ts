import { stateOf } from '@/lib/discovery/filter';
import type { RoutePreview } from '@/lib/discovery/preview';
import type { Discovery, Findings } from '@/lib/discovery/types';
import { markerAt } from '@/lib/format/route';
import { countOf, withCommas } from '@/lib/format/text';
import { formatDriveTime } from '@/lib/format/time';
import { formatDistance, formatWholeDistance } from '@/lib/format/units';
import { stayOf } from '@/lib/itinerary/stays';
import type { Itinerary, ItineraryStop } from '@/lib/itinerary/types';
import { CATEGORY_LABELS } from '@/lib/places/categories';
import type { Route, Spot } from '@/lib/places/types';
import { routeWarnings } from '@/lib/planner/routeWarnings';

import { printTable } from '../cli/tool';

const NAMED_HIGHLIGHTS = 3;

export function describeCard(route: Route, vias: readonly Spot[], { states, highlights }: RoutePreview) {
  const named = highlights.slice(0, NAMED_HIGHLIGHTS).map(({ name }) => name);
  return [
    formatWholeDistance(route.distanceM, 'imperial'),
    formatDriveTime(route.durationS),
    route.roads.join(', '),
    route.isScenic && `${formatWholeDistance(route.scenicM, 'imperial')} of scenic road`,
    states.join(', '),
    [countOf(highlights.length, 'highlight'), ...named].join(', '),
    ...routeWarnings(route, vias, 'imperial'),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function routeAsJson(route: Route, vias: readonly Spot[]) {
  const { distanceM, durationS, roads, geometry, kind, scenicM } = route;
  const warnings = routeWarnings(route, vias, 'imperial');
  return { distanceM, durationS, roads, geometry, kind, scenicM, warnings };
}

export const discoveryAsJson = ({ score: _score, bounds: _bounds, detour, ...fields }: Discovery) => ({
  ...fields,
  detourS: detour?.durationS ?? null,
});

export function printDiscoveries({ found, discoveries, picks }: Findings, route: Route) {
  const picked = new Set(picks.map(({ place }) => place.id));
  console.log(
    found > discoveries.length
      ? `The best ${discoveries.length} of ${withCommas(found)}`
      : countOf(found, 'place'),
  );
  printTable([
    ['Off route', 'Mile', 'Category', 'State', 'Name', 'Detour', 'Pick'],
    ...discoveries.map((place) => [
      formatDistance(place.offRouteM, 'imperial'),
      String(markerAt(place.alongRouteM, route.distanceM, 'imperial')),
      CATEGORY_LABELS[place.category].one,
      stateOf(place),
      place.name,
      place.detour ? `+${formatDriveTime(place.detour.durationS)}` : 'No known road',
      picked.has(place.id) ? 'Worth the stop' : '',
    ]),
  ]);
}

export function printItinerary(
  filled: { stops: readonly ItineraryStop[]; itinerary: Itinerary },
  route: Route,
) {
  const { driveS, stayS, extraS } = filled.itinerary;
  const [driving, stays, extra] = [driveS, stayS, extraS].map(formatDriveTime);
  console.log(
    `${countOf(filled.stops.length, 'stop')} · ${driving} of driving · ${stays} of stays · adds ${extra}`,
  );
  printTable([
    ['Mile', 'Stay', 'Kind', 'Name'],
    ...filled.stops.map((stop) => [
      String(markerAt(stop.place.alongRouteM, route.distanceM, 'imperial')),
      formatDriveTime(stayOf(stop)),
      stop.place.kind,
      stop.place.name,
    ]),
  ]);
}
