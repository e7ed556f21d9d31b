import type { SharedFile } from '@/lib/sharing/gpx';

/** Long enough for the browser to have begun the download. */
const KEEP_LINK_MS = 60_000;

/** A downloaded file belongs to the user; the page keeps no copy. */
export const removeSharedFiles = (): void => undefined;

export async function shareFile({ name, text, mimeType }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_LINK_MS);
}
