import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { SharedFile } from '@/lib/sharing/gpx';

// In the cache, which no backup copies.
const folder = () => new Directory(Paths.cache, 'shared');

export function removeSharedFiles(): void {
  if (folder().exists) folder().delete();
}

/** The file stays afterwards, since the receiving app may read it after the share sheet has closed. */
export async function shareFile({ name, text, mimeType, uti }: SharedFile): Promise<void> {
  folder().create({ idempotent: true, intermediates: true });
  const file = new File(folder(), name);
  file.write(text);
  await shareAsync(file.uri, { mimeType, UTI: uti, dialogTitle: name });
}
