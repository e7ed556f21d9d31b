import * as Location from 'expo-location';
import { Platform } from 'react-native';

import type { LatLon } from '@/lib/geo/point';

import { openSystemSettings } from './systemSettings';

export type LocationPermission = 'granted' | 'denied' | 'undetermined';

export type FixResult =
  { kind: 'fix'; point: LatLon; accuracyM: number; ageMs: number } | { kind: 'denied' | 'off' | 'timeout' };

export interface DeviceLocation {
  permission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  /** Asks for permission if it was never asked for. Falls back to the last known position, with its age. */
  currentFix(): Promise<FixResult>;
  openSettings(): Promise<void>;
}

const FIX_TIMEOUT_MS = 15_000;
const FRESH_FIX = {
  // Below High, Android relies on Wi-Fi and cell towers, of which a trailhead may have none.
  accuracy: Platform.OS === 'android' ? Location.Accuracy.High : Location.Accuracy.Balanced,
  // Otherwise Android gives no position at all to someone who declines Google's network location.
  mayShowUserSettingsDialog: false,
  // Only browsers read this. Without it they answer with a cached position of any age.
  maximumAge: 0,
};

function toPermission({ granted, status }: Location.PermissionResponse): LocationPermission {
  if (granted) return 'granted';
  return status === Location.PermissionStatus.DENIED ? 'denied' : 'undetermined';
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

const permission = async () => toPermission(await Location.getForegroundPermissionsAsync());
const requestPermission = async () => toPermission(await Location.requestForegroundPermissionsAsync());

/** Asks for permission where needed, and tells what stands in the way of a position. */
export async function locationObstacle({ mustBePrecise = false } = {}): Promise<'denied' | 'off' | null> {
  // iOS reports "denied" while location is off for the whole phone, so that is checked first.
  if (!(await Location.hasServicesEnabledAsync())) return 'off';
  const isEnough = ({ granted, android, ios }: Location.LocationPermissionResponse) =>
    granted && !(mustBePrecise && (android?.accuracy === 'coarse' || ios?.accuracy === 'reduced'));
  if (isEnough(await Location.getForegroundPermissionsAsync())) return null;
  return isEnough(await Location.requestForegroundPermissionsAsync()) ? null : 'denied';
}

async function currentFix(): Promise<FixResult> {
  const obstacle = await locationObstacle();
  if (obstacle) return { kind: obstacle };
  const position = (await freshPosition()) ?? (await Location.getLastKnownPositionAsync().catch(() => null));
  if (!position) return { kind: 'timeout' };
  const { latitude, longitude, accuracy } = position.coords;
  return {
    kind: 'fix',
    point: { lat: latitude, lon: longitude },
    accuracyM: accuracy ?? 0,
    ageMs: Math.max(0, Date.now() - position.timestamp),
  };
}

export const location: DeviceLocation = {
  permission,
  requestPermission,
  currentFix,
  openSettings: openSystemSettings,
};
