import { describeTrip } from '@/lib/format/text';
import { formatDay } from '@/lib/format/time';
import type { Spot } from '@/lib/places/types';
import type { PlannerState } from '@/lib/planner/planner';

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
  plan: PlannerState & { start: Spot; destination: Spot },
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
    vias: plan.via ? [plan.via] : [],
    destination: plan.destination,
    startDate: formatDay(createdAt),
    rangeMiles: plan.rangeMiles,
    categories: [...plan.categories],
    routeCount: plan.routes.length,
    stops: [],
    stateAnswers: {},
    freeStart: null,
    completedAt: null,
  };
}
