import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useApp } from '@/components/AppContext';
import { AfterFirstPaint } from '@/components/ui';
import { planCourse, type CourseRequest } from '@/lib/directions/course';
import { describeDrive } from '@/lib/directions/describeDrive';
import { prepareDrive, type DriveRequest } from '@/lib/directions/questDrive';
import { remainingRun, type Run } from '@/lib/directions/run';
import type { Quest } from '@/lib/quest/types';

import { courseQuery, CoursesAhead } from './CoursesAhead';
import { HandOffNotice } from './HandOffNotice';
import { useMapsApp } from './useMapsApp';

/** Directions to stops of the open Quest, on its chosen road. The screen renders `notice`. */
export function useQuestDirections(quest: Quest | undefined) {
  const app = useApp();
  const queries = useQueryClient();
  const isAhead = quest !== undefined && quest.status !== 'completed';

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
        <AfterFirstPaint>{isAhead && <CoursesAhead quest={quest} />}</AfterFirstPaint>
      </>
    ),
  };
}

export type QuestDirections = ReturnType<typeof useQuestDirections>;
