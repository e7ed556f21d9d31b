import { z } from 'zod';

/** Turns a value of one format into the next. It may throw on a damaged one. */
type Migration = (value: unknown) => unknown;

/** A storage key, typed to its value. */
export interface RecordKey<T> {
  name: string;
  schema: z.ZodType<T>;
  /** From format 1 to 2, from 2 to 3, and so on. */
  migrations?: readonly Migration[];
  /** Prefixes of the keys that this record refers to. It never reaches the device before they do. */
  dependsOn?: readonly string[];
}

const envelopeSchema = z.object({ format: z.int().min(1), value: z.unknown() });

const formatOf = ({ migrations = [] }: RecordKey<unknown>) => migrations.length + 1;

export const encodeRecord = <T>(key: RecordKey<T>, value: T) =>
  JSON.stringify({ format: formatOf(key), value });

/** Null when the text is damaged, or was written by a later version of the app. */
export function decodeRecord<T>(key: RecordKey<T>, text: string): { value: T } | null {
  try {
    const { format, value } = envelopeSchema.parse(JSON.parse(text));
    if (format > formatOf(key)) return null;
    const steps = key.migrations?.slice(format - 1) ?? [];
    return { value: key.schema.parse(steps.reduce((older, migrate) => migrate(older), value)) };
  } catch {
    return null;
  }
}
