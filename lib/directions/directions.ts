import type { LatLon } from '@/lib/geo/point';
import type { AccessPoint, PlaceService } from '@/lib/places/types';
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
  clock?: Clock;
}

export function createDirections({ places, openUrl, platform, clock = systemClock }: Dependencies) {
  const lookups = new Map<string, Promise<AccessPoint | null>>();

  /** Null when none is mapped. Rejects when the service cannot be asked, and asks again next time. */
  function accessFor(place: Place): Promise<AccessPoint | null> {
    // A large place is pinned near each route, and its best access point moves with the pin.
    const key = `${place.id}@${place.lat},${place.lon}`;
    const lookup =
      lookups.get(key) ??
      places.accessTo(place).catch((error: unknown) => {
        lookups.delete(key);
        throw error;
      });
    lookups.set(key, lookup);
    return lookup;
  }

  async function openLeg(points: readonly LatLon[]): Promise<boolean> {
    for (const link of drivingLinks(platform, points)) {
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
