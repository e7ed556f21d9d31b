import type { DeviceLocation } from '@/lib/device/location';
import type { Spot } from '@/lib/places/types';

export const CURRENT_LOCATION = 'Current location';
const MAX_FIX_AGE_MS = 2 * 60_000;

export const OBSTACLES = {
  denied: 'Location is not allowed',
  off: 'Location is turned off',
  timeout: 'Your position could not be found',
};
export type Obstacle = keyof typeof OBSTACLES;

/** Where the phone is now, as one end of a drive. An old position counts as none. */
export async function locateHere(location: Pick<DeviceLocation, 'currentFix'>): Promise<Spot | Obstacle> {
  const fix = await location.currentFix().catch(() => ({ kind: 'timeout' as const }));
  if (fix.kind !== 'fix') return fix.kind;
  return fix.ageMs > MAX_FIX_AGE_MS ? 'timeout' : { ...fix.point, label: CURRENT_LOCATION };
}
