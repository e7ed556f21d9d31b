import { z } from 'zod';

import publicServers from './publicServers.json';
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

/** People paste the address of a whole request, whose last part the app adds itself. */
const addressBefore = (path: string) =>
  address.overwrite((url) => url.replace(new RegExp(`([^/:])/+${path}$`), '$1')).optional();

const CONTACT_HINT = 'Enter an email address or a website';

export const serversSchema = z.object({
  osrmUrl: addressBefore('route/v1(/.*)?'),
  overpassUrl: addressBefore('interpreter'),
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

export const hasAnyServer = (servers: Partial<Servers> | null) =>
  Boolean(servers?.osrmUrl || servers?.overpassUrl || servers?.nominatimUrl);

interface CheckedServers {
  /** Null when no address is given, and undefined when there are errors. */
  servers?: Servers | null;
  errors: Partial<Servers>;
}

/** Checks what was typed or set. A blank field leaves its server out. */
export function checkServers(typed: Partial<Servers>): CheckedServers {
  const given = Object.fromEntries(Object.entries(typed).filter(([, text]) => text?.trim()));
  if (!hasAnyServer(given)) return { servers: null, errors: {} };
  const { data, error } = serversSchema.safeParse(given);
  const errors = error?.issues.map(({ path, message }) => [path[0], message]);
  return { servers: data, errors: Object.fromEntries(errors ?? []) };
}

/** Null when no address is set. An unsafe address or a missing contact throws. */
export function readServers(env: Record<string, string | undefined>): Servers | null {
  const given = Object.entries(VARIABLES).map(([field, name]) => [field, env[name]]);
  const { servers, errors } = checkServers(Object.fromEntries(given));
  if (servers !== undefined) return servers;
  const problems = Object.entries(errors).map(([field, message]) => `${VARIABLES[field]}: ${message}`);
  throw new Error(problems.join('; '));
}

/** The public servers, for someone who has accepted their policies. Null without an email address. */
export function publicServersFor(email: string): Servers | null {
  const contact = email.trim();
  if (!new RegExp(publicServers.contactPattern).test(contact)) return null;
  return {
    ...Object.fromEntries(publicServers.servers.map(({ name, url }) => [`${name}Url`, url])),
    contact,
  };
}
