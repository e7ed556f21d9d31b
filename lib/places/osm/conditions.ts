const NAMES = `January February March April May June July August September October November December
  Monday Tuesday Wednesday Thursday Friday Saturday Sunday`.split(/\s+/);
const SHORT_NAME = /\b(Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec|Mo|Tu|We|Th|Fr|Sa|Su)\b/g;
const RULE = /([^;@]+)@\s*(?:\(([^)]*)\)|([^;]*))/g;
const SPAN = /^([A-Z][a-z]+(?: \d+)?) ?- ?([A-Z][a-z]+(?: \d+)?)$/;

function inWords(condition: string): string {
  const spelled = condition
    .trim()
    .replace(SHORT_NAME, (short) => NAMES.find((name) => name.startsWith(short))!);
  return SPAN.test(spelled) ? spelled.replace(SPAN, 'from $1 to $2') : `(${spelled})`;
}

/** Reads a `:conditional` tag: `yes @ (May-Sep)` holds `yes`, "from May to September". */
export const readConditions = (written: string) =>
  [...written.matchAll(RULE)].map(([, value = '', bracketed, bare = '']) => ({
    value: value.trim(),
    when: inWords(bracketed ?? bare),
  }));
