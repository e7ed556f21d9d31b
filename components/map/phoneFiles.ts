import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';

import { ARCHIVES, SYMBOL_FILES } from './assets';
import type { MapFiles } from './style/mapStyle';

/** On iOS, the file in the app's bundle. On Android, a copy in the cache, since a resource has no path. */
async function fileOf(module: number): Promise<string> {
  const { localUri, uri } = await Asset.fromModule(module).downloadAsync();
  return localUri ?? uri;
}

export async function preparePhoneFiles(): Promise<MapFiles> {
  // The renderer finds glyphs and sprites by name in one folder, and a build renames and scatters them.
  const folder = new Directory(Paths.cache, 'map');
  folder.create({ idempotent: true });
  await Promise.all(
    Object.entries(SYMBOL_FILES).map(async ([name, module]) =>
      new File(await fileOf(module)).copy(new File(folder, name), { overwrite: true }),
    ),
  );
  return {
    folder: folder.uri.replace(/\/?$/, '/'),
    archives: await Promise.all(ARCHIVES.map(async ([name, module]) => [name, await fileOf(module)])),
  };
}
