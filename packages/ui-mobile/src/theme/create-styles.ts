import type { ColorScheme } from '@serambi/design-tokens';
import { StyleSheet } from 'react-native';
import { type Theme, useTheme } from './theme-provider';

/** Returns a hook for a themed style sheet. `buildStyles` runs once per colour scheme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const cache: Partial<Record<ColorScheme, Styles>> = {};
  return function useStyles() {
    const theme = useTheme();
    const styles = cache[theme.colorScheme] ?? StyleSheet.create<Styles>(buildStyles(theme));
    cache[theme.colorScheme] = styles;
    return styles;
  };
}
