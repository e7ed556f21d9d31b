require('react-native-gesture-handler/jestSetup');

// Native modules that have no implementation under Jest.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('@maplibre/maplibre-react-native', () => ({
  Map: 'Map',
  Camera: 'Camera',
  GeoJSONSource: 'GeoJSONSource',
}));
jest.mock('./components/map/phoneFiles', () => ({
  preparePhoneFiles: async () => ({ folder: 'file:///cache/map/', archives: [] }),
}));
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
  useBottomSheetGestureHandlers: () => ({
    handlePanGestureHandler: {
      handleOnStart() {},
      handleOnChange() {},
      handleOnEnd() {},
      handleOnFinalize() {},
    },
  }),
}));

// expo-router's test library forces Reanimated's incomplete mock, which breaks the tray and the stop list.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

// Nothing is laid out under Jest, and a list with no size draws no rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const ofHeight = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: ofHeight(500),
    measureFirstChildLayout: ofHeight(500),
    measureItemLayout: ofHeight(100),
  };
});

// React Native's stand-in for a scroll view has no native tag, without which the stop list cannot follow it.
require('react-native').ScrollView.prototype.getScrollableNode = () => 1;
