import { File, Paths } from 'expo-file-system';

import { filesNamedByStyle } from '@/atlas/scripts/map/namedFiles';

import { mapStyle } from './style/mapStyle';

const paths = filesNamedByStyle();

test('every address in the style leads to its bundled file, also at a second launch', async () => {
  for (const path of paths.values()) jest.doMock(`@/${path}`, () => path);
  // As in an Android release: a copy in the cache under a name of its own. Here it holds its source's path.
  let copies = 0;
  const fromModule = (path: string) => ({
    async downloadAsync() {
      const copy = new File(Paths.cache, `ExponentAsset-${copies++}`);
      copy.write(path);
      return { localUri: copy.uri };
    },
  });
  jest.doMock('expo-asset', () => ({ Asset: { fromModule } }));
  const { preparePhoneFiles } = jest.requireActual<typeof import('./phoneFiles')>('./phoneFiles');

  await preparePhoneFiles();
  const { sources, glyphs = '', sprite } = mapStyle('light', await preparePhoneFiles());
  const addresses = [
    (sources.roads as { url: string }).url.replace('pmtiles://', ''),
    glyphs.replace('{fontstack}', 'bold').replace('{range}', '256-511'),
    `${sprite}@2x.png`,
  ];
  expect(await Promise.all(addresses.map((address) => new File(address).text()))).toEqual([
    'assets/map/roads.pmtiles',
    'assets/map/bold-256-511.pbf',
    'assets/map/sprite-dense-png.bin',
  ]);
});
