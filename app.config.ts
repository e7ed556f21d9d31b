import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APP_ID = 'app.outdoorroutediscovery';
const PAGE = { light: '#F7F8F6', dark: '#0C0E0D' };
const CLAY = '#AD5A33';
const LOCATION_REASON =
  'Your location is used to find outdoor places near you, to start a drive from where you are and to record your hikes.';

/** A store build on the sample data would sell an app that knows two trips. */
function requireServers(env: NodeJS.ProcessEnv) {
  const unusable = ['EXPO_PUBLIC_OSRM_URL', 'EXPO_PUBLIC_OVERPASS_URL', 'EXPO_PUBLIC_NOMINATIM_URL'].filter(
    (name) => !env[name]?.startsWith('https://'),
  );
  if (!env.EXPO_PUBLIC_CONTACT?.trim()) unusable.push('EXPO_PUBLIC_CONTACT');
  if (unusable.length > 0) {
    throw new Error(`A store build needs its HTTPS servers and a contact. Set ${unusable.join(', ')}.`);
  }
}

if (process.env.STORE_BUILD === '1') requireServers(process.env);

const config: ExpoConfig = {
  name: 'Outdoor Route Discovery',
  slug: 'outdoor-route-discovery',
  scheme: 'outdoorroutediscovery',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: CLAY },
    // expo-task-manager schedules persisted jobs, and crashes on the first recorded fix without this.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  experiments: { reactCompiler: true },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-iap',
    '@maplibre/maplibre-react-native',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 144,
        backgroundColor: PAGE.light,
        dark: { backgroundColor: PAGE.dark },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_REASON,
        locationAlwaysAndWhenInUsePermission: LOCATION_REASON,
        locationAlwaysPermission: LOCATION_REASON,
        isIosBackgroundLocationEnabled: true,
        // A foreground service keeps a hike recording without the "Allow all the time" permission.
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    './plugins/withStorageSize',
    './plugins/withoutBackgroundFetch',
  ],
};

export default config;
