export const HALF_WINDOW = 2;
const COUNTED_CHANGE_M = 3;
/** With no ground covered a change is drift, unless it is as tall as a lookout tower. */
const COUNTED_AT_REST_M = 30;

/** The running gain, high and low of one unbroken series of altitudes. */
export interface Climb {
  gainM: number;
  highM: number;
  lowM: number;
  countedM: number;
  isRising: boolean;
}

/** A centred 5-point average. It shrinks evenly at the ends (1, 3, 5), which keeps a slope's full height. */
export function smoothedAt(altitudes: readonly number[], index: number): number {
  const reach = Math.min(HALF_WINDOW, index, altitudes.length - 1 - index);
  const window = altitudes.slice(index - reach, index + reach + 1);
  return window.reduce((sum, altitude) => sum + altitude, 0) / window.length;
}

export function advanceClimb(climb: Climb | undefined, altitude: number, isResting: boolean): Climb {
  if (!climb) return { gainM: 0, highM: altitude, lowM: altitude, countedM: altitude, isRising: false };
  const change = altitude - climb.countedM;
  if (isResting && Math.abs(change) < COUNTED_AT_REST_M) return climb;
  const isCounted = Math.abs(change) >= COUNTED_CHANGE_M;
  return {
    gainM: climb.gainM + (isCounted ? Math.max(0, change) : 0),
    highM: Math.max(climb.highM, altitude),
    lowM: Math.min(climb.lowM, altitude),
    countedM: isCounted ? altitude : climb.countedM,
    isRising: isCounted ? change > 0 : climb.isRising,
  };
}

/** A series that ends on the way up counts the last part of that rise too. */
export function closeClimb(climb: Climb, lastAltitude: number): Climb {
  if (!climb.isRising || lastAltitude <= climb.countedM) return climb;
  return {
    ...climb,
    gainM: climb.gainM + lastAltitude - climb.countedM,
    highM: Math.max(climb.highM, lastAltitude),
  };
}
