import { readServers } from './servers';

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
  ['EXPO_PUBLIC_OVERPASS_URL', undefined],
  ['EXPO_PUBLIC_CONTACT', ''],
])('%s=%s is refused by name', (name, value) => {
  expect(() => readServers({ ...env, [name]: value })).toThrow(name);
});
