import * as Location from 'expo-location';
import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { Linking, Platform } from 'react-native';

import { app } from '@/lib/app/wiring';
import { HIKE_TASK } from '@/lib/device/tracker';

jest.mock('expo-location', () => {
  const granted = async () => ({ granted: true, status: 'granted' });
  const coords = { latitude: 45.576, longitude: -122.116, accuracy: 5 };
  return {
    ...jest.requireActual('expo-location'),
    hasServicesEnabledAsync: async () => true,
    getForegroundPermissionsAsync: granted,
    requestForegroundPermissionsAsync: granted,
    getCurrentPositionAsync: async () => ({ coords, timestamp: Date.now() }),
    startLocationUpdatesAsync: jest.fn(),
    hasStartedLocationUpdatesAsync: async () => true,
    stopLocationUpdatesAsync: jest.fn(),
  };
});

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

beforeAll(() => app.load());
// Each render replaces the fake timers, which would strand whatever the app still has queued.
afterEach(() => act(() => jest.advanceTimersByTimeAsync(3000)));

const UNLOCKED = { safetyAcknowledged: true, isUnlocked: true };

test('a new user goes from the safety notice to Navigate', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  launch({ safetyAcknowledged: false, isUnlocked: false });
  await press('I understand');
  await press(/^Portland.*Cannon Beach$/);
  await press('Find routes');
  await press('Start Quest');
  await press(/^Add /);
  await press('Open the Quest, 1 stop');
  await press(/^Navigate to /);

  const mapsApp = Platform.OS === 'ios' ? /maps\.apple\.com/ : /google/;
  await waitFor(() => expect(openUrl).toHaveBeenCalledWith(expect.stringMatching(mapsApp)), PATIENCE);
  await waitFor(() => expect(app.settings.store.getState().freeQuestStartsUsed).toBe(1), PATIENCE);

  await press(/^Stop 1,/);
  const name = app.quests.store.getState().all[0]!.stops[0]!.place.name;
  expect(await screen.findByRole('heading', { name }, PATIENCE)).toBeTruthy();
});

test('the Explore tab lists places around the phone', async () => {
  launch(UNLOCKED);
  await openTab('Explore');
  expect(await findButtons('Directions to Multnomah Falls')).toHaveLength(1);
});

test('the Hike tab starts the background task, and saving stops it', async () => {
  launch(UNLOCKED);
  await openTab('Hike');
  await press('Start');
  await press('Finish');
  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(HIKE_TASK, expect.anything());
  await press('Save');
  expect(await findText('Hike Summary')).toBeTruthy();
  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledWith(HIKE_TASK);
});

test('the Settings tab opens', async () => {
  launch(UNLOCKED);
  await openTab('Settings');
  expect(await findText('Delete all data')).toBeTruthy();
});
