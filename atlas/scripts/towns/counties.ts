import Flatbush from 'flatbush';
import { extent, pairs } from 'd3-array';
import type { Position } from 'geojson';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

import type { LatLon } from '@/lib/geo/point';
import { STATE_NAMES } from '@/lib/geo/stateNames';

type Shapes = GeometryCollection<{ name: string }>;

/** What a county is called, where it is not "County". Null where people do not place a town by it. */
const COUNTY_WORDS: Record<string, string | null> = {
  LA: 'Parish',
  AK: null,
  AS: null,
  DC: null,
  PR: null,
  VI: null,
};
/** County numbers from here on belong to cities that lie in no county. */
const FIRST_INDEPENDENT_CITY = 510;

const topology = require('us-atlas/counties-10m.json') as Topology<{ counties: Shapes; states: Shapes }>;
const states = new Map(
  feature(topology, topology.objects.states).features.map(({ id, properties }) => [id, properties.name]),
);
const counties = feature(topology, topology.objects.counties).features.flatMap(
  ({ id, properties, geometry }) => {
    if (geometry.type !== 'Polygon' && geometry.type !== 'MultiPolygon') return [];
    const rings = geometry.type === 'Polygon' ? geometry.coordinates : geometry.coordinates.flat();
    const fips = String(id);
    return [{ name: properties.name, state: states.get(fips.slice(0, 2)), number: fips.slice(2), rings }];
  },
);
const byNumber = new Map(counties.map((county) => [`${county.state} ${county.number}`, county]));

const index = new Flatbush(counties.length);
for (const { rings } of counties) {
  const [west = 0, east = 0] = extent(rings.flat(), ([lon]) => lon);
  const [south = 0, north = 0] = extent(rings.flat(), ([, lat]) => lat);
  index.add(west, south, east, north);
}
index.finish();

function encloses(rings: Position[][], { lat, lon }: LatLon): boolean {
  const crossings = rings
    .flatMap((ring) => pairs(ring))
    .filter(
      ([[x0 = 0, y0 = 0], [x1 = 0, y1 = 0]]) =>
        y0 > lat !== y1 > lat && lon < x0 + ((lat - y0) / (y1 - y0)) * (x1 - x0),
    );
  return crossings.length % 2 === 1;
}

/** "Grand County", by its number or else by the town's position. Empty when there is none to name. */
export function countyOf(town: LatLon & { code: string; countyNumber?: string }): string {
  const state = STATE_NAMES[town.code];
  const word = town.code in COUNTY_WORDS ? COUNTY_WORDS[town.code] : 'County';
  const county =
    byNumber.get(`${state} ${town.countyNumber}`) ??
    index
      .search(town.lon, town.lat, town.lon, town.lat)
      .map((at) => counties[at]!)
      .find((near) => near.state === state && encloses(near.rings, town));
  return county && word && Number(county.number) < FIRST_INDEPENDENT_CITY ? `${county.name} ${word}` : '';
}
