export const MAP_FONTS = ['regular', 'bold', 'italic'] as const;
export type MapFont = (typeof MAP_FONTS)[number];

/** The bundled characters: Latin, with its accents. */
export const GLYPH_RANGES = ['0-255', '256-511'] as const;

const LONGEST_LABEL = 52;
const PLAIN = /^[!-~]+( [!-~]+)*$/;

/** A name in the bundled characters. On a phone, one character with no glyph file hides the labels of a whole tile. */
export function mapLabel(name: string): string {
  if (name.length <= LONGEST_LABEL && PLAIN.test(name)) return name;
  const label = name
    .normalize()
    .replace(/[ʻʼ‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[\u2010-\u2015]/g, '-')
    .replace(/[^\s -\u01ff]/gu, (letter) => letter.normalize('NFKD').replace(/[^ -\u01ff]/g, ''))
    .replace(/\s+/g, ' ')
    .trim();
  return label.length > LONGEST_LABEL ? `${label.slice(0, LONGEST_LABEL).replace(/ \S*$/, '')}...` : label;
}
