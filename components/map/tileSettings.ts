import Constants from 'expo-constants';
import { Platform } from 'react-native';

// A key takes one kind of app restriction, so each platform has its own.
export const TILE_KEY = Platform.select({
  ios: process.env.EXPO_PUBLIC_GOOGLE_TILES_KEY_IOS,
  android: process.env.EXPO_PUBLIC_GOOGLE_TILES_KEY_ANDROID,
  default: process.env.EXPO_PUBLIC_GOOGLE_TILES_KEY_WEB,
});

const certificate = process.env.EXPO_PUBLIC_ANDROID_CERT_SHA1?.replace(/:/g, '');

/** How a restricted key knows the app. A browser sends its referrer by itself. */
export const TILE_HEADERS = Platform.select<Record<string, string>>({
  ios: { 'X-Ios-Bundle-Identifier': Constants.expoConfig?.ios?.bundleIdentifier ?? '' },
  android: {
    'X-Android-Package': Constants.expoConfig?.android?.package ?? '',
    ...(certificate ? { 'X-Android-Cert': certificate } : {}),
  },
  default: {},
});
