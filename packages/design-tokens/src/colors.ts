const light = {
  background: '#FFF8F5',
  surface: '#FFFFFF',
  surfaceMuted: '#F1EBE8',
  border: '#F0E6E1',
  inputBorder: '#8A8F99',
  text: '#16202E',
  textSecondary: '#5F6673',
  accent: '#C9353B',
  onAccent: '#FFFFFF',
  accentSurface: '#FFEEEB',
  success: '#066A49',
  successSurface: '#D9F5E6',
  warning: '#8F4A06',
  warningSurface: '#FDF0CD',
  info: '#0B5687',
  infoSurface: '#E1F0FC',
  inverseSurface: '#1E2F48',
  onInverse: '#FFFFFF',
  inverseAccent: '#FFB0A6',
  scrim: '#0C162499',
};

export type ColorName = keyof typeof light;
export type Palette = Record<ColorName, string>;
export type ColorScheme = 'light' | 'dark';

const dark: Palette = {
  background: '#0C1624',
  surface: '#152233',
  surfaceMuted: '#223044',
  border: '#243347',
  inputBorder: '#66758A',
  text: '#F3F4F6',
  textSecondary: '#AEB7C4',
  accent: '#FF8577',
  onAccent: '#0C1624',
  accentSurface: '#3A1E26',
  success: '#5EDBA8',
  successSurface: '#11362F',
  warning: '#F7C65C',
  warningSurface: '#3B2C14',
  info: '#8CCBF7',
  infoSurface: '#12314A',
  inverseSurface: '#263B58',
  onInverse: '#FFFFFF',
  inverseAccent: '#FFB0A6',
  scrim: '#000000B3',
};

export const palettes: Record<ColorScheme, Palette> = { light, dark };

/** The buttons of a call, which sit on video and so are the same in both themes. */
export const callColors = {
  answer: { background: '#0B8158', foreground: light.onAccent },
  decline: { background: light.accent, foreground: light.onAccent },
  light: { background: light.surface, foreground: light.text },
  dark: { background: '#3A4B63', foreground: dark.text },
};
