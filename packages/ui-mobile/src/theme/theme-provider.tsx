import { type ColorScheme, type Palette, palettes } from '@serambi/design-tokens';
import { createContext, type ReactElement, type ReactNode, use } from 'react';

export interface Theme {
  colorScheme: ColorScheme;
  colors: Palette;
  shadows: { card: string; floating: string };
}

const THEMES: Record<ColorScheme, Theme> = {
  light: {
    colorScheme: 'light',
    colors: palettes.light,
    shadows: { card: '0 2px 10px #5A28140D', floating: '0 8px 20px #5A281440' },
  },
  dark: {
    colorScheme: 'dark',
    colors: palettes.dark,
    shadows: { card: '0 2px 10px #0000001A', floating: '0 8px 20px #00000073' },
  },
};

const ThemeContext = createContext(THEMES.light);

interface ThemeProviderProps {
  colorScheme: ColorScheme;
  children: ReactNode;
}

/** Providers nest, so a subtree can keep one colour scheme whatever the app's setting. */
export function ThemeProvider({ colorScheme, children }: ThemeProviderProps): ReactElement {
  return <ThemeContext value={THEMES[colorScheme]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
