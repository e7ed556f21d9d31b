import { least, range, sort } from 'd3-array';

import type { RoutePreview } from '@/lib/discovery/preview';
import { countOf, describeTrip, isolate, joinFacts } from '@/lib/format/text';
import { formatDriveTime } from '@/lib/format/time';
import { formatWholeDistance, type UnitSystem } from '@/lib/format/units';
import type { Route, Spot } from '@/lib/places/types';
import { allVias, labelIn, type TripForm } from '@/lib/planner/trip';
import { describeFreeStarts } from '@/lib/unlock/freeStarts';

const NAMED_HIGHLIGHTS = 3;
const NAMED_STATES = 3;
const CLEARLY_MORE = 1.2;

/** "Fastest" or "+0:28". Null when there is nothing to compare with. */
export function describePace(route: Route, routes: readonly Route[]): string | null {
  if (routes.length < 2) return null;
  const fastest = least(routes, ({ durationS }) => durationS)!;
  if (route === fastest) return 'Fastest';
  // Whole minutes, so that the figure is the difference of the two times shown.
  const extraMinutes = Math.round(route.durationS / 60) - Math.round(fastest.durationS / 60);
  return extraMinutes === 0 ? 'Same time' : `+${formatDriveTime(extraMinutes * 60)}`;
}

/** Why to take a scenic route: "+1:40 · 190 mi of scenic road · Top of the Rockies". Null for any other. */
export function describeScenery(route: Route, routes: readonly Route[], units: UnitSystem): string | null {
  if (!route.isScenic) return null;
  return joinFacts(
    route.kind === 'scenic' ? describePace(route, routes) : 'The fastest way is the scenic one',
    `${formatWholeDistance(route.scenicM, units)} of scenic road`,
    route.scenicRoads[0],
  );
}

export function describeWay(route: Route, states: readonly string[]): string {
  return joinFacts(
    route.source === 'file' && 'The route in your file',
    route.roads.join(', '),
    states.length > NAMED_STATES ? countOf(states.length, 'state') : states.join(', '),
  );
}

/** "Denver → Moab and back, via Aspen and 2 more" */
export function describeForm(form: TripForm & { start: Spot; destination: Spot }): string {
  const [first, ...others] = allVias(form).map((via) => isolate(labelIn(form, via)));
  const rest = others.length > 1 ? `${others.length} more` : others[0];
  return [
    describeTrip(labelIn(form, form.start), labelIn(form, form.destination)),
    form.isRoundTrip ? ' and back' : '',
    first ? `, via ${first}` : '',
    rest ? ` and ${rest}` : '',
  ].join('');
}

/** What became of a change for which no route was found. */
export function describeRefusal(refused: TripForm, kept: TripForm): string {
  const via = allVias(refused).find((each) => !allVias(kept).includes(each));
  return `${via ? `${isolate(via.label)} was not added` : 'The trip was not changed'}. These routes still hold.`;
}

/** "Pin 1", or the next number that is free. */
export function nameDroppedPin(vias: readonly Spot[], number = 1): string {
  const name = `Pin ${number}`;
  return vias.some(({ label }) => label === name) ? nameDroppedPin(vias, number + 1) : name;
}

/** The route with clearly more highlights than any other, or null. */
export function routeWithMostToSee(previews: readonly RoutePreview[]): number | null {
  const counts = previews.map(({ highlights }) => highlights.length);
  const [most = 0, next = Infinity] = sort(counts, (count) => -count);
  return most > CLEARLY_MORE * next ? counts.indexOf(most) : null;
}

/** A route's states, unless every other route crosses the same ones. */
export function tellingStates(index: number, previews: readonly RoutePreview[]): string[] {
  const own = previews[index]?.states ?? [];
  const isShared = previews.length > 1 && previews.every(({ states }) => states.join() === own.join());
  return isShared ? [] : own;
}

/**
 * "Bixby Bridge, McWay Falls and 112 more", and then the same with fewer names, down to one.
 * A place gives way to lesser ones the more routes pass it, so that the cards differ but still name great places.
 */
export function nameHighlights(index: number, previews: readonly RoutePreview[]): string[] {
  const own = previews[index]?.highlights ?? [];
  const passed = previews.map(({ highlights }) => new Set(highlights.map(({ id }) => id)));
  const routesPassing = (id: string) => passed.filter((ids) => ids.has(id)).length;
  const ordered = sort(own.entries(), ([rank, { id }]) => (rank + 1) * routesPassing(id) ** 2);
  const names = [...new Set(ordered.map(([, { name }]) => name))].slice(0, NAMED_HIGHLIGHTS).map(isolate);
  return range(names.length, 0, -1).map((count) => {
    const rest = own.length - count;
    return names.slice(0, count).join(', ') + (rest > 0 ? ` and ${rest}\u00a0more` : '');
  });
}

/** The first wording with no more characters than there is room for, or else the last. */
export const fitWording = (wordings: readonly string[], room = Infinity) =>
  wordings.find(({ length }) => length <= room) ?? wordings.at(-1) ?? '';

export function describeCost(freeStartsLeft: number): string {
  if (freeStartsLeft === 0) return 'No free Quests left';
  return freeStartsLeft === 1
    ? 'Last free Quest. Explore locks after it'
    : describeFreeStarts(freeStartsLeft);
}
