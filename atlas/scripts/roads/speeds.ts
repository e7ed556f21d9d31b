import { pairs, sum } from 'd3-array';

import { RADIANS, type Position } from '@/lib/geo/point';

import type { Road, RoadKind } from './source';

/** Average km/h on a straight road: in open country by the state's speed limits, and in the middle of a large city. */
const SPEEDS: Record<RoadKind, Record<'low' | 'usual' | 'high' | 'city', number>> = {
  interstate: { low: 111, usual: 115, high: 120, city: 96 },
  freeway: { low: 104, usual: 110, high: 114, city: 86 },
  primary: { low: 90, usual: 98, high: 107, city: 48 },
  secondary: { low: 83, usual: 91, high: 101, city: 44 },
  minor: { low: 72, usual: 80, high: 90, city: 40 },
  unpaved: { low: 45, usual: 50, high: 50, city: 30 },
  ferry: { low: 24, usual: 24, high: 24, city: 24 },
};
const HIGH_LIMITS = new Set('AZ CO ID KS MT ND NE NM NV OK SD TX UT WY'.split(' '));
const LOW_LIMITS = new Set('CT DC DE HI MA MD ME NH NJ NY PA PR RI VT'.split(' '));
const ISLANDS = new Set(['HI', 'PR']);
const ISLAND_FACTOR = 0.85;
const DIVIDED_BONUS_KPH = 5;
/** Unnumbered roads are mostly park roads and parkways, with the same limits everywhere. */
const UNNUMBERED_KPH = 72;
/** Time lost to each degree that the simplified line turns. */
const BEND_S_PER_DEGREE = 0.25;
const FREEWAY_BEND_S_PER_DEGREE = 0.08;

export function openRoadKph({ kind, isDivided, name, state }: Road): number {
  const limits = HIGH_LIMITS.has(state) ? 'high' : LOW_LIMITS.has(state) ? 'low' : 'usual';
  const kph = kind === 'minor' && !name ? UNNUMBERED_KPH : SPEEDS[kind][limits];
  const bonus = isDivided && (kind === 'primary' || kind === 'secondary') ? DIVIDED_BONUS_KPH : 0;
  return (kph + bonus) * (ISLANDS.has(state) ? ISLAND_FACTOR : 1);
}

function degreesTurned(path: Position[]): number {
  const headings = pairs(path, (a, b) => Math.atan2((b[0] - a[0]) * Math.cos(a[1] * RADIANS), b[1] - a[1]));
  return sum(pairs(headings, (a, b) => Math.acos(Math.cos(b - a)))) / RADIANS;
}

/** `builtUp` runs from 0 in open country to 1 in a large city. */
export function drivingSeconds(road: Road, path: Position[], metres: number, builtUp: number): number {
  if (road.kph) return (metres * 3.6) / road.kph;
  const hoursPerKm = (1 - builtUp) / openRoadKph(road) + builtUp / SPEEDS[road.kind].city;
  const isGraded = road.kind === 'interstate' || road.kind === 'freeway';
  const bendsS = degreesTurned(path) * (isGraded ? FREEWAY_BEND_S_PER_DEGREE : BEND_S_PER_DEGREE);
  return metres * 3.6 * hoursPerKm + bendsS;
}
