import { groups, pairs } from 'd3-array';
import type { Feature } from 'geojson';

import { distanceM, toLatLon, type Position } from '@/lib/geo/point';

import { readLayer } from '../naturalEarth';
import { joinLines, linesFeature, linesOf, pointFeature, type Layers } from './shapes';
import { spaceOut } from './spacing';

/** The zoom at which each rank of road, and each kind of shield, first shows. */
const RANKS = { freeway: 3, primary: 4, secondary: 5, minor: 6, unpaved: 6, ferry: 6 };
const SHIELDS = { interstate: 4, us: 5, state: 7 };

const SHIELD_STEP_M = 4000;
/** In points: between two shields of one road, and between any two. */
const REPEAT_SPACING = 130;
const SHIELD_SPACING = 64;

function rankOf({ properties }: Feature): keyof typeof RANKS {
  const { type, scalerank } = properties ?? {};
  if (type === 'Ferry') return 'ferry';
  if (type === 'Unpaved' || type === 'Winter' || type === 'Trail') return 'unpaved';
  const isFreeway = type === 'Freeway' || type === 'Tollway';
  if (properties?.class === 'Interstate' || (isFreeway && scalerank <= 5)) return 'freeway';
  if (isFreeway || type === 'Primary' || scalerank <= 7) return 'primary';
  return type === 'Secondary' || properties?.class === 'Federal' ? 'secondary' : 'minor';
}

/** Business loops and alternates get none. */
function shieldOf({ properties }: Feature): { shield: keyof typeof SHIELDS; number: string } | null {
  const { prefix, number, country } = properties ?? {};
  if (country === 'Mexico' || !/^(\d{1,3}|\d\d?[AENSW]|A1A|H\d)$/.test(number ?? '')) return null;
  return { shield: prefix === 'I' ? 'interstate' : prefix === 'US' ? 'us' : 'state', number };
}

function pointsAlong(line: Position[]): Position[] {
  let sinceM = SHIELD_STEP_M / 2;
  return pairs(line).flatMap(([from, to]) => {
    sinceM += distanceM(toLatLon(from), toLatLon(to));
    if (sinceM < SHIELD_STEP_M) return [];
    sinceM = 0;
    return [to];
  });
}

function shieldsOf(roads: Feature[]) {
  const byRoad = groups(roads, (road) => {
    const sign = shieldOf(road);
    return JSON.stringify([sign, sign?.shield === 'state' && road.properties?.state]);
  });
  const candidates = byRoad.flatMap(([, parts]) => {
    const sign = shieldOf(parts[0]!);
    if (!sign) return [];
    const spots = parts.flatMap((part) =>
      linesOf(part)
        .flatMap(pointsAlong)
        .map((position) => ({ position, roadZoom: RANKS[rankOf(part)] })),
    );
    // A short spur or ring road waits until it is long enough on the screen.
    const lengthZoom = Math.ceil(10 - Math.log2(spots.length));
    return spaceOut(
      spots.map(({ position, roadZoom }) => ({
        ...sign,
        position,
        minZoom: Math.max(SHIELDS[sign.shield], roadZoom + 1, lengthZoom),
      })),
      REPEAT_SPACING,
    );
  });
  candidates.sort((a, b) => SHIELDS[a.shield] - SHIELDS[b.shield]);
  return spaceOut(candidates, SHIELD_SPACING).map(({ position, ...sign }) => pointFeature(position, sign));
}

export async function readRoads(folder: string): Promise<Layers> {
  const roads = (await readLayer(folder, 'ne_10m_roads_north_america')).filter(
    ({ properties }) => !['U/C', 'Closed'].includes(properties?.class),
  );
  return {
    roads: groups(roads, rankOf).map(([rank, parts]) =>
      linesFeature(joinLines(parts.flatMap(linesOf)), { rank, minZoom: RANKS[rank] }),
    ),
    shields: shieldsOf(roads),
  };
}
