import { foldText } from '@/lib/format/text';

const SHORT_FORMS: Record<string, string> = { saint: 'st', sainte: 'ste', fort: 'ft', mount: 'mt' };

/** One spelling for "Saint Louis", "St. Louis" and "st louis". The bundled towns are sorted by it. */
export const foldTownName = (name: string): string =>
  foldText(name).replace(/\b(sainte?|fort|mount)(?= )/g, (word) => SHORT_FORMS[word] ?? word);

/** Folded prefixes that typed text may stand for: "sain" is also on its way to "Saint …". */
export function prefixesFor(folded: string): string[] {
  const lastWordAt = folded.lastIndexOf(' ') + 1;
  const shortened = Object.entries(SHORT_FORMS)
    .filter(([long]) => long.startsWith(folded.slice(lastWordAt)))
    .map(([, short]) => `${folded.slice(0, lastWordAt)}${short} `);
  return [folded, ...shortened];
}
