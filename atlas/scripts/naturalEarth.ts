import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { unzipSync } from 'fflate';
import type { Feature } from 'geojson';
import { read } from 'shapefile';

/** Natural Earth pads its text fields with NUL characters. An empty field becomes null. */
function unpad(value: unknown): unknown {
  return typeof value === 'string' ? value.replaceAll('\0', '').trim() || null : value;
}

/** The features of `folder/name.zip`, a Natural Earth download such as `ne_10m_lakes`. Rows with no shape are left out. */
export async function readLayer(folder: string, name: string): Promise<Feature[]> {
  const path = join(folder, `${name}.zip`);
  const files = unzipSync(await readFile(path));
  const [shapes, table] = [files[`${name}.shp`], files[`${name}.dbf`]];
  if (!shapes || !table) throw new Error(`${path} does not hold ${name}.shp and ${name}.dbf`);
  const { features } = await read(shapes, table, { encoding: 'utf-8' });
  return features
    .filter((feature) => feature.geometry !== null)
    .map((feature) => ({
      ...feature,
      properties: Object.fromEntries(
        Object.entries(feature.properties ?? {}).map(([key, value]) => [key, unpad(value)]),
      ),
    }));
}
