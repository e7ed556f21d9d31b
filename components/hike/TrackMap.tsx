import { useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { OutdoorMap } from '@/components/map/OutdoorMap';
import { themedStyles } from '@/components/ui';
import type { TrackStats } from '@/lib/hike/trackStats';

const LINE_POINTS = 1500;

/** A finished hike's track, low enough that its figures show beneath it on a small phone. */
export function TrackMap({ stats }: { stats: TrackStats }) {
  const styles = useStyles();
  const height = Math.round(useWindowDimensions().height * 0.28);
  const layers = useMemo(() => {
    const track = stats.lines(LINE_POINTS);
    return { track, fitTo: track.flat() };
  }, [stats]);
  if (layers.track.length === 0) return null;
  return (
    <View style={[styles.frame, { height }]}>
      <OutdoorMap label="Map of the hike" topInset={0} {...layers} />
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius }) => ({
  frame: { borderRadius: radius.card, borderWidth: 1, borderColor: colors.rule, overflow: 'hidden' },
}));
