import PQueue from 'p-queue';
import QuickLRU from 'quick-lru';

import { ServiceFailure } from '@/lib/places/failure';
import type { ServerPauses } from '@/lib/places/pauses';
import { isAbort, stopIfAborted, unlessAborted } from '@/lib/time/abort';
import type { Clock } from '@/lib/time/clock';

import { createHttp, type HttpOptions, type HttpRequest } from './http';
import { LONG_PAUSE_MS, type Reply } from './replies';

/** OSRM and Nominatim both allow one request a second. */
export const PACE_MS = 1100;
const CACHE_AGE_MS = 24 * 60 * 60 * 1000;

interface Request extends HttpRequest {
  /** Someone is waiting on it, so it goes ahead of whatever is queued. */
  isUrgent?: boolean;
  /** Requests with one key share one answer for a day. A failure is not kept. */
  cacheKey?: string;
}

interface Options extends HttpOptions {
  /** Undefined when this server is not set. */
  baseUrl: string | undefined;
  clock: Clock;
  pauses: ServerPauses;
  /** The least time between the starts of two requests. */
  gapMs: number;
  cacheSize: number;
}

export type RateLimitedClient = <T>(request: Request, read: (reply: Reply) => T | Promise<T>) => Promise<T>;

/** Asks one server a request at a time, at its pace, and leaves it alone for as long as a failure asks. */
export function createRateLimitedClient(options: Options): RateLimitedClient {
  const { baseUrl, clock, pauses, gapMs } = options;
  if (!baseUrl) return () => Promise.reject(new ServiceFailure('noServer', 'No server is set'));
  const send = createHttp(baseUrl, options);
  const queue = new PQueue({ concurrency: 1 });
  const cache = new QuickLRU<string | undefined, unknown>({
    maxSize: options.cacheSize,
    maxAge: CACHE_AGE_MS,
  });
  let nextTurnAt = 0;

  const ask: RateLimitedClient = async (request, read) => {
    stopIfAborted(request.signal);
    const waitMs = Math.max(nextTurnAt, pauses.getState()[baseUrl] ?? 0) - clock.now();
    // Capped, as the phone's clock may have been set back.
    if (waitMs > 0) await unlessAborted(clock.sleep(Math.min(waitMs, LONG_PAUSE_MS)), request.signal);
    const sentAt = clock.now();
    nextTurnAt = sentAt + gapMs;
    try {
      const answer = await read(await send(request));
      if (request.cacheKey) cache.set(request.cacheKey, answer);
      return answer;
    } catch (error) {
      // A server works on after its client has hung up, so cancelling must not pile queries onto it.
      if (isAbort(error)) nextTurnAt = sentAt + PACE_MS;
      if (error instanceof ServiceFailure) pauses.setState({ [baseUrl]: clock.now() + error.pauseMs });
      throw error;
    }
  };

  return <T>(request: Request, read: (reply: Reply) => T | Promise<T>) => {
    const { cacheKey, isUrgent, signal } = request;
    // Equal requests each queue for themselves, so cancelling one leaves the others to ask or to find its answer.
    const answer = async () => (cache.has(cacheKey) ? (cache.get(cacheKey) as T) : ask(request, read));
    // p-queue's own `signal` option needs `throwIfAborted`, which React Native lacks.
    const work = cache.has(cacheKey) ? answer() : queue.add(answer, { priority: isUrgent ? 1 : 0 });
    return unlessAborted(work, signal);
  };
}
