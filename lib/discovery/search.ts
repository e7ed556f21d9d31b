import { METRES_PER_MILE, toLatLon } from '@/lib/geo/point';
import type { RouteLine } from '@/lib/geo/routeLine';
import { loadStateAtlas, type StateAtlas } from '@/lib/geo/states';
import { ServiceFailure } from '@/lib/places/failure';
import type { Layer } from '@/lib/places/types';
import { forEachInSlices } from '@/lib/time/clock';

import { lacking, type Ground } from './ground';
import type { Parcel, ParcelLabel } from './parcelCache';
import { halve, highlightCells, joinStretches, planChunks, type PlannedChunk } from './plan';
import { createPool } from './pool';
import { createRetryPolicy, type Attempt } from './retries';
import type { Discovery, Findings, Scope, SearchProgress, Stretch } from './types';

export const QUEST_CAP = 300;
export const NO_FINDINGS: Findings = { discoveries: [], found: 0, unsearched: [] };
export const NOT_RUNNING: SearchProgress = {
  isRunning: false,
  chunksDone: 0,
  chunksTotal: 0,
  failure: null,
  oldestAnswerAt: null,
};

export interface SearchOptions {
  ground: Ground;
  line: RouteLine;
  scope: Scope;
  cap: number;
  onChange(findings: Findings, progress: SearchProgress): void;
  routeDistanceM?: number;
  /** Places that stay listed whatever else is found. */
  kept?: () => readonly Discovery[];
  /** Begins with what the phone holds and asks for nothing until `retry` or `setScope`. */
  isHeldOnly?: boolean;
  loadAtlas?: () => Promise<Pick<StateAtlas, 'stateAt'>>;
}

type Job = Attempt & { chunk: PlannedChunk; cells: number[] };

/** Waterfalls are all highlights, so they need no layer of their own. */
const layersFor = ({ categories }: Scope): Layer[] => [
  'highlights',
  ...categories.filter((name) => name !== 'waterfall'),
];

/** Finds places along a line, or around it if it is one point: highlights first, then chunk by chunk. */
export function searchPlaces(options: SearchOptions) {
  const {
    ground,
    line,
    cap,
    onChange,
    kept,
    routeDistanceM = line.lengthM,
    loadAtlas = loadStateAtlas,
  } = options;
  const poolReady = loadAtlas().then((atlas) => createPool(line, routeDistanceM, atlas));
  const start = toLatLon(line.path[0]!);
  /** Stands for the parks that enclose the start, so that a failure to find them is a gap like any other. */
  const enclosure: PlannedChunk = { stretch: [0, Math.min(METRES_PER_MILE, line.lengthM)], cells: [] };
  const known = new Set<ParcelLabel>();
  let pool: Awaited<typeof poolReady> | undefined;
  let scope = options.scope;
  let progress = NOT_RUNNING;
  let open: Set<PlannedChunk> | undefined;
  let favoured: Stretch | undefined;
  let run = new AbortController();
  let absorbing = Promise.resolve();

  function report(change: Partial<SearchProgress> = {}) {
    progress = { ...progress, ...change };
    const whole: Stretch = [0, line.lengthM];
    const unsearched = open ? joinStretches([...open].map(({ stretch }) => stretch)) : [whole];
    onChange({ ...(pool?.choose(scope, cap, kept?.() ?? []) ?? NO_FINDINGS), unsearched }, progress);
  }

  function absorb(parcels: readonly Parcel[]): Promise<void> {
    return (absorbing = absorbing.then(async () => {
      const target = (pool = await poolReady);
      for (const { label, features } of parcels.filter((parcel) => !known.has(parcel.label))) {
        await forEachInSlices(features, target.add);
        known.add(label);
        progress = {
          ...progress,
          oldestAnswerAt: Math.min(progress.oldestAnswerAt ?? Infinity, label.fetchedAt),
        };
      }
      await target.settle();
    }));
  }

  async function search(signal: AbortSignal, isHeldOnly: boolean) {
    const layers = layersFor(scope);
    const policy = createRetryPolicy();
    const tell = (change?: Partial<SearchProgress>) => signal.aborted || report(change);
    const isCovered = async (cells: number[], wanted = layers) =>
      (await lacking(cells, wanted, [...known])).size === 0;

    async function ask(answer: Promise<Parcel[]>, attempt: Attempt) {
      try {
        await absorb(await answer);
        policy.succeeded();
        return 'done';
      } catch (error) {
        if (!(error instanceof ServiceFailure)) throw error;
        tell({ failure: error.kind });
        return policy.failed(error, attempt);
      }
    }

    // The tap that started the search is answered first.
    await ground.clock.sleep(0);
    const wide = await highlightCells(line, scope.rangeMiles);
    await absorb(await ground.held(wide, layers, known));
    if (known.size > 0) tell();
    const planning = planChunks(line, scope.rangeMiles);
    let outcome: Awaited<ReturnType<typeof ask>> = 'done';
    // Around a point the near ring comes first. If the highlights fail, the chunks bring them along.
    if (!isHeldOnly && line.lengthM > 0 && !(await isCovered(wide, ['highlights']))) {
      for (let tries = 1; tries <= 2 && !signal.aborted; tries++) {
        if (outcome !== 'done') await ground.clock.sleep(outcome.pauseMs);
        outcome = await ask(ground.obtain(wide, ['highlights'], known, signal), { tries, splits: 0 });
        if (outcome === 'done') tell({ failure: null });
        if (outcome === 'done' || outcome.step !== 'retry') break;
      }
    }

    const chunks = await planning;
    const remaining = new Set<PlannedChunk>();
    if (scope.categories.includes('park')) {
      const parks = await ground.parksAround(start, true);
      if (parks.length > 0) await absorb(parks);
      else remaining.add(enclosure);
    }
    for (const chunk of chunks) if (!(await isCovered(chunk.cells))) remaining.add(chunk);
    if (signal.aborted) return;
    open = remaining;
    const counts = () => ({
      chunksTotal: chunks.length,
      chunksDone: chunks.filter((chunk) => !remaining.has(chunk)).length,
    });
    tell(counts());

    const jobs: Job[] = isHeldOnly
      ? []
      : [...chunks, enclosure]
          .filter((chunk) => remaining.has(chunk))
          .map((chunk) => ({ chunk, cells: chunk.cells, tries: 0, splits: 0 }));
    const isFavoured = ({ chunk: { stretch }, splits }: Job) =>
      splits === 0 && favoured !== undefined && stretch[1] > favoured[0] && stretch[0] < favoured[1];
    let lastFailure = progress.failure;
    while (jobs.length > 0 && !signal.aborted && (outcome === 'done' || outcome.step !== 'giveUp')) {
      if (outcome !== 'done') await ground.clock.sleep(outcome.pauseMs);
      const job = jobs.splice(Math.max(0, jobs.findIndex(isFavoured)), 1)[0]!;
      job.tries++;
      const answer =
        job.chunk === enclosure
          ? ground.parksAround(start, false)
          : ground.obtain(job.cells, layers, known, signal);
      outcome = await ask(answer, job);
      if (outcome === 'done') {
        if (await isCovered(job.chunk.cells)) remaining.delete(job.chunk);
        tell({ ...counts(), failure: null });
        continue;
      }
      lastFailure = progress.failure;
      if (outcome.step === 'retry') jobs.unshift(job);
      if (outcome.step === 'split') {
        jobs.push(...halve(job.cells).map((cells) => ({ ...job, cells, tries: 0, splits: job.splits + 1 })));
      }
    }

    tell({ isRunning: false, failure: remaining.size > 0 ? lastFailure : null });
  }

  let done: Promise<void>;
  function restart(isHeldOnly = false) {
    run.abort();
    run = new AbortController();
    progress = { ...progress, isRunning: true, failure: null };
    return (done = search(run.signal, isHeldOnly));
  }
  restart(options.isHeldOnly);

  return {
    get done() {
      return done;
    },
    cancel() {
      run.abort();
      if (progress.isRunning) report({ isRunning: false });
    },
    /** Asks again for just the ground that is missing. */
    retry() {
      restart();
      report();
      return done;
    },
    /** What is already found answers at once; only new ground or categories are asked for. */
    setScope(next: Scope, isHeldOnly = false) {
      if (!isWithin(next, scope)) open = undefined;
      scope = next;
      restart(isHeldOnly);
      report();
      return done;
    },
    favour(stretch: Stretch) {
      favoured = stretch;
    },
  };
}

export const isWithin = (inner: Scope, outer: Scope) =>
  inner.rangeMiles <= outer.rangeMiles &&
  inner.categories.every((category) => outer.categories.includes(category));
