import { spawnSync } from 'node:child_process';

const readConfig = (type: string, env: Record<string, string> = {}) =>
  spawnSync(process.execPath, ['scripts/expo.mjs', 'config', '--type', type, '--json'], {
    encoding: 'utf8',
    env: { PATH: process.env.PATH, NODE_ENV: 'production', EXPO_NO_DOTENV: '1', ...env },
  });

test('the native projects have what hike recording and storage need, and no backup', () => {
  const config = JSON.parse(readConfig('introspect').stdout);
  const { android, ios } = config._internal.modResults;
  const { manifest } = android.manifest;
  for (const permission of [
    'RECEIVE_BOOT_COMPLETED',
    'FOREGROUND_SERVICE_LOCATION',
    'ACCESS_FINE_LOCATION',
  ]) {
    expect(manifest['uses-permission']).toContainEqual({
      $: { 'android:name': `android.permission.${permission}` },
    });
  }
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  // `allowBackup` does not stop a transfer to a new phone; these rules leave the app's database out of it.
  expect(manifest.application[0].$['android:dataExtractionRules']).toBe(
    '@xml/secure_store_data_extraction_rules',
  );
  expect(JSON.stringify(manifest)).not.toContain('ACCESS_BACKGROUND_LOCATION');
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '200',
  });
  expect(ios.infoPlist.UIBackgroundModes).toEqual(['location']);
  expect(ios.infoPlist.NSLocationWhenInUseUsageDescription).toContain('hikes');
  expect(ios.infoPlist.NSPhotoLibraryAddUsageDescription).toContain('Hike Cards');
  expect(config.extra.isStoreBuild).toBe(false);
});

const CONTACT = { EXPO_PUBLIC_CONTACT: 'owner@example.com' };

test.each([
  ['no servers', {}],
  ['one HTTPS server and a contact', { EXPO_PUBLIC_OVERPASS_URL: 'https://places.example/api', ...CONTACT }],
])('a store build with %s is accepted, and knows what it is', (_, env) => {
  expect(JSON.parse(readConfig('public', { STORE_BUILD: '1', ...env }).stdout).extra.isStoreBuild).toBe(true);
});

test.each([
  [
    'EXPO_PUBLIC_OSRM_URL must start with https://',
    { EXPO_PUBLIC_OSRM_URL: 'http://routes.example', ...CONTACT },
  ],
  ['needs EXPO_PUBLIC_CONTACT', { EXPO_PUBLIC_OSRM_URL: 'https://routes.example' }],
])('a store build is refused: %s', (message, env) => {
  const { status, stderr } = readConfig('public', { STORE_BUILD: '1', ...env });
  expect(status).not.toBe(0);
  expect(stderr).toContain(message);
});
