import { fireEvent, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { OutdoorMap } from './OutdoorMap';
import type { MapPlace, OutdoorMapProps } from './types';

const PLACES: MapPlace[] = [-121, -120.999, -119].map((lon) => ({
  id: String(lon),
  lat: 44,
  lon,
  category: 'lake',
}));
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

async function drawMap(handlers: Partial<OutdoorMapProps>) {
  await renderAsync(
    <SafeAreaInsetsContext value={NO_INSETS}>
      <OutdoorMap
        label="Map"
        places={PLACES}
        fitTo={[
          [-121, 44],
          [-119, 44],
        ]}
        {...handlers}
      />
    </SafeAreaInsetsContext>,
  );
  await fireEventAsync(screen.getByLabelText('Map'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 400 } },
  });
  return screen.UNSAFE_getByProps({ androidView: 'texture' });
}

test('a tap on the selected pin reaches its place, and a tap on a disc parts it', async () => {
  const onPressPlace = jest.fn();
  const map = await drawMap({ onPressPlace, selectedPlaceId: '-119' });
  fireEvent.press(screen.UNSAFE_getByProps({ id: 'place--119' }), { nativeEvent: { lngLat: [-119, 44] } });
  const count = () => screen.queryByText('2', { includeHiddenElements: true });
  expect(count()).not.toBeNull();
  fireEvent.press(map, { nativeEvent: { lngLat: [-121, 44] } });
  expect([count(), onPressPlace.mock.calls]).toEqual([null, [['-119']]]);
});

test("only the user's own move counts as a pan", async () => {
  const onUserPan = jest.fn();
  const map = await drawMap({ onUserPan });
  const byApp = { animated: true, userInteraction: Platform.OS === 'android' };
  const byUser = { animated: Platform.OS === 'ios', userInteraction: true };
  fireEvent(map, 'regionDidChange', { nativeEvent: { center: [-120, 44], zoom: 7, ...byApp } });
  fireEvent(map, 'regionDidChange', { nativeEvent: { center: [-181, 44], zoom: 7, ...byUser } });
  expect(onUserPan.mock.calls).toEqual([[{ lat: 44, lon: 179 }]]);
});
