import type { LatLon } from '@/lib/geo/point';
import type { PlaceService } from '@/lib/places/types';
import { unlessUnavailable } from '@/lib/places/unavailable';
import { systemClock, type Clock } from '@/lib/time/clock';
import { drivingLinks } from './links';

const LONGEST_WAIT_MS = 2000;

type Place = Parameters<PlaceService['accessTo']>[0];

interface Dependencies {
  places: Pick<PlaceService, 'accessTo'>;
  /** Rejects when nothing can open the link. */
  openUrl(url: string): Promise<unknown>;
  platform: string;
  osVersion?: string | number;
  clock?: Clock;
}

export function createDirections({
  places,
  openUrl,
  platform,
  osVersion,
  clock = systemClock,
}: Dependencies) {
  /** Null when none is mapped. Rejects when the service cannot be asked. */
  const accessFor = (place: Place) => places.accessTo(place);

  async function openLeg(points: readonly LatLon[]): Promise<boolean> {
    for (const link of drivingLinks(platform, points, osVersion)) {
      const [attempt] = await Promise.allSettled([openUrl(link)]);
      if (attempt.status === 'fulfilled') return true;
    }
    return false;
  }

  const open = (point: LatLon) => openLeg([point]);

  async function openPlace(place: Place): Promise<boolean> {
    const access = await Promise.race([unlessUnavailable(accessFor(place)), clock.sleep(LONGEST_WAIT_MS)]);
    return open(access ?? place);
  }

  return { accessFor, open, openLeg, openPlace };
}
