import { isAbort } from '@/lib/time/abort';

/**
 * - `offline`: no answer at all
 * - `busy`: throttled, overloaded or a broken reply; the same request may work later
 * - `tooHeavy`: out of time, memory or size; less ground may work
 * - `refused`: the request or the app is not accepted; repeating it risks a ban
 * - `noServer`: nothing was sent, because that server is not set
 */
export type FailureKind =
  'offline' | 'busy' | 'tooHeavy' | 'refused' | 'noServer' | 'noRoute' | 'routeTooLong';

export class ServiceFailure extends Error {
  constructor(
    readonly kind: FailureKind,
    message: string,
    /** How long to leave the server alone. */
    readonly pauseMs = 0,
  ) {
    super(message);
    this.name = 'ServiceFailure';
  }
}

/** No answer within 15 s. */
export class ServiceTimeout extends ServiceFailure {
  constructor(kind: 'busy' | 'tooHeavy', pauseMs: number) {
    super(kind, 'The server took too long', pauseMs);
  }
}

export function failureKindOf(error: unknown): FailureKind {
  if (error instanceof ServiceFailure) return error.kind;
  throw error;
}

/** Why a query failed. Null while it is being asked again, and when it was only cancelled. */
export const queryFailure = (error: unknown, isFetching: boolean) =>
  error && !isFetching && !isAbort(error) ? failureKindOf(error) : null;
