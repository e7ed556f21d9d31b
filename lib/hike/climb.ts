const HALF_WINDOW = 2;
const COUNTED_CHANGE_M = 3;

/** The running gain, high and low of one unbroken series of altitudes. */
export interface Climb {
  gainM: number;
  highM: number;
  lowM: number;
  countedM: number | null;
  isRising: boolean;
}

export const NO_CLIMB: Climb = {
  gainM: 0,
  highM: -Infinity,
  lowM: Infinity,
  countedM: null,
  isRising: false,
};

/** A centred 5-point average. It shrinks evenly at the ends (1, 3, 5), which keeps a slope's full height. */
export function smoothedAt(altitudes: readonly number[], index: number): number {
  const reach = Math.min(HALF_WINDOW, index, altitudes.length - 1 - index);
  const window = altitudes.slice(index - reach, index + reach + 1);
  return window.reduce((sum, altitude) => sum + altitude, 0) / window.length;
}

function step(climb: Climb, altitude: number): Climb {
  const next = { ...climb, highM: Math.max(climb.highM, altitude), lowM: Math.min(climb.lowM, altitude) };
  if (climb.countedM === null) return { ...next, countedM: altitude };
  const change = altitude - climb.countedM;
  if (Math.abs(change) < COUNTED_CHANGE_M) return next;
  return { ...next, countedM: altitude, gainM: climb.gainM + Math.max(0, change), isRising: change > 0 };
}

/** Call after each new altitude: takes in the one point whose window has just become whole. */
export function advanceClimb(climb: Climb, altitudes: readonly number[]): Climb {
  const index = altitudes.length - 1 - HALF_WINDOW;
  return index < 0 ? climb : step(climb, smoothedAt(altitudes, index));
}

/** Ends the series here, counting the unfinished part of a climb. The result can begin the next series. */
export function closeClimb(climb: Climb, altitudes: readonly number[]): Climb {
  let closed = climb;
  for (let index = Math.max(0, altitudes.length - HALF_WINDOW); index < altitudes.length; index++) {
    closed = step(closed, smoothedAt(altitudes, index));
  }
  const unfinishedM = closed.isRising ? Math.max(0, (altitudes.at(-1) ?? 0) - (closed.countedM ?? 0)) : 0;
  return { ...closed, gainM: closed.gainM + unfinishedM, countedM: null, isRising: false };
}
