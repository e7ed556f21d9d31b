import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTokens } from '@/components/ui';
import { toLatLon, toPosition, wrapLon, type Bounds, type LatLon } from '@/lib/geo/point';

import { BaseMapCredit } from './BaseMapCredit';
import { metresPerPoint, visibleBounds, type CameraView } from './camera';
import { BASE_COLORS } from './layers';
import { MapCanvas } from './MapCanvas';
import { LAST_MERGING_ZOOM, MARK_SPACING, mergePlaces, nearestWithin, type Mark } from './marks';
import { pinsOf } from './pins';
import { ringOutline } from './ring';
import type { OutdoorMapProps } from './types';
import { useBaseMap } from './useBaseMap';
import { useCamera } from './useCamera';
import { useSources } from './useSources';

const MOVE_MS = 520;
const UNMERGED_ZOOM = LAST_MERGING_ZOOM + 1;

// A map that has been dragged around the world reports longitudes past 180.
const wrapped = ({ lat, lon }: LatLon) => ({ lat, lon: wrapLon(lon) });

function discsWithin(marks: readonly Mark[], [west, south, east, north]: Bounds): Mark[] {
  const spans = (lon: number) => (west < east ? lon > west && lon < east : lon > west || lon < east);
  return marks.filter(
    ({ lat, lon, places }) => places.length > 1 && lat > south && lat < north && spans(lon),
  );
}

/** Fills its parent. */
export function OutdoorMap(props: OutdoorMapProps) {
  const { label, places, selectedPlaceId, start, destination, stops, fitTo, bottomInset = 0 } = props;
  const { onPressPlace, onPressGround, onLongPress, onUserPan } = props;
  const { scheme, size } = useTokens();
  const { top: topInset } = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();

  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const fitted = useMemo(() => ('radiusM' in fitTo ? ringOutline(fitTo) : fitTo), [fitTo]);
  const camera = useCamera(fitted, { width, height, topInset, bottomInset });
  const { view, current } = camera;
  // In half steps, so that a pan or a slight zoom merges nothing anew.
  const mergingZoom =
    current && onPressPlace ? Math.min(Math.floor(current.zoom * 2) / 2, UNMERGED_ZOOM) : null;
  const marks = useMemo(
    () =>
      places && mergingZoom !== null
        ? mergePlaces(
            places,
            mergingZoom,
            [start, destination, ...(stops ?? [])].filter((pin) => pin !== undefined),
          )
        : undefined,
    [places, mergingZoom, start, destination, stops],
  );
  const discs = useMemo(
    () =>
      marks && current
        ? discsWithin(marks, visibleBounds(current, width + MARK_SPACING, height + MARK_SPACING))
        : [],
    [marks, current, width, height],
  );
  const selected = selectedPlaceId ? places?.find(({ id }) => id === selectedPlaceId) : undefined;
  const baseMap = useBaseMap(current, width, height);
  const sources = useSources(props, marks, baseMap !== null);

  function press(at: LatLon) {
    if (!current) return;
    const reachM = (size.target / 2) * metresPerPoint(at.lat, current.zoom);
    // The selected pin lies over the marks, and may stand for a place inside a disc.
    const targets = [...(selected ? [{ ...selected, places: [selected] }] : []), ...(marks ?? [])];
    const mark = nearestWithin(targets, at, reachM);
    if (!mark) onPressGround?.(at, reachM);
    else if (mark.places.length === 1) onPressPlace?.(mark.places[0]!.id);
    else camera.zoomTo(mark.places.map(toPosition), [current.zoom + 1, UNMERGED_ZOOM]);
  }

  function settle(settled: CameraView, isByUser: boolean) {
    camera.settle(settled, isByUser);
    if (isByUser) onUserPan?.(wrapped(toLatLon(settled.center)));
  }

  return (
    <View
      role="group"
      aria-label={label}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      style={[styles.map, { backgroundColor: BASE_COLORS[scheme].blank }]}
    >
      {view && (
        <MapCanvas
          // After a change of style, Android's renderer puts the layers back in no fixed order.
          key={scheme}
          scheme={scheme}
          tileUrl={baseMap?.tileUrl}
          sources={sources}
          pins={pinsOf(props, selected, discs)}
          view={view}
          moveMs={isMotionReduced ? 0 : MOVE_MS}
          onPress={(at) => press(wrapped(at))}
          onLongPress={(at) => onLongPress?.(wrapped(at))}
          onSettle={settle}
        />
      )}
      {baseMap && <BaseMapCredit copyright={baseMap.copyright} bottom={bottomInset} />}
    </View>
  );
}

const styles = StyleSheet.create({ map: { flex: 1, overflow: 'hidden' } });
