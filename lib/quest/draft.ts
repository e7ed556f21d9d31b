import { describeTrip } from '@/lib/format/text';
import type { Spot } from '@/lib/places/types';
import type { Plan } from '@/lib/planner/plan';

import type { routeFacts } from './routeFacts';
import { MAX_QUEST_NAME, type Quest } from './types';

const shorten = (label: string, length: number) =>
  label.length <= length
    ? label
    : `${label
        .slice(0, length - 1)
        .replace(/[\ud800-\udbff]$/, '')
        .trimEnd()}…`;

/** Long ends share the room, so that the name always tells both. */
export function defaultName({ label: from }: Spot, { label: to }: Spot): string {
  const room = MAX_QUEST_NAME - (describeTrip(from, to).length - from.length - to.length);
  const first = shorten(from, Math.max(Math.floor(room / 2), room - to.length));
  return describeTrip(first, shorten(to, room - first.length));
}

export function draftQuest(
  plan: Plan,
  facts: ReturnType<typeof routeFacts>,
  id: string,
  createdAt: number,
): Quest {
  return {
    ...facts,
    id,
    createdAt,
    name: defaultName(plan.start, plan.destination),
    status: 'draft',
    start: plan.start,
    vias: plan.vias,
    destination: plan.destination,
    startDate: plan.startDate,
    rangeMiles: plan.rangeMiles,
    categories: [...plan.categories],
    routeCount: plan.routes.length,
    stops: [],
    stateAnswers: {},
    freeStart: null,
    completedAt: null,
  };
}
