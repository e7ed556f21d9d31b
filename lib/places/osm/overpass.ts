import { squaresNear } from '@/lib/geo/corridor';
import { distanceM, toLatLon, type LatLon } from '@/lib/geo/point';
import { createRouteLine } from '@/lib/geo/routeLine';
import { ServiceFailure } from '@/lib/places/failure';
import { CATEGORIES, type PlaceService } from '@/lib/places/types';

import { chooseAccess } from './access';
import { readElements } from './elements';
import { toFeatures } from './features';
import { accessQuery, enclosingParksQuery, placesQuery } from './queries';
import type { RateLimitedClient } from './rateLimitedClient';

/** Overpass answers a body over 1 MB as a bad query, and those count toward a ban. */
const MAX_FORM_BYTES = 1_000_000;

type Overpass = Pick<PlaceService, 'placesAlong' | 'nearby' | 'parksAround' | 'accessTo'>;

function requestFor(query: string, signal: AbortSignal | undefined) {
  const form = `data=${encodeURIComponent(query).replace(/%20/g, '+')}`;
  if (form.length > MAX_FORM_BYTES) throw new ServiceFailure('tooHeavy', 'The request is too large');
  return { path: '/interpreter', form, signal };
}

export function createOverpass(client: RateLimitedClient): Overpass {
  const placesAlong: Overpass['placesAlong'] = async ({ cells }, layers, signal) => {
    const query = placesQuery(cells, layers);
    if (!query) return [];
    return client(requestFor(query, signal), async (reply) =>
      toFeatures(await readElements(reply), { layers, cells: new Set(cells) }),
    );
  };

  return {
    placesAlong,

    async nearby(lat, lon, radiusM, signal) {
      const isNear = (point: LatLon) => distanceM(point, { lat, lon }) <= radiusM;
      const near = await squaresNear(createRouteLine([[lon, lat]]), radiusM);
      const features = await placesAlong({ cells: [...near.keys()] }, ['highlights', ...CATEGORIES], signal);
      return features.filter(
        (feature) => isNear(feature) || feature.lines?.flat().map(toLatLon).some(isNear),
      );
    },

    parksAround({ lat, lon }, signal) {
      const at = { lat, lon };
      const query = enclosingParksQuery(at);
      return client({ ...requestFor(query, signal), cacheKey: query }, async (reply) => {
        const features = await toFeatures(await readElements(reply), { layers: ['highlights', 'park'], at });
        return features.filter(({ category }) => category === 'park');
      });
    },

    accessTo(place, signal) {
      const query = accessQuery(place, place.category === 'park');
      const request = { ...requestFor(query, signal), cacheKey: place.id + query, isUrgent: true };
      return client(request, async (reply) => chooseAccess(await readElements(reply), place));
    },
  };
}
