import { View } from 'react-native';

import { Placeholder } from './Placeholder';
import { themedStyles } from './theme';

/** Stands in for a whole screen for a moment, and costs next to nothing to draw. */
export function LoadingPage({ label }: { label?: string }) {
  const styles = useStyles();
  return (
    <View style={styles.page}>
      <Placeholder label={label} />
    </View>
  );
}

const useStyles = themedStyles(({ colors, space }) => ({
  page: { flex: 1, justifyContent: 'center', padding: space.lg, backgroundColor: colors.page },
}));
