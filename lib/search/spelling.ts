import { distance } from 'fastest-levenshtein';

import { foldText } from '@/lib/format/text';

const SHORT_FORMS = new Map(
  Object.entries({
    st: 'saint',
    ste: 'sainte',
    ft: 'fort',
    mt: 'mount',
    mtn: 'mountain',
    mtns: 'mountains',
    pt: 'point',
    lk: 'lake',
    n: 'north',
    s: 'south',
    e: 'east',
    w: 'west',
    natl: 'national',
    np: 'national park',
    nm: 'national monument',
    nf: 'national forest',
    nra: 'national recreation area',
    nwr: 'national wildlife refuge',
    sp: 'state park',
    smokies: 'great smoky mountains',
    gsmnp: 'great smoky mountains national park',
    rmnp: 'rocky mountain national park',
  }),
);

const ONE_TYPO_FROM_LENGTH = 4;
const TWO_TYPOS_FROM_LENGTH = 9;

/** Without case, accents, punctuation or a leading "the". "D.C." is one word. */
export function wordsOf(text: string): string[] {
  const folded = foldText(text)
    .replace(/^the /, '')
    .replace(/\b([a-z]) (?=[a-z]\b)/g, '$1');
  return folded ? folded.split(' ') : [];
}

export const spellOut = (words: readonly string[]) =>
  words.flatMap((word) => SHORT_FORMS.get(word)?.split(' ') ?? word);

/** One spelling for "Saint Louis", "St. Louis" and "st louis". */
export const nameKey = (name: string) => spellOut(wordsOf(name)).join(' ');

const sortedLetters = (text: string) => [...text].sort().join('');

/** One letter wrong, missing or extra, or two swapped. A long name may have two faults. */
export function isTypoOf(typed: string, name: string): boolean {
  const allowed = typed.length >= TWO_TYPOS_FROM_LENGTH ? 2 : 1;
  if (typed.length < ONE_TYPO_FROM_LENGTH || Math.abs(typed.length - name.length) > allowed) return false;
  // Names that differ at both ends are most of them, and are not worth measuring.
  const startsAlike = typed[1] === name[1] && (typed[2] === name[2] || typed[2] === name[3]);
  if (!startsAlike && typed[typed.length - 1] !== name[name.length - 1]) return false;
  const edits = distance(typed, name);
  return (edits > 0 && edits <= allowed) || (edits === 2 && sortedLetters(typed) === sortedLetters(name));
}
