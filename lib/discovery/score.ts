import { METRES_PER_MILE } from '@/lib/geo/point';

export { worthOf } from '@/lib/places/osm/worth';

/** Places of at least this worth are chosen before all others. */
export const PRIZED_WORTH = 65;

const LOSS_AT_25_MILES = 0.4;

export const scoreOf = (worth: number, offM: number) =>
  worth * (1 - (LOSS_AT_25_MILES * offM) / (25 * METRES_PER_MILE));
