import { View } from 'react-native';
import { themedStyles } from './theme';
import { Type } from './Type';

export function StatTiles({ stats }: { stats: readonly { label: string; value: string }[] }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {stats.map(({ label, value }) => (
        <View key={label} accessible role="group" aria-label={`${label}: ${value}`} style={styles.tile}>
          <Type variant="trayHeadSmall">{value}</Type>
          <Type variant="caption" color="inkSoft">
            {label}
          </Type>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors, space, radius }) => ({
  row: { flexDirection: 'row', gap: space.sm },
  tile: {
    flex: 1,
    minHeight: 58,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.card,
  },
}));
