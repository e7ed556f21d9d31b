import { pairs, sum } from 'd3-array';

import { RADIANS, type Position } from '@/lib/geo/point';

import type { Road, RoadKind } from './source';

/** Average km/h on a straight road: in open country, and in the middle of a large city. */
const SPEEDS: Record<RoadKind, [open: number, city: number]> = {
  interstate: [113, 92],
  freeway: [104, 84],
  primary: [93, 48],
  secondary: [85, 44],
  minor: [74, 40],
  unpaved: [45, 30],
  ferry: [24, 24],
};
const DIVIDED_BONUS_KPH = 6;
const UNNUMBERED_FACTOR = 0.92;
/** Time lost to each degree that the simplified line turns. */
const BEND_S_PER_DEGREE = 0.16;
const FREEWAY_BEND_S_PER_DEGREE = 0.06;

export function openRoadKph({ kind, isDivided, name }: Road): number {
  const bonus = isDivided && (kind === 'primary' || kind === 'secondary') ? DIVIDED_BONUS_KPH : 0;
  return (SPEEDS[kind][0] + bonus) * (kind === 'minor' && !name ? UNNUMBERED_FACTOR : 1);
}

function degreesTurned(path: Position[]): number {
  const headings = pairs(path, (a, b) => Math.atan2((b[0] - a[0]) * Math.cos(a[1] * RADIANS), b[1] - a[1]));
  return sum(pairs(headings, (a, b) => Math.acos(Math.cos(b - a)))) / RADIANS;
}

/** `builtUp` runs from 0 in open country to 1 in a large city. */
export function drivingSeconds(road: Road, path: Position[], metres: number, builtUp: number): number {
  const hoursPerKm = (1 - builtUp) / openRoadKph(road) + builtUp / SPEEDS[road.kind][1];
  const isGraded = road.kind === 'interstate' || road.kind === 'freeway';
  const bendsS = degreesTurned(path) * (isGraded ? FREEWAY_BEND_S_PER_DEGREE : BEND_S_PER_DEGREE);
  return metres * 3.6 * hoursPerKm + bendsS;
}
