import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import roadsFile from '../../assets/atlas/roads.bin';

export async function readRoads(): Promise<ArrayBuffer> {
  // No network is used in a release build: Android copies the file out of the app's package, once.
  const { localUri } = await Asset.fromModule(roadsFile).downloadAsync();
  if (!localUri) throw new Error('The roads file could not be unpacked');
  return new File(localUri).arrayBuffer();
}
