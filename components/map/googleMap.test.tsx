import { act, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import type { Position } from '@/lib/geo/point';

import { LiveMap } from './LiveMap';

const mockAsk = jest.fn();
jest.mock('expo-router', () => ({ useIsFocused: () => true }));
jest.mock('./tileSettings', () => ({ TILE_KEY: 'key', TILE_HEADERS: {} }));
jest.mock('@/lib/tiles/googleTiles', () => ({
  GOOGLE_TILES_URL: 'https://tiles.example',
  createGoogleTiles: () => ({ latest: () => null, baseMapFor: (view: unknown) => mockAsk(view) }),
}));

const BASE_MAP = { tileUrl: 'https://tiles.example/{z}/{x}/{y}', copyright: 'Map data ©2027' };
const easeTo = jest.fn();
const listeners = new Set<(state: AppStateStatus) => void>();

const hikeAt = (position: Position) => (
  <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
    <LiveMap width={390} height={400} label="Map" track={[[position]]} fitTo={[position]} />
  </SafeAreaInsetsContext>
);
const nativeMap = () => screen.UNSAFE_getByProps({ androidView: 'texture' });
const baseSources = () => Object.keys(JSON.parse(nativeMap().props.mapStyle).sources);
const wait = () => act(() => jest.advanceTimersByTimeAsync(1000));
const turnApp = (state: AppStateStatus) =>
  act(async () => {
    AppState.currentState = state;
    listeners.forEach((listener) => listener(state));
  });

test('in the background a hike asks Google nothing and moves no camera, and catches up in front', async () => {
  jest.useFakeTimers();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  mockAsk.mockResolvedValue({ baseMap: BASE_MAP });
  await renderAsync(hikeAt([-120.1, 44.1]), { createNodeMock: () => ({ easeTo }) });
  await wait();
  await fireEventAsync(nativeMap(), 'didFinishLoadingStyle');
  expect(baseSources()).toEqual(['google']);
  expect(screen.getByText(BASE_MAP.copyright)).toBeTruthy();

  await turnApp('background');
  easeTo.mockClear();
  await screen.rerenderAsync(hikeAt([-120.1, 44.4]));
  await wait();
  expect([mockAsk.mock.calls.length, easeTo.mock.calls.length]).toEqual([1, 0]);

  await turnApp('active');
  await wait();
  expect(mockAsk.mock.calls.map(([{ bounds }]) => bounds)).toEqual([
    [-120.25, 44, -120, 44.25],
    [-120.25, 44.25, -120, 44.5],
  ]);
  expect(easeTo.mock.lastCall[0].center[1]).toBeCloseTo(44.4);
});
