import { describe, expect, test } from 'vitest';
import { palettes } from './colors';

function getRelativeLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = Number.parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(foreground, background) {
  const luminances = [foreground, background].map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const textPairs = [
  ...['text', 'textSecondary', 'accent', 'success', 'warning', 'info'].flatMap((foreground) => [
    [foreground, 'background'],
    [foreground, 'surface'],
  ]),
  ...['accent', 'success', 'warning', 'info'].flatMap((tone) => [
    [tone, `${tone}Surface`],
    ['text', `${tone}Surface`],
    ['textSecondary', `${tone}Surface`],
  ]),
  ['text', 'surfaceMuted'],
  ['textSecondary', 'surfaceMuted'],
  ['onAccent', 'accent'],
  ['onInverse', 'inverseSurface'],
  ['inverseAccent', 'inverseSurface'],
];

test('the contrast formula matches the WCAG reference values', () => {
  expect(getContrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(getContrastRatio('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each(Object.entries(palettes))('%s palette', (_colorScheme, palette) => {
  test.each(textPairs)('%s text on %s meets WCAG AA', (foreground, background) => {
    expect(getContrastRatio(palette[foreground], palette[background])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(['background', 'surface'])('an input border on %s meets WCAG AA', (background) => {
    expect(getContrastRatio(palette.inputBorder, palette[background])).toBeGreaterThanOrEqual(3);
  });
});
