import type { Place } from '@/lib/places/types';

import { taggedKind } from './kinds';
import { isFamous, isLongDistance } from './outings';

export const isTrailhead = ({ tags }: Place) => tags.highway === 'trailhead';

/** A plain path or a local route: one of the many that a park holds. */
export const isMinorTrail = (place: Place) =>
  place.source === 'osm' &&
  place.category === 'trail' &&
  !isTrailhead(place) &&
  !isFamous(place.tags) &&
  !isLongDistance(place.tags);

/** Of a kind that the `highlights` layer holds. */
export const isHighlight = ({ tags }: Place) => taggedKind(tags)?.isHighlight ?? false;
