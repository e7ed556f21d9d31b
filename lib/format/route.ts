import dayjs from 'dayjs';

import type { Stretch } from '@/lib/discovery/types';
import { METRES_PER_MILE } from '@/lib/geo/point';
import type { Route, Spot } from '@/lib/places/types';
import type { SeasonalRoad } from '@/lib/roads/types';

import { isolate } from './text';
import { formatMinutes } from './time';
import { formatDistance, formatWholeDistance, type UnitSystem } from './units';

/** Towns and parks are often mapped this far from a road without the driver minding. */
const NOTABLE_GAP_M = 800;
/** Most homes are this near a highway. */
const NOTABLE_ATLAS_GAP_M = 3000;

const MARKERS = {
  imperial: { metres: METRES_PER_MILE, one: 'mile', many: 'Miles' },
  metric: { metres: 1000, one: 'km', many: 'Kilometers' },
};

/** "1.2 mi off route" */
export const formatOffRoute = (metres: number, units: UnitSystem) =>
  `${formatDistance(metres, units)} off route`;

/** The mile that a place lies in, so a place in the last third never reads as before it. */
export function markerAt(alongM: number, routeDistanceM: number, units: UnitSystem): number {
  const { metres } = MARKERS[units];
  return Math.min(Math.ceil(alongM / metres), Math.round(routeDistanceM / metres));
}

/** "mile 174" */
export const formatMarker = (alongM: number, routeDistanceM: number, units: UnitSystem) =>
  `${MARKERS[units].one} ${markerAt(alongM, routeDistanceM, units)}`;

/** "31–62" */
export const formatSpan = (stretch: Stretch, units: UnitSystem) =>
  stretch.map((metres) => Math.round(metres / MARKERS[units].metres)).join('–');

/** "Miles 31–62, 93–124" */
export const formatStretches = (stretches: readonly Stretch[], units: UnitSystem) =>
  `${MARKERS[units].many} ${stretches.map((stretch) => formatSpan(stretch, units)).join(', ')}`;

/** "+24 min, 14 mi of driving" */
export function formatDetour(detour: { distanceM: number; durationS: number }, units: UnitSystem): string {
  if (detour.durationS < 30) return 'On the way';
  return `+${formatMinutes(detour.durationS)}, ${formatWholeDistance(detour.distanceM, units)} of driving`;
}

const present = (...sentences: (string | false | undefined)[]) =>
  sentences.flatMap((sentence) => sentence || []);

const monthName = (month: number) => dayjs(new Date(2000, month - 1)).format('MMMM');

/** "Tioga Road is usually closed November to May" */
export function describeClosure({ name, fromMonth, toMonth }: SeasonalRoad): string {
  const months =
    fromMonth === toMonth ? `in ${monthName(fromMonth)}` : `${monthName(fromMonth)} to ${monthName(toMonth)}`;
  return `${name} is usually closed ${months}`;
}

export const describeAvoided = (route: Route) =>
  route.avoidedClosures.map((road) => `${describeClosure(road)}, so this route avoids it`);

const isNotable = (gapM: number, { source }: Route) =>
  gapM > (source === 'atlas' ? NOTABLE_ATLAS_GAP_M : NOTABLE_GAP_M);

/** The atlas has highways only, so on its routes it is the map that ends, not the road. */
export function describeEndGaps(route: Route, units: UnitSystem): string[] {
  const [first, last] = [route.startGapM, route.destinationGapM].map(
    (gapM) => isNotable(gapM, route) && formatDistance(gapM, units),
  );
  if (route.source !== 'atlas')
    return present(
      first && `The road begins ${first} from your start`,
      last && `The road ends ${last} from your destination`,
    );
  const parts = present(first && `first ${first}`, last && `last ${last}`).join(' and the ');
  return present(parts && `The ${parts} are off the built-in roads: dashed, and estimated`);
}

export function describeViaGaps(route: Route, vias: readonly Spot[], units: UnitSystem): string[] {
  const road = route.source === 'atlas' ? 'built-in road' : 'road';
  return vias.flatMap(({ label }, index) => {
    const gapM = route.viaGapsM[index] ?? 0;
    return present(
      isNotable(gapM, route) &&
        `The nearest ${road} passes ${formatDistance(gapM, units)} from ${isolate(label)}`,
    );
  });
}

/** "Ferry", "Tolls" and whatever else a driver must be ready for. */
export const routeDemands = (route: Route): string[] =>
  present(
    route.hasFerry && 'Ferry',
    route.hasToll && 'Tolls',
    route.hasUnpaved && 'Unpaved road',
    route.entersCanada && 'Enters Canada',
  );

export const routeWarnings = (route: Route, vias: readonly Spot[], units: UnitSystem): string[] => [
  ...route.closures.map((road) => `${describeClosure(road)}, and this route uses it`),
  ...describeAvoided(route),
  ...describeViaGaps(route, vias, units),
  ...describeEndGaps(route, units),
  ...routeDemands(route),
];
