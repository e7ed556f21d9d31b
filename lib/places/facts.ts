import { z } from 'zod';

import { formatDistance, formatHeight, METRES_PER_FOOT, type UnitSystem } from '@/lib/format/units';

import type { Tags } from './types';
import { wellFormed } from './wellFormed';

export interface Fact {
  label: string;
  value: string;
  /** Always http or https. */
  url?: string;
}

type Reading = Omit<Fact, 'label'> | null;
type Reader = (written: string, units: UnitSystem) => Reading;

const METRES_PER_UNIT = new Map([
  ['m', 1],
  ['km', 1000],
  ['mi', 1609.344],
  ['ft', METRES_PER_FOOT],
  ['feet', METRES_PER_FOOT],
  ["'", METRES_PER_FOOT],
]);

/** Reads `12`, `12,5 m`, `4,050 ft`, `620'` and `432'1"`. */
function readMetres(written: string, bareUnit: string): number | null {
  const tidy = written.replace(/,(?=\d{3}(\D|$))/g, '').replace(',', '.');
  const match = /^(-?\d{1,6}(?:\.\d+)?)\s*(?:([a-z]+|')\s*(?:(\d\d?)")?)?$/i.exec(tidy);
  const factor = match && METRES_PER_UNIT.get(match[2]?.toLowerCase() ?? bareUnit);
  if (!match || !factor) return null;
  return Number(match[1]) * factor + (Number(match[3] ?? 0) / 12) * METRES_PER_FOOT;
}

const asWritten: Reader = (value) => ({ value });

const list: Reader = (written) => ({ value: written.split(/\s*;\s*/).join(', ') });

const measure =
  (bareUnit: string, format: (metres: number, units: UnitSystem) => string): Reader =>
  (written, units) => {
    const metres = readMetres(written, bareUnit);
    return { value: metres === null ? written : format(metres, units) };
  };

function oneOf(wording: Record<string, string>): Reader {
  const known = new Map(Object.entries(wording));
  return (written) => {
    const value = known.get(written.toLowerCase());
    return value ? { value } : null;
  };
}

/** Escapes what a link may not hold, and refuses what a browser would. */
const linkSchema = z.url({ normalize: true });

const website: Reader = (written) => {
  const [first = ''] = written.split(/\s*;\s*/);
  const url = /^[a-z][a-z+-]*:/i.test(first) ? first : `https://${first}`;
  const host = /^https?:\/\/(?:www\.)?([\p{L}\d-]+(?:\.[\p{L}\d-]+)+)(?::\d+)?(?:[/?#]\S*)?$/iu.exec(
    url,
  )?.[1];
  const link = linkSchema.safeParse(url).data;
  if (host && link) return { value: host, url: link };
  return first ? { value: first } : null;
};

const wikipedia: Reader = (written) => {
  const [, language, title] = /^([a-z]{2}[a-z-]{0,10}):(?!\/\/)(.+)$/.exec(written) ?? [];
  if (!language || !title) return null;
  const page = encodeURIComponent(title.replaceAll(' ', '_')).replace('%23', '#');
  return { value: title, url: `https://${language}.wikipedia.org/wiki/${page}` };
};

const difficulty = oneOf({
  strolling: 'Easy stroll',
  hiking: 'Hiking trail',
  mountain_hiking: 'Mountain trail, steep in parts',
  demanding_mountain_hiking: 'Demanding, with exposed sections',
  alpine_hiking: 'Alpine, with scrambling',
  demanding_alpine_hiking: 'Demanding alpine climb',
  difficult_alpine_hiking: 'Difficult alpine climb',
});

const fee = oneOf({ yes: 'Yes', some: 'For some visits', no: 'None', free: 'None', none: 'None', 0: 'None' });

const season = oneOf({
  yes: 'Part of the year',
  spring: 'Spring',
  summer: 'Summer',
  autumn: 'Autumn',
  winter: 'Winter',
  wet_season: 'Wet season',
  dry_season: 'Dry season',
});

/** In the order shown. Where a label repeats, the first tag that can be read gives it. */
const READERS: [label: string, tag: string, read: Reader][] = [
  ['Height', 'height', measure('m', formatHeight)],
  ['Elevation', 'ele', measure('m', formatHeight)],
  ['Length', 'distance', measure('km', formatDistance)],
  ['Difficulty', 'sac_scale', difficulty],
  ['Fee', 'charge', list],
  ['Fee', 'fee', fee],
  ['Permit', 'access', oneOf({ permit: 'Required' })],
  ['Permit', 'permit', oneOf({ yes: 'Required', required: 'Required' })],
  ['Hours', 'opening_hours', asWritten],
  ['Seasonal', 'intermittent', oneOf({ yes: 'Can be dry' })],
  ['Seasonal', 'seasonal', season],
  [
    'Dogs',
    'dog',
    oneOf({ yes: 'Allowed', leashed: 'On a leash', unleashed: 'Off leash', no: 'Not allowed' }),
  ],
  [
    'Wheelchair',
    'wheelchair',
    oneOf({
      designated: 'Accessible',
      yes: 'Accessible',
      limited: 'Partly accessible',
      no: 'Not accessible',
    }),
  ],
  ['Operator', 'operator', list],
  ['Website', 'website', website],
  ['Website', 'contact:website', website],
  ['Wikipedia', 'wikipedia', wikipedia],
];

/** A place's tags in plain words and the user's units. What is missing or unreadable is left out. */
export function factsOf(tags: Tags, units: UnitSystem): Fact[] {
  const facts = new Map<string, Fact>();
  for (const [label, tag, read] of READERS) {
    const written = wellFormed(tags[tag] ?? '').trim();
    const reading = written && !facts.has(label) ? read(written, units) : null;
    if (reading) facts.set(label, { label, ...reading });
  }
  return [...facts.values()];
}
