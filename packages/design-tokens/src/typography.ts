export const typography = {
  title: { fontSize: 30, lineHeight: 38, fontWeight: 800 },
  subtitle: { fontSize: 22, lineHeight: 28, fontWeight: 700 },
  heading: { fontSize: 17, lineHeight: 24, fontWeight: 700 },
  body: { fontSize: 15, lineHeight: 22, fontWeight: 400 },
  bodyStrong: { fontSize: 15, lineHeight: 22, fontWeight: 700 },
  label: { fontSize: 14, lineHeight: 18, fontWeight: 600 },
  secondary: { fontSize: 13, lineHeight: 18, fontWeight: 400 },
  overline: { fontSize: 11, lineHeight: 14, fontWeight: 700 },
} as const;

export type TextVariant = keyof typeof typography;
