import { formatMarker } from '@/lib/format/route';
import { joinFacts } from '@/lib/format/text';
import { formatDistance, type UnitSystem } from '@/lib/format/units';
import { CATEGORY_LABELS } from '@/lib/places/categories';
import type { Quest } from '@/lib/quest/types';

import type { ShownPlace } from './openPlaceDetail';

/** "Landmark · Natural arch", or "City". */
export const kickerOf = ({ place: { category, kind } }: ShownPlace) =>
  joinFacts(...new Set([category && CATEGORY_LABELS[category].one, kind]));

export function distancesOf(
  { place, distanceM, measuredFrom }: ShownPlace,
  quest: Quest | undefined,
  units: UnitSystem,
) {
  if (quest && 'offRouteM' in place) {
    return [
      { label: 'Off route', value: formatDistance(place.offRouteM, units) },
      { label: 'Along route', value: formatMarker(place.alongRouteM, quest.routeDistanceM, units) },
    ];
  }
  const awayM = distanceM ?? ('offRouteM' in place ? place.offRouteM : undefined);
  const label = measuredFrom ? `From ${measuredFrom}` : 'Distance';
  return awayM === undefined ? [] : [{ label, value: formatDistance(awayM, units) }];
}
