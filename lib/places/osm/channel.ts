import axios, { AxiosError, isAxiosError, isCancel } from 'axios';
import PQueue from 'p-queue';
import type { z } from 'zod';

import { ServiceFailure } from '@/lib/places/failure';
import type { Clock } from '@/lib/time/clock';

const TIMEOUT_MS = 15_000;
const MAX_REPLY_BYTES = 24_000_000;
export const LONG_PAUSE_MS = 30_000;
export const SHORT_PAUSE_MS = 2_000;

export interface Reply {
  status: number;
  body: string;
}

interface Request {
  path: string;
  params?: Record<string, string | number | undefined>;
  /** A form-encoded body, which makes the request a POST. */
  form?: string;
  /** Someone is waiting on it, so it goes ahead of whatever is queued. */
  isUrgent?: boolean;
}

export interface ChannelOptions {
  /** Undefined when this server is not set. */
  baseUrl: string | undefined;
  /** Null where the platform sets its own, as a browser does. */
  userAgent: string | null;
  clock: Clock;
  /** The least time between the starts of two requests. */
  gapMs: number;
  timeoutFailure?: () => ServiceFailure;
  timeoutMs?: number;
}

export type Channel = <T>(request: Request, read: (reply: Reply) => T | Promise<T>) => Promise<T>;

export const busy = (message: string) => new ServiceFailure('busy', message, SHORT_PAUSE_MS);
const tooLarge = () => new ServiceFailure('tooHeavy', 'The reply is too large');

/** The line to one server: a request at a time, at its pace, and silent for as long as a failure asks. */
export function createChannel(options: ChannelOptions): Channel {
  const { baseUrl, userAgent, clock, gapMs, timeoutMs = TIMEOUT_MS } = options;
  const { timeoutFailure = () => busy('The server took too long') } = options;
  if (!baseUrl) return () => Promise.reject(new ServiceFailure('noServer', 'No server is set'));
  const queue = new PQueue({ concurrency: 1 });
  const http = axios.create({
    baseURL: baseUrl,
    timeout: timeoutMs,
    maxContentLength: MAX_REPLY_BYTES,
    responseType: 'text',
    validateStatus: null,
    // React Native keeps and sends cookies unless told not to.
    withCredentials: false,
    transitional: { clarifyTimeoutError: true },
    headers: userAgent ? { 'User-Agent': userAgent } : {},
  });
  let quietUntil = 0;

  function explain(error: unknown): unknown {
    if (isCancel(error)) return tooLarge();
    if (!isAxiosError(error)) return error;
    if (error.code === AxiosError.ETIMEDOUT) return timeoutFailure();
    if (error.message.includes('maxContentLength')) return tooLarge();
    if (error.response) return busy('The reply was cut off');
    return new ServiceFailure('offline', `No answer from ${baseUrl}`);
  }

  async function send({ path, params, form }: Request): Promise<Reply> {
    const post = {
      method: 'POST',
      data: form,
      headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
    };
    // Only Node honours maxContentLength. Phones and browsers have to be stopped as the bytes arrive.
    const download = new AbortController();
    const { status, data } = await http
      .request<string>({
        url: path,
        params,
        signal: download.signal,
        onDownloadProgress: ({ loaded }) => loaded > MAX_REPLY_BYTES && download.abort(),
        ...(form ? post : {}),
      })
      .catch((error: unknown) => {
        throw explain(error);
      });
    // Progress may have counted compressed bytes.
    if (data.length > MAX_REPLY_BYTES) throw tooLarge();
    return { status, body: data };
  }

  return (request, read) =>
    queue.add(
      async () => {
        if (quietUntil > clock.now()) await clock.sleep(Math.min(quietUntil - clock.now(), LONG_PAUSE_MS));
        quietUntil = clock.now() + gapMs;
        try {
          return await read(await send(request));
        } catch (error) {
          if (error instanceof ServiceFailure) quietUntil = Math.max(quietUntil, clock.now() + error.pauseMs);
          throw error;
        }
      },
      { priority: request.isUrgent ? 1 : 0 },
    );
}

function requireSuccess({ status }: Reply): void {
  if (status === 200) return;
  if (status === 429) throw new ServiceFailure('busy', 'The server asks for fewer requests', LONG_PAUSE_MS);
  if (status >= 500 || status === 408) throw busy(`The server is busy (HTTP ${status})`);
  if (status === 413) throw new ServiceFailure('tooHeavy', 'The request is too large');
  // A handful of refused requests in quick succession gets the address banned.
  throw new ServiceFailure('refused', `The server refused the request (HTTP ${status})`, LONG_PAUSE_MS / 3);
}

function parseJson(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    throw busy('The reply is not whole JSON');
  }
}

export function check<T>(value: unknown, schema: z.ZodType<T>): T {
  const result = schema.safeParse(value);
  if (!result.success) throw busy('The reply is not in the expected form');
  return result.data;
}

export function readJson<T>(reply: Reply, schema: z.ZodType<T>): T {
  requireSuccess(reply);
  return check(parseJson(reply.body), schema);
}
