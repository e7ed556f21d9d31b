const MAX_FILE_BYTES = 20_000_000;

/** Why a file cannot be used, in words for the user. */
export class FileRefusal extends Error {}

/** Call before reading, so that a huge file never reaches memory. */
export function checkFileSize(bytes: number) {
  if (bytes > MAX_FILE_BYTES) throw new FileRefusal('The file is over 20 MB.');
}
