import { z } from 'zod';

import { wellFormed } from '@/lib/format/text';
import { formatDistance, formatHeight, METRES_PER_FOOT, type UnitSystem } from '@/lib/format/units';
import type { Fact, Tags } from '@/lib/places/types';

import { readConditions } from './conditions';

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

/** `nature_reserve` as "Nature reserve". */
export const plainWords = (value: string) =>
  value.charAt(0).toUpperCase() + value.slice(1).replaceAll('_', ' ');

/** A value that is not listed is shown as written. One that is listed as '' says nothing. */
function oneOf(wording: Record<string, string>): Reader {
  const known = new Map(Object.entries(wording));
  return (written) => {
    const value = known.get(written.toLowerCase()) ?? plainWords(written.split(/\s*;\s*/).join(', '));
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

const access = oneOf({ no: 'Closed', yes: 'Open', permissive: 'Open', permit: 'By permit' });

/** In the order shown. Where a label repeats, the first tag that can be read gives it. */
const READERS: [label: string, tag: string, read: Reader][] = [
  ['Height', 'height', measure('m', formatHeight)],
  ['Elevation', 'ele', measure('m', formatHeight)],
  ['Length', 'distance', measure('km', formatDistance)],
  ['Difficulty', 'sac_scale', difficulty],
  ['Fee', 'fee', fee],
  ['Permit', 'permit', oneOf({ yes: 'Required', no: '' })],
  ['Access', 'access', access],
  ['Hours', 'opening_hours', asWritten],
  ['Seasonal', 'intermittent', oneOf({ yes: 'Can be dry', no: '' })],
  ['Seasonal', 'seasonal', oneOf({ yes: 'Part of the year', no: '' })],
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

export const needsPermit = ({ access, foot, permit }: Tags) =>
  access === 'permit' || foot === 'permit' || permit === 'yes' || permit === 'required';

/** Folds the tags that tell one fact into the one tag that is read for it. */
function foldTags(tags: Tags): Tags {
  const { charge, fee = '', 'fee:conditional': feeRules = '' } = tags;
  return {
    ...tags,
    fee: charge && (!feeRules || fee === 'yes') ? charge : fee,
    'fee:conditional': feeRules.replace(/\byes(?=\s*@)/g, () => charge?.replaceAll(';', ',') ?? 'yes'),
    permit: needsPermit(tags) ? 'yes' : (tags.permit ?? ''),
    // Access that never changes is a warning or nothing.
    access: tags['access:conditional'] ? (tags.access ?? '') : '',
  };
}

/** A place's tags in plain words and the user's units. */
export function tagFacts(mapped: Tags, units: UnitSystem): Fact[] {
  const tags = foldTags(mapped);
  const textOf = (tag: string) => wellFormed(tags[tag] ?? '').trim();
  const facts = new Map<string, Fact>();
  for (const [label, tag, read] of READERS) {
    if (!tags[tag] && !tags[`${tag}:conditional`]) continue;
    const usual = textOf(tag) ? read(textOf(tag), units) : null;
    const exceptions = readConditions(textOf(`${tag}:conditional`))
      .map(({ value, when }) => `${read(value, units)?.value ?? value} ${when}`)
      .join('; ');
    const value = [exceptions, usual?.value].filter(Boolean).join('. Otherwise: ');
    if (value && !facts.has(label)) facts.set(label, { label, ...usual, value });
  }
  return [...facts.values()];
}
