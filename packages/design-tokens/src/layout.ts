export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  huge: 48,
} as const;

export const screenMargin = spacing.xl;

export const radii = { card: 24, button: 20, input: 16, console: 12, full: 999 } as const;

export const minTouchTarget = 44;
