import { createDriftFilter, isSameLevel, LONGEST_FAULT_S } from './driftFilter';
import { countUntil, secondsBetween } from './fixes';
import { createLeapFilter, READINGS_TO_BELIEVE } from './leapFilter';
import { createSlope } from './slope';
import type { Height } from './types';

const TOP_CLIMB_M_PER_S = 1;
const ALTITUDE_NOISE_M = 30;
const SETTLING_S = 60;
/** The fastest mountain runners climb about 50 m in this time. */
const RUNAWAY = { heightM: 75, withinMs: 90_000 };

const canClimb = (a: Height, b: Height) =>
  Math.abs(b.altM - a.altM) <= ALTITUDE_NOISE_M + TOP_CLIMB_M_PER_S * secondsBetween(a, b);

/** Splits the altitudes of one line, given in time order, into believable slopes. No height counts between two. */
export function createElevation(isResting: (reading: Height) => boolean) {
  const slopes = [createSlope(isResting)];
  const readings = () => slopes.at(-1)!.readings;
  const isBelievable = createDriftFilter(({ t }) => forgetAfter(t));
  let judge = createLeapFilter(canClimb);
  let recent: Height[] = [];
  /** The last sound reading before a break, kept in case the receiver comes back to its level. */
  let beforeBreak: Height | undefined;

  function forgetAfter(t: number) {
    while (slopes.length > 1 && countUntil(readings(), t) === 0) slopes.pop();
    readings().length = countUntil(readings(), t);
    recent = readings().slice(-1);
    judge = createLeapFilter(canClimb, recent[0]);
    if (beforeBreak && beforeBreak.t >= t) beforeBreak = undefined;
  }

  function breakSlope() {
    const [first, last] = [readings()[0]!, readings().at(-1)!];
    // A slope that breaks this soon was itself the fault.
    if (readings().length < READINGS_TO_BELIEVE || secondsBetween(first, last) < SETTLING_S) slopes.pop();
    else beforeBreak ??= last;
    slopes.push(createSlope(isResting));
  }

  /** A receiver that is still finding its height slides there in steps that each look possible. */
  function isRunningAway(height: Height): boolean {
    recent.push(height);
    while (height.t - recent[0]!.t > RUNAWAY.withinMs) recent.shift();
    return recent.some(({ altM }) => Math.abs(height.altM - altM) > RUNAWAY.heightM);
  }

  return {
    forgetAfter,
    slopes: () => slopes.filter((slope) => slope.readings.length > 0),
    currentM: () => readings().at(-1)?.altM ?? null,

    add(height: Height) {
      if (!isBelievable(height)) return;
      if (beforeBreak && secondsBetween(beforeBreak, height) > LONGEST_FAULT_S) beforeBreak = undefined;
      // A leap that soon ends where it began was a fault, and so was everything in between.
      if (beforeBreak && isSameLevel(beforeBreak, height)) forgetAfter(beforeBreak.t);
      const verdict = judge(height);
      if (verdict === 'drop') return;
      if (verdict === 'restart') {
        recent = [];
        breakSlope();
      }
      if (isRunningAway(height)) {
        readings().length = countUntil(readings(), height.t - RUNAWAY.withinMs);
        breakSlope();
      } else {
        readings().push(height);
      }
    },
  };
}
