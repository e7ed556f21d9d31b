import { spawnSync } from 'node:child_process';

const readConfig = (type: string, env: Record<string, string> = {}) =>
  spawnSync(process.execPath, ['scripts/expo.mjs', 'config', '--type', type, '--json'], {
    encoding: 'utf8',
    env: { PATH: process.env.PATH, NODE_ENV: 'production', EXPO_NO_DOTENV: '1', ...env },
  });

test('the native projects have what hike recording and storage need, and no backup', () => {
  const { android, ios } = JSON.parse(readConfig('introspect').stdout)._internal.modResults;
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
});

test('a store build is refused until its servers are set', () => {
  const refused = readConfig('public', { STORE_BUILD: '1' });
  expect(refused.status).not.toBe(0);
  expect(refused.stderr).toContain('EXPO_PUBLIC_OSRM_URL');

  const accepted = readConfig('public', {
    STORE_BUILD: '1',
    EXPO_PUBLIC_OSRM_URL: 'https://routes.example',
    EXPO_PUBLIC_OVERPASS_URL: 'https://places.example/api',
    EXPO_PUBLIC_NOMINATIM_URL: 'https://search.example',
    EXPO_PUBLIC_CONTACT: 'owner@example.com',
  });
  expect(accepted.status).toBe(0);
});
