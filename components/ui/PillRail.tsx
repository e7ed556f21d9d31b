import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { AfterFirstPaint } from './AfterPaint';
import { useHasSidePanel } from './sidePanel';
import { themedStyles } from './theme';

/** A line of pills that scrolls sideways, out to the edges of a tray. The rows beneath it are drawn first. */
export function PillRail({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const hasSidePanel = useHasSidePanel();
  return (
    <AfterFirstPaint meanwhile={<View style={styles.room} />}>
      <ScrollView
        horizontal
        // A mouse has no other way along.
        showsHorizontalScrollIndicator={hasSidePanel}
        style={styles.rail}
        contentContainerStyle={styles.pills}
      >
        {children}
      </ScrollView>
    </AfterFirstPaint>
  );
}

const useStyles = themedStyles(({ space, size }) => ({
  room: { height: size.target },
  rail: { marginHorizontal: -space.tray },
  pills: { gap: space.sm, paddingHorizontal: space.tray },
}));
