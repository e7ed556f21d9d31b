import PQueue from 'p-queue';
import { createStore } from 'zustand/vanilla';

import type { Position } from '@/lib/geo/point';
import type { Clock } from '@/lib/time/clock';

import type { Archive } from './archive';
import { finishedHike, newHike, pausedHike, resumedHike } from './hike';
import type { Geoid } from './seaLevel';
import { createSession, type Session } from './session';
import { advanceTimeline, hikeTime } from './timeline';
import { measureInSlices } from './track';
import type { Figures, Fix, Hike, HikePlan, Tracker, TrackerStart, TrackPoint } from './types';

const LIVE_LINE_POINTS = 1500;
/** A background task that wakes later than this belongs to a hike that was left behind. */
const LONGEST_UNATTENDED_GAP_MS = 30 * 60_000;

export interface Recording {
  hike: Hike;
  /** The app was closed while recording; the clock stands where the recorder was last alive. */
  wasInterrupted: boolean;
  figures: Figures;
  lines: Position[][];
  latest: TrackPoint | null;
}

export interface RecorderState {
  recording: Recording | null;
  /** What the next hike will be called and linked to. */
  plan: HikePlan | null;
  obstacle: Exclude<TrackerStart, 'started'> | null;
  /** What is recorded is still in memory, and goes out again with the next write. */
  hasUnsavedData: boolean;
}

interface RecorderDependencies {
  archive: Archive;
  clock: Pick<Clock, 'now'>;
  newId: () => string;
  tracker: Tracker;
  onFinished: (hike: Hike) => void;
}

interface Delivery {
  isInBackground?: boolean;
  /** Given when the altitudes are above the ellipsoid. */
  geoid?: Geoid;
}

export function createRecorder({ archive, clock, newId, tracker, onFinished }: RecorderDependencies) {
  const store = createStore<RecorderState>(() => ({
    recording: null,
    plan: null,
    obstacle: null,
    hasUnsavedData: false,
  }));
  // Steps run one at a time, so that a batch of fixes cannot land inside another step.
  const queue = new PQueue({ concurrency: 1 });
  let session: Session | null = null;
  let wasInterrupted = false;
  /** False while the system runs the background task with no app around it. */
  let isLoaded = false;

  const shownHike = ({ hike, lastAliveAt }: Session) =>
    wasInterrupted ? pausedHike(hike, lastAliveAt()) : hike;

  function hikeNow(current: Session): Hike {
    return { ...shownHike(current), timeline: advanceTimeline(current.hike.timeline, clock.now()) };
  }

  function show() {
    if (!isLoaded) return;
    if (!session) return store.setState({ recording: null, hasUnsavedData: false });
    const stats = session.track.stats();
    const recording = {
      hike: shownHike(session),
      wasInterrupted,
      figures: stats.figures(),
      lines: stats.lines(LIVE_LINE_POINTS),
      latest: stats.latest() ?? null,
    };
    store.setState({ recording });
  }

  async function save(current: Session, finished?: Hike): Promise<boolean> {
    const isSaved = await current.save(finished);
    store.setState({ hasUnsavedData: !isSaved });
    return isSaved;
  }

  async function change(current: Session, hike: Hike) {
    current.hike = hike;
    wasInterrupted = false;
    show();
    await save(current);
  }

  async function end() {
    session = null;
    show();
    await tracker.stop();
  }

  async function open(hike: Hike | undefined, pages: 'all' | 'last') {
    if (!hike) return;
    const stored = await archive.readTrack(hike.id, pages);
    const stats = pages === 'all' ? await measureInSlices(stored.points) : undefined;
    session = createSession(archive, hike, stored, stats);
    wasInterrupted = hike.status === 'recording';
  }

  async function startTracker(): Promise<boolean> {
    const outcome = await tracker.start((fixes) => void addFixes(fixes)).catch(() => 'failed' as const);
    store.setState({ obstacle: outcome === 'started' ? null : outcome });
    return outcome === 'started';
  }

  const wasLeftBehind = ({ hike, lastAliveAt }: Session) =>
    hikeTime(hike.timeline, clock.now()) - lastAliveAt() > LONGEST_UNATTENDED_GAP_MS;

  /** With no fixes it only notes that the hike is still going. Rejects, and stops nothing, if storage cannot be read. */
  function addFixes(fixes: readonly Fix[], { isInBackground = false, geoid }: Delivery = {}): Promise<void> {
    return queue.add(async () => {
      if (!isLoaded && !session) await open(await archive.findUnfinished(), 'last');
      const goesOn = session && wasInterrupted && isInBackground && !wasLeftBehind(session);
      if (goesOn) wasInterrupted = false;
      if (session?.hike.status !== 'recording' || wasInterrupted) return tracker.stop();
      const hasChanged = session.receive(fixes, clock.now(), geoid);
      if (!hasChanged && !goesOn) return;
      show();
      await save(session);
    });
  }

  return {
    store,
    addFixes,
    plan: (plan: HikePlan | null) => store.setState({ plan }),

    /** Takes up the hike that was unfinished when the app last closed, if there is one. */
    load: (unfinished: Hike | undefined) =>
      queue.add(async () => {
        if (isLoaded) return;
        await open(session?.hike ?? unfinished, 'all');
        isLoaded = true;
        show();
      }),

    start: () =>
      queue.add(async () => {
        if (session || !(await startTracker())) return;
        session = createSession(archive, { ...newHike(newId(), clock.now()), ...store.getState().plan });
        store.setState({ plan: null });
        await change(session, session.hike);
      }),

    pause: () =>
      queue.add(async () => {
        if (session?.hike.status !== 'recording' || wasInterrupted) return;
        await change(session, pausedHike(hikeNow(session)));
        await tracker.stop();
      }),

    resume: () =>
      queue.add(async () => {
        if (!session || shownHike(session).status !== 'paused' || !(await startTracker())) return;
        await change(session, resumedHike(hikeNow(session)));
      }),

    /** Resolves to null, and keeps the recording, when the hike cannot be stored. */
    finish: () =>
      queue.add(async (): Promise<Hike | null> => {
        if (!session) return null;
        const hike = finishedHike(hikeNow(session), session.track.stats());
        if (!(await save(session, hike))) return null;
        onFinished(hike);
        await end();
        return hike;
      }),

    discard: () =>
      queue.add(async () => {
        if (!session) return;
        await archive.remove(session.hike.id);
        await end();
      }),
  };
}
