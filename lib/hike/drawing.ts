import { extent } from 'd3-array';

import type { ProfilePoint } from './trackStats';

/** A flat walk is drawn flat instead of having its noise stretched over the chart. */
const LEAST_HEIGHT_RANGE_M = 30;

/** SVG paths for an elevation profile in a box. */
export function drawProfile(profile: readonly (readonly ProfilePoint[])[], width: number, height: number) {
  const points = profile.flat();
  if (points.length < 2) return null;
  const [lowM = 0, highM = 0] = extent(points, ([, altitude]) => altitude);
  const rangeM = Math.max(highM - lowM, LEAST_HEIGHT_RANGE_M) * 1.1;
  const topM = (highM + lowM + rangeM) / 2;
  const lengthM = Math.max(1, ...points.map(([distance]) => distance));
  const x = (distance = 0) => ((distance / lengthM) * width).toFixed(1);
  const y = (altitude: number) => (((topM - altitude) / rangeM) * height).toFixed(1);
  const trace = (slope: readonly ProfilePoint[]) =>
    `M${slope.map(([distance, altitude]) => `${x(distance)} ${y(altitude)}`).join('L')}`;

  return {
    line: profile.map(trace).join(''),
    area: profile.map((slope) => `${trace(slope)}V${height}H${x(slope[0]?.[0])}Z`).join(''),
  };
}
