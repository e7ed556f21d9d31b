import { queryOptions, useQueries } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useApp } from '@/components/AppContext';
import { usePosition } from '@/components/position/usePosition';
import { fixedPoints, planCourse, type CourseRequest } from '@/lib/directions/course';
import { courseFor } from '@/lib/directions/questDrive';
import { remainingRun } from '@/lib/directions/run';
import type { Quest } from '@/lib/quest/types';
import type { Roads } from '@/lib/roads/types';

export function courseQuery(roads: Roads, request: CourseRequest) {
  const { quest, from, isFastest } = request;
  return queryOptions({
    queryKey: ['course', quest.id, quest.routeIndex, quest.startDate, from, isFastest, fixedPoints(request)],
    queryFn: ({ signal }) => planCourse(roads, request, signal),
  });
}

/** Draws nothing. It works out the likeliest taps' courses, since a browser opens a link only just after a tap. */
export function CoursesAhead({ quest }: { quest: Quest }) {
  const app = useApp();
  const line = useStore(app.quests.store, ({ open }) => (open?.id === quest.id ? open.line : undefined));
  const { fix } = usePosition();
  const likely = useMemo(() => {
    if (!line) return [];
    const remaining = remainingRun(quest);
    const runs = remaining.length > 1 ? [remaining.slice(0, 1), remaining] : [remaining];
    return runs.map((run) => {
      const { course } = courseFor(quest, line, { run }, fix, app.directions.waypointLimit);
      return { ...courseQuery(app.roads, course), notifyOnChangeProps: [] };
    });
  }, [app, quest, line, fix]);
  // Under another screen they would only slow its work down.
  useQueries({ queries: useIsFocused() ? likely : [] });
  return null;
}
