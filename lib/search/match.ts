import type { SearchResult } from '@/lib/places/types';

/** How well a name fits the text, and the share of the place's fame that such a fit earns. */
const FIT_WEIGHTS = {
  /** The whole name. */
  exact: 1,
  /** All that sets the name apart: "Zion" for Zion National Park. */
  core: 0.25,
  /** Whole words of a longer name. */
  words: 0.05,
  /** The last word is unfinished. */
  begun: 0.02,
};
export type Fit = keyof typeof FIT_WEIGHTS;

export interface Match {
  place: SearchResult;
  /** A town's population, or the population that would make a town as well known. */
  fame: number;
  fit: Fit;
  hasTypo: boolean;
}

/** One way to read the text: a name, and perhaps the state or country after it. */
export interface NameQuery {
  words: readonly string[];
  isInRegion?: (place: SearchResult) => boolean;
  /** Only whole names, rightly spelled. */
  isStrict?: boolean;
}

/** Each source passes on no more than this, which bounds the work of a keystroke. */
export const MAX_CANDIDATES = 60;
const TYPO_WEIGHT = 0.1;

export const weightOf = ({ fame, fit, hasTypo }: Omit<Match, 'place'>) =>
  fame * FIT_WEIGHTS[fit] * (hasTypo ? TYPO_WEIGHT : 1);

export const isWholeName = ({ fit }: Pick<Match, 'fit'>) => fit === 'exact' || fit === 'core';

/** Words that say what a place is, and that people leave out. */
export const DESIGNATIONS = new Set(
  'national state park and preserve monument memorial recreation area seashore lakeshore forest wildlife refuge scenic of the mount mountains lake'.split(
    ' ',
  ),
);
