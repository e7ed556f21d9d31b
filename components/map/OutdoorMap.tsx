import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { AfterPaint, themedStyles } from '@/components/ui';
import { MAP_COLORS } from '@/lib/theme/mapColors';

import { LiveMap } from './LiveMap';
import type { OutdoorMapProps } from './types';
import { useIsOnScreen } from './useIsOnScreen';

const WAIT_MS = { forRows: 1000, forScreen: 50 };

/** Fills its parent. A map costs more than all else on a screen, so it starts last and follows a tap by a frame. */
export function OutdoorMap({ waitsForRows = false, ...props }: OutdoorMapProps & { waitsForRows?: boolean }) {
  const styles = useStyles();
  const isOnScreen = useIsOnScreen();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const [isStarted, setIsStarted] = useState(false);
  useEffect(() => {
    if (isStarted || !isOnScreen) return;
    const timer = setTimeout(() => setIsStarted(true), waitsForRows ? WAIT_MS.forRows : WAIT_MS.forScreen);
    return () => clearTimeout(timer);
  }, [isStarted, isOnScreen, waitsForRows]);

  return (
    <View
      role="group"
      aria-label={props.label}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      style={styles.ground}
    >
      {isStarted && (
        <AfterPaint>
          <LiveMap {...props} width={width} height={height} />
        </AfterPaint>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ scheme }) => ({
  ground: { flex: 1, overflow: 'hidden', backgroundColor: MAP_COLORS[scheme].land },
}));
