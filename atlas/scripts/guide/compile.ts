import { METRES_PER_FOOT } from '@/lib/format/units';
import { ROW_CELLS } from '@/lib/places/atlas/guideRow';

import { guideStates, readEntries, type Entry } from './entries';

function rowOf(entry: Entry): string {
  const { stateCode, name, id, tier, line, list, figureFt, driveTo, driveLat } = entry;
  if (!id) throw new Error(`${stateCode} ${name} has no id. Run atlas:check, or remove the line.`);
  if (tier > 1 && !line) throw new Error(`${stateCode} ${name} needs a line that says why to go.`);
  if (tier === 1 && !list)
    throw new Error(`${stateCode} ${name} is unconfirmed, which only tiers 2 and 3 may be.`);
  const cells = {
    ...entry,
    isApproximate: list ? '' : 'yes',
    figureM: figureFt && Number((figureFt * METRES_PER_FOOT).toFixed(1)),
    driveTo: driveLat === undefined ? '' : driveTo,
  };
  return ROW_CELLS.map((cell) => cells[cell] ?? '')
    .join('|')
    .replace(/\|+$/, '');
}

/** The rows that the app reads, from south to north. */
export const compileGuide = (): string[] =>
  guideStates()
    .flatMap(readEntries)
    .sort((a, b) => a.lat - b.lat)
    .map(rowOf);
