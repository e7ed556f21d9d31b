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

/** The device did not answer, which says nothing about the record: it is neither missing nor damaged. */
export class ReadFailure extends Error {}

function failRead(cause: unknown): never {
  throw new ReadFailure(`Storage could not be read: ${String(cause)}`, { cause });
}

interface Write extends Pick<RecordKey<unknown>, 'name' | 'dependsOn'> {
  text: string;
}

const toWrite = <T>(key: RecordKey<T>, value: T): Write => ({ ...key, text: encodeRecord(key, value) });

const isTooLarge = (text: string) =>
  text.length * 3 > MAX_BYTES && new TextEncoder().encode(text).length > MAX_BYTES;

/** Versioned, checked records. Calls take effect in the order they are made. */
export function createRecords(kv: KeyValueStore) {
  const store = createStore<StorageProblems>(() => ({ unsavedKeys: [], unreadableKeys: [] }));
  const queue = new PQueue({ concurrency: 1 });
  const unsaved = new Map<string, Write>();
  /** Keys whose last read failed. What they hold is unknown, so it may not be replaced. */
  const unread = new Set<string>();
  /** Damaged records of which no copy could be taken yet. */
  const awaitingCopy = new Set<string>();

  function setUnsaved(key: string, write: Write | null) {
    if (write) unsaved.set(key, write);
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
      const earlier = await kv.getItem(copyKey);
      if (earlier === text) return false;
      if (earlier !== null) continue;
      // Marked first, so that a kill between the two writes cannot lose the report.
      await kv.setItem(UNSEEN_PREFIX + key, copyKey);
      await kv.setItem(copyKey, text);
      return true;
    }
  }

  async function readNow<T>(recordKey: RecordKey<T>): Promise<T | undefined> {
    const key = recordKey.name;
    unread.add(key);
    const text = unsaved.get(key)?.text ?? (await kv.getItem(key).catch(failRead));
    unread.delete(key);
    if (text === null) return undefined;
    const record = decodeRecord(recordKey, text);
    if (record) return record.value;
    try {
      // The original stays too, so that a later version of the app can still open it.
      if (await setAside(key, text)) reportUnreadable(key);
    } catch {
      awaitingCopy.add(key);
      reportUnreadable(key);
    }
    return undefined;
  }

  async function writeNow({ name, text, dependsOn = [] }: Write) {
    if (unread.has(name)) throw new ReadFailure(`The record ${name} must be read before it is replaced`);
    if (isTooLarge(text)) throw new Error(`The record ${name} is too large to store`);
    for (const earlier of unsaved.values())
      if (dependsOn.some((prefix) => earlier.name.startsWith(prefix))) await writeNow(earlier);
    const previous = awaitingCopy.has(name) ? await kv.getItem(name) : null;
    if (previous !== null) await setAside(name, previous);
    awaitingCopy.delete(name);
    await kv.setItem(name, text);
    setUnsaved(name, null);
  }

  async function writeOrKeep(write: Write) {
    try {
      await writeNow(write);
    } catch (error) {
      if (!unread.has(write.name)) setUnsaved(write.name, write);
      throw error;
    }
  }

  async function removeNow(key: string) {
    await kv.removeItem(key);
    unread.delete(key);
    awaitingCopy.delete(key);
    setUnsaved(key, null);
    if (key.startsWith(UNSEEN_PREFIX)) withdrawReport(key.slice(UNSEEN_PREFIX.length));
  }

  const allKeys = async () => [...new Set([...(await kv.getAllKeys().catch(failRead)), ...unsaved.keys()])];

  return {
    store,
    /** Undefined when the record is missing or damaged. Rejects with a `ReadFailure` when the device fails. */
    read: <T>(key: RecordKey<T>): Promise<T | undefined> => queue.add(() => readNow(key)),
    /** For a change that is already on screen: if it fails, it is reported and kept for `retryUnsaved`. */
    write<T>(key: RecordKey<T>, value: NoInfer<T>): Promise<void> {
      const write = toWrite(key, value);
      return queue.add(() => writeOrKeep(write));
    },
    /** For a change that is shown only once it is stored: if it fails, it has not happened. */
    tryWrite<T>(key: RecordKey<T>, value: NoInfer<T>): Promise<void> {
      const write = toWrite(key, value);
      return queue.add(() => writeNow(write));
    },
    remove: (key: string): Promise<void> => queue.add(() => removeNow(key)),
    /** Removes every other key in one turn, so that no call made before it can leave anything behind. */
    removeAllBut: (kept: string): Promise<void> =>
      queue.add(async () => {
        for (const key of await allKeys()) if (key !== kept) await removeNow(key);
      }),
    keys: (prefix: string): Promise<string[]> =>
      queue.add(async () => (await allKeys()).filter((key) => key.startsWith(prefix))),
    /** What fails again stays listed in `store`. */
    retryUnsaved: (): Promise<void> =>
      queue.add(async () => {
        for (const write of unsaved.values()) await succeeds(writeOrKeep(write));
      }),
    /** Reports again what an earlier launch set aside and the user has not dismissed. */
    recallUnreadable: (): Promise<void> =>
      queue.add(async () => {
        for (const key of await allKeys())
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
