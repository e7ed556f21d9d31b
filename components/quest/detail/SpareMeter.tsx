import { View } from 'react-native';

import { themedStyles } from '@/components/ui';
import { formatDriveTime } from '@/lib/format/time';

interface Spare {
  usedS: number;
  spareS: number;
}

/** "2:10 of 3:00" */
export const describeSpare = ({ usedS, spareS }: Spare) =>
  `${formatDriveTime(usedS)} of ${formatDriveTime(spareS)}`;

/** By the minutes that are shown. */
export const isOver = ({ usedS, spareS }: Spare) => usedS >= spareS + 30;

/** The bar alone: the words beside it say the same. */
export function SpareMeter(spare: Spare) {
  const styles = useStyles();
  const percent = Math.min(100, (100 * spare.usedS) / spare.spareS);
  return (
    <View style={styles.track}>
      <View style={[styles.fill, isOver(spare) && styles.over, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius }) => ({
  track: {
    alignSelf: 'stretch',
    height: 5,
    borderRadius: radius.pill,
    overflow: 'hidden',
    backgroundColor: colors.rule,
  },
  fill: { height: '100%', backgroundColor: colors.clayInk },
  over: { backgroundColor: colors.cautionInk },
}));
