import fc from 'fast-check';

import { checkServers, publicServersFor, readServers, serversSchema } from './servers';

const env = {
  EXPO_PUBLIC_OSRM_URL: 'https://example.org/routed-car/',
  EXPO_PUBLIC_OVERPASS_URL: 'https://example.org/api/interpreter',
  EXPO_PUBLIC_NOMINATIM_URL: 'http://127.0.0.1:8080',
  EXPO_PUBLIC_CONTACT: 'owner@example.org',
};

test('no address means no servers', () => {
  expect(readServers({ EXPO_PUBLIC_OSRM_URL: '' })).toBeNull();
});

test('addresses are tidied', () => {
  expect(readServers(env)).toEqual({
    osrmUrl: 'https://example.org/routed-car',
    overpassUrl: 'https://example.org/api',
    nominatimUrl: 'http://127.0.0.1:8080',
    contact: 'owner@example.org',
  });
});

test.each([
  ['EXPO_PUBLIC_OSRM_URL', 'http://example.org'],
  ['EXPO_PUBLIC_OSRM_URL', 'http://localhost.example.org'],
  ['EXPO_PUBLIC_OSRM_URL', 'https://example.org:port'],
  ['EXPO_PUBLIC_OSRM_URL', 'https://exa%mple.org'],
  ['EXPO_PUBLIC_CONTACT', 'me\r\nCookie: a'],
  ['EXPO_PUBLIC_CONTACT', ''],
])('%s=%s is refused by name', (name, value) => {
  expect(() => readServers({ ...env, [name]: value })).toThrow(name);
});

test('one server may be set alone', () => {
  const alone = { EXPO_PUBLIC_OSRM_URL: 'https://example.org', EXPO_PUBLIC_CONTACT: 'me@example.org' };
  expect(readServers(alone)).toEqual({ osrmUrl: 'https://example.org', contact: 'me@example.org' });
});

test('blank fields of the form leave their servers out', () => {
  const form = { osrmUrl: ' ', overpassUrl: '', nominatimUrl: '', contact: 'me@example.org' };
  expect(checkServers(form).servers).toBeNull();
  expect(checkServers({ ...form, osrmUrl: 'https://example.org/route/v1/driving/' }).servers).toStrictEqual({
    osrmUrl: 'https://example.org',
    contact: 'me@example.org',
  });
  expect(checkServers({ ...form, nominatimUrl: 'example.org', contact: '' })).toEqual({
    errors: {
      nominatimUrl: 'Enter an address that starts with https://',
      contact: 'Enter an email address or a website',
    },
  });
});

test('the public servers need an email address, and can be stored as they are', () => {
  expect(publicServersFor('nobody')).toBeNull();
  const servers = publicServersFor(' me@example.org ');
  expect(Object.keys(servers ?? {})).toEqual(['osrmUrl', 'overpassUrl', 'nominatimUrl', 'contact']);
  expect(serversSchema.parse(servers)).toEqual(servers);
});

test('an accepted address leads to the host that was typed, and is accepted again once stored', () => {
  const piece = fc.constantFrom(
    'example.org',
    'localhost',
    'interpreter',
    '[::1]',
    '80',
    '99999',
    'é',
    ...'/\\:@.%?#[ ',
  );
  const typed = fc.tuple(fc.constantFrom('https://', 'http://'), fc.string({ unit: piece, maxLength: 5 }));
  fc.assert(
    fc.property(typed, ([scheme, rest]) => {
      const { data } = serversSchema.safeParse({ ...readServers(env), overpassUrl: scheme + rest });
      if (!data) return;
      const { origin, protocol, hostname, username, search } = new URL(`${data.overpassUrl}/interpreter`);
      expect(origin).toBe(new URL(scheme + rest).origin);
      expect(username + search).toBe('');
      if (protocol === 'http:') expect(['localhost', '[::1]']).toContain(hostname);
      expect(serversSchema.safeParse(data).success).toBe(true);
    }),
    { seed: 4, numRuns: 3000 },
  );
});
