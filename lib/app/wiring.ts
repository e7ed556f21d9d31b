import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Linking, Platform } from 'react-native';

import { billing } from '@/lib/device/billing';
import { cacheStore } from '@/lib/device/cacheStore';
import { removeCardImage } from '@/lib/device/cardImage';
import { location } from '@/lib/device/location';
import { readRoads } from '@/lib/device/roadsAsset';
import { secureCount } from '@/lib/device/secureCount';
import { removeSharedFiles } from '@/lib/device/shareFile';
import { tracker } from '@/lib/device/tracker';
import { bundledGuide } from '@/lib/places/atlas/guide';
import { createOsmService } from '@/lib/places/osm/service';
import { readServers } from '@/lib/places/servers';
import { createRoads } from '@/lib/roads/roads';
import { systemClock } from '@/lib/time/clock';

import { createApp } from './createApp';

export const app = createApp({
  storage: AsyncStorage,
  cacheFiles: cacheStore,
  secureCount,
  billing,
  location,
  tracker,
  removeCardImage,
  removeSharedFiles,
  clock: systemClock,
  roads: createRoads(readRoads),
  guide: bundledGuide,
  platform: Platform.OS,
  osVersion: Platform.Version,
  // The bundler fills these in only where each is spelled out.
  builtInServers: readServers({
    EXPO_PUBLIC_OSRM_URL: process.env.EXPO_PUBLIC_OSRM_URL,
    EXPO_PUBLIC_OVERPASS_URL: process.env.EXPO_PUBLIC_OVERPASS_URL,
    EXPO_PUBLIC_NOMINATIM_URL: process.env.EXPO_PUBLIC_NOMINATIM_URL,
    EXPO_PUBLIC_CONTACT: process.env.EXPO_PUBLIC_CONTACT,
  }),
  createPlaceService: (servers, pauses) =>
    createOsmService({ servers, pauses, clock: systemClock, canSetUserAgent: Platform.OS !== 'web' }),
  newId: randomUUID,
  openUrl: (url) => Linking.openURL(url),
});
