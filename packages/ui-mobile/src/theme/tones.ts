import type { ColorName } from '@serambi/design-tokens';

export type Tone = 'accent' | 'success' | 'warning' | 'info' | 'neutral';

export const TONE_COLORS: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  accent: { foreground: 'accent', background: 'accentSurface' },
  success: { foreground: 'success', background: 'successSurface' },
  warning: { foreground: 'warning', background: 'warningSurface' },
  info: { foreground: 'info', background: 'infoSurface' },
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
};
