import type { Quest } from '@/lib/quest/types';

export const DESTINATION = 'destination';

/** Stops of a Quest by id, in driving order, with `DESTINATION` last if the drive goes on to it. */
export type Run = readonly string[];

/** The stops that are neither visited nor skipped, and then the destination. */
export const remainingRun = ({ stops }: Pick<Quest, 'stops'>): Run => [
  ...stops.filter(({ outcome }) => outcome === null).map(({ id }) => id),
  DESTINATION,
];
