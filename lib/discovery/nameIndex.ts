import type { Candidate } from './candidateIndex';

/** The words of some candidates as one text, which is searched far faster than each on its own. */
export interface NameIndex {
  text: string;
  /** Where each candidate's words end in the text. */
  ends: number[];
}

export function indexNames(candidates: readonly Candidate[]): NameIndex {
  let end = 0;
  return {
    text: candidates.map(({ words }) => words).join(''),
    ends: candidates.map(({ words }) => (end += words.length)),
  };
}

/** The candidates, in their order, that have a word beginning with each of `starts`. Each start opens with a space. */
export function findNames(
  candidates: readonly Candidate[],
  { text, ends }: NameIndex,
  starts: readonly string[],
) {
  const found: Candidate[] = [];
  let index = 0;
  // Each word in turn leaps to the next candidate that has it, until all agree on one.
  for (let turn = 0, agreed = 0; index < ends.length; turn = (turn + 1) % starts.length) {
    const at = text.indexOf(starts[turn]!, index > 0 ? ends[index - 1] : 0);
    if (at < 0) break;
    for (; ends[index]! <= at; index++) agreed = 0;
    if (++agreed < starts.length) continue;
    found.push(candidates[index++]!);
    agreed = 0;
  }
  return found;
}
