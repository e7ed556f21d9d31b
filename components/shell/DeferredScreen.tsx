import type { ReactNode } from 'react';
import { View } from 'react-native';

import { themedStyles, Placeholder, useAfterPaint } from '@/components/ui';

/** Shows loading blocks for one frame, so that a tap starts its transition before the screen is built. */
export function DeferredScreen({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const hasPainted = useAfterPaint(true, false);
  if (hasPainted) return children;
  return (
    <View style={styles.page}>
      <Placeholder />
    </View>
  );
}

const useStyles = themedStyles(({ colors, space }) => ({
  page: { flex: 1, justifyContent: 'center', padding: space.lg, backgroundColor: colors.page },
}));
