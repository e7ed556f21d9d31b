import { range } from 'd3-array';

import type { RouteLine } from '../geo/routeLine';

/** Wide enough for the same road in the atlas and in OpenStreetMap. */
const SAME_ROAD_M = 250;
const SHARE_SAMPLES = 200;
/** Keeps the check within one short task. Across the country it still finds a spur of two miles. */
const MOST_SAMPLES = 1500;
/** A shorter stretch that is driven twice is a hairpin or a loop ramp. */
const LEAST_DOUBLED_M = 500;

/** The share of a line's length, from 0 to 1, that lies on another. */
export function shareOn(line: RouteLine, other: RouteLine): number {
  const isOn = (sample: number) =>
    other.locate(line.pointAt((line.lengthM * sample) / SHARE_SAMPLES)).offM <= SAME_ROAD_M;
  return range(0.5, SHARE_SAMPLES).filter(isOn).length / SHARE_SAMPLES;
}

/** `locate` answers with the first pass, so an answer from over `apartM` behind means a second one. */
const isSecondPass = (line: RouteLine, alongM: number, apartM: number) =>
  line.locate(line.pointAt(alongM)).alongM < alongM - apartM;

/** The share of a line's length, from 0 to 1, that drives a road again. */
export function retracedShare(line: RouteLine): number {
  const shares = range(0.005, 1, 0.01);
  return shares.filter((share) => isSecondPass(line, share * line.lengthM, 1000)).length / shares.length;
}

/** True if a line drives some stretch again, as a router does to reach a waypoint on a spur or the wrong side of a road. */
export function doublesBack(line: RouteLine): boolean {
  const stepM = Math.max(LEAST_DOUBLED_M / 2, line.lengthM / MOST_SAMPLES);
  return range(0, line.lengthM - LEAST_DOUBLED_M, stepM).some((alongM) =>
    [0, 0.5, 1].every((share) => isSecondPass(line, alongM + share * LEAST_DOUBLED_M, LEAST_DOUBLED_M / 2)),
  );
}
