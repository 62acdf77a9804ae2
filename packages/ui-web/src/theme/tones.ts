export type Tone = 'accent' | 'success' | 'warning' | 'info' | 'neutral';

export const TONE_CLASSES: Record<Tone, string> = {
  accent: 'bg-accent-surface text-accent',
  success: 'bg-success-surface text-success',
  warning: 'bg-warning-surface text-warning',
  info: 'bg-info-surface text-info',
  neutral: 'bg-surface-muted text-secondary',
};
