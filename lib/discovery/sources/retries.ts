import { ServiceTimeout, type ServiceFailure } from '@/lib/places/failure';

const MAX_TRIES = 5;
const MAX_SPLITS = 2;
const OFFLINE_PAUSE_MS = 500;
const MIN_PAUSE_MS = 1000;
/** Failures in a row after which the whole search stops, and names what is left. */
const GIVE_UP_AFTER = { offline: 4, silent: 3, neverAnswered: 8, answeredBefore: 20 };

export interface Attempt {
  tries: number;
  splits: number;
}

type NextStep = 'retry' | 'split' | 'skip' | 'giveUp';

/** Decides how a search goes on after each failure. */
export function createRetryPolicy() {
  let [inARow, offlineInARow, timeOuts, hasAnswered] = [0, 0, 0, false];
  return {
    succeeded() {
      [inARow, offlineInARow, hasAnswered] = [0, 0, true];
    },
    failed(failure: ServiceFailure, { tries, splits }: Attempt): { step: NextStep; pauseMs: number } {
      const { kind, pauseMs } = failure;
      inARow++;
      offlineInARow = kind === 'offline' ? offlineInARow + 1 : 0;
      if (failure instanceof ServiceTimeout) timeOuts++;
      const isSilent = !hasAnswered && timeOuts >= GIVE_UP_AFTER.silent;
      const patience = hasAnswered ? GIVE_UP_AFTER.answeredBefore : GIVE_UP_AFTER.neverAnswered;
      if (kind === 'refused' || isSilent || offlineInARow >= GIVE_UP_AFTER.offline || inARow >= patience) {
        return { step: 'giveUp', pauseMs: 0 };
      }
      const pause = Math.max(pauseMs, kind === 'offline' ? OFFLINE_PAUSE_MS : MIN_PAUSE_MS);
      if (kind === 'tooHeavy' && splits < MAX_SPLITS) return { step: 'split', pauseMs: pause };
      const isWorthRepeating = tries < (kind === 'tooHeavy' ? 2 : MAX_TRIES);
      return { step: isWorthRepeating ? 'retry' : 'skip', pauseMs: pause };
    },
  };
}
