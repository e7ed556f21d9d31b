import { File } from 'expo-file-system';
import * as Iap from 'expo-iap';
import * as Location from 'expo-location';
import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { defineTask } from 'expo-task-manager';
import { Linking, Platform } from 'react-native';

import '@/lib/app/hikeTask';
import { app } from '@/lib/app/wiring';
import { HIKE_TASK } from '@/lib/device/tracker';
import { METRES_PER_DEGREE, type LatLon } from '@/lib/geo/point';

// The real wiring runs here, so the stand-ins are the native modules themselves.
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  hasServicesEnabledAsync: async () => true,
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(async () => ({
    coords: { latitude: 45.576, longitude: -122.116, accuracy: 5 },
    timestamp: Date.now(),
  })),
  startLocationUpdatesAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: async () => true,
  stopLocationUpdatesAsync: jest.fn(),
}));
// Jest has no packaged assets to unpack. Read at once, since a wait in fake time does not wait for the disk.
jest.mock('@/lib/device/roadsAsset', () => ({
  readRoads: async () =>
    Uint8Array.from(jest.requireActual('node:fs').readFileSync('assets/atlas/roads.bin')).buffer,
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({
  async captureRef() {
    const fileSystem = jest.requireActual('expo-file-system');
    const capture = new fileSystem.File(fileSystem.Paths.cache, 'capture.png');
    capture.write('the card');
    return capture.uri;
  },
}));
jest.mock('expo-iap', () => ({
  initConnection: async () => true,
  purchaseUpdatedListener: jest.fn(),
  purchaseErrorListener: jest.fn(),
  getAvailablePurchases: async () => [],
  fetchProducts: async () => [{ id: 'full_version', displayPrice: '$9.99' }],
  requestPurchase: jest.fn(),
  finishTransaction: jest.fn(async () => undefined),
}));

/** In the fake time that the router's test library turns on. */
const PATIENCE = { timeout: 15_000, interval: 200 };

const findButtons = (name: string | RegExp) =>
  screen.findAllByRole('button', { name, disabled: false }, PATIENCE);
const findText = (words: string | RegExp) => screen.findByText(words, {}, PATIENCE);

async function press(name: string | RegExp) {
  const [button] = await findButtons(name);
  await act(async () => fireEvent.press(button!, { nativeEvent: { pageX: 0, pageY: 0 } }));
}

const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';
const openTab = async (name: string) =>
  fireEvent.press(await screen.findByRole(TAB_ROLE, { name }, PATIENCE));

function launch(settings: Parameters<typeof app.settings.update>[0]) {
  app.settings.store.setState(settings);
  renderRouter('./app');
}

function allowLocation(accuracy: 'precise' | 'approximate') {
  const isPrecise = accuracy === 'precise';
  const detail =
    Platform.OS === 'ios'
      ? { ios: { scope: 'whenInUse', accuracy: isPrecise ? 'full' : 'reduced' } }
      : { android: { accuracy: isPrecise ? 'fine' : 'coarse' } };
  const answer = { granted: true, status: 'granted', ...detail } as Location.LocationPermissionResponse;
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue(answer);
  jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue(answer);
}

/** The system calls the background task 20 s later, with a height above the ellipsoid. */
async function walkTo(northM: number, altitude: number) {
  const [, runTask] = jest.mocked(defineTask).mock.calls.find(([name]) => name === HIKE_TASK)!;
  const coords = {
    latitude: 34.2 + northM / METRES_PER_DEGREE,
    longitude: -118.1,
    accuracy: 5,
    altitude,
    altitudeAccuracy: 4,
  };
  await act(() => jest.advanceTimersByTimeAsync(20_000));
  const timestamp = Date.now();
  const delivery = {
    data: { locations: [{ coords, timestamp }] },
    error: null,
    executionInfo: { eventId: '1', taskName: HIKE_TASK },
  };
  await act(async () => void runTask(delivery));
  await waitFor(
    () => expect(app.hikes.recorder.store.getState().recording?.latest?.t).toBe(timestamp),
    PATIENCE,
  );
}

const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
const DIRECTIONS =
  Platform.OS === 'ios'
    ? /^https:\/\/maps\.apple\.com\/\?daddr=(\d+\.\d{6}),(-\d+\.\d{6})&dirflg=d$/
    : /^google\.navigation:q=(\d+\.\d{6}),(-\d+\.\d{6})&mode=d$/;
const MULTNOMAH_FALLS = { lat: 45.576, lon: -122.116 };

/** The link leads to where one parks, which may lie a little off the place. */
async function expectDirections({ lat, lon }: LatLon) {
  await waitFor(() => expect(openUrl.mock.calls).toEqual([[expect.stringMatching(DIRECTIONS)]]), PATIENCE);
  const destination = DIRECTIONS.exec(openUrl.mock.calls[0]![0])!.slice(1).map(Number);
  expect(destination).toEqual([expect.closeTo(lat, 2), expect.closeTo(lon, 2)]);
}

beforeAll(() => app.load());
beforeEach(() => {
  allowLocation('precise');
  openUrl.mockClear();
});
// Each render replaces the fake timers, which would strand whatever the app still has queued.
afterEach(() => act(() => jest.advanceTimersByTimeAsync(3000)));

const UNLOCKED = { safetyAcknowledged: true, isUnlocked: true };

test('a new user goes from the safety notice to Navigate', async () => {
  launch({ safetyAcknowledged: false, isUnlocked: false });
  await press('I understand');
  await press(/^Big Sur Coast/);
  await press('Start Quest');
  await press('Add Bixby Bridge');
  await press('Open the Quest, 1 stop');
  await press(/^Navigate to /);

  await expectDirections({ lat: 36.371, lon: -121.902 });
  await waitFor(() => expect(app.settings.store.getState().freeQuestStartsUsed).toBe(1), PATIENCE);

  await press(/^Stop 1,/);
  await press('Details');
  expect(await screen.findByRole('heading', { name: 'Bixby Bridge' }, PATIENCE)).toBeTruthy();
});

test('Explore leads from an approximate position to Directions', async () => {
  allowLocation('approximate');
  launch(UNLOCKED);
  await openTab('Explore');
  await press('Directions to Multnomah Falls');

  await expectDirections(MULTNOMAH_FALLS);
  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith(
    expect.objectContaining({
      accuracy: Platform.OS === 'android' ? Location.Accuracy.High : Location.Accuracy.Balanced,
      mayShowUserSettingsDialog: false,
    }),
  );
});

test('a hike does not start on an approximate position, and points to the settings', async () => {
  allowLocation('approximate');
  launch(UNLOCKED);
  await openTab('Hike');
  await press('Start');

  expect(await findButtons('Open settings')).toHaveLength(1);
  expect(Location.startLocationUpdatesAsync).not.toHaveBeenCalled();
});

test('a refusal that the system would ask about again is asked again, not sent to the settings', async () => {
  const refusal = {
    granted: false,
    status: 'denied',
    canAskAgain: true,
  } as Location.LocationPermissionResponse;
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue(refusal);
  const ask = jest.mocked(Location.requestForegroundPermissionsAsync).mockClear().mockResolvedValue(refusal);
  launch(UNLOCKED);
  await openTab('Hike');
  await press('Start');
  await press('Allow location');

  await waitFor(() => expect(ask).toHaveBeenCalledTimes(2), PATIENCE);
});

test('a hike goes from the background task to a card in the share sheet', async () => {
  launch(UNLOCKED);
  await openTab('Hike');
  await press('Start');
  await findButtons('Finish');
  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
    HIKE_TASK,
    expect.objectContaining({ pausesUpdatesAutomatically: false, foregroundService: expect.anything() }),
  );
  for (let step = 0; step <= 2; step++) await walkTo(step * 40, 967 + step * 5);
  await press('Finish');
  await press('Save');
  await press('Create Hike Card');
  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledWith(HIKE_TASK);
  const hike = app.hikes.store.getState().history[0]!;
  expect(hike).toMatchObject({
    distanceM: expect.closeTo(80, 0),
    gainM: expect.closeTo(10, 0),
    lowM: expect.closeTo(1000, -1),
  });

  await press('Share');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled(), PATIENCE);
  const [uri, options] = jest.mocked(shareAsync).mock.calls[0]!;
  expect([uri, options?.mimeType]).toEqual([expect.stringMatching(/^file:.*\.png$/), 'image/png']);
  expect(await new File(uri).text()).toBe('the card');
  void app.hikes.remove(hike.id);
  await waitFor(() => expect(new File(uri).exists).toBe(false), PATIENCE);
});

test('with no free start left, buying from Explore unlocks it and finishes the purchase', async () => {
  const purchase = { productId: 'full_version', purchaseState: 'purchased' } as Iap.Purchase;
  jest.mocked(Iap.requestPurchase).mockImplementation(async () => {
    jest.mocked(Iap.purchaseUpdatedListener).mock.calls[0]![0](purchase);
    return null;
  });
  launch({ safetyAcknowledged: true, isUnlocked: false, freeQuestStartsUsed: 5 });
  await openTab('Explore');
  await press(/full version|Upgrade/i);
  await press(/^Buy.*\$9\.99/);
  await press('Directions to Multnomah Falls');

  await expectDirections(MULTNOMAH_FALLS);
  await waitFor(
    () => expect(Iap.finishTransaction).toHaveBeenCalledWith({ purchase, isConsumable: false }),
    PATIENCE,
  );
});

test('the Settings tab opens', async () => {
  launch(UNLOCKED);
  await openTab('Settings');
  expect(await findText('Delete all data')).toBeTruthy();
});
