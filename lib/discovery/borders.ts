import type { StateAtlas } from '@/lib/geo/states';
import type { PlaceService } from '@/lib/places/types';
import { unlessUnavailable } from '@/lib/places/unavailable';

import type { Discovery } from './types';

const MAX_QUESTIONS = 12;
const OUTSIDE_US_M = 1e6;

export type StateAnswers = Readonly<Record<string, string | null>>;

export const withStateAnswers = (places: readonly Discovery[], answers: StateAnswers) =>
  places.map((place) => {
    const state = answers[place.id];
    return state && state !== place.state ? { ...place, state } : place;
  });

interface Options {
  places: PlaceService;
  atlas: Pick<StateAtlas, 'borderDistanceM'>;
  discoveries: readonly Discovery[];
  answers(): StateAnswers;
  onAnswer(id: string, state: string | null): void;
  signal?: AbortSignal;
}

/** Asks the service about the places that the bundled boundaries are least sure of. */
export async function checkBorders({ places, atlas, discoveries, answers, onAnswer, signal }: Options) {
  const doubtful = discoveries
    .map((place) => ({
      place,
      borderM: Math.min(atlas.borderDistanceM(place), place.state ? Infinity : OUTSIDE_US_M),
    }))
    .filter(({ borderM }) => borderM < Infinity)
    .sort((a, b) => a.borderM - b.borderM || b.place.score - a.place.score);
  for (const { place } of doubtful) {
    if (signal?.aborted || Object.keys(answers()).length >= MAX_QUESTIONS) return;
    if (place.id in answers()) continue;
    const state = await unlessUnavailable(places.reverseState(place.lat, place.lon));
    if (state === undefined) return;
    onAnswer(place.id, state);
  }
}
