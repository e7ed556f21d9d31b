import { least } from 'd3-array';

import { foldText } from '@/lib/format/text';
import { GUIDE_KINDS } from '@/lib/places/atlas/guideKinds';
import type { Category } from '@/lib/places/types';

import type { Entry } from './entries';
import type { FindNear, NearbyReference, Reference } from './references';

const SHORT_FORMS = new Map(
  Object.entries({
    mt: 'mount',
    mtn: 'mountain',
    st: 'saint',
    ft: 'fort',
    pt: 'point',
    th: 'trailhead',
    fall: 'falls',
    light: 'lighthouse',
  }),
);

/** Words that say what a place is, not which one. */
const GENERIC = new Set(
  (
    'the of and state national county regional memorial historic historical natural nature scenic ' +
    'recreation recreational resort park area site monument preserve reserve wildlife refuge day use ' +
    'picnic trail trails trailhead loop overlook viewpoint vista observation lake reservoir beach ' +
    'mount mountain parking lot'
  ).split(' '),
);

/** What a reference's name or type must mention to be of the category. */
const SIGNS: Record<Category, RegExp> = {
  waterfall: /fall|cascade/i,
  trail: /trail|\bth\b/i,
  park: /park\b|forest|refuge|preserve|reserve|recreation|monument|natural area|day use/i,
  scenic: /view|vista|overlook|observation|lookout|light|gap|scenic|summit|cliff|cape/i,
  lake: /lake|reservoir|pond/i,
  beach: /beach|seashore|swimming/i,
  landmark: /summit|arch|pillar|cliff|valley|spring|crater|glacier|cave|dune|geyser|grove|park\b/i,
};

const TOWN = /^(city|adm)/;
const SAME_NAME_REACH_M = 25_000;
/** A list gives the middle of a park or a lake, which can be far from where people go. */
const WIDE_REACH_M = 60_000;
const SIMILAR_NAME_REACH_M = 10_000;
const FIGURE_REACH_M = 1500;
/** In choosing among namesakes, these count as being so much further away. */
const OTHER_KIND_M = 15_000;
const OTHER_WORDING_M = 4000;
const NOT_AN_AGENCY_M = 3000;

const wordsOf = (name: string) =>
  foldText(name.replace(/\(.*\)|, .*/, ''))
    .split(' ')
    .map((word) => SHORT_FORMS.get(word) ?? word);
const keyOf = (name: string) => wordsOf(name).join('').replace(/^the/, '');
export const coreWordsOf = (name: string) => wordsOf(name).filter((word) => !GENERIC.has(word));
const coreOf = (name: string) => coreWordsOf(name).join('');

const isTown = ({ name, type, list }: Reference) =>
  list === 'wikipedia' && (TOWN.test(type) || /^[^(]*, /.test(name));

/** The row of the entry's name near its rough position, which settles namesakes. */
export function findPosition(entry: Entry, near: FindNear, reachM?: number): NearbyReference | undefined {
  const { category } = GUIDE_KINDS[entry.kind];
  const name = entry.listedAs ?? entry.name;
  const [key, core] = [keyOf(name), coreOf(name)];
  const isWide = category === 'park' || category === 'lake';

  function costOf(reference: NearbyReference): number {
    if (coreOf(reference.name) !== core || reference.name.includes('(historical)')) return NaN;
    if (isTown(reference) && category !== 'beach') return NaN;
    const isOfKind = SIGNS[category].test(reference.list === 'wikipedia' ? reference.name : reference.type);
    const isSameName = keyOf(reference.name) === key;
    const isSimilar = isOfKind && core !== '' && reference.awayM <= SIMILAR_NAME_REACH_M;
    if (!isSameName && !isSimilar) return NaN;
    return (
      reference.awayM +
      (isOfKind ? 0 : OTHER_KIND_M) +
      (isSameName ? 0 : OTHER_WORDING_M) +
      (reference.list === 'wikipedia' ? NOT_AN_AGENCY_M : 0)
    );
  }

  return least(near(entry, reachM ?? (isWide ? WIDE_REACH_M : SAME_NAME_REACH_M)), costOf);
}

const withoutWayIn = (name: string) => keyOf(name).replace(/(trail(head)?|parking(area|lot)?)+$/, '');
const isWayInTo = (name: string) => (other: Reference) =>
  /trailhead|parking/i.test(other.type) && withoutWayIn(other.name) === withoutWayIn(name);

/** The drive-to point that the entry names, or else a trailhead that bears a new entry's name. */
export function findDriveTo(entry: Entry, near: FindNear): NearbyReference | undefined {
  const { driveTo, effort, name, id } = entry;
  if (driveTo) {
    const namesake = near(entry, WIDE_REACH_M).find((other) => keyOf(other.name) === keyOf(driveTo));
    return namesake ?? near(entry, SIMILAR_NAME_REACH_M).find(isWayInTo(driveTo));
  }
  if (id || effort === 'roadside' || GUIDE_KINDS[entry.kind].category === 'park') return undefined;
  return near(entry, SIMILAR_NAME_REACH_M).find(isWayInTo(name));
}

/** A waterfall's height or a summit's elevation. */
export function findFigureFt(entry: Entry, near: FindNear): number | undefined {
  const type = { waterfall: 'falls', summit: 'summit', volcano: 'summit' }[entry.kind as string];
  const cores = [entry.name, entry.listedAs ?? entry.name].map(coreOf);
  return near(entry, FIGURE_REACH_M).find(
    (other) => other.type === type && other.figureFt && cores.includes(coreOf(other.name)),
  )?.figureFt;
}
