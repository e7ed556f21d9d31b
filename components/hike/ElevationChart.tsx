import { useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { themedStyles, Type, useTokens, useUnits } from '@/components/ui';
import { formatHeight } from '@/lib/format/units';
import { drawProfile } from '@/lib/hike/drawing';
import type { TrackStats } from '@/lib/hike/trackStats';
import { formatWalked } from '@/lib/hike/wording';

const WIDTH = 320;
const HEIGHT = 130;

export function ElevationChart({ stats }: { stats: TrackStats }) {
  const styles = useStyles();
  const { colors } = useTokens();
  const units = useUnits();
  const drawing = useMemo(() => drawProfile(stats.profile(WIDTH), WIDTH, HEIGHT), [stats]);
  const { lowM, highM, distanceM } = stats.figures();
  const range = `${formatHeight(lowM, units)} to ${formatHeight(highM, units)}`;

  return (
    <View style={styles.card}>
      <Type variant="rowHead" role="heading">
        Elevation profile
      </Type>
      {drawing ? (
        <>
          <View accessible role="img" aria-label={`Elevation from ${range}`}>
            <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`} preserveAspectRatio="none">
              <Path d={drawing.area} fill={colors.clayWash} />
              <Path
                d={drawing.line}
                fill="none"
                stroke={colors.clay}
                strokeWidth={2.5}
                strokeLinejoin="round"
              />
            </Svg>
          </View>
          <Type variant="caption" color="inkSoft">
            {range} over {formatWalked(distanceM, units)}
          </Type>
        </>
      ) : (
        <Type variant="aside" color="inkSoft">
          This hike has too few heights to draw.
        </Type>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ space, radius, surface }) => ({
  card: {
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.card,
    ...surface.card,
  },
}));
