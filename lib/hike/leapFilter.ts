export const READINGS_TO_BELIEVE = 4;

/**
 * Drops readings that cannot follow the last good one. When several in a row agree with each other, the
 * earlier reading was the false one: the verdict is then `restart`, and the leap must not be counted.
 */
export function createLeapFilter<T>(canFollow: (previous: T, next: T) => boolean, first?: T) {
  let trusted = first;
  let doubted: T[] = [];

  return (reading: T): 'keep' | 'drop' | 'restart' => {
    const lastDoubted = doubted.at(-1);
    const fitsTrusted = trusted === undefined || canFollow(trusted, reading);
    if (!fitsTrusted) {
      doubted =
        lastDoubted !== undefined && canFollow(lastDoubted, reading) ? [...doubted, reading] : [reading];
      if (doubted.length < READINGS_TO_BELIEVE) return 'drop';
    }
    trusted = reading;
    doubted = [];
    return fitsTrusted ? 'keep' : 'restart';
  };
}
