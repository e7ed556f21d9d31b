import { createStore } from 'zustand/vanilla';

import type { Position } from '@/lib/geo/point';
import type { Clock } from '@/lib/time/clock';

import type { Archive } from './archive';
import { finishedHike, newHike, pausedHike, resumedHike } from './hike';
import { createTrack, type Track } from './track';
import type { Figures, Fix, Hike, Tracker, TrackerStart, TrackPoint } from './types';

const LIVE_LINE_POINTS = 1500;
/** A background task that wakes later than this belongs to a hike that was left behind. */
const LONGEST_UNATTENDED_GAP_MS = 30 * 60_000;

export interface Recording {
  hike: Hike;
  /** The app was closed while recording; the clock stands at the last stored point. */
  wasInterrupted: boolean;
  figures: Figures;
  lines: Position[][];
  latest: TrackPoint | null;
}

export interface RecorderState {
  recording: Recording | null;
  obstacle: Exclude<TrackerStart, 'started'> | null;
  /** What is recorded is still in memory, and goes out again with the next write. */
  hasUnsavedData: boolean;
}

interface Session {
  hike: Hike;
  storedHike: Hike | null;
  wasInterrupted: boolean;
  track: Track;
  storePoints: () => Promise<void>;
}

interface RecorderDependencies {
  archive: Archive;
  clock: Pick<Clock, 'now'>;
  newId: () => string;
  tracker: Tracker;
  onFinished: (hike: Hike) => void;
}

function describe({ hike, wasInterrupted, track }: Session): Recording {
  const meter = track.meter();
  return {
    hike,
    wasInterrupted,
    figures: meter.figures(),
    lines: meter.lines(LIVE_LINE_POINTS),
    latest: meter.latest() ?? null,
  };
}

export function createRecorder({ archive, clock, newId, tracker, onFinished }: RecorderDependencies) {
  const store = createStore<RecorderState>(() => ({
    recording: null,
    obstacle: null,
    hasUnsavedData: false,
  }));
  let session: Session | null = null;
  let lastStep: Promise<unknown> = Promise.resolve();

  /** Steps run one at a time, so that a double tap or a batch of fixes cannot land inside another step. */
  function inTurn<T>(step: () => Promise<T>): Promise<T> {
    const result = lastStep.then(step, step);
    lastStep = result;
    return result;
  }

  function show(next: Session | null) {
    session = next;
    store.setState(next ? { recording: describe(next) } : { recording: null, hasUnsavedData: false });
  }

  async function persist(current: Session, hike = current.hike): Promise<boolean> {
    try {
      await current.storePoints();
      if (current.storedHike !== hike) await archive.writeHike(hike);
      current.storedHike = hike;
      store.setState({ hasUnsavedData: false });
      return true;
    } catch {
      current.storedHike = null;
      store.setState({ hasUnsavedData: true });
      return false;
    }
  }

  async function commit(next: Session) {
    show(next);
    await persist(next);
  }

  async function startTracker(): Promise<boolean> {
    const outcome = await tracker.start((fixes) => void addFixes(fixes)).catch(() => 'failed' as const);
    store.setState({ obstacle: outcome === 'started' ? null : outcome });
    return outcome === 'started';
  }

  /** The system can restart the task without the user; the hike then goes on from the first new fix. */
  function carryOnUnattended(current: Session, fixes: readonly Fix[]): Session {
    const stoppedAt = current.hike.spans.at(-1)?.to ?? 0;
    const wokeAt = Math.min(...fixes.map(({ t }) => t).filter((t) => t > stoppedAt));
    if (wokeAt - stoppedAt > LONGEST_UNATTENDED_GAP_MS) return current;
    return { ...current, hike: resumedHike(current.hike, wokeAt), wasInterrupted: false };
  }

  function addFixes(fixes: readonly Fix[], { isInBackground = false } = {}): Promise<void> {
    return inTurn(async () => {
      const current = session?.wasInterrupted && isInBackground ? carryOnUnattended(session, fixes) : session;
      if (current?.hike.status !== 'recording') await tracker.stop();
      if (!current) return;
      const countBefore = current.track.points.length;
      current.track.add(fixes, current.hike.spans);
      if (current !== session || current.track.points.length > countBefore) await commit(current);
    });
  }

  return {
    store,
    addFixes,

    /** Takes up a hike that was unfinished when the app last closed. */
    recover: (stored: Hike) =>
      inTurn(async () => {
        const { points, freePage } = await archive.readTrack(stored.id);
        const track = createTrack(points);
        const hike = pausedHike(stored, track.lastTime() ?? stored.startedAt);
        const storePoints = archive.appender(hike.id, track.points, freePage);
        show({ hike, storedHike: stored, wasInterrupted: stored.status === 'recording', track, storePoints });
      }),

    start: () =>
      inTurn(async () => {
        if (session || !(await startTracker())) return;
        const hike = newHike(newId(), clock.now());
        const track = createTrack();
        const storePoints = archive.appender(hike.id, track.points, 0);
        await commit({ hike, storedHike: null, wasInterrupted: false, track, storePoints });
      }),

    pause: () =>
      inTurn(async () => {
        if (session?.hike.status !== 'recording') return;
        await commit({ ...session, hike: pausedHike(session.hike, clock.now()) });
        await tracker.stop();
      }),

    resume: () =>
      inTurn(async () => {
        if (session?.hike.status !== 'paused' || !(await startTracker())) return;
        await commit({ ...session, hike: resumedHike(session.hike, clock.now()), wasInterrupted: false });
      }),

    /** Resolves to null, and keeps the recording, when the hike cannot be stored. */
    finish: () =>
      inTurn(async (): Promise<Hike | null> => {
        if (!session) return null;
        const hike = finishedHike(session.hike, session.track.meter(), clock.now());
        if (!(await persist(session, hike))) return null;
        onFinished(hike);
        show(null);
        await tracker.stop();
        return hike;
      }),

    discard: () =>
      inTurn(async () => {
        if (!session) return;
        await archive.remove(session.hike.id);
        show(null);
        await tracker.stop();
      }),
  };
}
