import { Directory, File, Paths } from 'expo-file-system';

import type { KeyValueStore } from '@/lib/storage/keyValue';

// File takes a URI and decodes it, so a percent sign would not survive in a name.
const toFileName = (key: string) => encodeURIComponent(key).replaceAll('~', '%7E').replaceAll('%', '~');
const toKey = (fileName: string) => decodeURIComponent(fileName.replaceAll('~', '%'));

const folder = () => new Directory(Paths.cache, 'places');
const fileFor = (key: string) => new File(folder(), toFileName(key));

/** For what can be fetched again: the system may empty this folder at any time, and never backs it up. */
export const cacheStore: KeyValueStore = {
  async getItem(key) {
    const file = fileFor(key);
    return file.exists ? file.text() : null;
  },
  async setItem(key, value) {
    folder().create({ idempotent: true, intermediates: true });
    fileFor(key).write(value);
  },
  async removeItem(key) {
    const file = fileFor(key);
    if (file.exists) file.delete();
  },
  async getAllKeys() {
    const directory = folder();
    return directory.exists ? directory.list().map((entry) => toKey(entry.name)) : [];
  },
};
