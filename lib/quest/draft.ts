import { lineOf } from '@/lib/geo/routeLine';
import type { Route } from '@/lib/places/types';
import type { Plan, PlannedStop } from '@/lib/planner/plan';

import { defaultName } from './name';
import { measureOnPass } from './passes';
import { routeFacts } from './routeFacts';
import { newStop } from './stops';
import type { Quest, Stop } from './types';

/** On a road driven twice a stop keeps the pass that it had, or else takes the next after the stop before it. */
function measureStops(planned: readonly PlannedStop[], route: Route, newId: () => string): Stop[] {
  let previousM = 0;
  return planned.map(({ place, access, declinedAccess, stayS, note }) => {
    const earlierM = 'alongRouteM' in place ? Number(place.alongRouteM) : undefined;
    const measured = measureOnPass({ state: null, ...place }, route, (alongM) =>
      earlierM === undefined
        ? (alongM - previousM + lineOf(route).lengthM) % lineOf(route).lengthM
        : Math.abs(alongM - earlierM),
    );
    previousM = measured.alongRouteM;
    const target = access === undefined ? {} : { access, declinedAccess };
    return { ...newStop(newId(), measured), ...target, stayS, note };
  });
}

export function draftQuest(plan: Plan, newId: () => string, createdAt: number): Quest {
  const { start, vias, destination, startDate, rangeMiles, routes, chosenRoute } = plan;
  const route = routes[chosenRoute];
  if (!route) throw new RangeError(`The plan has no route ${chosenRoute}`);
  return {
    ...routeFacts(route, chosenRoute),
    id: newId(),
    createdAt,
    name: plan.name ?? defaultName(plan),
    status: 'draft',
    start,
    vias,
    destination,
    startDate,
    rangeMiles,
    categories: [...plan.categories],
    routeCount: routes.length,
    stops: measureStops(plan.stops, route, newId),
    stateAnswers: {},
    freeStart: null,
    completedAt: null,
  };
}

export const isSameDrive = (a: Quest, b: Quest) => a.name === b.name && a.outline === b.outline;
