import { Asset } from 'expo-asset';
import { addProtocol } from 'maplibre-gl';
import { FileSource, PMTiles, Protocol } from 'pmtiles';

import { ARCHIVES, SYMBOL_FILES } from './assets';
import type { MapFiles } from './style/mapStyle';

const FOLDER = 'bundled://map/';

async function fetchBlob(module: number): Promise<Blob> {
  const response = await fetch(Asset.fromModule(module).uri);
  if (!response.ok) throw new Error(`${response.url} answered ${response.status}`);
  return response.blob();
}

// Each file is fetched whole and kept, so the map needs no range requests and outlasts the connection.
export async function prepareBrowserFiles(): Promise<MapFiles> {
  const [symbols, archives] = await Promise.all([
    Promise.all(
      Object.entries(SYMBOL_FILES).map(
        async ([name, module]) => [FOLDER + name, await fetchBlob(module)] as const,
      ),
    ),
    Promise.all(ARCHIVES.map(async ([name, module]) => new File([await fetchBlob(module)], name))),
  ]);
  const blobs = new Map(symbols);
  addProtocol('bundled', async ({ url, type }) => {
    const body = new Response(blobs.get(url));
    return { data: await (type === 'json' ? body.json() : body.arrayBuffer()) };
  });
  const protocol = new Protocol();
  for (const archive of archives) protocol.add(new PMTiles(new FileSource(archive)));
  addProtocol('pmtiles', protocol.tile);
  return { folder: FOLDER, archives: ARCHIVES.map(([name]) => [name, name]) };
}
