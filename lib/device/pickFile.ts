import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import { checkFileSize } from '@/lib/sharing/fileRefusal';

/** The bytes of a file that the user picks, or null when they cancel. */
export async function pickFile(): Promise<Uint8Array | null> {
  // Any type, since phones often do not know GPX or KML and would grey them out.
  const [asset] = (await getDocumentAsync()).assets ?? [];
  if (!asset) return null;
  // The picker's own copy in the cache, not the user's file.
  const copy = new File(asset.uri);
  try {
    checkFileSize(copy.size);
    return await copy.bytes();
  } finally {
    copy.delete();
  }
}
