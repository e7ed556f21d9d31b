import { isolate } from '@/lib/format/text';
import { nearestTown } from '@/lib/search/nearbyTowns';

import type { QuestDrive } from './questDrive';

/** True when the link holds a via or a point that keeps the road. */
export const isSteered = ({ points, request }: QuestDrive) =>
  !request.isFastest && points.some(({ id }) => !id);

/** What the link did besides leading to its stop. Null when that is all it did. */
export function describeDrive(drive: QuestDrive): string | null {
  const { rest, hasLostRoad } = drive;
  if (rest) {
    const { from } = rest;
    const town = from.name ? null : nearestTown(from);
    const where = isolate(from.name ?? (town ? `the waypoint near ${town.name}` : 'the last waypoint'));
    const reach = from.id ? `go as far as ${where}` : `keep to your road as far as ${where}`;
    return `Maps apps take only a few points, so these directions ${reach}. Open the next part there.`;
  }
  if (hasLostRoad) return 'Your chosen road could not be passed on, so the maps app picks its own.';
  return isSteered(drive) ? 'Directions keep to the road you chose.' : null;
}
