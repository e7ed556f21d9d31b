import { View } from 'react-native';

import { themedStyles, Type } from '@/components/ui';
import { describeFreeStarts } from '@/lib/unlock/freeStarts';

import { useFreeStartsLeft } from './useFreeStartsLeft';
import { useIsUnlocked } from './useIsUnlocked';

/** `plain` leaves out the pill, for a line of small print. */
export function FreeBadge({ plain = false }: { plain?: boolean }) {
  const styles = useStyles();
  const isUnlocked = useIsUnlocked();
  const left = useFreeStartsLeft();
  if (isUnlocked) return null;
  return (
    <View style={!plain && styles.badge}>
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
