import { checkBorders, withStateAnswers } from '@/lib/discovery/borders';
import { isInScope } from '@/lib/discovery/filter';
import type { Ground } from '@/lib/discovery/ground';
import { isWithin, NO_FINDINGS, NOT_RUNNING, QUEST_CAP, searchPlaces } from '@/lib/discovery/search';
import type { Findings, Scope, SearchProgress } from '@/lib/discovery/types';
import type { RouteLine } from '@/lib/geo/routeLine';
import { loadStateAtlas } from '@/lib/geo/states';
import { isOutdoors } from '@/lib/places/place';
import type { PlaceService } from '@/lib/places/types';

import type { Quest } from '../types';
import type { StoredFindings } from './storedPlaces';

const STORE_EVERY_MS = 3000;

interface Options {
  ground: Ground;
  places: PlaceService;
  line: RouteLine;
  stored: StoredFindings | undefined;
  getQuest(): Quest;
  onChange(findings: Findings, progress: SearchProgress): void;
  /** Called with findings worth storing, the first time as soon as there are any. */
  onFindings(findings: StoredFindings): void;
  onStateAnswer(placeId: string, state: string | null): void;
}

const scopeOf = ({ rangeMiles, categories }: Quest) => ({ rangeMiles, categories });

/** Keeps a Quest's findings current. Its stored ones stand until a search has something as good. */
export function followQuest({
  ground,
  places,
  line,
  getQuest,
  onChange,
  onFindings,
  onStateAnswer,
  ...rest
}: Options) {
  const stopped = new AbortController();
  let stored = rest.stored;
  let storedAt = -Infinity;
  let latest = { findings: NO_FINDINGS, progress: { ...NOT_RUNNING, isRunning: true } };
  let checking = Promise.resolve();

  const isAnswered = (scope: Scope) => stored?.unsearched.length === 0 && isWithin(scope, stored);

  function shown(): Findings {
    const quest = getQuest();
    const { findings } = latest;
    const isComplete = findings !== NO_FINDINGS && findings.unsearched.length === 0;
    if (!stored || isComplete) return findings;
    const discoveries = stored.discoveries.filter((place) => isInScope(place, quest));
    const found = isWithin(stored, quest) ? stored.found : discoveries.length;
    if (isAnswered(quest)) return { discoveries, found, unsearched: [] };
    const { unsearched } = findings === NO_FINDINGS ? stored : findings;
    return findings.found >= found ? findings : { discoveries, found, unsearched };
  }

  function publish() {
    if (stopped.signal.aborted) return;
    const findings = shown();
    const isSearching = latest.progress.isRunning && !(isAnswered(getQuest()) && storedAt < 0);
    const discoveries = withStateAnswers(findings.discoveries, getQuest().stateAnswers);
    onChange({ ...findings, discoveries }, { ...latest.progress, isRunning: isSearching });
  }

  async function correctStates() {
    await checkBorders({
      places,
      atlas: await loadStateAtlas(),
      discoveries: shown().discoveries,
      answers: () => getQuest().stateAnswers,
      signal: stopped.signal,
      onAnswer(id, state) {
        onStateAnswer(id, state);
        publish();
      },
    });
  }

  function receive(findings: Findings, progress: SearchProgress) {
    if (stopped.signal.aborted) return;
    latest = { findings, progress };
    publish();
    const quest = getQuest();
    const isComplete = findings.unsearched.length === 0;
    const isDue = !progress.isRunning || ground.clock.now() - storedAt > STORE_EVERY_MS;
    // A narrower view is not stored over a wider answer, which the cache may not hold for ever.
    const isNews = shown() === findings && !isAnswered(quest) && (findings.found > 0 || isComplete);
    const isFinal =
      isComplete && !progress.isRunning && storedAt >= 0 && (!stored || isWithin(stored, quest));
    if ((isNews && isDue) || isFinal) {
      stored = { ...findings, ...scopeOf(quest), routeIndex: quest.routeIndex };
      storedAt = ground.clock.now();
      onFindings(stored);
    }
    if (!progress.isRunning) checking = checking.then(correctStates);
  }

  publish();
  const search = searchPlaces({
    ground,
    line,
    scope: scopeOf(getQuest()),
    cap: QUEST_CAP,
    routeDistanceM: getQuest().routeDistanceM,
    kept: () =>
      getQuest()
        .stops.map(({ place }) => place)
        .filter(isOutdoors),
    isHeldOnly: isAnswered(getQuest()),
    onChange: receive,
  });

  return {
    cancel: search.cancel,
    favour: search.favour,
    retry: () => void search.retry(),
    rescope: () => void search.setScope(scopeOf(getQuest()), isAnswered(getQuest())),
    stop() {
      stopped.abort();
      search.cancel();
    },
  };
}

export type QuestSearch = ReturnType<typeof followQuest>;
