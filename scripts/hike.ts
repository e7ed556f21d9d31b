import { readFileSync, statSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { runTool } from './cli/tool';
import { replayGpx } from './gpx/replayGpx';

const USAGE = 'Usage: npm run -s hike -- FILE.gpx [--json]';
const LARGEST_FILE_MB = 20;

const toTenths = (value: number | null) => (value === null ? null : Math.round(value * 10) / 10);

function run(): string {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { json: { type: 'boolean' }, help: { type: 'boolean' } },
  });
  if (values.help) return USAGE;
  const [file] = positionals;
  if (!file || positionals.length > 1) throw new Error(USAGE);
  if (statSync(file).size > LARGEST_FILE_MB * 1e6) throw new Error(`The file is over ${LARGEST_FILE_MB} MB.`);
  const figures = Object.entries(replayGpx(readFileSync(file, 'utf8'))).map(
    ([name, value]) => [name, toTenths(value)] as const,
  );
  if (values.json) return JSON.stringify(Object.fromEntries(figures));
  return figures.map(([name, value]) => `${name.padEnd(10)} ${value ?? '—'}`).join('\n');
}

runTool(async () => console.log(run()));
