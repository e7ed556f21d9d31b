import type { PlannerState } from '@/lib/planner/plannerState';
import { describeAvoided, describeEndGaps, describeViaGaps } from '@/lib/planner/routeWarnings';
import { toTrip } from '@/lib/planner/trip';
import { MAX_ROUTES } from '@/lib/roads/types';

const HEIGHTS = { header: 72, line: 21, card: 92, chosenCard: 24, note: 48, failure: 90 };
const HEADING_LINE_LENGTH = 32;

/** An estimate, since a tray that followed its measured cards would jump as their highlights arrive. */
export function trayContentHeight(state: PlannerState, heading: string): number {
  const { routes, failure, refused } = state;
  const [first] = routes;
  const notes = first
    ? [
        ...describeAvoided(first),
        ...describeEndGaps(first, 'metric'),
        ...describeViaGaps(first, toTrip(state)?.vias ?? [], 'metric'),
      ]
    : [];
  const extraLines = [
    heading.length > HEADING_LINE_LENGTH,
    !first || routes.some(({ isScenic }) => isScenic),
  ];
  return (
    HEIGHTS.header +
    Math.max(routes.length || MAX_ROUTES, 2) * HEIGHTS.card +
    HEIGHTS.chosenCard +
    extraLines.filter(Boolean).length * HEIGHTS.line +
    notes.length * HEIGHTS.note +
    (first && (failure ?? refused) ? HEIGHTS.failure : 0)
  );
}
