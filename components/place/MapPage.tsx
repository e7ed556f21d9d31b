import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { type AnimatedRef } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MapButton } from '@/components/map/MapButton';
import { ActionBar, goBack, themedStyles, useBarClearance, useHasSidePanel } from '@/components/ui';
import type { Credited } from '@/lib/places/credits';

const PANEL_WIDTH = 440;

interface MapPageProps {
  map: ReactNode;
  /** Of the strip, with the status bar. By default a quarter of the window. */
  mapHeight?: number;
  /** A map button, across from Back. */
  corner?: ReactNode;
  buttons: ReactNode;
  /** The places and routes on screen, for their credit. */
  shown: readonly Credited[];
  /** Floats just above the buttons. */
  toast?: ReactNode;
  scrollRef?: AnimatedRef<Animated.ScrollView>;
  children: ReactNode;
}

/** A strip of map, a page that scrolls under it, and a bar of buttons. In a wide window the map is beside them. */
export function MapPage({
  map,
  mapHeight,
  corner,
  buttons,
  shown,
  toast,
  scrollRef,
  children,
}: MapPageProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const clearance = useBarClearance();
  const [toastHeight, setToastHeight] = useState(0);
  const isWide = useHasSidePanel();
  const topButtons = (
    <View style={[styles.mapButtons, !isWide && [styles.overMap, { top: insets.top }]]}>
      <MapButton icon="chevron-back" label="Back" onPress={goBack} />
      {corner}
    </View>
  );
  return (
    <View style={[styles.page, isWide && styles.wide]}>
      <View style={[styles.map, isWide ? styles.page : { height: mapHeight ?? insets.top + height * 0.26 }]}>
        {map}
        {!isWide && topButtons}
      </View>
      <View style={isWide ? [styles.panel, { paddingTop: insets.top }] : styles.page}>
        {isWide && topButtons}
        <Animated.ScrollView
          ref={scrollRef}
          contentContainerStyle={[styles.body, { paddingBottom: clearance + toastHeight }]}
        >
          {children}
        </Animated.ScrollView>
        <View
          onLayout={({ nativeEvent }) => setToastHeight(nativeEvent.layout.height)}
          style={[styles.toast, { bottom: clearance - 20 }]}
        >
          {toast}
        </View>
        <ActionBar ground="page" shown={shown}>
          {buttons}
        </ActionBar>
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors, space, size }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  map: { overflow: 'hidden', borderBottomWidth: 1, borderColor: colors.rule },
  wide: { flexDirection: 'row-reverse' },
  panel: { width: PANEL_WIDTH, borderRightWidth: 1, borderColor: colors.rule },
  overMap: { position: 'absolute', left: 0, right: 0 },
  mapButtons: {
    margin: space.md,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  body: { width: '100%', maxWidth: size.content, alignSelf: 'center', gap: space.md, padding: space.lg },
  toast: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
}));
