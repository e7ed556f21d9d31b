import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

export async function readRoads(): Promise<ArrayBuffer> {
  // No network is used in a release build: Android copies the file out of the app's package, once.
  const { localUri } = await Asset.fromModule(require('../../assets/atlas/roads.bin')).downloadAsync();
  if (!localUri) throw new Error('The roads file could not be unpacked');
  return new File(localUri).arrayBuffer();
}
