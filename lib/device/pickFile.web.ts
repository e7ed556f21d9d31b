import { getDocumentAsync } from 'expo-document-picker';

import { checkFileSize } from '@/lib/sharing/fileRefusal';

export async function pickFile(): Promise<Uint8Array | null> {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
  if (!file) return null;
  checkFileSize(file.size);
  return new Uint8Array(await file.arrayBuffer());
}
