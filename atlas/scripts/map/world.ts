import { pairs } from 'd3-array';
import type { Feature } from 'geojson';

import { mapLabel } from '@/lib/tiles/glyphs';

import { readLayer } from '../naturalEarth';
import {
  featureOf,
  isInNorthAmerica,
  joinLines,
  linesFeature,
  linesOf,
  polygonsOf,
  smooth,
  type Layers,
} from './shapes';

/** Natural Earth counts zoom in 256-point tiles, and is sparing. */
const minZoomOf = ({ properties }: Feature) => Math.max(0, Math.floor(properties?.min_zoom - 2));

const area = (feature: Feature) =>
  featureOf(
    { type: 'MultiPolygon', coordinates: polygonsOf(feature).map((rings) => rings.map(smooth)) },
    { minZoom: minZoomOf(feature) },
  );

function river(feature: Feature) {
  const name = mapLabel(feature.properties?.name ?? '');
  const needsKind =
    name !== '' && !/\b(R[ií]o|River|Rivi[eè]re|Creek|Fork|Canal|Channel|Waterway)\b/.test(name);
  return linesFeature(linesOf(feature).map(smooth), {
    minZoom: minZoomOf(feature),
    name: needsKind ? `${name} River` : name,
  });
}

/** The edges that two states or provinces of one country share. */
function stateBorders(states: Feature[]) {
  const seen = new Set<string>();
  const shared = states.flatMap((state) =>
    polygonsOf(state)
      .flat()
      .flatMap((ring) => pairs(ring))
      .filter((edge) => {
        const key = `${state.properties?.adm0_a3} ${edge.map(String).sort()}`;
        return seen.has(key) || !seen.add(key);
      }),
  );
  return joinLines(shared);
}

/** Coasts, lakes and national borders everywhere; rivers, states and built-up areas in North America. */
export async function readWorld(folder: string): Promise<Layers> {
  const read = (name: string) => readLayer(folder, `ne_10m_${name}`);
  const rivers = (await read('rivers_lake_centerlines')).filter(
    (feature) => feature.properties?.featurecla === 'River' && linesOf(feature).flat().some(isInNorthAmerica),
  );
  return {
    urban: (await read('urban_areas')).map(area),
    water: [...(await read('ocean')), ...(await read('lakes'))].map(area),
    rivers: rivers.map(river),
    states: [linesFeature(stateBorders(await read('admin_1_states_provinces_lakes')), { minZoom: 1 })],
    countries: [
      linesFeature(joinLines((await read('admin_0_boundary_lines_land')).flatMap(linesOf)), { minZoom: 0 }),
    ],
  };
}
