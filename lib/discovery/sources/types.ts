import type { RouteLine } from '@/lib/geo/routeLine';

import type { Coverage } from '../coverage';
import type { KnownPlace } from '../merge';
import type { Scope, SearchProgress, Stretch } from '../types';

/** Places, with the ground and kinds that they answer for when they come from a place server. */
export interface Answer {
  features: readonly KnownPlace[];
  coverage?: Coverage;
}

export interface SourceRequest {
  line: RouteLine;
  scope: Scope;
  signal: AbortSignal;
  /** What the current place server is known to have answered for. It grows with `give`. */
  covered: ReadonlySet<Coverage>;
  /** Rejects once the search is cancelled. */
  give(answers: readonly Answer[]): Promise<void>;
  /** Shows what has been given so far. */
  report(progress: Partial<SearchProgress>): void;
  /** Whether an earlier source holds the whole answer, so that nothing need be fetched. */
  isAnswered(): boolean;
  /** The stretch that the user is looking at. */
  focus(): Stretch | null;
}

export interface Source {
  /** Gives what it has. It is called again for each wider scope and each retry. */
  gather(request: SourceRequest): Promise<void>;
}
