import type { Servers } from '@/lib/places/types';

/** For a command-line tool that is to use these servers. */
export const environmentFor = ({ osrmUrl, overpassUrl, nominatimUrl, contact }: Servers) => ({
  ...process.env,
  EXPO_PUBLIC_OSRM_URL: osrmUrl,
  EXPO_PUBLIC_OVERPASS_URL: overpassUrl,
  EXPO_PUBLIC_NOMINATIM_URL: nominatimUrl,
  EXPO_PUBLIC_CONTACT: contact,
});
