import { fontFamilies } from '@serambi/ui-mobile';

const BOLD_SYSTEM_FONTS = ['PingFangSC-Semibold', 'MicrosoftYaHei-Bold', 'NotoSansCJKsc-Bold'];
const CHINESE_UNICODE_RANGE = 'U+3000-303F, U+4E00-9FFF, U+FF00-FFEF';

/**
 * Each weight of the app's font is its own family, so a browser would draw the Chinese characters
 * of a heading in the regular weight of its fallback font.
 */
export function registerBoldChineseFonts(): void {
  const source = BOLD_SYSTEM_FONTS.map((name) => `local("${name}")`).join(', ');
  for (const weight of [600, 700, 800] as const) {
    document.fonts.add(
      new FontFace(fontFamilies[weight], source, { unicodeRange: CHINESE_UNICODE_RANGE }),
    );
  }
}
