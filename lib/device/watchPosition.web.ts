import type { LocationCallback } from 'expo-location';

/** expo-location takes the browser's watch id for its own, and so goes silent once a hike has used one. */
export async function watchPosition(onPosition: LocationCallback): Promise<() => void> {
  const id = navigator.geolocation.watchPosition(onPosition, null, { enableHighAccuracy: true });
  return () => navigator.geolocation.clearWatch(id);
}
