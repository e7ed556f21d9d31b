import Constants from 'expo-constants';
import { renderRouter, screen } from 'expo-router/testing-library';

import { MapDataScreen } from './MapDataScreen';

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: {},
}));

/** `app.config.ts` as a build with these variables reads it. */
function configFor(env: Record<string, string>) {
  const replaced = jest.replaceProperty(process, 'env', { NODE_ENV: 'test', ...env });
  let config;
  try {
    jest.isolateModules(() => (config = jest.requireActual('@/app.config').default));
  } finally {
    replaced.restore();
  }
  return config;
}

test.each([
  [{}, 1],
  [{ STORE_BUILD: '1' }, 0],
])(
  'a build with %j and no servers runs on the atlas, with %i offers of the public ones',
  async (env, offers) => {
    Constants.expoConfig = configFor(env);
    renderRouter({ index: MapDataScreen });
    expect(await screen.findByText('Off')).toBeTruthy();
    expect(screen.queryAllByRole('button', { name: 'Try the public servers' })).toHaveLength(offers);
  },
);

test('a store build refuses a server without HTTPS or without a contact', () => {
  const withServer = (url: string) => () => configFor({ STORE_BUILD: '1', EXPO_PUBLIC_OSRM_URL: url });
  expect(withServer('http://localhost:5000')).toThrow('must start with https://');
  expect(withServer('https://osrm.invalid')).toThrow('needs EXPO_PUBLIC_CONTACT');
});
