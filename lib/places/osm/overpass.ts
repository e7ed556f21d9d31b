import { squaresNear } from '@/lib/geo/corridor';
import { createRouteLine } from '@/lib/geo/routeLine';
import { CATEGORIES, type PlaceService } from '@/lib/places/types';

import { chooseAccess } from './access';
import { readElements } from './elements';
import { toFeatures } from './features';
import { createPlacesAlong } from './placesAlong';
import { accessQuery, enclosingParksQuery, requestFor } from './queries';
import type { RateLimitedClient } from './rateLimitedClient';

type Overpass = Pick<PlaceService, 'placesAlong' | 'nearby' | 'parksAround' | 'accessTo'>;

export function createOverpass(client: RateLimitedClient): Overpass {
  const placesAlong = createPlacesAlong(client);

  return {
    placesAlong,

    async nearby(lat, lon, radiusM, signal) {
      const near = await squaresNear(createRouteLine([[lon, lat]]), radiusM);
      return placesAlong({ cells: [...near.keys()] }, ['highlights', ...CATEGORIES], signal);
    },

    parksAround({ lat, lon }, signal) {
      const query = enclosingParksQuery({ lat, lon });
      return client({ ...requestFor(query), signal, cacheKey: query }, async (reply) => {
        const features = await toFeatures(await readElements(reply), { layers: ['highlights', 'park'] });
        return features.filter(({ category }) => category === 'park');
      });
    },

    accessTo(place, signal) {
      const query = accessQuery(place, place.category === 'park');
      const request = { ...requestFor(query), signal, cacheKey: place.id + query, isUrgent: true };
      return client(request, async (reply) => chooseAccess(await readElements(reply), place));
    },
  };
}
