import axios, { isAxiosError } from 'axios';

import { ServiceFailure, ServiceTimeout } from '@/lib/places/failure';
import { stopIfAborted, withSignals } from '@/lib/time/abort';

import { busy, SHORT_PAUSE_MS, type Reply } from './replies';

const TIMEOUT_MS = 15_000;
const MAX_REPLY_BYTES = 24_000_000;
const POST = { method: 'POST', headers: { 'Content-Type': 'application/x-www-form-urlencoded' } };

export interface HttpRequest {
  path: string;
  params?: Record<string, string | number | undefined>;
  /** A form-encoded body, which makes the request a POST. */
  form?: string;
  signal?: AbortSignal;
}

export interface HttpOptions {
  /** Null where the platform sets its own, as a browser does. */
  userAgent: string | null;
  timeoutFailure?: () => ServiceFailure;
}

const tooLarge = () => new ServiceFailure('tooHeavy', 'The reply is too large');

/** Sends one request, within the limits of time and size. Any status counts as a reply. */
export function createHttp(baseUrl: string, options: HttpOptions) {
  const { userAgent, timeoutFailure = () => new ServiceTimeout('busy', SHORT_PAUSE_MS) } = options;
  const http = axios.create({
    baseURL: baseUrl,
    maxContentLength: MAX_REPLY_BYTES,
    responseType: 'text',
    validateStatus: null,
    // React Native keeps and sends cookies unless told not to.
    withCredentials: false,
    headers: userAgent ? { 'User-Agent': userAgent } : {},
  });

  function explain(error: unknown): unknown {
    if (!isAxiosError(error)) return error;
    if (error.message.includes('maxContentLength')) return tooLarge();
    if (error.response) return busy('The reply was cut off');
    return new ServiceFailure('offline', `No answer from ${baseUrl}`);
  }

  return async ({ path, params, form, signal: callers }: HttpRequest): Promise<Reply> => {
    const limits = new AbortController();
    let overrun: ServiceFailure | undefined;
    function stop(failure: ServiceFailure) {
      overrun = failure;
      limits.abort();
    }
    // Not axios's `timeout`: Android reports that as a network error, which would read as being offline.
    const timer = setTimeout(() => stop(timeoutFailure()), TIMEOUT_MS);
    try {
      const { status, data } = await withSignals([callers, limits.signal], (signal) =>
        http.request<string>({
          url: path,
          params,
          signal,
          // Only Node honours maxContentLength. Phones and browsers have to be stopped as the bytes arrive.
          onDownloadProgress: ({ loaded }) => loaded > MAX_REPLY_BYTES && stop(tooLarge()),
          ...(form ? { ...POST, data: form } : {}),
        }),
      );
      // Progress may have counted compressed bytes.
      if (data.length > MAX_REPLY_BYTES) throw tooLarge();
      return { status, body: data };
    } catch (error) {
      stopIfAborted(callers);
      throw overrun ?? explain(error);
    } finally {
      clearTimeout(timer);
    }
  };
}
