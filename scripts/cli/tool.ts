import { createPlaceRepository } from '@/lib/discovery/placeRepository';
import { RANGES, type Scope } from '@/lib/discovery/types';
import { foldText } from '@/lib/format/text';
import { bundledGuide } from '@/lib/places/atlas/guide';
import { CATEGORY_LABELS } from '@/lib/places/categories';
import { createOsmService } from '@/lib/places/osm/service';
import { readServers } from '@/lib/places/servers';
import { CATEGORIES, type Category, type PlaceService, type Spot } from '@/lib/places/types';
import { bestMatch } from '@/lib/search/bestMatch';
import { toSpot } from '@/lib/search/results';
import { createSearch } from '@/lib/search/search';
import { createMemoryStore } from '@/lib/storage/keyValue';
import { systemClock as clock } from '@/lib/time/clock';

export const SCOPE_OPTIONS = {
  range: { type: 'string', default: '15' },
  categories: { type: 'string' },
  json: { type: 'boolean', default: false },
} as const;

/** Text from the map must not reach the terminal as control codes. */
const printable = (text: string) => text.replace(/\p{Cc}+/gu, ' ');

export const note = (text: string) => console.error(printable(text));

/** Any failure becomes one line on stderr and a non-zero exit. */
export function runTool(main: () => Promise<void>) {
  main().catch((error: unknown) => {
    note(error instanceof Error ? error.message : String(error));
    process.exitCode = 1;
  });
}

/** The app's own services, with a cache that lasts for this run only. */
export function connect() {
  const servers = readServers(process.env);
  const places = createOsmService({ servers, clock, canSetUserAgent: true });
  const credit = servers
    ? 'Data © OpenStreetMap contributors, openstreetmap.org/copyright'
    : 'Built-in atlas';
  const repository = createPlaceRepository({
    places,
    clock,
    cacheFiles: createMemoryStore(),
    servers: { current: () => servers, onChange: () => () => undefined },
  });
  return { places, credit, repository, guide: bundledGuide };
}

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

/** The best match of the app's own search, whose label says which it was. */
export async function readSpot(places: PlaceService, text: string): Promise<Spot> {
  const match = await bestMatch(createSearch({ guide: bundledGuide, places }), text);
  const { lat, lon } = toSpot(match);
  const named = [match.name, match.state, match.country].filter(Boolean).join(', ');
  return { lat, lon, label: match.source === 'user' ? text.trim() : named };
}

export function printTable(rows: readonly (readonly string[])[]) {
  const cells = rows.map((row) => row.map(printable));
  const widths =
    cells[0]?.map((_, column) => Math.max(...cells.map((row) => row[column]?.length ?? 0))) ?? [];
  console.log(
    cells
      .map((row) =>
        row
          .map((cell, column) => cell.padEnd(widths[column] ?? 0))
          .join('  ')
          .trimEnd(),
      )
      .join('\n'),
  );
}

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
