import { cleanedAt, NOISE_LOOKAHEAD } from './altitudeNoise';
import { advanceClimb, closeClimb, HALF_WINDOW, smoothedAt, type Climb } from './climb';
import { deriveSeries } from './series';
import type { Height } from './types';

/** One unbroken series of altitudes: cleaned, then smoothed, then summed. Change `readings` only at its end. */
export function createSlope(isResting: (reading: Height) => boolean) {
  const readings: Height[] = [];
  const cleaned = deriveSeries<Height, number>(readings, NOISE_LOOKAHEAD, (index) =>
    cleanedAt(readings, index),
  );
  const altitudeAt = (index: number) => smoothedAt(cleaned(), index);
  const climbs = deriveSeries<Height, Climb>(readings, NOISE_LOOKAHEAD + HALF_WINDOW, (index, before) =>
    advanceClimb(before, altitudeAt(index), isResting(readings[index]!)),
  );

  return {
    readings,
    cleaned,
    altitudeAt,
    /** Needs at least one reading. */
    climb: () => closeClimb(climbs().at(-1)!, altitudeAt(readings.length - 1)),
  };
}
