import { squaresNear } from '@/lib/geo/corridor';
import { cellAt } from '@/lib/geo/grid';
import { toLatLon, type Position } from '@/lib/geo/point';
import { encodePath } from '@/lib/geo/polyline';
import { createRouteLine } from '@/lib/geo/routeLine';
import { kindOf, layerOf } from '@/lib/places/osm/kinds';
import { plainRoute } from '@/lib/places/route';
import {
  CATEGORIES,
  type Chunk,
  type Feature,
  type Layer,
  type PlaceService,
  type Route,
  type Servers,
  type Tags,
} from '@/lib/places/types';
import type { Clock } from '@/lib/time/clock';

/** Never asked: a test's own PlaceService answers in their place. */
export const FAKE_SERVERS: Servers = {
  osrmUrl: 'https://osrm.invalid',
  overpassUrl: 'https://overpass.invalid',
  nominatimUrl: 'https://nominatim.invalid',
  contact: 'tests@example.org',
};

export const WATERFALL = { waterway: 'waterfall' };
export const LAKE = { natural: 'water' };

/** East along latitude 44 from longitude -121, a vertex every 0.01°. */
export const eastward = (degrees = 1, lat = 44): Position[] =>
  Array.from({ length: Math.round(degrees * 100) + 1 }, (_, step) => [-121 + step / 100, lat]);

export function routeAlong(path: readonly Position[]): Route {
  const distanceM = createRouteLine(path).lengthM;
  return plainRoute({ source: 'osm', geometry: encodePath(path), distanceM, durationS: distanceM / 25 });
}

let serial = 0;
export function feature(
  name: string,
  tags: Tags,
  lat: number,
  lon: number,
  rest?: Partial<Feature>,
): Feature {
  const { category, label: kind } = kindOf(tags)!;
  return { id: `node/${++serial}`, name, kind, category, source: 'osm', tags, lat, lon, ...rest };
}

/** Sleeping takes no real time, and moves `now` on. */
export function createFastClock(now = 1_800_000_000_000): Clock {
  return {
    now: () => now,
    sleep(ms) {
      now += ms;
      return new Promise((resolve) => setImmediate(resolve));
    },
  };
}

interface PlacesRequest extends Chunk {
  layers: readonly Layer[];
}

/** A PlaceService over a list of features. `fault` may throw to fail a request for places. */
export function createFakePlaces(features: readonly Feature[], routes: Route[] = [routeAlong(eastward())]) {
  const requests: PlacesRequest[] = [];
  const control: { fault?: (request: PlacesRequest) => void } = {};
  const places: PlaceService = {
    routes: async () => routes,
    search: async () => [],
    async nearby(lat, lon, radiusM, signal) {
      const near = await squaresNear(createRouteLine([[lon, lat]]), radiusM);
      return places.placesAlong({ cells: [...near.keys()] }, ['highlights', ...CATEGORIES], signal);
    },
    parksAround: async () => [],
    accessTo: async () => null,
    reverseState: async () => null,
    async placesAlong({ cells }, layers) {
      requests.push({ cells, layers });
      control.fault?.({ cells, layers });
      const asked = new Set(cells);
      return features.filter(
        (one) =>
          layers.includes(layerOf(kindOf(one.tags)!)) &&
          (one.lines?.flat().map(toLatLon) ?? [one]).some((point) => asked.has(cellAt(point))),
      );
    },
  };
  return { places, requests, control };
}
