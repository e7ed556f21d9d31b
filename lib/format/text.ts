/** Text as it is compared: lower case, with no accents or punctuation, and single spaces. */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’‘ʻ`]/g, '')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

/** "231 mi · 3:52", without the facts that are missing. A line never begins with the dot. */
export const joinFacts = (...facts: (string | false | null | undefined)[]) =>
  facts.filter(Boolean).join('\u00a0· ');

const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** Keeps a right-to-left name from turning the words around it, such as the two sides of an arrow. */
export const isolate = (name: string) => (RIGHT_TO_LEFT.test(name) ? `\u2068${name}\u2069` : name);

export const describeTrip = (from: string, to: string) => `${isolate(from)} → ${isolate(to)}`;

/** Not `toLocaleString`, whose first call loads the locale data during a tap. */
export const withCommas = (figure: number | string) => String(figure).replace(/\B(?=(\d{3})+(?!\d))/g, ',');

/** "1 stop", "3 stops" */
export function countOf(count: number, one: string, many = `${one}s`): string {
  return `${withCommas(count)} ${count === 1 ? one : many}`;
}
