import { pairs, sum } from 'd3-array';

import { distanceM } from '@/lib/geo/point';
import { byTime } from '@/lib/hike/fixes';
import type { Fix } from '@/lib/hike/types';

const CLOCK_JUMP_MS = 10 * 60_000;
const SAME_PLACE_M = 200;

function isMisdated(before: Fix | undefined, fix: Fix, after: Fix | undefined): boolean {
  if (!after) return false;
  if (!before) return fix.t - after.t > CLOCK_JUMP_MS;
  return before.t <= after.t && Math.max(fix.t - after.t, before.t - fix.t) > CLOCK_JUMP_MS;
}

/** A segment's fixes in time order, without single misdated ones, and carried on where the clock was set back. */
export function mendTimes(written: readonly Fix[]): Fix[] {
  const isReversed = sum(pairs(written), ([a, b]) => Math.sign(b.t - a.t)) < 0;
  const fixes = (isReversed ? [...written].reverse() : written).filter(
    (fix, index, all) => !isMisdated(all[index - 1], fix, all[index + 1]),
  );
  let shiftMs = 0;
  let stepMs = 0;
  const mended = fixes.map((fix, index) => {
    const before = fixes[index - 1] ?? fix;
    if (before.t - fix.t > CLOCK_JUMP_MS && distanceM(before, fix) < SAME_PLACE_M)
      shiftMs += before.t + stepMs - fix.t;
    else stepMs = Math.abs(fix.t - before.t);
    return { ...fix, t: fix.t + shiftMs };
  });
  return mended.sort(byTime);
}
