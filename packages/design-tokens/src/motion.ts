export const motion = {
  pressScale: 0.97,
  pressSpring: { damping: 18, stiffness: 320, mass: 0.6 },
  enterOffset: 8,
  enterDurationMs: 220,
} as const;
