import { View } from 'react-native';
import { BAR_TEXT_SCALE, useIsCramped } from './textScale';
import { themedStyles } from './theme';
import { Type } from './Type';

export function StatTiles({ stats }: { stats: readonly { label: string; value: string }[] }) {
  const styles = useStyles();
  const isCramped = useIsCramped();
  return (
    <View style={styles.row}>
      {stats.map(({ label, value }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={[styles.tile, isCramped && styles.tight]}
        >
          <Type variant="trayHeadSmall" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
            {value}
          </Type>
          <Type variant="caption" color="inkSoft">
            {label}
          </Type>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ space, radius, surface }) => ({
  row: { flexDirection: 'row', gap: space.sm },
  // Leaves a height of five digits one line.
  tight: { paddingLeft: space.sm, paddingRight: space.xxs },
  tile: {
    flex: 1,
    minHeight: 58,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.button,
    ...surface.card,
  },
}));
