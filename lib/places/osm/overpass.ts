import { cellAt, cellOf, CELLS_PER_DEGREE, columnOf, rowOf } from '@/lib/geo/grid';
import { distanceM, toLatLon, type LatLon } from '@/lib/geo/point';
import { ServiceFailure } from '@/lib/places/failure';
import { CATEGORIES, type AccessPoint, type Feature, type PlaceService } from '@/lib/places/types';

import { chooseAccess } from './access';
import { createAnswerCache } from './answerCache';
import { boundsAround } from '@/lib/geo/bounds';
import type { Channel } from './channel';
import { readElements } from './elements';
import { toFeatures } from './features';
import { accessQuery, enclosingParksQuery, placesQuery } from './queries';

/** Overpass answers a body over 1 MB as a bad query, and those count toward a ban. */
const MAX_FORM_BYTES = 1_000_000;

type Overpass = Pick<PlaceService, 'placesAlong' | 'nearby' | 'parksAround' | 'accessTo'>;

function cellsAround(centre: LatLon, radiusM: number): number[] {
  const [west, south, east, north] = boundsAround(centre, radiusM);
  const first = cellAt({ lat: south, lon: west });
  const lastRow = rowOf(cellAt({ lat: north, lon: west }));
  const columns = Math.ceil((east - west) * CELLS_PER_DEGREE) + 1;
  const cells: number[] = [];
  for (let row = rowOf(first); row <= lastRow; row++) {
    for (let step = 0; step < columns; step++) cells.push(cellOf(row, columnOf(first) + step));
  }
  return cells;
}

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
      const features = await placesAlong({ cells: cellsAround({ lat, lon }, radiusM) }, [
        'highlights',
        ...CATEGORIES,
      ]);
      return features.filter(
        (feature) => isNear(feature) || feature.lines?.flat().map(toLatLon).some(isNear),
      );
    },

    parksAround({ lat, lon }) {
      const query = enclosingParksQuery({ lat, lon });
      return cachedParks(query, async () => {
        const features = await toFeatures(await ask(query), { layers: ['highlights', 'park'] });
        return features.filter(({ category }) => category === 'park').map((park) => ({ ...park, lat, lon }));
      });
    },

    accessTo(place) {
      const query = accessQuery(place, place.category === 'park');
      return cachedAccess(place.id + query, async () => chooseAccess(await ask(query, true), place));
    },
  };
}
