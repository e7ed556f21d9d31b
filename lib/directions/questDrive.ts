import { lineOf, type RouteLine } from '@/lib/geo/routeLine';
import { MAX_FIX_AGE_MS } from '@/lib/position/currentLocation';
import type { PositionStore } from '@/lib/position/position';
import type { Quests } from '@/lib/quest/quests';
import type { Quest } from '@/lib/quest/types';
import type { RoadStop } from '@/lib/roads/types';
import type { Clock } from '@/lib/time/clock';

import { firstPart, fixedPoints, type CoursePoint, type CourseRequest, type Part } from './course';
import { originOf, type Whereabouts } from './origin';
import type { Run } from './run';

const LONGEST_FIX_WAIT_MS = 2000;

export interface DriveRequest {
  run: Run;
  isFastest?: boolean;
  /** For a later part: where the part before it ended. */
  from?: RoadStop;
}

export interface QuestDrive extends Part {
  request: DriveRequest;
  /** The chosen road could not be worked out, so the link holds only stops and vias. */
  hasLostRoad: boolean;
}

interface Dependencies {
  quests: Pick<Quests, 'store' | 'settleStop'>;
  position: Pick<PositionStore, 'store' | 'currentFix'>;
  directions: { waypointLimit: number };
  clock: Clock;
}

export function courseFor(
  quest: Quest,
  line: RouteLine,
  { run, isFastest = false, from }: DriveRequest,
  phone: Whereabouts | null,
  limit: number,
) {
  const found = originOf(quest, line, run, phone);
  const origin = from && (!phone || from.alongM > found.behindM) ? { from, behindM: from.alongM } : found;
  const course: CourseRequest = { quest, line, run, from: origin.from, isFastest, limit };
  return { course, behindM: origin.behindM };
}

/** Never prompts. Just after a return from the maps app, the position can take a moment. */
async function whereabouts({ position, clock }: Dependencies): Promise<Whereabouts | null> {
  const { permission, fix } = position.store.getState();
  if (fix || permission !== 'granted') return fix;
  const result = await Promise.race([position.currentFix(), clock.sleep(LONGEST_FIX_WAIT_MS)]);
  const isFresh = result?.kind === 'fix' && result.ageMs <= MAX_FIX_AGE_MS;
  return isFresh ? { ...result.point, heading: result.heading } : null;
}

/** The next link for a run of the open Quest. `plan` is `planCourse`, or its remembered answer. */
export async function prepareDrive(
  dependencies: Dependencies,
  questId: string | undefined,
  request: DriveRequest,
  plan: (course: CourseRequest) => Promise<CoursePoint[]>,
): Promise<QuestDrive> {
  const { quests, directions } = dependencies;
  const limit = directions.waypointLimit;
  const settling = request.run.slice(0, limit + 1).map((id) => questId && quests.settleStop(questId, id));
  const [phone] = await Promise.all([whereabouts(dependencies), ...settling]);

  const state = quests.store.getState();
  const quest = state.all.find(({ id }) => id === questId);
  if (!quest) return { points: [], rest: null, request, hasLostRoad: false };
  // With its route unread, a Quest's outline still puts the vias in order.
  const line = state.open?.id === quest.id ? state.open.line : lineOf({ geometry: quest.outline });
  const { course, behindM } = courseFor(quest, line, request, phone, limit);
  const [planned] = await Promise.allSettled([plan(course)]);
  const hasLostRoad = planned.status === 'rejected';
  const points = hasLostRoad ? fixedPoints(course) : planned.value;
  return { ...firstPart(points, request.run, behindM, limit), request, hasLostRoad };
}
