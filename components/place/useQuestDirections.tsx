import { queryOptions, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import { useApp } from '@/components/AppContext';
import { usePosition } from '@/components/position/usePosition';
import { fixedPoints, planCourse, type CourseRequest } from '@/lib/directions/course';
import { describeDrive } from '@/lib/directions/describeDrive';
import { courseFor, prepareDrive, type DriveRequest } from '@/lib/directions/questDrive';
import { remainingRun, type Run } from '@/lib/directions/run';
import type { Quest } from '@/lib/quest/types';

import { HandOffNotice } from './HandOffNotice';
import { useMapsApp } from './useMapsApp';

/** Directions to stops of the open Quest, on its chosen road. The screen renders `notice`. */
export function useQuestDirections(quest: Quest | undefined) {
  const app = useApp();
  const queries = useQueryClient();
  const line = useStore(app.quests.store, ({ open }) =>
    open && open.id === quest?.id ? open.line : undefined,
  );
  const isAhead = quest !== undefined && quest.status !== 'completed';
  const { fix } = usePosition({ enabled: isAhead });

  function courseQuery(request: CourseRequest) {
    const { id, routeIndex, startDate } = request.quest;
    return queryOptions({
      queryKey: ['course', id, routeIndex, startDate, request.from, request.isFastest, fixedPoints(request)],
      queryFn: () => planCourse(app.roads, request),
    });
  }

  const { open, pending, opened, dismiss, dialog } = useMapsApp((request: DriveRequest) =>
    prepareDrive(app, quest?.id, request, (course) => queries.fetchQuery(courseQuery(course))),
  );

  // The likeliest taps are worked out beforehand: a browser opens a link only just after one.
  const getReady = useEffectEvent(() => {
    if (!line || !isAhead) return;
    const remaining = remainingRun(quest);
    for (const run of [remaining.slice(0, 1), remaining]) {
      const { course } = courseFor(quest, line, { run }, fix, app.directions.waypointLimit);
      void queries.prefetchQuery(courseQuery(course));
    }
  });
  useEffect(() => getReady(), [line, quest?.stops, quest?.startDate, fix]);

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
