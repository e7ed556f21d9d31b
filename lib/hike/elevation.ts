import { advanceClimb, closeClimb, NO_CLIMB, type Climb } from './climb';
import { createDriftFilter, isSameLevel, LONGEST_FAULT_S, type Height } from './driftFilter';
import { secondsBetween } from './fixes';
import { createLeapFilter, READINGS_TO_BELIEVE } from './leapFilter';

const TOP_CLIMB_M_PER_S = 1;
const ALTITUDE_NOISE_M = 30;

/** An unbroken series of altitudes. Each has a step with the climb so far, so that it can be taken back. */
interface Slope {
  climbBefore: Climb;
  altitudes: number[];
  steps: { t: number; distanceM: number; climb: Climb }[];
}

const climbOf = ({ steps, climbBefore }: Slope) => steps.at(-1)?.climb ?? climbBefore;
const canClimb = (a: Height, b: Height) =>
  Math.abs(b.altM - a.altM) <= ALTITUDE_NOISE_M + TOP_CLIMB_M_PER_S * secondsBetween(a, b);

/** The believable altitudes of one unpaused stretch, given in time order. */
export function createElevation(climbBefore = NO_CLIMB) {
  let slope: Slope = { climbBefore, altitudes: [], steps: [] };
  const earlierSlopes: Slope[] = [];
  const isBelievable = createDriftFilter(forgetAfter);
  let judge = createLeapFilter(canClimb);
  let latest: Height | undefined;
  /** Kept in case the receiver comes back from the leap. */
  let beforeLeap: Height | undefined;

  const climb = () => closeClimb(climbOf(slope), slope.altitudes);

  function forgetAfter(sound: Height) {
    while (earlierSlopes.length > 0 && (slope.steps[0]?.t ?? Infinity) > sound.t)
      slope = earlierSlopes.pop()!;
    slope.altitudes.length = slope.steps.length = slope.steps.findLastIndex(({ t }) => t <= sound.t) + 1;
    judge = createLeapFilter(canClimb);
    judge(sound);
    latest = sound;
    if (beforeLeap && beforeLeap.t >= sound.t) beforeLeap = undefined;
  }

  function restartAfterLeap() {
    // Fewer readings than those which overturned them were false themselves.
    const wasSound = slope.altitudes.length >= READINGS_TO_BELIEVE;
    if (wasSound) {
      earlierSlopes.push(slope);
      beforeLeap ??= latest;
    }
    slope = { climbBefore: wasSound ? climb() : slope.climbBefore, altitudes: [], steps: [] };
  }

  return {
    climb,
    slopes: (): readonly Slope[] => [...earlierSlopes, slope],
    currentM: () => latest?.altM ?? null,

    add(height: Height, distanceM: number) {
      if (!isBelievable(height)) return;
      if (beforeLeap && secondsBetween(beforeLeap, height) > LONGEST_FAULT_S) beforeLeap = undefined;
      // A leap that soon ends where it began was a fault, and so was everything in between.
      if (beforeLeap && isSameLevel(beforeLeap, height)) forgetAfter(beforeLeap);
      const verdict = judge(height);
      if (verdict === 'drop') return;
      if (verdict === 'restart') restartAfterLeap();
      latest = height;
      slope.altitudes.push(height.altM);
      slope.steps.push({
        t: height.t,
        distanceM: Math.max(distanceM, slope.steps.at(-1)?.distanceM ?? 0),
        climb: advanceClimb(climbOf(slope), slope.altitudes),
      });
    },
  };
}

export type Elevation = ReturnType<typeof createElevation>;
