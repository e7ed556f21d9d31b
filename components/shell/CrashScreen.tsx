import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { View } from 'react-native';

import { makeStyles, Notice } from '@/components/ui';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const styles = useStyles();
  // A failure at launch would otherwise stay hidden behind the splash.
  useEffect(() => SplashScreen.hide(), []);
  return (
    <View style={styles.page}>
      <Notice
        kind="error"
        title="This screen could not be shown"
        message="What you saved is still on this device."
        action={{ label: 'Try again', onPress: () => void retry() }}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: { flex: 1, justifyContent: 'center', backgroundColor: colors.page },
}));
