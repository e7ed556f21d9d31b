import { range } from 'd3-array';

import { monthOf } from '@/lib/format/time';
import { farthestFrom } from '@/lib/geo/point';
import type { RouteLine } from '@/lib/geo/routeLine';
import { isLoop } from '@/lib/planner/trip';
import type { Quest } from '@/lib/quest/types';
import type { Roads, RoadStop } from '@/lib/roads/types';

import { nextPass, onLine } from './origin';
import { DESTINATION, findOvernight, type Run } from './run';
import { targetOf, type Target } from '@/lib/places/target';

/** For one leg. More than a link takes, since a long leg is handed over in parts. */
const MOST_SHAPING_POINTS = 30;
/** Planned beyond a link's worth, because the first few may be behind the phone by the time of the tap. */
const SPARE_POINTS = 3;
const FAR_END_STEP_M = 1000;

/** A point of the drive. One with no `id` is a via or only holds the road. */
export interface CoursePoint extends Target, RoadStop {
  id?: string;
  name?: string;
}

export interface CourseRequest {
  quest: Quest;
  line: RouteLine;
  run: Run;
  from: RoadStop;
  /** Leaves the roads to the maps app. */
  isFastest: boolean;
  /** How many waypoints a link takes. */
  limit: number;
}

function viasOf({ quest, line }: CourseRequest): CoursePoint[] {
  // Release 1.1 stored a round trip without its via.
  if (isLoop(quest) && quest.vias.length === 0) {
    const marks = range(0, line.lengthM + 1, FAR_END_STEP_M).map((alongM) => onLine(line, alongM));
    return [farthestFrom(quest.start, marks)!];
  }
  let alongM = 0;
  return quest.vias.map(({ lat, lon, label }) => {
    alongM = nextPass(line, { lat, lon }, alongM);
    return { lat, lon, alongM, name: label };
  });
}

function stopsOf({ quest, line, run, limit }: CourseRequest): CoursePoint[] {
  const { lat, lon, label } = quest.destination;
  return run.slice(0, limit + 1).flatMap((id) => {
    if (id === DESTINATION) return { id, name: label, lat, lon, alongM: line.lengthM };
    const night = findOvernight(quest, id);
    if (night) return { id, name: night.label, lat: night.lat, lon: night.lon, alongM: night.alongRouteM };
    const stop = quest.stops.find((each) => each.id === id);
    return stop ? { id, name: stop.place.name, ...targetOf(stop), alongM: stop.place.alongRouteM } : [];
  });
}

/** The run's first stops, with the vias that lie before each. These decide the course. */
export function fixedPoints(request: CourseRequest): CoursePoint[] {
  const { quest, run, from, isFastest } = request;
  const isWholeLoop = isLoop(quest) && run[0] === DESTINATION && from.alongM === 0;
  const vias = isFastest && !isWholeLoop ? [] : viasOf(request);
  let reachedM = from.alongM;
  return stopsOf(request).flatMap((stop) => {
    const before = vias.filter(({ alongM }) => alongM > reachedM && alongM <= stop.alongM);
    reachedM = Math.max(reachedM, stop.alongM);
    return [...before, stop];
  });
}

/** The fixed points and what holds the chosen road between them, for at least as far as one link goes. */
export async function planCourse(
  roads: Roads,
  request: CourseRequest,
  signal?: AbortSignal,
): Promise<CoursePoint[]> {
  const { quest, line, isFastest, limit } = request;
  const fixed = fixedPoints(request);
  if (isFastest) return fixed;
  const options = { month: monthOf(quest.startDate), max: MOST_SHAPING_POINTS, signal };
  const course: CoursePoint[] = [];
  let { from } = request;

  for (const point of fixed) {
    // Vias and the destination are on the route, however far from a road their pins are.
    const to = point.id && point.id !== DESTINATION ? point : onLine(line, point.alongM);
    // No road was chosen for going back.
    if (to.alongM > from.alongM && course.length <= limit + SPARE_POINTS) {
      const [, leg] = await roads.legs(line, quest.routeDurationS, [from, to], options);
      let { alongM } = from;
      for (const waypoint of await roads.shapingPoints(leg!.path, options)) {
        alongM = nextPass(line, waypoint, alongM);
        course.push({ ...waypoint, alongM });
      }
    }
    course.push(point);
    from = to;
  }
  return course;
}

export interface Part {
  /** What the link holds. The last is always a stop or the Quest's destination. */
  points: CoursePoint[];
  /** What one link could not hold. It goes on from `from`, which is in this part. */
  rest: { run: Run; from: CoursePoint } | null;
}

/** As much of the course as one link takes, without the waypoints that are behind the phone. */
export function firstPart(course: readonly CoursePoint[], run: Run, behindM: number, limit: number): Part {
  const firstStop = course.findIndex(({ id }) => id);
  const ahead = course.filter(({ alongM }, index) => index >= firstStop || alongM > behindM);
  const end = ahead.slice(0, limit + 1).findLastIndex(({ id }) => id);
  const last = ahead[end];
  if (last) {
    const later = run.slice(run.indexOf(last.id!) + 1);
    return { points: ahead.slice(0, end + 1), rest: later.length > 0 ? { run: later, from: last } : null };
  }
  // The link still ends at the stop, so that whoever misses the next part arrives all the same.
  const stop = ahead.find(({ id }) => id);
  if (!stop) return { points: [], rest: null };
  return { points: [...ahead.slice(0, limit), stop], rest: { run, from: ahead[limit - 1]! } };
}
