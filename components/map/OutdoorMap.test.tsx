import { act, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';

import { OutdoorMap } from './OutdoorMap';

const mockScreen = { isFocused: true };
jest.mock('expo-router', () => ({ useIsFocused: () => mockScreen.isFocused }));
jest.mock('./LiveMap', () => ({ LiveMap: 'LiveMap' }));
jest.useFakeTimers();

const mapWith = (props) => <OutdoorMap label="Map" fitTo={[]} {...props} />;
const started = () => screen.UNSAFE_queryByType('LiveMap')?.props;
const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

test('a map starts once the rows are there, at the size of its ground, and follows later changes', async () => {
  await renderAsync(mapWith({ waitsForRows: true }));
  await fireEventAsync(screen.getByLabelText('Map'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 400 } },
  });
  await wait(500);
  expect(started()).toBeUndefined();
  await screen.rerenderAsync(mapWith({ waitsForRows: false }));
  await wait(100);
  expect(started()).toMatchObject({ width: 390, height: 400 });
  await screen.rerenderAsync(mapWith({ waitsForRows: true, chosenRoute: 2 }));
  await wait(100);
  expect(started()).toMatchObject({ chosenRoute: 2 });
});

test('it does not wait long for rows, and never starts on a screen that is out of sight', async () => {
  mockScreen.isFocused = false;
  await renderAsync(mapWith({ waitsForRows: true }));
  await wait(5000);
  expect(started()).toBeUndefined();
  mockScreen.isFocused = true;
  await screen.rerenderAsync(mapWith({ waitsForRows: true }));
  await wait(1000);
  expect(started()).toMatchObject({ label: 'Map' });
});
