require('react-native-gesture-handler/jestSetup');

// Native modules that have no implementation under Jest.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@maplibre/maplibre-react-native', () => ({
  Map: 'Map',
  Camera: 'Camera',
  GeoJSONSource: 'GeoJSONSource',
  RasterSource: 'RasterSource',
  Images: 'Images',
  Layer: 'Layer',
  Marker: 'Marker',
}));
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
  useBottomSheetScrollableCreator: () => undefined,
}));

// expo-router's test library forces Reanimated's incomplete mock, which breaks the tray and the stop list.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
