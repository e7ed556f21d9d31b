import BottomSheet from '@gorhom/bottom-sheet';
import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import {
  createContext,
  use,
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useReducer,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { Platform, Pressable, useWindowDimensions, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BarText, SIDE_PANEL, themedStyles, useHasSidePanel } from '@/components/ui';
import { haptics } from '@/lib/device/haptics';

import { ROOM_FOR_MAP_CONTROLS, SNAP_POINTS, trayHeights, type SnapPoint } from './snapPoints';
import { TrayHandle } from './TrayHandle';

const FIRST_INDEX = SNAP_POINTS.indexOf('mid');
const SPRING = { damping: 24, stiffness: 240, mass: 0.8 };
const NO_OFFSET = { top: 0, right: 0, bottom: 0, left: 0 };
// A browser scrolls a `hidden` box to reveal what has focus, which would shift the whole tray.
const CLIP = (Platform.OS === 'web' ? 'clip' : 'hidden') as ViewStyle['overflow'];

export interface MapTrayHandle {
  moveTo(snapPoint: SnapPoint): void;
}

interface MapTrayProps {
  /** Stays put under the grip, and drags the tray. It has the tray's side margins. */
  header: ReactNode;
  /** A plain ScrollView or FlashList. It is given the visible height, so it scrolls at every snap point. */
  children: ReactNode;
  /** The height to open at, where a share of the screen would not suit the content. */
  midHeight?: number;
  /** The height that the tray rests at: the map's `bottomInset`. */
  onHeightChange?: (height: number) => void;
  ref?: Ref<MapTrayHandle>;
}

// The sheet is costly to draw again, so what it holds goes round it.
const SheetContent = createContext<ReactNode>(null);
const Content = () => use(SheetContent);

/** Rises over the bottom of its parent, or stands at its side in a wide window. */
export function MapTray(props: MapTrayProps) {
  return useHasSidePanel() ? <SidePanel {...props} /> : <Sheet {...props} />;
}

function SidePanel({ header, children, onHeightChange }: MapTrayProps) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    onHeightChange?.(0);
  }, [onHeightChange]);
  return (
    <View style={[styles.panel, { top: top + ROOM_FOR_MAP_CONTROLS }]}>
      <View style={styles.header}>
        <BarText>{header}</BarText>
      </View>
      <View style={styles.body}>{children}</View>
    </View>
  );
}

function Sheet({ header, children, midHeight, onHeightChange, ref }: MapTrayProps) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const window = useWindowDimensions();
  const sheet = useRef<BottomSheet>(null);
  // The parent is measured a few frames late, and the tray is drawn at once.
  const [parentHeight, setParentHeight] = useState(window.height - (use(BottomTabBarHeightContext) ?? 0));
  const parentLayout = useSharedValue({ height: parentHeight, offset: NO_OFFSET });
  const [snapIndex, setSnapIndex] = useState(FIRST_INDEX);
  const heights = useMemo(() => trayHeights(parentHeight, top, midHeight), [parentHeight, top, midHeight]);
  const height = heights[snapIndex] ?? 0;
  const sheetTop = useSharedValue(parentHeight - height);
  const visiblePart = useAnimatedStyle(() => ({
    height: Math.max(parentHeight - sheetTop.get(), heights[0]),
  }));

  useEffect(() => {
    onHeightChange?.(height);
  }, [height, onHeightChange]);
  const [, redraw] = useReducer(() => true, false);
  useLayoutEffect(() => {
    // Left alone, the sheet would spring up from below the window.
    sheet.current?.snapToIndex(FIRST_INDEX, { duration: 0 });
    // Its styles follow once its effects have run, and drawing again runs them before the first frame.
    redraw();
  }, []);
  useImperativeHandle(ref, () => ({
    moveTo: (snapPoint) => sheet.current?.snapToIndex(SNAP_POINTS.indexOf(snapPoint)),
  }));

  function settleAt(index: number) {
    if (index < 0 || index === snapIndex) return;
    haptics.tick();
    setSnapIndex(index);
  }

  const nextIndex = (snapIndex + 1) % SNAP_POINTS.length;
  const content = (
    <>
      <TrayHandle>
        <Pressable
          role="button"
          aria-label={nextIndex === 0 ? 'Show more of the map' : 'Show more of the list'}
          onPress={() => sheet.current?.snapToIndex(nextIndex)}
          style={styles.gripTarget}
        >
          {({ pressed }) => <View style={[styles.grip, pressed && styles.gripPressed]} />}
        </Pressable>
        <View style={[styles.column, styles.header]}>
          <BarText>{header}</BarText>
        </View>
      </TrayHandle>
      <View style={[styles.column, styles.body]}>{children}</View>
    </>
  );

  return (
    <View style={styles.parent} onLayout={({ nativeEvent: { layout } }) => setParentHeight(layout.height)}>
      <SheetContent value={content}>
        <BottomSheet
          ref={sheet}
          index={FIRST_INDEX}
          snapPoints={heights}
          animatedPosition={sheetTop}
          animationConfigs={SPRING}
          animateOnMount={false}
          containerLayoutState={parentLayout}
          // Leaves the clipping to the parent.
          detached
          enableOverDrag={false}
          enableDynamicSizing={false}
          enableContentPanningGesture={false}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          handleComponent={null}
          backgroundComponent={null}
          style={styles.sheet}
          onChange={settleAt}
        >
          <Animated.View style={visiblePart}>
            <Content />
          </Animated.View>
        </BottomSheet>
      </SheetContent>
    </View>
  );
}

const useStyles = themedStyles(({ colors, space, radius, size, shadow }) => ({
  parent: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    overflow: CLIP,
    pointerEvents: 'box-none',
  },
  sheet: {
    backgroundColor: colors.cardLifted,
    borderTopLeftRadius: radius.tray,
    borderTopRightRadius: radius.tray,
    // The hairline parts the tray from a dark map, where no shadow shows.
    boxShadow: `0 -1px 0 ${colors.rule}, ${shadow.tabs}`,
  },
  panel: {
    ...SIDE_PANEL,
    position: 'absolute',
    bottom: 0,
    overflow: CLIP,
    paddingTop: space.lg,
    backgroundColor: colors.cardLifted,
    borderTopLeftRadius: radius.bar,
    borderTopRightRadius: radius.bar,
    boxShadow: `0 0 0 1px ${colors.rule}, ${shadow.bar}`,
  },
  body: { flex: 1 },
  // Reaches above the tray's edge, to be a full target without taking room from the list.
  gripTarget: {
    height: size.target,
    marginTop: space.lg - size.target,
    paddingTop: size.target - space.lg,
    alignItems: 'center',
    justifyContent: 'center',
  },
  grip: { width: 42, height: 4, borderRadius: radius.pill, backgroundColor: colors.ruleBold },
  gripPressed: { backgroundColor: colors.inkSoft },
  column: { width: '100%', maxWidth: size.content, alignSelf: 'center' },
  header: { paddingHorizontal: space.tray, paddingBottom: space.xs, gap: space.sm },
}));
