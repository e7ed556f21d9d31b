import { createContext, use, type ReactNode } from 'react';
import { Appearance, Platform, StyleSheet } from 'react-native';
import { create } from 'zustand';
import { themeFor, type Theme } from '@/lib/theme';

const THEMES = { light: themeFor('light', Platform.OS), dark: themeFor('dark', Platform.OS) };
const themeOf = (scheme: unknown) => THEMES[scheme === 'dark' ? 'dark' : 'light'];

// Not `useColorScheme`: on the web it reads the media query at each render, after which Chromium drops a pending change.
const useSystemTheme = create(() => themeOf(Appearance.getColorScheme()));
Appearance.addChangeListener(({ colorScheme }) => useSystemTheme.setState(themeOf(colorScheme), true));

// Every piece of text reads the theme, and a context costs it less than a subscription.
const Tokens = createContext(useSystemTheme.getState());

export const SystemTheme = ({ children }: { children: ReactNode }) => (
  <Tokens value={useSystemTheme()}>{children}</Tokens>
);

export const useTokens = (): Theme => use(Tokens);

/** Returns the hook that gives the current scheme's style sheet. The other scheme's is built when first shown. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(build: (theme: Theme) => T): () => T {
  const sheets: Partial<Record<Theme['scheme'], T>> = {};
  const sheetFor = (theme: Theme) => (sheets[theme.scheme] ??= StyleSheet.create(build(theme)));
  // A browser restyles the page for each new rule, which should not happen in a tap.
  sheetFor(useSystemTheme.getState());
  return function useStyles() {
    return sheetFor(useTokens());
  };
}

export const useInks = themedStyles(({ colors }) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
