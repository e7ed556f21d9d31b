import { useWindowDimensions } from 'react-native';

const LEAST_WINDOW_WIDTH = 840;

/** Where a map's tray, and the bar over it, stand in a wide window. */
export const SIDE_PANEL = { left: 12, width: 400 } as const;

export const useHasSidePanel = () => useWindowDimensions().width >= LEAST_WINDOW_WIDTH;
