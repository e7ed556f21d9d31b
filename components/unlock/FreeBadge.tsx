import { View } from 'react-native';

import { themedStyles, Type } from '@/components/ui';
import { describeFreeStarts } from '@/lib/unlock/freeStarts';

import { useFreeStartsLeft } from './useFreeStartsLeft';
import { useIsUnlocked } from './useIsUnlocked';

export function FreeBadge() {
  const styles = useStyles();
  const isUnlocked = useIsUnlocked();
  const left = useFreeStartsLeft();
  if (isUnlocked) return null;
  return (
    <View style={styles.badge}>
      <Type variant="caption" color="clayInk">
        {describeFreeStarts(left)}
      </Type>
    </View>
  );
}

const useStyles = themedStyles(({ colors, space, radius }) => ({
  badge: {
    alignSelf: 'flex-start',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.clayWash,
  },
}));
