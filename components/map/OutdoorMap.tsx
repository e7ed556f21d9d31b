import { useMemo, useState } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/components/ui';
import { toLatLon, wrapLon, type LatLon } from '@/lib/geo/point';

import { BaseMapCredit } from './BaseMapCredit';
import { fitCamera, type CameraView } from './camera';
import { BASE_COLORS } from './layers';
import { MapCanvas } from './MapCanvas';
import { pinsOf } from './pins';
import { reportPress } from './press';
import type { OutdoorMapProps } from './types';
import { useBaseMap } from './useBaseMap';
import { useSources } from './useSources';

const MOVE_MS = 520;
/** A tray that covers more than this leaves no map worth fitting to. */
const MAX_COVERED_SHARE = 0.65;

// A map that has been dragged around the world reports longitudes past 180.
const wrapped = ({ lat, lon }: LatLon) => ({ lat, lon: wrapLon(lon) });

/** Fills its parent. */
export function OutdoorMap(props: OutdoorMapProps) {
  const { label, fitTo, bottomInset = 0, onLongPress, onUserPan } = props;
  const { scheme } = useTheme();
  const { top: topInset } = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();

  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const covered = Math.min(bottomInset, height * MAX_COVERED_SHARE);
  const view = useMemo(
    () => (width > 0 ? fitCamera(fitTo, { width, height, topInset, bottomInset: covered }) : null),
    [fitTo, width, height, topInset, covered],
  );

  const [settledView, setSettledView] = useState<CameraView>();
  const baseMap = useBaseMap(settledView ?? view, width, height);
  const sources = useSources(props, baseMap !== null);

  function settle(settled: CameraView, isByUser: boolean) {
    setSettledView(settled);
    if (isByUser) onUserPan?.(wrapped(toLatLon(settled.center)));
  }

  function measure({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A screen that another one covers measures nothing on the web.
    if (layout.width > 0 && layout.height > 0) setSize(layout);
  }

  return (
    <View
      role="group"
      aria-label={label}
      onLayout={measure}
      style={[styles.map, { backgroundColor: BASE_COLORS[scheme].blank }]}
    >
      {view && (
        <MapCanvas
          scheme={scheme}
          tileUrl={baseMap?.tileUrl}
          sources={sources}
          pins={pinsOf(props)}
          view={view}
          moveMs={isMotionReduced ? 0 : MOVE_MS}
          onPress={(hits, at) => reportPress(hits, at, props)}
          onLongPress={(at) => onLongPress?.(wrapped(at))}
          onSettle={settle}
        />
      )}
      {baseMap && <BaseMapCredit copyright={baseMap.copyright} bottom={bottomInset} />}
    </View>
  );
}

const styles = StyleSheet.create({ map: { flex: 1, overflow: 'hidden' } });
