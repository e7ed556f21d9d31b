import type { z } from 'zod';

import { ServiceFailure } from '@/lib/places/failure';

export const LONG_PAUSE_MS = 30_000;
export const SHORT_PAUSE_MS = 2_000;

export interface Reply {
  status: number;
  body: string;
}

export const busy = (message: string) => new ServiceFailure('busy', message, SHORT_PAUSE_MS);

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
