import { z } from 'zod';

import { stopSchema, totalsSchema, type Stop } from './types';

/** Replaces one run of a Quest's stops. It goes by ids, so that a damaged change spoils no later one. */
export const stopChangeSchema = z.object({
  /** Null for the head of the list. */
  afterId: z.string().nullable(),
  removedIds: z.array(z.string()),
  stops: z.array(stopSchema),
  /** The Quest's, which follow its stops. */
  totals: totalsSchema.optional(),
});

export type StopChange = z.infer<typeof stopChangeSchema>;

export function diffStops(before: readonly Stop[], after: readonly Stop[]): StopChange {
  const shared = Math.min(before.length, after.length);
  let [head, tail] = [0, 0];
  while (head < shared && before[head] === after[head]) head++;
  while (head + tail < shared && before.at(-1 - tail) === after.at(-1 - tail)) tail++;
  return {
    afterId: before[head - 1]?.id ?? null,
    removedIds: before.slice(head, before.length - tail).map(({ id }) => id),
    stops: after.slice(head, after.length - tail),
  };
}

export function applyStopChange(before: readonly Stop[], { afterId, removedIds, stops }: StopChange): Stop[] {
  const replaced = new Set([...removedIds, ...stops.map(({ id }) => id)]);
  const kept = before.filter(({ id }) => !replaced.has(id));
  const index = afterId === null ? 0 : kept.findIndex(({ id }) => id === afterId) + 1 || kept.length;
  return kept.toSpliced(index, 0, ...stops);
}
