import { useQuery } from '@tanstack/react-query';

import type { PlaceInState } from '@/lib/places/target';
import { isOutdoors } from '@/lib/places/place';
import { landmarkTown, nearestTown } from '@/lib/search/nearbyTowns';

/** The nearest town, and the one that people would name. The list of towns is read after the screen has drawn. */
export function useTowns(place: PlaceInState) {
  const { data } = useQuery({
    queryKey: ['towns', place.lat, place.lon, place.state],
    enabled: isOutdoors(place) || place.source === 'user',
    queryFn: () => ({ nearest: nearestTown(place), landmark: landmarkTown(place) }),
  });
  return data;
}
