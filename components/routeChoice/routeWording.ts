import type { RoutePreview } from '@/lib/discovery/preview';
import { isolate, joinFacts } from '@/lib/format/text';
import { formatDriveTime } from '@/lib/format/time';
import type { Route } from '@/lib/places/types';
import { describeFreeStarts } from '@/lib/unlock/freeStarts';

const NAMED_HIGHLIGHTS = 3;

/** "Fastest" or "+0:28". Null when there is nothing to compare with. */
export function describePace(route: Route, routes: readonly Route[]): string | null {
  if (routes.length < 2) return null;
  const fastest = routes.reduce((best, other) => (other.durationS < best.durationS ? other : best));
  if (route === fastest) return 'Fastest';
  // Whole minutes, so that the figure is the difference of the two times shown.
  const extraMinutes = Math.round(route.durationS / 60) - Math.round(fastest.durationS / 60);
  return extraMinutes === 0 ? 'Same time' : `+${formatDriveTime(extraMinutes * 60)}`;
}

export function describeWay(route: Route, states: readonly string[]): string {
  return joinFacts(route.roads.join(', '), states.join(', '), route.hasFerry && 'Includes a ferry');
}

/** The route with more highlights than any other; null on a tie or before all are known. */
export function routeWithMostToSee(previews: readonly RoutePreview[]): number | null {
  if (previews.length < 2 || previews.some(({ highlights }) => !highlights)) return null;
  const counts = previews.map(({ highlights }) => highlights?.length ?? 0);
  const most = Math.max(...counts);
  return counts.indexOf(most) === counts.lastIndexOf(most) ? counts.indexOf(most) : null;
}

/** Routes share their ends, so the places that only this one passes are named first. */
export function nameHighlights(index: number, previews: readonly RoutePreview[]): string {
  const own = previews[index]?.highlights ?? [];
  const elsewhere = new Set(
    previews.flatMap(({ highlights }, other) =>
      other === index ? [] : (highlights ?? []).map(({ id }) => id),
    ),
  );
  const ordered = [
    ...own.filter(({ id }) => !elsewhere.has(id)),
    ...own.filter(({ id }) => elsewhere.has(id)),
  ];
  return [...new Set(ordered.map(({ name }) => name))].slice(0, NAMED_HIGHLIGHTS).map(isolate).join(', ');
}

export function describeCost(freeStartsLeft: number): string {
  if (freeStartsLeft === 0) return 'No free Quests left';
  return freeStartsLeft === 1
    ? 'Last free Quest. Explore locks after it'
    : describeFreeStarts(freeStartsLeft);
}
