import type { Day } from './days';
import type { Progress } from './progress';
import type { ItineraryStop } from './types';

/** Within this the person is at the stop. */
export const AT_STOP_M = 250;
/** This near the end of a day's drive, it is over. */
const ARRIVED_M = 3000;

/** How the drive stands, by the phone's position or else by the stops that are marked. It marks none. */
export function driveStatus<Stop extends ItineraryStop>(
  stops: readonly Stop[],
  days: readonly Day[],
  progress: Progress | null,
) {
  /** How far the drive still is to each waypoint, by its id. Negative for those that are behind. */
  const ahead =
    progress &&
    new Map(
      progress.track.legs.map(({ to }, index) => [to.id, progress.track.legEndsM[index]! - progress.drivenM]),
    );
  const open = stops.filter(({ outcome }) => !outcome);
  const passed = open.filter(({ id }) => (ahead?.get(id) ?? Infinity) < AT_STOP_M);
  const left = new Set(open.filter((stop) => !passed.includes(stop)).map(({ id }) => id));
  const visited = new Set(stops.filter(({ outcome }) => outcome === 'visited').map(({ id }) => id));

  const waypoints = days.flatMap(({ legs, index }) => legs.map(({ to }) => ({ ...to, day: index })));
  const isToCome = ({ id, kind }: (typeof waypoints)[number]) =>
    kind === 'stop' ? left.has(id) : kind !== 'via' && (ahead?.get(id) ?? Infinity) > ARRIVED_M;
  const reached = ahead ? -1 : waypoints.findLastIndex(({ id }) => visited.has(id));
  const next = waypoints.slice(reached + 1).find(isToCome);
  return {
    ahead,
    /** The stops that were reached or passed, and have no outcome yet. */
    passed,
    /** A stop, an overnight or the destination. Absent on arriving there. */
    next,
    today: next?.day ?? Math.max(0, days.length - 1),
  };
}
