import { z } from 'zod';

import type { Servers } from './types';

const HTTPS = /^https:\/\/[^\s/\\?#@]+(\/[^\s\\?#]*)?$/i;
const LOOPBACK = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?(\/[^\s\\?#]*)?$/i;
const MAX_ADDRESS_LENGTH = 2000;

const webUrl = z.url({ protocol: /^https?$/ });
const isUsable = (url: string) => (HTTPS.test(url) || LOOPBACK.test(url)) && webUrl.safeParse(url).success;

const address = z
  .string('Enter an address')
  .trim()
  .max(MAX_ADDRESS_LENGTH, { error: 'This address is too long', abort: true })
  .refine(isUsable, 'Enter an address that starts with https://')
  .overwrite((url) => url.replace(/\/+$/, ''));

const CONTACT_HINT = 'Enter an email address or a website';

export const serversSchema = z.object({
  osrmUrl: address.optional(),
  overpassUrl: address.overwrite((url) => url.replace(/([^/:])\/+interpreter$/, '$1')).optional(),
  nominatimUrl: address.optional(),
  // It travels in a header, which takes printable ASCII only.
  contact: z
    .string(CONTACT_HINT)
    .trim()
    .regex(/^[ -~]{3,200}$/, CONTACT_HINT),
}) satisfies z.ZodType<Servers>;

const VARIABLES: Record<string, string> = {
  osrmUrl: 'EXPO_PUBLIC_OSRM_URL',
  overpassUrl: 'EXPO_PUBLIC_OVERPASS_URL',
  nominatimUrl: 'EXPO_PUBLIC_NOMINATIM_URL',
  contact: 'EXPO_PUBLIC_CONTACT',
} satisfies Record<keyof Servers, string>;

/** Null when no address is set. An unsafe address or a missing contact throws. */
export function readServers(env: Record<string, string | undefined>): Servers | null {
  const given = Object.fromEntries(
    Object.entries(VARIABLES).map(([field, name]) => [field, env[name] || undefined]),
  );
  if (!given.osrmUrl && !given.overpassUrl && !given.nominatimUrl) return null;

  const result = serversSchema.safeParse(given);
  if (result.success) return result.data;
  const problems = result.error.issues.map(
    ({ path, message }) => `${VARIABLES[String(path[0])]}: ${message}`,
  );
  throw new Error(problems.join('; '));
}
