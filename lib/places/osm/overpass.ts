import { squaresNear } from '@/lib/geo/corridor';
import { distanceM, toLatLon, type LatLon } from '@/lib/geo/point';
import { createRouteLine } from '@/lib/geo/routeLine';
import { ServiceFailure } from '@/lib/places/failure';
import { CATEGORIES, type AccessPoint, type Feature, type PlaceService } from '@/lib/places/types';

import { chooseAccess } from './access';
import { createAnswerCache } from './answerCache';
import type { Channel } from './channel';
import { readElements } from './elements';
import { toFeatures } from './features';
import { accessQuery, enclosingParksQuery, placesQuery } from './queries';

/** Overpass answers a body over 1 MB as a bad query, and those count toward a ban. */
const MAX_FORM_BYTES = 1_000_000;

type Overpass = Pick<PlaceService, 'placesAlong' | 'nearby' | 'parksAround' | 'accessTo'>;

export function createOverpass(channel: Channel): Overpass {
  const cachedAccess = createAnswerCache<AccessPoint | null>(200);
  const cachedParks = createAnswerCache<Feature[]>(200);

  async function ask(query: string, isUrgent = false) {
    const form = `data=${encodeURIComponent(query).replace(/%20/g, '+')}`;
    if (form.length > MAX_FORM_BYTES) throw new ServiceFailure('tooHeavy', 'The request is too large');
    return channel({ path: '/interpreter', form, isUrgent }, readElements);
  }

  const placesAlong: Overpass['placesAlong'] = async ({ cells }, layers) => {
    const query = placesQuery(cells, layers);
    return query ? toFeatures(await ask(query), { layers, cells: new Set(cells) }) : [];
  };

  return {
    placesAlong,

    async nearby(lat, lon, radiusM) {
      const isNear = (point: LatLon) => distanceM(point, { lat, lon }) <= radiusM;
      const near = await squaresNear(createRouteLine([[lon, lat]]), radiusM);
      const features = await placesAlong({ cells: [...near.keys()] }, ['highlights', ...CATEGORIES]);
      return features.filter(
        (feature) => isNear(feature) || feature.lines?.flat().map(toLatLon).some(isNear),
      );
    },

    parksAround({ lat, lon }) {
      const query = enclosingParksQuery({ lat, lon });
      return cachedParks(query, async () => {
        const features = await toFeatures(await ask(query), {
          layers: ['highlights', 'park'],
          at: { lat, lon },
        });
        return features.filter(({ category }) => category === 'park');
      });
    },

    accessTo(place) {
      const query = accessQuery(place, place.category === 'park');
      return cachedAccess(place.id + query, async () => chooseAccess(await ask(query, true), place));
    },
  };
}
