import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { ScrollView } from 'react-native';

import { goBack, themedStyles, Notice } from '@/components/ui';
import { ReadFailure } from '@/lib/storage/records';

/** On its own it stands in for the whole app, when there is no screen left to go back to. */
export function CrashScreen({ error, retry, onLeave }: ErrorBoundaryProps & { onLeave?: () => void }) {
  const styles = useStyles();
  // A failure at launch would otherwise stay hidden behind the splash.
  useEffect(() => SplashScreen.hide(), []);
  // At launch it can come before the icons' font does.
  const [hasIcons] = useFonts(Ionicons.font);
  const isUnread = error instanceof ReadFailure;
  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.centre}>
      <Notice
        key={String(hasIcons)}
        kind="error"
        title={isUnread ? 'Your saved data could not be read' : 'This screen could not be shown'}
        message="What you saved is still on this device."
        action={{ label: isUnread ? 'Retry' : 'Try again', onPress: () => void retry() }}
        secondaryAction={onLeave && { label: 'Go back', onPress: onLeave }}
      />
    </ScrollView>
  );
}

/** Stands in for one screen. The others, and the tabs, go on working. */
export const ScreenCrash = (props: ErrorBoundaryProps) => <CrashScreen {...props} onLeave={goBack} />;

const useStyles = themedStyles(({ colors }) => ({
  page: { backgroundColor: colors.page },
  centre: { flexGrow: 1, justifyContent: 'center' },
}));
