import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { themedStyles, Type } from '@/components/ui';

export function Section({ title, children }: { title: string; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <Type variant="trayHeadSmall" role="heading">
        {title}
      </Type>
      {children}
    </View>
  );
}

/** One edged card whose rows are parted by hairlines. */
export function RowCard({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const rows = Children.toArray(children);
  if (rows.length === 0) return null;
  return (
    <View style={styles.card}>
      {Children.map(rows, (row, index) => (
        <View style={index > 0 && styles.parted}>{row}</View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors, space, radius, surface }) => ({
  section: { gap: space.sm, marginTop: space.sm },
  card: {
    overflow: 'hidden',
    borderRadius: radius.card,
    ...surface.card,
  },
  parted: { borderTopWidth: 1, borderColor: colors.rule },
}));
