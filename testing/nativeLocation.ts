import type { LocationCallback, LocationObject } from 'expo-location';

type Answer = 'precise' | 'approximate' | 'refuse';

const NEW_PHONE = {
  os: 'android' as 'android' | 'ios',
  isOn: true,
  allowed: null as 'precise' | 'approximate' | null,
  wasAsked: false,
  refusals: 0,
  /** What the user taps in the next prompt. */
  answer: 'precise' as Answer,
  prompts: 0,
  point: { lat: 44, lon: -121 },
};

export const phone = { ...NEW_PHONE };
export const watches = new Set<LocationCallback>();

export function resetPhone(changes: Partial<typeof phone> = {}) {
  Object.assign(phone, NEW_PHONE, changes);
  watches.clear();
}

function position(): LocationObject {
  if (!phone.allowed) throw new Error('Not authorized to use location services');
  const { lat: latitude, lon: longitude } = phone.point;
  const accuracy = phone.allowed === 'precise' ? 5 : 2000;
  const unknown = phone.os === 'ios' ? -1 : 0;
  const rest = { altitude: 0, altitudeAccuracy: unknown, heading: unknown, speed: unknown };
  return { coords: { latitude, longitude, accuracy, ...rest }, timestamp: Date.now() };
}

export function moveTo(point: typeof phone.point) {
  phone.point = point;
  for (const callback of watches) callback(position());
}

/**
 * Android says "denied" whenever it has asked before, and tells an expired "Only this time" from a block by
 * `canAskAgain` alone (PermissionsService.kt). iOS says "denied" while location is off for the whole phone.
 */
function permission() {
  const isHidden = phone.os === 'ios' && !phone.isOn;
  const granted = phone.allowed !== null && !isHidden;
  const status = granted ? 'granted' : phone.wasAsked || isHidden ? 'denied' : 'undetermined';
  const canAskAgain = status !== 'denied' || (phone.os === 'android' && phone.refusals < 2);
  return { granted, status, canAskAgain };
}

/** Stands in for expo-location, and answers as its native code does. */
export const expoLocation = {
  Accuracy: { Balanced: 3, High: 4 },
  PermissionStatus: { DENIED: 'denied' },
  hasServicesEnabledAsync: async () => phone.isOn,
  getForegroundPermissionsAsync: async () => permission(),
  async requestForegroundPermissionsAsync() {
    if (phone.allowed || !permission().canAskAgain) return permission();
    phone.prompts++;
    phone.wasAsked = true;
    if (phone.answer === 'refuse') phone.refusals++;
    else phone.allowed = phone.answer;
    return permission();
  },
  getCurrentPositionAsync: async () => position(),
  getLastKnownPositionAsync: async () => position(),
  async watchPositionAsync(_options: unknown, callback: LocationCallback) {
    callback(position());
    watches.add(callback);
    return { remove: () => watches.delete(callback) };
  },
};
