import PQueue from 'p-queue';
import { createStore } from 'zustand/vanilla';

import type { KeyValueStore } from './keyValue';
import { decodeRecord, encodeRecord, type RecordKey } from './recordKey';

const SET_ASIDE_PREFIX = 'setAside:';
/** Marks a record that was set aside, until the user has dismissed the report. */
const UNSEEN_PREFIX = 'unseen:';
/** Android writes a value of over 2 MB but cannot read it back, and a character takes up to 3 bytes. */
const MAX_BYTES = 1_500_000;

export interface StorageProblems {
  /** Keys whose latest value is not on the device yet. */
  unsavedKeys: string[];
  unreadableKeys: string[];
}

const isTooLarge = (text: string) =>
  text.length * 3 > MAX_BYTES && new TextEncoder().encode(text).length > MAX_BYTES;

/** Versioned, checked records. Calls take effect in the order they are made. */
export function createRecords(kv: KeyValueStore) {
  const store = createStore<StorageProblems>(() => ({ unsavedKeys: [], unreadableKeys: [] }));
  const queue = new PQueue({ concurrency: 1 });
  const unsaved = new Map<string, string>();
  /** Keys that may hold something of which no copy could be taken yet. */
  const awaitingCopy = new Set<string>();

  function setUnsaved(key: string, text: string | null) {
    if (text !== null) unsaved.set(key, text);
    else if (!unsaved.delete(key)) return;
    store.setState({ unsavedKeys: [...unsaved.keys()] });
  }

  function reportUnreadable(key: string) {
    store.setState(({ unreadableKeys }) => ({ unreadableKeys: [...new Set([...unreadableKeys, key])] }));
  }

  function withdrawReport(key: string) {
    store.setState(({ unreadableKeys }) => ({
      unreadableKeys: unreadableKeys.filter((other) => other !== key),
    }));
  }

  /** Resolves false when this very text was set aside before. */
  async function setAside(key: string, text: string): Promise<boolean> {
    for (let copy = 1; ; copy++) {
      const copyKey = `${SET_ASIDE_PREFIX}${key}:${copy}`;
      const held = await kv.getItem(copyKey);
      if (held === text) return false;
      if (held !== null) continue;
      // Marked first, so that a kill between the two writes cannot lose the report.
      await kv.setItem(UNSEEN_PREFIX + key, copyKey);
      await kv.setItem(copyKey, text);
      return true;
    }
  }

  async function readNow<T>(recordKey: RecordKey<T>): Promise<T | undefined> {
    const key = recordKey.name;
    try {
      const text = unsaved.get(key) ?? (await kv.getItem(key));
      if (text === null) return undefined;
      const record = decodeRecord(recordKey, text);
      if (record) return record.value;
      // The original stays too, so that a later version of the app can still open it.
      if (await setAside(key, text)) reportUnreadable(key);
    } catch {
      awaitingCopy.add(key);
      reportUnreadable(key);
    }
    return undefined;
  }

  async function writeNow(key: string, text: string) {
    try {
      if (isTooLarge(text)) throw new Error(`The record ${key} is too large to store`);
      const previous = awaitingCopy.has(key) ? await kv.getItem(key) : null;
      if (previous !== null) await setAside(key, previous);
      awaitingCopy.delete(key);
      await kv.setItem(key, text);
      setUnsaved(key, null);
    } catch (error) {
      setUnsaved(key, text);
      throw error;
    }
  }

  async function removeNow(key: string) {
    await kv.removeItem(key);
    awaitingCopy.delete(key);
    setUnsaved(key, null);
    if (key.startsWith(UNSEEN_PREFIX)) withdrawReport(key.slice(UNSEEN_PREFIX.length));
  }

  return {
    store,
    read: <T>(key: RecordKey<T>): Promise<T | undefined> => queue.add(() => readNow(key)),
    write<T>(key: RecordKey<T>, value: NoInfer<T>): Promise<void> {
      const text = encodeRecord(key, value);
      return queue.add(() => writeNow(key.name, text));
    },
    remove: (key: string): Promise<void> => queue.add(() => removeNow(key)),
    keys: (prefix: string): Promise<string[]> =>
      queue.add(async () => {
        const all = new Set([...(await kv.getAllKeys()), ...unsaved.keys()]);
        return [...all].filter((key) => key.startsWith(prefix));
      }),
    /** What fails again stays listed in `store`. */
    retryUnsaved: (): Promise<void> =>
      queue.add(async () => {
        for (const [key, text] of [...unsaved]) await Promise.allSettled([writeNow(key, text)]);
      }),
    /** Reports again what an earlier launch set aside and the user has not dismissed. */
    recallUnreadable: (): Promise<void> =>
      queue.add(async () => {
        for (const key of await kv.getAllKeys())
          if (key.startsWith(UNSEEN_PREFIX)) reportUnreadable(key.slice(UNSEEN_PREFIX.length));
      }),
    /** A mark that cannot be removed only brings its report back at the next launch. */
    async dismissUnreadable(): Promise<void> {
      const { unreadableKeys } = store.getState();
      store.setState({ unreadableKeys: [] });
      await queue.add(() =>
        Promise.allSettled(unreadableKeys.map((key) => kv.removeItem(UNSEEN_PREFIX + key))),
      );
    },
  };
}

export type Records = ReturnType<typeof createRecords>;

/** The records show a failed write to the user, so callers only need to know whether it worked. */
export const succeeds = (write: Promise<unknown>) =>
  write.then(
    () => true,
    () => false,
  );
