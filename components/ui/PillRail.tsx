import type { ReactNode } from 'react';
import { ScrollView } from 'react-native-gesture-handler';
import { useHasSidePanel } from './sidePanel';
import { themedStyles } from './theme';

/** A line of pills that scrolls sideways, out to the edges of a tray. */
export function PillRail({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const hasSidePanel = useHasSidePanel();
  return (
    <ScrollView
      horizontal
      // A mouse has no other way along.
      showsHorizontalScrollIndicator={hasSidePanel}
      style={styles.rail}
      contentContainerStyle={styles.pills}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles(({ space }) => ({
  rail: { marginHorizontal: -space.tray },
  pills: { gap: space.sm, paddingHorizontal: space.tray },
}));
