import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIDE_PANEL, useHasSidePanel, useHeld, useTokens } from '@/components/ui';
import { wrapLon, type LatLon } from '@/lib/geo/point';
import { metresPerPoint } from '@/lib/tiles/mercator';

import { visibleCentre, type CameraView, type Frame } from './camera';
import type { FindDrawn } from './canvas';
import { MapCanvas } from './MapCanvas';
import { MapFooter } from './MapFooter';
import { pressedPin } from './pressedPin';
import { DOT_LAYERS, ICON_LAYERS } from './style/pinLayers';
import { TILE_KEY } from './tileSettings';
import type { OutdoorMapProps } from './types';
import { useCamera } from './useCamera';
import { useCloseUp } from './useCloseUp';
import { useGoogleMap } from './useGoogleMap';
import { useIsOnScreen } from './useIsOnScreen';
import { useOutlinedState } from './useOutlinedState';
import { useSources } from './useSources';

const MOVE_MS = 520;
/** The bundled map has no streets, so it shows a single place among its highways and towns. */
const CLOSEST_FIT = { streets: 14, highways: 9.5 };

// A map that has been dragged around the world reports longitudes past 180.
const wrapped = ({ lat, lon }: LatLon) => ({ lat, lon: wrapLon(lon) });

/** The renderer with its camera, sources and taps. */
export function LiveMap({ width, height, ...props }: OutdoorMapProps & Pick<Frame, 'width' | 'height'>) {
  const { stops, track, topInset, hasTopBar, bottomInset } = props;
  const { onPressPlace, onPressStop, onPressGround, onLongPress, onUserPan } = props;
  const { scheme, size, space } = useTokens();
  const { top: statusBar } = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const hasSidePanel = useHasSidePanel() && bottomInset !== undefined;

  const frame: Frame = {
    width,
    height,
    topInset: topInset ?? statusBar + space.md + size.target,
    middleTopInset: hasTopBar ? undefined : (topInset ?? statusBar + space.lg),
    cornerButtons: props.cornerButtons,
    bottomInset: bottomInset ?? 0,
    leftInset: hasSidePanel ? SIDE_PANEL.left + SIDE_PANEL.width : 0,
  };
  const state = useOutlinedState(props);
  const camera = useCamera(state.target, frame, CLOSEST_FIT[TILE_KEY || track ? 'streets' : 'highways']);
  const { view, current } = camera;
  const isOnScreen = useIsOnScreen();
  // A camera that followed a hike while out of sight would go on fetching tiles.
  const shownView = useHeld(view, !isOnScreen);
  const google = useGoogleMap(isOnScreen ? current : null, frame);
  const sources = {
    ...useSources(props, state.outline, current?.zoom ?? 0),
    ...useCloseUp(props, google ? null : current, frame),
  };

  async function press(at: LatLon, findDrawn: FindDrawn) {
    if (!current) return;
    const reach = size.target / 2;
    const scale = metresPerPoint(at.lat, current.zoom);
    const [icons, dots] = await Promise.all([
      findDrawn(ICON_LAYERS, reach / 2),
      findDrawn(DOT_LAYERS, reach),
    ]);
    const id = pressedPin(icons, dots, at, scale);
    const onPressPin = (stops?.some((stop) => stop.id === id) && onPressStop) || onPressPlace;
    if (id !== undefined && onPressPin) onPressPin(id);
    else onPressGround?.(at, reach * scale);
  }

  function settle(settled: CameraView, isByUser: boolean) {
    camera.settle(settled, isByUser);
    if (isByUser) onUserPan?.(visibleCentre(settled, frame));
  }

  if (!shownView || !current) return null;
  return (
    <>
      <MapCanvas
        // A change of style drops the sources that were added to it.
        key={`${scheme} ${google?.tileUrl}`}
        scheme={scheme}
        tileUrl={google?.tileUrl}
        sources={sources}
        firstView={current}
        view={shownView}
        moveMs={isMotionReduced ? 0 : MOVE_MS}
        onPress={(at, findDrawn) => void press(wrapped(at), findDrawn)}
        onLongPress={(at) => onLongPress?.(wrapped(at))}
        onSettle={settle}
      />
      <MapFooter view={current} frame={frame} copyright={google?.copyright} />
    </>
  );
}
