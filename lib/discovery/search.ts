import type { Guide } from '@/lib/places/atlas/guide';
import { isAbort, stopIfAborted } from '@/lib/time/abort';
import { yieldToScreen } from '@/lib/time/slices';

import { checkBorders, type StateAnswerStore } from './borders';
import type { Coverage } from './coverage';
import { chosenStretch, isWithin, NO_FILTER } from './filter';
import { takeGuideIndex } from './guideIndex';
import { createKnowledge, type KnowledgeOptions } from './knowledge';
import { nearestOfDense } from './nearest';
import type { PlaceRepository } from './placeRepository';
import { createCacheSource } from './sources/cacheSource';
import { createGuideSource } from './sources/guideSource';
import { createServerSource } from './sources/serverSource';
import type { Answer, Source, SourceRequest } from './sources/types';
import type { Filter, Findings, Query, Scope, SearchProgress, Stretch } from './types';

export const NOT_RUNNING: SearchProgress = {
  isRunning: false,
  isAskingServer: false,
  chunksDone: 0,
  chunksTotal: 0,
  unsearched: [],
  failure: null,
  hasTimedOut: false,
  pausedUntil: null,
  oldestAnswerAt: null,
};

export interface StoredSource extends Source {
  /** Whether it holds all that this server would add to the list. */
  answers(query: Query, server: string): boolean;
}

/** Leave a source out to search without it. */
export interface SearchOptions extends KnowledgeOptions {
  stored?: StoredSource;
  guide?: Guide;
  /** The cache and the server. They add nothing while no place server is set. */
  repository?: PlaceRepository;
  scope: Scope;
  filter?: Filter;
  /** With this, the search server is asked for the state of places near a border. */
  stateAnswers?: StateAnswerStore;
  onChange?(findings: Findings, progress: SearchProgress): void;
}

/** Places are of use without their minutes, which are asked for again at the next change. */
export function warnOfDetours(error: unknown) {
  if (!isAbort(error)) console.warn('No drive times could be worked out', error);
}

function ignoreAbort(error: unknown) {
  if (!isAbort(error)) throw error;
}

/** One search of a line, over its sources in order. Call `stop` when it is no longer wanted. */
export function searchPlaces(options: SearchOptions) {
  const { line, stored, guide, repository, stateAnswers, onChange } = options;
  const life = new AbortController();
  const measured = guide && takeGuideIndex(line);
  const knowledge = createKnowledge(options, life.signal, measured);
  const local = [stored, guide && !measured ? createGuideSource(guide) : undefined].filter(
    (source) => source !== undefined,
  );
  const remote = repository ? [createCacheSource(repository), createServerSource(repository)] : [];
  const wholeLine = (): Stretch[] => (repository?.server() ? [[0, line.lengthM]] : []);
  let query: Query = { scope: options.scope, filter: options.filter ?? NO_FILTER };
  let progress: SearchProgress = { ...NOT_RUNNING, unsearched: wholeLine() };
  let covered = new Set<Coverage>();
  let focus: Stretch | null = null;
  let run = new AbortController();
  let reading = Promise.resolve();
  let running = Promise.resolve();
  let detouring = Promise.resolve();
  let isShowing = false;

  const isAnswered = () => stored?.answers(query, repository?.server() ?? '') ?? false;
  const current = () => ({
    findings: knowledge.findings(query),
    progress: isAnswered() ? { ...progress, unsearched: [], failure: null } : progress,
  });

  function show(change: Partial<SearchProgress> = {}) {
    progress = { ...progress, ...change };
    if (life.signal.aborted || !isShowing) return;
    const now = current();
    onChange?.(now.findings, now.progress);
    detouring = detouring.then(showDetours).catch(warnOfDetours);
  }

  async function showDetours() {
    const listed = () => [...current().findings.discoveries, ...current().findings.sideTrips];
    if (!options.drive || listed().every(({ detour }) => detour !== undefined)) return;
    // The rows are drawn first.
    await yieldToScreen();
    stopIfAborted(life.signal);
    // Both bear on the picks, which are shown once.
    const news = [await knowledge.learnDetours(listed()), await knowledge.learnClosures(listed())];
    if (news.includes(true)) show();
  }

  async function listNearest(answers: readonly Answer[]) {
    const nearest = nearestOfDense(answers, line.pointAt(0));
    if (nearest.length === 0) return;
    await knowledge.add(nearest);
    show();
    // The rows are drawn first.
    await yieldToScreen();
  }

  function requestFor(signal: AbortSignal): SourceRequest {
    return {
      line,
      signal,
      covered,
      isAnswered,
      scope: query.scope,
      focus: () => focus,
      report: (change) => void (signal.aborted || show(change)),
      async give(answers) {
        if (line.lengthM === 0 && covered.size === 0) await listNearest(answers);
        for (const { features, coverage } of answers) {
          stopIfAborted(signal);
          if (coverage && covered.has(coverage)) continue;
          await knowledge.add(
            coverage?.around ? features.map((park) => ({ ...park, holdsStart: true })) : features,
          );
          if (coverage && coverage.server === repository?.server()) covered.add(coverage);
          if (coverage)
            progress = {
              ...progress,
              oldestAnswerAt: Math.min(progress.oldestAnswerAt ?? Infinity, coverage.fetchedAt),
            };
        }
        stopIfAborted(signal);
      },
    };
  }

  /** Only `stop` cuts these short: a cancelled search still lists what the phone has. */
  async function readLocal() {
    // With little to measure, the places are there for the screen's first frame. Otherwise that frame goes first.
    await yieldToScreen(measured || line.lengthM === 0 ? 'rows' : 'rest');
    for (const source of local) await source.gather(requestFor(life.signal));
    isShowing = true;
  }

  async function gather(signal: AbortSignal) {
    await (reading = reading.then(readLocal, readLocal));
    const request = requestFor(signal);
    for (const source of repository?.server() ? remote : []) {
      show();
      stopIfAborted(signal);
      await source.gather(request);
    }
    show(signal.aborted ? {} : { isRunning: false, isAskingServer: false });
    if (!repository || !stateAnswers) return;
    const onState = (id: string, state: string) => knowledge.setState(id, state).then(() => show());
    await checkBorders(knowledge.best(query.scope).discoveries, {
      repository,
      answers: stateAnswers,
      onState,
      signal,
    });
  }

  async function settled() {
    let ran, detoured;
    // A retry or new places can replace either promise while it is awaited.
    do {
      await (ran = running);
      await (detoured = detouring);
    } while (ran !== running || detoured !== detouring);
    return current();
  }

  function restart(change?: Partial<SearchProgress>) {
    run.abort();
    if (life.signal.aborted) return;
    run = new AbortController();
    running = gather(run.signal).catch(ignoreAbort);
    show({ ...change, isRunning: true, failure: null, pausedUntil: null });
  }

  for (const [id, state] of Object.entries(stateAnswers?.read() ?? {}))
    if (state) void knowledge.setState(id, state);
  const stopFollowing = repository?.onServerChange(() => {
    // The places found stay, but one server's answers cover no ground for another.
    covered = new Set();
    restart({ ...NOT_RUNNING, unsearched: wholeLine() });
  });
  restart();

  return {
    /** Resolves with the result once the sources, the border checks and the detours are done. */
    settled,
    best: knowledge.best,
    /** The best places in scope whatever the filter, each with its detour. */
    candidates: (filter?: Filter) => reading.then(() => knowledge.bestWithDetours(query.scope, filter)),
    /** Asks again for just the ground that is missing. */
    retry: () => restart(),
    /** What is known answers at once; only new ground or categories are asked for. */
    setScope(scope: Scope) {
      const isNarrower = isWithin(scope, query.scope);
      query = { ...query, scope };
      restart(isNarrower ? {} : { unsearched: wholeLine() });
    },
    setFilter(filter: Filter) {
      const wasAnswered = isAnswered();
      query = { ...query, filter };
      focus = chosenStretch(filter, options.routeDistanceM ?? line.lengthM);
      // A stored list holds the best of everything, which is not the best of one state or category.
      if (wasAnswered && !isAnswered() && progress.unsearched.length > 0 && !progress.isAskingServer)
        restart();
      else show();
    },
    /** Asks the server for this stretch before the rest. */
    searchFirst: (stretch: Stretch) => void (focus = stretch),
    /** Stops asking. What is known stays, and what is not is named as unsearched. */
    cancel() {
      run.abort();
      show({ isRunning: false, isAskingServer: false, pausedUntil: null });
    },
    stop() {
      life.abort();
      run.abort();
      stopFollowing?.();
    },
  };
}

export type Search = ReturnType<typeof searchPlaces>;

/** A whole search in one call, for the tools. */
export async function findPlaces(options: SearchOptions) {
  let answers = {};
  const search = searchPlaces({
    stateAnswers: { read: () => answers, write: (next) => (answers = next) },
    ...options,
  });
  return search.settled().finally(search.stop);
}
