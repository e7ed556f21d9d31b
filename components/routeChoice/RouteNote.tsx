import { View } from 'react-native';

import { Icon, themedStyles, Type, type IconName } from '@/components/ui';

interface RouteNoteProps {
  /** Without an icon it is a warning. */
  icon?: IconName;
  children: string;
}

export function RouteNote({ icon, children }: RouteNoteProps) {
  const styles = useStyles();
  const ink = icon ? 'inkSoft' : 'cautionInk';
  return (
    <View style={[styles.note, !icon && styles.warning]}>
      <Icon name={icon ?? 'warning-outline'} size={16} color={ink} />
      <Type variant="caption" color={ink} style={styles.words}>
        {children}
      </Type>
    </View>
  );
}

const useStyles = themedStyles(({ colors, space, radius }) => ({
  note: { flexDirection: 'row', gap: 6 },
  warning: {
    paddingHorizontal: space.sm,
    paddingVertical: 6,
    borderRadius: radius.tile,
    backgroundColor: colors.cautionWash,
  },
  words: { flex: 1 },
}));
