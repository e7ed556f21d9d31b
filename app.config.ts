import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APP_ID = 'app.outdoorroutediscovery';
const PAGE = { light: '#F7F8F6', dark: '#0C0E0D' };
const CLAY = '#AD5A33';
const LOCATION_REASON =
  'Your location is used to find outdoor places near you, to start a drive from where you are and to record your hikes.';

const SERVER_VARIABLES = ['EXPO_PUBLIC_OSRM_URL', 'EXPO_PUBLIC_OVERPASS_URL', 'EXPO_PUBLIC_NOMINATIM_URL'];

/** Servers are optional, since the atlas is bundled. Those that ship must be HTTPS, and be told whom to contact. */
function checkServers(env: NodeJS.ProcessEnv) {
  const given = SERVER_VARIABLES.filter((name) => env[name]?.trim());
  const insecure = given.filter((name) => !env[name]?.trim().startsWith('https://'));
  if (insecure.length > 0)
    throw new Error(`In a store build, ${insecure.join(' and ')} must start with https://.`);
  if (given.length > 0 && !env.EXPO_PUBLIC_CONTACT?.trim()) {
    throw new Error('A store build with servers needs EXPO_PUBLIC_CONTACT.');
  }
}

const isStoreBuild = process.env.STORE_BUILD === '1';
if (isStoreBuild) checkServers(process.env);

const config: ExpoConfig = {
  name: 'Outdoor Route Discovery',
  slug: 'outdoor-route-discovery',
  scheme: 'outdoorroutediscovery',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    // The share sheet offers "Save Image", and iOS ends an app that uses it without this reason.
    infoPlist: {
      NSPhotoLibraryAddUsageDescription: 'Hike Cards that you choose to save are added to your photos.',
    },
  },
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
  extra: { isStoreBuild },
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
