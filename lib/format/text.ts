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

/** "Denver, Colorado", without the parts that are missing. */
export const joinWithCommas = (...parts: (string | false | null | undefined)[]) =>
  parts.filter(Boolean).join(', ');

/** Cuts the text to this length, its ellipsis included, and never inside a character. */
export const shorten = (text: string, length: number) =>
  text.length <= length
    ? text
    : `${text
        .slice(0, length - 1)
        .replace(/[\ud800-\udbff]$/, '')
        .trimEnd()}…`;

/** Drops half an emoji, which a length limit can leave behind and which no URL can carry. */
export const wellFormed = (text: string) =>
  text.replace(/([\ud800-\udbff][\udc00-\udfff])|[\ud800-\udfff]/g, (_, pair = '') => pair);
