import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { replayGpx } from './gpx/replayGpx';

const USAGE = 'Usage: npm run -s hike -- FILE.gpx [--json]';

const toTenths = (value: number | null) => (value === null ? null : Math.round(value * 10) / 10);

function run(): string {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { json: { type: 'boolean' }, help: { type: 'boolean' } },
  });
  if (values.help) return USAGE;
  const [file] = positionals;
  if (!file || positionals.length > 1) throw new Error('name one GPX file');
  const figures = Object.entries(replayGpx(readFileSync(file, 'utf8'))).map(
    ([name, value]) => [name, toTenths(value)] as const,
  );
  if (values.json) return JSON.stringify(Object.fromEntries(figures));
  return figures.map(([name, value]) => `${name.padEnd(10)} ${value ?? '—'}`).join('\n');
}

try {
  console.log(run());
} catch (error) {
  console.error(
    `Could not replay the hike: ${error instanceof Error ? error.message : String(error)}\n${USAGE}`,
  );
  process.exitCode = 1;
}
