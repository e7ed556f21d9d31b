import { useQuery } from '@tanstack/react-query';

import type { RouteLine } from '@/lib/geo/routeLine';
import { stateRuns } from '@/lib/geo/stateRuns';

/** Where the route enters each state. Empty until that is worked out. */
export const useStateRuns = (line: RouteLine) =>
  useQuery({ queryKey: ['states', line.path[0], line.lengthM], queryFn: () => stateRuns(line) }).data ?? [];
