import { type ColorScheme, palettes, radii, typography } from '@serambi/design-tokens';

const BREAKPOINTS = { sm: '40em', md: '48em', lg: '64em', xl: '80em', '2xl': '96em' };
const MAX_TITLE_SCALE = 1.5;

/** Tailwind's steps from 0.5 to 16, in pixels, so that large text gets the room instead of gaps. */
const FIXED_SPACING = Object.fromEntries(
  Array.from({ length: 32 }, (_, index) => [(index + 1) / 2, `${(index + 1) * 2}px`]),
);

function toKebabCase(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

function createThemeVariables(colorScheme: ColorScheme): Record<string, string> {
  const variables = Object.entries(palettes[colorScheme]).map(([name, color]) => [
    `--${toKebabCase(name)}`,
    color,
  ]);
  return { ...Object.fromEntries(variables), colorScheme };
}

function createFontSize(
  variant: keyof typeof typography,
  maxScale?: number,
): [string, Record<string, string>] {
  const { fontSize, lineHeight, fontWeight } = typography[variant];
  const toLength = (pixels: number): string =>
    maxScale ? `min(${pixels / 16}rem, ${pixels * maxScale}px)` : `${pixels / 16}rem`;
  return [toLength(fontSize), { lineHeight: toLength(lineHeight), fontWeight: `${fontWeight}` }];
}

const tokenColors = Object.keys(palettes.light)
  .map(toKebabCase)
  .map((name) => [name, `var(--${name})`]);

interface PluginApi {
  addBase(styles: Record<string, Record<string, string | Record<string, string>>>): void;
}

/** Colours are CSS variables that follow the `dark` class, except in print and inside `light`. */
export const tailwindPreset = {
  darkMode: ['variant', '&:is(.dark *):not(.light *)'] as ['variant', string],
  theme: {
    screens: BREAKPOINTS,
    colors: {
      ...Object.fromEntries(tokenColors),
      primary: 'var(--text)',
      secondary: 'var(--text-secondary)',
      transparent: 'transparent',
      current: 'currentColor',
      white: '#FFFFFF',
      black: '#000000',
    },
    extend: {
      padding: FIXED_SPACING,
      margin: FIXED_SPACING,
      gap: FIXED_SPACING,
      inset: FIXED_SPACING,
      size: FIXED_SPACING,
      minHeight: FIXED_SPACING,
      minWidth: FIXED_SPACING,
      borderColor: { DEFAULT: 'var(--border)' },
      borderRadius: { control: `${radii.console}px`, card: `${radii.input}px` },
      boxShadow: {
        card: '0 1px 2px rgb(22 32 46 / 0.04), 0 4px 16px rgb(22 32 46 / 0.03)',
        overlay: '0 16px 48px rgb(12 22 36 / 0.22)',
      },
      fontFamily: { sans: ['"Plus Jakarta Sans Variable"', 'system-ui', 'sans-serif'] },
      fontSize: {
        title: createFontSize('title', MAX_TITLE_SCALE),
        subtitle: createFontSize('subtitle', MAX_TITLE_SCALE),
        heading: createFontSize('heading'),
        body: createFontSize('body'),
        label: createFontSize('label'),
        caption: createFontSize('secondary'),
        overline: createFontSize('overline'),
      },
      keyframes: {
        'fade-in': { from: { opacity: '0' } },
        'slide-up': { from: { translate: '0 8px' } },
        'slide-in': { from: { translate: '100% 0' } },
      },
      animation: {
        'fade-in': 'fade-in 150ms ease-out',
        'slide-up': 'slide-up 200ms ease-out',
        'slide-in': 'slide-in 200ms ease-out',
      },
    },
  },
  plugins: [
    ({ addBase }: PluginApi): void =>
      addBase({
        ':root, .light': createThemeVariables('light'),
        '@media screen': { '.dark': createThemeVariables('dark') },
      }),
  ],
};
