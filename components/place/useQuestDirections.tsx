import { queryOptions, useQueries, useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { useStore } from 'zustand';

import { useApp } from '@/components/AppContext';
import { usePosition } from '@/components/position/usePosition';
import { fixedPoints, planCourse, type CourseRequest } from '@/lib/directions/course';
import { describeDrive } from '@/lib/directions/describeDrive';
import { courseFor, prepareDrive, type DriveRequest } from '@/lib/directions/questDrive';
import { remainingRun, type Run } from '@/lib/directions/run';
import type { Quest } from '@/lib/quest/types';
import type { Roads } from '@/lib/roads/types';

import { HandOffNotice } from './HandOffNotice';
import { useMapsApp } from './useMapsApp';

function courseQuery(roads: Roads, request: CourseRequest) {
  const { quest, from, isFastest } = request;
  return queryOptions({
    queryKey: ['course', quest.id, quest.routeIndex, quest.startDate, from, isFastest, fixedPoints(request)],
    queryFn: ({ signal }) => planCourse(roads, request, signal),
  });
}

/** Directions to stops of the open Quest, on its chosen road. The screen renders `notice`. */
export function useQuestDirections(quest: Quest | undefined) {
  const app = useApp();
  const queries = useQueryClient();
  const line = useStore(app.quests.store, ({ open }) =>
    open && open.id === quest?.id ? open.line : undefined,
  );
  const isAhead = quest !== undefined && quest.status !== 'completed';
  const { fix } = usePosition({ enabled: isAhead });

  // The likeliest taps are worked out beforehand: a browser opens a link only just after one.
  const likely = useMemo(() => {
    if (!line || !isAhead) return [];
    const remaining = remainingRun(quest);
    const runs = remaining.length > 1 ? [remaining.slice(0, 1), remaining] : [remaining];
    return runs.map((run) => {
      const { course } = courseFor(quest, line, { run }, fix, app.directions.waypointLimit);
      return { ...courseQuery(app.roads, course), notifyOnChangeProps: [] };
    });
  }, [app, quest, line, fix, isAhead]);
  // Under another screen they would only slow its work down.
  useQueries({ queries: useIsFocused() ? likely : [] });

  // A shared query is cancelled when the phone moves on, and the tap must outlast that.
  const plan = (course: CourseRequest) =>
    queries.fetchQuery(courseQuery(app.roads, course)).catch(() => planCourse(app.roads, course));
  const { open, pending, opened, dismiss, dialog } = useMapsApp((request: DriveRequest) =>
    prepareDrive(app, quest?.id, request, plan),
  );

  // A stop that was added with no connection gets its parking now.
  const lookUpNext = useEffectEvent(() => {
    if (!isAhead) return;
    for (const stopId of remainingRun(quest).slice(0, app.directions.waypointLimit + 1))
      void app.quests.lookUpStop(quest.id, stopId);
  });
  useEffect(() => lookUpNext(), [quest?.id]);

  const message = opened && describeDrive(opened);
  return {
    open: (run: Run, { isFastest = false } = {}) => open({ run, isFastest }),
    isBusy: (run: Run) => pending?.run.join() === run.join(),
    notice: (
      <>
        {message && (
          <HandOffNotice
            message={message}
            drive={opened}
            pending={pending}
            onOpen={open}
            onDismiss={dismiss}
          />
        )}
        {dialog}
      </>
    ),
  };
}

export type QuestDirections = ReturnType<typeof useQuestDirections>;
