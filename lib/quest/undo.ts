import { index, sort } from 'd3-array';

import { findStopAt, insertByRoute, isInRouteOrder } from './stops';
import type { Stop } from './types';

export interface UndoStep {
  questId: string;
  /** What was done: "Removed Hanging Lake". */
  message: string;
  before: readonly Stop[];
  after: readonly Stop[];
}

const byId = (stops: readonly Stop[]) => index(stops, ({ id }) => id);

/** The stops that were there before go back into their order. Those added since keep their positions. */
function inEarlierOrder(stops: readonly Stop[], before: readonly Stop[]): Stop[] {
  const rank = new Map(before.map(({ id }, position) => [id, position]));
  const ranked = sort(
    stops.filter(({ id }) => rank.has(id)),
    ({ id }) => rank.get(id),
  );
  return stops.map((stop) => (rank.has(stop.id) && ranked.shift()) || stop);
}

/** Takes back what the step did and nothing else: stops added and notes written since then stay. */
export function undoStep(current: readonly Stop[], { before, after }: UndoStep): Stop[] {
  const [earlier, later] = [byId(before), byId(after)];
  let stops = current.flatMap((stop) =>
    earlier.get(stop.id) === later.get(stop.id) || !later.has(stop.id) ? stop : (earlier.get(stop.id) ?? []),
  );
  const didReorder = inEarlierOrder(after, before).some((stop, position) => stop !== after[position]);
  if (didReorder) stops = inEarlierOrder(stops, before);

  const goesByRoute =
    isInRouteOrder(before) && isInRouteOrder(stops) && stops.some(({ id }) => !earlier.has(id));
  let position = 0;
  for (const stop of before) {
    if (!later.has(stop.id) && !findStopAt(stops, stop.place.id))
      stops = goesByRoute ? insertByRoute(stops, stop) : stops.toSpliced(position, 0, stop);
    position = stops.findIndex(({ id }) => id === stop.id) + 1 || position;
  }
  return stops;
}
