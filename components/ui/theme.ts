import { StyleSheet, useColorScheme } from 'react-native';
import { THEMES, type Theme } from '@/lib/theme';

export function useTheme(): Theme {
  return THEMES[useColorScheme() === 'dark' ? 'dark' : 'light'];
}

/** Builds a style sheet once for each scheme, and returns the hook that picks the current one. */
export function makeStyles<T extends StyleSheet.NamedStyles<T>>(build: (theme: Theme) => T): () => T {
  const sheets = {
    light: StyleSheet.create(build(THEMES.light)),
    dark: StyleSheet.create(build(THEMES.dark)),
  };
  return function useStyles() {
    return sheets[useTheme().scheme];
  };
}
