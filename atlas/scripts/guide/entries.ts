import { readdirSync, readFileSync, writeFileSync } from 'node:fs';

import { z } from 'zod';

import { GUIDE_KINDS, type GuideKind } from '@/lib/places/atlas/guideKinds';
import { EFFORTS, TIERS } from '@/lib/places/types';

const FOLDER = 'atlas/guide';
const MAX_LINE_LENGTH = 80;
/** What changes, or what only an official source can promise. */
const PROMISES = /\b(fees?|free|hours|open(s|ed)?|safe(ly)?|swim\w*)\b|\$/i;

const figure = z.coerce.number();

/** The fields are the columns, in order. A writer fills them up to `driveTo`, and `atlas:check` the rest. */
const entrySchema = z.object({
  name: z.string(),
  kind: z.enum(Object.keys(GUIDE_KINDS) as GuideKind[]),
  tier: figure.pipe(z.literal(TIERS)),
  effort: z.enum(EFFORTS),
  lat: figure.min(-90).max(90),
  lon: figure.min(-180).max(180),
  line: z
    .string()
    .max(MAX_LINE_LENGTH)
    .refine((line) => !PROMISES.test(line), 'Say nothing of fees, hours, "open", "safe" or "swim"')
    .optional(),
  /** The reference list's name for this very spot, where the sign differs. */
  listedAs: z.string().optional(),
  driveTo: z.string().optional(),
  driveLat: figure.optional(),
  driveLon: figure.optional(),
  figureFt: figure.optional(),
  /** The reference list that confirms the position. */
  list: z.string().optional(),
  id: z.string().optional(),
});

const COLUMNS = entrySchema.keyof().options;

export type Entry = z.infer<typeof entrySchema> & { stateCode: string };

const pathOf = (stateCode: string) => `${FOLDER}/${stateCode.toLowerCase()}.txt`;

export const guideStates = () => readdirSync(FOLDER).map((file) => file.slice(0, 2).toUpperCase());

export function readEntries(stateCode: string): Entry[] {
  const problems: string[] = [];
  const [, ...lines] = readFileSync(pathOf(stateCode), 'utf8').split('\n');
  const entries = lines.flatMap((line, index) => {
    if (!line.trim()) return [];
    const cells = line.split('|').map((cell) => cell.trim() || undefined);
    const read = entrySchema.safeParse(Object.fromEntries(COLUMNS.map((name, at) => [name, cells[at]])));
    for (const { path, message } of read.error?.issues ?? [])
      problems.push(`${pathOf(stateCode)}:${index + 2} ${cells[0]}: ${path.join()}: ${message}`);
    return read.success ? [{ ...read.data, stateCode }] : [];
  });
  if (problems.length > 0) throw new Error(problems.join('\n'));
  return entries;
}

export function writeEntries(stateCode: string, entries: readonly Entry[]) {
  const rows = [...entries]
    .sort((a, b) => b.tier - a.tier || a.name.localeCompare(b.name, 'en'))
    .map((entry) => COLUMNS.map((name) => entry[name] ?? ''));
  writeFileSync(pathOf(stateCode), [COLUMNS, ...rows].map((row) => `${row.join('|')}\n`).join(''));
}
