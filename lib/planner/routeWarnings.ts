import dayjs from 'dayjs';

import { isolate } from '@/lib/format/text';
import { formatDistance, type UnitSystem } from '@/lib/format/units';
import type { Route, Spot } from '@/lib/places/types';
import type { SeasonalRoad } from '@/lib/roads/types';

/** Towns and parks are often mapped this far from a road, and most places lie this near one of the atlas's highways. */
const NOTABLE_GAP_M = { road: 800, highway: 3000 };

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

export const isNotableGap = (gapM: number, { source }: Pick<Route, 'source'>) =>
  gapM > NOTABLE_GAP_M[source === 'atlas' ? 'highway' : 'road'];

/** The atlas has highways only, so on its routes it is the map that ends, not the road. */
export function describeEndGaps(route: Route, units: UnitSystem): string[] {
  const [first, last] = [route.startGapM, route.destinationGapM].map(
    (gapM) => isNotableGap(gapM, route) && formatDistance(gapM, units),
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
      isNotableGap(gapM, route) &&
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
