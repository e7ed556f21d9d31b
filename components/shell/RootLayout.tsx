import { BarlowCondensed_600SemiBold } from '@expo-google-fonts/barlow-condensed/600SemiBold';
import { BarlowCondensed_700Bold } from '@expo-google-fonts/barlow-condensed/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { AppProvider, useApp } from '@/components/AppContext';
import { SafetyNotice } from '@/components/safety/SafetyNotice';
import { StorageBanner } from '@/components/settings/StorageBanner';
import { SystemTheme, themedStyles, useTokens } from '@/components/ui';
import { FONTS } from '@/lib/theme';

import { DeferredScreen } from './DeferredScreen';
import { ScreenCrash } from './CrashScreen';
import { PRESENTATION, ScreenLayer } from './ScreenLayer';
import { useWarmUp } from './useWarmUp';

const FONT_FILES = {
  [FONTS.title]: BarlowCondensed_700Bold,
  [FONTS.titleLight]: BarlowCondensed_600SemiBold,
  ...Ionicons.font,
};

void SplashScreen.preventAutoHideAsync();

export const RootLayout = () => (
  <SystemTheme>
    <Root />
  </SystemTheme>
);

function Root() {
  const styles = useStyles();
  // A font that fails to load falls back to the system's, which is better than no app.
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="auto" />
      <AppProvider>{(hasFonts || fontError) && <Screens />}</AppProvider>
    </GestureHandlerRootView>
  );
}

const layOutScreen = ({ route, children }: { route: { name: string }; children: ReactNode }) => (
  <ScreenLayer>
    {route.name === '(tabs)' ? children : <DeferredScreen>{children}</DeferredScreen>}
  </ScreenLayer>
);

function Screens() {
  const { scheme, colors } = useTokens();
  const isStill = useReducedMotion();
  const { settings } = useApp();
  const hasReadNotice = useStore(settings.store, (state) => state.safetyAcknowledged);
  useEffect(() => SplashScreen.hide(), []);
  useWarmUp();

  // In place of every screen, so that no link gets past it. The link opens afterwards.
  if (!hasReadNotice)
    return <SafetyNotice onAcknowledge={() => void settings.update({ safetyAcknowledged: true })} />;

  const rising = isStill ? 'none' : 'slide_from_bottom';
  const navigationColors = {
    ...DefaultTheme.colors,
    primary: colors.clayInk,
    background: colors.page,
    card: colors.card,
    text: colors.ink,
    border: colors.rule,
  };
  return (
    <ThemeProvider value={{ ...DefaultTheme, dark: scheme === 'dark', colors: navigationColors }}>
      <Stack
        unstable_screenErrorBoundary={ScreenCrash}
        screenLayout={layOutScreen}
        screenOptions={{
          presentation: PRESENTATION,
          headerShown: false,
          animation: isStill ? 'none' : 'default',
        }}
      >
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="safety" options={{ animation: 'fade' }} />
        <Stack.Screen name="pick" options={{ animation: rising }} />
        <Stack.Screen name="upgrade" options={{ animation: rising }} />
      </Stack>
      <StorageBanner />
    </ThemeProvider>
  );
}

const useStyles = themedStyles(({ colors }) => ({ root: { flex: 1, backgroundColor: colors.page } }));
