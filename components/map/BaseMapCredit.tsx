import { View } from 'react-native';

import { themedStyles, Type } from '@/components/ui';

export function BaseMapCredit({ copyright, bottom }: { copyright: string; bottom: number }) {
  const styles = useStyles();
  return (
    <View style={[styles.row, { bottom }]}>
      <Type variant="asideBold" style={styles.plate}>
        Google Maps
      </Type>
      <Type variant="caption" color="inkSoft" style={[styles.plate, styles.copyright]}>
        {copyright}
      </Type>
    </View>
  );
}

const useStyles = themedStyles(({ colors, space, radius }) => ({
  row: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    marginBottom: space.sm,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: space.md,
    pointerEvents: 'none',
  },
  plate: {
    overflow: 'hidden',
    paddingHorizontal: space.xs,
    borderRadius: radius.tag,
    backgroundColor: colors.floating,
  },
  copyright: { flexShrink: 1 },
}));
