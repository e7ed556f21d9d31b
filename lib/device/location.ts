import * as Location from 'expo-location';
import { Platform } from 'react-native';

import type {
  DeviceLocation,
  FixOptions,
  FixResult,
  LocationPermission,
  Reading,
} from '@/lib/position/types';

import { openSystemSettings } from './systemSettings';
import { watchPosition } from './watchPosition';

/** Slower than this, a receiver's heading is noise or a placeholder. */
const MOVING_M_PER_S = 2;
const FIX_TIMEOUT_MS = 15_000;
const FRESH_FIX = {
  // Below High, Android relies on Wi-Fi and cell towers, of which a trailhead may have none.
  accuracy: Platform.OS === 'android' ? Location.Accuracy.High : Location.Accuracy.Balanced,
  // Otherwise Android gives no position at all to someone who declines Google's network location.
  mayShowUserSettingsDialog: false,
  // Only browsers read this. Without it they answer with a cached position of any age.
  maximumAge: 0,
};

async function permission(): Promise<LocationPermission> {
  // iOS reports "denied" while location is off for the whole phone, so that is checked first.
  if (!(await Location.hasServicesEnabledAsync())) return 'off';
  const { granted, status, canAskAgain } = await Location.getForegroundPermissionsAsync();
  if (granted) return 'granted';
  if (status !== Location.PermissionStatus.DENIED) return 'undetermined';
  // On the web `canAskAgain` is always true, though a browser never asks twice.
  return canAskAgain && Platform.OS !== 'web' ? 'askAgain' : 'denied';
}

function toReading({ coords, timestamp }: Location.LocationObject): Reading {
  const { latitude, longitude, accuracy, heading, speed } = coords;
  const hasHeading = heading !== null && heading >= 0 && (speed ?? 0) >= MOVING_M_PER_S;
  return {
    point: { lat: latitude, lon: longitude },
    accuracyM: accuracy ?? 0,
    ageMs: Math.max(0, Date.now() - timestamp),
    heading: hasHeading ? heading : undefined,
  };
}

async function freshPosition(): Promise<Location.LocationObject | null> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<null>((resolve) => {
    timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
  });
  try {
    return await Promise.race([Location.getCurrentPositionAsync(FRESH_FIX).catch(() => null), timeout]);
  } finally {
    clearTimeout(timer);
  }
}

/** Asks for permission where needed, and tells what stands in the way of a position. */
export async function locationObstacle({ mustBePrecise = false } = {}): Promise<'denied' | 'off' | null> {
  if (!(await Location.hasServicesEnabledAsync())) return 'off';
  const isEnough = ({ granted, android, ios }: Location.LocationPermissionResponse) =>
    granted && !(mustBePrecise && (android?.accuracy === 'coarse' || ios?.accuracy === 'reduced'));
  if (isEnough(await Location.getForegroundPermissionsAsync())) return null;
  return isEnough(await Location.requestForegroundPermissionsAsync()) ? null : 'denied';
}

async function currentFix({ isAllowed }: FixOptions = {}): Promise<FixResult> {
  const obstacle = isAllowed ? null : await locationObstacle();
  if (obstacle) return { kind: obstacle };
  const position = (await freshPosition()) ?? (await Location.getLastKnownPositionAsync().catch(() => null));
  return position ? { kind: 'fix', ...toReading(position) } : { kind: 'timeout' };
}

export const location: DeviceLocation = {
  permission,
  currentFix,
  watch: (onReading) => watchPosition((position) => onReading(toReading(position))),
  openSettings: openSystemSettings,
};
