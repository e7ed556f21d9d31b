import { bisectLeft, sort } from 'd3-array';

import { MAX_CANDIDATES, weightOf, type Fit, type Match, type NameQuery } from './match';
import { isTypoOf } from './spelling';
import { fameIn, readTown, townKeys, townRows } from './townList';

/** Towns whose name begins with the words, or is a typo away from them. */
export function matchTowns({ words, isInRegion, isStrict }: NameQuery): Match[] {
  const typed = words.join(' ');
  const [keys, rows] = [townKeys(typed[0]!), townRows(typed[0]!)];
  const candidates: (Omit<Match, 'place'> & { row: string })[] = [];
  const add = (at: number, fit: Fit, hasTypo = false) =>
    candidates.push({ row: rows[at]!, fame: fameIn(rows[at]!), fit, hasTypo });

  for (let at = bisectLeft(keys, typed); keys[at]?.startsWith(typed); at++) {
    const next = keys[at]![typed.length];
    // A space sorts first, and before a state the last word is finished.
    if (next && (isStrict || (isInRegion && next !== ' '))) break;
    add(at, !next ? 'exact' : next === ' ' ? 'words' : 'begun');
  }
  if (!isStrict) {
    for (let at = 0; at < keys.length; at++)
      if (isTypoOf(typed, keys[at]!) && !keys[at]!.startsWith(typed)) add(at, 'exact', true);
  }

  const matches: Match[] = [];
  for (const { row, fame, fit, hasTypo } of sort(candidates, (candidate) => -weightOf(candidate))) {
    const place = readTown(row);
    if (!isInRegion || isInRegion(place)) matches.push({ place, fame, fit, hasTypo });
    if (matches.length === MAX_CANDIDATES) break;
  }
  return matches;
}
