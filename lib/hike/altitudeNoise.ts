import { distanceM } from '@/lib/geo/point';

import { windowAround } from './series';
import type { Height } from './types';

/** Readings on each side that give the trend: few on a smooth receiver, so that real summits stay sharp. */
const SMOOTH_REACH = 4;
const NOISY_REACH = 15;
export const NOISE_LOOKAHEAD = 2 * NOISY_REACH;
const JITTER_M = 1.5;
const NOISY_SHARE = 0.4;
const LEAST_OUTLIER_M = 3;
const LEAST_SPIKE_M = 10;
/** How far real ground leaves a straight line, for each metre walked. */
const USUAL_BUMP_PER_M = 0.05;
const STEEPEST_BUMP_PER_M = 0.3;

function median(values: number[]): number {
  // A typed array sorts natively; d3's median takes several times as long without a JIT.
  const sorted = new Float64Array(values).sort();
  return (sorted[(sorted.length - 1) >> 1]! + sorted[sorted.length >> 1]!) / 2;
}

/** The height of a line through the readings. It is made of medians, so a few false ones do not move it. */
function trendAt(readings: readonly Height[], at: Height): number {
  const half = Math.floor(readings.length / 2);
  const rate = median(
    readings
      .slice(half)
      .map((late, index) => (late.altM - readings[index]!.altM) / (late.t - readings[index]!.t || 1)),
  );
  const lineM = median(readings.map(({ altM, t }) => altM + rate * (at.t - t)));
  // At an end, and after a silence, the line can overshoot everything that was read.
  const altitudes = [at, ...readings].map(({ altM }) => altM);
  return Math.min(Math.max(lineM, Math.min(...altitudes)), Math.max(...altitudes));
}

function isNoisy(readings: readonly Height[]): boolean {
  let jittery = 0;
  for (let index = 1; index < readings.length - 1; index++) {
    const before = readings[index - 1]!;
    const after = readings[index + 1]!;
    const bumpM = Math.abs(readings[index]!.altM - (before.altM + after.altM) / 2);
    if (bumpM > JITTER_M && bumpM > distanceM(before, after) * USUAL_BUMP_PER_M) jittery++;
  }
  return jittery > readings.length * NOISY_SHARE;
}

/** The altitude as it was read, or the trend where it lies further from that than the ground covered allows. */
export function cleanedAt(readings: readonly Height[], index: number): number {
  const reading = readings[index]!;
  if (readings.length <= SMOOTH_REACH) return reading.altM;
  const wide = windowAround(readings, index, NOISY_REACH);
  const hasNoise = isNoisy(wide);
  const around = hasNoise ? wide : windowAround(readings, index, SMOOTH_REACH);
  const trendM = trendAt(
    around.filter((other) => other !== reading),
    reading,
  );
  const offM = Math.abs(reading.altM - trendM);
  // The moving average evens out small bumps, but not at the ends and not when they keep coming.
  const isEnd = index === 0 || index === readings.length - 1;
  if (offM <= (hasNoise || isEnd ? LEAST_OUTLIER_M : LEAST_SPIKE_M)) return reading.altM;
  const groundM = distanceM(reading, readings[index - 1] ?? readings[1]!);
  return offM <= groundM * STEEPEST_BUMP_PER_M ? reading.altM : trendM;
}
