import { overnightId } from '@/lib/itinerary/waypoints';
import type { Quest, Stop } from '@/lib/quest/types';

export const DESTINATION = 'destination';

/** Stops of a Quest by id, in driving order, with an overnight or `DESTINATION` last if the drive goes on to it. */
export type Run = readonly string[];

/** The stops that are neither visited nor skipped, and then the destination. */
export const remainingRun = ({ stops }: Pick<Quest, 'stops'>): Run => [
  ...stops.filter(({ outcome }) => outcome === null).map(({ id }) => id),
  DESTINATION,
];

/** What is left of one day: those of its stops, and then its overnight or the destination. */
export const dayRun = ({ overnights }: Quest, stops: Stop[], day: number): Run =>
  remainingRun({ stops }).with(-1, overnights?.[day] ? overnightId(day) : DESTINATION);

export const findOvernight = ({ overnights }: Quest, id: string | undefined) =>
  overnights?.find((_, night) => overnightId(night) === id);
