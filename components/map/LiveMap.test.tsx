import { fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import type { Feature, LineString } from 'geojson';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { distanceM, toLatLon, type Position } from '@/lib/geo/point';

import { boundsInView, type CameraView } from './camera';
import { LiveMap } from './LiveMap';
import { SOURCE_IDS } from './style/mapStyle';
import type { MapPlace, OutdoorMapProps } from './types';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));

const lake = (name: string, lon: number, score: number) =>
  ({ id: name, name, lat: 44, lon, score, category: 'lake' }) satisfies MapPlace;
const [POND, GREAT, FAR] = [lake('Pond', -120.99, 1), lake('Great', -121, 9), lake('Far', -119, 5)];
const ROUTE: Position[] = [
  [-121, 44],
  [-119, 44],
];
const SIZE = { width: 390, height: 844 };
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

const featuresOf = (id: string): Feature[] => screen.UNSAFE_getByProps({ id }).props.data.features;
const firstView = (): CameraView =>
  screen.UNSAFE_root.find(({ props }) => 'initialViewState' in props).props.initialViewState;

const PLACES = [POND, GREAT, FAR];
const mapWith = (props: Partial<OutdoorMapProps & typeof SIZE>) => (
  <SafeAreaInsetsContext value={NO_INSETS}>
    <LiveMap {...SIZE} label="Map" places={PLACES} fitTo={ROUTE} {...props} />
  </SafeAreaInsetsContext>
);

async function drawMap(props: Partial<OutdoorMapProps>, underFinger: Record<string, () => Feature[]> = {}) {
  const queryRenderedFeatures = async (_: unknown, { layers }: { layers: string[] }) =>
    layers.flatMap((layer) => underFinger[layer]?.() ?? []);
  await renderAsync(mapWith({ ...props, height: 0 }), { createNodeMock: () => ({ queryRenderedFeatures }) });
  await screen.rerenderAsync(mapWith(props));
  const map = screen.UNSAFE_getByProps({ androidView: 'texture' });
  return (event: string, nativeEvent: object) => fireEventAsync(map, event, { nativeEvent });
}

test('places are ranked by score, and a stop carries its number', async () => {
  await drawMap({ stops: [FAR] });
  expect(featuresOf('places').map(({ properties }) => [properties?.name, properties?.rank])).toEqual([
    ['Great', 0],
    ['Far', 1],
    ['Pond', 2],
  ]);
  expect(featuresOf('pins')[0]?.properties).toMatchObject({ kind: 'stop', name: 'Far', mark: '1' });
});

test.each<[string, Partial<OutdoorMapProps>, string[]]>([
  ['a new stop', { stops: [FAR] }, ['pins']],
  ['a selection', { selectedPlaceId: 'Far' }, ['pins']],
  ['a filter', { places: [FAR] }, ['places']],
])('%s sends the renderer only what it changes', async (_, change, sent) => {
  const routes = [ROUTE];
  const dataOf = (id: string) => screen.UNSAFE_getByProps({ id }).props.data;
  await drawMap({ routes });
  const before = SOURCE_IDS.map(dataOf);
  await screen.rerenderAsync(mapWith({ routes, ...change }));
  expect(SOURCE_IDS.filter((id, index) => dataOf(id) !== before[index])).toEqual(sent);
});

const AT_MULTNOMAH: Position[] = [
  [-122.116, 45.576],
  [-122.11, 45.57],
];

test("a hike's map shows the guide's places, and squares as wide as the scale bar", async () => {
  await drawMap({ places: [], track: [AT_MULTNOMAH], fitTo: AT_MULTNOMAH });
  expect(featuresOf('sights').map(({ properties }) => properties?.name)).toContain('Multnomah Falls');
  expect(screen.getByText('500 ft', { includeHiddenElements: true })).toBeTruthy();
  const [first, second] = featuresOf('grid').map(({ geometry }) => (geometry as LineString).coordinates[0]);
  expect(distanceM(toLatLon(first as Position), toLatLon(second as Position))).toBeCloseTo(152.4);
});

test('a map with a list of places draws no others', async () => {
  await drawMap({ fitTo: AT_MULTNOMAH, onPressPlace: jest.fn() });
  expect(featuresOf('sights')).toEqual([]);
});

test('a destination away from the road is joined to it', async () => {
  await drawMap({
    routes: [ROUTE],
    start: { label: 'A', lat: 44, lon: -121 },
    destination: { label: 'B', lat: 44.1, lon: -119 },
  });
  expect(featuresOf('gaps').map(({ geometry }) => (geometry as LineString).coordinates)).toEqual([
    [
      [-119, 44.1],
      [-119, 44],
    ],
  ]);
});

test('the far end of a round trip is not joined to its start', async () => {
  await drawMap({
    routes: [[...ROUTE, ROUTE[0]!]],
    start: { label: 'A', lat: 44, lon: -121 },
    destination: { label: 'B', lat: 44, lon: -119 },
  });
  expect(featuresOf('gaps')).toEqual([]);
});

test('a tap on an icon reaches its place, not the nearer dot that it covers', async () => {
  const onPressPlace = jest.fn();
  const send = await drawMap(
    { onPressPlace },
    { 'places-foot': () => featuresOf('places').slice(0, 1), dots: () => featuresOf('places') },
  );
  await send('press', { lngLat: [POND.lon, 44], point: [50, 400] });
  await send('press', { lngLat: [FAR.lon, 44], point: [340, 400] });
  expect(onPressPlace.mock.calls).toEqual([['Great'], ['Far']]);
});

test('a tap on a stop reaches the stop alone', async () => {
  const [onPressStop, onPressPlace] = [jest.fn(), jest.fn()];
  const send = await drawMap(
    { stops: [FAR], onPressStop, onPressPlace },
    { stops: () => featuresOf('pins') },
  );
  await send('press', { lngLat: [FAR.lon, 44], point: [340, 400] });
  expect([onPressStop.mock.calls, onPressPlace.mock.calls]).toEqual([[['Far']], []]);
});

const BY_APP = { animated: true, userInteraction: Platform.OS === 'android' };
const BY_USER = { animated: Platform.OS === 'ios', userInteraction: true };

test("only the user's own move counts as a pan", async () => {
  const onUserPan = jest.fn();
  const send = await drawMap({ onUserPan, topInset: 0 });
  await send('regionDidChange', { center: [-120, 44], zoom: 7, ...BY_APP });
  await send('regionDidChange', { center: [-181, 44], zoom: 7, ...BY_USER });
  expect(onUserPan.mock.calls).toEqual([[{ lat: expect.closeTo(44, 6), lon: expect.closeTo(179, 6) }]]);
});

test("a zoom by double tap, which Android reports as an animation, is the user's own move", async () => {
  const onUserPan = jest.fn();
  const send = await drawMap({ onUserPan });
  await send('touchStart', {});
  await send('regionDidChange', {
    center: [-120, 44],
    zoom: 8,
    animated: true,
    userInteraction: Platform.OS === 'ios',
  });
  expect(onUserPan).toHaveBeenCalledTimes(1);
});

test('a pan reports the middle of the map above the tray', async () => {
  const onUserPan = jest.fn();
  const ring = { centre: { lat: 44, lon: -120 }, radiusM: 24_000 };
  const send = await drawMap({ onUserPan, ring, fitTo: ring, topInset: 64, bottomInset: 490 });
  await send('regionDidChange', { ...firstView(), ...BY_USER });
  expect(firstView().center[1]).toBeLessThan(43.7);
  expect(onUserPan.mock.calls).toEqual([[{ lat: expect.closeTo(44), lon: expect.closeTo(-120) }]]);
});

test("a state's outline keeps its stretch of the route in view", async () => {
  await drawMap({
    routes: [
      [
        [-121, 44],
        [-114, 44],
      ],
    ],
    outlinedState: 'Idaho',
    fitTo: [[-115, 44.3]],
  });
  const [west, south, east] = boundsInView(firstView(), {
    ...SIZE,
    topInset: 0,
    bottomInset: 0,
    leftInset: 0,
  });
  expect([west > -118, west < -116.9, south < 44, east > -114]).toEqual([true, true, true, true]);
});
