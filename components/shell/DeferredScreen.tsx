import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AfterFirstPaint, themedStyles, Placeholder } from '@/components/ui';

/** Shows loading blocks for one frame, so that a tap starts its transition before the screen is built. */
export function DeferredScreen({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const blocks = (
    <View style={styles.page}>
      <Placeholder />
    </View>
  );
  return <AfterFirstPaint meanwhile={blocks}>{children}</AfterFirstPaint>;
}

const useStyles = themedStyles(({ colors, space }) => ({
  page: { flex: 1, justifyContent: 'center', padding: space.lg, backgroundColor: colors.page },
}));
