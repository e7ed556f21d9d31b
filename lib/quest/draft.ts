import { encodePath } from '@/lib/geo/polyline';
import { toPosition } from '@/lib/geo/point';
import type { RouteLine } from '@/lib/geo/routeLine';
import type { Route, Spot } from '@/lib/places/types';

import type { PlannerState } from './planner';
import { MAX_QUEST_NAME, type Quest } from './types';

const OUTLINE_STEPS = 40;

export function routeFacts(route: Route, routeIndex: number, line: RouteLine) {
  const outline = Array.from({ length: OUTLINE_STEPS + 1 }, (_, step) =>
    toPosition(line.pointAt((line.lengthM * step) / OUTLINE_STEPS)),
  );
  return {
    routeIndex,
    routeDistanceM: route.distanceM,
    routeDurationS: route.durationS,
    outline: encodePath(outline),
  };
}

function defaultName(start: Spot, destination: Spot): string {
  const name = `${start.label} → ${destination.label}`;
  if (name.length <= MAX_QUEST_NAME) return name;
  return `${name.slice(0, MAX_QUEST_NAME - 1).replace(/[\ud800-\udbff]$/, '')}…`;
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
    destination: plan.destination,
    rangeMiles: plan.rangeMiles,
    categories: [...plan.categories],
    routeCount: plan.routes.length,
    stops: [],
    stateAnswers: {},
    freeStart: null,
    completedAt: null,
  };
}
