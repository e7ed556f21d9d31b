import { loadStateAtlas } from '@/lib/geo/states';
import { unlessUnavailable } from '@/lib/places/unavailable';
import { stopIfAborted } from '@/lib/time/abort';
import { forEachInSlices } from '@/lib/time/slices';

import type { PlaceRepository } from './placeRepository';
import type { Discovery } from './types';

const MAX_QUESTIONS = 12;
const OUTSIDE_US_M = 1e6;

type StateAnswers = Readonly<Record<string, string | null>>;

/** Where the search server's answers are kept, so that no place is asked about twice. */
export interface StateAnswerStore {
  read(): StateAnswers;
  write(answers: StateAnswers): void;
}

interface Options {
  repository: Pick<PlaceRepository, 'reverseState'>;
  answers: StateAnswerStore;
  onState(id: string, state: string): Promise<void>;
  signal: AbortSignal;
}

/** Asks the search server about the places that the bundled borders are least sure of. The guide knows its own. */
export async function checkBorders(
  places: readonly Discovery[],
  { repository, answers, onState, signal }: Options,
) {
  const mapped = places.filter(({ source }) => source === 'osm');
  if (mapped.length === 0) return;
  const atlas = await loadStateAtlas();
  const doubtful: { place: Discovery; borderM: number }[] = [];
  await forEachInSlices(mapped, (place) => {
    const borderM = Math.min(atlas.borderDistanceM(place), place.state ? Infinity : OUTSIDE_US_M);
    if (borderM < Infinity) doubtful.push({ place, borderM });
  });
  for (const { place } of doubtful.sort((a, b) => a.borderM - b.borderM || b.place.score - a.place.score)) {
    stopIfAborted(signal);
    if (Object.keys(answers.read()).length >= MAX_QUESTIONS) return;
    if (place.id in answers.read()) continue;
    const state = await unlessUnavailable(repository.reverseState(place, signal));
    if (state === undefined || signal.aborted) return;
    answers.write({ ...answers.read(), [place.id]: state });
    if (state) await onState(place.id, state);
  }
}
