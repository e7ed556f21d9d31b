import { z } from 'zod';

import { RANGES, type Scope } from '@/lib/discovery/types';
import { foldText } from '@/lib/format/text';
import { formatDay } from '@/lib/format/time';
import { CATEGORY_LABELS } from '@/lib/places/categories';
import { CATEGORIES, type Category } from '@/lib/places/types';

export const TEXT = { type: 'string' } as const;

/** What `quest` and `nearby` both take. */
export const SEARCH_OPTIONS = {
  range: { ...TEXT, default: '15' },
  categories: TEXT,
  sources: TEXT,
  date: TEXT,
  json: { type: 'boolean', default: false },
} as const;

const SOURCES = ['atlas', 'servers'] as const;
export type Sources = (typeof SOURCES)[number] | undefined;

/** Lets a value begin with a minus, as a southern latitude does, which `parseArgs` takes for an option. */
export const commandLine = () =>
  process.argv
    .slice(2)
    .reduce<string[]>(
      (args, arg) =>
        /^-[\d.]/.test(arg) && args.length > 0
          ? [...args.slice(0, -1), `${args.at(-1)}=${arg}`]
          : [...args, arg],
      [],
    );

function readCategory(text: string): Category {
  const category = CATEGORIES.find((name) =>
    [name, CATEGORY_LABELS[name].one, CATEGORY_LABELS[name].many].some(
      (label) => foldText(label) === foldText(text),
    ),
  );
  if (!category) throw new Error(`Unknown category "${text.trim()}". Use ${CATEGORIES.join(', ')}.`);
  return category;
}

export function readScope({ range, categories }: { range: string; categories?: string }): Scope {
  const rangeMiles = RANGES.find((miles) => miles === Number(range.replace(/mi(les)?\s*$/i, '')));
  if (!rangeMiles) throw new Error(`--range must be 5, 15 or 25, not "${range}".`);
  const named =
    categories
      ?.split(',')
      .filter((text) => text.trim())
      .map(readCategory) ?? CATEGORIES;
  if (named.length === 0) throw new Error('--categories needs at least one category.');
  return { rangeMiles, categories: CATEGORIES.filter((name) => named.includes(name)) };
}

export function readSources(text: string | undefined): Sources {
  const sources = SOURCES.find((name) => name === foldText(text ?? ''));
  if (text !== undefined && !sources) throw new Error(`--sources must be atlas or servers, not "${text}".`);
  return sources;
}

/** Today, unless a day is given. */
export function readDate(text = formatDay(Date.now())): string {
  const { data } = z.iso.date().safeParse(text.trim());
  if (!data) throw new Error(`--date must be a real day, written YYYY-MM-DD, not "${text}".`);
  return data;
}

export function readWholeNumber(flag: string, text: string, least: number, most: number): number {
  const value = /^\d+$/.test(text.trim()) ? Number(text) : NaN;
  if (value >= least && value <= most) return value;
  const allowed = least === most ? least : `a whole number from ${least} to ${most}`;
  throw new Error(`${flag} must be ${allowed}, not "${text}".`);
}
