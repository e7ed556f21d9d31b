import type { Spot } from '@/lib/places/types';

import type { DeviceLocation, Obstacle } from './types';

export const CURRENT_LOCATION = 'Current location';
export const MAX_FIX_AGE_MS = 2 * 60_000;

export const OBSTACLES: Record<Obstacle, string> = {
  denied: 'Location is not allowed',
  off: 'Location is turned off',
  timeout: 'Your position could not be found',
};

/** Where the phone is now, as one end of a drive. An old position counts as none. */
export async function locateHere(position: Pick<DeviceLocation, 'currentFix'>): Promise<Spot | Obstacle> {
  const fix = await position.currentFix();
  if (fix.kind !== 'fix') return fix.kind;
  return fix.ageMs > MAX_FIX_AGE_MS ? 'timeout' : { ...fix.point, label: CURRENT_LOCATION };
}
