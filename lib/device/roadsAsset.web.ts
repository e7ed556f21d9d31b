import { Asset } from 'expo-asset';

export async function readRoads(): Promise<ArrayBuffer> {
  const response = await fetch(Asset.fromModule(require('../../assets/atlas/roads.bin')).uri);
  if (!response.ok) throw new Error(`The roads file could not be loaded (HTTP ${response.status})`);
  return response.arrayBuffer();
}
