import { readFile } from 'node:fs/promises';

/** From the project's root, where npm runs every script. */
export const ROADS_FILE = 'assets/atlas/roads.bin';

export async function readRoads(): Promise<ArrayBuffer> {
  // Node shares a buffer only between small files, so this one holds the roads alone.
  return (await readFile(ROADS_FILE)).buffer as ArrayBuffer;
}
