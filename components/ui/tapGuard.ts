/** Phones take two taps within about 300 ms for a double tap; slower fingers need a little more. */
const DOUBLE_TAP_MS = 400;
/** About half of the smallest target, so that a tap on the next control is outside it. */
const SAME_SPOT_POINTS = 24;

interface Tap {
  control: string;
  x: number;
  y: number;
  at: number;
}

/** Returns a function that is told of every tap, and says whether it only repeats the one before. */
export function createTapGuard(): (tap: Tap) => boolean {
  let last: Tap | undefined;
  return (tap) => {
    const before = last;
    last = tap;
    if (!before || Math.abs(tap.at - before.at) >= DOUBLE_TAP_MS) return false;
    return (
      tap.control === before.control || Math.hypot(tap.x - before.x, tap.y - before.y) < SAME_SPOT_POINTS
    );
  };
}
