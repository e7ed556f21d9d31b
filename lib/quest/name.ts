import { sort } from 'd3-array';

import { isolate, shorten } from '@/lib/format/text';
import { farEnd, isLoop, type Trip } from '@/lib/planner/trip';

import { MAX_QUEST_NAME } from './types';

const join = (labels: readonly string[]) => labels.map(isolate).join(' → ');

/** Long labels share what room the short ones leave. */
function fit(labels: readonly string[]): string {
  const fitted = [...labels];
  let room = MAX_QUEST_NAME - (join(labels).length - labels.join('').length);
  for (const [done, [position, label]] of sort(labels.entries(), ([, { length }]) => length).entries()) {
    const short = shorten(label, Math.floor(room / (labels.length - done)));
    fitted[position] = short;
    room -= short.length;
  }
  return join(fitted);
}

/** "Denver → Durango → Moab". When that is too long it keeps the ends, and the far end of a round trip. */
export function defaultName(trip: Trip): string {
  const labelsWith = (vias: Trip['vias']) =>
    [trip.start, ...vias, trip.destination].map(({ label }) => label);
  const whole = join(labelsWith(trip.vias));
  if (whole.length <= MAX_QUEST_NAME) return whole;
  const turn = isLoop(trip) && farEnd(trip);
  return fit(labelsWith(turn ? [turn] : []));
}
