import { isAbort } from '@/lib/time/abort';

import { ServiceFailure } from './failure';

/** For extras that a screen can do without: undefined when the call fails or is cancelled, while bugs still throw. */
export async function unlessUnavailable<T>(answer: Promise<T>): Promise<T | undefined> {
  try {
    return await answer;
  } catch (error) {
    if (error instanceof ServiceFailure || isAbort(error)) return undefined;
    throw error;
  }
}
