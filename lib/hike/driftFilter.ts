import { secondsBetween } from './fixes';
import type { Height } from './types';

const WEAK_ACCURACY_M = 15;
/** About the pace of the fastest mountain runners. */
const ON_FOOT_M_PER_S = 0.5;
const NOISE_M = 15;
const MEMORY_S = 60;
const SAME_LEVEL_M = 10;
/** A receiver that has lost its height finds it again within this time. A longer change is real. */
export const LONGEST_FAULT_S = 300;

export const isSameLevel = (a: Height, b: Height) => Math.abs(a.altM - b.altM) <= SAME_LEVEL_M;

const canWalk = (a: Height, b: Height) =>
  Math.abs(b.altM - a.altM) <= NOISE_M + ON_FOOT_M_PER_S * secondsBetween(a, b);

/**
 * Tells which heights to believe. On a weak signal a receiver can sink 100 m in a minute and then creep back at a
 * believable pace. So after a change that nobody could walk, none is believed until the fault has passed.
 * The readings on the way into that change were false too: `forgetAfter` is told of the last sound one.
 */
export function createDriftFilter(forgetAfter: (sound: Height) => void) {
  let believed: Height[] = [];
  let fault: { sound: Height; lastWeak: Height } | null = null;

  function followFault(height: Height, isWeak: boolean) {
    if (!fault) return;
    if (isWeak) fault.lastWeak = height;
    const hasPassed =
      isSameLevel(fault.sound, height) ||
      secondsBetween(fault.lastWeak, height) >= MEMORY_S ||
      secondsBetween(fault.sound, height) >= LONGEST_FAULT_S;
    if (hasPassed) fault = null;
  }

  function lookForFault(height: Height) {
    const sound = believed.findLast((earlier) => !canWalk(earlier, height));
    if (!sound) return;
    fault = { sound, lastWeak: height };
    believed = believed.filter(({ t }) => t <= sound.t);
    forgetAfter(sound);
  }

  return (height: Height): boolean => {
    const isWeak = height.accuracyM > WEAK_ACCURACY_M;
    if (fault) followFault(height, isWeak);
    else if (isWeak) lookForFault(height);
    if (fault) return false;
    believed.push(height);
    while (secondsBetween(believed[0]!, height) >= MEMORY_S) believed.shift();
    return true;
  };
}
