// Checks that both phone exports hold every file that the map's style names. `npm run export:phones` ends with it.
import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import { z } from 'zod';

import { filesNamedByStyle } from './map/namedFiles';

const bundleSchema = z.object({ assets: z.array(z.object({ path: z.string() })) });
const metadataSchema = z.object({ fileMetadata: z.object({ ios: bundleSchema, android: bundleSchema }) });

const folder = process.argv[2] ?? 'dist/phones';
const { fileMetadata } = metadataSchema.parse(
  JSON.parse(readFileSync(join(folder, 'metadata.json'), 'utf8')),
);
const files = [...filesNamedByStyle().values()];

for (const [platform, { assets }] of Object.entries(fileMetadata)) {
  // An export names each asset by the MD5 of its content.
  const exported = new Set(
    assets.filter(({ path }) => existsSync(join(folder, path))).map(({ path }) => basename(path)),
  );
  const missing = files.filter(
    (file) => !exported.has(createHash('md5').update(readFileSync(file)).digest('hex')),
  );
  console.log(`${platform}: ${files.length - missing.length} of the map's ${files.length} files`);
  for (const file of missing) console.error(`${platform} lacks ${file}`);
  if (missing.length > 0) process.exitCode = 1;
}
