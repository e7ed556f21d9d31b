// Looks up each new line of the guide in the reference lists, fills in what they hold, and reports the rest.
import { group } from 'd3-array';

import { foldText } from '@/lib/format/text';
import { STATE_NAMES } from '@/lib/geo/stateNames';
import { loadStateAtlas } from '@/lib/geo/states';

import { guideStates, readEntries, writeEntries, type Entry } from './guide/entries';
import { coreWordsOf, findDriveTo, findFigureFt, findPosition } from './guide/matching';
import { loadReferences, type NearbyReference } from './guide/references';

const NOTABLE_MOVE_M = 8000;
const HINT_REACH_M = 15_000;
const MAX_HINTS = 3;

const near = loadReferences();
const rounded = (degrees: number) => Number(degrees.toFixed(5));
const describe = ({ name, type, list, awayM }: NearbyReference) =>
  `${name} [${type || list}, ${(awayM / 1000).toFixed(1)} km]`;

function hintsFor(entry: Entry, name: string): string {
  const words = coreWordsOf(name);
  const sharedWords = (other: NearbyReference) =>
    coreWordsOf(other.name).filter((word) => words.includes(word)).length;
  const similar = near(entry, HINT_REACH_M).filter((other) => sharedWords(other) > words.length / 2);
  return similar.slice(0, MAX_HINTS).map(describe).join('; ');
}

function lookUp(entry: Entry, report: (problem: string) => void) {
  if (!entry.list) {
    const match = findPosition(entry, near);
    if (match) Object.assign(entry, { lat: rounded(match.lat), lon: rounded(match.lon), list: match.list });
    else if (entry.tier === 1 || !entry.id)
      report(`unconfirmed, tier ${entry.tier}. ${hintsFor(entry, entry.name)}`);
    if (match && match.awayM > NOTABLE_MOVE_M) report(`moved to ${describe(match)}`);
  }
  if (entry.driveLat === undefined) {
    const match = findDriveTo(entry, near);
    if (match) {
      const wayIn = /trailhead/i.test(match.type) ? 'Trailhead' : 'Parking';
      entry.driveTo ??= `${entry.name.replace(/ Trail$/, '')} ${wayIn}`;
      [entry.driveLat, entry.driveLon] = [rounded(match.lat), rounded(match.lon)];
    } else if (entry.driveTo) report(`no drive-to "${entry.driveTo}". ${hintsFor(entry, entry.driveTo)}`);
  }
  if (!entry.id) entry.figureFt = findFigureFt(entry, near);
}

/** An id is given once, because stops hold it. */
function giveIds(entries: Entry[]) {
  const taken = new Set(entries.map(({ id }) => id));
  for (const entry of entries.filter(({ id, list, tier }) => !id && (list || tier > 1))) {
    const slug = foldText(`${entry.stateCode} ${entry.name}`).replaceAll(' ', '-');
    entry.id = slug;
    for (let copy = 2; taken.has(entry.id); copy++) entry.id = `${slug}-${copy}`;
    taken.add(entry.id);
  }
}

async function checkState(stateCode: string) {
  const states = await loadStateAtlas();
  const entries = readEntries(stateCode);
  for (const entry of entries) {
    const report = (problem: string) => console.log(`${stateCode} ${entry.name}: ${problem}`);
    lookUp(entry, report);
    const state = states.stateAt(entry);
    if (state && state !== STATE_NAMES[stateCode] && states.borderDistanceM(entry) === Infinity)
      report(`lies in ${state}`);
  }
  for (const [, twins] of group(entries, ({ lat, lon }) => `${lat},${lon}`))
    if (twins.length > 1)
      console.log(`${stateCode} one position: ${twins.map(({ name }) => name).join('; ')}`);
  giveIds(entries);
  writeEntries(stateCode, entries);
  const count = (test: (entry: Entry) => unknown) => entries.filter(test).length;
  const tiers = [3, 2, 1].map((wanted) => count(({ tier }) => tier === wanted)).join('/');
  console.log(
    `${stateCode}: ${entries.length} places, ${count(({ list }) => list)} confirmed, tiers ${tiers}`,
  );
}

async function main() {
  const named = process.argv.slice(2).map((code) => code.toUpperCase());
  for (const stateCode of named.length > 0 ? named : guideStates()) await checkState(stateCode);
}

void main();
