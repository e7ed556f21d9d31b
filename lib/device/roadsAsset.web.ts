import { Asset } from 'expo-asset';

import roadsFile from '../../assets/atlas/roads.bin';

export async function readRoads(): Promise<ArrayBuffer> {
  const response = await fetch(Asset.fromModule(roadsFile).uri);
  if (!response.ok) throw new Error(`The roads file could not be loaded (HTTP ${response.status})`);
  // By way of a blob, because Chromium would copy the response's megabytes on the page's own thread.
  return (await response.blob()).arrayBuffer();
}
