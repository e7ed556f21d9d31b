import { Appearance, Platform, StyleSheet } from 'react-native';
import { create } from 'zustand';
import { themeFor, type Theme } from '@/lib/theme';

const THEMES = { light: themeFor('light', Platform.OS), dark: themeFor('dark', Platform.OS) };
const themeOf = (scheme: unknown) => THEMES[scheme === 'dark' ? 'dark' : 'light'];

// Not `useColorScheme`: on the web it reads the media query at each render, after which Chromium drops a pending change.
const useCurrent = create(() => ({ theme: themeOf(Appearance.getColorScheme()) }));
Appearance.addChangeListener(({ colorScheme }) => useCurrent.setState({ theme: themeOf(colorScheme) }));
const selectTheme = ({ theme }: { theme: Theme }) => theme;

export const useTokens = (): Theme => useCurrent(selectTheme);

/** Builds a style sheet once for each scheme, and returns the hook that picks the current one. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(build: (theme: Theme) => T): () => T {
  const sheets = {
    light: StyleSheet.create(build(THEMES.light)),
    dark: StyleSheet.create(build(THEMES.dark)),
  };
  return function useStyles() {
    return sheets[useTokens().scheme];
  };
}
