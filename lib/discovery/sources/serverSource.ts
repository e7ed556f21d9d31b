import { least } from 'd3-array';

import { METRES_PER_MILE, toLatLon } from '@/lib/geo/point';
import { splitCells } from '@/lib/geo/splitCells';
import { loadStateAtlas } from '@/lib/geo/states';
import { ServiceFailure, ServiceTimeout } from '@/lib/places/failure';
import { stopIfAborted, unlessAborted } from '@/lib/time/abort';

import { highlightCells, joinStretches, layersFor, planChunks, type PlannedChunk } from '../chunks';
import { missingCells } from '../coverage';
import type { Area, PlaceRepository } from '../placeRepository';
import type { SearchProgress } from '../types';
import { createRetryPolicy, type Attempt } from './retries';
import type { Source, SourceRequest } from './types';

const HIGHLIGHT_TRIES = 2;
const NO_FAILURE: Pick<SearchProgress, 'failure' | 'hasTimedOut'> = { failure: null, hasTimedOut: false };

/** One request. With no area it is for the parks that enclose the start, with no chunk for the highlights. */
interface Job extends Attempt {
  chunk?: PlannedChunk;
  area?: Area;
}

const nameOf = ({ chunk, area }: Job) => `${chunk?.stretch[0]} ${area !== undefined}`;

async function planJobs({ line, scope, signal, covered }: SourceRequest, chunks: readonly PlannedChunk[]) {
  const jobs: Job[] = [];
  async function addIfMissing(area: Area, chunk?: PlannedChunk) {
    stopIfAborted(signal);
    const missing = await missingCells([...covered], area.cells, area.layers);
    if (missing.size > 0) jobs.push({ chunk, area, tries: 0, splits: 0 });
  }
  // Around a point, the nearest ring comes first instead.
  if (line.lengthM > 0)
    await addIfMissing({ cells: await highlightCells(line, scope.rangeMiles), layers: ['highlights'] });
  for (const chunk of chunks)
    await addIfMissing({ cells: chunk.cells, circle: chunk.circle, layers: layersFor(scope) }, chunk);
  if (scope.categories.includes('park') && ![...covered].some(({ around }) => around)) {
    // Named as the first mile, so that a failure to find these parks is a gap like any other.
    jobs.push({
      chunk: { stretch: [0, Math.min(METRES_PER_MILE, line.lengthM)], cells: [] },
      tries: 0,
      splits: 0,
    });
  }
  return jobs;
}

function progressOf(chunks: readonly PlannedChunk[], unanswered: readonly Job[]) {
  const open = new Set(unanswered.flatMap(({ chunk }) => chunk ?? []));
  return {
    chunksTotal: chunks.length,
    chunksDone: chunks.filter((chunk) => !open.has(chunk)).length,
    unsearched: joinStretches([...open].map(({ stretch }) => stretch)),
  };
}

/** Asks for the highlights of the whole route, then chunk by chunk for whatever is not yet covered. */
export function createServerSource(repository: PlaceRepository): Source {
  const { clock } = repository;
  /** Kept over retries, so that chunks that keep failing never stand before the others. */
  const failureCounts = new Map<string, number>();

  async function gather(request: SourceRequest) {
    const { line, scope, signal, covered, give, report } = request;
    if (!repository.server()) return;
    const chunks = await planChunks(line, scope.rangeMiles);
    const planned = await planJobs(request, chunks);
    const jobs = new Set(planned.filter((job) => job.chunk ?? !failureCounts.has(nameOf(job))));
    const skipped: Job[] = [];
    const progress = () => progressOf(chunks, [...jobs, ...skipped]);
    const isNeeded = progress().unsearched.length > 0 && !request.isAnswered();
    report({ ...progress(), isAskingServer: isNeeded });
    if (!isNeeded) return;
    // The answers will need it.
    await loadStateAtlas();

    function turnOf(job: Job): number {
      if (!job.chunk) return -1;
      const [focus, { stretch }] = [request.focus(), job.chunk];
      const isInFocus = focus !== null && stretch[1] > focus[0] && stretch[0] <= focus[1];
      return 2 * (failureCounts.get(nameOf(job)) ?? 0) + Number(!isInFocus);
    }

    const policy = createRetryPolicy();
    let lastFailure = NO_FAILURE;
    while (jobs.size > 0) {
      const job = least(jobs, turnOf)!;
      const { area, chunk } = job;
      job.tries++;
      try {
        const start = toLatLon(line.path[0]!);
        await give(
          await (area
            ? repository.obtain(area, covered, signal)
            : repository.obtainParksAround(start, signal)),
        );
        policy.succeeded();
        jobs.delete(job);
        report({ ...progress(), ...NO_FAILURE });
      } catch (error) {
        if (!(error instanceof ServiceFailure)) throw error;
        lastFailure = { failure: error.kind, hasTimedOut: error instanceof ServiceTimeout };
        const { step, pauseMs } = policy.failed(error, job);
        // A busy server is no fault of the chunk, which so keeps its turn until it is skipped.
        const keepsTurn = error.kind === 'busy' && step === 'retry';
        if (!keepsTurn) failureCounts.set(nameOf(job), (failureCounts.get(nameOf(job)) ?? 0) + 1);
        if (step === 'giveUp') break;
        if (!chunk) {
          // Without them, each chunk brings its own highlights along.
          if (!keepsTurn || job.tries >= HIGHLIGHT_TRIES) jobs.delete(job);
        } else if (step !== 'retry') {
          jobs.delete(job);
          if (step === 'skip' || !area) skipped.push(job);
          else
            for (const cells of splitCells(area.cells, 2))
              jobs.add({ chunk, area: { cells, layers: area.layers }, tries: 0, splits: job.splits + 1 });
        }
        if (jobs.size === 0) break;
        report({ ...lastFailure, pausedUntil: clock.now() + pauseMs });
        await unlessAborted(clock.sleep(pauseMs), signal);
        report({ pausedUntil: null });
      }
    }
    report(progress().unsearched.length > 0 ? lastFailure : NO_FAILURE);
  }

  return { gather };
}
